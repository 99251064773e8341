import mongoose from 'mongoose';

import { SetupError } from './lib/errors.js';
import { Installation } from './models/Installation.js';

const FORMAT_VERSION = 1;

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
      w: 'majority',
      autoCreate: false,
      autoIndex: false,
      serverSelectionTimeoutMS: 15_000,
      heartbeatFrequencyMS: 2000,
    })
    .catch((error) => {
      throw new SetupError(`Cannot reach the database at MONGO_URL: ${error.message}`);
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

export const closeDatabase = () => mongoose.disconnect();
