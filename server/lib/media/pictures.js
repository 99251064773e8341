import pLimit from 'p-limit';
import sharp from 'sharp';

import { HttpError } from '../errors.js';
import { watermarkFor } from './watermark.js';

const MAX_MEGAPIXELS = 64;
const SELFIE_SIDE = 1280;
const PREVIEW_SIDE = 1080;
const THUMBNAIL_SIDE = 400;

// libvips would keep a deleted upload open, and its pixels in memory.
sharp.cache(false);

// Node has four worker threads, and sign-in needs one. A guest never waits behind the cameras.
const selfieInTurn = pLimit(1);
const photoInTurn = pLimit(2);

function unreadable() {
  throw new HttpError(400, 'unreadable', 'That picture is damaged or incomplete.');
}

const within = (side) => ({ width: side, height: side, fit: 'inside', withoutEnlargement: true });

/** The upright size, read from the header alone. */
async function sizeOf(file) {
  const header = sharp(file, { limitInputPixels: false }).metadata();
  const { width, height } = (await header.catch(unreadable)).autoOrient;
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    throw new HttpError(413, 'tooManyPixels', `That picture is over ${MAX_MEGAPIXELS} megapixels.`);
  }
  return { width, height };
}

// Some phones write JPEGs that draw a harmless warning. sharp's output carries no metadata.
const upright = (file, side) =>
  sharp(file, { autoOrient: true, failOn: 'error' })
    .resize(within(side))
    .flatten({ background: '#fff' })
    .toColourspace('srgb');

/** A selfie as an upright JPEG with no metadata. */
export async function cleanSelfie(file) {
  await sizeOf(file);
  return selfieInTurn(() => upright(file, SELFIE_SIDE).jpeg({ quality: 90 }).toBuffer()).catch(
    unreadable,
  );
}

/** A small JPEG of a picture that already carries the watermark. */
export const thumbnailOf = (marked) =>
  sharp(marked).resize(within(THUMBNAIL_SIDE)).jpeg().toBuffer();

async function markedPreview(file) {
  const scaled = upright(file, PREVIEW_SIDE).raw().toBuffer({ resolveWithObject: true });
  const { data, info } = await scaled.catch(unreadable);
  const { width, height, channels } = info;
  const input = await (await watermarkFor(info)).raw().toBuffer();
  return sharp(data, { raw: { width, height, channels } })
    .composite([{ input, raw: { width, height, channels: 4 } }])
    .jpeg()
    .toBuffer();
}

/** `{width, height, preview, thumbnail}` for a photo. The size is the original's, upright. */
export async function photoPreviews(file) {
  const size = await sizeOf(file);
  return photoInTurn(async () => {
    const preview = await markedPreview(file);
    return { ...size, preview, thumbnail: await thumbnailOf(preview) };
  });
}
