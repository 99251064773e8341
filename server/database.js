import { setTimeout as sleep } from 'node:timers/promises';

import mongoose from 'mongoose';

import { SetupError } from './lib/errors.js';
import { Installation } from './models/Installation.js';

const FORMAT_VERSION = 1;
const PING_MS = 3000;

// Neither a write nor a read shows a guest anything that a change of primary could undo.
const DURABLE = { w: 'majority', readConcernLevel: 'majority' };
// Long enough for an election, and short enough to answer before the app stops waiting.
const TIMINGS = { serverSelectionTimeoutMS: 13_000, heartbeatFrequencyMS: 2000 };

// What a node answers when it loses its role, or shuts down, in the middle of a call.
const CHANGE_OF_PRIMARY = [
  91, // ShutdownInProgress
  134, // ReadConcernMajorityNotAvailableYet
  189, // PrimarySteppedDown
  10107, // NotWritablePrimary
  11600, // InterruptedAtShutdown
  11602, // InterruptedDueToReplStateChange
  13435, // NotPrimaryNoSecondaryOk
  13436, // NotPrimaryOrSecondary
];

const timingsNotIn = (url) =>
  Object.fromEntries(
    Object.entries(TIMINGS).filter(([name]) => !new RegExp(`[?&]${name}=`, 'i').test(url)),
  );

async function claim(mode) {
  const found = await Installation.findByIdAndUpdate(
    'installation',
    { $setOnInsert: { mode, formatVersion: FORMAT_VERSION } },
    { upsert: true, returnDocument: 'after', lean: true },
  );
  if (found.mode !== mode) {
    throw new SetupError(`This is a ${found.mode} database, and a ${mode} server will not use it.`);
  }
  if (found.formatVersion !== FORMAT_VERSION) {
    throw new SetupError(
      `This database has format ${found.formatVersion}; this release reads ${FORMAT_VERSION}.`,
    );
  }
}

/** Connects, checks that the database suits this server, and waits for every model's indexes. */
export async function openDatabase({ databaseUrl, mode }) {
  await mongoose
    .connect(databaseUrl, {
      ...DURABLE,
      ...timingsNotIn(databaseUrl),
      autoCreate: false,
      autoIndex: false,
    })
    .catch((error) => {
      const hint = isDatabaseAway(error) ? '\nIs the replica set running, and initiated?' : '';
      throw new SetupError(`Cannot reach the database at MONGO_URL: ${error.message}${hint}`);
    });
  const { setName, msg } = await mongoose.connection.db.command({ hello: 1 });
  if (!setName && msg !== 'isdbgrid') {
    throw new SetupError('MONGO_URL must name a replica set, because sales use transactions.');
  }
  await claim(mode);
  await Promise.all(
    Object.values(mongoose.models).map((model) =>
      model.createCollection().then(() => model.createIndexes()),
    ),
  );
}

let ping;

/** Whether the primary answers now. A frozen one still counts as connected, so it is asked. */
export async function databaseAnswers() {
  const { readyState, db } = mongoose.connection;
  if (readyState !== mongoose.STATES.connected) return false;
  ping ??= db
    .command({ ping: 1 })
    .then(Boolean, () => false)
    .finally(() => (ping = null));
  return Promise.race([ping, sleep(PING_MS, false, { ref: false })]);
}

/** Whether an error means that there was no primary to ask, so that the call may work later. */
export const isDatabaseAway = (error) =>
  error instanceof mongoose.mongo.MongoServerSelectionError ||
  error instanceof mongoose.Error.MongooseServerSelectionError ||
  error instanceof mongoose.mongo.MongoNetworkError ||
  (error instanceof mongoose.mongo.MongoServerError && CHANGE_OF_PRIMARY.includes(error.code)) ||
  Boolean(error.hasErrorLabel?.('RetryableWriteError')) ||
  // A bulk write wraps whatever stopped it.
  (error.errorResponse instanceof Error && isDatabaseAway(error.errorResponse));

export const closeDatabase = () => mongoose.disconnect();
