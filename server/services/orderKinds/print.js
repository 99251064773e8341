import { daysBetween } from '../../../core/dates.js';
import { KEPT_DAYS } from '../../../core/photoPass.js';
import { HttpError } from '../../lib/errors.js';
import { today } from '../../lib/runtime.js';
import { unlockedMedia } from '../media.js';
import { keepOriginals, releaseOriginals } from '../prints.js';
import { isValidOn } from '../products.js';
import { wholeRefund } from './wholeRefund.js';

const OBSTACLES = { notFound: 'photoGone', passRequired: 'passRequired' };

async function check({ userId, visitDate, lines }) {
  // The date only labels the order, so one from a screen left open overnight will do.
  if (Math.abs(daysBetween(today(), visitDate)) > KEPT_DAYS) {
    throw new HttpError(400, 'dateNotOnSale', 'Date a print order today.', { field: 'visitDate' });
  }
  const refusal = (code, message) => new HttpError(400, code, message, { field: 'lines' });
  for (const { product, mediaId } of lines) {
    if (!isValidOn(product, today())) {
      throw refusal('dateNotOnSale', `${product.name} is not on sale today.`);
    }
    if (!mediaId) throw refusal('photoRequired', 'Choose a photo to print.');
    const { kind } = await unlockedMedia(userId, mediaId);
    if (kind !== 'photo') throw refusal('photoRequired', 'A clip cannot be printed.');
  }
}

async function obstacleTo({ userId, lines }, session) {
  try {
    for (const { mediaId } of lines) await unlockedMedia(userId, mediaId, session);
    return null;
  } catch (error) {
    if (!(error instanceof HttpError)) throw error;
    return OBSTACLES[error.code];
  }
}

async function fulfil(order, session) {
  await keepOriginals(order, session);
}

const undo = wholeRefund(releaseOriginals);

export const print = { takesPlaces: false, check, obstacleTo, fulfil, undo };
