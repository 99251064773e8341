import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import mongoose from 'mongoose';

import { parkFolder } from '../../park/test/support/parks.js';
import { runtime } from '../lib/runtime.js';
import { InboxMessage } from '../models/InboxMessage.js';
import { NewsHandOut } from '../models/NewsHandOut.js';
import { Session } from '../models/Session.js';
import { handOutNews } from '../services/newsHandOut.js';
import { pushSender } from '../services/pushSender.js';
import { callerAt } from './support/client.js';
import { newsItem, storeGuests, subscriber, titlesFor } from './support/news.js';
import { bodyOf } from './support/sales.js';
import { startTestServer } from './support/servers.js';
import { until } from './support/until.js';

const noon = (day) => `2027-07-${day}T12:00:00Z`;
const news = [
  newsItem('under-way', '2027-07-10T09:00:00Z'),
  { ...newsItem('fireworks', noon(11)), body: '🎆'.repeat(300) },
  newsItem('missed', noon(12)),
  newsItem('parade', noon(14)),
  newsItem('outage', noon(16)),
  newsItem('dead', noon(18)),
  newsItem('dated', '2027-07-20', '2027-07-20'),
  newsItem('yearly', '07-25', '07-26'),
];
const server = await startTestServer({ PARK_DIR: parkFolder({ news }) });
after(server.stop);

const tokenOf = async (device) => (await bodyOf(device.get('/me'))).pushToken;

async function secondDevice({ email, password }, pushToken) {
  const { token } = await bodyOf(server.visitor.post('/auth/login', { email, password }));
  const device = callerAt(server.url, token);
  await bodyOf(device.patch('/me', { pushToken }));
  return device;
}

async function handOut(id, at) {
  await server.setClock(at);
  await until(() => NewsHandOut.exists({ _id: id, done: true, endsAt: { $gt: at } }));
}

const handedTo = (send) => send.mock.calls.flatMap((call) => call.arguments[1]);

test('each device has its own token, which goes at sign-out and at a password change', async () => {
  const guest = await subscriber(server);
  const tablet = await secondDevice(guest, 'tablet');
  assert.deepEqual([await tokenOf(guest), await tokenOf(tablet)], [guest.pushToken, 'tablet']);

  const change = { currentPassword: guest.password, newPassword: 'another horse' };
  await guest.post('/auth/password', change).expect(204);
  assert.equal(await Session.exists({ pushToken: 'tablet' }), null);
  await guest.post('/auth/logout').expect(204);
  assert.equal(await Session.exists({ pushToken: guest.pushToken }), null);
});

test("a phone's token belongs to one account, even when several claim it at once", async () => {
  const earlier = await subscriber(server);
  const { pushToken } = earlier;
  const rivals = await Promise.all([1, 2, 3].map(() => server.newGuest()));
  await Promise.all(rivals.map((guest) => guest.patch('/me', { pushToken }).expect(200)));
  assert.equal(await tokenOf(earlier), null);
  assert.deepEqual((await Promise.all(rivals.map(tokenOf))).filter(Boolean), [pushToken]);
});

test('news reaches each device of an opted-in guest once, when it starts', async () => {
  const guest = await subscriber(server);
  const tablet = await secondDevice(guest, 'second');
  const uninterested = await server.newGuest();
  await uninterested.patch('/me', { pushToken: 'uninterested' }).expect(200);
  assert.deepEqual(await titlesFor(guest), []);

  await handOut('fireworks', noon(11));
  const inbox = await bodyOf(guest.get('/notifications'));
  const id = 'fireworks@2027-07-11T12:00:00.000Z';
  const body = `${'🎆'.repeat(199)}…`;
  assert.deepEqual(inbox, [{ id, title: 'Title of fireworks', body, path: '/news/fireworks' }]);
  assert.deepEqual(await titlesFor(uninterested), []);
  await server.visitor.get('/notifications').expect(401);

  await uninterested.delete(`/notifications/${id}`).expect(204);
  await guest.delete(`/notifications/${id}`).expect(204);
  assert.deepEqual(await titlesFor(guest), []);
  assert.deepEqual(await titlesFor(tablet), ['Title of fireworks']);
  assert.deepEqual(await titlesFor(await subscriber(server)), [], 'a later opt-in has no backlog');

  await server.setClock(noon(14));
  assert.ok(!(await titlesFor(tablet)).includes('Title of fireworks'), 'it lapses after a day');
});

test('news from before the first start, or missed for over a day, is never sent', async () => {
  await handOut('parade', noon(14));
  assert.deepEqual((await NewsHandOut.distinct('_id')).sort(), ['fireworks', 'parade']);
});

test('after a failure the sender gets that batch again, and no earlier one', async (t) => {
  const wanted = await storeGuests(mongoose.connection.db, 2100);
  const others = await storeGuests(mongoose.connection.db, 300, { notifyNews: false });
  const send = t.mock.method(pushSender, 'send', async () => {});
  send.mock.mockImplementationOnce(() => Promise.reject(new Error('The provider is down.')), 1);

  await server.setClock(noon(16));
  const retryBy = '2027-07-16T12:00:59Z';
  await until(
    async () =>
      send.mock.callCount() > 1 &&
      NewsHandOut.exists({ _id: 'outage', heldUntil: { $lt: retryBy } }),
  );
  await handOut('outage', retryBy);

  const [first, failed, again, last, ...more] = send.mock.calls.map((call) => call.arguments[1]);
  assert.deepEqual([again, more], [failed, []]);
  const handed = [...first, ...again, ...last].map(({ userId }) => userId);
  const distinct = new Set(handed);
  assert.equal(distinct.size, handed.length);
  assert.ok(wanted.every((id) => distinct.has(id)));
  assert.ok(!others.some((id) => distinct.has(id)));
});

test('tokens that the provider calls dead are dropped', async (t) => {
  const [gone, kept] = await Promise.all([subscriber(server), subscriber(server)]);
  const send = t.mock.method(pushSender, 'send', async () => ({ deadTokens: [gone.pushToken] }));
  await handOut('dead', noon(18));
  assert.deepEqual(
    handedTo(send).filter(({ userId }) => userId === kept.user.id),
    [{ userId: kept.user.id, tokens: [kept.pushToken] }],
  );
  assert.deepEqual([await tokenOf(gone), await tokenOf(kept)], [null, kept.pushToken]);
});

test('an item with only a date waits for the morning', async () => {
  const guest = await subscriber(server);
  await server.setClock(new Date(runtime.calendar.instant('2027-07-20', '08:50')));
  await handOutNews();
  assert.deepEqual(await titlesFor(guest), []);
  await handOut('dated', new Date(runtime.calendar.instant('2027-07-20', '09:00')));
  assert.deepEqual(await titlesFor(guest), ['Title of dated']);
});

test('a yearly item goes out again the next year', async () => {
  const guest = await subscriber(server);
  for (const year of [2027, 2028]) {
    await handOut('yearly', `${year}-07-25T12:00:00Z`);
    const inbox = await bodyOf(guest.get('/notifications'));
    assert.deepEqual(
      inbox.map(({ id }) => id.slice(0, 11)),
      [`yearly@${year}`],
    );
  }
});

test('the local sender delivers a repeated batch once', async () => {
  const [early, late] = await Promise.all([subscriber(server), subscriber(server)]);
  const batch = [early, late].map(({ user, pushToken }) => ({
    userId: user.id,
    tokens: [pushToken],
  }));
  const message = { id: 'm', title: 'Hello', body: '', path: '/', expiresAt: new Date('2100') };
  await pushSender.send(message, batch.slice(0, 1));
  await early.delete('/notifications/m').expect(204);
  await pushSender.send(message, batch);
  assert.deepEqual([await titlesFor(early), await titlesFor(late)], [[], ['Hello']]);
});

test('test news needs the opt-in, and a deleted account leaves nothing behind', async () => {
  await (await server.newGuest()).post('/demo/test-news', {}).expect(409);
  const guest = await subscriber(server);
  await guest.post('/demo/test-news', {}).expect(204);
  assert.deepEqual(await titlesFor(guest), ['Test: Title of yearly']);

  await guest.delete('/me').expect(204);
  assert.equal(await InboxMessage.exists({ userId: guest.user.id }), null);
  assert.equal(await Session.exists({ pushToken: guest.pushToken }), null);
});
