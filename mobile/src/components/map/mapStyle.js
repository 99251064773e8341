import { groundLayers } from './groundLayers';

/** The one MapLibre style, for phones and the web. `tiles` and `glyphs` are where its files are. */
export const mapStyle = (info, { tiles, glyphs }) => ({
  version: 8,
  glyphs: `${glyphs}/{fontstack}/{range}.pbf`,
  sources: { park: { type: 'vector', url: `pmtiles://${tiles}` } },
  layers: groundLayers(info),
});
