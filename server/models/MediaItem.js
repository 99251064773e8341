import { defineModel } from './define.js';

const required = (type) => ({ type, required: true });

export const MediaItem = defineModel(
  'MediaItem',
  {
    userId: required(String),
    placeId: required(String),
    kind: { ...required(String), enum: ['photo', 'video'] },
    /** A digest of the guest, place, instant and file, by which a repeated upload is known. */
    requestKey: required(String),
    capturedAt: required(Date),
    /** The operating day of `capturedAt`, which a pass must cover. */
    date: required(String),
    expiresAt: required(Date),
    width: required(Number),
    height: required(Number),
    contentType: required(String),
    fullKey: required(String),
    previewKey: String,
    thumbnailKey: String,
    /** The paid print orders that are waiting for the original, and keep it past `expiresAt`. */
    printOrderIds: [String],
  },
  [[{ userId: 1, capturedAt: -1 }], [{ requestKey: 1 }, { unique: true }], [{ expiresAt: 1 }]],
);
