import { flatDistance } from '../../../core/geo.js';
import { UNITS_PER_M } from '../../../core/pathGraph.js';
import { barrierKind } from '../layers.js';
import { indexLines } from '../shapes.js';
import { indexSegments, joinCrossings, joinEnds } from './junctions.js';
import { CLOSED, Network } from './network.js';
import { crossPlazas } from './plazas.js';
import { layWays } from './ways.js';

const SCRAP_SHARE = 0.1;
const SCRAP_M = 400;

const fencesIn = (features) =>
  indexLines(
    features
      .filter(({ shape, tags }) => shape !== 'point' && barrierKind(tags))
      .flatMap(({ shape, parts }) => (shape === 'area' ? parts.flat() : parts)),
  );

/** The sets of nodes that a guest can walk between, each with its length of path. */
function piecesOf(network) {
  const seen = new Set();
  const pieces = [];
  for (const first of network.nodes) {
    if (seen.has(first)) continue;
    const piece = { nodes: [first], metres: 0 };
    seen.add(first);
    for (const node of piece.nodes) {
      for (const [next, flags] of node.links) {
        if (flags & CLOSED) continue;
        piece.metres += flatDistance(node.xy, next.xy) / 2;
        if (!seen.has(next)) piece.nodes.push(next);
        seen.add(next);
      }
    }
    if (piece.metres > 0) pieces.push(piece);
  }
  return pieces.sort((a, b) => b.metres - a.metres);
}

/**
 * Leaves out the short pieces that join nothing, such as a ride's platform. A place beside one
 * would have no route, when the real path is a few steps further.
 */
function withoutScraps(pieces) {
  const enough = Math.min(SCRAP_M, (pieces[0]?.metres ?? 0) * SCRAP_SHARE);
  return pieces.filter(({ metres }) => metres >= enough).flatMap(({ nodes }) => nodes);
}

function pack(nodes, origin) {
  const ids = new Map(nodes.map((node, id) => [node, id]));
  const edges = nodes.flatMap((node, id) =>
    [...node.links]
      .filter(([next, flags]) => !(flags & CLOSED) && ids.get(next) > id)
      .flatMap(([next, flags]) => [id, ids.get(next), flags]),
  );
  const units = (metres) => Math.round(metres * UNITS_PER_M);
  return { origin, nodes: nodes.flatMap(({ xy }) => xy.map(units)), edges };
}

/** The stored path graph (see core/pathGraph.js) of a park's features. */
export function buildGraph(features, origin) {
  const network = new Network();
  const ways = layWays(network, features);
  const index = indexSegments(ways);
  const fences = fencesIn(features);
  joinCrossings(network, index);
  joinEnds(network, ways, index, fences);
  crossPlazas(network, features, { ways, segments: index.segments, fences });
  return pack(withoutScraps(piecesOf(network)), origin);
}
