import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';

import { parkFolder } from '../../park/test/support/parks.js';
import { replicaSetUrl, startReplicaSet } from '../demo/mongod.js';
import { callerAt } from './support/client.js';
import { scratchDir } from './support/database.js';
import { assertBalanced, readLedger } from './support/ledger.js';
import { atOnce, basket } from './support/sales.js';
import { spawnServer } from './support/servers.js';

const CAPACITY = 800;
const BUYERS = 16;
const RESUME_MS = 10_000;

/** Buyers who act as the app does: they repeat a call that got no answer, on either process. */
function startSale(guests, servers) {
  const events = new EventEmitter();
  const sale = { paid: [], lostReplies: 0, abandoned: false };

  async function post(guest, path, body, key = '-') {
    while (!sale.abandoned) {
      const { url } = servers[Math.floor(Math.random() * servers.length)];
      const call = callerAt(url, guest.token).post(path, body).set('Idempotency-Key', key);
      const reply = await call.catch(() => null);
      if (reply?.status < 500) return reply.body;
      sale.lostReplies += 1;
      await sleep(50);
    }
    throw new Error('The test is over.');
  }

  async function buyUntilSoldOut(guest) {
    for (;;) {
      const began = performance.now();
      const order = await post(guest, '/orders', basket({ qty: 2 }), randomUUID());
      if (order.code === 'soldOut') return;
      const { receipt } = await post(guest, '/demo/receipts', { orderId: order.id });
      const paid = await post(guest, `/orders/${order.id}/payment`, { outcome: 'paid', receipt });
      assert.equal(paid.tickets?.length, 2, JSON.stringify(paid));
      sale.paid.push(paid);
      events.emit('paid', began);
    }
  }

  sale.done = Promise.all(guests.map(buyUntilSoldOut));
  /** Waits for `count` whole purchases that begin from now on. */
  sale.sells = async (count) => {
    const from = performance.now();
    const ended = sale.done.then(() => assert.fail('The sale ended too soon.'));
    for (let sold = 0; sold < count;) {
      const [began] = await Promise.race([once(events, 'paid'), ended]);
      if (began > from) sold += 1;
    }
  };
  return sale;
}

test('SIGKILL during a sale loses no ticket, doubles none and leaks no place', async (t) => {
  const dir = scratchDir();
  let mongod = await startReplicaSet({ dir });
  const servers = [];
  t.after(() =>
    Promise.all([...servers.map((each) => each.kill('SIGKILL')), mongod.stop('SIGKILL')]),
  );
  const MONGO_URL = replicaSetUrl([mongod.port], 'crash');
  servers.push(await spawnServer({ MONGO_URL, PARK_DIR: parkFolder({ dailyCapacity: CAPACITY }) }));
  const { env } = servers[0];
  servers.push(await spawnServer(env));
  const sale = startSale(await atOnce(BUYERS, () => servers[0].newGuest()), servers);
  t.after(() => (sale.abandoned = true));

  /** Kills, and counts from when a server and its database are both there to sell. */
  async function crash(label, kill, revive = () => {}) {
    await sale.sells(20);
    const killed = performance.now();
    await kill();
    await revive();
    const revived = performance.now();
    await sale.sells(1);
    t.diagnostic(`${label}: selling ${Math.round(performance.now() - killed)} ms after the kill`);
    assert.ok(performance.now() - revived < RESUME_MS, `${label}: selling did not resume in time`);
  }
  const reviveMongod = async () => (mongod = await startReplicaSet({ dir, port: mongod.port }));
  const reviveServer = async (at) => (servers[at] = await spawnServer(env));

  // The survivor has to outwait any transaction that the dead process left open.
  await crash('one server', () => servers[0].kill('SIGKILL'));
  servers[0] = await spawnServer(env);
  await crash('mongod', () => mongod.stop('SIGKILL'), reviveMongod);
  await crash(
    'everything',
    () => Promise.all([mongod.stop('SIGKILL'), ...servers.map((each) => each.kill('SIGKILL'))]),
    () => reviveMongod().then(() => atOnce(2, reviveServer)),
  );
  await sale.done;

  const ledger = await readLedger(MONGO_URL);
  assertBalanced(ledger, CAPACITY);
  const acknowledged = sale.paid.flatMap(({ tickets }) =>
    tickets.map(({ qrPayload }) => qrPayload),
  );
  assert.deepEqual(ledger.tickets.map(({ qrPayload }) => qrPayload).sort(), acknowledged.sort());
  assert.equal(acknowledged.length, CAPACITY, 'every place was sold');
  assert.equal(ledger.orders.length, CAPACITY / 2, 'no order was doubled');
  assert.ok(sale.lostReplies > 0);
});
