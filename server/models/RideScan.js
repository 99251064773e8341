import { defineModel } from './define.js';

/** The answer to one scan at a ride, kept for its retries. The id is a digest of the request. */
export const RideScan = defineModel(
  'RideScan',
  { reply: { type: Object, required: true }, expiresAt: { type: Date, required: true } },
  [[{ expiresAt: 1 }, { expireAfterSeconds: 0 }]],
);
