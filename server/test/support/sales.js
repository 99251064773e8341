import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

import jwt from 'jsonwebtoken';

import { addDays } from '../../../core/dates.js';
import { secretsIn } from '../../demo/dataFolder.js';
import { callerAt } from './client.js';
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

/** Checks that a request is refused with this status and code, and resolves to the error. */
export async function refused(request, status, code) {
  const reply = await request;
  assert.deepEqual([reply.status, reply.body.code], [status, code], reply.text);
  assert.ok(reply.body.message);
  return reply.body;
}

/** Makes `count` calls at once. */
export const atOnce = (count, call) =>
  Promise.all(Array.from({ length: count }, (_, index) => call(index)));

/** Gives each test a date of its own, from a week ahead. */
export function dateDispenser() {
  let days = 6;
  return () => addDays(TEST_TODAY, (days += 1));
}

/** A receipt with any claims, signed as `server`'s payment system. */
export const receiptWith = (server, claims) =>
  jwt.sign({ chargeId: randomUUID(), ...claims }, secretsIn(server.env.DATA_DIR).DEMO_PAYMENT_KEY, {
    algorithm: 'ES256',
  });

/** A caller with a new operator key of one scope. */
export async function callerWithScope(server, scope) {
  const key = await bodyOf(server.operator.post('/operator/keys', { name: `The ${scope}`, scope }));
  return { ...callerAt(server.url, key.key), ...key };
}
