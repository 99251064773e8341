// Sorts a park's features into the tile layers that docs/map.md describes.
import { flatDistance } from '../../core/geo.js';
import { findLands, isDistrict, isLand, TINTS } from './lands.js';
import { kindOfPlace } from './places.js';
import { anchorOf, areaOf } from './shapes.js';
import {
  isBridge,
  isBuilding,
  isEntrance,
  isPlaza,
  isPrivate,
  isTunnel,
  kindsBy,
  levelOf,
  metresOf,
  nameKey,
  pathKind,
  tagged,
} from './tags.js';

export const greeneryKind = kindsBy({
  wood: ['natural=wood|scrub', 'landuse=forest'],
  garden: ['leisure=garden', 'landuse=flowerbed'],
  grass: ['landuse=grass|meadow', 'natural=grassland|heath|wetland', 'leisure=pitch'],
  sand: ['natural=sand|beach'],
  rock: ['natural=bare_rock'],
  playground: ['leisure=playground'],
  enclosure: ['attraction=animal'],
});
export const waterKind = kindsBy({
  fountain: ['amenity=fountain'],
  pool: ['leisure=swimming_pool'],
  lake: ['natural=water', 'landuse=basin|reservoir', 'waterway=riverbank'],
});
export const barrierKind = kindsBy({
  fence: ['barrier=fence'],
  wall: ['barrier=wall|retaining_wall|city_wall'],
  hedge: ['barrier=hedge'],
});
const streamKind = kindsBy({ river: ['waterway=river|canal'], stream: ['waterway=stream|ditch'] });
const trackKind = kindsBy({
  coaster: ['roller_coaster=track', 'attraction=roller_coaster|alpine_coaster'],
  slide: ['attraction=water_slide|summer_toboggan'],
  flume: ['attraction=log_flume|river_rafting'],
  monorail: ['railway=monorail'],
  rail: ['railway=rail|narrow_gauge|miniature|light_rail|tram|funicular', 'attraction=train'],
  cableway: ['aerialway=cable_car|gondola|chair_lift|zip_line'],
});
const detailKind = kindsBy({
  bench: ['amenity=bench'],
  fountain: ['amenity=fountain'],
  artwork: ['tourism=artwork'],
  picnicTable: ['leisure=picnic_table'],
});
const isRide = tagged('attraction', 'tourism=attraction');

const PATH_WIDTHS_M = { footway: 3, steps: 2.5, queue: 1.2, road: 5 };
const STREET_WIDTH_M = 6;
const STOREY_M = 3.5;
const CROWN_M = 6;
const LABEL_KINDS = {
  water: 'water',
  greenery: 'garden',
  plazas: 'plaza',
  parking: 'parking',
  buildings: 'building',
};
// Pieces of one lake or street carry the same name, and need one label between them.
const REPEAT_LABEL_M = 200;

const flag = (value) => (value ? true : undefined);
const tenths = (metres) => Math.round(metres * 10) / 10;
const levelFlags = (tags) => ({ bridge: flag(isBridge(tags)), tunnel: flag(isTunnel(tags)) });

function buildingProperties(tags) {
  const storeys = Number.parseFloat(tags['building:levels']) || 1;
  const plainKind = tags.building === 'roof' ? 'roof' : 'other';
  const height = tenths(metresOf(tags.height) ?? storeys * STOREY_M);
  return { kind: kindOfPlace(tags)?.type ?? plainKind, height };
}

function pathProperties(tags) {
  const kind = pathKind(tags);
  const isStreet = kind === 'footway' && tags.highway === 'pedestrian';
  const width = tenths(metresOf(tags.width) || (isStreet ? STREET_WIDTH_M : PATH_WIDTHS_M[kind]));
  return { kind, width, layer: levelOf(tags), private: flag(isPrivate(tags)), ...levelFlags(tags) };
}

function placeArea(tags) {
  if (isBuilding(tags)) return ['buildings', buildingProperties(tags)];
  if (waterKind(tags)) return ['water', { kind: waterKind(tags) }];
  if (isPlaza(tags)) {
    return ['plazas', { bridge: flag(isBridge(tags)), private: flag(isPrivate(tags)) }];
  }
  if (greeneryKind(tags)) return ['greenery', { kind: greeneryKind(tags) }];
  if (tags.amenity === 'parking') return ['parking', {}];
  return isRide(tags) && tags.roller_coaster !== 'track' ? ['rides', {}] : null;
}

function placeLine(tags) {
  if (trackKind(tags)) return ['tracks', { kind: trackKind(tags), ...levelFlags(tags) }];
  if (pathKind(tags)) return ['paths', pathProperties(tags)];
  if (streamKind(tags)) return isTunnel(tags) ? null : ['streams', { kind: streamKind(tags) }];
  return barrierKind(tags) ? ['barriers', { kind: barrierKind(tags) }] : null;
}

function placePoint(tags) {
  if (isEntrance(tags)) return ['entrances', { main: flag(tags.entrance === 'main') }];
  if (tags.natural === 'tree') {
    const size = tenths(metresOf(tags.diameter_crown) || CROWN_M);
    return ['trees', { size, conifer: flag(tags.leaf_type === 'needleleaved') }];
  }
  if (isDistrict(tags) && tags.name) return ['labels', { kind: 'land', areaM2: 0, tint: 0 }];
  return detailKind(tags) ? ['details', { kind: detailKind(tags) }] : null;
}

const PLACERS = { area: placeArea, line: placeLine, point: placePoint };

/** A feature, and the edge of an area that is fenced or is really a loop of track. */
function drawnForms(feature) {
  const { tags, shape, parts } = feature;
  const hasEdge = shape === 'area' && (barrierKind(tags) || tags.roller_coaster === 'track');
  if (!hasEdge) return [feature];
  const { name, barrier, roller_coaster: track } = tags;
  const edgeTags = barrierKind(tags) ? { barrier } : { name, roller_coaster: track };
  return [feature, { tags: edgeTags, shape: 'line', parts: parts.flat() }];
}

/** Gives each ride's track a tint. Pieces belong together by name, or else by sharing an end. */
function tintTracks(tracks) {
  const keysOf = ({ properties: { name, kind }, parts }) => [
    ...(name ? [nameKey(name)] : []),
    ...parts.flatMap((line) => [`${kind} ${line[0]}`, `${kind} ${line.at(-1)}`]),
  ];
  const byKey = new Map();
  for (const track of tracks) {
    for (const key of keysOf(track)) (byKey.get(key) ?? byKey.set(key, []).get(key)).push(track);
  }
  const ridesOfKind = {};
  for (const first of tracks) {
    const { kind, tint } = first.properties;
    if (tint !== undefined) continue;
    ridesOfKind[kind] = (ridesOfKind[kind] ?? -1) + 1;
    const ride = new Set([first]);
    for (const piece of ride) {
      piece.properties.tint = ridesOfKind[kind] % TINTS;
      for (const key of keysOf(piece)) {
        byKey.get(key)?.forEach((other) => ride.add(other));
        byKey.delete(key);
      }
    }
  }
}

const label = (xy, properties) => ({ shape: 'point', parts: [xy], properties });

function areaLabels(layers, places) {
  const pinned = new Set(places.map(({ name }) => nameKey(name)));
  const labels = Object.entries(LABEL_KINDS)
    .flatMap(([layer, kind]) => (layers[layer] ?? []).map((area) => ({ area, kind })))
    .filter(({ area }) => area.tags.name && !pinned.has(nameKey(area.tags.name)))
    .filter(({ area }) => !isPrivate(area.tags))
    .map(({ area, kind }) =>
      label(anchorOf(area), { kind, name: area.tags.name, areaM2: Math.round(areaOf(area.parts)) }),
    )
    .sort((a, b) => b.properties.areaM2 - a.properties.areaM2);
  const shownAt = new Map();
  return labels.filter(({ parts: [xy], properties: { name } }) => {
    const shown = shownAt.get(name) ?? [];
    if (shown.some((other) => flatDistance(other, xy) < REPEAT_LABEL_M)) return false;
    return shownAt.set(name, [...shown, xy]);
  });
}

/** Each layer's features as `{shape, parts, properties}`, by the layer's name. */
export function sortIntoLayers({ outline, features }, places) {
  const layers = { ground: [{ shape: 'area', parts: outline, properties: {} }] };
  const add = (layer, feature) => (layers[layer] ??= []).push(feature);

  for (const { tags, parts, anchor, areaM2, tint } of findLands(features)) {
    add('lands', { shape: 'area', parts, properties: { name: tags.name, tint } });
    add(
      'labels',
      label(anchor, { kind: 'land', name: tags.name, areaM2: Math.round(areaM2), tint }),
    );
  }
  for (const feature of features.filter((one) => !isLand(one)).flatMap(drawnForms)) {
    const [layer, properties] = PLACERS[feature.shape](feature.tags) ?? [];
    if (layer) add(layer, { ...feature, properties: { ...properties, name: feature.tags.name } });
  }
  // A lawn must not hide the flower bed that lies on it.
  layers.greenery?.forEach((patch) => (patch.areaM2 = areaOf(patch.parts)));
  layers.greenery?.sort((a, b) => b.areaM2 - a.areaM2);
  layers.paths?.sort((a, b) => a.properties.layer - b.properties.layer);
  tintTracks(layers.tracks ?? []);
  for (const one of areaLabels(layers, places)) add('labels', one);
  return layers;
}
