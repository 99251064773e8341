import { MINUTE_MS } from '../../core/dates.js';
import { log } from '../lib/log.js';
import { inTransaction } from '../lib/transaction.js';
import { ClosedAccount } from '../models/ClosedAccount.js';
import { InboxMessage } from '../models/InboxMessage.js';
import { Order } from '../models/Order.js';
import { Session } from '../models/Session.js';
import { Ticket } from '../models/Ticket.js';
import { User } from '../models/User.js';
import { forgetGroupsOf } from './groups.js';
import { failOrder } from './holds.js';
import { forgetItinerariesOf } from './itineraries.js';
import { forgetMediaOf } from './media.js';
import { forgetReservationsOf } from './reservations.js';
import { forgetSelfieOf } from './selfies.js';
import { forgetAllFailures } from './throttle.js';

// Longer than any request that was let in before the deletion can go on writing.
const SWEEP_MS = 15 * MINUTE_MS;

/**
 * Orders and tickets stay, in nobody's name. A payment writes to its order too, so it either
 * finishes first and its tickets are seen here, or finds no buyer and is due a refund.
 */
async function anonymiseSales(userId, session) {
  const personal = { userId: '', requestKey: '', 'lines.$[].holderNames': '' };
  await Order.collection.updateMany({ userId }, { $unset: personal }, { session });
  const holder = { userId: '', holderName: '' };
  await Ticket.collection.updateMany({ userId }, { $unset: holder }, { session });
}

/** Resolves to the orders that were pending, whose places can now be freed. */
async function forgetRecords(userId, session) {
  const pending = await Order.collection.find({ userId, status: 'pending' }, { session }).toArray();
  await anonymiseSales(userId, session);
  await forgetReservationsOf(userId, session);
  await forgetGroupsOf(userId, session);
  await forgetItinerariesOf(userId, session);
  await InboxMessage.deleteMany({ userId }, { session });
  await Session.deleteMany({ userId }, { session });
  return pending;
}

/** The part that no transaction can hold. If it fails, the next sweep does it again. */
async function tidyUp(userId, pending) {
  await forgetSelfieOf(userId);
  await forgetMediaOf(userId);
  for (const order of pending) await failOrder(order, 'accountDeleted');
}

const logFailure = (error) => log.error({ stack: error.stack }, 'account deletion is unfinished');

/** Once the transaction commits the account is gone, and the sweeps see to it that the rest goes. */
export async function deleteAccount(userId) {
  const pending = await inTransaction(async (session) => {
    const user = await User.collection.findOneAndDelete({ _id: userId }, { session });
    if (!user) return [];
    const sweepUntil = new Date(Date.now() + SWEEP_MS);
    await ClosedAccount.collection.insertOne({ _id: userId, sweepUntil }, { session });
    await forgetAllFailures(user.email, session);
    return forgetRecords(userId, session);
  });
  await tidyUp(userId, pending).catch(logFailure);
}

async function sweep({ _id, sweepUntil }) {
  const isLast = Date.now() >= sweepUntil;
  await tidyUp(_id, await inTransaction((session) => forgetRecords(_id, session)));
  if (isLast) await ClosedAccount.deleteOne({ _id });
}

/** Removes what a process that died, or a request already under way, left of deleted accounts. */
export async function sweepClosedAccounts() {
  for (const account of await ClosedAccount.find().lean()) await sweep(account).catch(logFailure);
}
