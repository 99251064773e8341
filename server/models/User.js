import { defineModel } from './define.js';

export const User = defineModel(
  'User',
  {
    displayName: { type: String, required: true },
    email: { type: String, required: true },
    passwordHash: { type: String, required: true },
    resetCode: { digest: String, expiresAt: Date },
    createdAt: { type: Date, required: true },
    notifyNews: { type: Boolean, default: false },
    notifyVq: { type: Boolean, default: true },
    // Counts writes that only lock the account: see services/parties.js.
    queueTurn: Number,
  },
  [[{ email: 1 }, { unique: true }]],
);

export const userRecord = ({ _id, displayName, email, createdAt, notifyNews, notifyVq }) => ({
  id: _id,
  displayName,
  email,
  createdAt,
  notifyNews,
  notifyVq,
});
