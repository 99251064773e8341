import { Delaunay } from 'd3-delaunay';
import { spline } from './curves.js';
import { BOUNDARY, GUEST_AREA, ISLANDS, LAKE, PONDS, STREAMS } from './plan/ground.js';
import {
  largestPart,
  line,
  partsOf,
  polygon,
  rounded,
  simplify,
  smoothPolygon,
  unionOf,
} from './shapes.js';

const WORLD = [-1000, -1000, 1000, 1000];

function drawWater(site, chance, lake) {
  const streams = STREAMS.map(({ through, width }) => line(spline(through)).buffer(width / 2));
  const ponds = PONDS.map(({ at, radius }) => chance.blob(at, radius));
  const islands = unionOf(ISLANDS.map((shore) => smoothPolygon(shore, 3)));
  // Growing and shrinking flares each stream's mouth.
  const water = unionOf([lake, ...streams, ...ponds])
    .buffer(6)
    .buffer(-6)
    .difference(islands);

  for (const part of partsOf(simplify(water, 0.15))) {
    const name = part.intersects(lake) ? 'Larkspur Water' : undefined;
    site.build(part, { natural: 'water', name }, 'water');
  }
}

/** A land is all the ground that is nearer to one of its places than to any other land's. */
function drawLands(site, places, ground) {
  const cells = Delaunay.from(places.map((place) => place.at)).voronoi(WORLD);
  const cellOf = (place) => polygon(cells.cellPolygon(places.indexOf(place))).buffer(0.1);

  for (const name of new Set(places.map((place) => place.area))) {
    const nearest = unionOf(places.filter((place) => place.area === name).map(cellOf));
    const smoothed = largestPart(nearest.intersection(ground)).buffer(40).buffer(-40);
    const land = largestPart(rounded(smoothed.intersection(ground), 12));
    site.draw(simplify(land, 0.4), { place: 'locality', name });
  }
}

export function drawGround(site, chance, { places, parkName }) {
  const boundary = smoothPolygon(BOUNDARY, 14);
  const guestArea = smoothPolygon(GUEST_AREA, 12);
  const lake = smoothPolygon(LAKE, 4);

  site.draw(boundary, { tourism: 'theme_park', name: parkName });
  drawLands(site, places, guestArea.difference(lake));
  drawWater(site, chance, lake);
  return { boundary, guestArea };
}
