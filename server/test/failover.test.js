import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { isDatabaseAway } from '../database.js';
import { replicaSetUrl, withAdmin } from '../demo/mongod.js';
import { startThreeNodes, withDatabase } from './support/database.js';
import { assertBalanced, readLedger } from './support/ledger.js';
import { liveSettings, spawnLive, todayAt } from './support/live.js';
import { payloadsOf, startRush } from './support/rush.js';
import { atOnce, bodyOf, placeOrder } from './support/sales.js';
import { until } from './support/until.js';

const nodes = await startThreeNodes();
const tell = ({ port }, command) => withAdmin(port, (admin) => admin.command(command));

/** Waits for one primary and two secondaries. */
const roles = () =>
  until(async () => {
    const states = await Promise.all(nodes.map((node) => tell(node, { hello: 1 })));
    const primary = nodes.find((_, at) => states[at].isWritablePrimary);
    const secondaries = nodes.filter((_, at) => states[at].secondary);
    return primary && secondaries.length === 2 && { primary, secondaries };
  });

await roles();
const ports = nodes.map(({ port }) => port);
const settings = liveSettings();
const urlOf = (database) => replicaSetUrl(ports, database);
const servers = await atOnce(2, () => spawnLive({ ...settings, MONGO_URL: urlOf('park') }));
after(() =>
  Promise.all([
    ...servers.map((server) => server.kill('SIGKILL')),
    ...nodes.map((node) => node.stop('SIGKILL')),
  ]),
);

test('an order that only the primary holds is shown to nobody', async () => {
  const guest = await servers[0].newGuest();
  const visitDate = await todayAt(servers[0]);
  const { secondaries } = await roles();
  await Promise.all(secondaries.map((node) => tell(node, { fsync: 1, lock: true })));

  const ordering = placeOrder(guest, { visitDate });
  await withDatabase(urlOf('park'), (db) => until(() => db.collection('orders').findOne()));
  const early = await bodyOf(guest.get('/orders'));
  await Promise.all(secondaries.map((node) => tell(node, { fsyncUnlock: 1 })));

  assert.deepEqual(early, []);
  const order = await ordering;
  assert.deepEqual(await bodyOf(guest.get('/orders')), [order]);
});

test('a write that meets a change of primary, and that the driver cannot repeat, counts as away', async () => {
  const [{ port }] = (await roles()).secondaries;
  const failureOf = (work) =>
    withDatabase(`mongodb://127.0.0.1:${port}/park?directConnection=true`, work).catch((e) => e);
  assert.ok(isDatabaseAway(await failureOf((db) => db.collection('orders').deleteMany({ n: 1 }))));
  assert.ok(!isDatabaseAway(await failureOf((db) => db.command({ nonsense: 1 }))));
});

test('killing the primary during a sale loses no acknowledged order, and selling resumes', async (t) => {
  const rush = await startRush(t, servers);
  await rush.goesOn();
  const { primary } = await roles();
  const killedAt = performance.now();
  await primary.stop('SIGKILL');
  await rush.goesOn();
  t.diagnostic(`Selling again ${Math.round(performance.now() - killedAt)} ms after the kill`);
  await rush.stop();

  const ledger = await readLedger(urlOf('park'));
  assertBalanced(ledger, Infinity);
  const acknowledged = rush.paid.flatMap(({ tickets }) => tickets);
  assert.deepEqual(payloadsOf(ledger.tickets), payloadsOf(acknowledged));
  assert.equal(acknowledged.length, rush.paid.length * 2);
  const rushed = ledger.orders.filter(({ places }) => places === 2);
  assert.equal(rushed.length, rush.paid.length, 'no order was doubled');
  for (const server of servers) await server.visitor.get('/health').expect(200);
});
