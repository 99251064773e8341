import { MINUTE_MS } from '../../core/dates.js';
import { now } from '../lib/clock.js';
import { HttpError } from '../lib/errors.js';
import { perPark } from '../lib/perPark.js';
import { WaitTime } from '../models/WaitTime.js';
import { createPlaceMatcher } from './placeMatcher.js';
import { rowsOfFeed } from './waitFeeds.js';
import { refreshWaits } from './waits.js';

const MAX_ROWS = 5000;
const MAX_AHEAD_MINUTES = 5;
const LISTED_NAMESAKES = 5;

const matcher = perPark(({ places }) => createPlaceMatcher(places));

const refusal = (code, message) => ({ refusal: { code, message } });

function ambiguity(places) {
  const ids = places.slice(0, LISTED_NAMESAKES).map(({ id }) => id);
  return refusal(
    'ambiguousPlace',
    `Several places have this name (${ids.join(', ')}). Send an id.`,
  );
}

/** `{wait}` for a row that can be taken, or `{refusal}`. */
function judge(row, { receivedAt, latest }) {
  const { data, error } = row.read();
  if (error) {
    const [{ path, message }] = error.issues;
    return refusal('invalid', path.length > 0 ? `${path.join('.')}: ${message}` : message);
  }
  const places = matcher()(row);
  if (places.length === 0) return refusal('unknownPlace', 'No place has this id or name.');
  if (places.length > 1) return ambiguity(places);
  const updatedAt = new Date(data.updatedAt ?? receivedAt);
  if (updatedAt > latest) {
    return refusal('inTheFuture', `The row is dated over ${MAX_AHEAD_MINUTES} minutes ahead.`);
  }
  // Feeds give a closed ride a wait of 0, or leave its last one standing.
  const minutes = data.status === 'closed' ? null : (data.minutes ?? null);
  return { wait: { _id: places[0].id, minutes, status: data.status, updatedAt } };
}

/**
 * The database makes the comparison, so an older row loses whichever process it reaches. A stored
 * row from beyond `latest` was taken under a clock since put right, and must not block the feed.
 */
function keepNewest(wait, latest) {
  const storedWins = {
    $and: [{ $gt: ['$updatedAt', wait.updatedAt] }, { $lte: ['$updatedAt', latest] }],
  };
  const update = [{ $replaceWith: { $cond: [storedWins, '$$ROOT', { $literal: wait }] } }];
  return { updateOne: { filter: { _id: wait._id }, update, upsert: true } };
}

function rowsOf(feed) {
  const rows = rowsOfFeed(feed);
  if (!rows) {
    const shapes =
      'an array of WaitTime records, a ThemeParks.wiki live reply or a Queue-Times reply';
    throw new HttpError(400, 'unknownFeed', `Send ${shapes}, as application/json.`);
  }
  if (rows.length > MAX_ROWS)
    throw new HttpError(413, 'tooLarge', `Send ${MAX_ROWS} rows at most.`);
  return rows;
}

/** Takes a feed's good rows. Gives how many were `accepted` or `ignored` as old, and the `rejected`. */
export async function takeWaits(feed) {
  const receivedAt = now();
  const latest = new Date(receivedAt + MAX_AHEAD_MINUTES * MINUTE_MS);
  const rows = rowsOf(feed);
  const newest = new Map();
  const rejected = [];
  rows.forEach((row, index) => {
    const { wait, refusal: reason } = judge(row, { receivedAt, latest });
    if (reason) rejected.push({ index, id: row.id, name: row.name, ...reason });
    else if (!(newest.get(wait._id)?.updatedAt > wait.updatedAt)) newest.set(wait._id, wait);
  });

  const waits = [...newest.values()];
  const writes = waits.map((wait) => keepNewest(wait, latest));
  if (writes.length > 0) await WaitTime.collection.bulkWrite(writes, { ordered: false });
  const stored = new Map((await refreshWaits()).map(({ _id, updatedAt }) => [_id, +updatedAt]));
  const accepted = waits.filter(({ _id, updatedAt }) => stored.get(_id) === +updatedAt).length;
  return { accepted, ignored: rows.length - accepted - rejected.length, rejected };
}
