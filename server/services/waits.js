import { isDeepStrictEqual } from 'node:util';

import { waitWhile } from '../../core/waits.js';
import { now } from '../lib/clock.js';
import { perPark } from '../lib/perPark.js';
import { runtime } from '../lib/runtime.js';
import { Snapshot } from '../lib/snapshot.js';
import { WaitTime } from '../models/WaitTime.js';
import { placeById } from './content.js';

/** This process's copy of the stored waits. Guests are served from it, never from the database. */
const copy = perPark(() => ({ stored: [], snapshots: new Map(), asked: 0, answered: 0 }));

/** Brings the copy up to date, and resolves to the stored rows. */
export async function refreshWaits() {
  const held = copy();
  const turn = ++held.asked;
  const stored = await WaitTime.find().sort('_id').lean();
  // A slow read that began earlier must not undo one that began later.
  if (turn > held.answered) {
    held.answered = turn;
    if (!isDeepStrictEqual(stored, held.stored))
      Object.assign(held, { stored, snapshots: new Map() });
  }
  return stored;
}

const isListed = ({ _id }) => placeById(_id) && !placeById(_id).retired;

const publish = (stored, parkOpen) =>
  stored
    .filter(isListed)
    .map(({ _id: placeId, minutes, status, updatedAt }) =>
      waitWhile(parkOpen, { placeId, minutes, status, updatedAt: updatedAt.toISOString() }),
    );

export function waitsSnapshot() {
  const { stored, snapshots } = copy();
  const parkOpen = runtime.calendar.isOpen(now());
  if (!snapshots.has(parkOpen)) snapshots.set(parkOpen, new Snapshot(publish(stored, parkOpen)));
  return snapshots.get(parkOpen);
}

/** The WaitTimes that guests see now. */
export const currentWaits = () => waitsSnapshot().value;
