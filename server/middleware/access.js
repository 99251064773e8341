import { HttpError } from '../lib/errors.js';
import { operatorOf } from '../services/operatorKeys.js';
import { sessionOf } from '../services/sessions.js';

const bearerOf = (req) => req.headers.authorization?.match(/^Bearer +(.+)$/i)?.[1];

async function guestOnly(req, res, next) {
  const token = bearerOf(req);
  const session = token && (await sessionOf(token));
  if (!session) throw new HttpError(401, 'signInRequired', 'Sign in to continue.');
  req.caller = { userId: session.userId, sessionId: session._id };
  next();
}

const operatorOnly = (scopes) => async (req, res, next) => {
  const key = bearerOf(req);
  const operator = key && (await operatorOf(key));
  if (!operator) throw new HttpError(401, 'keyRequired', 'Send a valid operator key.');
  if (operator.scope !== 'admin' && !scopes.includes(operator.scope)) {
    throw new HttpError(403, 'wrongScope', `This call needs a key for: ${scopes.join(' or ')}.`);
  }
  req.caller = { operator };
  next();
};

/** The guards for a route's `access`: `public`, `guest`, or a list of operator scopes. */
export function guardsFor(access) {
  if (access === 'public') return [];
  if (access === 'guest') return [guestOnly];
  if (Array.isArray(access)) return [operatorOnly(access)];
  throw new Error('Every route states its access.');
}
