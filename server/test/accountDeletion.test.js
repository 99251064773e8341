import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { after, test } from 'node:test';

import mongoose from 'mongoose';

import { ClosedAccount } from '../models/ClosedAccount.js';
import { SalesDay } from '../models/SalesDay.js';
import { callerAt, PASSWORD } from './support/client.js';
import { buyPass, postMedia, registerSelfie, storedFileKeys } from './support/media.js';
import { book, bookedIn, makeGroup, openSlot, scanAtRide } from './support/queue.js';
import {
  atOnce,
  basket,
  bodyOf,
  buy,
  buyTickets,
  chargeFor,
  dateDispenser,
  placeOrder,
  scanAtGate,
} from './support/sales.js';
import { spawnServer, startTestServer, TEST_TODAY } from './support/servers.js';

const RIDE = 'krakens-wake';
const PREFS = {
  thrill: 1,
  withChildren: true,
  childHeightCm: 104,
  dining: 'none',
  arrival: '12:00',
};

const server = await startTestServer();
after(server.stop);
const { visitor, operator } = server;
// After the server, which sets the log's level.
const { sweepClosedAccounts } = await import('../services/accountDeletion.js');
const freshDate = dateDispenser();

/** Every document of every collection, files' bytes included, as `[collection, text]`. */
async function wholeDatabase() {
  const rows = [];
  for (const collection of await mongoose.connection.db.collections()) {
    for await (const bytes of collection.find({}, { raw: true })) {
      rows.push([collection.collectionName, Buffer.from(bytes).toString('latin1')]);
    }
  }
  return rows;
}

async function collectionsWith(text) {
  const rows = (await wholeDatabase()).filter(([, row]) => row.includes(text));
  return [...new Set(rows.map(([collection]) => collection))].sort();
}

/** A guest whose name, address and `mark` turn up nowhere by chance. */
async function markedGuest() {
  const mark = `mark${randomUUID().slice(0, 8)}`;
  const guest = await server.newGuest({ displayName: `Ada ${mark}`, email: `${mark}@example.com` });
  return { ...guest, mark, id: guest.user.id };
}

const signIn = ({ email }, password = PASSWORD) => visitor.post('/auth/login', { email, password });
const supportView = async ({ id }) => (await bodyOf(operator.get(`/operator/orders?q=${id}`)))[0];
const placesTaken = async (date) => (await SalesDay.findById(date).lean()).taken;

async function useEveryFeature(guest) {
  const { mark } = guest;
  const holderNames = [`Bo ${mark}`, '', `Cy ${mark}`];
  const order = await bodyOf(
    guest.post('/orders', basket({ qty: 3, holderNames })).set('Idempotency-Key', mark),
  );
  await bodyOf(operator.post('/operator/payments', { receipt: await chargeFor(guest, order) }));
  const [rider, waiter, refunded] = await bodyOf(guest.get('/tickets'));
  await bodyOf(guest.patch(`/tickets/${waiter.id}`, { holderName: `Di ${mark}` }));
  await bodyOf(operator.post(`/operator/orders/${order.id}/refund`, { ticketIds: [refunded.id] }));
  await placeOrder(guest, { holderNames: [`Ed ${mark}`] });

  await scanAtGate(operator, rider.qrPayload);
  const { qrPayload } = rider;
  const scans = [{ qrPayload, gate: 'South', scanId: 'again', scannedAt: '2027-07-10T10:00:00Z' }];
  await bodyOf(operator.post('/operator/scans/batch', { scans }));

  const running = await openSlot(server, { placeId: RIDE, from: -1 });
  await bodyOf(book(guest, running, [rider.id]).set('Idempotency-Key', mark));
  assert.equal(await scanAtRide(operator, rider, RIDE), 'redeemed');
  const slot = await openSlot(server, { placeId: RIDE, from: 61 });
  await bodyOf(book(guest, slot, await makeGroup(guest, [rider, waiter], `The ${mark}s`)));
  await bodyOf(guest.post('/itineraries', { date: TEST_TODAY, prefs: PREFS }));

  await registerSelfie(guest);
  await registerSelfie(guest);
  const photo = await postMedia(server, { userId: guest.id });
  await buyPass(guest);
  const print = await buy(guest, { productId: 'mug', mediaId: photo.id });

  await bodyOf(guest.patch('/me', { notifyNews: true, pushToken: `token-${mark}` }));
  await bodyOf(guest.post('/demo/test-news'));
  await bodyOf(operator.post('/operator/reset-codes', { email: guest.email }));
  await signIn(guest, 'not the password').expect(401);
  return { order, print, slot, waiter };
}

test('after deletion no collection or file holds the guest’s address, name or face', async () => {
  const other = await markedGuest();
  await buyTickets(other);
  await registerSelfie(other);
  await postMedia(server, { userId: other.id });
  const rowsOfOther = async () =>
    (await wholeDatabase()).filter(([, row]) => row.includes(other.id));
  const before = { rows: await rowsOfOther(), files: await storedFileKeys(server) };

  const guest = await markedGuest();
  const { order, print, slot, waiter } = await useEveryFeature(guest);
  const named = ['groups', 'orders', 'sessions', 'tickets', 'users'];
  assert.deepEqual(await collectionsWith(guest.mark), named);
  assert.ok((await storedFileKeys(server)).length > before.files.length);
  assert.equal(await bookedIn(server, slot), 2);

  await guest.delete('/me').expect(204);
  assert.deepEqual(await collectionsWith(guest.mark), []);
  // Only the other guest's photo has a key that was made from its owner.
  assert.deepEqual(await collectionsWith('requestKey'), ['mediaitems']);
  assert.deepEqual(await collectionsWith('purgeAt'), []);
  assert.deepEqual({ rows: await rowsOfOther(), files: await storedFileKeys(server) }, before);
  // The random id stays in the log, the sweep's list, and the news of deletions for the cameras.
  assert.deepEqual(await collectionsWith(guest.id), ['auditentries', 'closedaccounts', 'selfies']);

  assert.equal(await bookedIn(server, slot), 0);
  assert.equal((await scanAtGate(operator, waiter.qrPayload)).result, 'admitted');
  const kept = await supportView(order);
  assert.deepEqual([kept.status, kept.totalMinor], ['paid', order.totalMinor]);
  assert.equal(kept.email, undefined);
  assert.equal((await supportView(print)).refundDueMinor, print.totalMinor);
  await bodyOf(operator.post(`/operator/orders/${order.id}/refund`));
});

test('deletion signs every device out, and the address can start afresh', async () => {
  const guest = await markedGuest();
  await buyTickets(guest);
  const tablet = callerAt(server.url, (await bodyOf(signIn(guest))).token);
  await visitor.delete('/me').expect(401);

  const replies = await Promise.all([guest.delete('/me'), tablet.delete('/me')]);
  const statuses = replies.map(({ status }) => status).sort();
  assert.match(statuses.join(), /^204,(204|401)$/);
  await tablet.get('/tickets').expect(401);
  await signIn(guest).expect(401);

  const again = await server.newGuest({ email: guest.email });
  assert.deepEqual(await bodyOf(again.get('/tickets')), []);
  assert.deepEqual(await bodyOf(again.get('/orders')), []);
});

test('a pending order frees its places, and a charge that comes later is due back', async () => {
  const guest = await markedGuest();
  const visitDate = freshDate();
  const order = await placeOrder(guest, { visitDate, qty: 2, holderNames: [guest.mark] });
  const receipt = await chargeFor(guest, order);
  await guest.delete('/me').expect(204);
  assert.equal(await placesTaken(visitDate), 0);

  await bodyOf(operator.post('/operator/payments', { receipt }));
  const { status, tickets, refundDueMinor } = await supportView(order);
  assert.deepEqual([status, tickets, refundDueMinor], ['failed', [], order.totalMinor]);
  assert.deepEqual(await collectionsWith(guest.mark), []);
});

test('a payment that races the deletion gives nameless tickets or a refund', async () => {
  await atOnce(6, async () => {
    const guest = await markedGuest();
    const order = await placeOrder(guest, { visitDate: freshDate() });
    const receipt = await chargeFor(guest, order);
    await Promise.all([
      guest.delete('/me').expect(204),
      bodyOf(operator.post('/operator/payments', { receipt })),
    ]);
    const { tickets, refundDueMinor } = await supportView(order);
    assert.equal(tickets.length + refundDueMinor / order.totalMinor, 1);
    assert.deepEqual(await collectionsWith(guest.mark), []);
  });
});

/** Starts a POST, and resolves to a function that sends its body and resolves to the status. */
async function slowPost({ token }, path, body) {
  const headers = {
    Authorization: `Bearer ${token}`,
    'Content-Type': 'application/json',
    Expect: '100-continue',
  };
  const call = request(`${server.url}/api${path}`, { method: 'POST', headers, agent: false });
  const reply = once(call, 'response');
  await once(call, 'continue');
  return async () => {
    call.end(JSON.stringify(body));
    return (await reply)[0].resume().statusCode;
  };
}

test('what another device was still sending is swept away, and then the sweeping ends', async () => {
  const guest = await markedGuest();
  const visitDate = freshDate();
  const finishOrder = await slowPost(
    guest,
    '/orders',
    basket({ visitDate, holderNames: [guest.mark] }),
  );
  const finishPlan = await slowPost(guest, '/itineraries', { date: TEST_TODAY, prefs: PREFS });
  await guest.get('/me').expect(200);
  await guest.delete('/me').expect(204);
  assert.equal(await finishOrder(), 201);
  await finishPlan();

  await sweepClosedAccounts();
  assert.deepEqual(await collectionsWith(guest.mark), []);
  assert.deepEqual(await collectionsWith(guest.id), ['closedaccounts']);
  assert.equal(await placesTaken(visitDate), 0);

  await ClosedAccount.updateOne({ _id: guest.id }, { sweepUntil: new Date() });
  await sweepClosedAccounts();
  assert.deepEqual(await collectionsWith(guest.id), []);
});

test('a deletion that stopped half-way is finished by the next process to start', async (t) => {
  const filesBefore = await storedFileKeys(server);
  const guest = await markedGuest();
  await registerSelfie(guest);
  await postMedia(server, { userId: guest.id });
  const first = await spawnServer(server.env);
  t.after(first.stop);

  // Refusing every change to a selfie stops the deletion just after the account has gone.
  const admitSelfies = (validator) =>
    mongoose.connection.db.command({ collMod: 'selfies', validator });
  await admitSelfies({ noSuchField: true });
  await callerAt(first.url, guest.token).delete('/me').expect(204);
  await first.kill('SIGKILL');
  await guest.get('/me').expect(401);
  assert.ok((await collectionsWith(guest.id)).includes('mediaitems'));
  await admitSelfies({});

  // A process sweeps as it starts, and waits for that before it stops.
  const next = await spawnServer(server.env);
  await next.visitor.get('/health').expect(200);
  await next.stop();
  assert.deepEqual(await storedFileKeys(server), filesBefore);
  assert.deepEqual(await collectionsWith(guest.id), ['closedaccounts', 'selfies']);
});
