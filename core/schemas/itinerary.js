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
  prefs: newItinerarySchema.shape.prefs.optional(),
  stops: z.array(z.object({ placeId: idSchema, done: z.boolean().default(false) })).max(MAX_STOPS),
  add: idSchema.optional(),
  // Not `revision`, which a caller who sends a record back as it came would send without meaning to.
  expectedRevision: z.int().optional(),
});

/** A change whose body says which itinerary it is for. */
export const addressedChangeSchema = itineraryChangeSchema
  .extend({ id: idSchema.optional(), date: dateSchema.optional() })
  .refine(({ id, date }) => id || date, { path: ['date'], error: 'Send the date or the id.' });
