import { defineModel } from './define.js';

export const AuditEntry = defineModel(
  'AuditEntry',
  {
    at: { type: Date, required: true },
    actor: { type: String, required: true },
    keyId: String,
    action: { type: String, required: true },
    subject: { type: String, required: true },
    details: Object,
  },
  [[{ at: -1, _id: -1 }], [{ subject: 1, at: -1, _id: -1 }]],
);
