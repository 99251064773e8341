import { passCovers } from '../../core/photoPass.js';
import { now } from '../lib/clock.js';
import { notFound } from '../lib/errors.js';
import { FORMATS } from '../lib/media/formats.js';
import { inTransaction } from '../lib/transaction.js';
import { MediaItem } from '../models/MediaItem.js';
import { Order } from '../models/Order.js';
import { PhotoPass } from '../models/PhotoPass.js';
import { placeById } from './content.js';
import { discardFiles, discardUploadsOf, purgeDiscardedFiles } from './files.js';
import { passesOf, passRequired } from './photoPasses.js';

const EXPIRY_BATCH = 100;
// A long backlog is spread over several runs, so that it never holds up a shutdown.
const BATCHES_IN_A_RUN = 10;

/** Media is out of reach from the instant that it expires, whenever its files go. */
export const unexpired = () => ({ expiresAt: { $gt: new Date(now()) } });

export const fileNameOf = ({ _id, kind, date, contentType }) =>
  `ride-${kind}-${date}-${_id.slice(0, 8)}.${FORMATS[contentType].extension}`;

const isCovered = ({ date }, passes) => passes.some((pass) => passCovers(pass, date));

export const mediaRecord = (item, passes) => ({
  id: item._id,
  userId: item.userId,
  placeId: item.placeId,
  placeName: placeById(item.placeId)?.name ?? '',
  kind: item.kind,
  capturedAt: item.capturedAt,
  date: item.date,
  expiresAt: item.expiresAt,
  width: item.width,
  height: item.height,
  previewUrl: `/api/media/${item._id}/preview`,
  thumbnailUrl: `/api/media/${item._id}/thumbnail`,
  unlocked: isCovered(item, passes),
  fileName: fileNameOf(item),
  contentType: item.contentType,
});

/** A guest's media as records, newest first. */
export async function mediaOf(userId) {
  const [items, passes] = await Promise.all([
    MediaItem.collection
      .find({ userId, ...unexpired() })
      .sort({ capturedAt: -1 })
      .toArray(),
    passesOf(userId),
  ]);
  return items.map((item) => mediaRecord(item, passes));
}

export async function ownMedia(userId, id, session) {
  const item = await MediaItem.collection.findOne({ _id: id, userId, ...unexpired() }, { session });
  if (!item) throw notFound('photo or clip');
  return item;
}

/** As `ownMedia`, and refused unless one of the guest's passes covers its operating day. */
export async function unlockedMedia(userId, id, session) {
  const item = await ownMedia(userId, id, session);
  if (!isCovered(item, await passesOf(userId, session))) throw passRequired(item.date);
  return item;
}

const idsOf = (items) => ({ _id: { $in: items.map(({ _id }) => _id) } });
const previewKeysOf = (item) => [item.previewKey, item.thumbnailKey].filter(Boolean);

async function deleteItems(items, session) {
  await MediaItem.collection.deleteMany(idsOf(items), { session });
  await discardFiles(
    items.flatMap((item) => [item.fullKey, ...previewKeysOf(item)]),
    session,
  );
}

async function expireBatch(filter, session) {
  const items = await MediaItem.collection.find(filter, { session }).limit(EXPIRY_BATCH).toArray();
  const awaited = items.filter(({ printOrderIds }) => printOrderIds.length > 0);
  await deleteItems(
    items.filter((item) => !awaited.includes(item)),
    session,
  );
  const update = { $unset: { previewKey: '', thumbnailKey: '' } };
  await MediaItem.collection.updateMany(idsOf(awaited), update, { session });
  await discardFiles(awaited.flatMap(previewKeysOf), session);
}

/** Deletes expired media, all but the originals that prints are waiting for. */
export async function expireMedia(among) {
  const filter = {
    ...among,
    expiresAt: { $lte: new Date(now()) },
    $or: [{ previewKey: { $exists: true } }, { printOrderIds: [] }],
  };
  for (let batch = 0; batch < BATCHES_IN_A_RUN; batch += 1) {
    if (!(await MediaItem.exists(filter))) return;
    await inTransaction((session) => expireBatch(filter, session));
    await purgeDiscardedFiles();
  }
}

async function forgetRecords(userId, session) {
  const items = await MediaItem.collection.find({ userId }, { session }).toArray();
  await Order.collection.updateMany(
    { _id: { $in: items.flatMap(({ printOrderIds }) => printOrderIds) } },
    { $set: { cancelledFor: 'accountDeleted' } },
    { session },
  );
  await deleteItems(items, session);
  await discardUploadsOf(userId, session);
  await PhotoPass.collection.deleteMany({ userId }, { session });
}

/**
 * Deletes a guest's media, files and passes. Safe to repeat. A paid print that is not yet made loses
 * its photo, so it is cancelled and its charge is listed as due a refund.
 */
export async function forgetMediaOf(userId) {
  await inTransaction((session) => forgetRecords(userId, session));
  await purgeDiscardedFiles();
}
