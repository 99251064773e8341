import { defineModel } from './define.js';

/** One record that says what this database is. */
export const Installation = defineModel('Installation', {
  formatVersion: { type: Number, required: true },
  mode: { type: String, enum: ['demo', 'live'], required: true },
});
