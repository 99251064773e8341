import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { after, test } from 'node:test';

import { DEMO_ACCOUNTS } from '../demo/accounts.js';
import { replicaSetUrl, startReplicaSet } from '../demo/mongod.js';
import { importFolder } from '../lib/importFolder.js';
import { callerAt, PASSWORD } from './support/client.js';
import { scratchDir } from './support/database.js';
import { buyLive, liveSettings, spawnLive } from './support/live.js';
import { bodyOf, refused, scanAtGate } from './support/sales.js';
import { spawnServer } from './support/servers.js';
import { until } from './support/until.js';

const FORBID_DEMO = { NODE_OPTIONS: `--import ${import.meta.resolve('./support/forbidDemo.js')}` };

const dir = scratchDir();
let mongod = await startReplicaSet({ dir });
const settings = {
  ...liveSettings(),
  MONGO_URL: `${replicaSetUrl([mongod.port], 'park')}&serverSelectionTimeoutMS=3000`,
};
const [direct, proxied] = await Promise.all([
  spawnLive({ ...settings, ...FORBID_DEMO }),
  spawnLive({ ...settings, TRUST_PROXY: '1' }),
]);
after(() => Promise.all([direct.kill('SIGKILL'), proxied.kill('SIGKILL'), mongod.stop('SIGKILL')]));

test('it refuses to start without its settings, and names each one', async () => {
  const needed = ['MONGO_URL', 'JWT_SECRET', 'TICKET_KEYS', 'PAYMENT_PUBLIC_KEY'];
  const unset = Object.fromEntries(needed.map((name) => [name, '']));
  const named = new RegExp(needed.map((name) => `${name}: is not set`).join('\\s+'));
  await assert.rejects(spawnLive(unset), named);
});

test('it says what is wrong with a malformed setting, in its own words', async () => {
  const [id, key] = settings.TICKET_KEYS.split(':');
  const malformed = {
    TICKET_KEYS: `${id}:${key.slice(0, 20)}`,
    PAYMENT_PUBLIC_KEY: settings.PAYMENT_PUBLIC_KEY.split('\n')[0],
    TRUST_PROXY: 'true',
    LOG_LEVEL: 'loud',
  };
  const { message } = await spawnServer({ ...settings, ...malformed }, ['serve']).catch((e) => e);
  assert.match(message, /TICKET_KEYS: key 1 is damaged/);
  assert.match(message, /PAYMENT_PUBLIC_KEY: is not a key in PEM/);
  assert.match(message, /TRUST_PROXY: is the number of proxies/);
  assert.match(message, /LOG_LEVEL: is not one of .*warn/);
  assert.doesNotMatch(message, /routines|^\s+at /m);
});

test('the demo refuses a live database', async () => {
  await assert.rejects(spawnServer(settings), /This is a live database/);
});

test('it runs with demo code forbidden, as the demo cannot', async () => {
  await direct.visitor.get('/health').expect(200, { status: 'ok' });
  await assert.rejects(spawnServer({ ...settings, ...FORBID_DEMO }), /Demo code was imported/);
});

test("it has none of the demo's accounts, routes or clock", async () => {
  for (const account of DEMO_ACCOUNTS) {
    await refused(direct.visitor.post('/auth/login', account), 401, 'wrongCredentials');
  }
  const demoRoutes = await importFolder(import.meta.resolve('../demo/routes/'));
  assert.ok(demoRoutes.length > 0);
  for (const { call } of demoRoutes) {
    const [method, path] = call.split(' ');
    await refused(direct.visitor[method.toLowerCase()](path), 404, 'notFound');
  }
  const before = Date.now();
  const { demo, now } = await bodyOf(direct.visitor.get('/park'));
  assert.equal(demo, false);
  assert.ok(before <= Date.parse(now) && Date.parse(now) <= Date.now(), 'DEMO_NOW is ignored');
});

test('two processes share their guests and tickets', async () => {
  const { token } = await direct.newGuest();
  const { qrPayload } = await buyLive(proxied, callerAt(proxied.url, token));
  assert.equal((await scanAtGate(direct.operator, qrPayload)).result, 'admitted');
  assert.equal((await scanAtGate(proxied.operator, qrPayload)).result, 'alreadyUsed');
});

test('every kind of reply carries the security headers', async () => {
  for (const path of ['/api/park', '/api/places', '/api/tickets', '/api/nothing', '/park/x', '/']) {
    const { headers, body } = await fetch(direct.url + path);
    await body.cancel();
    const policy = headers.get('content-security-policy');
    assert.match(policy, /default-src 'self'.*frame-ancestors 'none'/, path);
    assert.doesNotMatch(policy, /script-src|unsafe-eval/);
    assert.match(headers.get('strict-transport-security'), /max-age=\d{8}/);
    assert.equal(headers.get('x-content-type-options'), 'nosniff');
    assert.equal(headers.get('referrer-policy'), 'no-referrer');
    assert.equal(headers.get('x-powered-by'), null);
    assert.equal(headers.get('access-control-allow-origin'), null);
  }
});

test('only the proxies that TRUST_PROXY counts may name a caller', async () => {
  /** How many of its calls each address has left, after it, compared with the first one. */
  async function callsLeft(server, addresses) {
    const left = [];
    for (const address of addresses) {
      const reply = await server.visitor.post('/auth/login', {}).set('X-Forwarded-For', address);
      left.push(Number(reply.headers['ratelimit-remaining']));
    }
    return left.map((count) => count - left[0]);
  }
  const addresses = ['192.0.2.1', '192.0.2.2', '192.0.2.3, 192.0.2.1'];
  assert.deepEqual(await callsLeft(proxied, addresses), [0, 0, -1]);
  assert.deepEqual(await callsLeft(direct, addresses), [0, -1, -2]);
  await until(() => direct.output().includes('Set TRUST_PROXY'));
  assert.doesNotMatch(proxied.output(), /Set TRUST_PROXY/);
});

test('on SIGTERM it takes no new call, finishes the one in flight and exits 0', async () => {
  const { email } = await proxied.newGuest();
  const signIn = request(`${proxied.url}/api/auth/login`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', Expect: '100-continue' },
  });
  await once(signIn, 'continue');

  const exited = proxied.kill('SIGTERM');
  const isRefused = (error) => error.message.includes('ECONNREFUSED');
  await until(() => proxied.visitor.get('/health').then(() => false, isRefused));
  signIn.end(JSON.stringify({ email, password: PASSWORD }));

  const [reply] = await once(signIn, 'response');
  assert.equal((await json(reply)).user.email, email);
  assert.deepEqual(await exited, [0, null]);
});

const healthBecomes = (status) =>
  until(async () => (await direct.visitor.get('/health')).status === status);

test('health notices a database that has frozen', async () => {
  process.kill(mongod.pid, 'SIGSTOP');
  const health = await direct.visitor.get('/health');
  process.kill(mongod.pid, 'SIGCONT');
  await refused(health, 503, 'unavailable');
  await healthBecomes(200);
});

test('with its database away it says so, still serves the guide, and recovers', async () => {
  const guest = await direct.newGuest();
  await mongod.stop('SIGKILL');
  await refused(direct.visitor.get('/health'), 503, 'unavailable');
  await refused(guest.get('/tickets'), 503, 'unavailable');
  for (const path of ['/park', '/places', '/wait-times']) await guest.get(path).expect(200);

  mongod = await startReplicaSet({ dir, port: mongod.port });
  await healthBecomes(200);
  await guest.get('/tickets').expect(200, []);
});

test('it stops cleanly while its database is away', async () => {
  await mongod.stop('SIGKILL');
  await healthBecomes(503);
  assert.deepEqual(await direct.kill('SIGTERM'), [0, null]);
});
