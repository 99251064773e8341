import * as z from 'zod';

import { newItinerarySchema } from '../../../core/schemas/itinerary.js';
import { date, flag, instant, optional, record, text, time, whole } from './fields.js';

export const user = record('User', {
  id: text,
  displayName: text,
  email: text,
  createdAt: instant,
  notifyNews: flag,
  notifyVq: flag,
  pushToken: text.nullable().describe("The calling device's"),
});

export const session = record('Session', { token: text, user });

export const message = record('Message', { id: text, title: text, body: text, path: text });

const stop = z.object({
  placeId: text,
  name: text,
  plannedAt: time.nullable(),
  done: flag,
  ...optional({
    doneAt: instant,
    walkMin: z.number(),
    walkEstimated: flag,
    freeMin: z.number(),
    waitMin: z.number(),
    typicalWait: flag,
    durationMin: z.number(),
    mealAt: time,
    problem: text,
  }),
});

export const itinerary = record('Itinerary', {
  id: text,
  userId: text,
  date,
  prefs: newItinerarySchema.shape.prefs,
  stops: z.array(stop),
  revision: whole,
});
