import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { parkFolder } from '../../park/test/support/parks.js';
import { forgetItinerariesOf } from '../services/itineraries.js';
import { callerAt } from './support/client.js';
import { bodyOf, refused } from './support/sales.js';
import { spawnServer, startTestServer, TEST_NOW, TEST_TODAY } from './support/servers.js';

const server = await startTestServer();
after(server.stop);

const LATER = '2027-07-12';
const PREFS = { thrill: 3, withChildren: false, dining: 'quick', arrival: '09:00' };
const ask = (guest, date, changes) =>
  guest.post('/itineraries', { date, prefs: { ...PREFS, ...changes } });
const idsOf = ({ stops }) => stops.map(({ placeId }) => placeId);

async function planned(date = LATER, changes = {}) {
  const guest = await server.newGuest();
  return { guest, plan: (await ask(guest, date, changes).expect(201)).body };
}

test('a guest has one itinerary for each date, and nobody else sees it', async () => {
  const { guest, plan } = await planned();
  assert.deepEqual([plan.userId, plan.date, plan.prefs], [guest.user.id, LATER, PREFS]);
  await Promise.all([1, 2, 3, 4].map(() => ask(guest, TEST_TODAY).expect(201)));
  const { body: again } = await ask(guest, LATER, { thrill: 1 });
  assert.notDeepEqual(idsOf(again), idsOf(plan));
  const { body: all } = await guest.get('/itineraries').expect(200);
  assert.deepEqual(
    all.map(({ date }) => date),
    [TEST_TODAY, LATER],
  );
  await guest.get(`/itineraries?date=${LATER}`).expect(200, [again]);

  const stranger = await server.newGuest();
  await stranger.get('/itineraries').expect(200, []);
  await stranger.put('/itineraries', again).expect(404);
  await server.visitor.get('/itineraries').expect(401);

  await forgetItinerariesOf(guest.user.id);
  await guest.get('/itineraries').expect(200, []);
});

test("today's plan starts from now, on the posted waits", async () => {
  await server.operator
    .post('/operator/wait-times', [
      { placeId: 'pyroclast', status: 'open', minutes: 5 },
      { placeId: 'gyroscope', status: 'closed' },
    ])
    .expect(200);
  const { plan } = await planned(TEST_TODAY);
  assert.ok(plan.stops[0].plannedAt > '11:00');
  assert.equal(plan.stops.find(({ placeId }) => placeId === 'pyroclast').waitMin, 5);
  assert.ok(!idsOf(plan).includes('gyroscope'));
  assert.ok(idsOf((await planned(LATER)).plan).includes('gyroscope'));
});

test('a day that cannot be planned is refused with its reason, and the old plan stays', async () => {
  const { guest, plan } = await planned();
  await refused(ask(guest, '2027-07-09'), 409, 'datePassed');
  await refused(ask(guest, '2027-07-13'), 409, 'parkClosed');
  await refused(ask(guest, '2031-01-01'), 409, 'parkClosed');
  await refused(ask(guest, LATER, { arrival: '21:00' }), 409, 'tooLate');
  await refused(ask(guest, LATER, { arrival: '20:58' }), 409, 'nothingFits');
  for (const bad of [{ thrill: 4 }, { arrival: '9am' }, { childHeightCm: 1.2 }, { dining: 'x' }]) {
    const { body } = await ask(guest, LATER, bad).expect(400);
    assert.equal(body.field, `prefs.${Object.keys(bad)}`);
  }
  await guest.get('/itineraries').expect(200, [plan]);
});

test('the server works out the times of a change, whatever times it is sent', async () => {
  const { guest, plan } = await planned();
  const same = { ...plan, stops: plan.stops.map((stop) => ({ ...stop, plannedAt: '03:00' })) };
  assert.deepEqual((await guest.put('/itineraries', same).expect(200)).body.stops, plan.stops);

  const stops = [{ placeId: plan.stops.at(-1).placeId, done: true }];
  const { body } = await guest.put('/itineraries', { date: LATER, stops, add: 'bandstand' });
  assert.deepEqual(idsOf(body), [stops[0].placeId, 'bandstand']);
  assert.ok(body.stops[0].done && body.stops[0].plannedAt < '09:45');
  assert.equal(body.stops[1].plannedAt, '10:30');
  await guest.get('/itineraries').expect(200, [body]);
});

test('an itinerary can be sent back as it came, again and again, by id or by date', async () => {
  const { guest, plan } = await planned();
  const path = `/itineraries/${plan.id}`;
  const changes = [
    ['/itineraries', plan],
    [path, plan],
    [path, {}],
    ['/itineraries', { id: plan.id }],
    ['/itineraries', { date: LATER }],
  ];
  for (const [index, [to, naming]] of changes.entries()) {
    const stops = plan.stops.slice(index + 1);
    assert.deepEqual(idsOf(await bodyOf(guest.put(to, { ...naming, stops }))), idsOf({ stops }));
  }
  await refused(guest.put('/itineraries', { stops: [] }), 400, 'invalid');

  const prefs = { ...PREFS, arrival: '11:00' };
  const later = await bodyOf(guest.put(path, { ...plan, prefs }));
  assert.deepEqual(later.prefs, prefs);
  assert.ok(later.stops[0].plannedAt > '11:00');
  await guest.get(path).expect(200, later);
});

test('a repeated place, an unknown one, too many, or an outdated copy changes nothing', async () => {
  const { guest, plan } = await planned();
  const put = (changes) =>
    guest.put('/itineraries', { ...plan, expectedRevision: plan.revision, ...changes });
  const many = (await guest.get('/places')).body.map(({ id }) => ({ placeId: id }));
  await refused(put({ add: plan.stops[0].placeId }), 409, 'alreadyPlanned');
  await refused(put({ add: 'nowhere' }), 404, 'notFound');
  await refused(put({ stops: many.slice(0, 30), add: many[30].placeId }), 409, 'itineraryFull');
  await refused(put({ stops: many }), 400, 'invalid');
  await guest.get('/itineraries').expect(200, [plan]);

  const replies = await Promise.all([1, 2, 3].map((count) => put({ stops: many.slice(0, count) })));
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 409, 409]);
  await refused(put({}), 409, 'itineraryChanged');
});

test('a plan for a day that has passed leaves the list', async (t) => {
  const { guest, plan } = await planned(TEST_TODAY);
  t.after(() => server.setClock(TEST_NOW));
  await server.setClock('2027-07-10T23:30:00Z');
  await guest.get('/itineraries').expect(200, []);
  await refused(guest.put('/itineraries', plan), 409, 'datePassed');
});

test('a place that leaves the park stays in a saved plan, named and marked', async (t) => {
  const { guest, plan } = await planned();
  const [gone, kept] = plan.stops;
  const files = { 'places.csv': `id,name,type,lat,lng\n${kept.placeId},Kept,ride,52,1` };
  const later = await spawnServer({ ...server.env, PARK_DIR: parkFolder({}, files) });
  t.after(later.stop);
  const returning = callerAt(later.url, guest.token);
  const outline = ({ stops }) =>
    stops.slice(0, 2).map(({ name, plannedAt, problem }) => [name, plannedAt, problem]);

  const [saved] = (await returning.get('/itineraries').expect(200)).body;
  assert.deepEqual(outline(saved)[0], [gone.name, null, 'retired']);
  assert.deepEqual(outline((await returning.put('/itineraries', saved).expect(200)).body), [
    [gone.name, null, 'retired'],
    ['Kept', '10:00', undefined],
  ]);
});
