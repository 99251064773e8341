import { defineModel } from './define.js';

export const Itinerary = defineModel(
  'Itinerary',
  {
    userId: { type: String, required: true },
    date: { type: String, required: true },
    prefs: { type: Object, required: true },
    /** In order, as they were last timed. docs/itinerary.md lists their fields. */
    stops: { type: [Object], required: true },
    /** Rises with each change, so that one phone cannot undo another's unseen. */
    revision: { type: Number, required: true },
  },
  [[{ userId: 1, date: 1 }, { unique: true }]],
);
