import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { promisify } from 'node:util';

import dotenv from 'dotenv';

import { replicaSetUrl, startReplicaSet } from '../demo/mongod.js';
import { createOfflineCheck } from '../lib/offlineCheck.js';
import { ROOT } from '../lib/paths.js';
import { findProgram } from '../lib/programs.js';
import { callerAt } from './support/client.js';
import { scratchDir } from './support/database.js';
import { assertBalanced, readLedger } from './support/ledger.js';
import { buyLive, liveSettings, spawnLive } from './support/live.js';
import { payloadsOf, startRush } from './support/rush.js';
import { bodyOf, scanAtGate } from './support/sales.js';

const mongodump = await findProgram('mongodump', 'mongo-tools');
const skip = !mongodump && "needs MongoDB's Database Tools on PATH, or micromamba";
const BACKUP = path.join(scratchDir(), 'backup');

/** An empty replica set, and an empty folder for the operator to work in. */
async function newSite(t) {
  const mongod = await startReplicaSet({ dir: scratchDir() });
  t.after(() => mongod.stop('SIGKILL'));
  return { folder: scratchDir(), url: (database) => replicaSetUrl([mongod.port], database) };
}

async function serveAt(t, { folder, url }) {
  const settings = dotenv.parse(readFileSync(path.join(folder, '.env')));
  const PARK_DIR = path.join(folder, 'my-park');
  const server = await spawnLive({ ...settings, PARK_DIR, MONGO_URL: url('park') });
  t.after(() => server.kill('SIGKILL'));
  return server;
}

/** Runs the manual's block of commands that uses `tool`, word for word. */
function followManual(tool, { folder, url }) {
  const manual = readFileSync(path.join(ROOT, 'docs/production.md'), 'utf8');
  const blocks = [...manual.matchAll(/```sh\n([^`]+)```/g)].map(([, commands]) => commands);
  const PATH = [path.dirname(mongodump), process.env.PATH].join(path.delimiter);
  return promisify(execFile)('sh', ['-ec', blocks.find((block) => block.includes(tool))], {
    cwd: folder,
    env: { PATH, BACKUP, REPLICA_SET_URL: url('') },
  });
}

test('a backup taken during a sale restores whole, with its signing keys', { skip }, async (t) => {
  const [first, second] = [await newSite(t), await newSite(t)];
  const { PARK_DIR, ...secrets } = liveSettings();
  const lines = Object.entries(secrets).map(([name, value]) => `${name}="${value}"\n`);
  writeFileSync(path.join(first.folder, '.env'), lines.join(''));
  cpSync(PARK_DIR, path.join(first.folder, 'my-park'), { recursive: true });

  const original = await serveAt(t, first);
  const guest = await original.newGuest();
  const { qrPayload } = await buyLive(original, guest);
  const rush = await startRush(t, [original]);
  await rush.goesOn();
  const soldBefore = payloadsOf(rush.paid.flatMap(({ tickets }) => tickets));
  await followManual('mongodump', first);
  await rush.stop();

  await followManual('mongorestore', second);
  const ledger = await readLedger(second.url('park'));
  assertBalanced(ledger, Infinity);
  const kept = new Set(payloadsOf(ledger.tickets));
  assert.ok(soldBefore.every((payload) => kept.has(payload)));

  const restored = await serveAt(t, second);
  const checkOffline = createOfflineCheck(
    await bodyOf(restored.operator.get('/operator/gate-pack')),
  );
  assert.equal(checkOffline(qrPayload, Date.now()).result, 'admitted');
  assert.equal((await scanAtGate(restored.operator, qrPayload)).result, 'admitted');
  const next = await buyLive(restored, callerAt(restored.url, guest.token));
  assert.equal(next.status, 'valid', 'the guest is still signed in, and can buy');
});
