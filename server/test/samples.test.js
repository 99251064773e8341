import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';

import mongoose from 'mongoose';

import { DAY_MS } from '../../core/dates.js';
import { loadPark } from '../../park/loadPark.js';
import { createOfflineCheck } from '../lib/offlineCheck.js';
import { emptyDatabase, withDatabase } from './support/database.js';
import { bodyOf, buyTickets, scanAtGate } from './support/sales.js';
import { answerTo, SAMPLE_PARK, SAMPLES } from './support/samples.js';
import { spawnServer } from './support/servers.js';

/** `now` without the fields that have been added since `then`. */
function asItWas(then, now) {
  if (Array.isArray(now)) return now.map((each, at) => asItWas(then?.[at], each));
  if (!then || !now || typeof then !== 'object') return now;
  return Object.fromEntries(Object.keys(then).map((key) => [key, asItWas(then[key], now[key])]));
}

async function load(db, collections) {
  for (const [name, { indexes, documents }] of Object.entries(collections)) {
    // MongoDB expires documents by its own clock, which cannot be turned back.
    const expiring = indexes.filter((index) => 'expireAfterSeconds' in index);
    const later = expiring.map(({ key }) => [Object.keys(key)[0], new Date(Date.now() + DAY_MS)]);
    const collection = await db.createCollection(name);
    if (indexes.length > 0) await collection.createIndexes(indexes);
    const kept = documents.map((each) => ({ ...each, ...Object.fromEntries(later) }));
    if (kept.length > 0) await collection.insertMany(kept);
  }
}

/** Tokens expire by the real clock, so the server's is put back to when the sample was taken. */
function realClockAt(instant) {
  const code = `const real = Date.now; Date.now = () => real() - ${Date.now() - Date.parse(instant)}`;
  return `--import=data:text/javascript,${encodeURIComponent(code)}`;
}

test('the sample park folder opens with no warning', async () => {
  const { places, map, files, warnings } = await loadPark(SAMPLE_PARK);
  assert.deepEqual(warnings, []);
  assert.equal(places.length, 4);
  assert.ok(map && files.has('map/tiles.pmtiles'));
});

for (const name of readdirSync(SAMPLES)) {
  const textOf = (file) => readFileSync(path.join(SAMPLES, name, `${file}.json`), 'utf8');
  const { parkNow, realNow, calls } = JSON.parse(textOf('calls'));
  const { codes, pack: savedPack } = JSON.parse(textOf('codes'));

  describe(`the sample ${name}`, () => {
    let database;
    let server;
    before(async () => {
      database = await emptyDatabase();
      const collections = mongoose.mongo.BSON.EJSON.parse(textOf('database'));
      await withDatabase(database.url, (db) => load(db, collections));
      server = await spawnServer({
        ...JSON.parse(textOf('secrets')),
        MONGO_URL: database.url,
        PARK_DIR: SAMPLE_PARK,
        DEMO_NOW: parkNow,
        NODE_OPTIONS: realClockAt(realNow),
      });
    });
    after(async () => {
      await server?.stop();
      await database.stop();
    });

    test('gives the answers that its own release gave', async () => {
      for (const { status, reply, ...call } of calls) {
        const then = { call: call.call, status, reply };
        const now = { call: call.call, ...(await answerTo(server.url, call)) };
        assert.deepEqual(asItWas(then, now), then);
      }
    });

    test('has its QR codes judged as before: by its gate pack, a new one, and online', async () => {
      const packs = [savedPack, await bodyOf(server.operator.get('/operator/gate-pack'))];
      const offline = packs.map(createOfflineCheck);
      for (const { what, qrPayload, result } of codes) {
        const scans = offline.map((check) => check(qrPayload, Date.parse(parkNow)));
        scans.push(await scanAtGate(server.operator, qrPayload));
        for (const scan of scans) assert.equal(scan.result, result, what);
      }
    });

    test('goes on selling', async () => {
      const [ticket] = await buyTickets(await server.newGuest());
      assert.equal((await scanAtGate(server.operator, ticket.qrPayload)).result, 'admitted');
    });
  });
}
