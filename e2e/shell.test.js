import assert from 'node:assert/strict';
import { test } from 'node:test';

import { openPark } from './support/park.js';
import { press, see, shot } from './support/phone.js';

const { server, newPhone } = await openPark();

test('the app opens with no network, still signed in', async (t) => {
  const phone = await newPhone(t, { serviceWorkers: 'allow' });
  const guest = await server.newGuest();
  await see(await phone.signIn(guest), '09:30–21:00');
  await phone.goOffline();

  const page = await phone.open('/');
  await see(page, '09:30–21:00');
  await press(page, 'Me', 'tab');
  await see(page, guest.email);
  await see(page, 'You are offline');
  await shot(page, 'me-offline');
  assert.equal(new URL(page.url()).pathname, '/me');
});

test('on a wide window the app stays phone-shaped', async (t) => {
  const phone = await newPhone(t, { viewport: { width: 1400, height: 900 } });
  const page = await phone.open('/sign-in');
  await press(page, 'Sign in');
  await see(page, 'Enter your password.');
  await shot(page, 'wide');
  assert.equal((await page.getByRole('main').boundingBox()).width, 480);
});
