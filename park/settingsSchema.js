import * as z from 'zod';

import { dateSchema, idSchema, instantSchema, timeSchema } from '../core/schemas/common.js';
import { isYearly, WEEKDAYS } from './recurrence.js';

const LINK_TARGET = /^(place:.+|product:.+|https:\/\/[^\s/]+\S*)$/;
const MAX_SEASON_YEARS = 3;

function isTimeZone(timeZone) {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

const passes = (schema, value) => schema.safeParse(value).success;
const text = (max) => z.string().trim().min(1, 'Must not be empty.').max(max);
const weekday = z.enum(WEEKDAYS, `Use one of ${WEEKDAYS.join(', ')}.`);

// 2000 was a leap year, so 02-29 passes.
const isDay = (day) => passes(dateSchema, isYearly(day) ? `2000-${day}` : day);
const day = z.string().refine(isDay, 'Use YYYY-MM-DD, or MM-DD for every year.');
const moment = z
  .string()
  .refine(
    (value) => isDay(value) || passes(instantSchema, value),
    'Use YYYY-MM-DD, MM-DD for every year, or an instant like 2027-07-10T15:00:00Z.',
  );

const endOf = (value) => Date.parse(value.length === 10 ? `${value}T23:59:59Z` : value);

const inOrder = (first, last) => (range, context) => {
  const [from, to] = [range[first], range[last]];
  const refuse = (message) => context.addIssue({ code: 'custom', path: [last], message });
  if (isYearly(from) !== isYearly(to))
    refuse(`Write both ${first} and ${last} as MM-DD, or neither.`);
  else if (from && to && !isYearly(from) && endOf(to) < Date.parse(from)) {
    refuse(`Comes before ${first}.`);
  }
};

const hours = z
  .object({
    closed: z.boolean().optional(),
    opensAt: timeSchema.optional(),
    closesAt: timeSchema.optional(),
  })
  .refine(
    ({ closed, opensAt, closesAt }) => closed || (opensAt && closesAt),
    'Give opensAt and closesAt, or "closed": true.',
  );

const season = z
  .object({ from: dateSchema, to: dateSchema })
  .superRefine(inOrder('from', 'to'))
  .refine(({ from, to }) => !(parseInt(to, 10) - parseInt(from, 10) > MAX_SEASON_YEARS), {
    path: ['to'],
    error: `A season spans ${MAX_SEASON_YEARS} years at most. Leave it out to stay open all year.`,
  });

const product = z.object({
  id: idSchema,
  kind: z.enum(['ticket', 'photoPass', 'print']).default('ticket'),
  name: text(120),
  description: z.string().default(''),
  priceMinor: z.int('Use a whole number of minor units, like 4900 for 49.00.').min(0),
  maxPerOrder: z.int().min(1).max(100),
  validDates: z.array(dateSchema).optional(),
  days: z.int().min(0).max(36_500).default(0),
});

const show = z
  .object({
    placeId: idSchema,
    times: z.array(timeSchema).min(1).max(100),
    durationMin: z.int().min(1).max(600).optional(),
    weekdays: z.array(weekday).min(1).optional(),
    from: day.optional(),
    to: day.optional(),
  })
  .superRefine(inOrder('from', 'to'));

const newsItem = z
  .object({
    id: idSchema,
    kind: z.enum(['event', 'offer', 'promotion']),
    title: text(120),
    body: text(5000),
    image: z.string().nullish(),
    startsAt: moment,
    endsAt: moment,
    linkTarget: z
      .string()
      .regex(LINK_TARGET, 'Use place:<id>, product:<id> or an https address.')
      .nullish(),
  })
  .superRefine(inOrder('startsAt', 'endsAt'));

const slotRule = z.object({
  minutes: z.int().min(5).max(240),
  capacity: z.int().min(1).max(10_000),
});

export const settingsSchema = z.object({
  name: text(120),
  timeZone: z.string().refine(isTimeZone, 'Use an IANA zone name, like Europe/London.'),
  currency: z.enum(Intl.supportedValuesOf('currency'), 'Use an ISO 4217 code, like USD.'),
  attribution: z.string().default(''),
  dailyCapacity: z.int().min(1).optional(),
  season: season.optional(),
  hours: z.object({
    default: hours,
    weekdays: z.partialRecord(weekday, hours).default({}),
    dates: z.record(dateSchema, hours).default({}),
  }),
  products: z.array(product).max(200),
  shows: z.array(show).max(500).default([]),
  news: z.array(newsItem).max(200).default([]),
  queueSlots: z
    .object({ default: slotRule.optional(), places: z.record(idSchema, slotRule).default({}) })
    .prefault({}),
});
