import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { parkFolder } from '../../park/test/support/parks.js';
import { scratchDir } from './support/database.js';
import { connectTo, newsItem, storeGuests } from './support/news.js';
import { spawnServer } from './support/servers.js';
import { until } from './support/until.js';

const GUESTS = 3500;
const STARTS = '2027-07-11T12:00:00Z';
const SENDERS = scratchDir();
const moduleAt = (file) => JSON.stringify(new URL(file, import.meta.url).href);

/** Settings for a server whose sender records each batch, and then runs the code in `afterwards`. */
function recording(afterwards = '') {
  const file = path.join(SENDERS, `${randomUUID()}.mjs`);
  writeFileSync(
    file,
    `import { InboxMessage } from ${moduleAt('../models/InboxMessage.js')};
    import { pushSender } from ${moduleAt('../services/pushSender.js')};
    let batches = 0;
    pushSender.send = async ({ path }, guests) => {
      await InboxMessage.db.collection('handed').insertMany(guests.map((to) => ({ ...to, path })));
      batches += 1;
      ${afterwards}
    };`,
  );
  return { NODE_OPTIONS: `--import ${file}` };
}

async function parkWithGuests(t, settings) {
  const PARK_DIR = parkFolder({ news: [newsItem('fireworks', STARTS)] });
  const first = await spawnServer({ PARK_DIR, ...settings });
  const client = connectTo(first);
  const others = [];
  t.after(async () => {
    await Promise.all([client.close(), ...others.map((server) => server.stop())]);
    await first.stop();
  });
  const db = client.db();
  await storeGuests(db, GUESTS);
  return {
    first,
    async another(changes) {
      others.push(await spawnServer({ ...first.env, ...recording(), ...changes }));
      return others.at(-1);
    },
    sent: (_id) => until(() => db.collection('newshandouts').findOne({ _id, done: true })),
    async handed(id) {
      const rows = await db
        .collection('handed')
        .find({ path: `/news/${id}` })
        .toArray();
      return { messages: rows.length, guests: new Set(rows.map(({ userId }) => userId)).size };
    },
  };
}

test('two processes, a restart and a corrected date send an item to each guest once', async (t) => {
  const { first, another, sent, handed } = await parkWithGuests(t, recording());
  const second = await another();
  await Promise.all([first.setClock(STARTS), second.setClock(STARTS)]);
  await sent('fireworks');
  await Promise.all([first.kill('SIGTERM'), second.kill('SIGTERM')]);

  const news = [newsItem('fireworks', '2027-07-11T12:30:00Z'), newsItem('added', '2027-07-11')];
  await another({ PARK_DIR: parkFolder({ news }), DEMO_NOW: '2027-07-11T13:00:00Z' });
  await sent('added');
  assert.deepEqual(await handed('fireworks'), { messages: GUESTS, guests: GUESTS });
  assert.deepEqual(await handed('added'), { messages: GUESTS, guests: GUESTS });
});

test('a crash misses nobody, and repeats only the batch that was in flight', async (t) => {
  const crash = "if (batches === 2) process.kill(process.pid, 'SIGKILL');";
  const { first, another, sent, handed } = await parkWithGuests(t, recording(crash));
  await first.setClock(STARTS);
  await until(async () => (await handed('fireworks')).messages === 2000);

  await another({ DEMO_NOW: '2027-07-11T12:30:00Z' });
  await sent('fireworks');
  assert.deepEqual(await handed('fireworks'), { messages: GUESTS + 1000, guests: GUESTS });
});
