// A point is `{lat, lng}`. Lines and outlines are GeoJSON coordinates, `[lng, lat]`. Flat geometry
// works on `[x, y]`, in metres east and north of an origin.

const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS = Math.PI / 180;

/** The distance in a straight line over the ground. */
export function distanceM(from, to) {
  const north = Math.sin(((to.lat - from.lat) * RADIANS) / 2);
  const east = Math.sin(((to.lng - from.lng) * RADIANS) / 2);
  const chord = north ** 2 + Math.cos(from.lat * RADIANS) * Math.cos(to.lat * RADIANS) * east ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(chord)));
}

/** Treats the ground around `[lng, lat]` as flat, which across a park is good to 1 part in 1,000. */
export function localPlane([originLng, originLat]) {
  const perLat = EARTH_RADIUS_M * RADIANS;
  const perLng = perLat * Math.cos(originLat * RADIANS);
  return {
    toXY: ([lng, lat]) => [(lng - originLng) * perLng, (lat - originLat) * perLat],
    toLngLat: ([x, y]) => [originLng + x / perLng, originLat + y / perLat],
  };
}

/** Rounds `[lng, lat]` to about a centimetre. */
export const roundPosition = (position) => position.map((value) => Math.round(value * 1e7) / 1e7);

export function flatDistance(a, b) {
  const dx = b[0] - a[0];
  const dy = b[1] - a[1];
  return Math.sqrt(dx * dx + dy * dy);
}

/** The position that is `share` of the way from `a` to `b`. */
export const between = (a, b, share) => [
  a[0] + (b[0] - a[0]) * share,
  a[1] + (b[1] - a[1]) * share,
];

/** The spot on the segment `a`–`b` nearest to `xy`: its `share` of the way, `xy`, and the `gap`. */
export function nearestOnSegment(xy, a, b) {
  const dx = b[0] - a[0];
  const dy = b[1] - a[1];
  const along = ((xy[0] - a[0]) * dx + (xy[1] - a[1]) * dy) / (dx * dx + dy * dy || 1);
  const share = Math.max(0, Math.min(1, along));
  const nearest = between(a, b, share);
  return { share, xy: nearest, gap: flatDistance(xy, nearest) };
}

/**
 * Where a walker stands against a line: `offM` from it, with `remainingM` to go along `ahead`, the
 * part of the line from their nearest spot onwards.
 */
export function progressAlong(line, { lat, lng }) {
  const plane = localPlane([lng, lat]);
  const flat = line.map(plane.toXY);
  let best = { gap: flatDistance([0, 0], flat[0]), xy: flat[0], next: 1 };
  for (let next = 1; next < flat.length; next += 1) {
    const spot = nearestOnSegment([0, 0], flat[next - 1], flat[next]);
    if (spot.gap < best.gap) best = { ...spot, next };
  }
  return {
    offM: best.gap,
    remainingM: flatLength([best.xy, ...flat.slice(best.next)]),
    ahead: [plane.toLngLat(best.xy), ...line.slice(best.next)],
  };
}

export function flatLength(line) {
  let length = 0;
  for (let index = 1; index < line.length; index += 1) {
    length += flatDistance(line[index - 1], line[index]);
  }
  return length;
}

/** Whether a ray going east from `[x, y]` meets the segment `a`–`b`. */
export const rayMeets = ([x, y], a, b) =>
  a[1] > y !== b[1] > y && x < a[0] + ((y - a[1]) * (b[0] - a[0])) / (b[1] - a[1]);

function ringsHold(rings, position) {
  let inside = false;
  for (const ring of rings) {
    for (let index = 1; index < ring.length; index += 1) {
      if (rayMeets(position, ring[index - 1], ring[index])) inside = !inside;
    }
  }
  return inside;
}

/** Whether a point lies in an outline (MultiPolygon coordinates), or within `marginM` of it. */
export const isInside = (outline, point, marginM = 0) =>
  outline.some((rings) => ringsHold(rings, [point.lng, point.lat])) ||
  (marginM > 0 && outline.flat().some((ring) => progressAlong(ring, point).offM <= marginM));
