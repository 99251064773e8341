import assert from 'node:assert/strict';
import { rmSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { createCalendar } from '../calendar.js';
import { loadPark } from '../loadPark.js';
import { newsAt } from '../news.js';
import { showTimesOf } from '../shows.js';
import { parkFolder } from './support/parks.js';
import { assertFindings, assertProblems } from './support/problems.js';

const STAGE = { 'places.csv': 'id,name,type,lat,lng,duration_min\nstage,Stage,show,52,1,18' };
const DAYTIME = { opensAt: '10:00', closesAt: '20:00' };
const item = (id, startsAt, endsAt, more) => ({
  id,
  kind: 'event',
  title: id,
  body: 'Come.',
  startsAt,
  endsAt,
  ...more,
});

async function parkWith(changes) {
  const { settings } = await loadPark(parkFolder(changes, STAGE));
  const calendar = createCalendar(settings, Date.parse('2027-07-10'));
  return {
    calendar,
    showsOn: (date) => showTimesOf(settings.shows, calendar.dayOn(date)),
    newsAt: (instant) => newsAt(settings.news, calendar, Date.parse(instant)),
  };
}

test('every problem in the folder is listed at once, by file and line', () => {
  const settings = `{
    "name": "Park",
    "timeZone": "Mars/Olympus",
    "hours": { "default": { "opensAt": "10:00" }, "dates": { "2027-02-30": { "closed": true } } },
    "products": [
      { "id": "day", "name": "Day", "priceMinor": 49.5, "maxPerOrder": 4 },
      { "id": "day", "name": "Day", "priceMinor": 4900, "maxPerOrder": 4 }
    ],
    "shows": [{ "placeId": "nowhere", "times": ["12:00"] }]
  }`;
  return assertProblems(
    parkFolder({}, { 'park.json': settings, 'places.csv': 'name,type,lat,lng\nA,ride,x,1' }),
    /^park.json, row 1: currency: Is missing/,
    /^park.json, row 3: timeZone: Use an IANA zone name/,
    /row 4: hours.default: Give opensAt and closesAt/,
    /row 4: hours.dates.2027-02-30: Use a real date/,
    /row 6: products\[0\].priceMinor: Use a whole number/,
    /row 7: products\[1\].id: The id "day" is used twice/,
    /row 9: shows\[0\].placeId: No place has the id "nowhere"/,
    /^places.csv, row 2: lat/,
  );
});

test('broken JSON, a missing file and a missing folder are each named', async () => {
  const holding = (text) => parkFolder({}, { 'park.json': text });
  await assertProblems(
    holding('{\n"name": "A"\n"currency": "GBP"}'),
    /row 3: This is not JSON: comma expected/,
  );
  await assertProblems(holding('['.repeat(200_000)), /nested too deeply/);
  await assertProblems(holding('null'), /expected object/);
  const dir = parkFolder();
  rmSync(path.join(dir, 'park.json'));
  await assertProblems(dir, /^park.json: The file is missing/);
  await assertProblems(path.join(dir, 'absent'), /no such folder/);
});

test('news must run forwards and link to something that exists', () => {
  const linking = (id, linkTarget) => item(id, '01-01', '12-31', { linkTarget });
  const news = [
    item('a', '2027-07-02', '2027-07-01'),
    item('b', '10-01', '2027-10-31'),
    linking('c', 'javascript:alert(1)'),
    linking('d', 'place:gone'),
    linking('e', 'product:gone'),
  ];
  return assertProblems(
    parkFolder({ news }, STAGE),
    /news\[0\].endsAt: Comes before startsAt/,
    /news\[1\].endsAt: Write both/,
    /news\[2\].linkTarget: Use place/,
    /news\[3\].linkTarget: No place/,
    /news\[4\].linkTarget: No product/,
  );
});

test('a misspelled key and a show that can never play are warned of', async () => {
  const shows = [{ placeId: 'stage', times: ['07:00'] }];
  const { warnings } = await loadPark(parkFolder({ dailyCapcity: 5, shows }, STAGE));
  assertFindings(warnings, [/dailyCapcity: This key is not known/, /never open at 07:00/]);
});

test("a date's hours outrank the season, which outranks a weekday's and the default", async () => {
  const { calendar } = await parkWith({
    season: { from: '2027-07-01', to: '2027-07-31' },
    hours: {
      default: DAYTIME,
      weekdays: { sat: { ...DAYTIME, closesAt: '23:00' }, mon: { closed: true } },
      dates: { '2027-07-17': { ...DAYTIME, closesAt: '15:00' }, '2027-08-02': DAYTIME },
    },
  });
  const closing = ['07-09', '07-10', '07-12', '07-17', '08-02', '08-07'].map(
    (day) => calendar.dayOn(`2027-${day}`).closesAt,
  );
  assert.deepEqual(closing, ['20:00', '23:00', null, '15:00', '20:00', null]);
});

test("shows keep to the day's hours, in order through midnight", async () => {
  const { showsOn } = await parkWith({
    hours: {
      default: DAYTIME,
      dates: { '2027-07-04': { ...DAYTIME, closesAt: '01:00' }, '2027-07-06': { closed: true } },
    },
    shows: [{ placeId: 'stage', times: ['00:30', '20:00', '12:00', '12:00'] }],
  });
  const starts = (date) => showsOn(date).map(({ start }) => start);
  assert.deepEqual(starts('2027-07-04'), ['12:00', '20:00', '00:30']);
  assert.deepEqual(starts('2027-07-05'), ['12:00', '20:00']);
  assert.deepEqual(starts('2027-07-06'), []);
  assert.equal(showsOn('2027-07-05')[0].durationMin, 18);
});

test('shows keep to their weekdays and their run, which may span the new year', async () => {
  const { showsOn } = await parkWith({
    shows: [{ placeId: 'stage', times: ['12:00'], weekdays: ['sat'], from: '12-01', to: '01-10' }],
  });
  const counts = ['2027-12-04', '2027-12-05', '2028-01-08', '2028-01-15'].map(
    (date) => showsOn(date).length,
  );
  assert.deepEqual(counts, [1, 0, 1, 0]);
});

test('news lasts to the end of its last day in park time, with what is to come after it', async () => {
  const park = await parkWith({
    news: [item('later', '2027-10-01', '2027-10-31'), item('now', '2027-07-01', '2027-07-10')],
  });
  const ids = (instant) => park.newsAt(instant).map(({ id }) => id);
  assert.deepEqual(ids('2027-07-10T22:59:00Z'), ['now', 'later']);
  assert.deepEqual(ids('2027-07-10T23:00:00Z'), ['later']);
});

test('yearly news comes round again, announced 30 days ahead', async () => {
  const park = await parkWith({ news: [item('winter', '12-01', '02-29')] });
  const runs = (instant) => park.newsAt(instant).map(({ startsAt, endsAt }) => [startsAt, endsAt]);
  assert.deepEqual(runs('2027-07-10T12:00:00Z'), []);
  assert.deepEqual(runs('2027-11-05T12:00:00Z'), [
    ['2027-12-01T00:00:00.000Z', '2028-02-29T23:59:59.000Z'],
  ]);
  assert.deepEqual(runs('2029-01-05T12:00:00Z'), [
    ['2028-12-01T00:00:00.000Z', '2029-02-28T23:59:59.000Z'],
  ]);
});
