import { rateLimit } from 'express-rate-limit';

import { MINUTE_MS } from '../../core/dates.js';
import { log } from '../lib/log.js';
import { tooManyAttempts } from '../services/throttle.js';

let proxyNoticed = false;

function noticeProxy(req, res, next) {
  if (!proxyNoticed && req.headers['x-forwarded-for'] && !req.app.get('trust proxy')) {
    proxyNoticed = true;
    log.warn('A request came through a proxy. Set TRUST_PROXY, or all guests share its limit.');
  }
  next();
}

/**
 * Caps one network address's calls to the public account routes, in each process. A whole park
 * shares its Wi-Fi's address, so this only stops floods; the limit by account stops guessing.
 */
const limit = rateLimit({
  windowMs: 15 * MINUTE_MS,
  limit: 10_000,
  standardHeaders: true,
  legacyHeaders: false,
  handler: (req, res, next) => next(tooManyAttempts(req.rateLimit.resetTime - Date.now())),
});

export const addressLimit = [noticeProxy, limit];
