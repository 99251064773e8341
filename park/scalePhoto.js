import { createHash } from 'node:crypto';
import { mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';
import writeFileAtomic from 'write-file-atomic';

import { CACHE_DIR } from './cacheDir.js';

// A phone's full width at three pixels to the point. Every photo is also bundled into the app.
const MAX_SIDE = 1200;
const QUALITY = 76;
const READY_BYTES = 150_000;
const INPUT = { limitInputPixels: 120_000_000, autoOrient: true };

const isReady = ({ format, width, height, exif, xmp }, bytes) =>
  format === 'webp' &&
  Math.max(width, height) <= MAX_SIDE &&
  bytes.length <= READY_BYTES &&
  !exif &&
  !xmp;

const scale = (bytes, { format }) =>
  sharp(bytes, INPUT)
    .resize(MAX_SIDE, MAX_SIDE, { fit: 'inside', withoutEnlargement: format !== 'svg' })
    .webp({ quality: QUALITY })
    .toBuffer();

async function keep(file, bytes) {
  await mkdir(path.dirname(file), { recursive: true });
  // Several processes start at once, and none may read a half-written file.
  await writeFileAtomic(file, bytes);
}

/** A picture as an upright, phone-sized WebP with no metadata. It is kept for the next start. */
export async function scalePhoto(bytes) {
  const metadata = await sharp(bytes, INPUT).metadata();
  if (isReady(metadata, bytes)) return bytes;

  const hash = createHash('sha256').update(bytes).digest('hex');
  const file = path.join(CACHE_DIR, 'photos', `${hash}-${MAX_SIDE}-${QUALITY}.webp`);
  const kept = await readFile(file).catch(() => null);
  if (kept) return kept;
  const scaled = await scale(bytes, metadata);
  // A read-only disk costs time at the next start, and nothing else.
  await keep(file, scaled).catch(() => {});
  return scaled;
}
