import { defineModel } from './define.js';

/**
 * A GridFS file, by its key, that no record owns: it is still being written, or is to be deleted.
 * Every file has an owner or one of these at every moment, so a crash cannot strand one.
 */
export const LooseFile = defineModel(
  'LooseFile',
  {
    userId: String,
    discarded: { type: Boolean, required: true },
    /** Until then more of the file may arrive. */
    writableUntil: { type: Date, required: true },
  },
  [[{ discarded: 1, writableUntil: 1 }], [{ userId: 1 }, { sparse: true }]],
);
