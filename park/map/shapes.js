// Flat geometry on features (see parse.js) and their parts.
import Flatbush from 'flatbush';
import polylabel from 'polylabel';
import simplify from 'simplify-js';

import { between, flatDistance, flatLength, nearestOnSegment, rayMeets } from '../../core/geo.js';

const DEPTHS = { point: 0, line: 1, area: 2 };

export const positionsOf = ({ shape, parts }) => parts.flat(DEPTHS[shape]);

/** Applies `change` to every position in a nest of lists. */
export const mapPositions = (nest, change) =>
  typeof nest[0] === 'number' ? change(nest) : nest.map((item) => mapPositions(item, change));

/** `[minX, minY, maxX, maxY]` around some positions. */
export function boxOf(positions, margin = 0) {
  const box = [Infinity, Infinity, -Infinity, -Infinity];
  for (const [x, y] of positions) {
    box[0] = Math.min(box[0], x - margin);
    box[1] = Math.min(box[1], y - margin);
    box[2] = Math.max(box[2], x + margin);
    box[3] = Math.max(box[3], y + margin);
  }
  return box;
}

/** Indexes items by their boxes. Gives a function that finds the items which touch a box. */
export function indexByBox(items, boxOfItem) {
  if (items.length === 0) return () => [];
  const index = new Flatbush(items.length);
  for (const item of items) index.add(...boxOfItem(item));
  index.finish();
  return (box) => index.search(box[0], box[1], box[2], box[3]).map((id) => items[id]);
}

export const segmentsOf = (line) => line.slice(1).map((end, index) => [line[index], end]);

/** Positive for a ring that runs anticlockwise. */
export function signedArea(ring) {
  const [[x0, y0]] = ring;
  let twice = 0;
  for (const [a, b] of segmentsOf(ring)) {
    twice += (a[0] - x0) * (b[1] - y0) - (b[0] - x0) * (a[1] - y0);
  }
  return twice / 2;
}

export function areaOf(polygons) {
  let total = 0;
  for (const rings of polygons) {
    rings.forEach((ring, index) => (total += Math.abs(signedArea(ring)) * (index === 0 ? 1 : -1)));
  }
  return total;
}

/** The item for which `measure` is greatest. */
export function greatest(items, measure) {
  let best = { size: -Infinity };
  for (const item of items) {
    const size = measure(item);
    if (size > best.size) best = { item, size };
  }
  return best.item;
}

function midpointOf(line) {
  let left = flatLength(line) / 2;
  for (const [a, b] of segmentsOf(line)) {
    const length = flatDistance(a, b);
    if (length > left) return between(a, b, left / length);
    left -= length;
  }
  return line[0];
}

/** Where a feature's pin or label goes: always on it, which a centroid need not be. In metres. */
export function anchorOf({ shape, parts }) {
  if (shape === 'point') return parts[0];
  if (shape === 'line') return midpointOf(greatest(parts, flatLength));
  const polygon = greatest(parts, (rings) => areaOf([rings]));
  const [x, y] = polylabel(polygon, Math.max(0.25, flatLength(polygon[0]) / 1000));
  return [x, y];
}

/** Polygons without the bends of less than `tolerance`. A ring that would vanish stays as it is. */
export const simplified = (polygons, tolerance) =>
  polygons.map((rings) =>
    rings.map((ring) => {
      const points = ring.map(([x, y]) => ({ x, y }));
      const kept = simplify(points, tolerance, true);
      return kept.length > 3 ? kept.map(({ x, y }) => [x, y]) : ring;
    }),
  );

/** Where two segments cross, as the share of the way along each, or null. */
export function crossing([a, b], [c, d]) {
  const [abX, abY, cdX, cdY] = [b[0] - a[0], b[1] - a[1], d[0] - c[0], d[1] - c[1]];
  const turn = abX * cdY - abY * cdX;
  if (turn === 0) return null;
  const first = ((c[0] - a[0]) * cdY - (c[1] - a[1]) * cdX) / turn;
  const second = ((c[0] - a[0]) * abY - (c[1] - a[1]) * abX) / turn;
  return first >= 0 && first <= 1 && second >= 0 && second <= 1 ? [first, second] : null;
}

/** Quick questions about a set of lines, however long they are. */
export function indexLines(lines) {
  const segmentsIn = indexByBox(lines.flatMap(segmentsOf), boxOf);
  return {
    segmentsIn,
    crosses: (segment) => segmentsIn(boxOf(segment)).some((other) => crossing(segment, other)),
    /** The nearest spot within `reach`, as `{xy, gap}`, or undefined. */
    nearest(xy, reach) {
      const spots = segmentsIn(boxOf([xy], reach)).map(([a, b]) => nearestOnSegment(xy, a, b));
      return greatest(spots, ({ gap }) => (gap <= reach ? -gap : -Infinity));
    },
  };
}

/** The same about the edges of polygons that do not overlap, and whether they hold a position. */
export function indexArea(polygons) {
  const edges = indexLines(polygons.flat());
  function holds(xy) {
    const ahead = edges.segmentsIn([xy[0], xy[1], Infinity, xy[1]]);
    return ahead.filter(([a, b]) => rayMeets(xy, a, b)).length % 2 === 1;
  }
  return { ...edges, holds };
}
