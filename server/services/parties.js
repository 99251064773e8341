// Who a booking is for, and how that stays true while groups, tickets and accounts change.
import { partyFault, sameMembers } from '../../core/queue.js';
import { byId } from '../lib/byId.js';
import { HttpError, notFound } from '../lib/errors.js';
import { today } from '../lib/runtime.js';
import { Group } from '../models/Group.js';
import { Reservation } from '../models/Reservation.js';
import { Ticket } from '../models/Ticket.js';
import { User } from '../models/User.js';

const TICKET_FIELDS = { userId: 1, status: 1, visitDate: 1, holderName: 1 };

const idsOf = (documents) => documents.map(({ _id }) => _id);

/**
 * Writes to these guests' accounts, which is the lock on their parties. Every transaction that
 * changes a party does so, and a booking does so after its insert. So either the transaction runs
 * again and sees the reservation, or the booking waits for it and sees the change.
 */
export const takeTurn = (userIds, session) =>
  User.collection.updateMany({ _id: { $in: userIds } }, { $inc: { queueTurn: 1 } }, { session });

/** Reads the groups and tickets that some `{groupId, ticketIds}` name. */
export async function readParties(requests, session) {
  const groupIds = requests.flatMap(({ groupId }) => groupId ?? []);
  const groups = await byId(Group, groupIds, { session });
  const ticketIds = [...requests, ...groups.values()].flatMap((party) => party.ticketIds ?? []);
  const tickets = await byId(Ticket, ticketIds, { session, projection: TICKET_FIELDS });
  return { groups, tickets };
}

/** The tickets of a guest's party for `date`, from what `readParties` found, or a refusal. */
export function partyOf({ userId, groupId, ticketIds }, date, { groups, tickets }) {
  const group = groups.get(groupId);
  if (groupId && group?.ownerId !== userId) throw notFound('group');
  const party = (group?.ticketIds ?? ticketIds).map((id) => tickets.get(id));
  if (party.some((ticket) => ticket?.userId !== userId)) throw notFound('ticket');
  const fault = partyFault(party, date, today());
  if (fault) throw new HttpError(400, fault.code, fault.message);
  return party;
}

/**
 * Finishes new reservations: withdraws any whose group, tickets or account changed between being
 * read and the insert. Resolves to those that stand.
 */
export async function recheck(reservations) {
  if (reservations.length === 0) return [];
  const userIds = reservations.map(({ userId }) => userId);
  await takeTurn(userIds);
  const [users, { groups, tickets }] = await Promise.all([
    byId(User, userIds, { projection: { _id: 1 } }),
    readParties(reservations),
  ]);
  const isOvertaken = ({ userId, groupId, ticketIds }) =>
    !users.has(userId) ||
    ticketIds.some((id) => tickets.get(id)?.status === 'refunded') ||
    (groupId && !sameMembers(ticketIds, groups.get(groupId)?.ticketIds ?? []));

  const overtaken = reservations.filter(isOvertaken);
  for (const { _id, ticketIds } of overtaken) {
    // One that a refund saw in time has lost the ticket already, and stays.
    await Reservation.collection.deleteOne({ _id, ticketIds, status: 'booked', unchecked: true });
  }
  const all = { _id: { $in: idsOf(reservations) } };
  await Reservation.collection.updateMany(all, { $unset: { unchecked: '' } });
  return overtaken.length === 0 ? reservations : Reservation.collection.find(all).toArray();
}
