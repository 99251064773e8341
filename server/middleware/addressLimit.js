import { rateLimit } from 'express-rate-limit';

import { MINUTE_MS } from '../../core/dates.js';
import { tooManyAttempts } from '../services/throttle.js';

/**
 * Caps one network address's calls to the public account routes, in each process. A whole park
 * shares its Wi-Fi's address, so this only stops floods; the limit by account stops guessing.
 */
export const addressLimit = rateLimit({
  windowMs: 15 * MINUTE_MS,
  limit: 10_000,
  standardHeaders: true,
  legacyHeaders: false,
  handler: (req, res, next) => next(tooManyAttempts(req.rateLimit.resetTime - Date.now())),
});
