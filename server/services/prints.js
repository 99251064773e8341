import { now } from '../lib/clock.js';
import { HttpError, notFound } from '../lib/errors.js';
import { inTransaction } from '../lib/transaction.js';
import { MediaItem } from '../models/MediaItem.js';
import { Order, printStatusOf } from '../models/Order.js';
import { writeAudit } from './audit.js';
import { expireMedia } from './media.js';

const WAITING = { kind: 'print', status: 'paid', madeAt: null, cancelledFor: null };

const photosOf = ({ lines }) => ({ _id: { $in: lines.flatMap(({ mediaId }) => mediaId ?? []) } });

/** Keeps an order's originals, past their expiry if need be. */
export const keepOriginals = (order, session) =>
  MediaItem.collection.updateMany(
    photosOf(order),
    { $addToSet: { printOrderIds: order._id } },
    { session },
  );

export const releaseOriginals = (order, session) =>
  MediaItem.collection.updateMany(
    photosOf(order),
    { $pull: { printOrderIds: order._id } },
    { session },
  );

/** A page of the paid print orders that are still to be made, oldest first. */
export async function waitingPrints({ after, limit }) {
  const filter = { ...WAITING };
  if (after) {
    const last = await Order.collection.findOne({ _id: after, kind: 'print' });
    if (!last?.paidAt) throw notFound('print order');
    filter.paidAt = { $gte: last.paidAt };
    filter.$or = [{ paidAt: { $gt: last.paidAt } }, { _id: { $gt: after } }];
  }
  return Order.collection.find(filter).sort({ paidAt: 1, _id: 1 }).limit(limit).toArray();
}

/** A photo, for as long as this order is waiting for it. */
export async function photoToPrint(orderId, mediaId) {
  const item = await MediaItem.collection.findOne({ _id: mediaId, printOrderIds: orderId });
  if (!item) throw notFound('photo waiting to be printed');
  return item;
}

/** Records that an order's prints were made, and lets its originals expire. Safe to repeat. */
export async function markMade(operator, _id) {
  const made = await inTransaction(async (session) => {
    const order = await Order.collection.findOne({ _id }, { session });
    const status = printStatusOf(order);
    if (!status) throw notFound('paid print order');
    if (status === 'made') return order;
    if (status === 'cancelled') {
      throw new HttpError(409, 'printCancelled', 'That order was cancelled. Do not print it.');
    }
    const madeAt = new Date(now());
    await Order.collection.updateOne({ _id }, { $set: { madeAt } }, { session });
    await releaseOriginals(order, session);
    await writeAudit(operator, { action: 'print.made', subject: _id }, session);
    return { ...order, madeAt };
  });
  await expireMedia(photosOf(made));
  return made;
}
