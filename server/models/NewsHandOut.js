import { defineModel } from './define.js';

/**
 * How far one news item, whose id it has, has gone out. Guests are taken in the order of their ids,
 * and `after` is the last one sent to. One process at a time, the `holder`, carries it on.
 */
export const NewsHandOut = defineModel('NewsHandOut', {
  startsAt: Date,
  endsAt: Date,
  after: String,
  done: Boolean,
  holder: String,
  heldUntil: Date,
});

/** When this database first sent news. Items that were already under way are never sent. */
export const NewsEpoch = defineModel('NewsEpoch', { at: Date });
