import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';

import { parkFolder } from '../../park/test/support/parks.js';
import { WaitTime } from '../models/WaitTime.js';
import { minutesOn } from './support/queue.js';
import { spawnServer, startTestServer, TEST_NOW } from './support/servers.js';
import { until } from './support/until.js';

const PLACES = `id,name,type,area,lat,lng
comet,The Comet,ride,Hills,52,1
salt,Salt & Pepper’s Café Spin,ride,Hills,52,1
salt-cafe,Salt & Pepper’s Café Spin,dining,Hills,52,1
train-1,Railway,ride,Hills,52,1
train-2,Railway,ride,Lake,52,1
$77,Flume,ride,Lake,52,1`;

const server = await startTestServer({ PARK_DIR: parkFolder({}, { 'places.csv': PLACES }) });
after(server.stop);
beforeEach(() => Promise.all([WaitTime.deleteMany(), server.setClock(TEST_NOW)]));

const open = (placeId, minutes, when = 0) => ({
  placeId,
  minutes,
  status: 'open',
  updatedAt: minutesOn(when),
});
const post = async (feed, to = server) =>
  (await to.operator.post('/operator/wait-times', feed).expect(200)).body;
const listed = async (from = server) => (await from.visitor.get('/wait-times').expect(200)).body;
const shown = async () =>
  Object.fromEntries(
    (await listed()).map(({ placeId, status, minutes }) => [placeId, `${status} ${minutes}`]),
  );

test("a wait shows at once, with the source's own time", async () => {
  const rows = [open('$77', 0), open('comet', 25, -20)];
  assert.deepEqual(await post(rows), { accepted: 2, ignored: 0, rejected: [] });
  assert.deepEqual(await listed(), rows);
});

test('only an operator may post, and only in a known shape', async () => {
  await server.visitor.post('/operator/wait-times', []).expect(401);
  const { body } = await server.operator.post('/operator/wait-times', { schedule: [] }).expect(400);
  assert.equal(body.code, 'unknownFeed');
  await server.operator.post('/operator/wait-times', Array(5001).fill({})).expect(413);
});

test('a row older than the stored one is ignored, within a feed too', async () => {
  assert.equal((await post([open('comet', 30, -1), open('comet', 10, -2)])).ignored, 1);
  assert.deepEqual(await post([open('comet', 5, -3)]), { accepted: 0, ignored: 1, rejected: [] });
  assert.deepEqual(await shown(), { comet: 'open 30' });
});

test('bad, unknown, ambiguous and future rows are reported one by one, and the rest taken', async () => {
  const { accepted, rejected } = await post([
    open('comet', -5),
    null,
    open('ghost', 5),
    { name: 'Railway', status: 'open' },
    open('salt', 5, 7),
    open('train-1', 15, 4),
    { ...open('salt', 5), updatedAt: '2027-07-10 10:00' },
  ]);
  assert.equal(accepted, 1);
  assert.deepEqual(
    rejected.map(({ index, code }) => `${index} ${code}`),
    ['0 invalid', '1 invalid', '2 unknownPlace', '3 ambiguousPlace', '4 inTheFuture', '6 invalid'],
  );
  assert.match(rejected[0].message, /^minutes: /);
  assert.match(rejected[3].message, /train-1, train-2/);
  assert.deepEqual(await shown(), { 'train-1': 'open 15' });
});

test('a ThemeParks.wiki reply is matched by id or by name, however it is written', async () => {
  const entity = (name, status, queue, more) => ({
    id: 'uuid',
    name,
    status,
    queue,
    entityType: 'ATTRACTION',
    lastUpdated: minutesOn(0),
    ...more,
  });
  await post({
    liveData: [
      entity("SALT AND PEPPER'S CAFE SPIN™", 'OPERATING', {
        STANDBY: { waitTime: 40 },
        RETURN_TIME: {},
      }),
      entity(
        'Salt & Peppers Café-Spin',
        'OPERATING',
        { STANDBY: { waitTime: null } },
        { entityType: 'RESTAURANT' },
      ),
      entity('comet!', 'OPERATING', { BOARDING_GROUP: {} }),
      entity('Flume', 'DOWN'),
      entity('Another name', 'REFURBISHMENT', undefined, { id: 'train-2' }),
    ],
  });
  assert.deepEqual(await shown(), {
    salt: 'open 40',
    'salt-cafe': 'open null',
    comet: 'vqOnly null',
    $77: 'delayed null',
    'train-2': 'closed null',
  });
});

test("in a Queue-Times reply the land tells namesakes apart, and a closed ride's 0 is no wait", async () => {
  const ride = (name, isOpen) => ({
    id: 1,
    name,
    is_open: isOpen,
    wait_time: 0,
    last_updated: minutesOn(0),
  });
  await post({
    lands: [{ name: 'LAKE', rides: [ride('Railway', true)] }],
    rides: [ride('Flume', false)],
  });
  assert.deepEqual(await shown(), { 'train-2': 'open 0', $77: 'closed null' });
});

test('while the park is shut every ride is closed, whatever the feed says', async () => {
  await post([open('comet', 25)]);
  await server.setClock('2027-07-10T19:00:00Z');
  assert.deepEqual(await listed(), [{ ...open('comet', null), status: 'closed' }]);
});

test('a row taken while the clock was wrong does not block the feed', async () => {
  await server.setClock(minutesOn(120));
  await post([open('comet', 90, 120)]);
  await server.setClock(TEST_NOW);
  await post([open('comet', 10)]);
  assert.deepEqual(await shown(), { comet: 'open 10' });
});

test('feeds that race on two processes leave both showing the newest row', async (t) => {
  const second = await spawnServer(server.env);
  t.after(second.stop);
  const ages = [7, 3, 9, 1, 8, 2, 6, 4];
  await Promise.all(
    ages.map((age, turn) => post([open('comet', age, -age)], turn % 2 ? server : second)),
  );
  await until(async () => (await listed(second))[0]?.minutes === 1);
  assert.deepEqual(await listed(), [open('comet', 1, -1)]);
});
