import * as z from 'zod';

import { emailSchema } from './account.js';
import { dateSchema, idSchema, instantSchema, lineOfText } from './common.js';

const MAX_BATCH = 1000;
const MAX_PAGE = 1000;

/** Whatever a scanner read or staff typed. A QR code holds up to 7,089 characters. */
export const scannedCodeSchema = z.string().max(7089);

export const scanSchema = z.object({
  qrPayload: scannedCodeSchema,
  gate: lineOfText(60).min(1, 'Name the gate.'),
  scanId: idSchema,
});

export const scanBatchSchema = z.object({
  scans: z
    .array(scanSchema.extend({ scannedAt: instantSchema }))
    .max(MAX_BATCH, `Send up to ${MAX_BATCH} scans at a time.`),
});

export const dayQuerySchema = z.object({ date: dateSchema.optional() });

export const newKeySchema = z.object({
  name: lineOfText(60).min(1, 'Name the key.'),
  scope: z.enum(['gate', 'queue', 'waits', 'camera', 'payments', 'support']),
});

export const orderSearchSchema = z.object({
  q: lineOfText(254).min(1, 'Give a reference, an email address or a ticket code.'),
});

// Strict, because a misspelt `ticketIds` would otherwise refund the whole order.
export const refundSchema = z.strictObject({
  ticketIds: z.array(idSchema).min(1, 'Name a ticket, or leave this out for all.').optional(),
});

export const resetCodeRequestSchema = z.object({ email: emailSchema });

export const salesQuerySchema = z
  .object({ from: dateSchema.optional(), to: dateSchema.optional() })
  .refine(({ from, to }) => !(from > to), { path: ['to'], error: 'It comes before from.' });

export const auditQuerySchema = z.object({
  subject: idSchema.optional(),
  before: idSchema.optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE).default(100),
});
