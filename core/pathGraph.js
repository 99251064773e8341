// The stored path graph is `{origin, nodes, edges}`. `nodes` is a flat list of x and y, in decimetres
// east and north of `origin` (`[lng, lat]`). `edges` is a flat list of node, node and flags.

export const UNITS_PER_M = 10;

/** Steps, or anything else that a wheelchair cannot pass. */
export const STEPS = 1;
/** A queue line or a road: walked only where nothing else leads. */
export const LAST_RESORT = 2;
/** A footpath by a car park, which is outside the gates even when it is inside the outline. */
export const BY_CAR_PARK = 4;

// So high that no detour within a park is worse than a few metres of queue line.
const LAST_RESORT_WEIGHT = 1000;
const BY_CAR_PARK_WEIGHT = 4;

/** What a metre along an edge costs. */
export function weightOf(flags) {
  if (flags & LAST_RESORT) return LAST_RESORT_WEIGHT;
  return flags & BY_CAR_PARK ? BY_CAR_PARK_WEIGHT : 1;
}

/** Unpacks a stored graph into `nodes` as `[x, y]` in metres and `edges` as `{a, b, flags}`. */
export function unpackGraph({ nodes, edges }) {
  return {
    nodes: Array.from({ length: nodes.length / 2 }, (_, index) => [
      nodes[2 * index] / UNITS_PER_M,
      nodes[2 * index + 1] / UNITS_PER_M,
    ]),
    edges: Array.from({ length: edges.length / 3 }, (_, index) => ({
      a: edges[3 * index],
      b: edges[3 * index + 1],
      flags: edges[3 * index + 2],
    })),
  };
}
