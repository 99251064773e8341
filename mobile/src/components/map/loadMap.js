import { parkFileNames, parkFileUri } from '../../device/parkBundle';

const GLYPHS = 'map/glyphs/';

/** The map library, and the bundled tiles and glyphs as files that it can open with no signal. */
export async function loadMap() {
  const ranges = parkFileNames().filter((name) => name.startsWith(GLYPHS));
  const [{ MapCanvas }, tiles, firstRange] = await Promise.all([
    import('./MapCanvas'),
    ...['map/tiles.pmtiles', ...ranges].map((name) => parkFileUri(name)),
  ]);
  const glyphs = firstRange.split('/').slice(0, -2).join('/');
  return { MapCanvas, files: { tiles, glyphs } };
}
