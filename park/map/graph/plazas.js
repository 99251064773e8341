// Lets guests walk straight across open ground, and around whatever stands on it.
import Flatbush from 'flatbush';

import { between, flatDistance } from '../../../core/geo.js';
import { LAST_RESORT, STEPS } from '../../../core/pathGraph.js';
import { greeneryKind, waterKind } from '../layers.js';
import { difference, grown } from '../overlay.js';
import {
  anchorOf,
  areaOf,
  boxOf,
  crossing,
  indexArea,
  indexByBox,
  positionsOf,
  signedArea,
  simplified,
} from '../shapes.js';
import { isBuilding, isPlaza, isPrivate, isQueueLine, levelOf } from '../tags.js';
import { JOIN_M, landsAt, openEnds } from './junctions.js';
import { CLOSED } from './network.js';

// Makes one floor of plazas that touch, and puts the paths that end on an edge safely inside it.
const OVERLAP_M = 0.4;
const DETAIL_M = 0.2;
const CORNER_CLEARANCE_M = 0.9;
const JUST_INSIDE_M = 0.05;
const LATTICE_M = 25;
const SIGHT_M = 80;
const NEIGHBOURS = 32;
// A new line across a plaza is worth keeping when the walk without it is this much longer.
const DETOUR = 1.05;

/** Mappers often draw a kiosk, pond or flower bed on top of a plaza without cutting a hole for it. */
function obstaclesOn(plazas, areas, level) {
  const isObstacle = ({ tags }) =>
    !isPlaza(tags) &&
    levelOf(tags) === level &&
    (isBuilding(tags) ? tags.building !== 'roof' : waterKind(tags) || greeneryKind(tags));
  const boxOfFeature = (feature) => boxOf(positionsOf(feature));
  const obstaclesIn = indexByBox(areas.filter(isObstacle), boxOfFeature);
  const standing = new Set();
  for (const plaza of plazas) {
    const [floor, size] = [indexArea(plaza.parts), areaOf(plaza.parts)];
    for (const obstacle of obstaclesIn(boxOfFeature(plaza))) {
      // What is larger than the plaza lies beneath or around it.
      if (areaOf(obstacle.parts) >= size) continue;
      if (isBuilding(obstacle.tags) || floor.holds(anchorOf(obstacle))) standing.add(obstacle);
    }
  }
  return [...standing];
}

/** The open ground at each level, as `{level, polygon}`. */
function floorsOf(features) {
  const areas = features.filter(({ shape }) => shape === 'area');
  const paved = areas.filter(({ tags }) => isPlaza(tags));
  const isShut = ({ tags }) => isPrivate(tags) || isQueueLine(tags);
  const partsOf = (list) => list.flatMap(({ parts }) => parts);
  return [...new Set(paved.map(({ tags }) => levelOf(tags)))].flatMap((level) => {
    const here = paved.filter(({ tags }) => levelOf(tags) === level);
    const open = here.filter((plaza) => !isShut(plaza));
    const blocked = [...obstaclesOn(open, areas, level), ...here.filter(isShut)];
    const floor = difference(grown(partsOf(open), OVERLAP_M), partsOf(blocked));
    return simplified(floor, DETAIL_M).map((polygon) => ({ level, polygon }));
  });
}

const towards = (from, to, metres) => between(from, to, metres / (flatDistance(from, to) || 1));

/** A spot just clear of each corner that juts into the floor: the only places where a walk bends. */
function cornersOf(polygon, floor) {
  return polygon.flatMap((closedRing, ringIndex) => {
    const ring = closedRing.slice(1);
    const floorIsOnLeft = signedArea(closedRing) > 0 === (ringIndex === 0);
    return ring.flatMap((corner, index) => {
      const [before, after] = [ring.at(index - 1), ring[(index + 1) % ring.length]];
      if (signedArea([before, corner, after, before]) > 0 === floorIsOnLeft) return [];
      const behind = between(towards(corner, before, 1), towards(corner, after, 1), 0.5);
      const out = (metres) => towards(corner, behind, -metres);
      const hasRoom = !floor.crosses([out(JUST_INSIDE_M), out(2 * CORNER_CLEARANCE_M)]);
      return [out(hasRoom ? CORNER_CLEARANCE_M : JUST_INSIDE_M)].filter(floor.holds);
    });
  });
}

/** Spots across the middle of a wide floor, so that a guest standing there is near a line. */
function latticeOf([left, bottom, right, top], floor) {
  const spots = [];
  for (let x = left + LATTICE_M / 2; x < right; x += LATTICE_M) {
    for (let y = bottom + LATTICE_M / 2; y < top; y += LATTICE_M) {
      if (floor.holds([x, y]) && !floor.nearest([x, y], LATTICE_M / 5)) spots.push([x, y]);
    }
  }
  return spots;
}

/** The nodes at which ways meet a floor: their corners on it, and where they cross its edge. */
function doorsOf(network, { level, floor, box }, { segments }) {
  const doors = new Set();
  for (const segment of segments(box)) {
    const { way, line, stops } = segment;
    if (way.level !== level || way.isSteps) continue;
    const step = (2 * JUST_INSIDE_M) / (flatDistance(...line) || 1);
    for (const edge of floor.segmentsIn(boxOf(line))) {
      const [share] = crossing(line, edge) ?? [];
      const inside = [share - step, share + step].find(
        (near) => near >= 0 && near <= 1 && floor.holds(between(...line, near)),
      );
      if (inside !== undefined) network.nodeOn(segment, inside);
    }
    for (const { node } of stops) if (floor.holds(node.xy)) doors.add(node);
  }
  return doors;
}

/** The same for the ends of ways, at any level that comes down to the floor or stops short of it. */
function joinEndsTo(network, { level, floor, box }, { ends, fences }, doors) {
  for (const { way, node } of ends(box)) {
    const arrives = way.level === level || (landsAt(way, node) && (level === 0 || way.isSteps));
    const isOnFloor = floor.holds(node.xy);
    if (isOnFloor && arrives) doors.add(node);
    // A raised plaza and the paths up to it meet along its edge.
    const meetsEdge = arrives || landsAt(way, node);
    const isLoose = node.links.size === 1;
    const edge = meetsEdge && !doors.has(node) && floor.nearest(node.xy, isLoose ? JOIN_M : 1);
    if (!edge) continue;
    if (isOnFloor) doors.add(node);
    else if (isLoose) {
      const xy = towards(node.xy, edge.xy, edge.gap + JUST_INSIDE_M);
      const goesBack = [...node.links.keys()].some((other) => floor.holds(other.xy));
      if (goesBack || !floor.holds(xy) || fences.crosses([node.xy, xy])) continue;
      const door = network.add(xy);
      network.link(node, door, way.flags & LAST_RESORT);
      doors.add(door);
    }
  }
}

/** Links nodes that can see each other, shortest first, leaving out lines that would save little. */
function linkAcross(network, nodes, floor, fences) {
  if (nodes.length < 2) return;
  const index = new Flatbush(nodes.length);
  for (const { xy } of nodes) index.add(xy[0], xy[1]);
  index.finish();
  const pairs = new Map();
  nodes.forEach((a, one) => {
    for (const other of index.neighbors(a.xy[0], a.xy[1], NEIGHBOURS, SIGHT_M)) {
      const key = Math.min(one, other) * nodes.length + Math.max(one, other);
      const b = nodes[other];
      if (a !== b) pairs.set(key, { a, b, length: flatDistance(a.xy, b.xy) });
    }
  });
  for (const { a, b, length } of [...pairs.values()].sort((p, q) => p.length - q.length)) {
    const line = [a.xy, b.xy];
    if (a.links.has(b) || floor.crosses(line) || fences.crosses(line)) continue;
    if (!network.isWithin(a, b, length * DETOUR, STEPS | LAST_RESORT | CLOSED))
      network.link(a, b, 0);
  }
}

export function crossPlazas(network, features, { ways, segments, fences }) {
  const paths = {
    segments: indexByBox(segments, ({ line }) => boxOf(line)),
    ends: indexByBox(openEnds(ways), ({ node }) => boxOf([node.xy], JOIN_M)),
    fences,
  };
  for (const { level, polygon } of floorsOf(features)) {
    const plaza = { level, floor: indexArea([polygon]), box: boxOf(polygon[0]) };
    const doors = doorsOf(network, plaza, paths);
    joinEndsTo(network, plaza, paths, doors);
    const spots = [...cornersOf(polygon, plaza.floor), ...latticeOf(plaza.box, plaza.floor)];
    linkAcross(network, [...doors, ...spots.map((xy) => network.add(xy))], plaza.floor, fences);
  }
}
