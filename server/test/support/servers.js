import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { ROOT } from '../../lib/paths.js';
import { clientsOf, OPERATOR_KEY } from './client.js';
import { emptyDatabase, scratchDir } from './database.js';

/** 11:00 on a Saturday in the demo park, whose zone is an hour ahead of UTC in July. */
export const TEST_NOW = '2027-07-10T10:00:00Z';
export const TEST_TODAY = '2027-07-10';

async function withDefaults(env, start) {
  const database = 'MONGO_URL' in env ? null : await emptyDatabase();
  const settings = {
    PORT: '0',
    HOST: '127.0.0.1',
    DEMO_NOW: TEST_NOW,
    DEMO_FEEDS: 'off',
    LOG_LEVEL: 'error',
    OPERATOR_KEY,
    DATA_DIR: env.DATA_DIR ?? scratchDir(),
    MONGO_URL: database?.url,
    ...env,
  };
  const server = await start(settings).catch(async (error) => {
    await database?.stop();
    throw error;
  });
  return {
    ...server,
    ...clientsOf(server.url),
    env: settings,
    stop: () => server.stop().finally(() => database?.stop()),
  };
}

/** The demo inside this process, so a test can also read its models. One for each test file. */
export const startTestServer = (env = {}) =>
  withDefaults(env, async (settings) =>
    (await import('../../demo/startDemo.js')).startDemo(settings),
  );

/**
 * The server as a process of its own. Pass another one's `env` to share its database and secrets.
 * `kill(signal)` ends the process alone; `stop()` also ends a database that was started for it.
 */
export const spawnServer = (env = {}, args = ['demo', '--no-web']) =>
  withDefaults(env, async (settings) => {
    const child = spawn(process.execPath, [path.join(ROOT, 'cli/main.js'), ...args], {
      env: { ...process.env, ...settings },
    });
    const exited = once(child, 'exit');
    let output = '';
    const url = await new Promise((resolve, reject) => {
      const read = (chunk) => {
        output = (output + chunk).slice(-100_000);
        const address = output.match(/http:\/\/127\.0\.0\.1:\d+/);
        if (address) resolve(address[0]);
      };
      child.stdout.on('data', read);
      child.stderr.on('data', read);
      child.once('close', () => reject(new Error(`The server did not start:\n${output}`)));
    });
    const kill = (signal) => {
      child.kill(signal);
      return exited;
    };
    return { url, pid: child.pid, output: () => output, kill, stop: () => kill('SIGTERM') };
  });
