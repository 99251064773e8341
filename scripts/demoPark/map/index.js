// Draws parks/demo/map.geojson from the plans in plan/ and the positions in places.csv:
//   node scripts/demoPark/map/index.js
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { DEMO_PARK_DIR } from '../../../server/lib/paths.js';
import { drawRoads, drawSheds } from './backstage.js';
import { createChance } from './chance.js';
import { readPlaces, writeMap } from './geoFiles.js';
import { drawGround } from './ground.js';
import { drawLandmarks } from './landmarks.js';
import { drawPlaces } from './places.js';
import { drawPlanting } from './planting.js';
import { Site } from './site.js';
import { drawStreets } from './streets.js';
import { Walks } from './walks.js';

const SEED = 1987;
const inPark = (file) => path.join(DEMO_PARK_DIR, file);

const places = await readPlaces(DEMO_PARK_DIR);
const { name: parkName } = JSON.parse(await readFile(inPark('park.json'), 'utf8'));
const site = new Site();
const chance = createChance(SEED);

// Each stage fits round the ones before it.
const ground = drawGround(site, chance, { places, parkName });
const walks = new Walks(site);
const staffRoads = drawRoads(site);
drawPlaces(site, chance, walks, places);
drawLandmarks(site, chance, walks);
drawStreets(site, chance, walks, ground.guestArea);
drawSheds(site, chance, staffRoads, ground.boundary);
drawPlanting(site, chance, walks, ground);
walks.draw();

if (site.problems.length > 0) {
  console.error(site.problems.join('\n'));
  process.exitCode = 1;
}
await writeMap(inPark('map.geojson'), site.features);
console.log(`Drew ${site.features.length} features in parks/demo/map.geojson.`);
