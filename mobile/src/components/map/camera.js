import { distanceM } from '../../../../core/geo';

/** Half the side of the closest view that the map moves to by itself: about 65 m. */
const LEAST_REACH_DEGREES = 0.0006;
const THUMB_REACH = 14;

export const MAX_ZOOM = 20;
export const MOVE_MS = 500;

/** `[west, south, east, north]` around some `[lng, lat]`. */
export function boundsAround(positions) {
  const [[west, east], [south, north]] = [0, 1].map((axis) => {
    const values = positions.map((position) => position[axis]);
    const [low, high] = [Math.min(...values), Math.max(...values)];
    const spare = Math.max(0, LEAST_REACH_DEGREES - (high - low) / 2);
    return [low - spare, high + spare];
  });
  return [west, south, east, north];
}

/** How far the map can be dragged: some of the park always stays within reach. */
export function dragLimit([west, south, east, north]) {
  const margin = 1.5 * Math.max(east - west, north - south);
  return [west - margin, south - margin, east + margin, north + margin];
}

/** The square that a tap at `[x, y]` covers. */
export const tapBox = ([x, y]) => [
  [x - THUMB_REACH, y - THUMB_REACH],
  [x + THUMB_REACH, y + THUMB_REACH],
];

/** The id of the pin nearest to a tap at `[lng, lat]`, or null when there are none. */
export function nearestPinId(pins, tap) {
  const toPoint = ([lng, lat]) => ({ lng, lat });
  const gap = (pin) => distanceM(toPoint(tap), toPoint(pin.geometry.coordinates));
  return [...pins].sort((a, b) => gap(a) - gap(b))[0]?.properties.id ?? null;
}
