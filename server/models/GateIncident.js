import { defineModel } from './define.js';

/** Someone whom an offline gate let in, and whom the server would have refused for `result`. */
export const GateIncident = defineModel(
  'GateIncident',
  {
    /** The operating day of the scan. */
    date: { type: String, required: true },
    result: { type: String, required: true },
    ticketId: String,
    gate: { type: String, required: true },
    scanId: { type: String, required: true },
    scannedAt: { type: Date, required: true },
    /** The ticket's other entry, if it has one. */
    usedAt: Date,
    usedGate: String,
  },
  [[{ date: 1, scannedAt: 1 }]],
);
