import * as z from 'zod';

import { newKeySchema } from '../../../core/schemas/operator.js';
import { date, instant, optional, record, text, whole } from './fields.js';
import { offsets, parkDay } from './guide.js';

const result = z.enum(['admitted', 'alreadyUsed', 'wrongDate', 'refunded', 'invalid']);
const ticketsEntry = optional({ ticketId: text, usedAt: instant, usedGate: text });

export const scan = record('Scan', {
  result,
  ...ticketsEntry,
  ...optional({ productName: text, holderName: text, visitDate: date }),
});

export const replayedScan = record('ReplayedScan', { scanId: text, result, ...ticketsEntry });

export const incident = record('GateIncident', {
  date,
  result,
  gate: text,
  scanId: text,
  scannedAt: instant,
  ...ticketsEntry,
});

export const gatePack = record('GatePack', {
  version: whole,
  madeAt: instant,
  offsets,
  days: z.array(parkDay),
  keys: z.array(z.object({ id: whole, publicKey: z.object({ kty: text, crv: text, x: text }) })),
  refunded: z.array(text),
  reissued: z.record(text, whole).describe("Each reissued ticket's current issue number"),
  used: z.array(text),
});

export const key = record('OperatorKey', {
  id: text,
  ...newKeySchema.shape,
  createdAt: instant,
  revokedAt: instant.optional(),
});

export const newKey = z.object({ ...key.shape, key: text.describe('Shown only this once') });

export const resetCode = record('ResetCode', { code: text, expiresAt: instant });

export const auditEntry = record('AuditEntry', {
  id: text,
  at: instant,
  actor: text,
  action: text,
  subject: text,
  ...optional({ keyId: text, details: z.looseObject({}) }),
});
