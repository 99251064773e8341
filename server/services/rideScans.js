import { DAY_MS } from '../../core/dates.js';
import { hasStarted } from '../../core/queue.js';
import { now } from '../lib/clock.js';
import { digestOf } from '../lib/digest.js';
import { inTransaction } from '../lib/transaction.js';
import { Reservation } from '../models/Reservation.js';
import { RideScan } from '../models/RideScan.js';
import { knownPlace } from './content.js';
import { ticketByCode } from './tickets.js';

const REMEMBERED_MS = 2 * DAY_MS;

async function pass(ticket, placeId, session) {
  if (!ticket || ticket.status === 'refunded') return { result: 'invalid' };
  const at = now();
  const ticketId = ticket._id;
  // The first member's scan redeems the reservation, and the others follow until it ends.
  const reservation = await Reservation.collection.findOne(
    {
      ticketIds: ticketId,
      end: { $gt: new Date(at) },
      placeId,
      status: { $in: ['booked', 'redeemed'] },
      passedTicketIds: { $ne: ticketId },
    },
    { sort: { start: 1 }, session },
  );
  if (!reservation) return { result: 'noReservation', ticketId };

  const { _id, start, end, ticketIds } = reservation;
  const details = { ticketId, reservationId: _id, start, end, partySize: ticketIds.length };
  if (!hasStarted(reservation, at)) return { result: 'tooEarly', ...details };
  const update = { $set: { status: 'redeemed' }, $push: { passedTicketIds: ticketId } };
  await Reservation.collection.updateOne({ _id }, update, { session });
  return { result: 'redeemed', ...details };
}

/** Lets one member of a party onto a ride. The same scan again gets its first answer. */
export async function scanAtRide({ qrPayload, placeId, scanId }) {
  knownPlace(placeId);
  const ticket = await ticketByCode(qrPayload);
  // With the code in it, a scanner that counts from 1 again cannot admit a stranger.
  const _id = digestOf(placeId, scanId, qrPayload);
  return inTransaction(async (session) => {
    const first = await RideScan.collection.findOne({ _id }, { session });
    if (first) return first.reply;
    const reply = await pass(ticket, placeId, session);
    // MongoDB expires documents by the real clock.
    const expiresAt = new Date(Date.now() + REMEMBERED_MS);
    await RideScan.collection.insertOne({ _id, reply, expiresAt }, { session });
    return reply;
  });
}
