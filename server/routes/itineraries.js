import * as z from 'zod';

import { dateSchema } from '../../core/schemas/common.js';
import {
  addressedChangeSchema,
  itineraryChangeSchema,
  newItinerarySchema,
} from '../../core/schemas/itinerary.js';
import {
  changeItinerary,
  itinerariesOf,
  ownItinerary,
  planItinerary,
} from '../services/itineraries.js';

export default [
  {
    call: 'POST /itineraries',
    summary: "Plan a day from the guest's preferences, replacing that date's itinerary",
    access: 'guest',
    body: newItinerarySchema,
    status: 201,
    handle: ({ userId, body }) => planItinerary(userId, body),
  },
  {
    call: 'GET /itineraries',
    summary: "The guest's itineraries from today on, or for one date",
    access: 'guest',
    query: z.object({ date: dateSchema.optional() }),
    handle: ({ userId, query }) => itinerariesOf(userId, query.date),
  },
  {
    call: 'GET /itineraries/:id',
    summary: 'One itinerary',
    access: 'guest',
    handle: ({ userId, params }) => ownItinerary(userId, params),
  },
  {
    call: 'PUT /itineraries/:id',
    summary: 'Reorder, remove, add or tick off stops, and work out the times again',
    access: 'guest',
    body: itineraryChangeSchema,
    handle: ({ userId, params, body }) => changeItinerary(userId, { ...body, ...params }),
  },
  {
    call: 'PUT /itineraries',
    summary: 'Change the itinerary that the body names by its date or id',
    access: 'guest',
    body: addressedChangeSchema,
    handle: ({ userId, body }) => changeItinerary(userId, body),
  },
];
