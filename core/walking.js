// Rules for following a guest along a walk. A position is `{lat, lng, accuracyM}`.
import { distanceM, progressAlong } from './geo.js';

const STRAY_M = 30;
const GOOD_FIX_M = 20;
const ARRIVED_M = 12;

/** Whether the guest has left the line. A poor fix counts only when all of its circle has. */
export function hasStrayed(polyline, position) {
  const doubtM = position.accuracyM > GOOD_FIX_M ? position.accuracyM : 0;
  return progressAlong(polyline, position).offM - doubtM > STRAY_M;
}

/** What is left of a walk, as `{distanceM, arrived}`. With no position, all of it. */
export function walkLeft(walk, position) {
  if (!position) return { distanceM: walk.distanceM, arrived: false };
  const { offM, remainingM } = progressAlong(walk.polyline, position);
  const left = offM + remainingM;
  return { distanceM: left, arrived: left <= ARRIVED_M && position.accuracyM <= GOOD_FIX_M };
}

/**
 * `{place, metres, walkable}` for each place, nearest first. `walks` holds each place's walking
 * distance; those with none come last, measured in a straight line.
 */
export function nearestFirst(places, from, walks) {
  return places
    .map((place, index) => {
      const walk = walks?.[index] ?? null;
      return { place, metres: walk ?? distanceM(from, place), walkable: walk !== null };
    })
    .sort((a, b) => b.walkable - a.walkable || a.metres - b.metres);
}
