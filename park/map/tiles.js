import GeoJSONVT from 'geojson-vt';
import vtPbf from 'vt-pbf';

import { writePmtiles } from './pmtiles.js';
import { mapPositions } from './shapes.js';

// A tile at this zoom places things to within 8 cm, so closer views can enlarge it.
const MAX_ZOOM = 17;
const WIDEST_MIN_ZOOM = 13;
const GEOMETRY_TYPES = { point: 'MultiPoint', line: 'MultiLineString', area: 'MultiPolygon' };
const FIELD_TYPES = { string: 'String', number: 'Number', boolean: 'Boolean' };
// Wide enough that a broad path or a tree is not cut off at a tile's edge.
const BUFFER = 256;

/** From a zoom at which the whole park is small on the narrowest phone. */
export function zoomsFor([west, , east], [width, height]) {
  const degrees = ((east - west) * Math.max(width, height)) / width;
  const minZoom = Math.min(WIDEST_MIN_ZOOM, Math.floor(Math.log2(360 / degrees)) - 1);
  return { minZoom, maxZoom: MAX_ZOOM };
}

function tileAt([lng, lat], zoom) {
  const y = 0.5 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI);
  return [lng / 360 + 0.5, y].map((share) => Math.floor(share * 2 ** zoom));
}

function* tilesOver({ bounds: [west, south, east, north], minZoom, maxZoom }) {
  for (let z = minZoom; z <= maxZoom; z += 1) {
    const [left, top] = tileAt([west, north], z);
    const [right, bottom] = tileAt([east, south], z);
    for (let x = left; x <= right; x += 1) {
      for (let y = top; y <= bottom; y += 1) yield { z, x, y };
    }
  }
}

const toGeoJson = (features, plane) =>
  features.map(({ shape, parts, properties }) => ({
    type: 'Feature',
    properties: Object.fromEntries(
      Object.entries(properties).filter(([, value]) => value !== undefined),
    ),
    geometry: { type: GEOMETRY_TYPES[shape], coordinates: mapPositions(parts, plane.toLngLat) },
  }));

const fieldsOf = (features) =>
  Object.fromEntries(
    features
      .flatMap(({ properties }) => Object.entries(properties))
      .map(([key, value]) => [key, FIELD_TYPES[typeof value]]),
  );

/** The layers as one PMTiles archive. */
export function buildTiles(layers, plane, info) {
  const options = { maxZoom: MAX_ZOOM, buffer: BUFFER, tolerance: 2 };
  const tiles = [...tilesOver(info)].map((address) => ({ ...address, encoded: [] }));
  const described = Object.entries(layers).map(([id, layer]) => {
    const features = toGeoJson(layer, plane);
    const index = new GeoJSONVT({ type: 'FeatureCollection', features }, options);
    for (const { z, x, y, encoded } of tiles) {
      const cut = index.getTile(z, x, y);
      if (cut?.features.length > 0)
        encoded.push(vtPbf.fromGeojsonVt({ [id]: cut }, { version: 2 }));
    }
    return { id, fields: fieldsOf(features) };
  });
  // A vector tile is its layers' bytes one after another, so only one index is held at a time.
  const filled = tiles
    .filter(({ encoded }) => encoded.length > 0)
    .map(({ encoded, ...address }) => ({ ...address, bytes: Buffer.concat(encoded) }));
  return writePmtiles(filled, info, { attribution: info.attribution, vector_layers: described });
}
