import { now } from '../lib/clock.js';
import { gather } from '../lib/gather.js';
import { today } from '../lib/runtime.js';
import { Snapshot } from '../lib/snapshot.js';
import { reservationRecord } from '../models/Reservation.js';
import { bookSlot } from '../services/booking.js';
import { knownPlace, placeById } from '../services/content.js';
import { cancelReservation, reservationsOf } from '../services/reservations.js';
import { scanAtRide } from '../services/rideScans.js';
import { addSlot, slotRecords, slotsOn } from '../services/slots.js';

/** With the ride's name, which the guide no longer lists once the ride is retired. */
const recordOf = (reservation) => ({
  ...reservationRecord(reservation, now()),
  placeName: placeById(reservation.placeId)?.name,
});

/** Everyone who is looking at a ride shares one count, which begins after they asked. */
const todaysSlots = gather({ waitMs: 5 }, async (placeId, calls) => {
  const snapshot = new Snapshot(await slotRecords(await slotsOn(knownPlace(placeId), today())));
  for (const { resolve } of calls) resolve(snapshot);
});

export const listSlots = ({ query }) => todaysSlots(query.placeId);

export async function createSlot({ body, headers }) {
  const [record] = await slotRecords([await addSlot(body, headers['idempotency-key'])]);
  return record;
}

export const book = async ({ userId, body, headers }) =>
  recordOf(await bookSlot(userId, body, headers['idempotency-key']));

export const listReservations = async ({ userId }) => (await reservationsOf(userId)).map(recordOf);

export const cancel = async ({ userId, params }) =>
  recordOf(await cancelReservation(userId, params.id));

export const scan = ({ body }) => scanAtRide(body);
