import { BLUE, dark, GLOW, INK, light } from './colours.js';
import { legs, rider, riders } from './figures.js';
import { at, both, dot, inside, line, rect, shape, times, turn } from './svg.js';

const STEPS = 40;

/** Points and headings along a path written as one M and any number of absolute Cs. */
function walk(path) {
  const numbers = path.match(/-?[\d.]+/g).map(Number);
  const coordinate = (first, t) =>
    [1, 3, 3, 1].reduce(
      (sum, weight, k) => sum + weight * t ** k * (1 - t) ** (3 - k) * numbers[first + 2 * k],
      0,
    );
  return times(((numbers.length - 2) / 6) * STEPS, (i) => {
    const [first, t] = [Math.floor(i / STEPS) * 6, (i % STEPS) / STEPS];
    const [x, y] = [coordinate(first, t), coordinate(first + 1, t)];
    const [dx, dy] = [coordinate(first, t + 0.01) - x, coordinate(first + 1, t + 0.01) - y];
    return { x, y, heading: (Math.atan2(dy, dx) * 180) / Math.PI };
  });
}

/** Points a fixed distance apart along a path. */
function every(gap, path) {
  const points = walk(path);
  const chosen = [];
  let travelled = 0;
  for (const [i, to] of points.slice(1).entries()) {
    const from = points[i];
    const length = Math.hypot(to.x - from.x, to.y - from.y);
    travelled += length;
    while (travelled >= gap) {
      travelled -= gap;
      const back = travelled / length;
      chosen.push({
        x: to.x + (from.x - to.x) * back,
        y: to.y + (from.y - to.y) * back,
        heading: to.heading,
      });
    }
  }
  return chosen;
}

export const columns = (path, colour, gap = 110) =>
  every(gap, path)
    .filter(({ heading }) => Math.abs(heading) < 68)
    .map(({ x, y }) => line(`M${x} ${y}V30`, colour, 9));

export const trestle = (path, colour) =>
  inside(
    `${path}V40H-420Z`,
    'none',
    times(15, (i) => line(`M${i * 60 - 420}-480V40`, colour, 8)),
    times(6, (i) => line(`M-400 ${-i * 70}H400`, colour, 5)),
  );

export const rails = (path, colour) => [line(path, dark(colour, 0.3), 22), line(path, colour, 12)];

export const car = (colour, who) => [
  at(-4, -32, 0.85, rider(who)),
  shape('M-30-42H-20L-14-32H16Q32-30 32-10H-30Z', colour),
  line('M-24-20H24', light(colour, 0.6), 4),
  both(dot(17, -8, 7, INK)),
];

export const hangingSeat = (colour, who) => [
  rect(-31, 4, 62, 16, colour, 6),
  line('M0 16V40', INK, 8),
  rect(-21, 34, 42, 62, INK, 12),
  at(0, 88, 0.85, legs(BLUE), rider(who)),
  line('M-10 64V88H10V64', colour, 6),
];

/** Cars along a path, the first of them `from` car lengths after its start. */
export const train = (path, { from, cars, scale = 1 }, draw) =>
  every(66 * scale, path)
    .slice(from, from + cars)
    .map(({ x, y, heading }, i) => at(x, y, scale, turn(heading, draw(i))));

/** A close view of a coaster's front car, coming straight at the viewer. */
export const headOn = (paint, rail, who, emblem) => [
  times(4, (i) => line(`M${-110 - i * 24} ${-40 + i * 36}H${110 + i * 24}`, dark(rail, 0.35), 14)),
  both(line('M90-70L214 110', rail, 24)),
  at(0, -290, 1.7, riders(2, 62, who + 2)),
  rect(-122, -290, 244, 130, dark(paint, 0.35), 30),
  at(0, -176, 2.4, riders(2, 62, who)),
  line('M-128-176H128', INK, 16),
  inside(
    'M-164-172H164Q176-40 100-24H-100Q-176-40-164-172Z',
    paint,
    rect(-180, -56, 360, 40, dark(paint)),
    rect(-180, -172, 360, 14, light(paint)),
  ),
  both(dot(114, -104, 20, GLOW)),
  at(0, -100, 1, emblem),
];
