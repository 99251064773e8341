// One-off scenery that guests find their way by.
import { arc, frame, ring, spline, times } from './curves.js';
import { footprint } from './footprints.js';
import { line, point, polygon, rounded, simplify } from './shapes.js';

const MAZE = [334, -118];
const MAZE_GATE_DEGREES = 235;
const CRATER = [-352, 212];

/** Rings of hedge, each with its gap on a different side from the last. */
function drawMaze(site) {
  site.build(polygon(ring(MAZE, 23.5, 32)), { landuse: 'grass', name: 'Hedge Maze' }, 'scenery');
  times(6, (index) => {
    const gap = MAZE_GATE_DEGREES + index * 137;
    const radius = 23 - index * 3.6;
    const halfGap = 100 / radius;
    const hedge = spline(arc(MAZE, [gap + halfGap, gap + 360 - halfGap], radius), { spacing: 2 });
    site.draw(simplify(line(hedge), 0.15), { barrier: 'hedge' });
  });
  site.draw(point(MAZE), { tourism: 'artwork' });
}

function drawFields(site) {
  const field = frame([112, -262], -0.1);
  times(6, (strip) => {
    const crop = rounded(footprint(field([strip * 12.5, 0]), -0.1, [22, 10.5]), 2);
    if (site.isFree(crop, 0.5)) {
      site.build(simplify(crop, 0.2), { landuse: strip % 2 ? 'meadow' : 'flowerbed' }, 'scenery');
    }
  });
}

/** A hull with a pointed bow, moored with its stern at `stern`. */
function drawShip(site, stern, angle, length) {
  // prettier-ignore
  const side = [[0, 0.09], [0.25, 0.14], [0.6, 0.14], [0.85, 0.08]];
  const hull = [...side, [1, 0], ...side.map(([ahead, left]) => [ahead, -left]).reverse()];
  const corners = hull.map((corner) => frame(stern, angle)(corner.map((share) => share * length)));
  site.build(polygon(corners), { building: 'ship' }, 'building');
}

function drawHarbour(site, walks) {
  site.build(polygon(ring([0, -40], 8.5, 8, Math.PI / 8)), { building: 'pavilion' }, 'building');
  drawShip(site, [-214, -4], 0.9, 28);
  drawShip(site, [8, -82], 1.57, 20);

  const jetty = [walks.junctionNear([-66, -104]), [-62, -84], [-59, -74], [-56, -64]];
  walks.add(jetty, 2.5);
  for (const stern of [jetty[2], jetty[3], jetty[1]]) {
    drawShip(site, frame(stern, 2.85)([2.5, 0]), 2.85, 7);
    drawShip(site, frame(stern, -0.29)([2.5, 0]), -0.29, 7);
  }
}

export function drawLandmarks(site, chance, walks) {
  drawMaze(site);
  site.build(chance.blob(CRATER, 10), { natural: 'water' }, 'water');
  drawFields(site);
  drawHarbour(site, walks);
}
