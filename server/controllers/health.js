import { databaseAnswers } from '../database.js';
import { HttpError } from '../lib/errors.js';

export async function showHealth() {
  if (await databaseAnswers()) return { status: 'ok' };
  throw new HttpError(503, 'unavailable', 'The database is out of reach.');
}
