import { serialize } from 'node:v8';

import { tzOffset } from '@date-fns/tz';

import { localPlane, roundPosition } from '../../core/geo.js';
import { clipToPark } from './clip.js';
import { findLands } from './lands.js';
import { findOutline } from './outline.js';
import { parseMap } from './parse.js';
import { findPlaces } from './places.js';
import { mapPositions } from './shapes.js';

const DEGREES_PER_HOUR = 15;
// Any date will do: summer time is within the tolerance below.
const SOME_DAY = new Date('2025-01-15');

/** In much of the world a swapped position is still a valid one, but far from the park's clock. */
function looksSwapped([lng, lat], timeZone) {
  const hours = tzOffset(timeZone, SOME_DAY) / 60;
  const hoursFrom = (degrees) => Math.abs(degrees / DEGREES_PER_HOUR - hours);
  return hoursFrom(lng) > 2.5 && hoursFrom(lat) < 1.5;
}

/** Parses a map file and clips it to the park. */
export function readParkMap(file, bytes, settings) {
  const { features: all, credit } = parseMap(file.toLowerCase(), bytes);
  const { feature: boundary, origin, outline } = findOutline(all, settings.name);
  const others = all.filter((feature) => feature !== boundary);
  const features = clipToPark(others, { origin, outline });
  const plane = localPlane(origin);
  const inDegrees = (parts) => mapPositions(parts, (xy) => roundPosition(plane.toLngLat(xy)));
  const causes = [
    !boundary && 'No outline is tagged tourism=theme_park, so the whole file counts as the park.',
    looksSwapped(origin, settings.timeZone) &&
      `The map lies at [${origin}], far from ${settings.timeZone}. ` +
        'Its coordinates look swapped: the order is [longitude, latitude].',
  ];
  return {
    file,
    origin,
    attribution: settings.attribution || credit,
    lands: findLands(features).map(({ tags, parts }) => ({
      name: tags.name,
      outline: inDegrees(parts),
    })),
    places: findPlaces(features, plane),
    warnings: causes.filter(Boolean).map((cause) => ({ file, cause })),
    // Left packed, as only a build that misses the cache reads it.
    drawing: serialize({ outline, features }),
  };
}
