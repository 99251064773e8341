// Runs the stages named on the command line, or all of them, on one shared MongoDB replica set.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';

import { findChromium } from '../e2e/support/chromium.js';
import { needsRealData } from '../park/test/support/parks.js';
import { startReplicaSet } from '../server/demo/mongod.js';
import { ROOT } from '../server/lib/paths.js';
import { scratchDir } from '../server/test/support/database.js';
import { buildWebIfStale } from './buildWeb.js';

const workers = Math.max(2, Math.floor(availableParallelism() / 2));

async function passes(command, cwd = ROOT) {
  const [code] = await once(spawn(command, { cwd, shell: true, stdio: 'inherit' }), 'exit');
  return code === 0;
}

function testsIn(...folders) {
  return folders.flatMap((folder) =>
    readdirSync(path.join(ROOT, folder), { recursive: true })
      .filter((name) => name.endsWith('.test.js'))
      .map((name) => path.join(folder, name)),
  );
}

function nodeTests(files) {
  const options = `--test-concurrency=${workers} --test-timeout=900000 --test-reporter=spec`;
  return passes(`node --test ${options} ${files.join(' ')}`);
}

const STAGES = {
  lint: () => passes('npm run --silent lint'),
  unit: () => nodeTests(testsIn('core', 'park')),
  api: () => nodeTests(testsIn('server', 'cli')),
  components: () => passes(`npx jest --maxWorkers=${workers}`, path.join(ROOT, 'mobile')),
  native: () => nodeTests(['prebuild', 'release'].map((name) => `scripts/checks/${name}.test.js`)),
  async browser() {
    findChromium();
    await buildWebIfStale();
    return nodeTests(testsIn('e2e'));
  },
};

const chosen = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(STAGES);
if (chosen.some((name) => !STAGES[name])) {
  console.error(`The stages are: ${Object.keys(STAGES).join(', ')}.`);
  process.exit(2);
}

const failed = [];
for (const name of chosen) {
  console.log(`\n== ${name} ==`);
  const database = await startReplicaSet({ dir: scratchDir() });
  process.env.TEST_MONGO_PORT = database.port;
  if (!(await STAGES[name]().finally(() => database.stop('SIGKILL')))) failed.push(name);
}

if (needsRealData.skip) console.log(`\nLeft out: every test that ${needsRealData.skip}.`);
console.log(failed.length > 0 ? `\nFailed stages: ${failed.join(', ')}` : '\nEvery stage passed.');
process.exitCode = failed.length > 0 ? 1 : 0;
