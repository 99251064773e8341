// Decides which lines guests may walk, and lays them into the network.
import { between } from '../../../core/geo.js';
import { BY_CAR_PARK, LAST_RESORT, STEPS } from '../../../core/pathGraph.js';
import { union } from '../overlay.js';
import { anchorOf, indexArea, segmentsOf } from '../shapes.js';
import { isPrivate, isQueueLine, levelOf, pathKind, tagged, welcomesGuests } from '../tags.js';
import { CLOSED } from './network.js';

const BESIDE_CAR_PARK_M = 10;

const isBackRoad = tagged('highway=service|track');
const stopsWheelchairs = tagged('wheelchair=no', 'barrier=stile|kissing_gate');
const hasRamp = tagged('ramp:wheelchair=yes', 'wheelchair=yes|designated');

/** A line's flags, or null when it plays no part in the network. */
function flagsOf(feature, carParks) {
  const { tags } = feature;
  const kind = pathKind(tags);
  if (!kind) return null;
  if (isPrivate(tags)) return kind === 'road' ? null : CLOSED;
  const steps = (kind === 'steps' && !hasRamp(tags)) || stopsWheelchairs(tags) ? STEPS : 0;
  if (kind !== 'road') return steps | (isQueueLine(tags) ? LAST_RESORT : 0);
  if (welcomesGuests(tags)) return steps;
  // Inside a park a service road is backstage, whether or not anyone has tagged it private.
  const isPublic =
    !isBackRoad(tags) || tags.service === 'parking_aisle' || carParks.holds(anchorOf(feature));
  return isPublic ? steps | LAST_RESORT : null;
}

const keyOf = ([x, y]) => `${Math.round(x * 100)} ${Math.round(y * 100)}`;

/** The flags that locked gates and stiles put on the links that meet them, by position. */
function gatesIn(features) {
  const flagsOfGate = (tags) => (isPrivate(tags) ? CLOSED : stopsWheelchairs(tags) && STEPS);
  return new Map(
    features
      .filter(({ shape, tags }) => shape === 'point' && tags.barrier && flagsOfGate(tags))
      .flatMap(({ parts, tags }) => parts.map((xy) => [keyOf(xy), flagsOfGate(tags)])),
  );
}

/**
 * Gives the ways, each `{level, flags, isSteps, ends, segments}`. Ways that share a position share a
 * node, unless one only passes over the other there. A node lists its ways in `ways`.
 */
export function layWays(network, features) {
  const isCarPark = ({ shape, tags }) =>
    shape === 'area' && tags.amenity === 'parking' && !isPrivate(tags);
  const carParks = indexArea(union(features.filter(isCarPark).flatMap(({ parts }) => parts)));
  const ways = features
    .filter(({ shape }) => shape === 'line')
    .flatMap((feature) => {
      const { tags, parts } = feature;
      const flags = flagsOf(feature, carParks);
      const common = { flags, level: levelOf(tags), isSteps: tags.highway === 'steps' };
      return flags === null ? [] : parts.map((line) => ({ ...common, line }));
    });

  const endKeys = new Set(ways.flatMap(({ line }) => [keyOf(line[0]), keyOf(line.at(-1))]));
  const nodes = new Map();
  function nodeAt(xy, way) {
    const position = keyOf(xy);
    const key = endKeys.has(position) ? position : `${position} ${way.level}`;
    if (!nodes.has(key)) nodes.set(key, Object.assign(network.add(xy), { ways: [] }));
    nodes.get(key).ways.push(way);
    return nodes.get(key);
  }

  const gates = gatesIn(features);
  const gateAt = ({ xy }) => gates.get(keyOf(xy)) ?? 0;
  const settingOf = (xy) =>
    carParks.holds(xy) || carParks.nearest(xy, BESIDE_CAR_PARK_M) ? BY_CAR_PARK : 0;
  for (const way of ways) {
    const corners = way.line.map((xy) => nodeAt(xy, way));
    way.ends = [corners[0], corners.at(-1)];
    way.segments = segmentsOf(corners).map(([a, b]) => {
      const segment = network.addSegment(a, b, way);
      network.link(a, b, gateAt(a) | gateAt(b) | settingOf(between(a.xy, b.xy, 0.5)));
      return segment;
    });
  }
  return ways;
}
