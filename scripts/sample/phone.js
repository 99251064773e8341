import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { scratchDir } from '../../server/test/support/database.js';
import { APP_DIR } from '../expo.js';

/** Has a guest use the iOS app under jest-expo, and returns what it left on the phone. */
export function runPhone({ url }, { email, password }, screens) {
  const out = path.join(scratchDir(), 'phone.json');
  const SAMPLE_VISIT = JSON.stringify({ email, password, screens, out });
  execFileSync('npx', ['jest', '--selectProjects=ios', '--testMatch=**/support/sampleVisit.js'], {
    cwd: APP_DIR,
    env: { ...process.env, EXPO_PUBLIC_API_URL: url, SAMPLE_VISIT },
    stdio: 'inherit',
  });
  return { screens, ...JSON.parse(readFileSync(out)) };
}
