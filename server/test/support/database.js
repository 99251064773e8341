import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { replicaSetUrl, startReplicaSet } from '../../demo/mongod.js';

/** A temporary folder that goes when this process ends. */
export function scratchDir() {
  const dir = mkdtempSync(path.join(tmpdir(), 'park-test-'));
  process.once('exit', () => rmSync(dir, { recursive: true, force: true, maxRetries: 3 }));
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
