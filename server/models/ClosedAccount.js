import { defineModel } from './define.js';

/** A deleted account that is still being swept for leftovers. Its id is the account's. */
export const ClosedAccount = defineModel('ClosedAccount', {
  /** By the real clock, which the demo does not move. */
  sweepUntil: { type: Date, required: true },
});
