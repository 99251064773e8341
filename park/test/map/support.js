import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { VectorTile } from '@mapbox/vector-tile';
import Pbf from 'pbf';
import { PMTiles } from 'pmtiles';

import { createRouter } from '../../../core/router.js';
import { at, geojson, OUTLINE } from './sketch.js';

// Tests build afresh, and leave nothing in the user's cache. The build reads this as it loads.
export const cacheHome = mkdtempSync(path.join(tmpdir(), 'map-cache-'));
process.env.XDG_CACHE_HOME = cacheHome;
process.once('exit', () => rmSync(cacheHome, { recursive: true, force: true }));
export const { buildMap, landAt, placesFromMap, readMap } = await import('../../map/index.js');

export const SETTINGS = { name: 'Test Park', timeZone: 'Europe/London', attribution: '' };

export function folderWith(files) {
  const dir = mkdtempSync(path.join(cacheHome, 'park-'));
  for (const [name, content] of Object.entries(files)) writeFileSync(path.join(dir, name), content);
  return dir;
}

export const readFile = (name, content, settings) =>
  readMap(folderWith({ [name]: content }), { ...SETTINGS, ...settings });

/** Reads features as a map, inside a park one kilometre square. */
export const readFeatures = (features) => readFile('map.geojson', geojson([OUTLINE, ...features]));

export const build = async (features, places = []) =>
  buildMap(await readFeatures(features), places);

/** A function that gives the walk between two `[x, y]` positions on a map of these features. */
export async function walksOn(features) {
  const router = createRouter((await build(features)).graph);
  return (from, to, options) => router.route(at(...from), at(...to), options);
}

export function openArchive(bytes) {
  const getBytes = async (offset, length) => ({
    data: new Uint8Array(bytes.subarray(offset, offset + length)).buffer,
  });
  return new PMTiles({ getKey: () => 'archive', getBytes });
}

function tileAt(lng, lat, zoom) {
  const radians = (lat * Math.PI) / 180;
  const y = (1 - Math.log(Math.tan(radians) + 1 / Math.cos(radians)) / Math.PI) / 2;
  return [Math.floor(((lng + 180) / 360) * 2 ** zoom), Math.floor(y * 2 ** zoom)];
}

/** Every feature in the tiles of one zoom, as GeoJSON by layer, read as MapLibre reads them. */
export async function drawnAt({ files, info }, zoom = info.maxZoom) {
  const archive = openArchive(files.get('map/tiles.pmtiles'));
  const [west, south, east, north] = info.bounds;
  const [[left, top], [right, bottom]] = [tileAt(west, north, zoom), tileAt(east, south, zoom)];
  const layers = {};
  for (let x = left; x <= right; x += 1) {
    for (let y = top; y <= bottom; y += 1) {
      const found = await archive.getZxy(zoom, x, y);
      const tile = new VectorTile(new Pbf(new Uint8Array(found?.data ?? 0)));
      for (const [name, layer] of Object.entries(tile.layers)) {
        for (let index = 0; index < layer.length; index += 1) {
          (layers[name] ??= []).push(layer.feature(index).toGeoJSON(x, y, zoom));
        }
      }
    }
  }
  return layers;
}

/** Whether a font's file for a character holds a picture of it. */
export function hasGlyph({ files }, font, character) {
  const code = character.codePointAt(0);
  const start = code - (code % 256);
  const drawn = new Set();
  const readGlyph = (field, glyph, pbf) => {
    if (field === 1) glyph.id = pbf.readVarint();
    if (field === 2 && pbf.readBytes().some(Boolean)) drawn.add(glyph.id);
  };
  const readStack = (field, _, pbf) => field === 3 && pbf.readMessage(readGlyph, {});
  const bytes = files.get(`map/glyphs/${font}/${start}-${start + 255}.pbf`);
  new Pbf(bytes).readFields((field, _, pbf) => pbf.readMessage(readStack));
  return drawn.has(code);
}
