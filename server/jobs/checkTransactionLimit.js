import mongoose from 'mongoose';

import { log } from '../lib/log.js';

const ADVISED_S = 5;

/** A process that dies inside a transaction keeps that date from selling until this limit. */
async function prepare() {
  const asked = { getParameter: 1, transactionLifetimeLimitSeconds: 1 };
  // The database's user may not be allowed to ask.
  const reply = await mongoose.connection.db
    .admin()
    .command(asked)
    .catch(() => null);
  const seconds = reply?.transactionLifetimeLimitSeconds;
  if (seconds > ADVISED_S) {
    const advice = `Set MongoDB's transactionLifetimeLimitSeconds to ${ADVISED_S}`;
    log.warn({ seconds }, `${advice}, so that sales resume soon after a crash.`);
  }
}

export default { name: 'check the transaction limit', prepare };
