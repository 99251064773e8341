import * as z from 'zod';

import { PLACE_TYPES, SENSORY_LABELS, WHEELCHAIR_LABELS } from '../../../core/placeCategories.js';
import { WAIT_STATUSES } from '../../../core/waits.js';
import { date, flag, instant, optional, record, text, time, whole } from './fields.js';

const keyOf = (table) => z.enum(Object.keys(table));
const position = z.array(z.number()).length(2).describe('[lng, lat]');
const heightCm = z.number().nullable().describe('0 is no limit, and null is unknown');

export const offsets = z
  .array(z.object({ from: instant, minutes: z.number() }))
  .describe("The park's UTC offset from each instant on");

export const park = record('Park', {
  name: text,
  timeZone: text,
  currency: text,
  exponent: whole,
  attribution: text,
  today: date.describe('The operating day'),
  now: instant,
  offsets,
  demo: flag,
  map: z
    .object({
      bounds: z.array(z.number()).length(4).describe('[west, south, east, north]'),
      center: position,
      minZoom: z.number(),
      maxZoom: z.number(),
      outline: z.array(z.array(z.array(position))),
      fonts: z.record(text, text),
      attribution: text,
    })
    .nullable(),
});

export const parkDay = record('ParkDay', {
  date,
  opensAt: time.nullable(),
  closesAt: time.nullable(),
  closed: flag,
});

export const place = record('Place', {
  id: text,
  type: keyOf(PLACE_TYPES),
  category: text,
  name: text,
  area: text,
  description: text,
  photos: z.array(text),
  lat: z.number(),
  lng: z.number(),
  heightMinCm: heightCm,
  heightMaxCm: heightCm,
  thrill: whole.nullable(),
  durationMin: z.number(),
  typicalWaitMin: z.number(),
  diningStyle: z.enum(['quick', 'sitDown']).nullable(),
  hours: z.object({ opensAt: time, closesAt: time }).nullable(),
  accessibility: z.array(text),
  access: z.object({
    wheelchair: keyOf(WHEELCHAIR_LABELS).nullable(),
    sensory: z.array(keyOf(SENSORY_LABELS)),
    companion: text.nullable(),
  }),
  vqEnabled: flag,
  retired: flag.optional(),
});

export const newsItem = record('NewsItem', {
  id: text,
  kind: z.enum(['event', 'offer', 'promotion']),
  title: text,
  body: text,
  image: text.nullable(),
  startsAt: instant,
  endsAt: instant,
  linkTarget: text.nullable(),
});

export const showTime = record('ShowTime', {
  id: text,
  placeId: text,
  date,
  start: time,
  durationMin: z.number(),
});

export const waitTime = record('WaitTime', {
  placeId: text,
  minutes: whole.nullable(),
  status: z.enum(WAIT_STATUSES),
  updatedAt: instant,
});

export const feedResult = record('FeedResult', {
  accepted: whole,
  ignored: whole,
  rejected: z.array(
    z.object({ index: whole, ...optional({ id: text, name: text }), code: text, message: text }),
  ),
});

export const walk = record('Route', {
  polyline: z.array(position),
  distanceM: z.number(),
  minutes: z.number(),
  hasSteps: flag,
});
