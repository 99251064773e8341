import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { at, footway, geojson, OUTLINE } from '../../park/test/map/sketch.js';
import { parkFolder } from '../../park/test/support/parks.js';
import { startTestServer } from './support/servers.js';

const STEPS = { highway: 'steps' };
const PLACES = { gate: [0, 0], terrace: [100, 0], tower: [-200, 0], island: [0, 400] };
const MAP = [
  OUTLINE,
  footway('0,0 40,0'),
  footway('40,0 60,0', STEPS),
  footway('60,0 100,0'),
  footway('0,0 0,100 100,100 100,0'),
  footway('0,0 -100,0', STEPS),
  footway('-100,0 -200,0'),
  footway('0,400 200,400'),
];

const position = (x, y) => `${at(x, y).lat},${at(x, y).lng}`;
const rows = Object.entries(PLACES).map(([id, xy]) => `${id},${id},shop,${position(...xy)}`);

let server;
const route = (query) => server.visitor.get('/route').query(query);

before(async () => {
  const places = ['id,name,type,lat,lng', ...rows].join('\n');
  const dir = parkFolder({}, { 'map.geojson': geojson(MAP), 'places.csv': places });
  server = await startTestServer({ PARK_DIR: dir });
});
after(() => server.stop());

test('a visitor gets the line, distance and minutes between two places', async () => {
  const { body } = await route({ from: 'gate', to: 'terrace' }).expect(200);
  const { polyline, ...figures } = body;
  assert.deepEqual(figures, { distanceM: 100, minutes: 2, hasSteps: true });
  assert.deepEqual([polyline[0], polyline.length], [[-1.5, 52], 4]);
});

test('either end may be a position', async () => {
  const there = await route({ from: position(-10, 50), to: 'gate' }).expect(200);
  const back = await route({ from: 'gate', to: position(-10, 50).replace(',', ', ') }).expect(200);
  assert.deepEqual([there.body.distanceM, back.body.distanceM], [60, 60]);
});

test('a step-free walk takes the longer way round', async () => {
  const metres = { true: 300, 1: 300, false: 100, 0: 100, '': 100 };
  for (const [stepFree, expected] of Object.entries(metres)) {
    const { body } = await route({ from: 'gate', to: 'terrace', stepFree }).expect(200);
    assert.equal(body.distanceM, expected);
  }
});

test('the refusal says when only a way with steps exists', async () => {
  const { body } = await route({ from: 'gate', to: 'tower', stepFree: true }).expect(404);
  assert.deepEqual([body.code, body.stepsOnly], ['noRoute', true]);
  assert.match(body.message, /no step-free way/);
});

test('there is no route to an island, or from outside the park', async () => {
  for (const ends of [
    { from: 'gate', to: 'island' },
    { from: '48.85,2.35', to: 'gate' },
  ]) {
    const { body } = await route({ ...ends, stepFree: true }).expect(404);
    assert.deepEqual([body.code, body.stepsOnly], ['noRoute', false]);
  }
});

test('an unknown place is not found, and a bad query names its field', async () => {
  assert.equal((await route({ from: 'gate', to: 'nowhere' }).expect(404)).body.code, 'notFound');
  const bad = {
    'from=gate': 'to',
    'from=95,0&to=gate': 'from',
    'from=gate&from=tower&to=gate': 'from',
    'from=gate&to=tower&stepFree=maybe': 'stepFree',
  };
  for (const [query, field] of Object.entries(bad)) {
    assert.equal((await route(query).expect(400)).body.field, field);
  }
});
