import { defineModel } from './define.js';

/** A slot that the operator sent. Those of the park folder are worked out, and never stored. */
export const Slot = defineModel(
  'Slot',
  {
    placeId: { type: String, required: true },
    /** The operating day on which it starts. */
    date: { type: String, required: true },
    start: { type: Date, required: true },
    end: { type: Date, required: true },
    capacity: { type: Number, required: true },
  },
  [[{ placeId: 1, date: 1 }]],
);

export const slotRecord = ({ _id, placeId, start, end, capacity }, booked) => ({
  id: _id,
  placeId,
  start,
  end,
  capacity,
  booked,
});
