import { randomUUID } from 'node:crypto';

import { MINUTE_MS } from '../../core/dates.js';
import { digestOf } from '../lib/digest.js';
import { HttpError } from '../lib/errors.js';
import { runtime } from '../lib/runtime.js';
import { Reservation, SEATED } from '../models/Reservation.js';
import { Slot, slotRecord } from '../models/Slot.js';
import { knownPlace, placeById } from './content.js';

const DEFAULT_RULE = { minutes: 15, capacity: 30 };
const FOLDER_SLOT_ID = /^(\d{4}-\d\d-\d\d)~\d+~\d+~(.+)$/;

export function checkHasQueue(placeId) {
  const { vqEnabled, name } = knownPlace(placeId);
  if (!vqEnabled) throw new HttpError(409, 'noQueue', `${name} has no virtual queue.`);
}

/** Every process gives a slot the same id, which changes if the folder changes its times. */
function folderSlots(place, date) {
  const { queueSlots } = runtime.park.settings;
  const { minutes, capacity } = queueSlots.places[place.id] ?? queueSlots.default ?? DEFAULT_RULE;
  const span = runtime.calendar.span(date, place);
  const length = minutes * MINUTE_MS;
  const count = span ? Math.floor((span.closes - span.opens) / length) : 0;
  return Array.from({ length: count }, (_, index) => {
    const start = span.opens + index * length;
    return {
      _id: [date, start / MINUTE_MS, minutes, place.id].join('~'),
      placeId: place.id,
      date,
      start: new Date(start),
      end: new Date(start + length),
      capacity,
      fromFolder: true,
    };
  });
}

const overlap = (a, b) => a.start < b.end && b.start < a.end;

/** A place's slots on an operating day, in order. The operator's replace those that they overlap. */
export async function slotsOn(place, date) {
  if (!place?.vqEnabled) return [];
  const sent = await Slot.collection.find({ placeId: place.id, date }).toArray();
  const usual = folderSlots(place, date).filter((slot) => !sent.some((by) => overlap(slot, by)));
  return [...usual, ...sent].sort((a, b) => a.start - b.start);
}

export async function slotById(id) {
  const [, date, placeId] = id.match(FOLDER_SLOT_ID) ?? [];
  if (!placeId) return Slot.collection.findOne({ _id: id });
  if (Number.isNaN(Date.parse(date))) return null;
  return (await slotsOn(placeById(placeId), date)).find(({ _id }) => _id === id);
}

/** The slots' records, with how many places are booked in each. */
export async function slotRecords(slots) {
  const counts = await Reservation.collection
    .aggregate([
      { $match: { slotId: { $in: slots.map(({ _id }) => _id) }, ...SEATED } },
      { $group: { _id: '$slotId', booked: { $sum: { $size: '$seats' } } } },
    ])
    .toArray();
  const bookedIn = new Map(counts.map(({ _id, booked }) => [_id, booked]));
  return slots.map((slot) => slotRecord(slot, bookedIn.get(slot._id) ?? 0));
}

/** The seat numbers that nobody holds. */
export async function freeSeats({ _id, capacity }) {
  const taken = new Set(await Reservation.collection.distinct('seats', { slotId: _id, ...SEATED }));
  const free = Array.from({ length: capacity }, (_, seat) => seat).filter((n) => !taken.has(n));
  // If the folder has lowered the capacity, seats above it may still be held.
  return free.slice(0, Math.max(0, capacity - taken.size));
}

export async function addSlot({ placeId, capacity, ...window }, idempotencyKey) {
  checkHasQueue(placeId);
  const [start, end] = [new Date(window.start), new Date(window.end)];
  const slot = { placeId, date: runtime.calendar.today(start), start, end, capacity };
  const _id = idempotencyKey ? digestOf(idempotencyKey, slot) : randomUUID();
  await Slot.collection.updateOne({ _id }, { $setOnInsert: slot }, { upsert: true });
  return { _id, ...slot };
}
