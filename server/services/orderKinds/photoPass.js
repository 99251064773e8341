import { addDays, daysBetween } from '../../../core/dates.js';
import { KEPT_DAYS, passCovers, passDates } from '../../../core/photoPass.js';
import { HttpError } from '../../lib/errors.js';
import { runtime, today } from '../../lib/runtime.js';
import { MediaItem } from '../../models/MediaItem.js';
import { PhotoPass } from '../../models/PhotoPass.js';
import { unexpired } from '../media.js';
import { passesOf } from '../photoPasses.js';
import { isValidOn } from '../products.js';
import { wholeRefund } from './wholeRefund.js';

const earliestDate = () => addDays(today(), -KEPT_DAYS);

/** Whether the guest's passes leave this one nothing to unlock. */
async function isNeedless(userId, { validFrom, validTo }, session) {
  const passes = await passesOf(userId, session);
  const length = daysBetween(validFrom, validTo) + 1;
  const dates = Array.from({ length }, (_, at) => addDays(validFrom, at));
  return dates.every((date) => passes.some((pass) => passCovers(pass, date)));
}

const hasMediaWithin = (userId, { validFrom, validTo }, session) =>
  MediaItem.exists({ userId, date: { $gte: validFrom, $lte: validTo }, ...unexpired() }).session(
    session,
  );

async function checkDate(userId, date, product) {
  const refusal = (code, message) => new HttpError(400, code, message, { field: 'visitDate' });
  if (!isValidOn(product, date)) {
    throw refusal('dateNotOnSale', `${product.name} is not valid on that date.`);
  }
  // Media that exists can be unlocked, even if it is from a private event on a closed day.
  if (await hasMediaWithin(userId, { validFrom: date, validTo: date })) return;
  if (date < earliestDate()) {
    throw refusal('datePassed', `A pass can be dated up to ${KEPT_DAYS} days back.`);
  }
  if (date > runtime.calendar.lastPublished(today())) {
    throw refusal('dateNotOnSale', 'Passes for that date are not on sale.');
  }
  if (runtime.calendar.dayOn(date).closed) {
    throw refusal('parkClosed', 'The park is closed on that date.');
  }
}

async function check({ userId, visitDate, lines }) {
  const [{ product, qty }] = lines;
  if (lines.length > 1 || qty > 1) {
    throw new HttpError(400, 'overLimit', 'An order holds one pass.', { field: 'lines' });
  }
  await checkDate(userId, visitDate, product);
  const dates = passDates(visitDate, product);
  if (await isNeedless(userId, dates)) {
    throw new HttpError(409, 'alreadyCovered', 'You already have a pass for those dates.');
  }
  // The pass covers what was offered, even if the product changes before the receipt comes.
  return { validTo: dates.validTo };
}

const datesOf = ({ visitDate, validTo }) => ({ validFrom: visitDate, validTo });

async function obstacleTo(order, session) {
  const dates = datesOf(order);
  if (await isNeedless(order.userId, dates, session)) return 'alreadyCovered';
  const useful =
    dates.validTo >= earliestDate() || (await hasMediaWithin(order.userId, dates, session));
  return useful ? null : 'datePassed';
}

async function fulfil(order, session) {
  const pass = { userId: order.userId, orderId: order._id, ...datesOf(order) };
  await PhotoPass.create([pass], { session });
}

const undo = wholeRefund((order, session) =>
  PhotoPass.collection.deleteOne({ orderId: order._id }, { session }),
);

export const photoPass = { takesPlaces: false, check, obstacleTo, fulfil, undo };
