// Packs the park in PARK_DIR for the app, so that a phone's very first launch works offline.
// Metro runs this each time that it starts. The component tests keep a bundle of their own.
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { createCalendar } from '../park/calendar.js';
import { loadPark } from '../park/loadPark.js';
import { ParkError } from '../park/problems.js';
import { listNews, listPlaces, listShowTimes } from '../server/controllers/guide.js';
import { listParkDays, showPark } from '../server/controllers/park.js';
import { now } from '../server/lib/clock.js';
import { DEMO_PARK_DIR } from '../server/lib/paths.js';
import { runtime } from '../server/lib/runtime.js';
import { APP_DIR } from './expo.js';

const BUNDLE_DIR = path.join(
  APP_DIR,
  process.argv.includes('--for-tests') ? 'dist/test-park' : 'park-bundle',
);

/** The server's own replies, so that a snapshot cannot differ in shape from a fetched copy. */
function publicLists(park) {
  const calendar = createCalendar(park.settings, now());
  Object.assign(runtime, { config: { mode: 'live' }, park, calendar });
  return {
    park: showPark(),
    'park-days': listParkDays().value,
    places: listPlaces().value,
    news: listNews().value,
    'show-times': listShowTimes({ query: {} }).value,
  };
}

/** Writes `[name, file, content]` entries, and a module that requires each when it is asked for. */
async function writeFolder(folder, entries) {
  const dir = path.join(BUNDLE_DIR, folder);
  await rm(dir, { recursive: true, force: true });
  await mkdir(dir, { recursive: true });
  for (const [, file, content] of entries) await writeFile(path.join(dir, file), content);
  const lines = entries.map(
    ([name, file]) => `  ${JSON.stringify(name)}: () => require('./${file}'),\n`,
  );
  await writeFile(path.join(dir, 'index.js'), `export default {\n${lines.join('')}};\n`);
}

const park = await loadPark(process.env.PARK_DIR || DEMO_PARK_DIR).catch((error) => {
  console.error(error instanceof ParkError ? error.message : error);
  process.exit(1);
});
const lists = Object.entries(publicLists(park));
await writeFolder(
  'lists',
  lists.map(([name, list]) => [name, `${name}.json`, JSON.stringify(list)]),
);
// Numbered, because Android drops punctuation from an asset's name, and two could then clash.
await writeFolder(
  'files',
  [...park.files].map(([name, bytes], index) => [name, `${index}${path.extname(name)}`, bytes]),
);
