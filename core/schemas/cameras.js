import * as z from 'zod';

import { idSchema, instantSchema } from './common.js';

const MAX_PAGE = 1000;

const pageSize = z.coerce.number().int().min(1).max(MAX_PAGE).default(100);

export const selfieFieldsSchema = z.object({
  consent: z.literal('true', 'Agree to the consent text first.'),
  consentVersion: idSchema.optional(),
});

export const captureSchema = z.object({
  userId: idSchema,
  placeId: idSchema,
  capturedAt: instantSchema,
});

export const selfiePageSchema = z.object({
  after: z.coerce.number().int().min(0).default(0),
  limit: pageSize,
});

export const printPageSchema = z.object({ after: idSchema.optional(), limit: pageSize });
