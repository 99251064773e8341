import { now } from '../lib/clock.js';
import { HttpError, isDuplicateKey, notFound } from '../lib/errors.js';
import { inTransaction } from '../lib/transaction.js';
import { Order } from '../models/Order.js';
import { withPlaces } from './capacity.js';
import { makeRoom } from './holds.js';
import { ORDER_KINDS } from './orderKinds/index.js';

/** Why a charge cannot pay for its order, leaving aside whether there is room. */
async function obstacleTo(order, charge, session) {
  if (order.paidAt) return 'duplicateCharge';
  if (charge.amountMinor !== order.totalMinor || charge.currency !== order.currency) {
    return 'wrongAmount';
  }
  if (!order.userId) return 'accountDeleted';
  const kind = ORDER_KINDS[order.kind];
  return kind.isTooLate?.(order) ? 'datePassed' : kind.obstacleTo?.(order, session);
}

const saved = (order, update, session) =>
  Order.collection.findOneAndUpdate({ _id: order._id }, update, {
    session,
    returnDocument: 'after',
  });

async function pay(unpaid, charge, session) {
  const update = {
    $set: { status: 'paid', paidAt: charge.at },
    $unset: { failureReason: '' },
    $push: { charges: { ...charge, status: 'applied' } },
  };
  const order = await saved(unpaid, update, session);
  return { order, issued: await ORDER_KINDS[order.kind].fulfil(order, session) };
}

async function oweBack(order, charge, reason, session) {
  const update = { $push: { charges: { ...charge, status: 'refundDue', reason } } };
  if (!order.paidAt) update.$set = { status: 'failed', failureReason: reason };
  return { order: await saved(order, update, session) };
}

/** Without `places`, it stops at `needsPlaces` when the day's count would have to change. */
async function settle(filter, charge, session, places) {
  const order = await Order.collection.findOne(filter, { session });
  if (!order) throw notFound('order');
  if (order.charges.some(({ chargeId }) => chargeId === charge.chargeId)) return { order };

  const obstacle = await obstacleTo(order, charge, session);
  const holding = order.status === 'pending';
  if (holding && !obstacle) return pay(order, charge, session);
  if (!holding && obstacle) return oweBack(order, charge, obstacle, session);
  if (!places) return { order, needsPlaces: true };

  if (holding) {
    places.free(order.places);
    return oweBack(order, charge, obstacle, session);
  }
  await makeRoom(order.visitDate, order.places, session, places);
  if (places.take(order.places)) return pay(order, charge, session);
  return oweBack(order, charge, 'soldOut', session);
}

/**
 * Records a verified charge, once: it pays its order, or else is due a refund. Resolves to
 * `{order, issued}`, where `issued` is set only by the call that paid. `owner` narrows the search.
 */
export async function acceptCharge({ orderId, ...claims }, owner) {
  const filter = { _id: orderId, ...owner };
  const charge = { ...claims, at: new Date(now()) };
  const work = (session, places) => settle(filter, charge, session, places);
  try {
    // The usual payment keeps the places that it holds, so it need not queue for the day's count.
    const result = await inTransaction(work);
    return result.needsPlaces ? await withPlaces(result.order.visitDate, work) : result;
  } catch (error) {
    if (!isDuplicateKey(error) || !error.keyPattern?.['charges.chargeId']) throw error;
    throw new HttpError(409, 'chargeReused', 'That charge already belongs to another order.');
  }
}
