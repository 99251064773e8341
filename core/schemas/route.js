import * as z from 'zod';

import { idSchema } from './common.js';

const POSITION = /^\s*([+-]?\d+(?:\.\d+)?(?:e-\d+)?)\s*,\s*([+-]?\d+(?:\.\d+)?(?:e-\d+)?)\s*$/;

/** One end of a walk: `lat,lng` becomes `{lat, lng}`, and anything else `{placeId}`. */
const routeEnd = z
  .string('Give a place id, or a position as lat,lng.')
  .pipe(idSchema)
  .transform((text) => {
    const [, lat, lng] = POSITION.exec(text) ?? [];
    return lat ? { lat: Number(lat), lng: Number(lng) } : { placeId: text };
  })
  .refine(
    ({ placeId, lat, lng }) => placeId || (Math.abs(lat) <= 90 && Math.abs(lng) <= 180),
    'A position is lat,lng: a latitude up to 90, then a longitude up to 180.',
  );

export const routeQuery = z.object({
  from: routeEnd,
  to: routeEnd,
  stepFree: z
    .stringbool({ truthy: ['true', '1'], falsy: ['false', '0', ''], error: 'Use true or false.' })
    .default(false),
});
