import { readFile } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { parkFolder } from '../../../park/test/support/parks.js';
import { findFfmpeg, runFfmpeg } from '../../lib/media/ffmpeg.js';
import { inScratchFolder } from '../../lib/uploads.js';
import { withDatabase } from './database.js';
import { bodyOf, buy } from './sales.js';
import { TEST_NOW } from './servers.js';

/** A picture of one colour. Another colour gives other bytes. */
export const samplePhoto = ({ width = 1200, height = 800, colour = '#4a90c2', format } = {}) =>
  sharp({ create: { width, height, channels: 3, background: colour } })
    .toFormat(format ?? 'jpeg')
    .toBuffer();

/** Resolves to test options that skip, saying why, where ffmpeg cannot be had. */
export const needsFfmpeg = async () => ({ skip: !(await findFfmpeg()) && 'needs ffmpeg' });

/** The bytes of the MP4 that ffmpeg makes from these arguments. */
export const clipFrom = (args) =>
  inScratchFolder(async (folder) => {
    const file = path.join(folder, 'clip.mp4');
    await runFfmpeg('ffmpeg', [...args, file]);
    return readFile(file);
  });

/** An MP4 of one colour. `options` are ffmpeg's, for the output. */
export const sampleClip = ({
  width = 640,
  height = 360,
  seconds = 1,
  colour = '#4a90c2',
  options = [],
} = {}) =>
  clipFrom([
    ...['-f', 'lavfi', '-i', `color=${colour}:s=${width}x${height}:d=${seconds}`],
    ...['-pix_fmt', 'yuv420p', '-preset', 'ultrafast', ...options],
  ]);

/** The request that uploads a selfie, for a test of how it is answered. */
export const sendSelfie = (guest, image, fields = { consent: 'true' }) =>
  guest.post('/selfie').field(fields).attach('image', image, 'selfie.jpg');

/** Consents and uploads a selfie, and resolves to its record. */
export const registerSelfie = async (guest, image) =>
  bodyOf(sendSelfie(guest, image ?? (await samplePhoto({ width: 480, height: 640 }))));

export async function guestWithSelfie(server) {
  const guest = await server.newGuest();
  await registerSelfie(guest);
  return guest;
}

/** A small park folder that has somewhere to take a photo. */
export const parkWithRide = (changes) =>
  parkFolder(changes, { 'places.csv': 'name,type,lat,lng\nComet,ride,51,0\n' });

/** Resolves to the reply to a camera's upload: a photo on the first ride, unless told otherwise. */
export async function sendMedia(server, { file, placeId, capturedAt = TEST_NOW, userId }) {
  file ??= await samplePhoto();
  placeId ??= (await bodyOf(server.visitor.get('/places'))).find(({ type }) => type === 'ride').id;
  const fields = { userId, placeId, capturedAt };
  return server.operator.post('/operator/media').field(fields).attach('file', file, 'capture');
}

/** Uploads `{userId, file?, placeId?, capturedAt?}`, and resolves to the media item. */
export const postMedia = (server, capture) => bodyOf(sendMedia(server, capture));

/** Buys a pass, for today unless told otherwise, and resolves to the order. */
export const buyPass = (guest, visitDate) => buy(guest, { visitDate, productId: 'photo-pass' });

/** A GET of a path from the server's root, such as a `previewUrl`, whose body is a Buffer. */
export const download = (caller, url) => caller.get(url.replace(/^\/api/, '')).responseType('blob');

/** The keys of every stored file, whole or in part. */
export const storedFileKeys = (server) =>
  withDatabase(server.env.MONGO_URL, async (db) => {
    const whole = await db.collection('media.files').distinct('_id');
    const parts = await db.collection('media.chunks').distinct('files_id');
    return [...new Set([...whole, ...parts])].sort();
  });
