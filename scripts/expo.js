import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import path from 'node:path';

import { SetupError } from '../server/lib/errors.js';
import { ROOT } from '../server/lib/paths.js';

export const APP_DIR = path.join(ROOT, 'mobile');
export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

export const expoCli = () =>
  createRequire(path.join(APP_DIR, 'package.json')).resolve('expo/bin/cli');

/** Runs Expo's command line in the app's folder. With `quiet`, only a failure shows its output. */
export async function runExpo(args, env = {}, { quiet = false } = {}) {
  const child = spawn(process.execPath, [expoCli(), ...args], {
    cwd: APP_DIR,
    stdio: quiet ? 'pipe' : ['inherit', 2, 2],
    env: { ...process.env, ...EXPO_ENV, ...env },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream?.on('data', (text) => (output += text));
  const killOnExit = () => child.kill();
  process.once('exit', killOnExit);
  const [code] = await once(child, quiet ? 'close' : 'exit');
  process.off('exit', killOnExit);
  if (code !== 0) throw new SetupError(`${output}expo ${args[0]} failed.`);
}
