import { isDeepStrictEqual } from 'node:util';

import { newsAt } from '../../park/news.js';
import { showTimesOf } from '../../park/shows.js';
import { now } from '../lib/clock.js';
import { notFound } from '../lib/errors.js';
import { perPark } from '../lib/perPark.js';
import { runtime } from '../lib/runtime.js';
import { KnownPlace } from '../models/KnownPlace.js';

const placesById = perPark(({ places }) => new Map(places.map((place) => [place.id, place])));

/** A current place, one marked `retired` that has left the park folder, or undefined. */
export const placeById = (id) => placesById().get(id);

export function knownPlace(id) {
  const place = placeById(id);
  if (!place) throw notFound('place');
  return place;
}

export const currentNews = () => newsAt(runtime.park.settings.news, runtime.calendar, now());

export const showTimesOn = (date) =>
  showTimesOf(runtime.park.settings.shows, runtime.calendar.dayOn(date));

/** Records the folder's places, and takes any that it no longer lists as retired. */
export async function rememberPlaces() {
  const known = new Map((await KnownPlace.find().lean()).map(({ _id, place }) => [_id, place]));
  const writes = runtime.park.places
    .filter((place) => !isDeepStrictEqual(place, known.get(place.id)))
    .map((place) => ({
      updateOne: { filter: { _id: place.id }, update: { place }, upsert: true },
    }));
  if (writes.length > 0) await KnownPlace.bulkWrite(writes, { ordered: false });

  for (const [id, place] of known) {
    if (placeById(id)) continue;
    placesById().set(id, { ...place, photos: [], vqEnabled: false, retired: true });
  }
}
