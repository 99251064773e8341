import { defineModel } from './define.js';

export const PhotoPass = defineModel(
  'PhotoPass',
  {
    userId: { type: String, required: true },
    validFrom: { type: String, required: true },
    validTo: { type: String, required: true },
    orderId: { type: String, required: true },
  },
  [
    [{ userId: 1, validFrom: 1, validTo: 1 }, { unique: true }],
    [{ orderId: 1 }, { unique: true }],
  ],
);

export const passRecord = ({ _id, userId, validFrom, validTo, orderId }) => ({
  id: _id,
  userId,
  validFrom,
  validTo,
  orderId,
});
