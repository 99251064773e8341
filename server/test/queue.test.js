import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';

import {
  book,
  bookedIn,
  guestWith,
  makeGroup,
  minutesOn,
  openSlot,
  queuePark,
  refundTickets,
  scanAtRide,
  slotsAt,
  takePlaces,
} from './support/queue.js';
import {
  atOnce,
  bodyOf,
  buyTickets,
  callerWithScope,
  refused,
  scanAtGate,
} from './support/sales.js';
import { startTestServer, TEST_NOW } from './support/servers.js';

const hours = {
  default: { opensAt: '10:00', closesAt: '20:00' },
  dates: { '2027-07-13': { closed: true }, '2027-07-17': { opensAt: '18:00', closesAt: '01:00' } },
};
const queueSlots = { places: { flume: { minutes: 60, capacity: 4 } } };
const server = await startTestServer({ PARK_DIR: queuePark({ hours, queueSlots }) });
const { operator } = server;
after(() => server.stop());
beforeEach(() => server.setClock(TEST_NOW));

const statusesOf = async (guest) =>
  (await bodyOf(guest.get('/reservations'))).map(({ status }) => status);
const windowsAt = async (placeId) =>
  (await slotsAt(server, placeId)).map(
    ({ start, end, capacity }) => `${start.slice(11, 16)}–${end.slice(11, 16)} ${capacity}`,
  );

test("slots fill the hours of the park and the ride, by the folder's rule or the default", async () => {
  await server.setClock('2027-07-12T06:00:00Z');
  const comet = await windowsAt('comet');
  assert.deepEqual([comet.length, comet[0], comet[39]], [40, '09:00–09:15 30', '18:45–19:00 30']);
  assert.deepEqual(await windowsAt('flume'), ['11:00–12:00 4', '12:00–13:00 4']);
  assert.deepEqual(await windowsAt('teacups'), []);
  await refused(server.visitor.get('/slots?placeId=nowhere'), 404, 'notFound');
  await server.setClock('2027-07-13T10:00:00Z');
  assert.deepEqual(await windowsAt('comet'), []);
});

test("an operator's slot replaces those that it overlaps, and its key makes a retry safe", async () => {
  await server.setClock('2027-07-14T06:00:00Z');
  const times = { start: '2027-07-14T12:30:00+01:00', end: '2027-07-14T13:00:00+01:00' };
  const slot = { placeId: 'flume', capacity: 9, ...times };
  await atOnce(3, () => bodyOf(operator.post('/operator/slots', slot).set('Idempotency-Key', 'k')));
  assert.deepEqual(await windowsAt('flume'), ['11:30–12:00 9', '12:00–13:00 4']);

  const post = (changes) => operator.post('/operator/slots', { ...slot, ...changes });
  await refused(post({ placeId: 'teacups' }), 409, 'noQueue');
  await refused(post({ placeId: 'nowhere' }), 404, 'notFound');
  for (const fault of [{ end: times.start }, { start: '12:30' }, { capacity: 0 }]) {
    await refused(post(fault), 400, 'invalid');
  }
});

test('a queue key adds slots and scans, and a gate key only scans', async () => {
  const [queue, gate, waits] = await atOnce(3, (n) =>
    callerWithScope(server, ['queue', 'gate', 'waits'][n]),
  );
  await openSlot({ operator: queue });
  await refused(gate.post('/operator/slots', {}), 403, 'wrongScope');
  await refused(waits.post('/operator/ride-scans', {}), 403, 'wrongScope');
  for (const scanner of [queue, gate]) {
    assert.equal(await scanAtRide(scanner, { qrPayload: 'a menu' }, 'comet'), 'invalid');
  }
});

test('a party is refused when too few places are left, and a smaller one fits', async () => {
  const slot = await openSlot(server);
  await takePlaces(server, slot, 9);
  const guest = await guestWith(server, 3);
  const refusal = await refused(book(guest, slot, await makeGroup(guest)), 409, 'slotFull');
  assert.equal(refusal.placesLeft, 1);
  await book(guest, slot, [guest.ids[0]]).expect(201);
  assert.equal(await bookedIn(server, slot), 10);
});

test('a ticket holds one reservation, and cancelling frees both it and its places', async () => {
  const guest = await guestWith(server, 2);
  await scanAtGate(operator, guest.tickets[0].qrPayload);
  const first = await openSlot(server, { capacity: 2 });
  const [second] = await slotsAt(server, 'flume');
  const group = await makeGroup(guest);
  const held = await bodyOf(book(guest, first, group));
  assert.deepEqual(
    [held.groupId, held.ticketIds, held.placeName, held.start, held.end, held.status],
    [group.id, guest.ids, 'Comet', first.start, first.end, 'booked'],
  );
  const { message } = await refused(book(guest, second, [guest.ids[1]]), 409, 'alreadyBooked');
  assert.equal(message, 'Test Guest already has a reservation for Comet.');

  const path = `/reservations/${held.id}`;
  await refused((await server.newGuest()).delete(path), 404, 'notFound');
  await atOnce(2, () => guest.delete(path).expect(200));
  assert.equal(await bookedIn(server, first), 0);
  await bodyOf(book(guest, second, [guest.ids[1]]));
  assert.deepEqual(await statusesOf(guest), ['booked', 'cancelled']);
});

test('each refusal to book has its own code', async () => {
  const guest = await guestWith(server, 2);
  const [id] = guest.ids;
  const [tomorrows] = await buyTickets(guest, { visitDate: '2027-07-11' });
  await bodyOf(refundTickets(server, [guest.tickets[1]]));
  const [slot, ended, later] = await atOnce(3, (n) =>
    openSlot(server, { from: [60, -15, 1440][n] }),
  );
  await refused(book(guest, ended, [id]), 409, 'slotEnded');
  await refused(book(guest, later, [tomorrows.id]), 409, 'notToday');
  await refused(book(guest, slot, [tomorrows.id]), 400, 'wrongDate');
  await refused(book(guest, slot, guest.ids), 400, 'ticketNotValid');
  await refused(book(guest, slot, [id, id]), 400, 'invalid');
  for (const party of [{}, { groupId: 'g', ticketIds: [id] }]) {
    await refused(guest.post('/reservations', { slotId: slot.id, ...party }), 400, 'invalid');
  }
  for (const made of ['none', '2027-13-45~1~15~comet', '2027-07-10~1~15~comet']) {
    await refused(book(guest, { id: made }, [id]), 404, 'notFound');
  }
  assert.deepEqual(await statusesOf(guest), []);
});

test('repeats of a request get its reservation, even when it took the last place', async () => {
  const guest = await guestWith(server, 2);
  const slot = await openSlot(server, { capacity: 1 });
  const send = (ticket) => book(guest, slot, [guest.ids[ticket]]).set('Idempotency-Key', 'once');
  const replies = [...(await atOnce(5, () => bodyOf(send(0)))), await bodyOf(send(0))];
  assert.equal(new Set(replies.map(({ id }) => id)).size, 1);
  await refused(send(1), 409, 'keyReused');
});

test('once a slot starts it cannot be cancelled, and once it ends it is missed', async () => {
  const guest = await guestWith(server, 1);
  const { id } = await bodyOf(book(guest, await openSlot(server), guest.ids));
  await server.setClock(minutesOn(60));
  await refused(guest.delete(`/reservations/${id}`), 409, 'tooLate');
  await server.setClock(minutesOn(75));
  assert.deepEqual(await statusesOf(guest), ['missed']);
  assert.equal(await scanAtRide(operator, guest.tickets[0], 'comet'), 'noReservation');
  await book(guest, await openSlot(server, { from: 90 }), guest.ids).expect(201);
});

test('each member passes once, at the right ride and time, and the tickets are unchanged', async () => {
  const guest = await guestWith(server, 3);
  const [ann, ben, cat] = guest.tickets;
  const slot = await openSlot(server);
  await bodyOf(book(guest, slot, await makeGroup(guest)));
  assert.equal(await scanAtRide(operator, ann, 'comet'), 'tooEarly');

  await server.setClock(minutesOn(60));
  assert.equal(await scanAtRide(operator, ann, 'flume'), 'noReservation');
  const rush = await atOnce(4, () => scanAtRide(operator, ann, 'comet'));
  assert.deepEqual(rush.sort(), ['noReservation', 'noReservation', 'noReservation', 'redeemed']);
  assert.deepEqual(await statusesOf(guest), ['redeemed']);
  assert.equal(await scanAtRide(operator, { qrPayload: ben.shortCode }, 'comet'), 'redeemed');
  assert.deepEqual(await bodyOf(guest.get('/tickets')), guest.tickets);

  await bodyOf(refundTickets(server, [ben, cat]));
  assert.equal(await scanAtRide(operator, cat, 'comet'), 'invalid');
  assert.equal(await bookedIn(server, slot), 2, 'a place that was used stays counted');
  await book(guest, await openSlot(server, { from: 90 }), [ann.id]).expect(201);
});

test('a repeated scan gets its first result, and its id admits no other ticket', async () => {
  const guest = await guestWith(server, 2);
  const [ticket, unbooked] = guest.tickets;
  await bodyOf(book(guest, await openSlot(server), [ticket.id]));
  await scanAtRide(operator, ticket, 'comet', 'early');
  await server.setClock(minutesOn(61));
  assert.equal(await scanAtRide(operator, ticket, 'comet', 'early'), 'tooEarly');
  const retries = await atOnce(4, () => scanAtRide(operator, ticket, 'comet', 'on time'));
  assert.deepEqual(retries, Array(4).fill('redeemed'));
  assert.equal(await scanAtRide(operator, unbooked, 'comet', 'on time'), 'noReservation');
});

test("after midnight, a day that runs on keeps the earlier date's slots and tickets", async () => {
  const guest = await guestWith(server, 1, { visitDate: '2027-07-17' });
  const [nextDays] = await buyTickets(guest, { visitDate: '2027-07-18' });
  await server.setClock('2027-07-18T00:30:00+01:00');
  const last = (await slotsAt(server, 'comet')).at(-1);
  assert.equal(last.end, '2027-07-18T00:00:00.000Z');
  await refused(book(guest, last, [nextDays.id]), 400, 'wrongDate');
  await bodyOf(book(guest, last, await makeGroup(guest)));
  await server.setClock(last.start);
  assert.equal(await scanAtRide(operator, guest.tickets[0], 'comet'), 'redeemed');
});
