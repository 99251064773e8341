import { now } from '../lib/clock.js';
import { HttpError, notFound } from '../lib/errors.js';
import { inTransaction } from '../lib/transaction.js';
import { chargesOf, Order } from '../models/Order.js';
import { writeAudit } from './audit.js';
import { withPlaces } from './capacity.js';
import { ORDER_KINDS } from './orderKinds/index.js';

/** Refunds a paid order, or some of its tickets. Whatever is already refunded is left as it is. */
export const refundOrder = (operator, { _id, visitDate }, request) =>
  withPlaces(visitDate, async (session, places) => {
    const order = await Order.collection.findOne({ _id }, { session });
    if (!order.paidAt) throw new HttpError(409, 'notPaid', 'That order has not been paid.');
    const undone = await ORDER_KINDS[order.kind].undo(order, request, session);
    if (!undone || order.status === 'refunded') return;

    places.free(undone.places ?? 0);
    const { amountMinor, ticketIds } = undone;
    const { chargeId } = order.charges.find(({ status }) => status === 'applied');
    const details = { amountMinor, chargeId, ticketIds };
    const update = {
      status: undone.whole ? 'refunded' : 'paid',
      $push: { refunds: { ...details, reason: order.cancelledFor ?? 'requested', at: now() } },
    };
    await Order.updateOne({ _id }, update, { session });
    await writeAudit(operator, { action: 'order.refund', subject: _id, details }, session);
  });

const chargeRecord = (order, charge) => ({
  ...charge,
  orderId: order._id,
  reference: order.reference,
});

/** The charges that bought nothing and have not been returned, oldest first. */
export async function chargesDue() {
  const due = [
    { 'charges.status': 'refundDue' },
    { cancelledFor: { $exists: true }, status: 'paid' },
  ];
  const orders = await Order.collection.find({ $or: due }).toArray();
  return orders
    .flatMap((order) => chargesOf(order).map((charge) => chargeRecord(order, charge)))
    .filter(({ status }) => status === 'refundDue')
    .sort((a, b) => a.at - b.at);
}

/** The order's status and tickets stay as they are. */
const refundUnusedCharge = (operator, chargeId) =>
  inTransaction(async (session) => {
    const filter = { 'charges.chargeId': chargeId };
    const order = await Order.collection.findOne(filter, { session });
    if (!order) throw notFound('charge');
    const charge = order.charges.find((each) => each.chargeId === chargeId);
    if (charge.status === 'applied') {
      throw new HttpError(409, 'chargeApplied', 'That charge paid its order. Refund the order.');
    }
    if (charge.status === 'refundDue') {
      const details = { amountMinor: charge.amountMinor, chargeId };
      const update = {
        'charges.$.status': 'refunded',
        $push: { refunds: { ...details, reason: charge.reason, at: now() } },
      };
      await Order.updateOne(filter, update, { session });
      await writeAudit(operator, { action: 'charge.refund', subject: order._id, details }, session);
    }
    return chargeRecord(order, { ...charge, status: 'refunded' });
  });

/** Records that such a charge went back. One that paid for a cancelled order refunds that order. */
export async function refundCharge(operator, chargeId) {
  const order = await Order.collection.findOne({ 'charges.chargeId': chargeId });
  const charge = order?.charges.find((each) => each.chargeId === chargeId);
  if (charge?.status !== 'applied' || !order.cancelledFor) {
    return refundUnusedCharge(operator, chargeId);
  }
  await refundOrder(operator, order, {});
  return chargeRecord(order, { ...charge, status: 'refunded', reason: order.cancelledFor });
}
