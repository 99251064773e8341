// Turns OSM XML and Overpass JSON into GeoJSON features.
import osm2geojson from 'osm2geojson-lite';
import { SaxesParser } from 'saxes';

import { MapRefusal, MAX_POINTS } from './limits.js';

const ELEMENTS = new Set(['node', 'way', 'relation']);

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

const listOf = (value) => (Array.isArray(value) ? value : []);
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
export function osmFeatures({ elements, remark }) {
  if (/error/i.test(remark ?? '')) {
    throw new MapRefusal(
      `Overpass cut this reply short (${String(remark).trim()}). Fetch it again.`,
    );
  }
  const byType = { node: new Map(), way: new Map(), relation: new Map() };
  for (const element of elements) {
    if (!ELEMENTS.has(element?.type)) continue;
    const [all, id] = [byType[element.type], String(element.id)];
    // A reply may list an element twice, once without its tags.
    all.set(id, all.has(id) ? { ...all.get(id), ...element } : element);
  }
  const pointsOf = (way) =>
    way?.geometry
      ? listOf(way.geometry)
      : listOf(way?.nodes).map((id) => byType.node.get(String(id)));

  let memberPoints = 0;
  // The library joins a relation's ways into rings. Given a whole file, it takes quadratic time.
  function relationGeometry(relation) {
    const members = listOf(relation.members)
      .filter((member) => member?.type === 'way')
      .map((member, index) => ({
        type: 'way',
        ref: index,
        role: member.role || 'outer',
        geometry: pointsOf(member.geometry ? member : byType.way.get(String(member.ref))),
      }))
      .filter(({ geometry }) => geometry.length > 1 && geometry.every(Boolean));
    memberPoints += members.reduce((sum, { geometry }) => sum + geometry.length, 0);
    if (memberPoints > MAX_POINTS) throw MapRefusal.tooManyPoints();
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
    .map((element) => ({ properties: element.tags, geometry: geometryOf(element) }));
}
