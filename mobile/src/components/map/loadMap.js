import { Directory, File, Paths } from 'expo-file-system';

import { parkFileNames, parkFileUri } from '../../device/parkBundle';

const GLYPHS = 'map/glyphs/';

let unpacking;

/** Bundled files lose their names, and MapLibre finds glyphs by name, so they go in a folder. */
async function unpackGlyphs() {
  const folder = new Directory(Paths.cache, 'map-glyphs');
  const names = parkFileNames().filter((name) => name.startsWith(GLYPHS));
  await Promise.all(
    names.map(async (name) => {
      const [font, range] = name.slice(GLYPHS.length).split('/');
      const fontFolder = new Directory(folder, font);
      fontFolder.create({ intermediates: true, idempotent: true });
      const bundled = new File(await parkFileUri(name));
      await bundled.copy(new File(fontFolder, range), { overwrite: true });
    }),
  );
  return folder.uri.replace(/\/$/, '');
}

/** The map library, and the bundled tiles and glyphs as files that it can open with no signal. */
export async function loadMap() {
  unpacking ??= unpackGlyphs().catch((error) => {
    unpacking = undefined;
    throw error;
  });
  const [{ MapCanvas }, tiles, glyphs] = await Promise.all([
    import('./MapCanvas'),
    parkFileUri('map/tiles.pmtiles'),
    unpacking,
  ]);
  return { MapCanvas, files: { tiles, glyphs } };
}
