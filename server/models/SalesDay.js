import { defineModel } from './define.js';

/** How many of a date's places are held or sold. The id is the date. */
export const SalesDay = defineModel('SalesDay', {
  taken: { type: Number, required: true },
  /** Raised first by every transaction that uses `taken`, which locks the day against the others. */
  turn: { type: Number, required: true },
});
