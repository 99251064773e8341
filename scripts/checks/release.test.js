import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { test } from 'node:test';

import { scratchDir } from '../../server/test/support/database.js';
import { APP_DIR, EXPO_ENV, expoCli } from '../expo.js';

test('a release build stops at once without an HTTPS address and a park, and names both', () => {
  // The command that Gradle and Xcode run.
  const args = [
    ...['export:embed', '--platform', 'android', '--dev', 'false'],
    ...['--entry-file', path.join(APP_DIR, 'index.js')],
    ...['--bundle-output', path.join(scratchDir(), 'app.js')],
  ];
  const { status, stdout, stderr } = spawnSync(process.execPath, [expoCli(), ...args], {
    cwd: APP_DIR,
    env: { ...process.env, ...EXPO_ENV, EXPO_PUBLIC_API_URL: 'http://park.invalid', PARK_DIR: '' },
  });
  assert.equal(status, 1);
  assert.match(`${stdout}${stderr}`, /EXPO_PUBLIC_API_URL: the server's https.*\n.*PARK_DIR: /);
});
