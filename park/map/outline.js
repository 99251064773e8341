import { isInside, localPlane, roundPosition } from '../../core/geo.js';
import { MapRefusal, MAX_OUTLINE_POINTS, MAX_SPAN_KM } from './limits.js';
import { union } from './overlay.js';
import { areaOf, boxOf, greatest, mapPositions, positionsOf, simplified } from './shapes.js';
import { isThemePark, nameKey } from './tags.js';

const BOX_MARGIN_M = 20;
const DETAIL_M = 0.1;

const sizeOf = ({ parts }) => areaOf(parts);

function findParkPolygon(features, parkName) {
  const wanted = nameKey(parkName);
  const isNamed = ({ tags }) =>
    [tags.name, tags['name:en'], tags.alt_name].some((name) => name && nameKey(name) === wanted);
  const parks = features.filter(({ tags }) => isThemePark(tags) || tags.leisure === 'park');
  const polygons = parks.filter(({ shape }) => shape === 'area');
  const marker = parks.find((park) => park.shape === 'point' && isNamed(park));
  const [lng, lat] = marker?.parts[0] ?? [];
  const aroundMarker = marker ? polygons.filter(({ parts }) => isInside(parts, { lat, lng })) : [];
  const themeParks = polygons.filter(({ tags }) => isThemePark(tags));
  return (
    greatest(polygons.filter(isNamed), sizeOf) ??
    greatest(aroundMarker, (polygon) => -sizeOf(polygon)) ??
    greatest(themeParks, sizeOf)
  );
}

function repaired(polygons) {
  const plain = simplified(polygons, DETAIL_M);
  if (plain.flat(2).length > MAX_OUTLINE_POINTS) {
    const limit = MAX_OUTLINE_POINTS.toLocaleString('en');
    throw new MapRefusal(`The park's outline has over ${limit} corners. Simplify it.`);
  }
  const outline = union(plain);
  if (outline.length === 0) throw new MapRefusal("The park's outline encloses nothing.");
  return outline;
}

export const rectangle = ([left, bottom, right, top]) => [
  [
    [left, bottom],
    [right, bottom],
    [right, top],
    [left, top],
    [left, bottom],
  ],
];

/**
 * Finds the park among the features. Gives the `feature` that bounds it, if one does, its middle as
 * `origin`, and its `outline` in metres from there.
 */
export function findOutline(features, parkName) {
  const feature = findParkPolygon(features, parkName);
  const [west, south, east, north] = boxOf((feature ? [feature] : features).flatMap(positionsOf));
  const origin = roundPosition([(west + east) / 2, (south + north) / 2]);
  const { toXY } = localPlane(origin);
  const spanKm = (2 * Math.max(...toXY([east, north]))) / 1000;
  if (spanKm > MAX_SPAN_KM) {
    throw new MapRefusal(
      `The park is ${Math.ceil(spanKm)} km across, and the limit is ${MAX_SPAN_KM} km. ` +
        'Tag its own outline tourism=theme_park, and look for stray points.',
    );
  }
  const corners = [toXY([west, south]), toXY([east, north])];
  const outline = feature
    ? repaired(mapPositions(feature.parts, toXY))
    : [rectangle(boxOf(corners, BOX_MARGIN_M))];
  return { feature, origin, outline };
}
