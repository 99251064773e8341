import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import mongoose from 'mongoose';

import {
  freePort,
  REPLICA_SET,
  replicaSetUrl,
  spawnMongod,
  startReplicaSet,
  withAdmin,
} from '../../demo/mongod.js';

const scratchDirs = [];
process.once('exit', () => {
  for (const dir of scratchDirs) rmSync(dir, { recursive: true, force: true, maxRetries: 3 });
});

/** A temporary folder that goes when this process ends. */
export function scratchDir() {
  const dir = mkdtempSync(path.join(tmpdir(), 'park-test-'));
  scratchDirs.push(dir);
  return dir;
}

/** An empty database: on the replica set that `npm test` shares, or else on one of its own. */
export async function emptyDatabase() {
  const shared = process.env.TEST_MONGO_PORT;
  const own = shared ? null : await startReplicaSet({ dir: scratchDir() });
  return {
    url: replicaSetUrl([shared ?? own.port], `test-${randomUUID()}`),
    stop: async () => own?.stop('SIGKILL'),
  };
}

/** A replica set of three nodes, each `{port, pid, stop}`, that elects sooner than by default. */
export async function startThreeNodes() {
  const nodes = [];
  // One at a time, so that no two are given the same free port.
  while (nodes.length < 3) {
    const port = await freePort();
    nodes.push({ port, ...(await spawnMongod({ dir: scratchDir(), port })) });
  }
  const replSetInitiate = {
    _id: REPLICA_SET,
    members: nodes.map(({ port }, _id) => ({ _id, host: `127.0.0.1:${port}` })),
    settings: { electionTimeoutMillis: 3000, heartbeatIntervalMillis: 300 },
  };
  await withAdmin(nodes[0].port, (admin) => admin.command({ replSetInitiate }));
  return nodes;
}

/** Runs `work(db)` on a connection of its own. */
export async function withDatabase(url, work) {
  const client = new mongoose.mongo.MongoClient(url);
  try {
    return await work(client.db());
  } finally {
    await client.close();
  }
}
