import { parkFileUri } from '../../device/parkBundle';

const addressOf = async (name) => new URL(await parkFileUri(name), window.location.href).href;

/** The map library, which is too large to load at the start, and the addresses of its files. */
export async function loadMap() {
  const [{ MapCanvas, prepare }, tiles, glyphs] = await Promise.all([
    import('./MapCanvas'),
    addressOf('map/tiles.pmtiles'),
    addressOf('map/glyphs'),
  ]);
  return { MapCanvas, files: { tiles, glyphs, pictures: await prepare(tiles) } };
}
