import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

import { TEST_TODAY } from './servers.js';

/** The body of a reply that must have succeeded. */
export async function bodyOf(request) {
  const reply = await request;
  assert.ok(reply.ok, `${reply.status} ${reply.text}`);
  return reply.body;
}

/** The body of `POST /orders`: one line of day tickets for today, unless told otherwise. */
export const basket = ({ visitDate = TEST_TODAY, lines, ...line } = {}) => ({
  visitDate,
  lines: lines ?? [{ productId: 'day', qty: 1, ...line }],
});

export const placeOrder = (guest, wanted) => bodyOf(guest.post('/orders', basket(wanted)));

/** Charges for an order, and resolves to the receipt. */
export const chargeFor = async (guest, order) =>
  (await bodyOf(guest.post('/demo/receipts', { orderId: order.id }))).receipt;

/** Sends a receipt, or a new one, and resolves to the order with its `tickets`. */
export async function payFor(guest, order, receipt) {
  receipt ??= await chargeFor(guest, order);
  return bodyOf(guest.post(`/orders/${order.id}/payment`, { outcome: 'paid', receipt }));
}

/** Orders and pays for `{visitDate, productId, qty, holderNames}` or `{visitDate, lines}`. */
export const buy = async (guest, wanted) => payFor(guest, await placeOrder(guest, wanted));

/** As `buy`, but resolves to the tickets alone. */
export const buyTickets = async (guest, wanted) => (await buy(guest, wanted)).tickets;

/** Shows a code at the gate, and resolves to the reply. */
export const scanAtGate = (operator, qrPayload, { gate = 'North', scanId = randomUUID() } = {}) =>
  bodyOf(operator.post('/operator/scans', { qrPayload, gate, scanId }));
