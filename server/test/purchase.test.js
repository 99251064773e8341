import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';

import { parkFolder } from '../../park/test/support/parks.js';
import { readLedger } from './support/ledger.js';
import {
  atOnce,
  basket,
  bodyOf,
  buy,
  buyTickets,
  chargeFor,
  payFor,
  placeOrder,
  refused,
  scanAtGate,
} from './support/sales.js';
import { startTestServer, TEST_NOW, TEST_TODAY } from './support/servers.js';

const product = (id, priceMinor, more) => ({ id, name: id, priceMinor, maxPerOrder: 10, ...more });
const products = [
  product('day', 4900),
  product('child', 3600),
  product('gala', 9900, { validDates: ['2027-07-01', '2027-07-13', '2027-07-17'] }),
  product('mug', 1250, { kind: 'print' }),
];
const server = await startTestServer({ PARK_DIR: parkFolder({ products }) });
after(() => server.stop());
beforeEach(() => server.setClock(TEST_NOW));
const { visitor, operator } = server;

test('products spell out the open days on which they are valid', async () => {
  const [day, , gala] = await bodyOf(visitor.get('/products'));
  assert.deepEqual([day.priceMinor, day.currency, day.exponent], [4900, 'GBP', 2]);
  assert.deepEqual(day.validDates.slice(0, 4), [
    TEST_TODAY,
    '2027-07-11',
    '2027-07-12',
    '2027-07-14',
  ]);
  assert.deepEqual(gala.validDates, ['2027-07-17']);
});

test('the server prices an order, and issues its tickets only once it is paid', async () => {
  const guest = await server.newGuest({ displayName: 'Ada' });
  const lines = [
    { productId: 'day', qty: 2, holderNames: ['', ' Grace '], priceMinor: 1 },
    { productId: 'child', qty: 1 },
  ];
  const order = await placeOrder(guest, { lines });
  assert.deepEqual([order.status, order.totalMinor], ['pending', 13_400]);
  assert.equal(Date.parse(order.holdEndsAt) - Date.parse(order.createdAt), 15 * 60_000);
  await guest.get('/tickets').expect(200, []);

  const { tickets, ...paid } = await payFor(guest, order);
  assert.equal(paid.status, 'paid');
  assert.deepEqual(
    tickets.map(({ productId, holderName, status }) => [productId, holderName, status]),
    [
      ['day', 'Ada', 'valid'],
      ['day', 'Grace', 'valid'],
      ['child', 'Ada', 'valid'],
    ],
  );
  assert.equal(new Set(tickets.flatMap((each) => [each.qrPayload, each.shortCode])).size, 6);
  await guest.get('/tickets').expect(200, tickets);
  await guest.get(`/tickets/${tickets[1].id}`).expect(200, tickets[1]);
  await guest.get('/orders').expect(200, [paid]);
  await guest.get(`/orders/${order.id}`).expect(200, paid);
});

test('a bad order is refused with its cause, and changes nothing', async () => {
  const guest = await server.newGuest();
  const before = await readLedger(server.env.MONGO_URL);
  const day = (qty) => ({ productId: 'day', qty });
  const cases = [
    [{ visitDate: '2027-07-13' }, 'parkClosed'],
    [{ visitDate: '2027-07-09' }, 'datePassed'],
    [{ visitDate: '2029-07-10' }, 'dateNotOnSale'],
    [{ productId: 'gala' }, 'dateNotOnSale'],
    [{ visitDate: '2028-02-30' }, 'invalid'],
    [{ visitDate: '2027-07-10T00:00:00Z' }, 'invalid'],
    ...[0, -1, 1.5, '2', null, 1e21].map((qty) => [{ qty }, 'invalid']),
    [{ qty: 11 }, 'overLimit'],
    [{ lines: [day(6), day(5)] }, 'overLimit'],
    [{ lines: [] }, 'invalid'],
    [{ lines: Array(51).fill(day(1)) }, 'invalid'],
    [{ productId: 'constructor' }, 'unknownProduct'],
    [{ productId: { $ne: '' } }, 'invalid'],
    [{ holderNames: ['One', 'Too many'] }, 'invalid'],
    [{ holderNames: ['x'.repeat(61)] }, 'invalid'],
    [{ holderNames: ['Two\nlines'] }, 'invalid'],
    [{ lines: [day(1), { productId: 'mug', qty: 1 }] }, 'mixedKinds'],
  ];
  for (const [wanted, code] of cases)
    await refused(guest.post('/orders', basket(wanted)), 400, code);
  const send = (text) => guest.post('/orders').type('json').send(text);
  await refused(send('{"lines":['), 400, 'malformedJson');
  await refused(send(JSON.stringify({ ...basket(), pad: 'x'.repeat(70_000) })), 413, 'tooLarge');
  await refused(visitor.post('/orders', basket()), 401, 'signInRequired');
  assert.deepEqual(await readLedger(server.env.MONGO_URL), before);
});

test("today's tickets leave sale when the park closes", async () => {
  const guest = await server.newGuest();
  await server.setClock('2027-07-10T19:00:01Z');
  await refused(guest.post('/orders', basket()), 400, 'datePassed');
  await guest.post('/orders', basket({ visitDate: '2027-07-11' })).expect(201);
});

test('a total that the guest has not seen must be confirmed', async () => {
  const guest = await server.newGuest();
  const order = (expectedTotalMinor) =>
    guest.post('/orders', { ...basket(), expectedTotalMinor }).set('Idempotency-Key', 'basket');
  const { totalMinor } = await refused(order(4500), 409, 'priceChanged');
  await guest.get('/orders').expect(200, []);
  assert.equal((await bodyOf(order(totalMinor))).totalMinor, 4900);
});

test('four taps on Pay make one order and one set of tickets', async () => {
  const guest = await server.newGuest();
  const tap = () => bodyOf(guest.post('/orders', basket({ qty: 2 })).set('Idempotency-Key', 'tap'));
  const orders = await atOnce(4, tap);
  assert.equal(new Set(orders.map(({ id }) => id)).size, 1);
  const receipt = await chargeFor(guest, orders[0]);
  const replies = await atOnce(4, () => payFor(guest, orders[0], receipt));
  const tickets = await bodyOf(guest.get('/tickets'));
  assert.equal(tickets.length, 2);
  for (const reply of replies)
    assert.deepEqual([reply.tickets, reply.refundDueMinor], [tickets, 0]);

  await server.setClock('2027-07-12T10:00:00Z');
  const { id, status } = await tap();
  assert.deepEqual([id, status], [orders[0].id, 'paid']);
});

test('an idempotency key belongs to one guest and one basket', async () => {
  const [ada, grace] = await atOnce(2, () => server.newGuest());
  const order = (guest, qty) => guest.post('/orders', basket({ qty })).set('Idempotency-Key', '1');
  assert.notEqual((await bodyOf(order(ada, 1))).id, (await bodyOf(order(grace, 1))).id);
  await refused(order(ada, 2), 409, 'keyReused');
});

test("another guest's order and tickets do not exist", async () => {
  const [owner, other] = await atOnce(2, () => server.newGuest());
  const pending = await placeOrder(owner);
  const receipt = await chargeFor(owner, pending);
  const [ticket] = await buyTickets(owner);
  const calls = [
    () => other.get(`/orders/${pending.id}`),
    () => other.post(`/orders/${pending.id}/payment`, { outcome: 'cancelled' }),
    () => other.post(`/orders/${pending.id}/payment`, { outcome: 'paid', receipt }),
    () => other.post('/demo/receipts', { orderId: pending.id }),
    () => other.get(`/tickets/${ticket.id}`),
    () => other.patch(`/tickets/${ticket.id}`, { holderName: 'Mine' }),
  ];
  for (const call of calls) await refused(call(), 404, 'notFound');
  await other.get('/orders').expect(200, []);
  await other.get('/tickets').expect(200, []);
  await owner.get(`/orders/${pending.id}`).expect(200, pending);
});

test('a holder is renamed until the ticket is used or expired, and its code stays', async () => {
  const guest = await server.newGuest();
  const [first, second] = (await buy(guest, { qty: 2 })).tickets;
  const rename = ({ id }, holderName) => guest.patch(`/tickets/${id}`, { holderName });
  await rename(first, ' $name 山田 ').expect(200, { ...first, holderName: '$name 山田' });
  await refused(rename(first, '  '), 400, 'invalid');
  assert.equal((await scanAtGate(operator, first.qrPayload)).holderName, '$name 山田');
  await refused(rename(first, 'Late'), 409, 'ticketNotValid');

  await server.setClock('2027-07-10T23:00:00Z');
  await refused(rename(second, 'Late'), 409, 'ticketNotValid');
  const statuses = (await bodyOf(guest.get('/tickets'))).map(({ status }) => status);
  assert.deepEqual(statuses, ['used', 'expired']);
});
