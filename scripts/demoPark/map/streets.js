// The unnamed buildings that make streets and squares out of the paths.
import { distance, heading, headingAt, ring, spline, step, TURN } from './curves.js';
import { footprint, STYLE_NAMES } from './footprints.js';
import { VILLAGES } from './plan/walks.js';

const SETBACK_M = 1.2;
const KIOSK_ODDS = 0.035;

/** Every spot where a building could face a plaza or a path, and which way it would stretch. */
function frontages({ plazas, paths }) {
  const roundPlazas = plazas.flatMap(({ at, radius }) =>
    ring(at, radius + SETBACK_M, 72).map((door) => ({ door, angle: heading(at, door) })),
  );
  const alongPaths = paths
    .filter((path) => path.joinable)
    .flatMap(({ points, width }) => {
      const kerb = spline(points, { spacing: 1.5 });
      return [1, -1].flatMap((side) =>
        kerb.map((at, index) => {
          const angle = headingAt(kerb, index) + (side * TURN) / 4;
          return { door: step(at, angle, width / 2 + SETBACK_M), angle };
        }),
      );
    });
  return [...roundPlazas, ...alongPaths];
}

export function drawStreets(site, chance, walks, guestArea) {
  const buildIfFree = (shape, gap) => {
    const fits = site.isFree(shape, gap) && guestArea.contains(shape);
    if (fits) site.build(shape, { building: 'yes' }, 'building');
    return fits;
  };
  const spots = frontages(walks).map((spot) => ({
    ...spot,
    village: VILLAGES.find(({ at, radius }) => distance(at, spot.door) < radius),
  }));

  const outbuildings = [];
  for (const { door, angle, village } of spots.filter((spot) => spot.village)) {
    const [width, depth] = [chance.between(7, 15), chance.between(8, 16)].map(
      (side) => side * village.size,
    );
    const style = width < 7 ? 'plain' : chance.pick(STYLE_NAMES);
    const shape = footprint(door, angle, [width, depth], style);
    if (site.isFree(shape, village.gap, ['path']) && buildIfFree(shape, 0.3) && chance.odds(0.4)) {
      const size = [width * chance.between(0.6, 1), chance.between(4, 9)];
      outbuildings.push(footprint(step(door, angle, depth + 2), angle, size));
    }
  }
  outbuildings.forEach((shape) => buildIfFree(shape, 1));

  for (const { door, angle } of spots.filter(() => chance.odds(KIOSK_ODDS))) {
    const size = chance.odds(0.4) ? chance.between(4, 7) : [chance.between(4, 9), 4.5];
    const kiosk = footprint(door, angle, size);
    if (site.isFree(kiosk, 5, ['path'])) buildIfFree(kiosk, 0.3);
  }
}
