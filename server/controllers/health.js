import mongoose from 'mongoose';

import { HttpError } from '../lib/errors.js';

export function showHealth() {
  if (mongoose.connection.readyState === mongoose.STATES.connected) return { status: 'ok' };
  throw new HttpError(503, 'unavailable', 'The database is out of reach.');
}
