import { deserialize } from 'node:v8';

import { localPlane, roundPosition } from '../../core/geo.js';
import { checkPlaces } from './checks.js';
import { buildGlyphs, FONTS } from './glyphs.js';
import { buildGraph } from './graph/index.js';
import { sortIntoLayers } from './layers.js';
import { boxOf, mapPositions, positionsOf, simplified } from './shapes.js';
import { buildTiles, zoomsFor } from './tiles.js';

const OUTLINE_TOLERANCE_M = 2;
const SHOWN_CHARACTERS = 20;

function describe({ origin, attribution }, outline, layers) {
  const { toLngLat } = localPlane(origin);
  const inDegrees = (xy) => roundPosition(toLngLat(xy));
  const drawn = [layers.ground, layers.paths, layers.plazas, layers.entrances].flat();
  const [left, bottom, right, top] = boxOf(drawn.filter(Boolean).flatMap(positionsOf));
  const bounds = [...inDegrees([left, bottom]), ...inDegrees([right, top])];
  return {
    bounds,
    center: origin,
    ...zoomsFor(bounds, [right - left, top - bottom]),
    outline: mapPositions(simplified(outline, OUTLINE_TOLERANCE_M), inDegrees),
    fonts: FONTS,
    attribution,
  };
}

function namesOn(layers, places) {
  const named = [
    ...Object.values(layers)
      .flat()
      .map(({ properties }) => properties),
    ...places,
  ];
  return named.map(({ name }) => name).filter(Boolean);
}

/** The tiles, glyphs and path graph of a map that readParkMap has read. */
export async function buildParkMap(map, places) {
  const drawing = deserialize(map.drawing);
  const layers = sortIntoLayers(drawing, places);
  const info = describe(map, drawing.outline, layers);
  const graph = buildGraph(drawing.features, map.origin);
  const tiles = buildTiles(layers, localPlane(map.origin), info);
  const glyphs = await buildGlyphs(namesOn(layers, places));

  const causes = checkPlaces(places, { outline: info.outline, graph });
  if (glyphs.missing.length > 0) {
    const shown = glyphs.missing.slice(0, SHOWN_CHARACTERS).join(' ');
    causes.push(`The map's fonts lack characters that names use, so labels leave out: ${shown}`);
  }
  return {
    info,
    files: new Map([
      ['map/tiles.pmtiles', tiles],
      ['map/graph.json', Buffer.from(JSON.stringify(graph))],
      ...glyphs.files,
    ]),
    warnings: [...map.warnings, ...causes.map((cause) => ({ file: map.file, cause }))],
  };
}
