// Uses the product as guests and staff do, and saves what it stored. See fixtures/README.md.
import { cpSync, existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import mongoose from 'mongoose';

import { secretsIn } from '../server/demo/dataFolder.js';
import { generateTicketKey } from '../server/lib/signingKeys.js';
import { OPERATOR_KEY } from '../server/test/support/client.js';
import { emptyDatabase, scratchDir, withDatabase } from '../server/test/support/database.js';
import { bodyOf } from '../server/test/support/sales.js';
import { answerTo, SAMPLE_PARK, SAMPLES } from '../server/test/support/samples.js';
import { spawnServer } from '../server/test/support/servers.js';
import { until } from '../server/test/support/until.js';
import { runPhone } from './sample/phone.js';
import { enjoyRides } from './sample/rides.js';
import { sellTickets, sellYesterday } from './sample/tickets.js';

const YESTERDAY = '2027-07-09T02:00:00Z';
const NEWS_TIME = '2027-07-09T03:00:00Z';
const TODAY = '2027-07-10T02:00:00Z';

const [name = ''] = process.argv.slice(2);
if (!/^[\w-]+$/.test(name) || existsSync(path.join(SAMPLES, name))) {
  console.error('Name a new sample. A saved one is never replaced.');
  process.exit(1);
}

/** JSON with a line for each record, which is shorter than full indenting and as easy to search. */
function toLines(value, depth, indent = '') {
  const entries = typeof value === 'object' && value ? Object.entries(value) : [];
  if (depth === 0 || entries.length === 0) return JSON.stringify(value);
  const isList = Array.isArray(value);
  const lines = entries.map(
    ([key, each]) =>
      `${indent} ${isList ? '' : `${JSON.stringify(key)}: `}${toLines(each, depth - 1, `${indent} `)}`,
  );
  return `${isList ? '[' : '{'}\n${lines.join(',\n')}\n${indent}${isList ? ']' : '}'}`;
}

const draft = scratchDir();
const save = (file, value, depth) =>
  writeFileSync(path.join(draft, file), `${toLines(JSON.parse(JSON.stringify(value)), depth)}\n`);

async function dump(db) {
  const collections = {};
  for (const each of await db.collections()) {
    const indexes = (await each.indexes()).filter((index) => index.name !== '_id_');
    collections[each.collectionName] = { indexes, documents: await each.find().toArray() };
  }
  return mongoose.mongo.BSON.EJSON.serialize(
    Object.fromEntries(Object.entries(collections).sort()),
  );
}

/** The park as it was the day before, with a place and a news item that have since gone. */
function earlierPark() {
  const dir = scratchDir();
  cpSync(SAMPLE_PARK, dir, { recursive: true });
  const sheet = path.join(dir, 'places.csv');
  const retired = `swings,ride,family,Swings,Hill,35.0005,139.0010${','.repeat(14)}\n`;
  writeFileSync(sheet, readFileSync(sheet) + retired);
  const file = path.join(dir, 'park.json');
  const settings = JSON.parse(readFileSync(file));
  settings.news.push({ ...settings.news[0], id: 'gone', startsAt: NEWS_TIME, endsAt: TODAY });
  writeFileSync(file, JSON.stringify(settings));
  return dir;
}

async function record(url, { only, ...call }) {
  const { status, reply } = await answerTo(url, call);
  if (status >= 400) throw new Error(`${call.call}: ${JSON.stringify(reply)}`);
  const kept = only ? Object.fromEntries(only.map((key) => [key, reply[key]])) : reply;
  return { ...call, status, reply: kept };
}

const database = await emptyDatabase();
const env = { MONGO_URL: database.url, DATA_DIR: scratchDir() };
let server;
try {
  server = await spawnServer({ ...env, PARK_DIR: earlierPark(), DEMO_NOW: YESTERDAY });
  const earlier = await sellYesterday(server);
  await server.setClock(NEWS_TIME);
  await withDatabase(database.url, (db) =>
    until(() => db.collection('newshandouts').findOne({ done: true })),
  );
  await server.stop();

  const secrets = { ...secretsIn(env.DATA_DIR), OPERATOR_KEY };
  secrets.TICKET_KEYS = `${generateTicketKey(2)},${secrets.TICKET_KEYS}`;
  server = await spawnServer({ ...env, ...secrets, PARK_DIR: SAMPLE_PARK, DEMO_NOW: TODAY });
  const sales = await sellTickets(server, earlier);
  const rides = await enjoyRides(server, sales);
  const phone = runPhone(server, sales.guest, [...sales.screens, ...rides.screens]);

  const { now } = await bodyOf(server.visitor.get('/park'));
  const clocks = { parkNow: now, realNow: new Date() };
  const pack = await bodyOf(server.operator.get('/operator/gate-pack'));
  save('secrets.json', secrets, 1);
  save('phone.json', { ...clocks, ...phone }, 2);
  save('codes.json', { codes: sales.codes, pack }, 2);
  save('database.json', await withDatabase(database.url, dump), 3);
  const answered = [];
  for (const call of [...rides.calls, ...sales.calls])
    answered.push(await record(server.url, call));
  save('calls.json', { ...clocks, calls: answered }, 2);
  cpSync(draft, path.join(SAMPLES, name), { recursive: true });
} finally {
  await server?.stop();
  await database.stop();
}
