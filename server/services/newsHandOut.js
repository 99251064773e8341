import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../core/dates.js';
import { now } from '../lib/clock.js';
import { perPark } from '../lib/perPark.js';
import { runtime } from '../lib/runtime.js';
import { NewsEpoch, NewsHandOut } from '../models/NewsHandOut.js';
import { User } from '../models/User.js';
import { currentNews } from './content.js';
import { dropPushTokens, withPushTokens } from './push.js';
import { pushSender } from './pushSender.js';

const BATCH = 1000;
// An item that could not go out in this long is no longer news.
const FRESH_MS = DAY_MS;
const MORNING_MS = 9 * HOUR_MS;
const SEND_LIMIT_MS = 30_000;
// Longer than a send, so that only a dead process loses its hold.
const HOLD_MS = MINUTE_MS;
const RETRY_MS = 15_000;
// A turn is short, so that a server can stop in the middle of a large hand-out.
const TURN_MS = 5000;
const BODY_CHARS = 200;

/** What this process has learnt, so that a quiet second costs no query. */
const memory = perPark(() => ({ epoch: Infinity, finished: new Set() }));

export async function noteFirstStart() {
  const { at } = await NewsEpoch.findByIdAndUpdate(
    'epoch',
    { $setOnInsert: { at: now() } },
    { upsert: true, returnDocument: 'after', lean: true },
  );
  memory().epoch = +at;
}

function excerpt(text) {
  const characters = [...text];
  return characters.length > BODY_CHARS ? `${characters.slice(0, BODY_CHARS - 1).join('')}…` : text;
}

/** A news item as a sender takes it. */
export const messageFor = ({ id, title, body, startsAt, endsAt }) => ({
  id: `${id}@${startsAt}`,
  title,
  body: excerpt(body),
  path: `/news/${encodeURIComponent(id)}`,
  expiresAt: new Date(Math.min(Date.parse(endsAt), Date.parse(startsAt) + FRESH_MS)),
});

/** Hands a message to the sender for these guests, and drops the tokens that it finds dead. */
export async function sendTo(userIds, message) {
  const guests = await withPushTokens(userIds);
  const signal = AbortSignal.timeout(SEND_LIMIT_MS);
  const reply = await Promise.race([
    pushSender.send(message, guests, { signal }),
    once(signal, 'abort').then(() => signal.throwIfAborted()),
  ]);
  if (reply?.deadTokens?.length > 0) await dropPushTokens(reply.deadTokens);
}

/** An item goes out again only for a later run, such as next year's: not for corrected dates. */
async function handOutOf({ id, startsAt, endsAt }) {
  const fresh = { startsAt, endsAt, after: '', done: false, heldUntil: 0 };
  await NewsHandOut.updateOne({ _id: id, endsAt: { $lt: startsAt } }, fresh);
  const options = { upsert: true, returnDocument: 'after', lean: true };
  return NewsHandOut.findByIdAndUpdate(id, { $setOnInsert: fresh }, options);
}

async function optedInAfter(after) {
  const users = await User.collection
    .find({ _id: { $gt: after }, notifyNews: true }, { projection: { _id: 1 } })
    .sort({ _id: 1 })
    .limit(BATCH)
    .toArray();
  return users.map(({ _id }) => _id);
}

/** Sends batches for one turn, unless another process is at it. */
async function takeTurn(item, startsAt) {
  const mine = { _id: item.id, holder: randomUUID() };
  const hold = (filter, changes) =>
    NewsHandOut.findOneAndUpdate(
      filter,
      { heldUntil: now() + HOLD_MS, ...changes },
      { returnDocument: 'after', lean: true },
    );
  const message = messageFor({ ...item, startsAt: startsAt.toISOString() });
  const turnEnds = performance.now() + TURN_MS;

  const free = { _id: item.id, done: false, heldUntil: { $lte: now() } };
  let state = await hold(free, { holder: mine.holder });
  try {
    while (state && !state.done && performance.now() < turnEnds) {
      const userIds = await optedInAfter(state.after);
      if (userIds.length > 0) await sendTo(userIds, message);
      const done = userIds.length < BATCH;
      state = await hold(mine, { after: done ? '' : userIds.at(-1), done });
    }
  } catch (error) {
    await hold(mine, { heldUntil: now() + RETRY_MS });
    throw error;
  }
  if (state) await hold(mine, { heldUntil: 0 });
}

async function carryOn(item) {
  const { finished } = memory();
  const run = `${item.id} ${item.startsAt}`;
  if (finished.has(run)) return;
  const { done, startsAt } = await handOutOf(item);
  if (done) finished.add(run);
  else await takeTurn(item, startsAt);
}

function hasJustStarted({ startsAt }) {
  const starts = Date.parse(startsAt);
  // An item that gives only a date starts at midnight, which is no time to wake anyone.
  const due = starts + (runtime.calendar.local(starts).time === '00:00' ? MORNING_MS : 0);
  return starts >= memory().epoch && due <= now() && now() - starts < FRESH_MS;
}

/** Moves every item that has just started on towards its opted-in guests. */
export async function handOutNews() {
  for (const item of currentNews().filter(hasJustStarted)) await carryOn(item);
}
