// Reads any map file into features: `{tags, shape, parts}`. The parts of a `point` are positions,
// those of a `line` are lists of positions, and those of an `area` are polygons with closed rings.
import { MapRefusal, MAX_POINTS } from './limits.js';
import { osmFeatures, parseOsmXml } from './osm.js';
import { tagged } from './tags.js';

const OSM_CREDIT = '© OpenStreetMap contributors';
const MAX_TAG_LENGTH = 255;
// Web Mercator, and so the tiles, end here.
const MAX_LATITUDE = 85;

const GEOMETRIES = new Map([
  ['Point', { shape: 'point', depth: 0 }],
  ['LineString', { shape: 'line', depth: 1 }],
  ['Polygon', { shape: 'area', depth: 2 }],
]);

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new MapRefusal(`This is not valid JSON (${error.message}). Export the map again.`);
  }
}

function decode(file, bytes) {
  const text = new TextDecoder().decode(bytes);
  if (text.trim() === '') throw new MapRefusal('The file is empty.');
  const data = file.endsWith('.osm') ? parseOsmXml(text) : parseJson(text);
  if (Array.isArray(data?.elements)) return { raw: osmFeatures(data), credit: OSM_CREDIT };
  const credit = tagsOf({ credit: data?.attribution ?? data?.copyright ?? '' }).credit ?? '';
  if (Array.isArray(data?.features)) return { raw: data.features, credit };
  if (data?.type === 'Feature') return { raw: [data], credit };
  throw new MapRefusal('Expected a GeoJSON FeatureCollection, or an Overpass reply with elements.');
}

function tagsOf(properties) {
  const tags = {};
  // Some converters nest the tags, and GIS programs write numbers and booleans.
  const nested = typeof properties?.tags === 'object' ? properties.tags : {};
  for (const [key, value] of Object.entries({ ...properties, ...nested })) {
    if (typeof value === 'object') continue;
    const text = typeof value === 'boolean' ? ['no', 'yes'][Number(value)] : String(value);
    const tidy = text.slice(0, MAX_TAG_LENGTH).toWellFormed().replace(/\s+/g, ' ').trim();
    if (tidy) tags[key] = tidy.normalize();
  }
  return tags;
}

function positionFault(position) {
  if (!Array.isArray(position) || !Number.isFinite(position[0]) || !Number.isFinite(position[1])) {
    return 'has a position that is not two numbers.';
  }
  const [lng, lat] = position;
  const fits = (east, north) => Math.abs(east) <= 180 && Math.abs(north) <= MAX_LATITUDE;
  if (fits(lng, lat)) return null;
  return fits(lat, lng)
    ? `is at [${lng}, ${lat}], which looks swapped: the order is [longitude, latitude].`
    : `is at [${lng}, ${lat}], which is not in degrees. Export the map in WGS 84 (EPSG:4326).`;
}

const isClosed = (line) => line[0][0] === line.at(-1)[0] && line[0][1] === line.at(-1)[1];
const closed = (ring) => (ring.length === 0 || isClosed(ring) ? ring : [...ring, ring[0]]);
const isRing = (line) => line.length > 3 && isClosed(line);

const isLoop = tagged(
  'highway',
  'railway',
  'aerialway',
  'roller_coaster=track',
  'attraction=water_slide|train|log_flume|river_rafting',
  'waterway=river|canal|stream|ditch',
);
const isSolid = tagged('area=yes', 'building');
const enclosesArea = (tags) => isSolid(tags) || (tags.area !== 'no' && !isLoop(tags));

/** Drops parts too short to draw, and makes areas of the closed lines that enclose one. */
function tidied(tags, shape, parts) {
  if (shape === 'area') {
    const polygons = parts.map((rings) => rings.map(closed)).filter(([outer]) => outer?.length > 3);
    return { tags, shape, parts: polygons.map((rings) => rings.filter(isRing)) };
  }
  if (shape === 'point') return { tags, shape, parts };
  const lines = parts.filter((line) => line.length > 1);
  return lines.every(isRing) && enclosesArea(tags)
    ? { tags, shape: 'area', parts: lines.map((ring) => [ring]) }
    : { tags, shape, parts: lines };
}

/** A file's `features`, and the `credit` that its data asks for. */
export function parseMap(file, bytes) {
  const { raw, credit } = decode(file, bytes);
  let points = 0;

  function readFeature(feature, index) {
    const tags = tagsOf(feature?.properties);
    const refuse = (fault) => {
      const which = typeof feature.osmId === 'string' ? feature.osmId : `Feature ${index + 1}`;
      throw new MapRefusal(`${which}${tags.name ? ` (${tags.name})` : ''} ${fault}`);
    };
    function checked(value, depth) {
      if (depth > 0) {
        if (!Array.isArray(value)) refuse('has coordinates that do not fit its type of geometry.');
        return value.map((item) => checked(item, depth - 1));
      }
      points += 1;
      if (points > MAX_POINTS) throw MapRefusal.tooManyPoints();
      const fault = positionFault(value);
      return fault ? refuse(fault) : [value[0], value[1]];
    }

    const { geometry } = feature ?? {};
    const pieces = Array.isArray(geometry?.geometries) ? geometry.geometries : [geometry];
    return pieces.filter(Boolean).map(({ type, coordinates }) => {
      const single = typeof type === 'string' && type.replace(/^Multi/, '');
      if (!GEOMETRIES.has(single)) refuse('has a type of geometry that GeoJSON does not define.');
      const { shape, depth } = GEOMETRIES.get(single);
      const isSingle = single === type && coordinates?.length !== 0;
      return tidied(tags, shape, checked(isSingle ? [coordinates] : coordinates, depth + 1));
    });
  }

  const features = raw.flatMap(readFeature).filter(({ parts }) => parts.length > 0);
  if (features.length === 0) throw new MapRefusal('The file has nothing to draw.');
  return { features, credit };
}
