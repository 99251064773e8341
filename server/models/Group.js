import { defineModel } from './define.js';

export const Group = defineModel(
  'Group',
  {
    ownerId: { type: String, required: true },
    name: { type: String, required: true },
    visitDate: { type: String, required: true },
    ticketIds: [String],
    createdAt: { type: Date, required: true },
  },
  [[{ ownerId: 1 }], [{ ticketIds: 1 }, { unique: true }]],
);

export const groupRecord = ({ _id, ownerId, name, visitDate, ticketIds }) => ({
  id: _id,
  ownerId,
  name,
  visitDate,
  ticketIds,
});
