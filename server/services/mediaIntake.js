import { createHash, randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';

import { DAY_MS } from '../../core/dates.js';
import { KEPT_DAYS } from '../../core/photoPass.js';
import { now } from '../lib/clock.js';
import { digestOf } from '../lib/digest.js';
import { HttpError } from '../lib/errors.js';
import { clipPreviews } from '../lib/media/clips.js';
import { formatOf, MAX_BYTES } from '../lib/media/formats.js';
import { photoPreviews } from '../lib/media/pictures.js';
import { runtime } from '../lib/runtime.js';
import { inTransaction } from '../lib/transaction.js';
import { tooLarge } from '../lib/uploads.js';
import { MediaItem } from '../models/MediaItem.js';
import { placeById } from './content.js';
import { withNewFiles } from './files.js';
import { mediaRecord, unexpired } from './media.js';
import { passesOf } from './photoPasses.js';
import { countMatch, selfieOf } from './selfies.js';

const MAX_PER_GUEST = 2000;
const PREVIEWS_OF = { photo: photoPreviews, video: clipPreviews };

const noSelfie = () =>
  new HttpError(409, 'noSelfie', 'That guest has no selfie. Stop matching their face.');

/** The fields of a media item that the camera's own words settle. */
function captureFrom({ userId, placeId, capturedAt }) {
  const refusal = (field, code, message) => new HttpError(400, code, message, { field });
  const at = Date.parse(capturedAt);
  const expiresAt = new Date(at + KEPT_DAYS * DAY_MS);
  if (!placeById(placeId)) throw refusal('placeId', 'unknownPlace', 'The park has no such place.');
  if (expiresAt <= now()) {
    throw refusal('capturedAt', 'tooOld', `Media is kept for only ${KEPT_DAYS} days.`);
  }
  if (at > now() + DAY_MS) {
    throw refusal('capturedAt', 'inFuture', "That time is yet to come. Check the camera's clock.");
  }
  return { userId, placeId, capturedAt: new Date(at), date: runtime.calendar.today(at), expiresAt };
}

async function requestKeyOf({ userId, placeId, capturedAt }, file) {
  const hash = createHash('sha256');
  for await (const chunk of createReadStream(file, { highWaterMark: 1 << 20 })) hash.update(chunk);
  return digestOf(userId, placeId, capturedAt, hash.digest('hex'));
}

async function checkGuest(userId) {
  if (!(await selfieOf(userId))) throw noSelfie();
  if ((await MediaItem.countDocuments({ userId, ...unexpired() })) >= MAX_PER_GUEST) {
    throw new HttpError(409, 'tooManyItems', `A guest can have ${MAX_PER_GUEST} photos and clips.`);
  }
}

async function store(fields, file) {
  const { userId, kind, requestKey } = fields;
  await checkGuest(userId);
  const { preview, thumbnail, ...size } = await PREVIEWS_OF[kind](file);
  return withNewFiles(userId, [file, preview, thumbnail], (keys, claim) =>
    inTransaction(async (session) => {
      const rival = await MediaItem.collection.findOne({ requestKey }, { session });
      if (rival) return rival;
      if (!(await countMatch(userId, session))) throw noSelfie();
      await claim(session);
      const [fullKey, previewKey, thumbnailKey] = keys;
      const files = { fullKey, previewKey, thumbnailKey };
      const item = { _id: randomUUID(), ...fields, ...size, ...files, printOrderIds: [] };
      await MediaItem.collection.insertOne(item, { session });
      return item;
    }),
  );
}

/** Stores a photo or clip with its previews, and resolves to its record. A repeat stores nothing. */
export async function takeMedia(request, file) {
  const capture = captureFrom(request);
  const format = await formatOf(file, ['photo', 'video']);
  const maxBytes = MAX_BYTES[format.kind];
  if ((await stat(file)).size > maxBytes) throw tooLarge(maxBytes);
  const requestKey = await requestKeyOf(capture, file);
  const item =
    (await MediaItem.collection.findOne({ requestKey })) ??
    (await store({ ...capture, ...format, requestKey }, file));
  return mediaRecord(item, await passesOf(item.userId));
}
