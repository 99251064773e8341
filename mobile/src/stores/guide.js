import { MINUTE_MS } from '../../../core/dates';
import { getNews, getPlaces, getShowTimes, getWaitTimes } from '../api/guide';
import { snapshotOf } from '../device/parkBundle';
import { createResource } from './createResource';

const content = (name, load) =>
  createResource({ name, load, seed: () => snapshotOf(name), freshMs: MINUTE_MS });

export const placesResource = content('places', getPlaces);
export const newsResource = content('news', getNews);
export const showTimesResource = content('show-times', getShowTimes);
export const waitsResource = createResource({ name: 'wait-times', load: getWaitTimes });
