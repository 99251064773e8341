import pLimit from 'p-limit';

import { KEPT_DAYS } from '../../core/photoPass.js';
import { now } from '../lib/clock.js';
import { HttpError, notFound } from '../lib/errors.js';
import { formatOf } from '../lib/media/formats.js';
import { cleanSelfie } from '../lib/media/pictures.js';
import { inTransaction } from '../lib/transaction.js';
import { REGISTERED, Selfie, SelfieCounter } from '../models/Selfie.js';
import { User } from '../models/User.js';
import { discardFiles, purgeDiscardedFiles, withNewFiles } from './files.js';

/** A selfie records the version that its guest agreed to, so new words need a new version. */
export const CONSENT = {
  version: '1',
  text: [
    "The park's camera system will compare your selfie with the faces in its ride photos and clips, and send you the ones that you are in. This is face recognition, and it uses biometric data.",
    `Only you and the camera system can see your selfie. It is kept until you delete it or your account. Ride photos and clips are deleted after ${KEPT_DAYS} days, except a photo that is waiting to be printed for you.`,
    'You can delete your selfie at any time, which withdraws your consent and stops new matches. Send only your own face.',
  ].join('\n\n'),
};

// Every change writes the one counter, and such transactions abort each other.
const inTurn = pLimit(1);

async function changeSelfies(work) {
  const result = await inTurn(() => inTransaction(work));
  await purgeDiscardedFiles();
  return result;
}

export const selfieOf = (userId, session) =>
  Selfie.collection.findOne({ _id: userId, ...REGISTERED }, { session });

/** Puts `fields` in place of the guest's selfie as the next change, and dooms the old picture. */
async function replaceSelfie(userId, fields, session) {
  const { last } = await SelfieCounter.collection.findOneAndUpdate(
    { _id: 'selfies' },
    { $inc: { last: 1 } },
    { upsert: true, returnDocument: 'after', session },
  );
  const selfie = { _id: userId, change: last, ...fields };
  const options = { upsert: true, session };
  const old = await Selfie.collection.findOneAndReplace({ _id: userId }, selfie, options);
  if (old?.imageKey) await discardFiles([old.imageKey], session);
  return selfie;
}

export async function registerSelfie(userId, file, consentVersion = CONSENT.version) {
  if (consentVersion !== CONSENT.version) {
    throw new HttpError(409, 'consentChanged', 'The consent text has changed. Read it again.');
  }
  await formatOf(file, ['photo']);
  const image = await cleanSelfie(file);
  const at = new Date(now());
  const fields = { registeredAt: at, consentVersion, consentedAt: at, matches: 0 };

  const selfie = await withNewFiles(userId, [image], ([imageKey], claim) =>
    changeSelfies(async (session) => {
      await claim(session);
      return replaceSelfie(userId, { ...fields, imageKey }, session);
    }),
  );
  // An account that was deleted meanwhile had no selfie to remove at the time.
  if (await User.exists({ _id: userId })) return selfie;
  await forgetSelfieOf(userId);
  throw notFound('account');
}

/** Deletes a guest's selfie and its file, and tells the camera system. Safe to repeat. */
export const forgetSelfieOf = (userId) =>
  changeSelfies(async (session) => {
    if (await selfieOf(userId, session)) await replaceSelfie(userId, {}, session);
  });

/** Counts a match against the selfie, which clashes with its deletion. False if there is none. */
export async function countMatch(userId, session) {
  const filter = { _id: userId, ...REGISTERED };
  const counted = await Selfie.collection.updateOne(filter, { $inc: { matches: 1 } }, { session });
  return counted.matchedCount > 0;
}

/** A page of the selfies that match `filter`, in the order of their latest change. */
export const selfiePage = ({ after, limit }, filter) =>
  Selfie.collection
    .find({ change: { $gt: after }, ...filter })
    .sort({ change: 1 })
    .limit(limit)
    .toArray();
