import assert from 'node:assert/strict';
import { test } from 'node:test';

import { needsRealData, parkFolder, realData } from '../../park/test/support/parks.js';
import { DEMO_PARK_DIR } from '../../server/lib/paths.js';
import { minutesOf, timeOf } from '../dates.js';
import { retimeStops } from '../itinerary/editing.js';
import { planStops } from '../itinerary/planning.js';
import { createWalks } from '../itinerary/walks.js';
import { parkToVisit } from './support/visits.js';

const demo = await parkToVisit(DEMO_PARK_DIR);
const plan = (request, park = demo) => planStops(park.visit(request));
const idsOf = (stops) => stops.map(({ placeId }) => placeId);
const stopAt = (stops, id) => stops.find(({ placeId }) => placeId === id);
const mealOf = (stops) => stops.find(({ mealAt }) => mealAt);

function edit(request, saved, ids, doneIds = []) {
  const wanted = ids.map((id) => ({ place: demo.place(id), done: doneIds.includes(id) }));
  return retimeStops(demo.visit(request), saved, wanted);
}

test('places are chosen by thrill match, then by lowest wait', () => {
  const ids = idsOf(plan({ thrill: 3, dining: 'none' }));
  const fierce = demo.places.filter(({ thrill }) => thrill === 3);
  assert.deepEqual(
    fierce.filter(({ id }) => !ids.includes(id)),
    [],
  );
  const others = ids.map(demo.place).filter(({ thrill }) => thrill !== 3);
  assert.deepEqual(
    others.map(({ thrill, typicalWaitMin }) => `${thrill}: ${typicalWaitMin}`).sort(),
    ['2: 15', '2: 20', '2: 20', '2: 20'],
  );
});

test('rides come in the order of their rank', () => {
  const ranks = idsOf(plan({ thrill: 3 }))
    .map(demo.place)
    .filter(({ type }) => type === 'ride')
    .map(({ thrill, typicalWaitMin }) => [3 - thrill, typicalWaitMin]);
  assert.equal(ranks.length, 11);
  assert.deepEqual(
    ranks,
    ranks.toSorted((a, b) => a[0] - b[0] || a[1] - b[1]),
  );
});

test('each stop follows the last by its wait, its duration and the walk', () => {
  const stops = edit({}, [], ['orrery', 'krakens-wake']);
  const walks = [
    demo.router.route(demo.place('main-entrance'), demo.place('orrery')).minutes,
    demo.router.route(demo.place('orrery'), demo.place('krakens-wake')).minutes,
  ];
  assert.deepEqual(
    stops.map(({ walkMin }) => walkMin),
    walks,
  );
  assert.equal(stops[0].plannedAt, timeOf(minutesOf('09:30') + walks[0]));
  assert.equal(stops[1].plannedAt, timeOf(minutesOf('09:30') + walks[0] + 10 + 4 + walks[1]));
});

test('posted waits count only once the day is under way, and while they are fresh', () => {
  const waits = [
    { placeId: 'pyroclast', minutes: 0 },
    { placeId: 'ashwing', minutes: 5, updatedAt: 0 },
    { placeId: 'gyroscope', status: 'closed', minutes: null },
    { placeId: 'eruption', status: 'delayed', minutes: null },
    { placeId: 'mainspring', status: 'vqOnly', minutes: null },
  ];
  const waitAt = (stops, id) => [stopAt(stops, id).waitMin, stopAt(stops, id).typicalWait];
  const shutIn = (stops) =>
    ['gyroscope', 'eruption', 'mainspring'].filter((id) => stopAt(stops, id));

  const live = plan({ thrill: 3, time: '09:45', waits });
  assert.deepEqual(waitAt(live, 'pyroclast'), [0, false]);
  assert.deepEqual(waitAt(live, 'ashwing'), [55, true]);
  assert.deepEqual(shutIn(live), []);

  const early = plan({ thrill: 3, time: '08:00', waits });
  assert.deepEqual(waitAt(early, 'pyroclast'), [65, true]);
  assert.equal(shutIn(early).length, 3);
});

test('a ride that is closed only because it opens later is planned for later', () => {
  const waits = [{ placeId: 'riptide-rapids', status: 'closed', minutes: null }];
  assert.ok(stopAt(plan({ time: '09:35', waits }), 'riptide-rapids').plannedAt >= '10:30');
});

test('a gentle day takes in shows, without hours of standing about for one', () => {
  const stops = plan({ thrill: 1, withChildren: true, childHeightCm: 100 });
  assert.ok(idsOf(stops).filter((id) => demo.place(id).type === 'show').length >= 3);
  assert.ok(Math.max(...stops.map(({ freeMin }) => freeMin)) <= 30);
});

test('adults are not sent to rides that they are too tall for', () => {
  assert.ok(stopAt(plan({ thrill: 1, withChildren: true, childHeightCm: 100 }), 'puddle-ducks'));
  assert.equal(stopAt(plan({ thrill: 1 }), 'puddle-ducks'), undefined);
});

test('the meal is in the style asked for: lunch, a late lunch, or dinner', () => {
  assert.equal(demo.place(mealOf(plan({ dining: 'sitDown' })).placeId).category, 'restaurant');
  assert.equal(demo.place(mealOf(plan({ dining: 'quick' })).placeId).category, 'quick');
  assert.match(mealOf(plan({ arrival: '13:15' })).plannedAt, /^13:/);
  assert.match(mealOf(plan({ arrival: '15:00' })).plannedAt, /^(17:[45]|18:[0-3])/);
});

test('where dining has no categories, its names pick out a proper meal', async () => {
  const names = ['Chocolate Ice Cream Kitchen', 'Corner Café', "Sam's", 'Pizza Bay', 'Dock Diner'];
  async function mealAmong(count, dining) {
    const rows = names.slice(0, count).map((name) => `${name},dining,52,1`);
    const files = { 'places.csv': ['name,type,lat,lng', ...rows].join('\n') };
    return mealOf(plan({ dining }, await parkToVisit(parkFolder({}, files)))).name;
  }
  assert.equal(await mealAmong(5, 'quick'), 'Pizza Bay');
  assert.equal(await mealAmong(5, 'sitDown'), 'Dock Diner');
  assert.equal(await mealAmong(3, 'sitDown'), "Sam's");
  assert.equal(await mealAmong(2, 'quick'), 'Corner Café');
});

test('lunch at Kings Island is not ice cream', needsRealData, async () => {
  const park = await parkToVisit(realData('parks/kings-island'));
  for (const thrill of [1, 2, 3]) {
    const lunch = (dining) => mealOf(plan({ thrill, dining }, park)).name;
    assert.match(lunch('quick'), /Chicken|Grill|Pizzeria|Smokehouse/);
    assert.match(lunch('sitDown'), /Brewhouse|Diner/);
  }
});

test('lunch stays at lunchtime when the morning is emptied', () => {
  const saved = plan({});
  assert.equal(edit({}, saved, [mealOf(saved).placeId])[0].plannedAt, '11:45');
});

test('a stop that no longer fits is kept with its reason, and takes no time from the rest', () => {
  const request = { arrival: '20:00', withChildren: true, childHeightCm: 100 };
  const ids = ['pyroclast', 'puddle-ducks', 'bandstand', 'promenade-dodgems', 'lights-on-the-bay'];
  assert.deepEqual(
    edit(request, [], ids).map(({ plannedAt, problem }) => [plannedAt, problem]),
    [
      [null, 'afterClosing'],
      [null, 'outsideHours'],
      [null, 'noShow'],
      ['20:03', 'height'],
      ['20:35', undefined],
    ],
  );
});

test('during the day, times go on from now and from the stop ticked off last', () => {
  const ids = ['orrery', 'krakens-wake', 'mainspring'];
  const saved = edit({}, [], ids);
  const once = edit({ time: '10:00' }, saved, ids, ['krakens-wake']);
  const twice = edit({ time: '14:00' }, once, ids, ['orrery', 'krakens-wake']);
  const { minutes } = demo.router.route(demo.place('orrery'), demo.place('mainspring'));
  assert.deepEqual(
    twice.map(({ plannedAt }) => plannedAt),
    [once[0].plannedAt, saved[1].plannedAt, `14:0${minutes}`],
  );
});

test('a night at a park with no map runs past midnight, on estimated walks', async () => {
  const rides = [1, 2, 3, 4, 5, 6].map((number) => `Ride ${number},ride,52.00${number},1,20`);
  const hours = { default: { opensAt: '18:00', closesAt: '01:00' }, dates: {} };
  const files = { 'places.csv': ['name,type,lat,lng,typical_wait_min', ...rides].join('\n') };
  const park = await parkToVisit(parkFolder({ hours }, files));

  const stops = plan({ arrival: '23:30' }, park);
  assert.deepEqual(
    stops.map(({ plannedAt, walkMin, walkEstimated }) => [plannedAt, walkMin, walkEstimated]),
    [
      ['23:30', 0, false],
      ['23:57', 3, true],
      ['00:24', 3, true],
    ],
  );
  assert.deepEqual(
    plan({ arrival: '18:00', time: '00:30' }, park).map(({ plannedAt }) => plannedAt),
    ['00:30'],
  );
});

test('a place that no path reaches is not planned, and has an estimated walk if added', () => {
  const island = { ...demo.place('gyroscope'), id: 'island' };
  island.lat += 0.02;
  const places = [...demo.places, island];
  const visit = { ...demo.visit({ thrill: 3 }), places, walks: createWalks(places, demo.router) };
  assert.equal(stopAt(planStops(visit), 'island'), undefined);
  const [{ walkMin, walkEstimated }] = retimeStops(visit, [], [], island);
  assert.ok(walkEstimated && walkMin > 30);
});
