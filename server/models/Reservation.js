import { reservationStatus } from '../../core/queue.js';
import { defineModel } from './define.js';

/** Matches the reservations that count against a slot's capacity. */
export const SEATED = { seats: { $exists: true } };

/**
 * A booking is one insert. Its unique indexes are what keep a slot within its capacity and a ticket
 * to one active reservation, whichever process writes and whenever it dies.
 */
export const Reservation = defineModel(
  'Reservation',
  {
    userId: String,
    /** A digest of the guest and their Idempotency-Key. */
    requestKey: String,
    slotId: { type: String, required: true },
    placeId: { type: String, required: true },
    start: { type: Date, required: true },
    end: { type: Date, required: true },
    groupId: String,
    ticketIds: [String],
    /** One number below the slot's capacity for each ticket. Cancelling removes them. */
    seats: { type: [Number], default: undefined },
    /** The members who have been scanned at the ride. */
    passedTicketIds: { type: [String], default: undefined },
    status: { type: String, enum: ['booked', 'cancelled', 'redeemed', 'missed'], required: true },
    /** Set from its insert until its party has been checked again (services/parties.js). */
    unchecked: Boolean,
    createdAt: { type: Date, required: true },
  },
  [
    [
      { slotId: 1, seats: 1 },
      { unique: true, partialFilterExpression: SEATED },
    ],
    [{ ticketIds: 1 }, { unique: true, partialFilterExpression: { status: 'booked' } }],
    [{ requestKey: 1 }, { unique: true, sparse: true }],
    [{ ticketIds: 1, end: 1 }],
    [{ userId: 1, createdAt: -1 }],
    [{ end: 1 }, { partialFilterExpression: { status: 'booked' } }],
    [{ unchecked: 1 }, { sparse: true }],
  ],
);

export const reservationRecord = (reservation, now) => ({
  id: reservation._id,
  slotId: reservation.slotId,
  userId: reservation.userId,
  groupId: reservation.groupId,
  ticketIds: reservation.ticketIds,
  passedTicketIds: reservation.passedTicketIds ?? [],
  status: reservationStatus(reservation, now),
  createdAt: reservation.createdAt,
  placeId: reservation.placeId,
  start: reservation.start,
  end: reservation.end,
});
