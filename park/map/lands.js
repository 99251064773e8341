import { flatDistance } from '../../core/geo.js';
import { anchorOf, areaOf, greatest } from './shapes.js';
import { isBuilding, isThemePark, tagged } from './tags.js';

export const TINTS = 8;

export const isDistrict = tagged('place=locality|neighbourhood|quarter');

export const isLand = ({ shape, tags }) =>
  shape === 'area' && tags.name && (isDistrict(tags) || (isThemePark(tags) && !isBuilding(tags)));

/** The park's lands, largest first, each with its `anchor`, `areaM2` and `tint`. */
export function findLands(features) {
  const lands = features
    .filter(isLand)
    .map((land) => ({ ...land, anchor: anchorOf(land), areaM2: areaOf(land.parts) }))
    .sort((a, b) => b.areaM2 - a.areaM2);
  const tintByName = new Map();
  const wearers = Array.from({ length: TINTS }, () => []);
  for (const land of lands) {
    // Each land takes the tint whose nearest wearer is furthest away.
    const clearance = (tint) =>
      wearers[tint].reduce((least, xy) => Math.min(least, flatDistance(xy, land.anchor)), Infinity);
    land.tint = tintByName.get(land.tags.name) ?? greatest(wearers.keys(), clearance);
    tintByName.set(land.tags.name, land.tint);
    wearers[land.tint].push(land.anchor);
  }
  return lands;
}
