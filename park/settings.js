import { readFile } from 'node:fs/promises';
import path from 'node:path';

import * as z from 'zod';

import { dateSchema, idSchema, timeSchema } from '../core/schemas/common.js';

function isTimeZone(timeZone) {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

const exponentOf = (currency) =>
  new Intl.NumberFormat('en', { style: 'currency', currency }).resolvedOptions()
    .maximumFractionDigits;

const hours = z.union([
  z.object({ closed: z.literal(true) }),
  z.object({ opensAt: timeSchema, closesAt: timeSchema }),
]);

const product = z.object({
  id: idSchema,
  kind: z.enum(['ticket', 'photoPass', 'print']).default('ticket'),
  name: z.string().min(1),
  description: z.string().default(''),
  priceMinor: z.int().min(0),
  maxPerOrder: z.int().min(1).max(100),
  validDates: z.array(dateSchema).optional(),
  days: z.int().min(0).default(0),
});

const settingsSchema = z.object({
  name: z.string().min(1),
  timeZone: z.string().refine(isTimeZone, 'Use an IANA zone name, like Europe/London.'),
  currency: z.enum(Intl.supportedValuesOf('currency'), 'Use an ISO 4217 code, like USD.'),
  attribution: z.string().default(''),
  dailyCapacity: z.int().min(1).optional(),
  season: z.object({ from: dateSchema, to: dateSchema }).optional(),
  hours: z.object({ default: hours, dates: z.record(dateSchema, hours).default({}) }),
  products: z.array(product),
});

export async function readSettings(dir) {
  const settings = settingsSchema.parse(JSON.parse(await readFile(path.join(dir, 'park.json'))));
  return { ...settings, exponent: exponentOf(settings.currency) };
}
