import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';

import { parkFolder } from '../../park/test/support/parks.js';
import { callerAt, PASSWORD } from './support/client.js';
import { atOnce, bodyOf, refused } from './support/sales.js';
import { startTestServer } from './support/servers.js';

const server = await startTestServer({ PARK_DIR: parkFolder() });
after(server.stop);

let guest;
beforeEach(async () => {
  guest = await server.newGuest();
});

const edit = (changes) => guest.patch('/me', changes);
const signIn = (email) => server.visitor.post('/auth/login', { email, password: PASSWORD });
const assertUnchanged = async () => assert.deepEqual(await bodyOf(guest.get('/me')), guest.user);

test('a change touches only the fields that it names', async () => {
  assert.deepEqual(await bodyOf(edit({})), guest.user);
  await edit({ displayName: '  $Zoë 山田 ' }).expect(200);
  const reply = await bodyOf(edit({ notifyNews: true, notifyVq: false }));
  const expected = { ...guest.user, displayName: '$Zoë 山田', notifyNews: true, notifyVq: false };
  assert.deepEqual(reply, expected);
  assert.deepEqual(await bodyOf(guest.get('/me')), expected);
});

test('bad values are refused by field, and other fields cannot be set', async () => {
  await server.visitor.patch('/me', { displayName: 'Nobody' }).expect(401);
  for (const [field, value] of [
    ['displayName', ' '],
    ['displayName', 'x'.repeat(61)],
    ['email', 'not an address'],
    ['notifyNews', 'yes'],
    ['pushToken', { $ne: null }],
  ]) {
    assert.equal((await refused(edit({ [field]: value }), 400, 'invalid')).field, field);
  }
  await edit({ id: 'other', passwordHash: 'x', createdAt: '2000-01-01T00:00:00Z' }).expect(200);
  await assertUnchanged();
  await signIn(guest.email).expect(200);
});

test('a new email needs the current password, and a refusal changes nothing', async () => {
  const changes = { email: `new.${guest.email}`, displayName: 'New Name' };
  await refused(edit(changes), 400, 'passwordRequired');
  await refused(edit({ ...changes, currentPassword: 'not this one' }), 403, 'wrongPassword');
  const { email } = await server.newGuest();
  await refused(edit({ ...changes, email, currentPassword: PASSWORD }), 409, 'emailTaken');
  await assertUnchanged();

  await edit({ ...changes, currentPassword: PASSWORD }).expect(200);
  await signIn(guest.email).expect(401);
  assert.equal((await bodyOf(signIn(changes.email))).user.displayName, 'New Name');
});

test('the same email in other letters needs no password', async () => {
  await edit({ email: guest.email.toUpperCase() }).expect(200);
  await assertUnchanged();
});

test('a new email ends a reset code that was issued for the old one', async () => {
  const issued = server.operator.post('/operator/reset-codes', { email: guest.email });
  const { code } = await bodyOf(issued);
  const email = `new.${guest.email}`;
  await edit({ email, currentPassword: PASSWORD }).expect(200);
  const reset = server.visitor.post('/auth/reset', { email, code, newPassword: 'battery staple' });
  await refused(reset, 400, 'wrongCode');
});

test('guessing the password through an email change is limited', async () => {
  const guess = (currentPassword) => edit({ email: `new.${guest.email}`, currentPassword });
  await atOnce(10, (index) => guess(`guess ${index}`));
  await refused(guess(PASSWORD), 429, 'tooManyAttempts');
});

test('a push token belongs to the device that sent it, until it is cleared', async () => {
  const tablet = callerAt(server.url, (await bodyOf(signIn(guest.email))).token);
  assert.equal((await bodyOf(edit({ pushToken: 'phone-token' }))).pushToken, 'phone-token');
  assert.equal((await bodyOf(edit({ notifyNews: false }))).pushToken, 'phone-token');
  assert.equal((await bodyOf(tablet.get('/me'))).pushToken, null);
  await edit({ pushToken: null }).expect(200);
  await assertUnchanged();
});
