import { randomInt, randomUUID } from 'node:crypto';

import { hasEnded } from '../../core/queue.js';
import { now } from '../lib/clock.js';
import { digestOf } from '../lib/digest.js';
import { HttpError, isDuplicateKey, notFound } from '../lib/errors.js';
import { gather } from '../lib/gather.js';
import { today } from '../lib/runtime.js';
import { Reservation } from '../models/Reservation.js';
import { placeById } from './content.js';
import { partyOf, readParties, recheck } from './parties.js';
import { markMissed } from './reservations.js';
import { checkHasQueue, freeSeats, slotById } from './slots.js';

const GATHERING = { waitMs: 20, rushMs: 200 };
const MAX_ROUNDS = 100;

/** Each of these tickets' active reservation, by ticket id. */
async function activeReservations(ticketIds) {
  const filter = { ticketIds: { $in: ticketIds }, status: 'booked' };
  const found = await Reservation.collection.find(filter).toArray();
  const at = now();
  // The unique index counts one that has ended until it is marked.
  if (found.some((reservation) => hasEnded(reservation, at))) await markMissed(filter);
  const active = found.filter((reservation) => !hasEnded(reservation, at));
  return new Map(active.flatMap((held) => held.ticketIds.map((id) => [id, held])));
}

async function readFacts(slotId, requests) {
  const [slot, parties] = await Promise.all([slotById(slotId), readParties(requests)]);
  const [free, active] = await Promise.all([
    slot ? freeSeats(slot) : [],
    activeReservations([...parties.tickets.keys()]),
  ]);
  // Read last, so that a repeat is never refused for the places that its first try has just taken.
  const keys = requests.flatMap(({ requestKey }) => requestKey ?? []);
  const earlier = await Reservation.collection.find({ requestKey: { $in: keys } }).toArray();
  const byKey = new Map(earlier.map((reservation) => [reservation.requestKey, reservation]));
  return { slot, parties, free, active, byKey };
}

function checkRepeat(first, { slotId, groupId, ticketIds }) {
  // A refund may have taken members out since.
  const sameParty = groupId
    ? first.groupId === groupId
    : first.ticketIds.every((id) => ticketIds.includes(id));
  if (first.slotId === slotId && sameParty) return first;
  throw new HttpError(409, 'keyReused', 'That Idempotency-Key belongs to a different booking.');
}

function checkSlot(slot) {
  if (!slot) throw notFound('slot');
  checkHasQueue(slot.placeId);
  if (hasEnded(slot, now())) {
    throw new HttpError(409, 'slotEnded', 'That time has passed. Choose a later one.');
  }
  if (slot.date !== today()) {
    throw new HttpError(409, 'notToday', 'Rides can be booked only on the day of your visit.');
  }
}

/** The ids of the tickets to seat, or a refusal. Only what is already stored refuses anyone. */
function ticketsToSeat(request, { slot, parties, free, active }) {
  checkSlot(slot);
  const party = partyOf(request, slot.date, parties);
  const holder = party.find(({ _id }) => active.has(_id));
  if (holder) {
    const ride = placeById(active.get(holder._id).placeId)?.name ?? 'another ride';
    const message = `${holder.holderName || 'That ticket'} already has a reservation for ${ride}.`;
    throw new HttpError(409, 'alreadyBooked', message);
  }
  if (party.length > free.length) {
    throw new HttpError(409, 'slotFull', 'Slot just filled', { placesLeft: free.length });
  }
  return party.map(({ _id }) => _id);
}

/** A reservation of some of a slot's seats, ready to insert. */
export const draftReservation = (slot, fields) => ({
  _id: randomUUID(),
  slotId: slot._id,
  placeId: slot.placeId,
  start: slot.start,
  end: slot.end,
  status: 'booked',
  createdAt: new Date(now()),
  ...fields,
});

/** Inserts the drafts, and resolves to those that no rival beat to a seat, a ticket or a key. */
export async function insertReservations(drafts) {
  if (drafts.length === 0) return [];
  try {
    await Reservation.collection.insertMany(drafts, { ordered: false, ignoreUndefined: true });
    return drafts;
  } catch (error) {
    if (!error.writeErrors?.length || !error.writeErrors.every(isDuplicateKey)) throw error;
    const beaten = new Set(error.writeErrors.map(({ index }) => index));
    return drafts.filter((_, index) => !beaten.has(index));
  }
}

/** Rival processes start at different seats, so they seldom ask for the same ones. */
function fromRandomStart(seats) {
  const start = randomInt(seats.length || 1);
  return [...seats.slice(start), ...seats.slice(0, start)];
}

/** Answers the calls that it can, in order of arrival, and resolves to those that must try again. */
async function bookRound(slotId, calls) {
  const facts = await readFacts(
    slotId,
    calls.map(({ request }) => request),
  );
  const free = fromRandomStart(facts.free);
  const entries = calls.flatMap((call) => {
    const { userId, groupId, requestKey } = call.request;
    try {
      if (facts.byKey.has(requestKey)) {
        call.resolve(checkRepeat(facts.byKey.get(requestKey), call.request));
        return [];
      }
      const ticketIds = ticketsToSeat(call.request, facts);
      if (ticketIds.length > free.length) return { call };
      const seats = free.splice(0, ticketIds.length);
      const fields = { userId, groupId, requestKey, ticketIds, seats, unchecked: true };
      return { call, draft: draftReservation(facts.slot, fields) };
    } catch (refusal) {
      call.reject(refusal);
      return [];
    }
  });

  const inserted = await insertReservations(entries.flatMap(({ draft }) => draft ?? []));
  const booked = new Map((await recheck(inserted)).map((made) => [made._id, made]));
  return entries.flatMap(({ call, draft }) => {
    if (!booked.has(draft?._id)) return call;
    call.resolve(booked.get(draft._id));
    return [];
  });
}

const joinBatch = gather(GATHERING, async (slotId, calls) => {
  let waiting = calls;
  for (let round = 0; waiting.length > 0; round += 1) {
    if (round === MAX_ROUNDS) {
      throw new HttpError(503, 'busy', 'The queue is very busy. Try again in a moment.');
    }
    waiting = await bookRound(slotId, waiting);
  }
});

/** Books a slot. A rush on one slot costs a few queries for each batch, not for each party. */
export const bookSlot = (userId, { slotId, groupId, ticketIds }, idempotencyKey) =>
  joinBatch(slotId, {
    userId,
    slotId,
    groupId: groupId ?? undefined,
    ticketIds,
    requestKey: idempotencyKey && digestOf(userId, idempotencyKey),
  });
