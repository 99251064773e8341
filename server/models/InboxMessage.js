import { defineModel } from './define.js';

const KEPT_S = 24 * 60 * 60;

/**
 * What the local push sender holds for one guest. `waitingFor` has a digest of the push token of
 * each device that has not taken it yet, since the token itself must go at sign-out.
 */
export const InboxMessage = defineModel(
  'InboxMessage',
  {
    userId: { type: String, required: true },
    messageId: String,
    waitingFor: [String],
    title: String,
    body: String,
    path: String,
    expiresAt: Date,
    storedAt: Date,
  },
  [[{ userId: 1 }], [{ storedAt: 1 }, { expireAfterSeconds: KEPT_S }]],
);
