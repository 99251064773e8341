import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';

import { parse } from 'csv-parse/sync';

import { parkFolder } from '../../park/test/support/parks.js';
import { assertBalanced, readLedger } from './support/ledger.js';
import {
  atOnce,
  basket,
  bodyOf,
  buy,
  callerWithScope,
  payFor,
  placeOrder,
  refused,
  scanAtGate,
} from './support/sales.js';
import { startTestServer, TEST_NOW } from './support/servers.js';

const CAPACITY = 20;
const products = [
  { id: 'day', name: 'Day ticket', priceMinor: 4950, maxPerOrder: 20 },
  { id: 'odd', name: '=1+1, "入園券"', priceMinor: 1000, maxPerOrder: 5 },
];
const server = await startTestServer({
  PARK_DIR: parkFolder({ products, dailyCapacity: CAPACITY }),
});
after(() => server.stop());
const { operator } = server;
const desk = await callerWithScope(server, 'support');

let guest;
beforeEach(async () => {
  await server.setClock(TEST_NOW);
  guest = await server.newGuest({ displayName: 'Ada Lovelace' });
});

const find = (q) => bodyOf(desk.get('/operator/orders').query({ q }));
const refund = (id, body) => desk.post(`/operator/orders/${id}/refund`, body);
const audit = (query) => bodyOf(desk.get('/operator/audit').query(query));

test('a key opens the calls of its scope and no others', async () => {
  const routes = server.routes.filter(({ call }) => call.includes(' /operator/'));
  const send = (caller, call) => {
    const [method, path] = call.split(' ');
    return caller[method.toLowerCase()](path);
  };
  for (const { call } of routes) await refused(send(guest, call), 401, 'keyRequired');
  for (const scope of ['gate', 'waits', 'camera', 'payments', 'support']) {
    const caller = await callerWithScope(server, scope);
    for (const { call, access } of routes) {
      const { status } = await send(caller, call);
      assert.ok(status < 500 && (status === 403) !== access.includes(scope), `${scope}: ${call}`);
    }
    await refused(caller.get('/operator/keys'), 403, 'wrongScope');
    const mayRefund = (await caller.post('/operator/orders/none/refund')).status !== 403;
    assert.equal(mayRefund, scope === 'support');
  }
  await refused(operator.post('/operator/keys', { name: 'Mine', scope: 'admin' }), 400, 'invalid');
});

test('a revoked key stops at once, and a secret is shown only when it is made', async () => {
  const gate = await callerWithScope(server, 'gate');
  await gate.get('/operator/gate-pack').expect(200);
  await atOnce(2, () => operator.delete(`/operator/keys/${gate.id}`).expect(200));
  await refused(gate.get('/operator/gate-pack'), 401, 'keyRequired');
  await refused(operator.delete('/operator/keys/none'), 404, 'notFound');

  const keys = await bodyOf(operator.get('/operator/keys'));
  assert.ok(keys.find(({ id }) => id === gate.id).revokedAt);
  const entries = await audit({ subject: gate.id });
  assert.deepEqual(
    entries.map(({ action }) => action),
    ['key.revoke', 'key.create'],
  );
  assert.ok(!JSON.stringify([keys, entries]).includes(gate.key));
});

test('an order is found by whatever the guest can show', async () => {
  const order = await buy(guest);
  const [found] = await find(order.id);
  assert.deepEqual([found.email, found.tickets], [guest.email, order.tickets]);
  const [{ qrPayload, shortCode }] = order.tickets;
  const spoken = order.reference.toLowerCase().replaceAll('-', ' ');
  const address = ` ${guest.email.toUpperCase()} `;
  for (const text of [spoken, address, shortCode, qrPayload, found.charges[0].chargeId]) {
    assert.deepEqual(await find(text), [found]);
  }
  for (const text of ['.*', '000-000-000', 'nobody@example.com'])
    assert.deepEqual(await find(text), []);
  await refused(desk.get('/operator/orders'), 400, 'invalid');
});

test('refunding a ticket frees its place once, and refunding the rest ends the order', async () => {
  const visitDate = '2027-07-20';
  const order = await buy(guest, { visitDate, qty: CAPACITY });
  const [{ id, qrPayload }] = order.tickets;
  await atOnce(5, () => refund(order.reference, { ticketIds: [id, id] }).expect(200));
  const part = await bodyOf(guest.get(`/orders/${order.id}`));
  assert.equal(part.status, 'paid');
  assert.deepEqual(
    part.refunds.map((each) => [each.amountMinor, each.ticketIds]),
    [[4950, [id]]],
  );
  assert.equal((await scanAtGate(operator, qrPayload)).result, 'refunded');
  const { left } = await refused(
    guest.post('/orders', basket({ visitDate, qty: 2 })),
    409,
    'soldOut',
  );
  assert.equal(left, 1);

  const [whole] = await atOnce(2, () => bodyOf(refund(order.id)));
  assert.equal(whole.status, 'refunded');
  assert.deepEqual(
    whole.refunds.map(({ amountMinor }) => amountMinor),
    [4950, 19 * 4950],
  );
  assert.ok(whole.tickets.every(({ status }) => status === 'refunded'));
  const entries = await audit({ subject: order.id });
  assert.deepEqual(
    entries.map(({ actor, keyId }) => [actor, keyId]),
    Array(2).fill([desk.name, desk.id]),
  );
  assertBalanced(await readLedger(server.env.MONGO_URL), CAPACITY);
});

test('a scan and a refund that race leave the count right', async () => {
  const order = await buy(guest, { qty: 8 });
  const scans = atOnce(8, (at) => scanAtGate(operator, order.tickets[at].qrPayload));
  await refund(order.id).expect(200);
  for (const { result } of await scans) assert.match(result, /admitted|refunded/);
  assertBalanced(await readLedger(server.env.MONGO_URL), CAPACITY);
});

test('a mistaken refund is refused, and never widens to the whole order', async () => {
  const [order, other] = await atOnce(2, () => buy(guest));
  const { id } = order.tickets[0];
  await refused(refund(order.id, { ticketIds: [] }), 400, 'invalid');
  await refused(refund(order.id, { ticketId: id }), 400, 'invalid');
  await refused(refund(order.id).type('form').send(`{"ticketIds":["${id}"]}`), 415, 'notJson');
  await refused(refund(order.id, { ticketIds: [id, other.tickets[0].id] }), 404, 'notFound');
  await refused(refund((await placeOrder(guest)).id), 409, 'notPaid');
  await refused(refund('none'), 404, 'notFound');
  await guest.get(`/tickets/${id}`).expect(200, order.tickets[0]);
  assert.deepEqual(await audit({ subject: order.id }), []);
});

test('a reissued ticket keeps its id, and only its new codes work', async () => {
  const order = await buy(guest);
  const [leaked] = order.tickets;
  const reissue = (text) => desk.post(`/operator/tickets/${text}/reissue`);
  const fresh = await bodyOf(reissue(leaked.shortCode));
  await guest.get(`/tickets/${leaked.id}`).expect(200, fresh);
  for (const code of [leaked.qrPayload, leaked.shortCode]) {
    assert.equal((await scanAtGate(operator, code)).result, 'invalid');
  }
  assert.equal((await scanAtGate(operator, fresh.qrPayload)).result, 'admitted');
  const again = await bodyOf(reissue(leaked.id));
  assert.equal((await scanAtGate(operator, again.qrPayload)).result, 'alreadyUsed');
  await refund(order.id).expect(200);
  await refused(reissue(leaked.id), 409, 'ticketNotValid');
});

test('the export lists money by the park day on which it moved, as safe text', async () => {
  await server.setClock('2027-08-01T00:30:00+01:00');
  const lines = [
    { productId: 'day', qty: 2 },
    { productId: 'odd', qty: 1 },
  ];
  const order = await buy(guest, { visitDate: '2027-08-05', lines });
  await placeOrder(guest, { visitDate: '2027-08-05' });
  await server.setClock('2027-08-01T23:30:00+01:00');
  await payFor(guest, order);
  await server.setClock('2027-08-02T00:30:00+01:00');
  await refund(order.id, { ticketIds: [order.tickets[0].id] }).expect(200);

  async function exported(query) {
    const reply = await desk.get('/operator/sales.csv').query(query).expect('Content-Type', /csv/);
    assert.match(reply.text, /date,time,type/);
    const rows = parse(reply.text, { bom: true, columns: true });
    return rows.map((row) => [row.time, row.type, row.product, row.quantity, row.amount]);
  }
  const firstDay = [
    ['00:30', 'sale', 'Day ticket', '2', '99'],
    ['00:30', 'sale', `'${products[1].name}`, '1', '10'],
    ['23:30', 'unused charge', '', '', '109'],
  ];
  const secondDay = [['00:30', 'refund', '', '-1', '-49.5']];
  assert.deepEqual(await exported({ from: '2027-08-01', to: '2027-08-01' }), firstDay);
  assert.deepEqual(await exported({ from: '2027-08-02' }), secondDay);
  assert.deepEqual((await exported({})).slice(-4), [...firstDay, ...secondDay]);
  assert.deepEqual(await exported({ to: '2027-01-01' }), []);
  await refused(desk.get('/operator/sales.csv?from=2027-08-02&to=2027-08-01'), 400, 'invalid');
});

test('the audit log pages without gaps, and names no guest', async () => {
  const resetCode = () => bodyOf(desk.post('/operator/reset-codes', { email: guest.email }));
  const [{ code }] = await atOnce(5, resetCode);
  const all = await audit({ limit: 1000 });
  assert.doesNotMatch(JSON.stringify(all), new RegExp(`Lovelace|@example|${code}`));
  const paged = await audit({ limit: 2 });
  while (paged.length < all.length)
    paged.push(...(await audit({ limit: 2, before: paged.at(-1).id })));
  assert.deepEqual(paged, all);
});
