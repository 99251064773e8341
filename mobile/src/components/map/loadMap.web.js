import { parkFileUri } from '../../device/parkBundle';

/** The map library, which is too large to load at the start, and the addresses of its files. */
export async function loadMap() {
  const [{ MapCanvas, prepare }, tiles, glyphs] = await Promise.all([
    import('./MapCanvas'),
    parkFileUri('map/tiles.pmtiles'),
    parkFileUri('map/glyphs'),
  ]);
  return { MapCanvas, files: { tiles, glyphs, pictures: await prepare(tiles) } };
}
