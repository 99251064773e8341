import assert from 'node:assert/strict';
import { test } from 'node:test';

import { until } from '../server/test/support/until.js';
import { openPark } from './support/park.js';
import { press, see, shot } from './support/phone.js';
import { drawn } from './support/tour.js';

const DRAG_MS = 5000;

const { server, newPhone } = await openPark();
const places = await (await fetch(`${server.url}/api/places`)).json();

test('the map draws tiles, pins and labels when first opened offline, asking no other host', async (t) => {
  const phone = await newPhone(t, { serviceWorkers: 'allow' });
  const addresses = [];
  phone.context.on('request', (request) => addresses.push(request.url()));
  const home = await phone.open('/');
  await home.waitForFunction(() => Object.keys(localStorage).some((key) => key.includes('places')));
  await phone.goOffline();

  const page = await phone.open('/map');
  for (const layer of ['buildings', 'paths', 'land-names', 'pins']) await drawn(page, layer);
  await shot(page, 'map-offline');
  const elsewhere = addresses.filter(
    (url) => !url.startsWith('data:') && new URL(url).origin !== server.url,
  );
  assert.deepEqual(elsewhere, []);
});

test('pins show waits and keep apart, and a tap opens the place', async (t) => {
  const waits = places
    .filter(({ type }) => type === 'ride')
    .map(({ id }, index) => ({ placeId: id, status: 'open', minutes: index * 5 }));
  await server.operator.post('/operator/wait-times', waits).expect(200);
  const page = await (await newPhone(t)).open('/map');
  await page.waitForFunction(() => {
    const map = globalThis.document.querySelector('canvas')?.map;
    return (
      map?.getLayer('pins') &&
      map.queryRenderedFeatures({ layers: ['pins'] }).some((pin) => pin.properties.tag)
    );
  });
  const pins = await drawn(page, 'pins');
  await shot(page, 'map');
  for (const a of pins) {
    for (const b of pins) assert.ok(a.id === b.id || Math.hypot(a.x - b.x, a.y - b.y) > 24);
  }
  const pin = pins.find(({ tag }) => tag);
  await page.touchscreen.tap(pin.x, pin.y);
  await page.getByRole('heading', { name: pin.name }).waitFor();
  await drawn(page, 'selected-pin');
  await shot(page, 'map-sheet');
  await press(page, 'Details');
  await page.waitForURL(`/places/${pin.id}`);
});

test('search finds a place, and one tap finds the toilets nearest to the guest', async (t) => {
  const toilets = places.findLast(({ category }) => category === 'toilets');
  const geolocation = { latitude: toilets.lat + 0.0001, longitude: toilets.lng };
  const page = await (
    await newPhone(t, { geolocation, permissions: ['geolocation'] })
  ).open('/map');
  await page.getByLabel('Search the map').fill('zzzzqq');
  await see(page, 'Nothing on the map matches');
  await page.getByLabel('Search the map').fill(places[0].name);
  await page.getByRole('button', { name: places[0].name }).first().waitFor();
  await shot(page, 'map-search');
  await page.getByRole('button', { name: places[0].name }).first().click();
  assert.equal((await drawn(page, 'selected-pin'))[0].id, places[0].id);
  await press(page, 'Close');

  await press(page, 'Show where I am');
  await drawn(page, 'guest');
  await press(page, 'Toilets', 'radio');
  await page.getByRole('heading', { name: toilets.name }).waitFor();
  assert.equal((await drawn(page, 'selected-pin'))[0].id, toilets.id);
  await shot(page, 'map-toilets');
});

test('a place leads to its pin and to directions, and its sheet drags shut', async (t) => {
  const [place] = places;
  const page = await (await newPhone(t)).open(`/places/${place.id}`);
  async function visitDirections() {
    await press(page, 'Directions');
    await see(page, `To ${place.name}`);
    await press(page, 'Back');
  }
  await visitDirections();
  await press(page, 'Show on map');
  await visitDirections();

  async function dragShut() {
    const heading = page.getByRole('heading', { name: place.name });
    await heading.hover({ timeout: DRAG_MS });
    await page.mouse.down();
    await page.mouse.move(195, 840, { steps: 10 });
    await page.mouse.up();
    await heading.waitFor({ state: 'hidden', timeout: DRAG_MS });
  }
  // A drag that begins while the sheet is still sliding in can miss it.
  await until(async () => {
    await dragShut().catch((error) => assert.equal(error.name, 'TimeoutError'));
    return page.getByRole('button', { name: 'Near me' }).isVisible();
  });
  await press(page, 'Near me');
  await see(page, 'Choose a starting place');
});
