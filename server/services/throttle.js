import { createHmac } from 'node:crypto';

import { MINUTE_MS } from '../../core/dates.js';
import { now } from '../lib/clock.js';
import { HttpError } from '../lib/errors.js';
import { runtime } from '../lib/runtime.js';
import { FailedAttempts } from '../models/FailedAttempts.js';

const MAX_FAILURES = 10;
const WINDOW_MS = 15 * MINUTE_MS;

const idOf = (secret, email) =>
  createHmac('sha256', runtime.config.sessionKey).update(`${secret} ${email}`).digest('base64url');

export function tooManyAttempts(waitMs) {
  const minutes = Math.ceil(waitMs / MINUTE_MS);
  const message = `Too many attempts. Try again in ${minutes} min.`;
  return new HttpError(429, 'tooManyAttempts', message, { retryAfterS: Math.ceil(waitMs / 1000) });
}

async function refuseIfLocked(_id) {
  const failures = await FailedAttempts.collection.findOne({ _id });
  const waitMs = failures?.count >= MAX_FAILURES ? failures.windowEndsAt - now() : 0;
  if (waitMs > 0) throw tooManyAttempts(waitMs);
}

function countFailure(_id) {
  const inWindow = { $gt: ['$windowEndsAt', new Date(now())] };
  const next = {
    count: { $cond: [inWindow, { $add: ['$count', 1] }, 1] },
    windowEndsAt: { $cond: [inWindow, '$windowEndsAt', new Date(now() + WINDOW_MS)] },
    purgeAt: new Date(Date.now() + WINDOW_MS),
  };
  return FailedAttempts.collection.updateOne({ _id }, [{ $set: next }], { upsert: true });
}

export const forgetFailures = (secret, email) =>
  FailedAttempts.collection.deleteOne({ _id: idOf(secret, email) });

/** For the transaction that deletes an account. */
export const forgetAllFailures = (email, session) =>
  FailedAttempts.collection.deleteMany(
    { _id: { $in: ['password', 'resetCode'].map((secret) => idOf(secret, email)) } },
    { session },
  );

/**
 * Resolves to what `guess()` does, and counts a falsy result against the address, whether or not
 * it has an account. The count is in the database, so every process shares it.
 *
 * @param secret what is being guessed, `password` or `resetCode`; each has its own count
 */
export async function throttled(secret, email, guess) {
  const _id = idOf(secret, email);
  await refuseIfLocked(_id);
  const result = await guess();
  // Guesses that are sent together all pass the first check.
  await refuseIfLocked(_id);
  await (result ? forgetFailures(secret, email) : countFailure(_id));
  return result;
}
