import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';

import mongoose from 'mongoose';

import { MINUTE_MS } from '../../core/dates.js';
import { now } from '../lib/clock.js';
import { HttpError } from '../lib/errors.js';
import { LooseFile } from '../models/LooseFile.js';

const BUCKET = 'media';
const CHUNK_BYTES = 1024 * 1024;
const WRITING_MS = 30 * MINUTE_MS;
const PURGE_BATCH = 100;

const buckets = new WeakMap();

function bucket() {
  const { db } = mongoose.connection;
  const options = { bucketName: BUCKET, chunkSizeBytes: CHUNK_BYTES };
  if (!buckets.has(db)) buckets.set(db, new mongoose.mongo.GridFSBucket(db, options));
  return buckets.get(db);
}

const stored = (part) => mongoose.connection.db.collection(`${BUCKET}.${part}`);

/** A stored file, with its `length`, or null when it has gone. */
export const findFile = (key) => stored('files').findOne({ _id: key });

/**
 * Yields a file's bytes from `start` up to `end`. It asks for one chunk at a time, because the
 * driver's own stream holds 16 MB for each slow phone, and ends quietly if the file is deleted.
 */
export async function* readFileBytes({ _id, chunkSize }, { start, end }) {
  for (let n = Math.floor(start / chunkSize); n * chunkSize < end; n += 1) {
    const chunk = await stored('chunks').findOne({ files_id: _id, n });
    if (!chunk) throw new Error('The file was deleted while it was being read.');
    const offset = n * chunkSize;
    yield chunk.data.value().subarray(Math.max(0, start - offset), end - offset);
  }
}

/** Dooms files in the transaction that removes their owner. `purgeDiscardedFiles` follows it. */
export async function discardFiles(keys, session) {
  const loose = keys.map((_id) => ({ _id, discarded: true, writableUntil: new Date(0) }));
  if (loose.length > 0) await LooseFile.collection.insertMany(loose, { session });
}

const discardLoose = (filter, session) =>
  LooseFile.collection.updateMany(
    filter,
    { $set: { discarded: true }, $unset: { userId: '' } },
    { session },
  );

/** Dooms a guest's uploads that are under way, or that a crash cut short. */
export const discardUploadsOf = (userId, session) => discardLoose({ userId }, session);

async function purge(keys) {
  await stored('files').deleteMany({ _id: { $in: keys } });
  await stored('chunks').deleteMany({ files_id: { $in: keys } });
}

/** Deletes the bytes of every discarded file, and of every upload that was never finished. */
export async function purgeDiscardedFiles() {
  const finished = { writableUntil: { $lt: new Date(now()) } };
  await discardLoose({ discarded: false, ...finished });
  const doomed = await LooseFile.collection.find({ discarded: true }).toArray();
  for (let at = 0; at < doomed.length; at += PURGE_BATCH) {
    const keys = doomed.slice(at, at + PURGE_BATCH).map(({ _id }) => _id);
    await purge(keys);
    // A file that may still be growing stays on the list, and is purged again.
    await LooseFile.collection.deleteMany({ _id: { $in: keys }, ...finished });
  }
}

function write(key, source) {
  const bytes = Buffer.isBuffer(source)
    ? [source]
    : createReadStream(source, { highWaterMark: CHUNK_BYTES });
  return pipeline(bytes, bucket().openUploadStreamWithId(key, key));
}

/**
 * Stores each of `sources` (a Buffer or a path) and resolves to `work(keys, claim)`. The work calls
 * `claim(session)` in the transaction that gives the files an owner; otherwise they are deleted.
 */
export async function withNewFiles(userId, sources, work) {
  const keys = sources.map(() => randomUUID());
  const these = { _id: { $in: keys } };
  const writableUntil = new Date(now() + WRITING_MS);
  await LooseFile.collection.insertMany(
    keys.map((_id) => ({ _id, userId, discarded: false, writableUntil })),
  );

  async function claim(session) {
    const claimed = await LooseFile.collection.deleteMany(
      { ...these, discarded: false },
      { session },
    );
    if (claimed.deletedCount === keys.length) return;
    throw new HttpError(503, 'busy', 'The upload was interrupted. Send it again.');
  }

  const writes = sources.map((source, at) => write(keys[at], source));
  try {
    await Promise.all(writes);
    return await work(keys, claim);
  } finally {
    await Promise.allSettled(writes);
    if ((await discardLoose(these)).matchedCount > 0) await purge(keys);
  }
}
