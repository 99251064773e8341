import * as z from 'zod';

import { DAY_MS } from '../dates.js';
import { MAX_GROUP_NAME, MAX_PARTY } from '../queue.js';
import { dateSchema, idSchema, instantSchema, lineOfText } from './common.js';
import { scannedCodeSchema } from './operator.js';

const MAX_CAPACITY = 10_000;

const partySchema = z
  .array(idSchema)
  .min(1, 'Choose at least one ticket.')
  .max(MAX_PARTY, `A party holds up to ${MAX_PARTY} tickets.`)
  .refine((ids) => new Set(ids).size === ids.length, 'Name each ticket once.');

export const groupSchema = z.object({
  name: lineOfText(MAX_GROUP_NAME).min(1, 'Name the group.'),
  visitDate: dateSchema,
  ticketIds: partySchema,
});

/** What is left out stays as it is. */
export const groupChangeSchema = groupSchema.partial();

export const slotQuerySchema = z.object({ placeId: idSchema });

export const newReservationSchema = z
  .object({
    // The id of a slot from the park folder holds its place's id.
    slotId: z.string().min(1).max(200),
    groupId: idSchema.nullish(),
    ticketIds: partySchema.nullish(),
  })
  .refine(({ groupId, ticketIds }) => !groupId !== !ticketIds, 'Send either groupId or ticketIds.');

const lengthOf = ({ start, end }) => Date.parse(end) - Date.parse(start);

export const newSlotSchema = z
  .object({
    placeId: idSchema,
    start: instantSchema,
    end: instantSchema,
    capacity: z.int('Use a whole number.').min(1).max(MAX_CAPACITY),
  })
  .refine((slot) => lengthOf(slot) > 0 && lengthOf(slot) <= DAY_MS, {
    path: ['end'],
    error: 'A slot ends after it starts, and within a day.',
  });

export const rideScanSchema = z.object({
  qrPayload: scannedCodeSchema,
  placeId: idSchema,
  scanId: idSchema,
});
