import { addDays } from '../../core/dates.js';
import { now } from '../lib/clock.js';
import { perPark } from '../lib/perPark.js';
import { today } from '../lib/runtime.js';
import { Snapshot, snapshotByKey } from '../lib/snapshot.js';
import { currentNews, knownPlace, showTimesOn } from '../services/content.js';

const SCHEDULE_DAYS = 30;

export const listPlaces = perPark(({ places }) => new Snapshot(places));

export const showPlace = ({ params }) => knownPlace(params.id);

const news = perPark(() => snapshotByKey(currentNews));

// Keyed by the second, since an item can end at any instant.
export const listNews = () => news()(Math.floor(now() / 1000));

const comingShows = (from) =>
  Array.from({ length: SCHEDULE_DAYS }, (_, index) => showTimesOn(addDays(from, index))).flat();

const schedule = perPark(() => snapshotByKey(comingShows));

export const listShowTimes = ({ query }) =>
  query.date ? showTimesOn(query.date) : schedule()(today());
