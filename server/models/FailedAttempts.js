import { defineModel } from './define.js';

/** Recent wrong guesses at one account's secret. The id is a keyed digest, never the address. */
export const FailedAttempts = defineModel(
  'FailedAttempts',
  {
    count: { type: Number, required: true },
    windowEndsAt: { type: Date, required: true },
    /** By the database's own clock, which the demo does not move. */
    purgeAt: { type: Date, required: true },
  },
  [[{ purgeAt: 1 }, { expireAfterSeconds: 0 }]],
);
