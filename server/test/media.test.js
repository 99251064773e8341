import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { after, before, test } from 'node:test';

import sharp from 'sharp';

import { scratchDir } from './support/database.js';
import {
  buyPass,
  clipFrom,
  download,
  guestWithSelfie,
  needsFfmpeg,
  postMedia,
  sampleClip,
  samplePhoto,
  sendMedia,
  storedFileKeys,
} from './support/media.js';
import {
  assertNoMetadata,
  assertUpright,
  assertWatermarked,
  CAMERA_OWNER,
  framesOf,
  markedParts,
  phonePhoto,
} from './support/pictures.js';
import { atOnce, bodyOf, callerWithScope, refused } from './support/sales.js';
import { startTestServer, TEST_TODAY } from './support/servers.js';

const withFfmpeg = await needsFfmpeg();
let server;
let guest;
before(async () => {
  server = await startTestServer();
  guest = await guestWithSelfie(server);
});
after(() => server.stop());

const send = (file, more) => sendMedia(server, { userId: guest.user.id, file, ...more });

async function previewsOf(file) {
  const item = await bodyOf(send(file));
  const read = async (url) => (await download(guest, url).expect(200)).body;
  return { item, preview: await read(item.previewUrl), thumbnail: await read(item.thumbnailUrl) };
}

test('every part of a preview carries the watermark, whatever its colour, shape or format', async () => {
  for (const picture of [
    { colour: '#ffffff', width: 3000, height: 2000 },
    { colour: '#000000', width: 900, height: 1600, format: 'png' },
    { colour: '#808080', width: 320, height: 240, format: 'webp' },
    { colour: '#4a90c2', width: 120, height: 90, format: 'png' },
  ]) {
    const file = await samplePhoto(picture);
    assert.equal(await markedParts(file), 0);
    const { preview, thumbnail } = await previewsOf(file);
    await assertWatermarked(preview);
    await assertWatermarked(thumbnail);
    const { width, height } = await sharp(preview).metadata();
    assert.ok(Math.max(width, height) <= 1080);
  }
});

test('even a tiny picture is visibly marked', async () => {
  for (const side of [16, 32, 64]) {
    const { preview } = await previewsOf(await samplePhoto({ width: side, height: side }));
    const [{ min, max }] = (await sharp(preview).stats()).channels;
    assert.ok(max - min > 60, `${side} pixels: from ${min} to ${max}`);
  }
});

test('grey, print-colour, transparent and 16-bit photos get previews too', async () => {
  const base = await samplePhoto({ width: 600, height: 400 });
  for (const unusual of [
    sharp(base).toColourspace('b-w').jpeg(),
    sharp(base).toColourspace('cmyk').jpeg(),
    sharp(base).ensureAlpha(0.5).png(),
    sharp(base).toColourspace('rgb16').withIccProfile('p3').png(),
  ]) {
    await assertWatermarked((await previewsOf(await unusual.toBuffer())).preview);
  }
});

test('a rotated 12-megapixel photo is previewed upright, with no metadata', async () => {
  const { item, preview, thumbnail } = await previewsOf(await phonePhoto());
  assert.deepEqual([item.width, item.height], [3024, 4032]);
  for (const picture of [preview, thumbnail]) {
    await assertUpright(picture);
    await assertNoMetadata(picture);
  }
});

test(
  "every part of every frame of a clip's preview carries the watermark",
  withFfmpeg,
  async () => {
    const options = ['-metadata', `artist=${CAMERA_OWNER}`];
    const file = await sampleClip({
      width: 1280,
      height: 720,
      colour: 'black',
      seconds: 0.6,
      options,
    });
    assert.equal(await markedParts((await framesOf(file))[0]), 0);
    const { item, preview, thumbnail } = await previewsOf(file);
    assert.deepEqual([item.kind, item.contentType, item.width], ['video', 'video/mp4', 1280]);
    const frames = await framesOf(preview);
    assert.equal(frames.length, 18);
    for (const picture of [thumbnail, ...frames]) await assertWatermarked(picture);
    assert.equal((await sharp(frames[0]).metadata()).width, 720);
    assert.ok(file.includes(CAMERA_OWNER) && !preview.includes(CAMERA_OWNER));
  },
);

test(
  'a rotated slow-motion QuickTime clip with sound is previewed upright',
  withFfmpeg,
  async () => {
    const halves = 'color=blue:s=322x182:r=240:d=0.5,drawbox=w=161:h=182:c=red:t=fill';
    const clip = await clipFrom([
      ...['-f', 'lavfi', '-i', halves, '-f', 'lavfi', '-i', 'sine=d=0.5'],
      ...['-pix_fmt', 'yuv420p', '-timecode', '11:00:00:00', '-f', 'mov'],
    ]);
    // A quarter turn in the track header's matrix, as a phone writes it.
    const matrixAt = clip.indexOf('tkhd') + 44;
    [0, 1, 0, -1, 0].forEach((value, at) => clip.writeInt32BE(value << 16, matrixAt + 4 * at));
    const { item, preview, thumbnail } = await previewsOf(clip);
    assert.deepEqual([item.width, item.height, item.contentType], [182, 322, 'video/quicktime']);
    await assertUpright(thumbnail);
    await assertUpright((await framesOf(preview)).at(-1));
  },
);

test(
  'an older MPEG-4 clip, with pixels that are not square, is previewed',
  withFfmpeg,
  async () => {
    const options = ['-c:v', 'mpeg4', '-vf', 'setsar=4/3'];
    const { item, thumbnail } = await previewsOf(await sampleClip({ width: 480, options }));
    assert.deepEqual([item.width, item.height], [640, 360]);
    await assertWatermarked(thumbnail);
  },
);

test(
  'a clip that is damaged, past a limit, or only names a file is refused',
  withFfmpeg,
  async () => {
    const files = await storedFileKeys(server);
    const sound = await sampleClip({
      options: ['-vf', 'noise=alls=40', '-movflags', '+faststart'],
    });
    const neighbour = path.join(scratchDir(), 'other.mp4');
    await writeFile(neighbour, sound);
    const playlist = Buffer.from(`ffconcat version 1.0\nfile '${neighbour}'\n`);
    const small = { width: 32, height: 32 };
    for (const [file, status, code] of [
      [playlist, 415, 'unsupportedType'],
      [Buffer.concat([sound.subarray(0, 32), playlist]), 400, 'unreadable'],
      [sound.subarray(0, sound.length >> 1), 400, 'unreadable'],
      [
        await sampleClip({ ...small, options: ['-c:v', 'png', '-f', 'mov'] }),
        415,
        'unsupportedType',
      ],
      [await sampleClip({ ...small, seconds: 125, options: ['-r', 1] }), 413, 'tooLong'],
      [await sampleClip({ width: 4400, height: 2400, seconds: 0.04 }), 413, 'tooManyPixels'],
    ]) {
      await refused(send(file), status, code);
    }
    assert.deepEqual(await storedFileKeys(server), files);
  },
);

test('a capture that cannot be used is refused with its cause, and stores nothing', async () => {
  const stranger = await server.newGuest();
  const files = await storedFileKeys(server);
  const photo = await samplePhoto();
  for (const [file, fields, status, code] of [
    [photo, { userId: stranger.user.id }, 409, 'noSelfie'],
    [photo, { userId: 'nobody' }, 409, 'noSelfie'],
    [photo, { placeId: 'the-moon' }, 400, 'unknownPlace'],
    [photo, { capturedAt: '2027-07-10 11:00' }, 400, 'invalid'],
    [photo, { capturedAt: '2027-06-10T10:00:00Z' }, 400, 'tooOld'],
    [photo, { capturedAt: '2028-07-10T10:00:00Z' }, 400, 'inFuture'],
    [Buffer.from('not a picture'), {}, 415, 'unsupportedType'],
    [photo.subarray(0, photo.length >> 1), {}, 400, 'unreadable'],
    [Buffer.concat([photo, Buffer.alloc(50e6)]), {}, 413, 'tooLarge'],
  ]) {
    await refused(send(file, fields), status, code);
  }
  await refused((await callerWithScope(server, 'gate')).post('/operator/media'), 403, 'wrongScope');
  await refused(guest.post('/operator/media'), 401, 'keyRequired');
  assert.deepEqual(await storedFileKeys(server), files);
});

test('an upload that is repeated, even at once, is stored once', async () => {
  const rider = await guestWithSelfie(server);
  const userId = rider.user.id;
  const files = await storedFileKeys(server);
  const items = await atOnce(4, () => postMedia(server, { userId }));
  items.push(await postMedia(server, { userId, capturedAt: '2027-07-10T11:00:00+01:00' }));
  assert.equal(new Set(items.map(({ id }) => id)).size, 1);
  assert.equal((await storedFileKeys(server)).length, files.length + 3);

  const later = await postMedia(server, { userId, capturedAt: '2027-07-10T10:00:01Z' });
  assert.deepEqual(await bodyOf(rider.get('/media')), [later, items[0]]);
});

test('only its owner sees an item, and no reply names its files', async () => {
  const other = await guestWithSelfie(server);
  await buyPass(other);
  const earlier = await storedFileKeys(server);
  const item = await bodyOf(send());
  assert.deepEqual([item.date, item.unlocked], [TEST_TODAY, false]);
  assert.deepEqual(await bodyOf(other.get('/media')), []);
  for (const url of [item.previewUrl, item.thumbnailUrl, `/media/${item.id}/full`]) {
    await download(other, url).expect(404);
    await download(server.visitor, url).expect(401);
  }
  await refused(guest.get(`/media/${item.id}/full`).set('Range', 'bytes=0-'), 403, 'passRequired');

  const replies = [guest.get('/media'), download(guest, item.previewUrl)];
  const said = JSON.stringify([item, (await Promise.all(replies)).map((r) => [r.text, r.headers])]);
  const keys = (await storedFileKeys(server)).filter((key) => !earlier.includes(key));
  assert.deepEqual(
    keys.map((key) => said.includes(key)),
    [false, false, false],
  );
});

test('with a pass, the original comes back byte for byte, whole or in any range', async () => {
  const rider = await guestWithSelfie(server);
  const file = Buffer.concat([await samplePhoto(), randomBytes(2_500_000)]);
  const item = await postMedia(server, { userId: rider.user.id, file });
  await buyPass(rider);
  const full = () => download(rider, `/media/${item.id}/full`);
  const whole = await full().expect(200).expect('Content-Type', 'image/jpeg');
  assert.ok(whole.body.equals(file));
  assert.match(whole.headers['content-disposition'], new RegExp(`^attachment.*${item.fileName}`));

  const [chunk, last] = [1024 * 1024, file.length - 1];
  for (const [range, start, end] of [
    ['0-1', 0, 1],
    ['5-', 5, last],
    ['-100', last - 99, last],
    [`7-${chunk - 1}`, 7, chunk - 1],
    [`${chunk - 1}-${chunk}`, chunk - 1, chunk],
    [`${chunk}-${9 * chunk}`, chunk, last],
  ]) {
    const part = await full().set('Range', `bytes=${range}`).expect(206);
    assert.equal(part.headers['content-range'], `bytes ${start}-${end}/${file.length}`);
    assert.ok(part.body.equals(file.subarray(start, end + 1)), range);
  }
  await full().set('Range', `bytes=${file.length}-`).expect(416);
  await full().set('Range', 'bytes=0-1,9-10').expect(200);
});
