// A place's position in places.csv is its door. What it is stands behind that, facing the path.
import { distance, frame, heading, step, TURN } from './curves.js';
import { footprint, STYLE_NAMES } from './footprints.js';
import { FOOTPRINTS, UNBUILT } from './plan/rides.js';
import { point } from './shapes.js';
import { drawTrackedRide, hasTrack } from './tracks.js';

const SIZES = {
  restaurant: [24, 20],
  quick: [16, 14],
  cafe: [14, 13],
  bar: [16, 11],
  snack: 8,
  gifts: [17, 15],
  toilets: [14, 9],
  lockers: [10, 5],
  atm: [3, 3],
};
const USUAL_SIZE = [13, 12];

// When a footprint is a tight fit: how much to shrink it and how far to swing it, best first.
const FITTINGS = [1, 0.85, 0.7].flatMap((scale) =>
  [0, 0.15, -0.15, 0.3, -0.3].map((swing) => ({ scale, swing })),
);

const SERVICE_TAGS = { toilets: 'toilets', firstAid: 'first_aid', lockers: 'locker', atm: 'atm' };

function tagsOf({ type, category, name }) {
  if (category === 'play') return { leisure: 'playground' };
  if (category === 'animal') return { attraction: 'animal' };
  if (type === 'ride' && category !== 'dark') return { attraction: 'amusement_ride' };
  const use = {
    ride: { attraction: 'dark_ride' },
    show: { amenity: 'theatre' },
    dining: { amenity: category === 'restaurant' ? 'restaurant' : 'fast_food' },
    shop: { shop: 'gift' },
    service: { amenity: SERVICE_TAGS[category] },
  };
  return { building: 'yes', name, ...use[type] };
}

function drawFootprint(site, chance, place, angle) {
  const size = FOOTPRINTS[place.id] ?? SIZES[place.category] ?? USUAL_SIZE;
  const tags = tagsOf(place);
  const style = tags.building ? chance.pick(STYLE_NAMES.slice(1)) : 'bay';
  const shape = FITTINGS.map(({ scale, swing }) => {
    const scaled = Array.isArray(size) ? size.map((side) => side * scale) : size * scale;
    return footprint(step(place.at, angle, 0.3), angle + swing, scaled, style);
  }).find((candidate) => site.isFree(candidate, 0.2));
  if (shape) site.build(shape, tags, 'building');
  else site.problems.push(`There is no room for ${place.name} behind its door.`);
}

/** A gate is a pair of lodges with the path between them. */
function drawGate(site, walks, place) {
  const { path, at } = walks.nearest(place.at);
  const across = heading(path.points.at(-3), path.points.at(-1)) + TURN / 4;
  for (const angle of [across, across + TURN / 2]) {
    const door = frame(at, angle)([path.width / 2 + 4, 0]);
    site.build(footprint(door, angle, [5, path.width * 1.5]), { building: 'yes' }, 'building');
  }
  site.draw(point(walks.junctionNear(place.at)), {
    entrance: place.id === 'main-entrance' ? 'main' : 'yes',
    name: place.name,
  });
}

export function drawPlaces(site, chance, walks, places) {
  const approaches = [];
  for (const place of places) {
    if (place.category === 'entrance') {
      drawGate(site, walks, place);
      continue;
    }
    const junction = walks.junctionNear(place.at);
    if (distance(junction, place.at) > 1) approaches.push([junction, place.at]);
    if (hasTrack(place)) drawTrackedRide(site, walks, place);
    else if (!UNBUILT.includes(place.id)) {
      drawFootprint(site, chance, place, heading(junction, place.at));
    }
  }
  // Laid last, since each one touches the footprint that it leads to.
  approaches.forEach((approach) => walks.add(approach, 3));
}
