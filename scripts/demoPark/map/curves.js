// Points are [east, north] in metres from the middle of the park. Angles are in radians.
import { CurveInterpolator } from 'curve-interpolator';

export const TURN = 2 * Math.PI;

export const distance = (a, b) => Math.hypot(b[0] - a[0], b[1] - a[1]);
export const heading = (a, b) => Math.atan2(b[1] - a[1], b[0] - a[0]);
export const midpoint = (a, b) => [(a[0] + b[0]) / 2, (a[1] + b[1]) / 2];
export const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));

export const step = ([x, y], angle, metres) => [
  x + Math.cos(angle) * metres,
  y + Math.sin(angle) * metres,
];

/** Turns [ahead, left], as seen by someone at `origin` who faces `angle`, into a park point. */
export const frame =
  (origin, angle) =>
  ([ahead, left]) =>
    step(step(origin, angle, ahead), angle + TURN / 4, left);

export const ring = (centre, radius, sides = 16, rotation = 0) =>
  times(sides, (index) => step(centre, rotation + (index * TURN) / sides, radius));

/** A smooth line through the points, with a vertex about every `spacing` metres. */
export function spline(points, { closed = false, spacing = 4 } = {}) {
  const curve = new CurveInterpolator(points, { tension: 0, alpha: 0.5, closed });
  const line = curve.getPoints(Math.ceil(curve.length / spacing));
  return [points[0], ...line.slice(1, -1), closed ? points[0] : points.at(-1)];
}

/** The heading of a line at one of its vertices. */
export const headingAt = (line, index) =>
  heading(line[Math.max(index - 1, 0)], line[Math.min(index + 1, line.length - 1)]);

/** Points round a centre from one angle to another, in degrees. Two radii make it a spiral. */
export function arc(centre, [from, to], radius, endRadius = radius) {
  const pieces = Math.ceil(Math.abs(to - from) / 30);
  return times(pieces + 1, (piece) => {
    const share = piece / pieces;
    const degrees = from + (to - from) * share;
    return step(centre, (degrees / 360) * TURN, radius + (endRadius - radius) * share);
  });
}
