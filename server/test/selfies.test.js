import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { after, before, test } from 'node:test';

import sharp from 'sharp';

import { scratchDir } from './support/database.js';
import {
  download,
  postMedia,
  registerSelfie,
  samplePhoto,
  sendMedia,
  sendSelfie,
  storedFileKeys,
} from './support/media.js';
import { assertNoMetadata, assertUpright, CAMERA_OWNER, phonePhoto } from './support/pictures.js';
import { atOnce, bodyOf, callerWithScope, refused } from './support/sales.js';
import { spawnServer, TEST_NOW } from './support/servers.js';
import { until } from './support/until.js';

const TMPDIR = scratchDir();
let server;
let camera;
before(async () => {
  server = await spawnServer({ TMPDIR });
  camera = await callerWithScope(server, 'camera');
});
after(() => server.stop());

const selfieOf = async (guest) => (await bodyOf(guest.get('/selfie'))).selfie;
const fileCount = async () => (await storedFileKeys(server)).length;
const uploadFolders = async () => (await readdir(TMPDIR)).filter((name) => /upload/.test(name));

/** Every entry after a change number, read two at a time. */
async function pagesOf(list, start = 0) {
  const page = await bodyOf(camera.get(`/operator/${list}?limit=2&after=${start}`));
  return page.length === 0 ? [] : [...page, ...(await pagesOf(list, page.at(-1).change))];
}
const lastChange = async () => (await pagesOf('selfie-changes')).at(-1)?.change;

/** An upload that has sent the head of its form, and no more. */
function openUpload({ token }, headers) {
  const upload = request(`${server.url}/api/selfie`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': 'multipart/form-data; boundary=x',
      ...headers,
    },
  });
  upload.on('error', () => {});
  upload.write('--x\r\nContent-Disposition: form-data; name="image"; filename="me.jpg"\r\n\r\n');
  return upload;
}

test('a selfie needs an explicit yes to the current text, whose version and time are kept', async () => {
  const guest = await server.newGuest();
  const { consent } = await bodyOf(guest.get('/selfie'));
  assert.match(consent.text, /face recognition/);
  const image = await samplePhoto();
  for (const fields of [{}, { consent: 'false' }, { consent: '' }]) {
    const error = await refused(sendSelfie(guest, image, fields), 400, 'invalid');
    assert.equal(error.field, 'consent');
  }
  const outdated = { consent: 'true', consentVersion: '0' };
  await refused(sendSelfie(guest, image, outdated), 409, 'consentChanged');
  assert.equal(await selfieOf(guest), null);

  const agreed = { consent: 'true', consentVersion: consent.version };
  const selfie = await bodyOf(sendSelfie(guest, image, agreed));
  assert.equal(selfie.consentVersion, consent.version);
  assert.equal(selfie.consentedAt.slice(0, 13), TEST_NOW.slice(0, 13));
  assert.ok(selfie.userId === guest.user.id && selfie.imageKey && selfie.registeredAt);
  assert.deepEqual(await bodyOf(guest.get('/selfie')), { ...selfie, consent, selfie });
});

test("a phone's rotated 12-megapixel selfie comes out upright, with no metadata", async () => {
  const guest = await server.newGuest();
  const original = await phonePhoto();
  assert.ok(original.includes(CAMERA_OWNER));
  const { imageUrl } = await registerSelfie(guest, original);
  const { body } = await download(guest, imageUrl).expect('Cache-Control', 'no-store');
  await assertUpright(body);
  await assertNoMetadata(body);
});

test('a selfie is seen by its owner and the camera system, and by nobody else', async () => {
  const [owner, other] = await atOnce(2, () => server.newGuest());
  const { imageUrl } = await registerSelfie(owner);
  const listed = (await pagesOf('selfies')).find(({ userId }) => userId === owner.user.id);
  assert.deepEqual(
    (await download(camera, listed.imageUrl).expect(200)).body,
    (await download(owner, imageUrl).expect(200)).body,
  );
  await download(other, imageUrl).expect(404);
  await download(server.visitor, imageUrl).expect(401);
  await download(other, listed.imageUrl).expect(401);
  const support = await callerWithScope(server, 'support');
  await download(support, listed.imageUrl).expect(403);
  await refused(support.get('/operator/selfies'), 403, 'wrongScope');
});

test('replacing or deleting a selfie deletes its file, and deleting stops new matches', async () => {
  const guest = await server.newGuest();
  const userId = guest.user.id;
  const earlier = await fileCount();
  const first = await registerSelfie(guest);
  await atOnce(4, () => registerSelfie(guest));
  assert.notEqual((await selfieOf(guest)).imageUrl, first.imageUrl);
  assert.equal(await fileCount(), earlier + 1);

  await postMedia(server, { userId });
  const withMedia = await fileCount();
  await atOnce(2, () => guest.delete('/selfie').expect(204));
  assert.equal(await selfieOf(guest), null);
  assert.equal(await fileCount(), withMedia - 1);
  await download(camera, `/operator/selfies/${userId}/image`).expect(404);
  const file = await samplePhoto({ colour: 'green' });
  await refused(sendMedia(server, { userId, file }), 409, 'noSelfie');
  assert.equal((await bodyOf(guest.get('/media'))).length, 1);
});

test('the camera system learns of every registration, replacement and deletion', async () => {
  const start = await lastChange();
  const guests = await atOnce(5, () => server.newGuest());
  await Promise.all(guests.map((guest) => registerSelfie(guest)));
  const idsIn = (entries) => entries.map(({ userId }) => userId).sort();
  const idsOf = (some) => some.map(({ user }) => user.id).sort();
  assert.deepEqual(idsIn(await pagesOf('selfie-changes', start)), idsOf(guests));

  const seen = await lastChange();
  await guests[0].delete('/selfie').expect(204);
  await registerSelfie(guests[1]);
  const [deleted, replaced, ...others] = await pagesOf('selfie-changes', seen);
  assert.deepEqual(deleted, { change: seen + 1, status: 'deleted', userId: guests[0].user.id });
  assert.deepEqual(
    [replaced.status, replaced.userId, others],
    ['registered', guests[1].user.id, []],
  );
  assert.deepEqual(idsIn(await pagesOf('selfies', start)), idsOf(guests.slice(1)));
});

test('a file that is not a sound picture is refused, and the earlier selfie stays', async () => {
  const guest = await server.newGuest();
  const selfie = await registerSelfie(guest, await samplePhoto({ format: 'png' }));
  const files = await fileCount();
  const jpeg = await samplePhoto();
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  const gif = await samplePhoto({ width: 9, height: 9, format: 'gif' });
  for (const file of ['Dear park,', '', svg, '%PDF-1.7\n', gif]) {
    const error = await refused(sendSelfie(guest, Buffer.from(file)), 415, 'unsupportedType');
    assert.equal(error.message, 'That is not a JPEG, PNG or WebP file.');
  }
  for (const length of [20, jpeg.length >> 1]) {
    await refused(sendSelfie(guest, jpeg.subarray(0, length)), 400, 'unreadable');
  }
  const vast = await sharp({
    create: { width: 8100, height: 8100, channels: 3, background: 'red' },
  })
    .jpeg({ optimiseCoding: false })
    .toBuffer();
  await refused(sendSelfie(guest, vast), 413, 'tooManyPixels');
  assert.deepEqual(await selfieOf(guest), selfie);
  assert.equal(await fileCount(), files);
});

test('a form with no file, or a broken one, says what is wrong', async () => {
  const guest = await server.newGuest();
  const image = await samplePhoto();
  const form = () => guest.post('/selfie').field('consent', 'true');
  for (const send of [
    form,
    () => guest.post('/selfie', { consent: 'true' }),
    () => form().attach('photo', image, 'me.jpg'),
    () => form().attach('image', image, 'me.jpg').attach('image', image, 'you.jpg'),
  ]) {
    assert.equal((await refused(send(), 400, 'invalid')).field, 'image');
  }
  const cutShort = guest.post('/selfie').type('multipart/form-data; boundary=x').send('--x\r\n');
  await refused(cutShort, 400, 'badRequest');
});

test('an oversized file is refused before its sender has finished', async () => {
  const guest = await server.newGuest();
  const declared = openUpload(guest, { 'content-length': 5e9 });
  const streamed = openUpload(guest);
  streamed.write(Buffer.alloc(21e6));
  const replies = await Promise.all([declared, streamed].map((each) => once(each, 'response')));
  for (const [reply] of replies) {
    assert.equal(reply.statusCode, 413);
    assert.equal((await json(reply)).message, 'That file is over 20 MB.');
  }
  declared.destroy();
  streamed.destroy();
  assert.deepEqual(await uploadFolders(), []);
});

test('an upload that is abandoned leaves nothing on the disk', async () => {
  const upload = openUpload(await server.newGuest());
  upload.write(await samplePhoto());
  await until(async () => (await uploadFolders()).length === 1);
  upload.destroy();
  await until(async () => (await uploadFolders()).length === 0);
});

test('past 200 uploads at once the next is refused as busy, until one ends', async () => {
  const guests = await atOnce(10, () => server.newGuest());
  const uploads = guests.flatMap((guest) => Array.from({ length: 20 }, () => openUpload(guest)));
  await until(async () => (await uploadFolders()).length === 200);
  const late = await server.newGuest();
  await refused(late.post('/selfie'), 503, 'busy');
  for (const upload of uploads) upload.destroy();
  await until(async () => (await uploadFolders()).length === 0);
  await registerSelfie(late);
});

test('one guest cannot upload without end', async () => {
  const [eager, other] = await atOnce(2, () => server.newGuest());
  await atOnce(30, () => eager.post('/selfie').expect(400));
  await refused(eager.post('/selfie'), 429, 'tooManyAttempts');
  await registerSelfie(other);
});
