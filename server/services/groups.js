import { randomUUID } from 'node:crypto';

import { sameMembers } from '../../core/queue.js';
import { now } from '../lib/clock.js';
import { HttpError, notFound } from '../lib/errors.js';
import { inTransaction } from '../lib/transaction.js';
import { Group } from '../models/Group.js';
import { Reservation } from '../models/Reservation.js';
import { partyOf, readParties, takeTurn } from './parties.js';
import { activeNow } from './reservations.js';

const inTurn = (userId, work) =>
  inTransaction(async (session) => {
    const { matchedCount } = await takeTurn([userId], session);
    if (matchedCount === 0) throw notFound('account');
    return work(session);
  });

export const groupsOf = (ownerId) =>
  Group.collection.find({ ownerId }).sort({ visitDate: 1, createdAt: 1 }).toArray();

export async function ownGroup(ownerId, _id, session) {
  const group = await Group.collection.findOne({ _id, ownerId }, { session });
  if (!group) throw notFound('group');
  return group;
}

async function checkMembers({ _id, ownerId, visitDate, ticketIds }, session) {
  const request = { userId: ownerId, ticketIds };
  const party = partyOf(request, visitDate, await readParties([request], session));
  const rivals = { ticketIds: { $in: ticketIds }, _id: { $ne: _id } };
  const other = await Group.collection.findOne(rivals, { session });
  if (!other) return;
  const { holderName } = party.find((ticket) => other.ticketIds.includes(ticket._id));
  const message = `${holderName || 'That ticket'} is already in ${other.name}.`;
  throw new HttpError(409, 'inAnotherGroup', message);
}

async function checkNotBooked({ _id, ownerId }, consequence, session) {
  const filter = { userId: ownerId, groupId: _id, ...activeNow() };
  if (await Reservation.collection.findOne(filter, { session })) {
    throw new HttpError(409, 'groupBooked', `This group has a reservation, so ${consequence}.`);
  }
}

export const createGroup = (ownerId, fields) =>
  inTurn(ownerId, async (session) => {
    const group = { _id: randomUUID(), ownerId, ...fields, createdAt: new Date(now()) };
    await checkMembers(group, session);
    await Group.collection.insertOne(group, { session });
    return group;
  });

export const changeGroup = (ownerId, { id: _id, ...fields }) =>
  inTurn(ownerId, async (session) => {
    const before = await ownGroup(ownerId, _id, session);
    const group = { ...before, ...fields };
    if (!sameMembers(before.ticketIds, group.ticketIds)) {
      await checkNotBooked(before, 'its members cannot change', session);
    }
    await checkMembers(group, session);
    await Group.collection.replaceOne({ _id }, group, { session });
    return group;
  });

export const deleteGroup = (ownerId, _id) =>
  inTurn(ownerId, async (session) => {
    await checkNotBooked(await ownGroup(ownerId, _id, session), 'it cannot be deleted', session);
    await Group.collection.deleteOne({ _id }, { session });
  });

/** Takes refunded tickets out of their groups. A group with nobody left goes too. */
export async function leaveGroups(refundedIds, session) {
  const affected = { ticketIds: { $in: refundedIds } };
  const nobodyElse = { ticketIds: { $not: { $elemMatch: { $nin: refundedIds } } } };
  await Group.collection.deleteMany({ $and: [affected, nobodyElse] }, { session });
  await Group.collection.updateMany(affected, { $pull: affected }, { session });
}

/** For the transaction that deletes an account. */
export const forgetGroupsOf = (ownerId, session) =>
  Group.collection.deleteMany({ ownerId }, { session });
