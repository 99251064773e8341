import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { parkFolder } from '../../park/test/support/parks.js';
import { spawnServer, startTestServer, TEST_NOW, TEST_TODAY } from './support/servers.js';

const HEADER = 'id,name,type,lat,lng,vq_enabled';
const STAGE = 'stage,Stage,show,52,1,no';
const COMET = 'comet,Comet,ride,52,1,yes';
const folderOf = (rows, changes) =>
  parkFolder(changes, { 'places.csv': [HEADER, ...rows].join('\n') });
const offer = (id, endsAt) => ({
  id,
  kind: 'offer',
  title: id,
  body: id,
  startsAt: '2027-07-01',
  endsAt,
});

const server = await startTestServer({
  PARK_DIR: folderOf([STAGE, COMET], {
    shows: [{ placeId: 'stage', times: ['15:00', '12:00'], durationMin: 20 }],
    news: [offer('over', '2027-07-09'), offer('noon', '2027-07-10T12:00:00+01:00')],
  }),
});
after(server.stop);
const { visitor } = server;
const idsAt = async (caller, path) => (await caller.get(path).expect(200)).body.map(({ id }) => id);

test('a visitor lists places, and is not sent the same list twice', async () => {
  const { body, headers } = await visitor.get('/places').expect(200);
  assert.deepEqual(
    body.map(({ name }) => name),
    ['Stage', 'Comet'],
  );
  await visitor.get('/places').set('If-None-Match', headers.etag).expect(304);
  await visitor.get('/places/comet').expect(200, body[1]);
  await visitor.get('/places/constructor').expect(404);
});

test('show times come for one date, or for the next 30 days', async () => {
  const { body: today } = await visitor.get(`/show-times?date=${TEST_TODAY}`).expect(200);
  assert.deepEqual(
    today.map(({ placeId, date, start, durationMin }) => [placeId, date, start, durationMin]),
    [
      ['stage', TEST_TODAY, '12:00', 20],
      ['stage', TEST_TODAY, '15:00', 20],
    ],
  );
  const { body: coming } = await visitor.get('/show-times').expect(200);
  assert.deepEqual(coming.slice(0, 2), today);
  assert.equal(coming.at(-1).date, '2027-08-08');
  assert.equal(new Set(coming.map(({ id }) => id)).size, 29 * 2, 'one of the days is closed');
  await visitor.get('/show-times?date=2027-02-30').expect(400);
});

test('news is hidden once it has ended', async (t) => {
  t.after(() => server.setClock(TEST_NOW));
  assert.deepEqual(await idsAt(visitor, '/news'), ['noon']);
  await server.setClock('2027-07-10T11:00:01Z');
  assert.deepEqual(await idsAt(visitor, '/news'), []);
});

test('a bad folder stops the start with its problems, and a removed place is retired', async (t) => {
  await server.operator
    .post('/operator/wait-times', [{ placeId: 'comet', status: 'open' }])
    .expect(200);
  const startOn = (rows) => spawnServer({ ...server.env, PARK_DIR: folderOf(rows) });
  await assert.rejects(
    startOn(['stage,Stage,show,north,1', 'new,New,ride,52,1']),
    ({ message }) => {
      assert.match(message, /places.csv, row 2: lat is "north"/);
      assert.doesNotMatch(message, /^\s+at /m);
      return true;
    },
  );

  const later = await startOn([STAGE]);
  t.after(later.stop);
  assert.deepEqual(await idsAt(later.visitor, '/places'), ['stage']);
  const { body } = await later.visitor.get('/places/comet').expect(200);
  assert.deepEqual([body.name, body.retired, body.vqEnabled], ['Comet', true, false]);
  await later.visitor.get('/wait-times').expect(200, []);
  await later.visitor.get('/places/new').expect(404);
});
