import * as z from 'zod';

import { dateSchema } from '../../core/schemas/common.js';
import * as guide from '../controllers/guide.js';
import { takeWaits } from '../services/waitIntake.js';
import { waitsSnapshot } from '../services/waits.js';

export default [
  {
    call: 'GET /wait-times',
    summary: 'The latest wait of each place',
    access: 'public',
    handle: waitsSnapshot,
  },
  { call: 'GET /places', summary: "The park's places", access: 'public', handle: guide.listPlaces },
  {
    call: 'GET /places/:id',
    summary: 'One place, even a retired one',
    access: 'public',
    handle: guide.showPlace,
  },
  {
    call: 'GET /news',
    summary: 'News that has not ended',
    access: 'public',
    handle: guide.listNews,
  },
  {
    call: 'GET /show-times',
    summary: 'Show times on a date, or for the next 30 days',
    access: 'public',
    query: z.object({ date: dateSchema.optional() }),
    handle: guide.listShowTimes,
  },
  {
    call: 'POST /operator/wait-times',
    summary: 'Take WaitTime records, or a ThemeParks.wiki or Queue-Times reply',
    access: ['waits'],
    // Rows are judged one by one, so that a bad one does not hold back the rest.
    body: z.union([z.array(z.unknown()), z.looseObject({})]),
    bodyLimit: '4mb',
    handle: ({ body }) => takeWaits(body),
  },
];
