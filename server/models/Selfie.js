import { defineModel } from './define.js';

/**
 * Its id is its guest's. Deleting a selfie leaves only that id and a new `change`, from which the
 * camera system learns of it.
 */
export const Selfie = defineModel(
  'Selfie',
  {
    change: { type: Number, required: true },
    imageKey: String,
    registeredAt: Date,
    consentVersion: String,
    consentedAt: Date,
    /** How many photos and clips have been matched to this picture. */
    matches: Number,
  },
  [[{ change: 1 }, { unique: true }]],
);

/** One document, which numbers the changes to selfies in the order that they commit. */
export const SelfieCounter = defineModel('SelfieCounter', { last: Number });

export const REGISTERED = { imageKey: { $exists: true } };

export const selfieRecord = (selfie, imagePath) => ({
  userId: selfie._id,
  registeredAt: selfie.registeredAt,
  consentVersion: selfie.consentVersion,
  consentedAt: selfie.consentedAt,
  // A new picture has a new address, so no cache shows the old one.
  imageUrl: selfie.imageKey && `/api${imagePath}?v=${selfie.change}`,
});
