// GeoJSON for small test maps.
import { localPlane } from '../../../core/geo.js';

// Test maps are drawn in metres east and north of this spot.
export const plane = localPlane([-1.5, 52]);

export function at(x, y) {
  const [lng, lat] = plane.toLngLat([x, y]);
  return { lat, lng };
}

const feature = (properties, type, coordinates) => ({
  type: 'Feature',
  properties,
  geometry: { type, coordinates },
});

export const box = (left, bottom, right, top) => [
  [left, bottom],
  [right, bottom],
  [right, top],
  [left, top],
  [left, bottom],
];
export const point = (tags, x, y) => feature(tags, 'Point', plane.toLngLat([x, y]));
export const area = (tags, ...rings) =>
  feature(
    tags,
    'Polygon',
    rings.map((ring) => ring.map(plane.toLngLat)),
  );

/** A line through positions written as `x,y x,y …`. */
export function line(tags, positions) {
  const corners = positions.split(' ').map((pair) => pair.split(',').map(Number));
  return feature(tags, 'LineString', corners.map(plane.toLngLat));
}
export const footway = (positions, tags) => line({ highway: 'footway', ...tags }, positions);

export const OUTLINE = area(
  { tourism: 'theme_park', name: 'Test Park' },
  box(-500, -500, 500, 500),
);

export const geojson = (features) => JSON.stringify({ type: 'FeatureCollection', features });
