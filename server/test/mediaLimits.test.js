import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { after, test } from 'node:test';

import { scratchDir, withDatabase } from './support/database.js';
import { guestWithSelfie, parkWithRide, postMedia, sendMedia } from './support/media.js';
import { refused } from './support/sales.js';
import { spawnServer } from './support/servers.js';

// Stand-ins that take any file for a clip, and work on it until they are told to give up.
const programs = scratchDir();
const giveUp = path.join(programs, 'give-up');
const SCRIPTS = {
  ffprobe: `echo '{"streams": [{"codec_name": "h264", "width": 64, "height": 64}]}'`,
  ffmpeg: `[ "$3" = -encoders ] && exec echo libx264
    while [ -d '${programs}' ] && [ ! -e '${giveUp}' ]; do sleep 0.05; done; exit 1`,
};
for (const [name, script] of Object.entries(SCRIPTS)) {
  writeFileSync(path.join(programs, name), `#!/bin/sh\n${script}\n`, { mode: 0o755 });
}

const server = await spawnServer({
  PARK_DIR: parkWithRide(),
  PATH: `${programs}${path.delimiter}${process.env.PATH}`,
});
after(() => server.stop());

test('eight clips wait behind the one in hand, the next is busy, and photos carry on', async (t) => {
  t.after(() => writeFileSync(giveUp, ''));
  const userId = (await guestWithSelfie(server)).user.id;
  const file = Buffer.from('\0\0\0\x14ftypisom\0\0\0\0isom');
  const clips = Array.from({ length: 10 }, () => sendMedia(server, { userId, file }));
  await refused(Promise.race(clips), 503, 'busy');
  await postMedia(server, { userId });

  writeFileSync(giveUp, '');
  const codes = (await Promise.all(clips)).map(({ body }) => body.code);
  assert.deepEqual(codes.sort(), ['busy', ...Array(9).fill('unreadable')]);
});

test('a guest holds 2,000 items, and a repeat of one of them is still answered', async () => {
  const userId = (await guestWithSelfie(server)).user.id;
  const { id } = await postMedia(server, { userId });
  await withDatabase(server.env.MONGO_URL, async (db) => {
    const items = db.collection('mediaitems');
    const item = await items.findOne({ _id: id });
    const copy = (_, at) => ({ ...item, _id: `copy-${at}`, requestKey: `copy-${at}` });
    await items.insertMany(Array.from({ length: 1998 }, copy));
  });
  await postMedia(server, { userId, capturedAt: '2027-07-10T10:00:01Z' });
  const onePast = sendMedia(server, { userId, capturedAt: '2027-07-10T10:00:02Z' });
  await refused(onePast, 409, 'tooManyItems');
  assert.equal((await postMedia(server, { userId })).id, id);
});
