import { HttpError } from '../lib/errors.js';
import { today } from '../lib/runtime.js';
import { snapshotByKey } from '../lib/snapshot.js';
import { orderRecord } from '../models/Order.js';
import { scarceDates } from '../services/capacity.js';
import { failOrder, lapseHolds } from '../services/holds.js';
import { ordersOf, ownOrder, placeOrder } from '../services/orders.js';
import { acceptCharge } from '../services/payments.js';
import { productsFrom } from '../services/products.js';
import { verifyReceipt } from '../services/receipts.js';
import { findTickets, ticketRecords } from '../services/tickets.js';

const FAILURE_REASONS = { failed: 'declined', cancelled: 'cancelled' };

const products = snapshotByKey(productsFrom);

export const listProducts = () => products(today());

export async function listAvailability() {
  await lapseHolds();
  return scarceDates();
}

export const createOrder = async ({ userId, body, headers }) =>
  orderRecord(await placeOrder(userId, body, headers['idempotency-key']));

export const listOrders = async ({ userId }) => (await ordersOf(userId)).map(orderRecord);

export const showOrder = async ({ userId, params }) =>
  orderRecord(await ownOrder(userId, params.id));

async function settledBy({ userId, params, body }) {
  if (body.outcome !== 'paid') {
    const order = await ownOrder(userId, params.id);
    if (order.status !== 'pending') return { order };
    await failOrder(order, FAILURE_REASONS[body.outcome]);
    return { order: await ownOrder(userId, params.id) };
  }
  const charge = verifyReceipt(body.receipt);
  if (charge.orderId !== params.id) {
    throw new HttpError(400, 'badReceipt', 'That receipt is for another order.');
  }
  return acceptCharge(charge, { userId });
}

export async function reportPayment(call) {
  const { order, issued } = await settledBy(call);
  const tickets = issued ? ticketRecords(issued) : await findTickets({ orderId: order._id });
  return { ...orderRecord(order), tickets };
}

export async function receivePayment({ body }) {
  const { order } = await acceptCharge(verifyReceipt(body.receipt));
  // The payment system learns what became of its charge, and nothing about the guests.
  const { userId, lines, ...record } = orderRecord(order);
  return record;
}
