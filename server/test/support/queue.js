import { randomUUID } from 'node:crypto';

import { MINUTE_MS } from '../../../core/dates.js';
import { parkFolder } from '../../../park/test/support/parks.js';
import { bodyOf, buyTickets } from './sales.js';
import { TEST_NOW } from './servers.js';

const PLACES = `id,type,name,lat,lng,vq_enabled,opens_at,closes_at
comet,ride,Comet,51.5,-0.1,true,,
flume,ride,Flume,51.501,-0.1,true,12:00,14:10
teacups,ride,Teacups,51.502,-0.1,false,,
`;

/** A park whose Comet and Flume have a virtual queue. */
export const queuePark = (changes) => parkFolder(changes, { 'places.csv': PLACES });

/** The instant that is some minutes after the tests' clock starts. */
export const minutesOn = (minutes) =>
  new Date(Date.parse(TEST_NOW) + minutes * MINUTE_MS).toISOString();

/** Adds a slot of a quarter of an hour, which by default starts in an hour. */
export const openSlot = (server, { placeId = 'comet', capacity = 10, from = 60 } = {}) =>
  bodyOf(
    server.operator.post('/operator/slots', {
      placeId,
      start: minutesOn(from),
      end: minutesOn(from + 15),
      capacity,
    }),
  );

export const slotsAt = (server, placeId) => bodyOf(server.visitor.get(`/slots?placeId=${placeId}`));

export const bookedIn = async (server, slot) =>
  (await slotsAt(server, slot.placeId)).find(({ id }) => id === slot.id).booked;

/** A new guest who also has `tickets` and their `ids`. `wanted` is as for `buyTickets`. */
export async function guestWith(server, qty, wanted) {
  const guest = await server.newGuest();
  const tickets = await buyTickets(guest, { qty, ...wanted });
  return { ...guest, tickets, ids: tickets.map(({ id }) => id) };
}

export const groupOf = (tickets, name = 'Family') => ({
  name,
  visitDate: tickets[0].visitDate,
  ticketIds: tickets.map(({ id }) => id),
});

export const makeGroup = (guest, tickets = guest.tickets, name) =>
  bodyOf(guest.post('/groups', groupOf(tickets, name)));

/** The request that books a slot for a group, or for a list of ticket ids. */
export const book = (guest, slot, party) =>
  guest.post('/reservations', {
    slotId: slot.id,
    ...(Array.isArray(party) ? { ticketIds: party } : { groupId: party.id }),
  });

/** Has another guest take some of a slot's places. */
export async function takePlaces(server, slot, count) {
  const other = await guestWith(server, count);
  for (const id of other.ids) await bodyOf(book(other, slot, [id]));
}

export const refundTickets = (server, tickets) =>
  server.operator.post(`/operator/orders/${tickets[0].orderId}/refund`, {
    ticketIds: tickets.map(({ id }) => id),
  });

/** Shows a ticket at a ride, and resolves to the result. */
export async function scanAtRide(operator, { qrPayload }, placeId, scanId = randomUUID()) {
  const scan = { qrPayload, placeId, scanId };
  return (await bodyOf(operator.post('/operator/ride-scans', scan))).result;
}
