import * as z from 'zod';

import { date, flag, instant, optional, record, text, whole } from './fields.js';
import { printStatus } from './sales.js';

const picture = {
  registeredAt: instant,
  consentVersion: text,
  consentedAt: instant,
  imageUrl: text,
};

export const selfie = record('Selfie', {
  userId: text,
  imageKey: text.describe('Names the picture; `imageUrl` fetches it'),
  ...picture,
});

export const selfieSetup = z.object({
  ...optional(selfie.shape),
  consent: z.object({ version: text, text }),
  selfie: selfie.nullable(),
});

export const selfieChange = record('SelfieChange', {
  change: whole.describe('Pass the last one as `after` for the next page'),
  status: z.enum(['registered', 'deleted']),
  userId: text,
  ...optional(picture),
});

export const mediaItem = record('MediaItem', {
  id: text,
  userId: text,
  placeId: text,
  placeName: text,
  kind: z.enum(['photo', 'video']),
  capturedAt: instant,
  date,
  expiresAt: instant,
  width: whole,
  height: whole,
  previewUrl: text,
  thumbnailUrl: text,
  unlocked: flag.describe('Whether a pass covers it'),
  fileName: text,
  contentType: text,
});

export const pass = record('PhotoPass', {
  id: text,
  userId: text,
  validFrom: date,
  validTo: date,
  orderId: text,
});

export const print = record('PrintOrder', {
  id: text,
  reference: text,
  status: printStatus,
  paidAt: instant,
  madeAt: instant.optional(),
  lines: z.array(
    z.object({ productId: text, name: text, qty: whole, originalUrl: text.optional() }),
  ),
});
