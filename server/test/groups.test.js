import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';

import {
  book,
  bookedIn,
  groupOf,
  guestWith,
  makeGroup,
  minutesOn,
  openSlot,
  queuePark,
  refundTickets,
} from './support/queue.js';
import { atOnce, bodyOf, buyTickets, refused, scanAtGate } from './support/sales.js';
import { startTestServer, TEST_NOW, TEST_TODAY } from './support/servers.js';

const server = await startTestServer({ PARK_DIR: queuePark() });
after(() => server.stop());
beforeEach(() => server.setClock(TEST_NOW));

test('a group is made, listed, changed and deleted', async () => {
  const guest = await guestWith(server, 3);
  const group = await makeGroup(guest, guest.tickets, '  The Lees ');
  const path = `/groups/${group.id}`;
  const expected = { name: 'The Lees', visitDate: TEST_TODAY, ticketIds: guest.ids };
  assert.deepEqual(group, { id: group.id, ownerId: guest.user.id, ...expected });
  assert.deepEqual(await bodyOf(guest.get('/groups')), [group]);

  const smaller = groupOf(guest.tickets.slice(1), 'Two of us');
  await bodyOf(guest.put(path, smaller));
  assert.deepEqual(await bodyOf(guest.get(path)), { ...group, ...smaller });
  await guest.delete(path).expect(204);
  assert.deepEqual(await bodyOf(guest.get('/groups')), []);
});

test('a group can be sent back as it came, with or without its id in the path, or in part', async () => {
  const guest = await guestWith(server, 2);
  const group = { ...(await makeGroup(guest)), name: 'Renamed' };
  const path = `/groups/${group.id}`;
  await guest.put(path, { ...group, id: 'other', ownerId: 'other' }).expect(200, group);
  const smaller = { ...group, ticketIds: guest.ids.slice(1) };
  await guest.put('/groups', smaller).expect(200, smaller);
  await bodyOf(guest.put(path, { name: 'Just me' }));
  await guest.get('/groups').expect(200, [{ ...smaller, name: 'Just me' }]);
  await refused(guest.put('/groups', groupOf(guest.tickets)), 400, 'invalid');
});

test('a group has a name, and one to eight different tickets', async () => {
  const guest = await guestWith(server, 9);
  const eight = groupOf(guest.tickets.slice(1));
  const [first] = guest.ids;
  const faults = [
    { name: ' ' },
    { name: 'x'.repeat(41) },
    { ticketIds: [] },
    { ticketIds: guest.ids },
    { ticketIds: [first, first] },
    { ticketIds: [{ $ne: '' }] },
  ];
  for (const fault of faults) {
    await refused(guest.post('/groups', { ...eight, ...fault }), 400, 'invalid');
  }
  await guest.post('/groups', eight).expect(201);
});

test("members are valid and share the group's date, and one who has come in still counts", async () => {
  const guest = await guestWith(server, 3);
  const [entered, waiting, refunded] = guest.tickets;
  const [tomorrows] = await buyTickets(guest, { visitDate: '2027-07-11' });
  await scanAtGate(server.operator, entered.qrPayload);
  await bodyOf(refundTickets(server, [refunded]));

  await refused(guest.post('/groups', groupOf([entered, tomorrows])), 400, 'wrongDate');
  await refused(guest.post('/groups', groupOf([entered, refunded])), 400, 'ticketNotValid');
  const path = `/groups/${(await makeGroup(guest, [entered, waiting])).id}`;
  await refused(guest.put(path, groupOf([entered, waiting, tomorrows])), 400, 'wrongDate');
  await makeGroup(guest, [tomorrows]);

  await server.setClock('2027-07-11T10:00:00Z');
  for (const old of [entered, waiting]) {
    await refused(guest.put(path, groupOf([old])), 400, 'ticketNotValid');
  }
});

test('of many groups that ask for a ticket at once, one gets it', async () => {
  const guest = await guestWith(server, 2);
  const replies = await atOnce(6, (n) => guest.post('/groups', groupOf(guest.tickets, `G${n}`)));
  assert.deepEqual(replies.map(({ status, body }) => body.code ?? status).sort(), [
    201,
    ...Array(5).fill('inAnotherGroup'),
  ]);
});

test("another guest's group and tickets are not found", async () => {
  const [owner, other] = await atOnce(2, () => guestWith(server, 1));
  const group = await makeGroup(owner);
  const path = `/groups/${group.id}`;
  const slot = await openSlot(server);
  const calls = [
    other.get(path),
    other.put(path, groupOf(other.tickets)),
    other.delete(path),
    other.post('/groups', groupOf(owner.tickets)),
    book(other, slot, group),
    book(other, slot, owner.ids),
  ];
  for (const call of calls) await refused(call, 404, 'notFound');
  await refused(server.visitor.get('/groups'), 401, 'signInRequired');
});

test('with an active reservation, a group can be renamed but not changed or deleted', async () => {
  const guest = await guestWith(server, 2);
  const group = await makeGroup(guest);
  const path = `/groups/${group.id}`;
  await bodyOf(book(guest, await openSlot(server), group));

  await refused(guest.put(path, groupOf(guest.tickets.slice(1))), 409, 'groupBooked');
  await refused(guest.delete(path), 409, 'groupBooked');
  await bodyOf(guest.put(path, groupOf(guest.tickets.toReversed(), 'Renamed')));
  await server.setClock(minutesOn(75));
  await guest.delete(path).expect(204);
});

test('a refunded ticket leaves its group and frees its place, and the last takes both away', async () => {
  const guest = await guestWith(server, 3);
  const slot = await openSlot(server);
  await bodyOf(book(guest, slot, await makeGroup(guest)));
  const standing = async () => [
    (await bodyOf(guest.get('/groups'))).map(({ ticketIds }) => ticketIds),
    (await bodyOf(guest.get('/reservations'))).map(({ status, ticketIds }) => [status, ticketIds]),
    await bookedIn(server, slot),
  ];

  const rest = guest.ids.slice(1);
  await bodyOf(refundTickets(server, guest.tickets.slice(0, 1)));
  assert.deepEqual(await standing(), [[rest], [['booked', rest]], 2]);
  await bodyOf(refundTickets(server, guest.tickets));
  assert.deepEqual(await standing(), [[], [['cancelled', rest]], 0]);
});
