import { readdir } from 'node:fs/promises';
import path from 'node:path';

import { readParkFile } from './readFile.js';
import { scalePhoto } from './scalePhoto.js';

const PICTURE = /\.(jpe?g|png|webp|avif|gif|tiff?|svg)$/i;
const SYSTEM_FILE = /^(\..*|thumbs\.db|desktop\.ini)$/i;
const MAX_MEGABYTES = 40;
const AT_ONCE = 4;

// macOS and Windows ignore the case of file names, and macOS splits their accents off.
const keyOf = (text) => text.normalize().toLowerCase();
const stemOf = (name) => path.basename(name).replace(PICTURE, '').normalize();

async function namesIn(folder, findings) {
  try {
    return (await readdir(folder)).filter((name) => !SYSTEM_FILE.test(name)).sort();
  } catch (error) {
    if (error.code !== 'ENOENT') {
      findings.about('photos').problem(`The folder cannot be read (${error.code}).`);
    }
    return [];
  }
}

async function listPhotos(folder, findings) {
  const photos = new Map();
  for (const name of await namesIn(folder, findings)) {
    const notes = findings.about(`photos/${name}`);
    const stem = stemOf(name);
    const twin = photos.get(keyOf(stem));
    if (!PICTURE.test(name)) notes.warning('This is not a JPEG, PNG, WebP, AVIF or SVG picture.');
    else if (twin) notes.problem(`${twin.name} has the same name. Number one of them.`);
    else {
      const url = `/park/photos/${encodeURIComponent(stem)}.webp`;
      photos.set(keyOf(stem), { name, notes, url, publicPath: `photos/${stem}.webp` });
    }
  }
  return photos;
}

/** Each place's photos in order. `toilets-2.jpg` belongs to `toilets-2` if there is such a place. */
function photosByPlace(photos, places) {
  const owned = new Map(places.map(({ id }) => [keyOf(id), []]));
  for (const [key, photo] of photos) {
    const [, id, position] = owned.has(key) ? [key, key, 0] : (key.match(/^(.+)-(\d+)$/) ?? []);
    owned.get(id)?.push({ photo, position });
  }
  return ({ id }) =>
    owned
      .get(keyOf(id))
      .sort((a, b) => a.position - b.position)
      .map(({ photo }) => photo);
}

async function load({ name, notes }, folder) {
  const { bytes, cause } = await readParkFile(path.join(folder, name), MAX_MEGABYTES);
  if (!bytes) return notes.problem(cause);
  return scalePhoto(bytes).catch((error) =>
    notes.problem(`The picture cannot be read (${error.message.split('\n')[0]}).`),
  );
}

/**
 * Matches `photos/` to places and news, and scales what is used. Gives the public `files`,
 * `urlsOf(place)`, and `urlOf(name)` for a picture that park.json names.
 */
export async function readPhotos(dir, findings, { places, newsImages }) {
  const folder = path.join(dir, 'photos');
  const photos = await listPhotos(folder, findings);
  const named = (name) => photos.get(keyOf(stemOf(name)));
  const photosOf = photosByPlace(photos, places);
  const used = new Set([...places.flatMap(photosOf), ...newsImages.map(named).filter(Boolean)]);

  const queue = used.values();
  const worker = async () => {
    for (const photo of queue) photo.bytes = await load(photo, folder);
  };
  await Promise.all(Array.from({ length: AT_ONCE }, worker));

  // With problems elsewhere, a photo's place or news item may only have failed to load.
  if (findings.problems.length === 0) {
    for (const photo of [...photos.values()].filter((photo) => !used.has(photo))) {
      photo.notes.warning('No place has this id and no news item names it, so it is left out.');
    }
  }
  return {
    files: new Map([...used].map(({ publicPath, bytes }) => [publicPath, bytes])),
    urlsOf: (place) => photosOf(place).map(({ url }) => url),
    urlOf: (name) => named(name)?.url ?? null,
  };
}
