import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { mkdir, readdir, utimes } from 'node:fs/promises';
import path from 'node:path';
import { after, afterEach, before, test } from 'node:test';

import { inTransaction } from '../lib/transaction.js';
import { removeAbandonedFolders } from '../lib/uploads.js';
import { LooseFile } from '../models/LooseFile.js';
import { MediaItem } from '../models/MediaItem.js';
import { Selfie } from '../models/Selfie.js';
import { purgeDiscardedFiles, withNewFiles } from '../services/files.js';
import { expireMedia, forgetMediaOf } from '../services/media.js';
import { scratchDir } from './support/database.js';
import {
  buyPass,
  download,
  guestWithSelfie,
  parkWithRide,
  postMedia,
  samplePhoto,
  sendMedia,
  sendSelfie,
  storedFileKeys,
} from './support/media.js';
import { atOnce, bodyOf, buy } from './support/sales.js';
import { spawnServer, startTestServer, TEST_NOW } from './support/servers.js';
import { until } from './support/until.js';

const EXPIRY = '2027-08-09T10:00:00Z';
const HOUR_LATER = '2027-07-10T11:00:00Z';

process.env.TMPDIR = scratchDir();
let server;
before(async () => (server = await startTestServer({ PARK_DIR: parkWithRide() })));
afterEach(() => server.setClock(TEST_NOW));
after(() => server.stop());

const keysOf = (record) =>
  [record.imageKey, record.fullKey, record.previewKey, record.thumbnailKey].filter(Boolean);

/** The stored files that no record owns. */
async function strayFiles() {
  const owned = [...(await Selfie.find().lean()), ...(await MediaItem.find().lean())].flatMap(
    keysOf,
  );
  return (await storedFileKeys(server)).filter((key) => !owned.includes(key));
}

async function stillStored(keys) {
  const stored = await storedFileKeys(server);
  return keys.filter((key) => stored.includes(key));
}

async function riderWithPhoto() {
  const guest = await guestWithSelfie(server);
  const item = await postMedia(server, { userId: guest.user.id });
  await buyPass(guest);
  return { guest, item, keys: keysOf(await MediaItem.findById(item.id).lean()) };
}

const shotAt = (userId, second, file) => ({
  userId,
  file,
  capturedAt: new Date(Date.parse(TEST_NOW) + second * 1000).toISOString(),
});

test('after 30 days media is out of reach at once, and the server deletes its files', async () => {
  const { guest, item, keys } = await riderWithPhoto();
  assert.equal(Date.parse(item.expiresAt), Date.parse(EXPIRY));
  await server.setClock('2027-08-09T09:55:00Z');
  await expireMedia();
  await download(guest, `/media/${item.id}/full`).expect(200);

  await server.setClock(EXPIRY);
  assert.deepEqual(await bodyOf(guest.get('/media')), []);
  for (const url of [item.previewUrl, item.thumbnailUrl, `/media/${item.id}/full`]) {
    await download(guest, url).expect(404);
  }
  await until(async () => (await stillStored(keys)).length === 0);
  assert.equal(await MediaItem.exists({ _id: item.id }), null);
});

test('an original outlives its 30 days only until its last print is made or refunded', async () => {
  const { guest, item, keys } = await riderWithPhoto();
  const [first, second] = await atOnce(2, () => buy(guest, { productId: 'mug', mediaId: item.id }));
  const settle = async () => {
    await expireMedia();
    await purgeDiscardedFiles();
    return stillStored(keys);
  };
  await server.setClock(EXPIRY);
  assert.deepEqual(await settle(), [keys[0]]);
  await download(guest, `/media/${item.id}/full`).expect(404);

  await server.operator.post(`/operator/orders/${first.id}/refund`).expect(200);
  await settle();
  const original = await download(
    server.operator,
    `/operator/prints/${second.id}/photos/${item.id}`,
  );
  assert.deepEqual(original.body, await samplePhoto());
  await server.operator.post(`/operator/prints/${second.id}/made`).expect(200);
  assert.deepEqual(await settle(), []);
});

test('uploads that race a selfie deletion are kept whole or not at all', async () => {
  const guest = await guestWithSelfie(server);
  const uploads = Array.from({ length: 8 }, (_, at) =>
    sendMedia(server, shotAt(guest.user.id, at)),
  );
  await Promise.race(uploads);
  await guest.delete('/selfie').expect(204);
  const kept = (await bodyOf(guest.get('/media'))).length;
  const statuses = (await Promise.all(uploads)).map(({ status }) => status).sort();
  assert.deepEqual(statuses, [...Array(kept).fill(201), ...Array(8 - kept).fill(409)]);
  assert.deepEqual(await strayFiles(), []);
});

test('uploads that race an account deletion leave no face behind', async () => {
  const earlier = await storedFileKeys(server);
  const { guest, item } = await riderWithPhoto();
  await buy(guest, { productId: 'mug', mediaId: item.id });
  const userId = guest.user.id;
  const image = await samplePhoto();
  const uploads = [1, 2, 3, 4].flatMap((at) => [
    sendMedia(server, shotAt(userId, at)),
    Promise.resolve(sendSelfie(guest, image)),
  ]);
  await Promise.race(uploads);
  await guest.delete('/me').expect(204);
  for (const { status } of await Promise.all(uploads)) assert.notEqual(status, 500);
  await until(async () => (await storedFileKeys(server)).length === earlier.length);
  assert.deepEqual(await storedFileKeys(server), earlier);
  assert.equal(await MediaItem.exists({ userId }), null);
  assert.deepEqual(Object.keys(await Selfie.findById(userId).lean()), ['_id', 'change']);
});

test("forgetting a guest deletes a file that is not yet anyone's, and it cannot be claimed", async () => {
  const upload = withNewFiles('leaver', [await samplePhoto()], async (keys, claim) => {
    await purgeDiscardedFiles();
    assert.deepEqual(await stillStored(keys), keys);
    await forgetMediaOf('leaver');
    assert.deepEqual(await stillStored(keys), []);
    await inTransaction(claim);
  });
  await assert.rejects(upload, { status: 503 });
});

test('a server that is killed in the middle of uploads strands no file', async () => {
  const { user } = await guestWithSelfie(server);
  const file = Buffer.concat([await samplePhoto(), randomBytes(12e6)]);
  const victim = await spawnServer(server.env);
  let killed = false;
  async function keepUploading(camera) {
    for (let shot = 0; !killed; shot += 1) {
      await sendMedia(victim, shotAt(user.id, camera * 100 + shot, file)).catch(() => {});
    }
  }
  const cameras = atOnce(3, keepUploading);
  try {
    // It is stopped to be looked at, so that it dies at a moment when a file has no owner.
    await until(async () => {
      process.kill(victim.pid, 'SIGSTOP');
      const caught = (await strayFiles()).length > 1;
      if (!caught) process.kill(victim.pid, 'SIGCONT');
      return caught;
    });
  } finally {
    killed = true;
    await victim.kill('SIGKILL');
    await cameras;
  }

  await server.setClock(HOUR_LATER);
  await purgeDiscardedFiles();
  assert.deepEqual(await strayFiles(), []);
  assert.equal(await LooseFile.countDocuments(), 0);
  const kept = (await MediaItem.find({ userId: user.id }).lean()).flatMap(keysOf);
  assert.deepEqual(await stillStored(kept), kept);
});

test('temporary folders that a crash left are removed, and others are not', async () => {
  const folder = (process.env.TMPDIR = scratchDir());
  const names = ['another-program', 'theme-park-guide-upload-new', 'theme-park-guide-upload-old'];
  for (const name of names) await mkdir(path.join(folder, name));
  for (const name of [names[0], names[2]]) await utimes(path.join(folder, name), 0, 0);
  await removeAbandonedFolders();
  assert.deepEqual((await readdir(folder)).sort(), names.slice(0, 2));
});
