import * as z from 'zod';

import { date, instant, optional, record, text, whole } from './fields.js';

const window = { start: instant, end: instant };

export const group = record('BoardingGroup', {
  id: text,
  ownerId: text,
  name: text,
  visitDate: date,
  ticketIds: z.array(text),
});

export const slot = record('VqSlot', {
  id: text,
  placeId: text,
  ...window,
  capacity: whole,
  booked: whole,
});

export const reservation = record('VqReservation', {
  id: text,
  slotId: text,
  userId: text,
  placeId: text,
  ...window,
  ticketIds: z.array(text),
  passedTicketIds: z.array(text).describe('The members who have been scanned at the ride'),
  status: z.enum(['booked', 'cancelled', 'redeemed', 'missed']),
  createdAt: instant,
  ...optional({ groupId: text, placeName: text }),
});

export const rideScan = record('RideScan', {
  result: z.enum(['redeemed', 'tooEarly', 'noReservation', 'invalid']),
  ...optional({ ticketId: text, reservationId: text, ...window, partySize: whole }),
});
