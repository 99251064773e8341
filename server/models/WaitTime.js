import { WAIT_STATUSES } from '../../core/waits.js';
import { defineModel } from './define.js';

/** The newest wait of the place whose id it has. `updatedAt` is the source's own time. */
export const WaitTime = defineModel('WaitTime', {
  minutes: { type: Number, default: null },
  status: { type: String, enum: WAIT_STATUSES, required: true },
  updatedAt: { type: Date, required: true },
});
