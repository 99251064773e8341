import assert from 'node:assert/strict';
import { readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { runFfmpeg } from '../../lib/media/ffmpeg.js';
import { scratchDir } from './database.js';

export const CAMERA_OWNER = 'Ada Lovelace';

/** 12 megapixels as a phone held upright stores them: on their side, with a tag. Red is the top. */
export async function phonePhoto() {
  const block = (width, background) => ({
    create: { width, height: 3024, channels: 3, background },
  });
  return sharp(block(4032, '#0000ff'))
    .composite([{ input: block(2016, '#ff0000'), left: 0, top: 0 }])
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD0: { Artist: CAMERA_OWNER }, IFD3: { GPSLatitude: '51/1 30/1 0/1' } })
    .jpeg()
    .toBuffer();
}

/** Checks that a picture is taller than it is wide, with red across the top and blue below. */
export async function assertUpright(picture) {
  const { width, height } = await sharp(picture).metadata();
  assert.ok(height > width, `${width} × ${height} is on its side`);
  const quarters = await sharp(picture)
    .resize(2, 2, { fit: 'fill' })
    .removeAlpha()
    .raw()
    .toBuffer();
  const colours = [0, 3, 6, 9].map((at) => (quarters[at] > quarters[at + 2] ? 'red' : 'blue'));
  assert.deepEqual(colours, ['red', 'red', 'blue', 'blue']);
}

export async function assertNoMetadata(picture) {
  const { exif, xmp, iptc, orientation } = await sharp(picture).metadata();
  assert.deepEqual([exif, xmp, iptc, orientation].filter(Boolean), []);
  assert.ok(!picture.includes(CAMERA_OWNER));
}

const GRID = 6;
const VISIBLE = 35;

/** Of 36 equal parts of a picture that began as one colour, how many have something drawn on them. */
export async function markedParts(picture) {
  const { data, info } = await sharp(picture)
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const parts = Array.from({ length: GRID * GRID }, () => ({ low: 255, high: 0 }));
  data.forEach((value, at) => {
    const column = Math.floor(((at % info.width) * GRID) / info.width);
    const part = parts[Math.floor((at * GRID) / data.length) * GRID + column];
    part.low = Math.min(part.low, value);
    part.high = Math.max(part.high, value);
  });
  return parts.filter(({ low, high }) => high - low >= VISIBLE).length;
}

export const assertWatermarked = async (picture) =>
  assert.equal(await markedParts(picture), GRID * GRID, 'parts that carry the watermark');

/** The paths of a clip's frames, as pictures. */
export async function framesOf(clip) {
  const folder = scratchDir();
  const file = path.join(folder, 'clip');
  await writeFile(file, clip);
  await runFfmpeg('ffmpeg', ['-i', file, path.join(folder, '%03d.png')]);
  const names = (await readdir(folder)).filter((name) => name.endsWith('.png'));
  return names.map((name) => path.join(folder, name));
}
