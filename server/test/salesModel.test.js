// Random histories run against the server and against a plain model of the rules. Every call is
// sent twice at once, to two processes, so each step also shows that a repeat changes nothing.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';

import fc from 'fast-check';

import { MINUTE_MS } from '../../core/dates.js';
import { parkFolder } from '../../park/test/support/parks.js';
import { callerAt, OPERATOR_KEY } from './support/client.js';
import { assertBalanced, readLedger } from './support/ledger.js';
import { atOnce, basket, bodyOf, chargeFor, dateDispenser } from './support/sales.js';
import { spawnServer } from './support/servers.js';

const CAPACITY = 9;
const PRICE = 4900;
const WAIT_MINUTES = 8;

const first = await spawnServer({ PARK_DIR: parkFolder({ dailyCapacity: CAPACITY }) });
const second = await spawnServer(first.env);
after(() => second.stop().finally(first.stop));
const guests = await atOnce(2, () => first.newGuest());
const nextDate = dateDispenser();

const twice = (token, call) =>
  Promise.all([first, second].map(({ url }) => call(callerAt(url, token))));
const pick = (list, number) => list[number % list.length];
const sum = (numbers) => numbers.reduce((a, b) => a + b, 0);

const placesOf = ({ status, qty, tickets }) =>
  status === 'pending' ? qty : tickets.filter((each) => each.used || !each.refunded).length;
const roomIn = ({ orders }) => CAPACITY - sum(orders.map(placesOf));

function setClocks({ visitDate, minute }) {
  const now = new Date(Date.parse(`${visitDate}T06:00:00Z`) + minute * MINUTE_MS).toISOString();
  return Promise.all([first, second].map((server) => server.setClock(now)));
}

const STEPS = {
  async order(day, a, b) {
    const [guest, qty, key] = [pick(guests, a), 1 + (b % 3), randomUUID()];
    const replies = await twice(guest.token, (caller) =>
      caller.post('/orders', basket({ visitDate: day.visitDate, qty })).set('Idempotency-Key', key),
    );
    const fits = qty <= roomIn(day);
    for (const { status } of replies) assert.equal(status, fits ? 201 : 409);
    if (!fits) return day.seen.add('sold out');
    const { id } = replies[0].body;
    day.orders.push({ id, guest, qty, status: 'pending', since: day.minute, tickets: [], due: 0 });
    const open = day.orders.filter((each) => each.guest === guest && each.status === 'pending');
    if (open.length > 3) open[0].status = 'failed';
  },

  async pay(day, a, b) {
    const order = pick(day.orders, a);
    if (!order) return;
    const isResent = order.receipt && b % 2 === 0;
    if (!isResent) order.receipt = await chargeFor(order.guest, order);
    const { receipt } = order;
    const [{ tickets }] = await Promise.all([
      bodyOf(order.guest.post(`/orders/${order.id}/payment`, { outcome: 'paid', receipt })),
      bodyOf(second.operator.post('/operator/payments', { receipt })),
    ]);
    if (isResent) return;
    const pays =
      order.status === 'pending' || (order.status === 'failed' && order.qty <= roomIn(day));
    day.seen.add(`${order.status} ${pays ? 'paid' : 'due'}`);
    if (!pays) order.due += order.qty * PRICE;
    else Object.assign(order, { status: 'paid', tickets });
    if (pays) assert.equal(tickets.length, order.qty);
  },

  async cancel(day, a) {
    const order = pick(day.orders, a);
    if (!order) return;
    await twice(order.guest.token, (caller) =>
      bodyOf(caller.post(`/orders/${order.id}/payment`, { outcome: 'cancelled' })),
    );
    if (order.status === 'pending') order.status = 'failed';
  },

  async wait(day) {
    day.minute += WAIT_MINUTES;
    await setClocks(day);
    for (const order of day.orders) {
      if (order.status !== 'pending' || day.minute - order.since < 15) continue;
      order.status = 'failed';
      day.seen.add('lapsed');
    }
  },

  async refund(day, a, b) {
    const order = pick(
      day.orders.filter(({ tickets }) => tickets.length > 0),
      a,
    );
    if (!order) return;
    const chosen = b % 3 === 0 ? order.tickets : [pick(order.tickets, b)];
    const body = chosen === order.tickets ? {} : { ticketIds: [chosen[0].id] };
    await twice(OPERATOR_KEY, (caller) =>
      bodyOf(caller.post(`/operator/orders/${order.id}/refund`, body)),
    );
    for (const ticket of chosen) ticket.refunded = true;
    if (order.tickets.every(({ refunded }) => refunded)) order.status = 'refunded';
  },

  async scan(day, a) {
    const ticket = pick(
      day.orders.flatMap(({ tickets }) => tickets),
      a,
    );
    if (!ticket) return;
    const scan = { qrPayload: ticket.qrPayload, gate: 'North', scanId: randomUUID() };
    const replies = await twice(OPERATOR_KEY, (caller) =>
      bodyOf(caller.post('/operator/scans', scan)),
    );
    const expected = (ticket.refunded && 'refunded') || (ticket.used ? 'alreadyUsed' : 'admitted');
    for (const { result } of replies) assert.equal(result, expected);
    ticket.used ||= expected === 'admitted';
    day.seen.add(expected);
  },
};

async function assertSameAsModel({ orders, visitDate }) {
  const ofTheDay = async (path) =>
    (await Promise.all(guests.map((guest) => bodyOf(guest.get(path)))))
      .flat()
      .filter((record) => record.visitDate === visitDate);
  const [stored, tickets] = [await ofTheDay('/orders'), await ofTheDay('/tickets')];
  assert.equal(stored.length, orders.length);
  for (const order of orders) {
    const { status, refundDueMinor, refunds } = stored.find(({ id }) => id === order.id);
    const refunded = order.tickets.filter((ticket) => ticket.refunded).length * PRICE;
    assert.deepEqual(
      [status, refundDueMinor, sum(refunds.map(({ amountMinor }) => amountMinor))],
      [order.status, order.due, refunded],
    );
    assert.deepEqual(
      tickets.filter(({ orderId }) => orderId === order.id).map((each) => [each.id, each.status]),
      order.tickets.map((each) => [
        each.id,
        (each.refunded && 'refunded') || (each.used ? 'used' : 'valid'),
      ]),
    );
  }
}

test('after any history every paid order has exactly its tickets, and no day is oversold', async () => {
  const names = fc.constantFrom('order', 'order', 'pay', ...Object.keys(STEPS));
  const history = fc.array(fc.tuple(names, fc.nat(99), fc.nat(99)), {
    minLength: 25,
    maxLength: 40,
  });
  const seen = new Set();
  const property = fc.asyncProperty(history, async (steps) => {
    const day = { visitDate: nextDate(), minute: 0, orders: [], seen };
    await setClocks(day);
    for (const [name, a, b] of steps) await STEPS[name](day, a, b);
    await assertSameAsModel(day);
    assertBalanced(await readLedger(first.env.MONGO_URL), CAPACITY);
  });
  await fc.assert(property, { seed: 20270710, numRuns: 20, endOnFailure: true });

  const outcomes = ['pending paid', 'failed paid', 'failed due', 'paid due', 'refunded due'];
  const others = ['sold out', 'lapsed', 'admitted', 'alreadyUsed', 'refunded'];
  assert.deepEqual([...seen].sort(), [...outcomes, ...others].sort(), 'the histories miss a case');
});
