// Outside the fence: the staff road with its yards and sheds, and the car parks.
import { frame, headingAt, spline, step, times, TURN } from './curves.js';
import { footprint, STYLE_NAMES } from './footprints.js';
import { CAR_PARKS, PUBLIC_ROADS, STAFF_ROADS } from './plan/ground.js';
import { line, pointsOf, polygon, rounded, simplify } from './shapes.js';

const AISLE_GAP_M = 15;
const PRIVATE_ROAD = { highway: 'service', access: 'private' };

function drawCarPark(site, { corners, angle }) {
  const tarmac = rounded(polygon(corners), 8);
  const inside = simplify(tarmac.buffer(-5), 0.3);
  const place = frame(pointsOf(tarmac.getCentroid())[0], (angle / 360) * TURN);
  const aisle = { highway: 'service', service: 'parking_aisle' };

  site.build(tarmac, { amenity: 'parking' }, 'road');
  site.draw(line(pointsOf(inside)), aisle);
  times(31, (index) => (index - 15) * AISLE_GAP_M)
    .map((left) => line([place([-200, left]), place([200, left])]).intersection(inside))
    .filter((row) => row.getLength() > 12)
    .forEach((row) => site.draw(row, aisle));
}

function drawRoad(site, points, width, tags) {
  site.draw(simplify(line(points), 0.2), tags);
  site.claimAlong(points, 'road', width);
}

export function drawRoads(site) {
  CAR_PARKS.forEach((carPark) => drawCarPark(site, carPark));
  PUBLIC_ROADS.forEach((through) => drawRoad(site, spline(through), 7, { highway: 'service' }));
  const roads = STAFF_ROADS.map((through) => spline(through));
  roads.forEach((points) => drawRoad(site, points, 5, PRIVATE_ROAD));
  return roads;
}

export function drawSheds(site, chance, roads, boundary) {
  for (const road of roads) {
    road.forEach((at, index) => {
      if (chance.drift(at, 110) < 0.3) return;
      const angle = headingAt(road, index) + chance.pick([1, -1]) * (TURN / 4);
      const size = [chance.between(9, 30), chance.between(7, 16)];
      const style = chance.pick(STYLE_NAMES.slice(0, 3));
      const shed = footprint(step(at, angle, 5), angle, size, style);
      if (site.isFree(shed, 2) && boundary.contains(shed)) {
        site.build(shed, { building: 'service' }, 'building');
      }
    });
  }
}
