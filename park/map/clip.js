import { between, localPlane } from '../../core/geo.js';
import { rectangle } from './outline.js';
import { grown, intersection, union } from './overlay.js';
import {
  anchorOf,
  boxOf,
  crossing,
  indexArea,
  mapPositions,
  positionsOf,
  segmentsOf,
} from './shapes.js';
import { isBuilding, isEntrance, isPlaza, levelOf, pathKind } from './tags.js';

// Outlines are drawn along fences and walls, and what stands on that line belongs to the park.
const EDGE_MARGIN_M = 2;
const TOUCHING_M = 0.25;
const GATE_MARGIN_M = 10;
const GATE_APPROACH_M = 30;

/** The stretches of a line that lie in an area. Their corners keep their exact positions. */
function stretchesIn(area, line) {
  const stretches = [[]];
  for (const segment of segmentsOf(line)) {
    const cuts = area
      .segmentsIn(boxOf(segment))
      .flatMap((edge) => crossing(segment, edge)?.[0] ?? [])
      .sort((a, b) => a - b)
      .map((share) => between(...segment, share));
    for (const [from, to] of segmentsOf([segment[0], ...cuts, segment[1]])) {
      const stretch = stretches.at(-1);
      if (!area.holds(between(from, to, 0.5))) stretches.push([]);
      else stretch.push(...(stretch.length === 0 ? [from, to] : [to]));
    }
  }
  return stretches.filter((stretch) => stretch.length > 1);
}

function clipperTo(polygons) {
  const area = indexArea(polygons);
  return function partsInside(feature) {
    const { shape, parts, tags } = feature;
    if (shape === 'point') return parts.filter(area.holds);
    const positions = positionsOf(feature);
    const isClearOfEdge = area.segmentsIn(boxOf(positions)).length === 0;
    if (isClearOfEdge) return area.holds(positions[0]) ? parts : [];
    if (shape === 'line') return parts.flatMap((line) => stretchesIn(area, line));
    // Half a building looks like a mistake.
    if (isBuilding(tags)) return area.holds(anchorOf(feature)) ? parts : [];
    return intersection(parts, polygons);
  };
}

const isGate = ({ shape, tags }) => shape === 'point' && isEntrance(tags);
const isWalked = ({ shape, tags }) => (shape === 'area' ? isPlaza(tags) : pathKind(tags));

/** Clips paths and plazas: generously if they serve the park, and to nothing if they only pass by. */
function walkClipper(outline, withEdge, gates) {
  const around = (metres) => gates.map((xy) => rectangle(boxOf([xy], metres)));
  const clipWide = clipperTo(union([...withEdge, ...around(GATE_APPROACH_M)]));
  const clipTight = clipperTo(union([...grown(outline, TOUCHING_M), ...around(EDGE_MARGIN_M)]));
  const park = indexArea(withEdge);
  // A bridge may join two halves of a park across a public road.
  const spansGap = (tags, line) => levelOf(tags) !== 0 && [line[0], line.at(-1)].every(park.holds);

  return (feature) =>
    feature.parts.flatMap((part) => {
      if (feature.shape === 'line' && spansGap(feature.tags, part)) return [part];
      const pieces = clipWide({ ...feature, parts: [part] });
      return pieces.filter((piece) => clipTight({ ...feature, parts: [piece] }).length > 0);
    });
}

/** What lies in the park, in metres from its origin. Paths may run on a little outside its gates. */
export function clipToPark(features, { origin, outline }) {
  const { toXY } = localPlane(origin);
  const flat = features.map((feature) => ({
    ...feature,
    parts: mapPositions(feature.parts, toXY),
  }));
  const withEdge = grown(outline, EDGE_MARGIN_M);
  const clipGate = clipperTo(grown(outline, GATE_MARGIN_M));
  const gates = flat.filter(isGate).flatMap(clipGate);
  const clipWalk = walkClipper(outline, withEdge, gates);
  const clipArea = clipperTo(outline);
  const clipOther = clipperTo(withEdge);

  function partsInside(feature) {
    if (isGate(feature)) return clipGate(feature);
    if (isWalked(feature)) return clipWalk(feature);
    return feature.shape === 'area' ? clipArea(feature) : clipOther(feature);
  }
  return flat
    .map((feature) => ({ ...feature, parts: partsInside(feature) }))
    .filter(({ parts }) => parts.length > 0);
}
