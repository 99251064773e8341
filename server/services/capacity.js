import { setTimeout as sleep } from 'node:timers/promises';

import { HttpError } from '../lib/errors.js';
import { runtime, today } from '../lib/runtime.js';
import { inTransaction } from '../lib/transaction.js';
import { SalesDay } from '../models/SalesDay.js';

const FEW_LEFT_SHARE = 0.05;
const FEW_LEFT_AT_LEAST = 10;
const WRITE_CONFLICT = 112;
const RETRY_MS = 4;
const PATIENCE_MS = 20_000;

const capacity = () => runtime.park.settings.dailyCapacity ?? Infinity;

/** The last piece of work in line for each date. */
const lines = new Map();

class DayBusy extends HttpError {
  constructor() {
    super(503, 'busy', 'Sales are very busy. Try again in a moment.');
  }
}

async function lockDay(date, session) {
  try {
    return await SalesDay.collection.findOneAndUpdate(
      { _id: date },
      { $inc: { turn: 1, taken: 0 } },
      { upsert: true, returnDocument: 'after', session },
    );
  } catch (error) {
    throw error.code === WRITE_CONFLICT ? new DayBusy() : error;
  }
}

async function counted(date, work, session) {
  const day = await lockDay(date, session);
  let { taken } = day;
  const places = {
    left: () => Math.max(0, capacity() - taken),
    take(count) {
      if (count > places.left()) return false;
      taken += count;
      return true;
    },
    free(count) {
      taken -= count;
    },
  };
  const result = await work(session, places);
  if (taken !== day.taken) {
    await SalesDay.collection.updateOne({ _id: date }, { $set: { taken } }, { session });
  }
  return result;
}

/** The driver's own retries back off further each time, so a busy rival would keep the day. */
async function whenFree(date, work, giveUpAt) {
  for (;;) {
    try {
      return await inTransaction((session) => counted(date, work, session));
    } catch (error) {
      if (!(error instanceof DayBusy) || performance.now() > giveUpAt) throw error;
      await sleep(Math.random() * RETRY_MS);
    }
  }
}

/**
 * Runs `work(session, places)` in a transaction that also keeps the date's count, so a place is
 * never taken or freed without the order that accounts for it. Transactions on one document abort
 * each other, so a process runs one at a time for each date and only processes compete.
 */
export function withPlaces(date, work) {
  const giveUpAt = performance.now() + PATIENCE_MS;
  const result = Promise.resolve(lines.get(date)).then(() => whenFree(date, work, giveUpAt));
  const leave = () => lines.get(date) === done && lines.delete(date);
  const done = result.then(leave, leave);
  lines.set(date, done);
  return result;
}

/** `[{date, status}]` for the dates that are sold out, or nearly. */
export async function scarceDates() {
  if (capacity() === Infinity) return [];
  const few = Math.max(FEW_LEFT_AT_LEAST, capacity() * FEW_LEFT_SHARE);
  const days = await SalesDay.collection
    .find({ _id: { $gte: today() }, taken: { $gte: Math.max(1, capacity() - few) } })
    .sort({ _id: 1 })
    .toArray();
  return days.map(({ _id, taken }) => ({
    date: _id,
    status: taken >= capacity() ? 'soldOut' : 'fewLeft',
  }));
}
