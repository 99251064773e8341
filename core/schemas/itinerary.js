import * as z from 'zod';

import { CHILD_HEIGHT_CM, CHILD_HEIGHT_RULE } from '../heightRule.js';
import { MAX_STOPS } from '../itinerary/limits.js';
import { dateSchema, idSchema, timeSchema } from './common.js';

export const newItinerarySchema = z.object({
  date: dateSchema,
  prefs: z.object({
    thrill: z.literal([1, 2, 3], 'Use 1, 2 or 3.'),
    withChildren: z.boolean(),
    childHeightCm: z
      .number(CHILD_HEIGHT_RULE)
      .min(CHILD_HEIGHT_CM.min, CHILD_HEIGHT_RULE)
      .max(CHILD_HEIGHT_CM.max, CHILD_HEIGHT_RULE)
      .nullish(),
    dining: z.enum(['quick', 'sitDown', 'none']),
    arrival: timeSchema,
  }),
});

export const itineraryChangeSchema = z.object({
  date: dateSchema,
  stops: z.array(z.object({ placeId: idSchema, done: z.boolean().default(false) })).max(MAX_STOPS),
  add: idSchema.optional(),
  revision: z.int().optional(),
});
