import assert from 'node:assert/strict';
import { test } from 'node:test';

import jsQR from 'jsqr';
import sharp from 'sharp';

import { bodyOf, buyTickets, scanAtGate } from '../server/test/support/sales.js';
import { openPark } from './support/park.js';
import { press, see, shot } from './support/phone.js';

const DSN = 'https://key@crashes.example/1';

const { server, newPhone } = await openPark({ EXPO_PUBLIC_SENTRY_DSN: DSN });

test('a guest changes their name and email', async (t) => {
  const guest = await server.newGuest();
  const page = await (await newPhone(t)).signIn(guest);
  await press(page, 'Me', 'tab');
  await see(page, guest.email);
  await shot(page, 'me');
  await press(page, 'Edit profile');
  await page.getByLabel('Name', { exact: true }).fill('Maya Okafor');
  await page.getByLabel('Email').fill('maya@example.com');
  await page.getByLabel('Current password', { exact: true }).fill(guest.password);
  await shot(page, 'edit-profile');
  await press(page, 'Save profile');
  await see(page, 'maya@example.com');
  assert.equal((await bodyOf(guest.get('/me'))).displayName, 'Maya Okafor');
});

test('a ticket saved before deletion opens the gate, and the browser keeps nothing', async (t) => {
  const guest = await server.newGuest({ displayName: 'Ottoline Zarembski' });
  const [ticket] = await buyTickets(guest, { qty: 2, holderNames: ['Barnaby Zarembski'] });
  const phone = await newPhone(t);
  const page = await phone.signIn(guest);
  await press(page, 'Me', 'tab');
  await press(page, 'Delete account');
  await see(page, 'Save your tickets first');
  await shot(page, 'delete-account');
  await press(page, /^Save the ticket for Barnaby Zarembski/);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    press(page, 'Save picture'),
  ]);
  await press(page, 'Delete my account');
  await see(page, 'your 2 upcoming tickets');
  await shot(page, 'delete-account-confirm');
  await press(page, 'Delete for good');
  await see(page, 'Your account is deleted.');
  await page.waitForURL('/me');

  const stored = JSON.stringify(await phone.context.storageState({ indexedDB: true }));
  assert.match(stored, /park-guide/);
  for (const trace of ['Zarembski', guest.email, guest.user.id, ticket.qrPayload, '.token']) {
    assert.ok(!stored.includes(trace), trace);
  }
  await guest.get('/me').expect(401);
  const pixels = await sharp(await download.path())
    .resize(720, 1000)
    .ensureAlpha()
    .raw()
    .toBuffer();
  const scan = await scanAtGate(server.operator, jsQR(pixels, 720, 1000).data);
  assert.deepEqual([scan.result, scan.holderName], ['admitted', undefined]);
});

test('a page that crashes offers Retry and the way to Tickets', async (t) => {
  const guest = await server.newGuest();
  await buyTickets(guest, { holderNames: ['Maya Okafor'] });
  const phone = await newPhone(t);
  await phone.signIn(guest);
  // An order with no lines cannot be drawn.
  await phone.context.route('**/api/orders', (route) => route.fulfill({ json: [{ id: 'bad' }] }));
  const page = await phone.open('/orders');
  await see(page, 'This page stopped working');
  await shot(page, 'crashed');
  await press(page, 'Show my tickets');
  await see(page, 'Maya Okafor');
});

test('the page may reach the address that takes crash reports, and no other', async () => {
  const policy = (await fetch(server.url)).headers.get('content-security-policy');
  assert.match(policy, /connect-src 'self' data: blob: https:\/\/crashes\.example(;|$)/);
});
