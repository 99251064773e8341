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

test('a guest registers, changes their password and signs out', async (t) => {
  const phone = await newPhone(t);
  const page = await phone.open('/me');
  await press(page, 'Sign in');
  await press(page, 'Create an account');
  await page.getByLabel('Name', { exact: true }).fill('New Guest');
  await page.getByLabel('Email').fill('new@example.com');
  await page.getByLabel('Password', { exact: true }).fill('first password');
  await shot(page, 'register');
  await press(page, 'Create account');

  await press(page, 'Change password');
  await page.getByLabel('Current password').fill('first password');
  await page.getByLabel('New password', { exact: true }).fill('second password');
  await press(page, 'Save new password');
  await see(page, 'Your password is changed.');
  const credentials = { email: 'new@example.com', password: 'second password' };
  await server.visitor.post('/auth/login', credentials).expect(200);

  await press(page, 'Sign out');
  await press(page, 'Sign out and remove tickets');
  await see(page, 'Sign in to buy tickets');
});
