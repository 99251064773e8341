// Restores the junctions that simplified or carelessly drawn lines have lost.
import { between, flatDistance, nearestOnSegment } from '../../../core/geo.js';
import { LAST_RESORT } from '../../../core/pathGraph.js';
import { MapRefusal, MAX_OVERLAP } from '../limits.js';
import { boxOf, crossing, indexByBox } from '../shapes.js';
import { CLOSED } from './network.js';

export const JOIN_M = 3;
// Ways already joined this closely need no repair, and one could skip a few steps or a gate.
const ALREADY_JOINED_M = 12;
const TOUCHING_M = 0.5;
const STRETCH_M = 20;

/** The open `segments`, and functions that find those in a box or along a line. */
export function indexSegments(ways) {
  const segments = ways.filter(({ flags }) => !(flags & CLOSED)).flatMap((way) => way.segments);
  segments.forEach((segment, order) => (segment.order = order));
  const find = indexByBox(segments, ({ line }) => boxOf(line));
  function segmentsIn(box) {
    const found = find(box);
    const isHeap =
      found.length > MAX_OVERLAP.segments ||
      (found.length > MAX_OVERLAP.ways &&
        new Set(found.map(({ way }) => way)).size > MAX_OVERLAP.ways);
    if (!isHeap) return found;
    throw new MapRefusal('Hundreds of paths overlap in one spot. Remove the repeated lines.');
  }
  // A long diagonal's box holds half the park, so it is searched a stretch at a time.
  function segmentsAlong([a, b]) {
    const count = Math.ceil(flatDistance(a, b) / STRETCH_M) || 1;
    const stretch = (index) => [between(a, b, index / count), between(a, b, (index + 1) / count)];
    const boxes = Array.from({ length: count }, (_, index) => boxOf(stretch(index)));
    return [...new Set(boxes.flatMap(segmentsIn))];
  }
  return { segments, segmentsIn, segmentsAlong };
}

/** Joins ways that cross at one level. */
export function joinCrossings(network, { segments, segmentsAlong }) {
  for (const segment of segments) {
    for (const other of segmentsAlong(segment.line)) {
      if (other.order <= segment.order || other.way.level !== segment.way.level) continue;
      const shares = crossing(segment.line, other.line);
      if (!shares) continue;
      const node = network.nodeOn(segment, shares[0]);
      network.link(node, network.nodeOn(other, shares[1], node), 0);
    }
  }
}

/** Whether a bridge or tunnel comes to the ground at this end, or goes on as another piece. */
export const landsAt = (way, node) =>
  way.level === 0 ||
  node.ways.some(({ level }) => level === 0) ||
  node.ways.every((other) => other === way || other.level !== way.level);

/** Every open end of a way, as `{way, node}`. */
export const openEnds = (ways) =>
  ways
    .filter(({ flags }) => !(flags & CLOSED))
    .flatMap((way) => way.ends.map((node) => ({ way, node })));

/** The ways that a bridge or tunnel passes over or under, away from its ends. */
function waysCrossedBy(way, { segmentsAlong }) {
  const isAtEnd = ([a, b]) =>
    way.ends.some(({ xy }) => nearestOnSegment(xy, a, b).gap <= TOUCHING_M);
  const crossed = way.segments.flatMap(({ line }) =>
    segmentsAlong(line).filter((other) => crossing(line, other.line) && !isAtEnd(other.line)),
  );
  return new Set(crossed.map((other) => other.way));
}

/** Where an end could join a segment, as `{share, xy, gap}`, or null. */
function spotOn(segment, { way, node }, index) {
  const other = segment.way;
  const isLevel = other.level === way.level;
  if (!isLevel) {
    if (!landsAt(way, node)) return null;
    const [raised, flat] = way.level === 0 ? [other, way] : [way, other];
    raised.crossed ??= waysCrossedBy(raised, index);
    if (raised.crossed.has(flat)) return null;
  }
  if (!other.isSteps && (isLevel || other.level === 0)) {
    return nearestOnSegment(node.xy, ...segment.line);
  }
  // Steps, and bridges and tunnels from another level, are entered only at their ends.
  const [first, last] = [segment.stops[0], segment.stops.at(-1)];
  return [first, last]
    .filter((stop) => other.ends.includes(stop.node) && (isLevel || landsAt(other, stop.node)))
    .map(({ share, node: { xy } }) => ({ share, xy, gap: flatDistance(xy, node.xy) }))
    .sort((a, b) => a.gap - b.gap)[0];
}

/** Joins each end to the ways that pass within JOIN_M of it with no fence between, nearest first. */
export function joinEnds(network, ways, index, fences) {
  const repairs = openEnds(ways).flatMap((end) =>
    index
      .segmentsIn(boxOf([end.node.xy], JOIN_M))
      .filter(({ way }) => !end.node.ways.includes(way))
      .map((segment) => ({ ...end, segment, ...spotOn(segment, end, index) }))
      .filter(({ node, xy, gap }) => gap <= JOIN_M && !fences.crosses([node.xy, xy]))
      // A queue line that only runs beside a path must not crowd out that path's own repair.
      .map((repair) => ({
        ...repair,
        flags: (end.way.flags | repair.segment.way.flags) & LAST_RESORT,
      })),
  );
  repairs.sort((a, b) => a.flags - b.flags || a.gap - b.gap);
  for (const { node, segment, share, flags } of repairs) {
    const target = network.nodeOn(segment, share);
    const barred = flags ? 0 : LAST_RESORT;
    if (!network.isWithin(node, target, ALREADY_JOINED_M, barred))
      network.link(node, target, flags);
  }
}
