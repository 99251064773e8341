import assert from 'node:assert/strict';
import { existsSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { scratchDir } from './support/database.js';
import {
  download,
  guestWithSelfie,
  needsFfmpeg,
  parkWithRide,
  sendMedia,
} from './support/media.js';
import { bodyOf, refused } from './support/sales.js';
import { spawnServer } from './support/servers.js';
import { until } from './support/until.js';

const kindsOf = async (guest) => (await bodyOf(guest.get('/media'))).map(({ kind }) => kind);

test('the demo gives a new selfie photos and a clip', await needsFfmpeg(), async (t) => {
  const server = await spawnServer({ DEMO_FEEDS: 'on' });
  t.after(() => server.stop());
  const guest = await guestWithSelfie(server);
  await until(async () => (await kindsOf(guest)).includes('video'));
  const items = await bodyOf(guest.get('/media'));
  assert.deepEqual(await kindsOf(guest), ['video', 'photo', 'photo', 'photo']);
  assert.equal(new Set(items.map(({ placeName }) => placeName)).size, 4);
  await download(guest, items[0].previewUrl).expect(200).expect('Content-Type', 'video/mp4');
});

test('the demo installs ffmpeg only once a clip is asked for', async (t) => {
  const PATH = scratchDir();
  const called = path.join(PATH, 'called');
  writeFileSync(path.join(PATH, 'micromamba'), `#!/bin/sh\n: > '${called}'; exit 1`, {
    mode: 0o755,
  });
  const bare = { PATH, XDG_CACHE_HOME: scratchDir(), PARK_DIR: parkWithRide() };
  const server = await spawnServer({ ...bare, DEMO_FEEDS: 'on' });
  t.after(() => server.stop());
  const photographed = async (count) => {
    const guest = await guestWithSelfie(server);
    await until(async () => (await kindsOf(guest)).length >= count);
    return guest;
  };
  const guest = await photographed(3);
  // By another guest's second photo, the camera has come to the first one's clip.
  await photographed(2);
  assert.equal(existsSync(called), false);

  await refused(guest.post('/demo/ride-camera', { kind: 'video' }), 503, 'videoUnavailable');
  assert.equal(existsSync(called), true);
});

test('where ffmpeg cannot be had, photos work and a clip is refused with the reason', async (t) => {
  const bare = { PATH: scratchDir(), XDG_CACHE_HOME: scratchDir() };
  const server = await spawnServer({ ...bare, PARK_DIR: parkWithRide() });
  t.after(() => server.stop());
  await refused((await server.newGuest()).post('/demo/ride-camera'), 409, 'noSelfie');

  const guest = await guestWithSelfie(server);
  const photo = await bodyOf(guest.post('/demo/ride-camera'));
  await download(guest, photo.previewUrl).expect(200).expect('Content-Type', 'image/jpeg');
  await refused(guest.post('/demo/ride-camera', { kind: 'video' }), 503, 'videoUnavailable');
  const file = Buffer.from('\0\0\0\x14ftypisom\0\0\0\0isom');
  const upload = sendMedia(server, { userId: guest.user.id, file });
  assert.match((await refused(upload, 503, 'videoUnavailable')).message, /ffmpeg/);
  assert.deepEqual(await kindsOf(guest), ['photo']);
});
