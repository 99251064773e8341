import assert from 'node:assert/strict';
import { test } from 'node:test';

import { needsRealData, parkFolder, realData } from '../park/test/support/parks.js';
import { spawnServer } from '../server/test/support/servers.js';
import { openPark } from './support/park.js';
import { press, see, shot } from './support/phone.js';

const { server, newPhone } = await openPark();
const places = (await server.visitor.get('/places')).body;

const rowsOf = (page) => page.getByTestId('place-row').filter({ visible: true });
const seeCount = (page, count) => see(page, new RegExp(`^${count} places?$`));
const seeCountOf = (page, matches) => seeCount(page, places.filter(matches).length);

test('acceptance 1: filtering the guide by Dining lists only dining places', async (t) => {
  const page = await (await newPhone(t)).open('/guide');
  await seeCount(page, places.length);
  await shot(page, 'guide');
  await press(page, 'Dining', 'radio');
  await seeCountOf(page, ({ type }) => type === 'dining');
  await shot(page, 'guide-dining');

  const names = (await rowsOf(page).allInnerTexts()).map((text) => text.split('\n')[0]);
  const types = names.map((name) => places.find((place) => place.name === name).type);
  assert.deepEqual([...new Set(types)], ['dining']);
});

test('search knows everyday words, and the filters narrow the guide', async (t) => {
  const page = await (await newPhone(t, { viewport: { width: 320, height: 640 } })).open('/guide');
  await page.getByLabel('Search places').fill('restroom');
  await see(page, /^Toilets · /);
  await page.getByLabel('Search places').fill('zzzzzz');
  await press(page, 'Show all places');
  await seeCount(page, places.length);

  await press(page, 'Child’s height', 'checkbox');
  await page.getByLabel('Height in cm').fill('1.1');
  await press(page, 'Show what fits');
  await see(page, 'Enter a height from 50 to 220 cm.');
  await page.getByLabel('Height in cm').fill('110');
  await press(page, 'Show what fits');
  await press(page, 'Rides', 'radio');
  const fits = ({ type, heightMinCm, heightMaxCm }) =>
    type === 'ride' && (heightMinCm ?? Infinity) <= 110 && (heightMaxCm ?? Infinity) >= 110;
  await seeCountOf(page, fits);
  await press(page, 'Wheelchair', 'checkbox');
  await seeCountOf(page, (place) => fits(place) && place.access.wheelchair === 'stay');
  await shot(page, 'guide-filters');
});

test('a favourite is kept, and the guide is readable offline', async (t) => {
  const phone = await newPhone(t, { serviceWorkers: 'allow' });
  const show = places.find(({ type }) => type === 'show');
  let page = await phone.open(`/places/${show.id}`);
  await see(page, /^Next at /);
  await press(page, 'Favourite', 'checkbox');
  await page.waitForFunction(() => localStorage.getItem('park-guide/favourites'));
  await shot(page, 'place');
  await phone.goOffline();

  page = await phone.open('/guide');
  await see(page, 'You are offline');
  await press(page, 'Favourites', 'checkbox');
  await seeCount(page, 1);
  await rowsOf(page).click();
  await see(page, show.description);
  await see(page, /^Next at /);
});

test('accessibility notes filter by wheelchair, sensory and companion needs', async (t) => {
  const page = await (await newPhone(t)).open('/accessibility');
  await press(page, 'Companion rules', 'checkbox');
  await seeCountOf(page, ({ access }) => access.companion);
  await press(page, 'Wheelchair access', 'checkbox');
  const seated = ({ access }) => access.companion && access.wheelchair === 'stay';
  await seeCountOf(page, seated);
  await press(page, 'Sensory needs', 'checkbox');
  await press(page, 'Loud noise', 'checkbox');
  const quiet = ({ access: { sensory } }) => sensory.length > 0 && !sensory.includes('loud');
  await seeCountOf(page, (place) => seated(place) && quiet(place));
  await shot(page, 'accessibility');
});

test('a link to an unknown place leads back to the guide', async (t) => {
  const page = await (await newPhone(t)).open('/places/no-such-place');
  await see(page, 'This place is not in the guide.');
  await press(page, 'Browse the guide');
  await seeCount(page, places.length);
});

test('a place that has left the park shows its name, and that it has closed', async (t) => {
  const PARK_DIR = parkFolder({}, { 'places.csv': 'name,type,lat,lng\nComet,ride,52,1' });
  const later = await spawnServer({ ...server.env, PARK_DIR });
  t.after(later.stop);
  const page = await (await newPhone(t, {}, later)).open('/places/pyroclast');
  await page.getByRole('heading', { name: 'Pyroclast' }).waitFor();
  await see(page, 'Pyroclast has closed for good.');
  await shot(page, 'place-retired');
});

test('only a place with a virtual queue offers to book it', async (t) => {
  const phone = await newPhone(t);
  const plain = await phone.open('/places/orrery');
  await see(plain, 'Add to itinerary');
  assert.equal(await plain.getByText('Book VQ').count(), 0);
  const page = await phone.open('/places/pyroclast');
  await press(page, 'Book VQ');
  await page.waitForURL('/queue?placeId=pyroclast');
});

test('Kings Island lists 133 places, and Orion needs 137 cm', needsRealData, async (t) => {
  const park = await spawnServer({
    PARK_DIR: realData('parks/kings-island'),
    DEMO_NOW: '2027-07-10T16:00:00Z',
  });
  t.after(park.stop);
  const page = await (await newPhone(t, {}, park)).open('/guide');
  await seeCount(page, 133);
  await shot(page, 'guide-kings-island');
  await page.getByLabel('Search places').fill('orion');
  await rowsOf(page)
    .filter({ hasText: /^Orion/ })
    .first()
    .click();
  await see(page, 'Good to know');
  await see(page, 'At least 137 cm');
  await see(page, 'Wheelchair access not known');
  await shot(page, 'place-kings-island');
});
