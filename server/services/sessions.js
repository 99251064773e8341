import DataLoader from 'dataloader';
import jwt from 'jsonwebtoken';

import { DAY_MS } from '../../core/dates.js';
import { byId } from '../lib/byId.js';
import { runtime } from '../lib/runtime.js';
import { Session } from '../models/Session.js';

const LIFETIME_DAYS = 400;

/** Signs a device in, and resolves to its token. */
export async function openSession(userId) {
  const expiresAt = new Date(Date.now() + LIFETIME_DAYS * DAY_MS);
  const session = await Session.create({ userId, expiresAt });
  return jwt.sign({ sid: session._id }, runtime.config.sessionKey, {
    expiresIn: `${LIFETIME_DAYS}d`,
  });
}

async function findSessions(ids) {
  const found = await byId(Session, ids);
  return ids.map((id) => found.get(id) ?? null);
}

// Calls in the same millisecond share one query. Nothing is cached, so a sign-out holds at once.
const sessions = new DataLoader(findSessions, { cache: false, batchScheduleFn: setTimeout });

/** The live session behind a token, or null. */
export async function sessionOf(token) {
  let claims;
  try {
    claims = jwt.verify(token, runtime.config.sessionKey, { algorithms: ['HS256'] });
  } catch {
    return null;
  }
  return sessions.load(claims.sid);
}
