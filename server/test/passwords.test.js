import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';

import autocannon from 'autocannon';

import { parkFolder } from '../../park/test/support/parks.js';
import { FailedAttempts } from '../models/FailedAttempts.js';
import { callerAt, PASSWORD } from './support/client.js';
import { atOnce, bodyOf, refused } from './support/sales.js';
import { spawnServer, startTestServer, TEST_NOW } from './support/servers.js';

const NEW_PASSWORD = 'battery staple';

const server = await startTestServer({ PARK_DIR: parkFolder() });
const twin = await spawnServer({ ...server.env, TRUST_PROXY: '1' });
after(() => twin.stop().finally(server.stop));
const { visitor, operator } = server;

let guest;
beforeEach(async () => {
  await server.setClock(TEST_NOW);
  guest = await server.newGuest();
});

const signIn = (password, { email = guest.email, at = server } = {}) =>
  at.visitor.post('/auth/login', { email, password });
const change = (currentPassword, newPassword = NEW_PASSWORD) =>
  guest.post('/auth/password', { currentPassword, newPassword });
const newCode = async () =>
  (await bodyOf(operator.post('/operator/reset-codes', { email: guest.email }))).code;
const reset = (code, email = guest.email) =>
  visitor.post('/auth/reset', { email, code, newPassword: NEW_PASSWORD });

test('changing the password signs other devices out, and ends any reset code', async () => {
  const tablet = callerAt(twin.url, (await bodyOf(signIn(PASSWORD))).token);
  const code = await newCode();
  await refused(change('not this one'), 403, 'wrongPassword');
  await refused(change(PASSWORD, 'short'), 400, 'invalid');
  await tablet.get('/me').expect(200);

  await change(PASSWORD).expect(204);
  await guest.get('/me').expect(200);
  await tablet.get('/me').expect(401);
  await signIn(PASSWORD).expect(401);
  await signIn(NEW_PASSWORD).expect(200);
  await refused(reset(code), 400, 'wrongCode');
});

test('a sign-in that overlaps a password change keeps no session', async () => {
  const changing = change(PASSWORD)
    .expect(204)
    .then(() => null);
  const attempts = await atOnce(8, () => signIn(PASSWORD));
  await changing;
  for (const { body } of attempts) await callerAt(server.url, body.token).get('/me').expect(401);
});

test('a reset code works once, for its own account, and signs every other device out', async () => {
  const replaced = await newCode();
  const code = await newCode();
  const wrong = await refused(reset(replaced), 400, 'wrongCode');
  await reset(code, (await server.newGuest()).email).expect(400, wrong);
  await reset(code, 'nobody@example.com').expect(400, wrong);

  const replies = await atOnce(3, () => reset(code.toLowerCase().replace('-', ' ')));
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 400, 400]);
  const { token } = replies.find(({ ok }) => ok).body;
  await callerAt(server.url, token).get('/me').expect(200, guest.user);
  await guest.get('/me').expect(401);
  await signIn(NEW_PASSWORD).expect(200);
});

test('a reset code lasts an hour, and cannot be guessed at', async () => {
  const expired = await newCode();
  await server.setClock('2027-07-10T11:01:00Z');
  await refused(reset(expired), 400, 'wrongCode');

  const code = await newCode();
  await atOnce(10, () => reset('00000-00000'));
  await refused(reset(code), 429, 'tooManyAttempts');
  await reset(await newCode()).expect(200);
});

test('ten wrong passwords, on any process, pause sign-in for that address alone', async () => {
  for (const email of [guest.email, 'unknown@example.com']) {
    await atOnce(10, (count) =>
      signIn('guess', { email, at: count % 2 ? twin : server }).expect(401),
    );
    await refused(signIn(PASSWORD, { email }), 429, 'tooManyAttempts');
    await refused(signIn(PASSWORD, { email, at: twin }), 429, 'tooManyAttempts');
  }
  await refused(change(PASSWORD), 429, 'tooManyAttempts');
  await guest.get('/me').expect(200);
  await signIn(PASSWORD, { email: (await server.newGuest()).email }).expect(200);
  assert.doesNotMatch(JSON.stringify(await FailedAttempts.find().lean()), /example/);

  await server.setClock('2027-07-10T10:25:00Z');
  await signIn('guess').expect(401);
  await signIn(PASSWORD).expect(200);
});

test('guesses sent together are cut off too, and a reset code lets the owner back in', async () => {
  const replies = await atOnce(40, () => signIn('guess'));
  assert.ok(replies.some(({ status }) => status === 429));
  await reset(await newCode()).expect(200);
  await atOnce(12, () => signIn(NEW_PASSWORD).expect(200));
});

test("one network address gets a park's worth of attempts, and then no more", async () => {
  const wifi = { 'X-Forwarded-For': '192.0.2.7' };
  const flood = { url: `${twin.url}/api/auth/login`, method: 'POST', headers: wifi, timeout: 120 };
  const { statusCodeStats } = await autocannon({ ...flood, amount: 10_000 });
  assert.deepEqual(statusCodeStats, { 400: { count: 10_000 } });
  await refused(signIn(PASSWORD, { at: twin }).set(wifi), 429, 'tooManyAttempts');
  await signIn(PASSWORD, { at: twin }).expect(200);
});
