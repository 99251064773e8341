import assert from 'node:assert/strict';
import { test } from 'node:test';

import { MINUTE_MS } from '../core/dates.js';
import { book, guestWith, slotsAt } from '../server/test/support/queue.js';
import { bodyOf } from '../server/test/support/sales.js';
import { TEST_NOW } from '../server/test/support/servers.js';
import { until } from '../server/test/support/until.js';
import { openPark } from './support/park.js';
import { press, see, shot } from './support/phone.js';

const { server, newPhone } = await openPark();

/** Me, in a browser whose guest gives `answer` when asked to allow notifications. */
async function openMe(t, guest, answer = 'granted', options = {}) {
  const phone = await newPhone(t, options);
  await phone.context.addInitScript((permission) => {
    globalThis.Notification = {
      permission: 'default',
      requestPermission: async () => (globalThis.Notification.permission = permission),
    };
  }, answer);
  await phone.context.clock.install({ time: '2026-03-01T08:00:00Z' });
  await phone.signIn(guest);
  return { phone, page: await phone.open('/me') };
}

const toggle = (page, name, checked) => page.getByRole('switch', { name, checked });
const notification = (page, name) => page.getByRole('alert').getByRole('button', { name });
const profileOf = (guest) => bodyOf(guest.get('/me'));

test('a guest opts in to news, sees a test item arrive, and opens it', async (t) => {
  const guest = await server.newGuest();
  const { page } = await openMe(t, guest);
  await see(page, 'The app needs your permission');
  await toggle(page, 'News and offers', false).click();
  await press(page, 'Send test news (demo)');
  const arrived = notification(page, /^Test: /);
  const label = await arrived.getAttribute('aria-label');
  await arrived.click({ trial: true });
  await shot(page, 'notifications-news');
  await arrived.click();
  await page.waitForURL(/\/news\//);
  const { title } = (await bodyOf(guest.get('/news'))).find(({ id }) => page.url().endsWith(id));
  assert.ok(label.startsWith(`Test: ${title}`));
  await page.getByRole('heading', { name: title }).waitFor();
});

test('a refused permission shows the note, and a failed change goes back', async (t) => {
  const guest = await server.newGuest();
  const { phone, page } = await openMe(t, guest, 'denied', {
    viewport: { width: 320, height: 640 },
  });
  await press(page, 'Allow notifications');
  await (await see(page, 'Notifications are blocked')).scrollIntoViewIfNeeded();
  await shot(page, 'notifications-denied');

  await press(page, 'Return windows', 'switch');
  await until(async () => !(await profileOf(guest)).notifyVq);
  await phone.context.route('**/api/me', (route) => route.fulfill({ status: 503 }));
  await press(page, 'News and offers', 'switch');
  await see(page, 'Something went wrong');
  await toggle(page, 'News and offers', false).waitFor();
});

test('a return window is announced with no signal, on a phone whose clock is wrong', async (t) => {
  const guest = await guestWith(server, 1);
  const inAnHour = Date.parse(TEST_NOW) + 60 * MINUTE_MS;
  const slots = await slotsAt(server, 'pyroclast');
  const slot = slots.find(({ start }) => Date.parse(start) >= inAnHour);
  const { id } = await bodyOf(book(guest, slot, guest.ids));
  const { phone, page } = await openMe(t, guest);
  await toggle(page, 'Return windows', true).waitFor();
  await page.waitForFunction((text) => JSON.stringify(localStorage).includes(text), id);

  await phone.context.route('**/api/**', (route) => route.abort());
  const { now } = await bodyOf(server.visitor.get('/park'));
  await page.clock.fastForward(Date.parse(slot.start) - Date.parse(now) - 5 * MINUTE_MS);
  assert.equal(await notification(page, /^Time to ride/).count(), 0);
  await page.clock.fastForward(6 * MINUTE_MS);
  await notification(page, /^Time to ride/).click();
  await page.waitForURL('/reservations');
});
