import assert from 'node:assert/strict';
import { generateKeyPairSync } from 'node:crypto';
import { after, afterEach, beforeEach, test } from 'node:test';

import jwt from 'jsonwebtoken';

import { parkFolder } from '../../park/test/support/parks.js';
import { secretsIn } from '../demo/dataFolder.js';
import { assertBalanced, readLedger } from './support/ledger.js';
import {
  atOnce,
  basket,
  bodyOf,
  buy,
  callerWithScope,
  chargeFor,
  dateDispenser,
  payFor,
  placeOrder,
  receiptWith,
  refused,
} from './support/sales.js';
import { startTestServer, TEST_NOW } from './support/servers.js';

const CAPACITY = 12;
const AFTER_THE_HOLD = '2027-07-10T10:16:00Z';

const server = await startTestServer({ PARK_DIR: parkFolder({ dailyCapacity: CAPACITY }) });
after(() => server.stop());
const { visitor, operator } = server;
const paymentSystem = await callerWithScope(server, 'payments');
const nextDate = dateDispenser();

let guest, rival, visitDate;
beforeEach(async () => {
  await server.setClock(TEST_NOW);
  [guest, rival] = await atOnce(2, () => server.newGuest());
  visitDate = nextDate();
});
afterEach(async () => assertBalanced(await readLedger(server.env.MONGO_URL), CAPACITY));

const report = (order, outcome, receipt) =>
  guest.post(`/orders/${order.id}/payment`, { outcome, receipt });
const claimsOf = (order) => ({ orderId: order.id, amountMinor: order.totalMinor, currency: 'GBP' });
const scarcity = async () =>
  (await bodyOf(visitor.get('/availability'))).find(({ date }) => date === visitDate)?.status;
const dueOn = async (order) =>
  (await bodyOf(operator.get('/operator/refunds-due'))).filter(
    ({ orderId }) => orderId === order.id,
  );

test('only a receipt that the payment system signed for this order pays it', async () => {
  const [order, other] = await atOnce(2, () => placeOrder(guest, { visitDate }));
  const claims = { ...claimsOf(order), chargeId: 'forged' };
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const [header, , signature] = (await chargeFor(guest, other)).split('.');
  const forgeries = [
    'paid',
    jwt.sign(claims, privateKey, { algorithm: 'ES256' }),
    jwt.sign(claims, null, { algorithm: 'none' }),
    jwt.sign(claims, secretsIn(server.env.DATA_DIR).JWT_SECRET),
    [header, Buffer.from(JSON.stringify(claims)).toString('base64url'), signature].join('.'),
    receiptWith(server, { orderId: order.id }),
  ];
  for (const receipt of forgeries) {
    await refused(report(order, 'paid', receipt), 400, 'badReceipt');
    await refused(paymentSystem.post('/operator/payments', { receipt }), 400, 'badReceipt');
  }
  await refused(report(order, 'paid', await chargeFor(guest, other)), 400, 'badReceipt');
  await refused(report(order, 'paid'), 400, 'invalid');
  await refused(report(order, 'maybe'), 400, 'invalid');
  await guest.get(`/orders/${order.id}`).expect(200, order);
  await guest.get('/tickets').expect(200, []);
});

test('a failed or cancelled payment frees the places at once, and leaves no tickets', async () => {
  for (const [outcome, reason] of [
    ['cancelled', 'cancelled'],
    ['failed', 'declined'],
  ]) {
    const order = await placeOrder(guest, { visitDate, qty: 10 });
    assert.equal(await scarcity(), 'fewLeft');
    for (const reply of await atOnce(2, () => bodyOf(report(order, outcome)))) {
      assert.deepEqual([reply.status, reply.failureReason, reply.tickets], ['failed', reason, []]);
    }
    assert.equal(await scarcity(), undefined);
  }
});

test('a late "failed" never undoes "paid", and a receipt overrules an earlier one', async () => {
  const paid = await buy(guest, { visitDate });
  await report(paid, 'failed').expect(200, paid);

  const order = await placeOrder(guest, { visitDate });
  await report(order, 'cancelled').expect(200);
  const { status, failureReason, tickets } = await payFor(guest, order);
  assert.deepEqual([status, failureReason, tickets.length], ['paid', undefined, 1]);
});

test("the payment system's own call issues the tickets, with or without the phone", async () => {
  const order = await placeOrder(guest, { visitDate, holderNames: ['Ada'] });
  const receipt = receiptWith(server, { ...claimsOf(order), currency: 'gbp', exp: 1 });
  const reply = await paymentSystem.post('/operator/payments', { receipt }).expect(200);
  assert.equal(reply.body.status, 'paid');
  assert.doesNotMatch(reply.text, /Ada|qrPayload/);
  const tickets = await bodyOf(guest.get('/tickets'));
  assert.equal(tickets.length, 1);
  assert.deepEqual((await payFor(guest, order, receipt)).tickets, tickets);

  const stray = receiptWith(server, { ...claimsOf(order), orderId: 'none' });
  await refused(paymentSystem.post('/operator/payments', { receipt: stray }), 404, 'notFound');
});

test('a hold lasts 15 minutes, and a receipt after it still pays if there is room', async () => {
  const order = await placeOrder(guest, { visitDate, qty: 10 });
  await server.setClock('2027-07-10T10:14:00Z');
  const { left } = await refused(
    rival.post('/orders', basket({ visitDate, qty: 3 })),
    409,
    'soldOut',
  );
  assert.equal(left, 2);

  await server.setClock(AFTER_THE_HOLD);
  const [lapsed] = await bodyOf(guest.get('/orders'));
  assert.deepEqual([lapsed.status, lapsed.failureReason], ['failed', 'holdLapsed']);
  await buy(rival, { visitDate, qty: 2 });
  assert.equal((await payFor(guest, order)).tickets.length, 10);
  assert.equal(await scarcity(), 'soldOut');
});

test('a receipt after the hold, with no room left, is due a refund and issues nothing', async () => {
  const order = await placeOrder(guest, { visitDate, qty: 10 });
  const receipt = await chargeFor(guest, order);
  await server.setClock(AFTER_THE_HOLD);
  const taken = await buy(rival, { visitDate, qty: 3 });

  const late = await payFor(guest, order, receipt);
  assert.deepEqual(
    [late.status, late.failureReason, late.tickets, late.refundDueMinor],
    ['failed', 'soldOut', [], 49_000],
  );
  // The money may already be on its way back, so room that appears later changes nothing.
  await operator.post(`/operator/orders/${taken.id}/refund`).expect(200);
  assert.deepEqual(await payFor(guest, order, receipt), late);
  assert.deepEqual(
    (await dueOn(order)).map(({ reason }) => reason),
    ['soldOut'],
  );
});

test('a second charge is listed for refund, and refunding it leaves the tickets valid', async () => {
  const order = await placeOrder(guest, { visitDate, qty: 2 });
  await atOnce(2, () => payFor(guest, order));
  const [extra, ...others] = await dueOn(order);
  assert.deepEqual([extra.reason, extra.amountMinor, others], ['duplicateCharge', 9800, []]);

  await atOnce(3, () =>
    paymentSystem.post(`/operator/charges/${extra.chargeId}/refund`).expect(200),
  );
  const { status, refunds, refundDueMinor } = await bodyOf(guest.get(`/orders/${order.id}`));
  assert.deepEqual([status, refunds.length, refundDueMinor], ['paid', 1, 0]);
  assert.deepEqual(await dueOn(order), []);
  const tickets = await bodyOf(guest.get('/tickets'));
  assert.deepEqual(
    tickets.map((ticket) => ticket.status),
    ['valid', 'valid'],
  );

  const [{ charges }] = await bodyOf(operator.get(`/operator/orders?q=${order.reference}`));
  const applied = charges.find((charge) => charge.status === 'applied');
  await refused(
    operator.post(`/operator/charges/${applied.chargeId}/refund`),
    409,
    'chargeApplied',
  );
});

test('a charge of the wrong amount or currency, or after the visit, is due a refund', async () => {
  for (const wrong of [{ amountMinor: 1 }, { currency: 'JPY' }]) {
    const order = await placeOrder(guest, { visitDate });
    const reply = await payFor(guest, order, receiptWith(server, { ...claimsOf(order), ...wrong }));
    assert.deepEqual([reply.status, reply.failureReason], ['failed', 'wrongAmount']);
    assert.equal((await dueOn(order)).length, 1);
  }
  const order = await placeOrder(guest, { visitDate });
  await server.setClock(`${visitDate}T22:00:00Z`);
  const late = await payFor(guest, order);
  assert.deepEqual([late.failureReason, late.refundDueMinor], ['datePassed', 4900]);
});

test('one charge cannot pay for two orders', async () => {
  const [first, second] = await atOnce(2, () => placeOrder(guest, { visitDate }));
  const sameCharge = (order) => receiptWith(server, { ...claimsOf(order), chargeId: 'once' });
  await payFor(guest, first, sameCharge(first));
  await refused(report(second, 'paid', sameCharge(second)), 409, 'chargeReused');
});

test('of 20 buyers at once for the last ticket, one wins', async () => {
  await buy(guest, { visitDate, qty: 10 });
  await buy(guest, { visitDate });
  const buyers = await atOnce(20, () => server.newGuest());
  const replies = await atOnce(20, (at) => buyers[at].post('/orders', basket({ visitDate })));
  const outcomes = replies.map(({ body }) => body.status ?? body.code).sort();
  assert.deepEqual(outcomes, ['pending', ...Array(19).fill('soldOut')]);
  assert.equal(await scarcity(), 'soldOut');
});

test('a fourth pending order lapses the oldest', async () => {
  for (let count = 0; count < 4; count += 1) await placeOrder(guest, { visitDate });
  const statuses = async () => (await bodyOf(guest.get('/orders'))).map(({ status }) => status);
  assert.deepEqual(await statuses(), ['pending', 'pending', 'pending', 'failed']);
  await atOnce(6, () => placeOrder(guest, { visitDate }));
  assert.equal((await statuses()).filter((status) => status === 'pending').length, 3);
});
