import { HttpError, notFound } from '../lib/errors.js';
import { placeById } from '../services/content.js';
import { parkRouter } from '../services/routing.js';

function pointOf(end) {
  const point = end.placeId ? placeById(end.placeId) : end;
  if (!point) throw notFound('place');
  return point;
}

export function showRoute({ query: { from, to, stepFree } }) {
  const ends = [pointOf(from), pointOf(to)];
  const walk = parkRouter().route(...ends, { stepFree });
  if (walk) return walk;
  const stepsOnly = stepFree && parkRouter().route(...ends) !== null;
  const message = stepsOnly
    ? 'There is no step-free way there. The only way has steps.'
    : 'We could not find a walking route between those points.';
  throw new HttpError(404, 'noRoute', message, { stepsOnly });
}
