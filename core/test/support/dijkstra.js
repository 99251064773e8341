import { flatDistance } from '../../geo.js';
import { STEPS, weightOf } from '../../pathGraph.js';

/** Dijkstra's algorithm as the textbook has it: each node's `{cost, metres}` from `start`. */
export function plainDijkstra({ nodes, edges }, start, { stepFree } = {}) {
  const ways = nodes.map(() => []);
  for (const { a, b, flags } of edges) {
    if (stepFree && flags & STEPS) continue;
    ways[a].push([b, flags]);
    ways[b].push([a, flags]);
  }
  const best = nodes.map((_, node) => ({ cost: node === start ? 0 : Infinity, metres: 0 }));
  const waiting = new Set([start]);
  while (waiting.size > 0) {
    const node = [...waiting].reduce((one, other) =>
      best[other].cost < best[one].cost ? other : one,
    );
    waiting.delete(node);
    for (const [next, flags] of ways[node]) {
      const length = flatDistance(nodes[node], nodes[next]);
      const cost = best[node].cost + length * weightOf(flags);
      if (cost >= best[next].cost) continue;
      best[next] = { cost, metres: best[node].metres + length };
      waiting.add(next);
    }
  }
  return best;
}

/** The nodes of open paths, where a walk begins and ends exactly. */
export const openNodes = ({ edges }) => [
  ...new Set(edges.filter(({ flags }) => flags === 0).flatMap(({ a, b }) => [a, b])),
];
