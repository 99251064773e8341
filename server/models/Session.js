import { defineModel } from './define.js';

/** One signed-in device. Deleting it revokes that device's token, and drops its push token. */
export const Session = defineModel(
  'Session',
  {
    userId: { type: String, required: true },
    expiresAt: { type: Date, required: true },
    pushToken: String,
  },
  [
    [{ userId: 1 }],
    [{ expiresAt: 1 }, { expireAfterSeconds: 0 }],
    [{ pushToken: 1 }, { unique: true, sparse: true }],
  ],
);
