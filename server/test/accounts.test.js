import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { callerAt, PASSWORD } from './support/client.js';
import { startTestServer } from './support/servers.js';

const server = await startTestServer();
after(() => server.stop());
const { visitor } = server;

test('an address ignores case and stray spaces', async () => {
  const guest = await server.newGuest({ email: ' Ada@Example.com ' });
  const reply = await visitor.post('/auth/login', { email: 'ADA@example.COM', password: PASSWORD });
  assert.equal(reply.body.user.id, guest.user.id);
  const again = { email: 'ada@example.com', password: PASSWORD, displayName: 'Ada' };
  await visitor.post('/auth/register', again).expect(409);
});

test('a wrong password and an unknown address get the same reply', async () => {
  const { email } = await server.newGuest();
  const wrong = await visitor.post('/auth/login', { email, password: 'not this one' }).expect(401);
  const unknown = { email: 'nobody@example.com', password: 'not this one' };
  await visitor.post('/auth/login', unknown).expect(401, wrong.body);
});

test('signing out revokes that token alone', async () => {
  const guest = await server.newGuest();
  const other = await visitor.post('/auth/login', { email: guest.email, password: PASSWORD });
  await guest.post('/auth/logout').expect(204);
  await guest.get('/me').expect(401);
  await callerAt(server.url, other.body.token).get('/me').expect(200);
});

test('malformed, oversized and mistyped bodies get a clear refusal', async () => {
  const send = (text) => visitor.post('/auth/login').type('json').send(text);
  assert.equal((await send('{"email":').expect(400)).body.code, 'malformedJson');
  assert.equal((await send(`"${'x'.repeat(100_000)}"`).expect(413)).body.code, 'tooLarge');
  assert.equal((await send('{"email":{"$ne":1},"password":"x"}').expect(400)).body.field, 'email');
});
