import assert from 'node:assert/strict';
import { test } from 'node:test';

import { MINUTE_MS } from '../core/dates.js';
import { TEST_NOW } from '../server/test/support/servers.js';
import { openPark } from './support/park.js';
import { press, see, shot } from './support/phone.js';

const { server, newPhone } = await openPark();
const rides = (await server.visitor.get('/places')).body.filter(({ type }) => type === 'ride');
const [old, walkOn, busy, shut] = rides;

const waitFor = (place, minutes, { status = 'open', ageMin = 0 } = {}) => ({
  placeId: place.id,
  minutes,
  status,
  updatedAt: new Date(Date.parse(TEST_NOW) - ageMin * MINUTE_MS).toISOString(),
});
await server.operator
  .post('/operator/wait-times', [
    waitFor(old, 15, { ageMin: 20 }),
    waitFor(walkOn, 0),
    waitFor(busy, 60),
    waitFor(shut, null, { status: 'closed' }),
  ])
  .expect(200);

const rowOf = (page, place) => page.getByTestId('place-row').filter({ hasText: place.name });
const fillOf = (row) => row.evaluate((element) => getComputedStyle(element).backgroundColor);

test('acceptance 5: a wait from 20 minutes ago is grey, with a note', async (t) => {
  const page = await (await newPhone(t)).open('/waits');
  await see(rowOf(page, old), /updated 2\d min ago/);
  await see(rowOf(page, old), 'may be out of date');
  await shot(page, 'waits');
  assert.equal(await fillOf(rowOf(page, old)), 'rgb(238, 242, 247)');
  assert.equal(await fillOf(rowOf(page, walkOn)), 'rgb(255, 255, 255)');
  assert.doesNotMatch(await rowOf(page, walkOn).innerText(), /out of date/);
});

test('waits sort either way, with closed rides after the figures', async (t) => {
  const page = await (await newPhone(t)).open('/waits');
  const topOf = async (place) => (await rowOf(page, place).boundingBox()).y;
  async function assertOrder(expected) {
    const tops = await Promise.all(expected.map(topOf));
    assert.deepEqual(
      tops,
      tops.toSorted((a, b) => a - b),
    );
  }
  await see(rowOf(page, shut), 'Closed');
  await assertOrder([walkOn, old, busy, shut]);
  await press(page, 'Longest wait', 'radio');
  await page.getByRole('radio', { name: 'Longest wait', checked: true }).waitFor();
  await assertOrder([busy, old, walkOn, shut]);
});

test('a failed refresh keeps the list and offers Retry', async (t) => {
  const page = await (await newPhone(t)).open('/waits');
  await see(page, '60 min');
  await page.route('**/api/wait-times', (route) =>
    route.fulfill({ status: 500, json: { code: 'serverError', message: 'Try again.' } }),
  );
  await press(page, 'Refresh wait times');
  const failure = await see(page, 'We could not update wait times.');
  await see(page, '60 min');
  await page.unrouteAll();
  await press(page, 'Retry');
  await failure.waitFor({ state: 'detached' });
});

test('the list asks for new waits after a minute', async (t) => {
  const phone = await newPhone(t);
  await phone.context.clock.install();
  const page = await phone.open('/waits');
  await see(rowOf(page, busy), '60 min');
  await page.route('**/api/wait-times', (route) => route.fulfill({ json: [waitFor(busy, 75)] }));
  await page.clock.fastForward(MINUTE_MS);
  await see(rowOf(page, busy), '75 min');
});

test('offline, the waits are readable and keep ageing', async (t) => {
  const phone = await newPhone(t, { serviceWorkers: 'allow' });
  await see(await phone.open('/waits'), '60 min');
  await phone.goOffline();
  await phone.context.clock.install();

  const page = await phone.open('/waits');
  await see(page, 'You are offline');
  await see(rowOf(page, busy), '60 min');
  await phone.context.clock.fastForward(16 * MINUTE_MS);
  await see(rowOf(page, busy), 'may be out of date');
});
