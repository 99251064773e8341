import { HttpError } from '../lib/errors.js';
import { knownPlace } from '../services/content.js';
import { parkRouter } from '../services/routing.js';

const pointOf = (end) => (end.placeId ? knownPlace(end.placeId) : end);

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
