import { MINUTE_MS } from '../../../core/dates';
import { getNews, getPlace, getPlaces, getShowTimes, getWaitTimes } from '../api/guide';
import { snapshotOf } from '../device/parkBundle';
import { createResource, resourceFamily } from './createResource';

const content = (name, load) =>
  createResource({ name, load, seed: () => snapshotOf(name), freshMs: MINUTE_MS });

export const placesResource = content('places', getPlaces);
export const newsResource = content('news', getNews);
export const showTimesResource = content('show-times', getShowTimes);
export const waitsResource = createResource({ name: 'wait-times', load: getWaitTimes });

/** One place by its id, for a place that the guide does not list. */
export const placeResource = resourceFamily((id) => ({
  name: `place/${id}`,
  load: () => getPlace(id),
  accepts: (place) => place?.id === id,
}));
