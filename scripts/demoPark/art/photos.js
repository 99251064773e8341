// Draws the demo park's pictures: node scripts/demoPark/art/photos.js [id...]
import { mkdir, readdir } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import sharp from 'sharp';

import { at, svg } from './svg.js';

const SCENES = new URL('scenes/', import.meta.url);
const PHOTOS = new URL('../../../parks/demo/photos/', import.meta.url);

const scenes = {};
for (const file of await readdir(SCENES)) {
  Object.assign(scenes, (await import(new URL(file, SCENES))).default);
}

const chosen = process.argv.slice(2);
await mkdir(PHOTOS, { recursive: true });
for (const id of chosen.length ? chosen : Object.keys(scenes)) {
  if (!scenes[id]) throw new Error(`No scene has the id "${id}".`);
  await sharp(svg(800, 560, at(400, 480, 1, scenes[id])))
    .removeAlpha()
    .webp({ quality: 40, effort: 6, smartSubsample: true })
    .toFile(fileURLToPath(new URL(`${id}.webp`, PHOTOS)));
}
