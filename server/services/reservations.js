import { reservationStatus } from '../../core/queue.js';
import { now } from '../lib/clock.js';
import { HttpError, notFound } from '../lib/errors.js';
import { Reservation, SEATED } from '../models/Reservation.js';

const MAX_LISTED = 200;
const CANCEL = { $set: { status: 'cancelled' }, $unset: { seats: '' } };
const TOO_LATE = {
  booked: 'Your return time has started, so it can no longer be cancelled.',
  redeemed: 'That reservation has been used.',
  missed: 'That reservation has ended.',
};

/** Matches the reservations that are active now. */
export const activeNow = () => ({ status: 'booked', end: { $gt: new Date(now()) } });

export const markMissed = (filter) =>
  Reservation.collection.updateMany(
    { ...filter, status: 'booked', end: { $lte: new Date(now()) } },
    { $set: { status: 'missed' } },
  );

/** A guest's reservations, newest first. */
export const reservationsOf = (userId) =>
  Reservation.collection.find({ userId }).sort({ createdAt: -1 }).limit(MAX_LISTED).toArray();

/** Cancels until the slot starts. Safe to repeat. */
export async function cancelReservation(userId, _id) {
  const at = now();
  const reservation =
    (await Reservation.collection.findOneAndUpdate(
      { _id, userId, status: 'booked', start: { $gt: new Date(at) } },
      CANCEL,
      { returnDocument: 'after' },
    )) ?? (await Reservation.collection.findOne({ _id, userId }));
  if (!reservation) throw notFound('reservation');
  if (reservation.status === 'cancelled') return reservation;
  throw new HttpError(409, 'tooLate', TOO_LATE[reservationStatus(reservation, at)]);
}

/** Frees the places that refunded tickets have not used. The rest of each party keeps theirs. */
export async function leaveReservations(refundedIds, session) {
  const filter = { ticketIds: { $in: refundedIds }, end: { $gt: new Date(now()) }, ...SEATED };
  const held = await Reservation.collection.find(filter, { session }).toArray();
  for (const { _id, seats, passedTicketIds = [], ticketIds: before } of held) {
    const ticketIds = before.filter(
      (id) => !refundedIds.includes(id) || passedTicketIds.includes(id),
    );
    const shrink = { $set: { ticketIds, seats: seats.slice(0, ticketIds.length) } };
    await Reservation.collection.updateOne({ _id }, ticketIds.length ? shrink : CANCEL, {
      session,
    });
  }
}

/** For the transaction that deletes an account. Used places stay counted, in nobody's name. */
export async function forgetReservationsOf(userId, session) {
  await Reservation.collection.deleteMany({ userId, status: { $ne: 'redeemed' } }, { session });
  const personal = { userId: '', groupId: '', requestKey: '' };
  await Reservation.collection.updateMany({ userId }, { $unset: personal }, { session });
}
