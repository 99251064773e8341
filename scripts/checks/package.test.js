// Installs the package outside the checkout, and uses it as a park would. It packs the checkout,
// unless PACKAGE names something else for npm to install, such as a git URL.
import assert from 'node:assert/strict';
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { after, before, test } from 'node:test';
import { promisify } from 'node:util';

import { launchChromium } from '../../e2e/support/chromium.js';
import { openPhone, see } from '../../e2e/support/phone.js';
import { assertHolds, fillBasket, payWith } from '../../e2e/support/shopping.js';
import { ROOT } from '../../server/lib/paths.js';
import { clientsOf, OPERATOR_KEY } from '../../server/test/support/client.js';
import { scratchDir } from '../../server/test/support/database.js';
import { buyTickets } from '../../server/test/support/sales.js';
import { TEST_NOW } from '../../server/test/support/servers.js';

const manifest = JSON.parse(readFileSync(path.join(ROOT, 'package.json')));
const prefix = scratchDir();
const cwd = scratchDir();
const installed = path.join(prefix, 'lib/node_modules', manifest.name);
const bin = path.join(prefix, 'bin', manifest.name);
const env = { ...process.env, PORT: '0', DEMO_NOW: TEST_NOW, OPERATOR_KEY };

const run = async (file, args, options) =>
  (await promisify(execFile)(file, args, { cwd, env, ...options })).stdout;
const command = (...args) => run(bin, args);
const filesInstalled = () => readdirSync(installed, { recursive: true });

async function pack() {
  const output = await run('npm', ['pack', '--silent', '--pack-destination', cwd], { cwd: ROOT });
  return path.join(cwd, output.trim());
}

async function startDemo() {
  const child = spawn(bin, ['demo'], { cwd, env, stdio: ['ignore', 'pipe', 'inherit'] });
  const exited = once(child, 'exit');
  for await (const line of createInterface({ input: child.stdout })) {
    const [url] = line.match(/http:\S+/) ?? [];
    if (url) return { ...clientsOf(url), stop: () => (child.kill(), exited) };
  }
  throw new Error('The demo did not start.');
}

let installedAt;
let server;

before(async () => {
  const source = process.env.PACKAGE || (await pack());
  await run('npm', [
    'install',
    '--global',
    '--prefix',
    prefix,
    '--prefer-offline',
    '--loglevel=error',
    source,
  ]);
  installedAt = Date.now();
  server = await startDemo();
});
after(() => server?.stop());

test('it holds no tests, scripts or app sources, and brings no Expo or development package', () => {
  const own = filesInstalled().filter((file) => !file.startsWith('node_modules'));
  const unwanted = own.filter((file) => /^(scripts|mobile|e2e|bench)\b|\btest\b/.test(file));
  assert.deepEqual(unwanted, []);
  const isInstalled = (name) => existsSync(path.join(installed, 'node_modules', name));
  assert.ok(isInstalled('express'));
  const tools = ['expo', 'react-native', 'jest', 'esbuild', 'eslint', 'playwright-core'];
  assert.deepEqual(tools.filter(isInstalled), []);
});

test('it gives its version, its help and new secrets, and checks a park', async () => {
  assert.equal(await command('--version'), `${manifest.version}\n`);
  assert.match(await command('park', 'check', '--help'), /^Usage: theme-park-guide park check/);
  assert.match(await command('secrets'), /^TICKET_KEYS=.+/m);
  assert.match(await command('park', 'check', path.join(installed, 'parks/demo')), /is ready/);
});

test('a guest buys a ticket in the web app, which then opens offline', async (t) => {
  const browser = await launchChromium();
  t.after(() => browser.close());
  const phone = await openPhone(browser, server, { serviceWorkers: 'allow' });
  const { guest, page } = await fillBasket(phone, server, 1);
  await payWith(page);
  await see(page, /^See you /);
  const { tickets } = await assertHolds(guest, ['paid'], 1);

  await phone.goOffline();
  const offline = await phone.open(`/tickets/${tickets[0].id}`);
  await offline.getByLabel('Ticket QR code').waitFor();
  assert.deepEqual(phone.crashes, []);
});

test('a gate verifies a ticket offline, and the operator admits it', async () => {
  const [{ qrPayload }] = await buyTickets(await server.newGuest());
  const operator = (...args) => command('operator', '--url', server.url, ...args);
  writeFileSync(path.join(cwd, 'pack.json'), await operator('gate-pack'));
  const verdict = await command('verify', '--pack', 'pack.json', '--at', TEST_NOW, qrPayload);
  assert.equal(JSON.parse(verdict).result, 'admitted');
  assert.match(await operator('scan', qrPayload, '--gate', 'North'), /admitted/i);
});

test('it keeps its data where it was run, and writes nothing in its own folder', () => {
  assert.ok(existsSync(path.join(cwd, '.data/secrets.json')));
  const isNew = (file) => statSync(path.join(installed, file)).mtimeMs > installedAt;
  assert.deepEqual(['.', ...filesInstalled()].filter(isNew), []);
});
