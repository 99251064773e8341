import assert from 'node:assert/strict';
import { test } from 'node:test';

import { openPark } from './support/park.js';
import { press, see, shot } from './support/phone.js';

const { server, newPhone } = await openPark();
const read = async (list) => (await fetch(`${server.url}/api/${list}`)).json();

test("Home shows today's hours, waits, shows and a sign-in prompt to a visitor", async (t) => {
  const rides = (await read('places')).filter(({ type }) => type === 'ride').slice(0, 4);
  const waits = [40, 10, 0, 25].map((minutes, index) => ({
    placeId: rides[index].id,
    status: 'open',
    minutes,
  }));
  await server.operator.post('/operator/wait-times', waits).expect(200);
  const page = await (await newPhone(t)).open('/');
  await see(page, '09:30–21:00');
  await see(page, 'Open now');
  await see(page, 'Shortest waits');
  await see(page, 'Next shows');
  await shot(page, 'home');
  await (await see(page, 'Sign in to keep your tickets')).scrollIntoViewIfNeeded();
  await shot(page, 'home-foot');
  const rows = await page.getByTestId('place-row').allInnerTexts();
  assert.deepEqual(
    rows.map((row) => /(\d+) min/.exec(row)[1]),
    ['0', '10', '25'],
  );
});

test('a news item opens from the banner and leads to its place', async (t) => {
  const item = (await read('news')).find(({ linkTarget }) => linkTarget?.startsWith('place:'));
  const place = await read(`places/${item.linkTarget.replace('place:', '')}`);
  const page = await (await newPhone(t)).open('/');
  await (await see(page, item.title)).click();
  await see(page, item.body);
  await shot(page, 'news');
  await press(page, `See ${place.name}`);
  await see(page, place.description);
});

test('news that has ended is hidden, even when it is in the saved list', async (t) => {
  const [first, second] = await read('news');
  const phone = await newPhone(t);
  const json = [{ ...first, endsAt: '2020-01-01T00:00:00.000Z' }, second];
  await phone.context.route('**/api/news', (route) => route.fulfill({ json }));
  const page = await phone.open(`/news/${first.id}`);
  await press(page, 'See what is on');
  await see(page, second.title);
  assert.equal(await page.getByText(first.title).count(), 0);
});

test('hours, show times and news are readable offline after one visit to Home', async (t) => {
  const [item] = await read('news');
  const tomorrow = (await read('park-days'))[1];
  const [show] = await read(`show-times?date=${tomorrow.date}`);
  const phone = await newPhone(t, {
    serviceWorkers: 'allow',
    viewport: { width: 320, height: 640 },
  });
  await see(await phone.open('/'), item.title);
  await phone.goOffline();

  const page = await phone.open('/');
  await see(page, 'You are offline');
  await shot(page, 'home-offline');
  await press(page, /^Hours & Schedule/);
  await see(page, 'Show times');
  assert.equal(await page.getByRole('radio').count(), 30);
  await page.getByRole('radio').nth(1).click();
  await see(page, "In the park's local time");
  await see(page, new RegExp(`^${show.start}$`));
  await shot(page, 'hours-offline');
  await see(await phone.open(`/news/${item.id}`), item.body);
});
