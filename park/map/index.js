// The way in to the map build. Its libraries load only when the cache does not hold the result.
import { readdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import { isInside } from '../../core/geo.js';
import { ParkError } from '../problems.js';
import { cached, cacheKey } from './cache.js';
import { MapRefusal, MAX_FILE_MB } from './limits.js';

const MAP_FILES = ['map.geojson', 'map.osm', 'map.json'];
// Lands are drawn up to the edge of a path, and what stands on it belongs to the nearest.
const LAND_MARGINS_M = [0, 5, 15];

async function refusingAs(file, work) {
  try {
    return await work();
  } catch (error) {
    throw error instanceof MapRefusal ? new ParkError([{ file, cause: error.message }]) : error;
  }
}

async function readWithinLimit(file) {
  const found = await stat(file);
  if (!found.isFile()) throw new MapRefusal('This must be a file.');
  const megabytes = found.size / 2 ** 20;
  if (megabytes <= MAX_FILE_MB) return readFile(file);
  throw new MapRefusal(
    `The file is ${Math.ceil(megabytes)} MB, and the limit is ${MAX_FILE_MB} MB. ` +
      "Export only the park's area.",
  );
}

/**
 * A park folder's map, clipped to the park, or null when it has none. A file that cannot be used
 * throws a ParkError.
 */
export async function readMap(dir, { name, timeZone, attribution }) {
  const [file, second] = (await readdir(dir)).filter((one) =>
    MAP_FILES.includes(one.toLowerCase()),
  );
  if (!file) return null;
  return refusingAs(file, async () => {
    if (second) throw new MapRefusal(`There is also a ${second}. Keep one map file.`);
    const bytes = await readWithinLimit(path.join(dir, file));
    const settings = { name, timeZone, attribution };
    const key = await cacheKey('read', file, bytes, JSON.stringify(settings));
    const read = async () => (await import('./read.js')).readParkMap(file, bytes, settings);
    return { ...(await cached(key, read)), key };
  });
}

/** The name of the land that a point lies in, the smallest where they nest, or ''. */
export function landAt(map, point) {
  for (const marginM of LAND_MARGINS_M) {
    const land = map?.lands.findLast(({ outline }) => isInside(outline, point, marginM));
    if (land) return land.name;
  }
  return '';
}

/**
 * The places that the map's tags describe: `{type, category, name, area, lat, lng}`, with
 * `description`, `heightMinCm`, `heightMaxCm` and `access` where the tags give them.
 */
export const placesFromMap = (map) =>
  map.places.map((place) => ({ ...place, area: landAt(map, place) }));

/** `{info, files, graph, warnings}`: see docs/map.md. A warning is `{file, cause}`. */
export async function buildMap(map, places) {
  const pins = places.map(({ name, category, lat, lng }) => ({ name, category, lat, lng }));
  const key = await cacheKey('build', map.key, JSON.stringify(pins));
  const build = async () => (await import('./build.js')).buildParkMap(map, pins);
  const built = await refusingAs(map.file, () => cached(key, build));
  return { ...built, graph: JSON.parse(built.files.get('map/graph.json')) };
}
