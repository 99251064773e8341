import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import { stringify } from 'csv-stringify/sync';

import { needsRealData, parkFolder, realData } from '../../park/test/support/parks.js';
import { startTestServer } from './support/servers.js';

const feed = (name) => JSON.parse(readFileSync(realData('feeds', `${name}.json`)));

// A park's own sheet spells names more plainly than the feeds do.
const asTyped = (name) =>
  name
    .toUpperCase()
    .replace(/[™'’]/g, '')
    .replace(/[^A-Z0-9]+/g, ' ')
    .trim();

test('real replies are taken as they came', needsRealData, async (t) => {
  const [evening, morning, studios] = [
    'mk_live_evening',
    'mk_live_before_opening',
    'hollywood_studios',
  ].map(feed);
  const entities = evening.liveData.filter(({ entityType }) => entityType !== 'PARK');
  const names = [...entities, ...studios.lands.flatMap(({ rides }) => rides)].map(({ name }) =>
    asTyped(name),
  );
  const rows = [
    ['id', 'name', 'type', 'lat', 'lng'],
    ...names.map((name) => [name, name, 'ride', 28, -81]),
  ];
  const server = await startTestServer({
    PARK_DIR: parkFolder({}, { 'places.csv': stringify(rows) }),
  });
  t.after(server.stop);
  const post = async (reply) =>
    (await server.operator.post('/operator/wait-times', reply).expect(200)).body;
  const waitOf = async (name) => {
    const { body } = await server.visitor.get('/wait-times');
    return body.find(({ placeId }) => placeId === asTyped(name));
  };

  await t.test('ThemeParks.wiki: figures, null waits, refurbishment and a stale row', async () => {
    const { accepted, rejected } = await post(evening);
    assert.equal(accepted, 60);
    assert.deepEqual(
      rejected.map(({ name }) => name),
      ['Magic Kingdom Park'],
    );
    for (const { name, status, queue, lastUpdated } of entities) {
      const wait = await waitOf(name);
      assert.equal(wait.status, status === 'OPERATING' ? 'open' : 'closed', name);
      assert.equal(wait.minutes, queue?.STANDBY?.waitTime ?? null, name);
      assert.equal(Date.parse(wait.updatedAt), Date.parse(lastUpdated), name);
    }
  });

  await t.test("last night's reply does not undo this morning's", async () => {
    await post(morning);
    assert.ok((await post(evening)).ignored > 30);
    assert.equal((await waitOf('Space Mountain')).status, 'closed');
  });

  await t.test('Queue-Times: 0 is a wait only on an open ride', async () => {
    assert.deepEqual(await post(studios), { accepted: 25, ignored: 0, rejected: [] });
    assert.equal((await waitOf('Star Wars Launch Bay')).minutes, 0);
    assert.equal((await waitOf('Star Wars Launch Bay Theater')).minutes, null);
  });

  await t.test('a schedule is not a wait feed', () =>
    server.operator.post('/operator/wait-times', feed('mk_schedule')).expect(400),
  );
});
