// Turns OSM XML and Overpass JSON into GeoJSON features.
import osm2geojson from 'osm2geojson-lite';
import { SaxesParser } from 'saxes';
import * as z from 'zod';

import { MapRefusal, MAX_POINTS } from './limits.js';

const ELEMENTS = new Set(['node', 'way', 'relation']);

const osmId = z.union([z.number(), z.string()]);
const position = z.object({ lat: z.number(), lon: z.number() });
// Overpass writes null for a position outside the box that was asked for.
const positions = z.array(position.nullable()).optional();
const member = z.object({
  type: z.string(),
  ref: osmId,
  role: z.string().optional(),
  geometry: positions,
});
const replySchema = z.object({
  remark: z.string().default(''),
  elements: z.array(
    position.partial().extend({
      type: z.string(),
      id: osmId,
      tags: z.record(z.string(), z.unknown()).optional(),
      center: position.optional(),
      nodes: z.array(osmId).optional(),
      geometry: positions,
      members: z.array(member).optional(),
    }),
  ),
});

function checkedReply(reply) {
  const { data, error } = replySchema.safeParse(reply);
  if (error) {
    const [{ path, message }] = error.issues;
    const { type, id } = reply.elements[path[1]] ?? {};
    const isKnown = ELEMENTS.has(type) && osmId.safeParse(id).success;
    const where = isKnown ? `${path.slice(2).join('.')} of ${type} ${id}` : path.join('.');
    throw new MapRefusal(`Cannot read ${where}. ${message}.`);
  }
  if (/error/i.test(data.remark)) {
    throw new MapRefusal(`Overpass cut this reply short (${data.remark.trim()}). Fetch it again.`);
  }
  return data;
}

const located = ({ lat, lon }) =>
  lat === undefined ? {} : { lat: Number.parseFloat(lat), lon: Number.parseFloat(lon) };

function addChild(element, name, attributes) {
  const { k, v, ref, type, role } = attributes;
  if (name === 'tag') (element.tags ??= {})[k] = v;
  else if (name === 'member') (element.members ??= []).push({ type, ref, role });
  else if (name === 'nd' && attributes.lat === undefined) (element.nodes ??= []).push(ref);
  else if (name === 'nd') {
    // Overpass's `out geom` writes positions in place, for a relation's members too.
    ((element.members?.at(-1) ?? element).geometry ??= []).push(located(attributes));
  }
}

/** OSM XML as Overpass JSON. */
export function parseOsmXml(text) {
  const osm = { elements: [] };
  const parser = new SaxesParser();
  let root;
  let element;
  let inRemark = false;
  parser.on('error', ({ message }) => {
    throw new MapRefusal(`This is not well-formed XML (at ${message}) Export the map again.`);
  });
  parser.on('opentag', ({ name, attributes }) => {
    root ??= name;
    if (root !== 'osm') throw new MapRefusal(`This is not OSM XML: it begins with <${root}>.`);
    inRemark = name === 'remark';
    if (ELEMENTS.has(name)) {
      element = { type: name, id: attributes.id, ...located(attributes) };
      // Editors keep what was deleted in the file until it is uploaded.
      if (attributes.action !== 'delete' && attributes.visible !== 'false') {
        osm.elements.push(element);
      }
    } else if (element) addChild(element, name, attributes);
  });
  parser.on('text', (words) => {
    if (inRemark) osm.remark ??= words;
  });
  parser.write(text).close();
  return osm;
}

const positionOf = ({ lon, lat }) => [lon, lat];

/** An extract leaves out the nodes beyond its edge, which breaks a way into runs. */
function runsOf(points) {
  const runs = [[]];
  for (const point of points) {
    if (point) runs.at(-1).push(positionOf(point));
    else runs.push([]);
  }
  return runs.filter((run) => run.length > 1);
}

/** The features of an Overpass reply. A closed way stays a line: its tags say if it is an area. */
export function osmFeatures(reply) {
  const byType = { node: new Map(), way: new Map(), relation: new Map() };
  for (const element of checkedReply(reply).elements) {
    if (!ELEMENTS.has(element.type)) continue;
    const [all, id] = [byType[element.type], String(element.id)];
    // A reply may list an element twice, once without its tags.
    all.set(id, all.has(id) ? { ...all.get(id), ...element } : element);
  }
  const nodeById = (id) => byType.node.get(String(id));
  const pointsOf = (way) => way?.geometry ?? (way?.nodes ?? []).map(nodeById);

  let memberPoints = 0;
  // The library joins a relation's ways into rings. Given a whole file, it takes quadratic time.
  function relationGeometry(relation) {
    const members = (relation.members ?? [])
      .filter(({ type }) => type === 'way')
      .map(({ ref, role, geometry }, index) => {
        const points = geometry ?? pointsOf(byType.way.get(String(ref)));
        // A small file could list one long way many times.
        memberPoints += points.length;
        if (memberPoints > MAX_POINTS) throw MapRefusal.tooManyPoints();
        return { type: 'way', ref: index, role: role || 'outer', geometry: points };
      })
      .filter(({ geometry }) => geometry.length > 1 && geometry.every(Boolean));
    const alone = { elements: [{ type: 'relation', id: 1, members }] };
    const { features } = osm2geojson(alone, { completeFeature: true });
    return features.find(({ geometry }) => geometry.type.endsWith('Polygon'))?.geometry;
  }

  function geometryOf(element) {
    if (element.type === 'node') {
      return 'lat' in element ? { type: 'Point', coordinates: positionOf(element) } : null;
    }
    if (element.center) return { type: 'Point', coordinates: positionOf(element.center) };
    if (element.type === 'way') {
      return { type: 'MultiLineString', coordinates: runsOf(pointsOf(element)) };
    }
    return element.tags.type === 'multipolygon' ? relationGeometry(element) : null;
  }

  return Object.values(byType)
    .flatMap((all) => [...all.values()])
    .filter((element) => element.tags)
    .map((element) => ({
      osmId: `${element.type} ${element.id}`,
      properties: element.tags,
      geometry: geometryOf(element),
    }));
}
