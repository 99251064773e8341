// Building outlines, as [depth, sideways] corners with the middle of the front wall at [0, 0].
import { frame, ring, TURN } from './curves.js';
import { polygon } from './shapes.js';

// Each is drawn on a unit square and stretched to size.
// prettier-ignore
const STYLES = {
  plain: [[0, -0.5], [1, -0.5], [1, 0.5], [0, 0.5]],
  wing: [[0, -0.5], [1, -0.5], [1, 0.05], [0.6, 0.05], [0.6, 0.5], [0, 0.5]],
  tee: [[0, -0.5], [0.6, -0.5], [0.6, -0.25], [1, -0.25], [1, 0.25], [0.6, 0.25], [0.6, 0.5], [0, 0.5]],
  bay: [[0, -0.14], [0.14, -0.28], [0.14, -0.5], [1, -0.5], [1, 0.5], [0.14, 0.5], [0.14, 0.28], [0, 0.14]],
  porch: [[0, -0.2], [0.2, -0.2], [0.2, -0.5], [0.85, -0.5], [0.85, 0], [1, 0], [1, 0.5], [0.2, 0.5], [0.2, 0.2], [0, 0.2]],
};

export const STYLE_NAMES = Object.keys(STYLES);

/** A footprint whose front is at `door` and which stretches away towards `angle`. */
export function footprint(door, angle, size, style = 'plain') {
  const place = frame(door, angle);
  if (typeof size === 'number') {
    const sides = size < 10 ? 8 : 16;
    return polygon(ring(place([size / 2, 0]), size / 2, sides, angle + TURN / sides / 2));
  }
  const [width, depth] = size;
  return polygon(STYLES[style].map(([ahead, left]) => place([ahead * depth, left * width])));
}
