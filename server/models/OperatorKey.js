import { defineModel } from './define.js';

/** A bearer key for one of the park's systems. Only its digest is kept. */
export const OperatorKey = defineModel(
  'OperatorKey',
  {
    name: { type: String, required: true },
    scope: { type: String, required: true },
    digest: { type: String, required: true },
    createdAt: { type: Date, required: true },
    revokedAt: Date,
  },
  [[{ digest: 1 }, { unique: true }]],
);

export const operatorKeyRecord = ({ _id, name, scope, createdAt, revokedAt }) => ({
  id: _id,
  name,
  scope,
  createdAt,
  revokedAt,
});
