import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';

import {
  book,
  bookedIn,
  guestWith,
  makeGroup,
  minutesOn,
  openSlot,
  takePlaces,
} from '../server/test/support/queue.js';
import { bodyOf, buyTickets } from '../server/test/support/sales.js';
import { TEST_NOW } from '../server/test/support/servers.js';
import { openPark } from './support/park.js';
import { press, see, shot } from './support/phone.js';

const { server, openAs } = await openPark();
beforeEach(() => server.setClock(TEST_NOW));

const family = () => guestWith(server, 3, { holderNames: ['Ann', 'Ben', 'Cat'] });
const confirmButton = (page) => page.getByRole('button', { name: /^Confirm/ });
const statusesOf = async (guest) =>
  (await bodyOf(guest.get('/reservations'))).map(({ placeId, status }) => `${placeId} ${status}`);

/** A phone on the other side of the world, so that every time shown must be the park's. */
const openAt = (t, guest, link, options) =>
  openAs(t, guest, link, { timezoneId: 'Asia/Tokyo', ...options });

test('acceptance 6: three tickets make a group, and one for another date is rejected', async (t) => {
  const guest = await family();
  await buyTickets(guest, { visitDate: '2027-07-11', holderNames: ['Dan'] });
  const { page } = await openAt(t, guest, '/tickets');
  await see(page, 'Dan');
  await shot(page, 'queue-tickets');
  await press(page, /^Boarding Groups/);
  await see(page, 'No groups yet');
  await press(page, 'New group');
  for (const name of [/^Ann/, /^Ben/, /^Cat/]) await press(page, name, 'checkbox');
  await press(page, 'Save group');
  await see(page, 'Name the group.');
  await page.getByLabel('Group name').fill('The Lees');
  await press(page, 'Save group');
  await see(page, 'Today · Ann, Ben, Cat');
  await shot(page, 'queue-groups');

  await press(page, /^The Lees/);
  await press(page, /^Dan/, 'checkbox');
  await see(page, "Dan's ticket is for another date.");
  assert.equal(await page.getByRole('checkbox', { checked: true }).count(), 3);
  await shot(page, 'queue-group');
  const [group] = await bodyOf(guest.get('/groups'));
  assert.deepEqual([group.name, group.ticketIds], ['The Lees', guest.ids]);

  await press(page, 'Delete group');
  await press(page, 'Delete');
  await see(page, 'No groups yet');
  assert.deepEqual(await bodyOf(guest.get('/groups')), []);
});

test('acceptance 7: a group of three is refused a slot with one place left', async (t) => {
  const guest = await family();
  await makeGroup(guest);
  const slot = await openSlot(server, { placeId: 'pyroclast', capacity: 10, from: 15 });
  await takePlaces(server, slot, 9);
  const { page } = await openAt(t, guest, '/queue');
  await see(page, 'Pyroclast');
  await shot(page, 'queue-rides');
  await press(page, /^Pyroclast/);
  await press(page, /^Family/, 'radio');
  await press(page, /^11:15–11:30 1 place left/, 'radio');
  await see(page, 'That slot has only 1 place left, and there are 3 of you.');
  await shot(page, 'queue-refused');
  assert.ok(await confirmButton(page).isDisabled());
  assert.equal(await bookedIn(server, slot), 9);
});

test('a slot that fills during confirmation says so, and the list is reloaded', async (t) => {
  const guest = await guestWith(server, 1);
  const slot = await openSlot(server, { placeId: 'ashwing', capacity: 1, from: 30 });
  const { page } = await openAt(t, guest, '/queue?placeId=ashwing');
  await press(page, /^11:30–11:45/, 'radio');
  await page.route('**/api/reservations', async (route) => {
    if (route.request().method() === 'POST') await takePlaces(server, slot, 1);
    await route.continue();
  });
  await press(page, 'Confirm 11:30–11:45');
  await see(page, 'Slot just filled');
  await page.getByRole('radio', { name: /^11:30–11:45/ }).waitFor({ state: 'detached' });
  assert.deepEqual(await statusesOf(guest), []);
});

test('acceptance 8: a second booking is blocked until the first is cancelled', async (t) => {
  const guest = await family();
  const { page } = await openAt(t, guest, '/queue?placeId=mainspring');
  await press(page, /^Ben/, 'radio');
  await press(page, /^12:00–12:15/, 'radio');
  await press(page, 'Confirm 12:00–12:15');
  await see(page, 'You are in the queue');
  await shot(page, 'queue-booked');
  await press(page, 'My Reservations');
  await see(page, /Starts in 5\d min/);

  await press(page, 'Book a ride');
  await press(page, /^Ashwing/);
  await press(page, /^Ben/, 'radio');
  await see(page, 'Ben already has a reservation for Mainspring.');
  await shot(page, 'queue-blocked');
  assert.ok(await confirmButton(page).isDisabled());

  await press(page, 'My Reservations');
  await press(page, 'Cancel reservation for Mainspring');
  await press(page, 'Yes, cancel it');
  await see(page, 'Nothing booked');
  await press(page, 'Back');
  await press(page, /^13:00–13:15/, 'radio');
  await press(page, 'Confirm 13:00–13:15');
  await see(page, 'You are in the queue');
  await press(page, 'My Reservations');
  await see(page, /Starts in 1 h/);
  await shot(page, 'queue-reservations');
  assert.deepEqual(await statusesOf(guest), ['ashwing booked', 'mainspring cancelled']);
});

test('offline, a reservation still counts down and opens its QR code, but nothing books', async (t) => {
  const guest = await family();
  const slot = await openSlot(server, { placeId: 'time-engine' });
  await bodyOf(book(guest, slot, await makeGroup(guest)));
  await server.setClock(minutesOn(61));
  const { phone, page: online } = await openAt(t, guest, '/tickets', { serviceWorkers: 'allow' });
  await see(online, /Next: .*12:00–12:15/);
  await phone.goOffline();

  const page = await phone.open('/reservations');
  await see(page, /Ride now: 1\d min/);
  await see(page, 'You are offline');
  await shot(page, 'queue-offline');
  assert.ok(await page.getByRole('button', { name: 'Book a ride' }).isDisabled());
  await press(page, 'Show QR code');
  await page.getByLabel('Ticket QR code').first().waitFor();
});
