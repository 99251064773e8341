import { readSettings } from './settings.js';

/**
 * Reads a park folder into `{dir, settings, places, map, files}`. `files` maps a public path, served
 * under `/park/` and bundled into the phone app, to its bytes.
 */
export async function loadPark(dir) {
  return { dir, settings: await readSettings(dir), places: [], map: null, files: new Map() };
}
