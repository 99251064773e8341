import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';

import fc from 'fast-check';

import settle from '../jobs/reservations.js';
import { inTransaction } from '../lib/transaction.js';
import { Group } from '../models/Group.js';
import { Reservation } from '../models/Reservation.js';
import { User } from '../models/User.js';
import { draftReservation, insertReservations } from '../services/booking.js';
import { forgetGroupsOf } from '../services/groups.js';
import { recheck } from '../services/parties.js';
import { forgetReservationsOf } from '../services/reservations.js';
import { slotById } from '../services/slots.js';
import { callerAt } from './support/client.js';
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
  scanAtRide,
} from './support/queue.js';
import { atOnce, bodyOf, buyTickets } from './support/sales.js';
import { spawnServer, startTestServer, TEST_NOW } from './support/servers.js';

const server = await startTestServer({ PARK_DIR: queuePark({ dailyCapacity: 100_000 }) });
const second = await spawnServer(server.env);
after(() => second.stop().then(server.stop));

const setClocks = (now) => Promise.all([server.setClock(now), second.setClock(now)]);
beforeEach(() => setClocks(TEST_NOW));

const via = (process, guest) => callerAt([server, second][process % 2].url, guest.token);
const assertNoRepeats = (ids, what) => assert.equal(new Set(ids).size, ids.length, what);
const nth = (list, index) => list[index % list.length] ?? { id: 'none' };

/** Each takes the guest's caller, the step, and what existed before its wave. */
const STEPS = {
  bookTickets: (guest, { party, slot }) => book(guest, slot, groupOf(party).ticketIds),
  bookGroup: (guest, { slot, pick }, { groups }) => book(guest, slot, nth(groups, pick)),
  cancel: (guest, { pick }, { held }) => guest.delete(`/reservations/${nth(held, pick).id}`),
  makeGroup: (guest, { party }) => guest.post('/groups', groupOf(party)),
  changeGroup: (guest, { party, pick }, { groups }) =>
    guest.put(`/groups/${nth(groups, pick).id}`, groupOf(party)),
  deleteGroup: (guest, { pick }, { groups }) => guest.delete(`/groups/${nth(groups, pick).id}`),
  refund: (guest, { party }) => refundTickets(server, party.slice(0, 1)),
};

const anyStep = fc.record({
  name: fc.constantFrom(...Object.keys(STEPS), 'bookTickets', 'bookGroup', 'bookGroup'),
  members: fc.uniqueArray(fc.nat(7), { minLength: 1, maxLength: 3 }),
  pick: fc.nat(5),
  slotIndex: fc.nat(1),
  process: fc.nat(1),
});

/** Checks every rule against what the guest can read, and resolves to that. */
async function checkedState(guest, slots) {
  const [groups, reservations, tickets] = await Promise.all(
    ['/groups', '/reservations', '/tickets'].map((path) => bodyOf(guest.get(path))),
  );
  const held = reservations.filter(({ status }) => status === 'booked');
  const [grouped, queued] = [groups, held].map((all) => all.flatMap(({ ticketIds }) => ticketIds));
  assertNoRepeats(grouped, 'a ticket is in two groups');
  assertNoRepeats(queued, 'a ticket has two active reservations');
  for (const { id, status } of tickets) {
    assert.ok(status !== 'refunded' || ![...grouped, ...queued].includes(id), 'a refund stayed');
  }
  for (const { groupId, ticketIds } of held.filter((reservation) => reservation.groupId)) {
    const members = groups.find(({ id }) => id === groupId)?.ticketIds;
    assert.deepEqual(members?.toSorted(), ticketIds.toSorted(), 'a booked group changed');
  }
  for (const slot of slots) {
    const seated = held.filter(({ slotId }) => slotId === slot.id).flatMap((r) => r.ticketIds);
    assert.equal(await bookedIn(server, slot), seated.length, 'a place leaked');
    assert.ok(seated.length <= slot.capacity, 'a slot is over capacity');
  }
  return { groups, held };
}

test('whatever happens at once on two processes, slots, tickets and groups keep their rules', async () => {
  const waves = fc.array(fc.array(anyStep, { minLength: 3, maxLength: 8 }), {
    minLength: 2,
    maxLength: 4,
  });
  const capacities = fc.tuple(fc.integer({ min: 1, max: 4 }), fc.integer({ min: 3, max: 6 }));
  let booked = 0;
  const property = fc.asyncProperty(waves, capacities, async (allWaves, sizes) => {
    const guest = await guestWith(server, 8);
    const slots = await Promise.all(sizes.map((capacity) => openSlot(server, { capacity })));
    let state = { groups: [await makeGroup(guest, guest.tickets.slice(0, 2))], held: [] };
    for (const wave of allWaves) {
      const replies = await Promise.all(
        wave.map(({ name, members, slotIndex, process, pick }) => {
          const party = members.map((index) => guest.tickets[index]);
          return STEPS[name](via(process, guest), { party, pick, slot: slots[slotIndex] }, state);
        }),
      );
      for (const { status, text } of replies) assert.ok(status < 500, text);
      state = await checkedState(guest, slots);
      booked += state.held.length;
    }
  });
  await fc.assert(property, { seed: 6, numRuns: 15, endOnFailure: true });
  assert.ok(booked > 20, 'too few bookings succeeded to show anything');
});

test('a rush on two processes fills a slot exactly, and nobody who fits is turned away', async () => {
  const guest = await server.newGuest();
  const tickets = (await atOnce(4, () => buyTickets(guest, { qty: 10 }))).flat();
  const slot = await openSlot(server, { capacity: 25 });
  // Each ticket asks twice, so many of the seats that are handed out come back.
  const replies = await atOnce(80, (n) => book(via(n >> 2, guest), slot, [tickets[n % 40].id]));
  assert.equal(replies.filter(({ status }) => status === 201).length, 25);
  assert.equal(await bookedIn(server, slot), 25);
  for (const { body } of replies.filter(({ ok }) => !ok)) {
    assert.match(body.code, /^(slotFull|alreadyBooked)$/);
  }
});

const forgetAccount = (userId, meanwhile) =>
  inTransaction(async (session) => {
    await User.deleteOne({ _id: userId }, { session });
    await forgetGroupsOf(userId, session);
    await forgetReservationsOf(userId, session);
    await meanwhile?.();
  });

/** The insert of a booking that read its group some time ago. */
async function insertLate(guest, slot, group) {
  const party = { userId: guest.user.id, groupId: group.id, ticketIds: group.ticketIds };
  const fields = { ...party, seats: [0, 1], unchecked: true };
  return insertReservations([draftReservation(await slotById(slot.id), fields)]);
}

const CHANGES = {
  'its group is changed': (guest, { id }) =>
    bodyOf(guest.put(`/groups/${id}`, groupOf(guest.tickets.slice(1)))),
  'its group is deleted': (guest, { id }) => guest.delete(`/groups/${id}`).expect(204),
  'a ticket is refunded': (guest) => bodyOf(refundTickets(server, guest.tickets.slice(1))),
  'the account is deleted': (guest) => forgetAccount(guest.user.id),
  'nothing changes': () => {},
};

for (const [what, change] of Object.entries(CHANGES)) {
  const kept = what === 'nothing changes';
  test(`a booking whose process died is ${kept ? 'kept' : 'withdrawn'} if ${what}`, async () => {
    const guest = await guestWith(server, 2);
    const [slot, group] = [await openSlot(server), await makeGroup(guest)];
    await change(guest, group);
    await insertLate(guest, slot, group);
    await setClocks(minutesOn(1));
    await settle.run();
    assert.equal(await bookedIn(server, slot), kept ? 2 : 0);
    assert.equal(await Reservation.countDocuments({ unchecked: true }), 0);
  });
}

test('a booking waits for a change that is under way and cannot see it', async () => {
  const guest = await guestWith(server, 2);
  const [slot, group] = [await openSlot(server), await makeGroup(guest)];
  let checking;
  await forgetAccount(guest.user.id, async () => {
    checking = recheck(await insertLate(guest, slot, group));
    assert.equal(await bookedIn(server, slot), 2);
  });
  assert.deepEqual(await checking, []);
  assert.equal(await bookedIn(server, slot), 0);
});

test('a deleted account frees the places that it has not used, and leaves no name', async () => {
  const guest = await guestWith(server, 2);
  const [now, later] = [await openSlot(server, { from: -1 }), await openSlot(server)];
  await bodyOf(book(guest, now, await makeGroup(guest, guest.tickets.slice(0, 1))));
  await bodyOf(book(guest, later, guest.ids.slice(1)));
  assert.equal(await scanAtRide(server.operator, guest.tickets[0], 'comet'), 'redeemed');
  await forgetAccount(guest.user.id);
  assert.deepEqual([await bookedIn(server, now), await bookedIn(server, later)], [1, 0]);
  assert.equal(await Reservation.countDocuments({ userId: guest.user.id }), 0);
  assert.equal(await Group.countDocuments({ ownerId: guest.user.id }), 0);
});
