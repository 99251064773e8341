import Flatbush from 'flatbush';
import FlatQueue from 'flatqueue';

import { flatDistance, flatLength, localPlane, nearestOnSegment, roundPosition } from './geo.js';
import { LAST_RESORT, STEPS, unpackGraph, weightOf } from './pathGraph.js';

/** A point further than this from every path has no route. */
export const MAX_OFF_PATH_M = 75;
// A pin or a guest beside a queue line more likely belongs to the open path a little further off.
const LAST_RESORT_HANDICAP_M = 30;
// 4.2 km/h: a family's pace through a crowd.
const METRES_PER_MINUTE = 70;
const SAME_SPOT_M = 0.05;
const NONE = -1;

export const walkingMinutes = (metres) => Math.max(1, Math.ceil(metres / METRES_PER_MINUTE));

function prepare(graph) {
  const { nodes, edges } = unpackGraph(graph);
  const edgesAt = nodes.map(() => []);
  const index = new Flatbush(edges.length);
  for (const edge of edges) {
    const [a, b] = [nodes[edge.a], nodes[edge.b]];
    edge.length = flatDistance(a, b);
    edge.weight = weightOf(edge.flags);
    edgesAt[edge.a].push(edge);
    edgesAt[edge.b].push(edge);
    index.add(
      Math.min(a[0], b[0]),
      Math.min(a[1], b[1]),
      Math.max(a[0], b[0]),
      Math.max(a[1], b[1]),
    );
  }
  index.finish();
  return { nodes, edges, edgesAt, index, plane: localPlane(graph.origin) };
}

/** Where a point steps onto the paths, as `{edge, xy, gap, from}`, or null when none is near. */
function snap({ nodes, edges, index, plane }, { lat, lng }, barred) {
  const from = plane.toXY([lng, lat]);
  const [x, y] = from;
  // Most points are beside a path, so look close by first.
  for (const reach of [MAX_OFF_PATH_M / 8, MAX_OFF_PATH_M]) {
    let best = null;
    for (const id of index.search(x - reach, y - reach, x + reach, y + reach)) {
      const edge = edges[id];
      if (edge.flags & barred) continue;
      const { xy, gap } = nearestOnSegment(from, nodes[edge.a], nodes[edge.b]);
      const score = gap + (edge.flags & LAST_RESORT ? LAST_RESORT_HANDICAP_M : 0);
      if (gap <= reach && (!best || score < best.score)) best = { edge, xy, gap, from, score };
    }
    if (best && (best.score <= reach || reach === MAX_OFF_PATH_M)) return best;
  }
  return null;
}

/** The cheapest way onto `end` that a search has found: its `cost`, `metres` and last `node`. */
function arrival({ nodes }, { start, cost, metres }, end) {
  const { edge, xy } = end;
  let best = { cost: Infinity };
  if (edge === start.edge) {
    const along = flatDistance(start.xy, xy);
    best = { cost: along * edge.weight, metres: along, node: NONE };
  }
  for (const node of [edge.a, edge.b]) {
    const along = flatDistance(nodes[node], xy);
    const total = cost[node] + along * edge.weight;
    if (total < best.cost) best = { cost: total, metres: metres[node] + along, node };
  }
  return best;
}

/** Searches outwards from `start`: by A* until `goal` is settled, or with no goal to every node. */
function search(paths, start, barred, goal) {
  const { nodes, edgesAt } = paths;
  const cost = new Float64Array(nodes.length).fill(Infinity);
  const metres = new Float64Array(nodes.length);
  const previous = new Int32Array(nodes.length);
  const settled = new Uint8Array(nodes.length);
  const found = { start, cost, metres, previous };
  const queue = new FlatQueue();

  function reach(node, from, length, weight) {
    const total = (from === NONE ? 0 : cost[from]) + length * weight;
    if (total >= cost[node]) return;
    cost[node] = total;
    metres[node] = (from === NONE ? 0 : metres[from]) + length;
    previous[node] = from;
    queue.push(node, total + (goal ? flatDistance(nodes[node], goal.xy) : 0));
  }

  for (const node of [start.edge.a, start.edge.b]) {
    reach(node, NONE, flatDistance(start.xy, nodes[node]), start.edge.weight);
  }
  let bound = Infinity;
  while (queue.length > 0 && queue.peekValue() < bound) {
    const node = queue.pop();
    if (settled[node]) continue;
    settled[node] = 1;
    for (const edge of edgesAt[node]) {
      if (edge === goal?.edge) bound = arrival(paths, found, goal).cost;
      if (edge.flags & barred) continue;
      reach(edge.a === node ? edge.b : edge.a, node, edge.length, edge.weight);
    }
  }
  return found;
}

function describeWalk({ nodes, edgesAt, plane }, { start, previous }, end, lastNode) {
  const walked = [];
  for (let node = lastNode; node !== NONE; node = previous[node]) walked.push(node);
  walked.reverse();
  const line = [start.from, start.xy, ...walked.map((node) => nodes[node]), end.xy, end.from];
  const corners = line.filter(
    (xy, index) => index === 0 || flatDistance(line[index - 1], xy) > SAME_SPOT_M,
  );
  // A line needs two positions, even when the walk has no length.
  if (corners.length === 1) corners.push(end.from);
  const edgeInto = (node) =>
    edgesAt[node].find(({ a, b }) => a === previous[node] || b === previous[node]);
  const edges = [start.edge, ...walked.slice(1).map(edgeInto), end.edge];
  const distanceM = Math.round(flatLength(line));
  return {
    polyline: corners.map((xy) => roundPosition(plane.toLngLat(xy))),
    distanceM,
    minutes: walkingMinutes(distanceM),
    hasSteps: edges.some(({ flags }) => flags & STEPS),
  };
}

/**
 * Walking directions over a stored path graph (see pathGraph.js). Points are `{lat, lng}`. A walk
 * includes the straight steps from its start onto the nearest path, and off the path to its end.
 */
export function createRouter(graph) {
  const paths = graph?.edges.length > 0 ? prepare(graph) : null;
  const barredBy = (options) => (options?.stepFree ? STEPS : 0);

  // The same places are asked about again and again, and snapping them costs more than the search.
  const snapped = { 0: new WeakMap(), [STEPS]: new WeakMap() };
  function snapOnce(point, barred) {
    if (!snapped[barred].has(point)) snapped[barred].set(point, snap(paths, point, barred));
    return snapped[barred].get(point);
  }

  return {
    /** `{polyline, distanceM, minutes, hasSteps}`, or null when no way leads there. */
    route(from, to, options) {
      const barred = barredBy(options);
      const start = paths && snap(paths, from, barred);
      const end = start && snap(paths, to, barred);
      if (!end) return null;
      const found = search(paths, start, barred, end);
      const { cost, node } = arrival(paths, found, end);
      return cost === Infinity ? null : describeWalk(paths, found, end, node);
    },

    /** The walk to each point in metres, or null where there is none, for the cost of one search. */
    distancesFrom(from, points, options) {
      const barred = barredBy(options);
      const start = paths && snap(paths, from, barred);
      const found = start && search(paths, start, barred);
      return points.map((point) => {
        const end = found && snapOnce(point, barred);
        if (!end) return null;
        const { cost, metres } = arrival(paths, found, end);
        return cost === Infinity ? null : Math.round(start.gap + metres + end.gap);
      });
    },
  };
}
