import mongoose from 'mongoose';

import { isDuplicateKey } from './errors.js';

const ATTEMPTS = 3;

/**
 * Runs `work(session)` in a transaction and resolves to its result. The work can run several times,
 * so it reads what it needs through the session and has no other effects. It also runs again after
 * a duplicate key, which lets it draw new random codes or find what a rival request wrote.
 */
export async function inTransaction(work) {
  for (let attempt = 1; ; attempt += 1) {
    try {
      return await mongoose.connection
        .getClient()
        .withSession((session) => session.withTransaction(work));
    } catch (error) {
      if (!isDuplicateKey(error) || attempt === ATTEMPTS) throw error;
    }
  }
}
