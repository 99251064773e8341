import { randomUUID } from 'node:crypto';

import { MINUTE_MS } from '../../core/dates.js';
import { totalOf } from '../../core/money.js';
import { now } from '../lib/clock.js';
import { digestOf } from '../lib/digest.js';
import { HttpError, notFound } from '../lib/errors.js';
import { runtime } from '../lib/runtime.js';
import { Order } from '../models/Order.js';
import { failOrder, holdOrder, lapseHolds } from './holds.js';
import { ORDER_KINDS } from './orderKinds/index.js';
import { productById } from './products.js';

const HOLD_MS = 15 * MINUTE_MS;
const MAX_PENDING = 3;
const MAX_LISTED = 500;

const countOf = (lines) => lines.reduce((sum, { qty }) => sum + qty, 0);

/** The lines, each with its `product`, once they are known to make up one order. */
function withProducts(asked) {
  const refusal = (code, message) => new HttpError(400, code, message, { field: 'lines' });
  const lines = asked.map((line) => ({ ...line, product: productById(line.productId) }));
  for (const { product } of lines) {
    if (!product) throw refusal('unknownProduct', 'That is not on sale.');
    if (product.kind !== lines[0].product.kind) {
      throw refusal('mixedKinds', 'Tickets, photo passes and prints are ordered separately.');
    }
    if (countOf(lines.filter((line) => line.product === product)) > product.maxPerOrder) {
      throw refusal('overLimit', `${product.name}: an order holds up to ${product.maxPerOrder}.`);
    }
  }
  return lines;
}

async function draftOrder(userId, { visitDate, lines: asked, expectedTotalMinor }) {
  const chosen = withProducts(asked);
  const { kind } = chosen[0].product;
  const terms = await ORDER_KINDS[kind].check({ userId, visitDate, lines: chosen });
  const lines = chosen.map(({ product: { name, priceMinor }, ...line }) => ({
    ...line,
    name,
    priceMinor,
  }));
  const totalMinor = totalOf(lines);
  if (totalMinor !== (expectedTotalMinor ?? totalMinor)) {
    throw new HttpError(409, 'priceChanged', 'The price has changed.', { totalMinor });
  }
  const { currency, exponent } = runtime.park.settings;
  const at = now();
  return {
    _id: randomUUID(),
    userId,
    kind,
    visitDate,
    ...terms,
    lines,
    places: ORDER_KINDS[kind].takesPlaces ? countOf(lines) : 0,
    totalMinor,
    currency,
    exponent,
    status: 'pending',
    holdEndsAt: new Date(at + HOLD_MS),
    charges: [],
    refunds: [],
    createdAt: new Date(at),
  };
}

/** One account cannot hold a day's places by leaving orders open. */
async function lapseOldest(userId) {
  const surplus = await Order.collection
    .find({ userId, status: 'pending' }, { projection: { visitDate: 1 } })
    .sort({ createdAt: -1, _id: 1 })
    .skip(MAX_PENDING)
    .toArray();
  for (const order of surplus) await failOrder(order, 'holdLapsed');
}

/** The order that matches, with a hold that has run out already shown as failed. */
export async function orderWhere(filter) {
  const order = await Order.collection.findOne(filter);
  if (order?.status !== 'pending' || order.holdEndsAt > now()) return order;
  await failOrder(order, 'holdLapsed');
  return Order.collection.findOne({ _id: order._id });
}

export async function ownOrder(userId, id) {
  const order = await orderWhere({ _id: id, userId });
  if (!order) throw notFound('order');
  return order;
}

/** A guest's orders, newest first. */
export async function ordersOf(userId) {
  await lapseHolds({ userId });
  return Order.collection.find({ userId }).sort({ createdAt: -1 }).limit(MAX_LISTED).toArray();
}

const basketOf = ({ visitDate, lines }) =>
  JSON.stringify([
    visitDate,
    lines.map(({ productId, qty, mediaId }) => [productId, qty, mediaId]),
  ]);

export async function placeOrder(userId, request, idempotencyKey) {
  const key = idempotencyKey && { requestKey: digestOf(userId, idempotencyKey) };
  // A repeat is looked up first: it stands even if the price, the date or the stock has moved on.
  let order = key && (await orderWhere(key));
  if (!order) {
    order = await holdOrder({ ...(await draftOrder(userId, request)), ...key });
    await lapseOldest(userId);
  }
  if (basketOf(order) !== basketOf(request)) {
    throw new HttpError(409, 'keyReused', 'That Idempotency-Key belongs to a different order.');
  }
  return order;
}
