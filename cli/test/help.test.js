import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { ROOT } from '../../server/lib/paths.js';
import { scratchDir } from '../../server/test/support/database.js';

const run = (args, env) =>
  execFileSync(process.execPath, args, { cwd: ROOT, env: { ...process.env, ...env } }).toString();
const usageOf = (file, env) => run([file, 'park', 'check', '--help'], env).split(' [')[0];

test("--version prints the package's version", () => {
  const { version } = JSON.parse(readFileSync(path.join(ROOT, 'package.json')));
  assert.equal(run(['cli/main.js', '--version']), `${version}\n`);
});

test('help names the command as it was run', () => {
  const bin = path.join(scratchDir(), 'theme-park-guide');
  symlinkSync(path.join(ROOT, 'cli/main.js'), bin);
  const script = { npm_lifecycle_event: 'park', npm_lifecycle_script: 'node cli/main.js park' };
  const npx = { npm_command: 'exec', npm_lifecycle_script: 'theme-park-guide' };

  assert.equal(usageOf('cli/main.js'), 'Usage: node cli/main.js park check');
  assert.equal(usageOf('cli/main.js', script), 'Usage: npm run park -- check');
  assert.equal(usageOf(bin, { npm_command: '' }), 'Usage: theme-park-guide park check');
  assert.equal(usageOf(bin, npx), 'Usage: npx theme-park-guide park check');
});
