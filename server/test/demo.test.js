import assert from 'node:assert/strict';
import { test } from 'node:test';

import { callerAt } from './support/client.js';
import { scratchDir } from './support/database.js';
import { registerSelfie, samplePhoto } from './support/media.js';
import { bodyOf } from './support/sales.js';
import { spawnServer } from './support/servers.js';
import { until } from './support/until.js';

test('the demo keeps its data through a clean stop and through SIGKILL', async () => {
  const embedded = { DATA_DIR: scratchDir(), MONGO_URL: '' };
  const first = await spawnServer(embedded);
  const { token, email } = await first.newGuest();
  await assert.rejects(spawnServer(embedded), /Another demo is using/);
  assert.deepEqual(await first.kill('SIGINT'), [0, null]);

  const second = await spawnServer(embedded);
  await second.kill('SIGKILL');

  const third = await spawnServer(embedded);
  const profile = await callerAt(third.url, token).get('/me');
  await Promise.all([first, second, third].map((server) => server.stop()));
  assert.equal(profile.body.email, email);
});

test('the demo runs all its feeds without a warning', async (t) => {
  const server = await spawnServer({ DEMO_FEEDS: 'on', DEMO_NOW: '', LOG_LEVEL: 'warn' });
  t.after(() => server.stop());
  const guest = await server.newGuest();
  await registerSelfie(guest, await samplePhoto());
  await until(async () => (await bodyOf(guest.get('/media'))).length > 0);
  assert.doesNotMatch(server.output(), /Warning|"level"/);
});
