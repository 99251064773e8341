import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { parkFolder } from '../../park/test/support/parks.js';
import { simulateWaits } from '../demo/simulatedWaits.js';
import { runtime } from '../lib/runtime.js';
import { startTestServer, TEST_TODAY } from './support/servers.js';

const PLACES = [
  'name,type,category,lat,lng,opens_at,closes_at',
  ...Array.from({ length: 20 }, (_, index) => `Coaster ${index},ride,coaster,52,1`),
  'Matinee,show,,52,1,13:00,16:00',
  'Gifts,shop,,52,1',
].join('\n');

const server = await startTestServer({
  PARK_DIR: parkFolder({}, { 'places.csv': PLACES }),
  DEMO_FEEDS: 'on',
});
after(server.stop);

function waitsAt(time) {
  const { park, calendar } = runtime;
  return simulateWaits(park.places, calendar, calendar.instant(TEST_TODAY, time));
}
const totalAt = (time) => waitsAt(time).reduce((sum, { minutes }) => sum + minutes, 0);

test('the demo has a wait for every ride and show from its first request', async () => {
  const { body } = await server.visitor.get('/wait-times').expect(200);
  assert.equal(body.length, 21);
  assert.ok(body.filter(({ minutes }) => minutes > 0).length > 15);
});

test('queues build through the day and fall away before closing', () => {
  assert.ok(totalAt('14:30') > 1.5 * totalAt('10:05'));
  assert.ok(totalAt('14:30') > 1.5 * totalAt('19:55'));
});

test("a place is closed outside its own hours and the park's", () => {
  assert.deepEqual(
    ['12:00', '14:00'].map((time) => waitsAt(time).at(-1).status),
    ['closed', 'open'],
  );
  assert.ok(waitsAt('21:00').every(({ status }) => status === 'closed'));
});
