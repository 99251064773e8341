import { rateLimit } from 'express-rate-limit';

import { MINUTE_MS } from '../../core/dates.js';
import { tooManyAttempts } from '../services/throttle.js';

/** Caps one guest's uploads in each process, since each costs disk space and a decoding. */
export const selfieLimit = rateLimit({
  windowMs: 15 * MINUTE_MS,
  limit: 30,
  keyGenerator: (req) => req.caller.userId,
  standardHeaders: true,
  legacyHeaders: false,
  handler: (req, res, next) => next(tooManyAttempts(req.rateLimit.resetTime - Date.now())),
});
