import { defineModel } from './define.js';

/** One signed-in device. Deleting it revokes that device's token. */
export const Session = defineModel(
  'Session',
  { userId: { type: String, required: true }, expiresAt: { type: Date, required: true } },
  [[{ userId: 1 }], [{ expiresAt: 1 }, { expireAfterSeconds: 0 }]],
);
