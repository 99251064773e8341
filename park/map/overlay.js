// Combines polygons given in metres. Clipper works in whole numbers, which makes it safe on the
// self-crossing polygons that real maps contain.
import { Clipper, Clipper64, ClipType, EndType, FillRule, JoinType, PolyTree64 } from 'clipper2-ts';

import { signedArea } from './shapes.js';

const UNITS_PER_M = 100;

const toPath = (line) =>
  line.map(([x, y]) => ({ x: Math.round(x * UNITS_PER_M), y: Math.round(y * UNITS_PER_M) }));
const toLine = (path) => path.map(({ x, y }) => [x / UNITS_PER_M, y / UNITS_PER_M]);
const toRing = (path) => toLine([...path, path[0]]);

// Holes must wind against their outer ring, and map files wind either way.
const toPaths = (polygons) =>
  polygons.flatMap((rings) =>
    rings.map((ring, index) => {
      const path = toPath(ring.slice(1));
      return signedArea(ring) > 0 === (index === 0) ? path : path.reverse();
    }),
  );

const childrenOf = (node) => Array.from({ length: node.count }, (_, index) => node.child(index));

const polygonsUnder = (node) =>
  childrenOf(node).flatMap((outer) => {
    const holes = childrenOf(outer);
    return [[outer, ...holes].map((ring) => toRing(ring.polygon)), ...holes.flatMap(polygonsUnder)];
  });

function combine(operation, subject, clip = []) {
  const clipper = new Clipper64();
  const tree = new PolyTree64();
  clipper.addSubject(subject);
  clipper.addClip(clip);
  clipper.execute(operation, FillRule.NonZero, tree);
  return polygonsUnder(tree);
}

export const union = (polygons) => combine(ClipType.Union, toPaths(polygons));

export const intersection = (polygons, others) =>
  combine(ClipType.Intersection, toPaths(polygons), toPaths(others));

export const difference = (polygons, others) =>
  combine(ClipType.Difference, toPaths(polygons), toPaths(others));

/** The union of some polygons, with its edge moved outwards. */
export function grown(polygons, metres) {
  const whole = toPaths(union(polygons));
  const paths = Clipper.inflatePaths(whole, metres * UNITS_PER_M, JoinType.Miter, EndType.Polygon);
  return combine(ClipType.Union, paths);
}
