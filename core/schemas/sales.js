import * as z from 'zod';

import { dateSchema, idSchema, lineOfText } from './common.js';

const MAX_LINES = 50;

const holderNameSchema = lineOfText(60);

const lineSchema = z
  .object({
    productId: idSchema,
    qty: z.int('Use a whole number.').min(1, 'Choose at least 1.'),
    // A blank name stands for the buyer's own.
    holderNames: z.array(holderNameSchema).optional(),
    mediaId: idSchema.optional(),
  })
  .refine(({ qty, holderNames = [] }) => holderNames.length <= qty, {
    path: ['holderNames'],
    error: 'There are more names than tickets.',
  });

export const newOrderSchema = z.object({
  visitDate: dateSchema,
  lines: z
    .array(lineSchema)
    .min(1, 'Choose something to buy.')
    .max(MAX_LINES, `An order holds up to ${MAX_LINES} lines.`),
  expectedTotalMinor: z.int().min(0).optional(),
});

export const idempotencyHeaderSchema = z.object({
  'idempotency-key': z.string().min(1).max(200).optional(),
});

export const receiptSchema = z.string("Send the payment system's receipt.").min(1).max(4096);

export const paymentSchema = z
  .object({ outcome: z.enum(['paid', 'failed', 'cancelled']), receipt: receiptSchema.nullish() })
  .refine(({ outcome, receipt }) => outcome !== 'paid' || receipt, {
    path: ['receipt'],
    error: "Send the payment system's receipt.",
  });

export const renameSchema = z.object({ holderName: holderNameSchema.min(1, 'Enter a name.') });
