import { randomUUID } from 'node:crypto';

import { now } from '../../lib/clock.js';
import { HttpError, notFound } from '../../lib/errors.js';
import { runtime, today } from '../../lib/runtime.js';
import { Ticket } from '../../models/Ticket.js';
import { User } from '../../models/User.js';
import { leaveGroups } from '../groups.js';
import { takeTurn } from '../parties.js';
import { isValidOn } from '../products.js';
import { leaveReservations } from '../reservations.js';
import { codesFor } from '../tickets.js';

const isTooLate = ({ visitDate }) => now() >= (runtime.calendar.span(visitDate)?.closes ?? 0);

function check({ visitDate, lines }) {
  const refusal = (code, message) => new HttpError(400, code, message, { field: 'visitDate' });
  if (visitDate < today()) throw refusal('datePassed', 'That date has passed.');
  if (visitDate > runtime.calendar.lastPublished(today())) {
    throw refusal('dateNotOnSale', 'Tickets for that date are not on sale.');
  }
  if (runtime.calendar.dayOn(visitDate).closed) {
    throw refusal('parkClosed', 'The park is closed on that date.');
  }
  if (isTooLate({ visitDate })) throw refusal('datePassed', 'The park has closed for today.');
  const unfit = lines.find(({ product }) => !isValidOn(product, visitDate));
  if (unfit) throw refusal('dateNotOnSale', `${unfit.product.name} is not valid on that date.`);
}

async function fulfil(order, session) {
  const { userId, visitDate } = order;
  const buyer = await User.collection.findOne({ _id: userId }, { session });
  const tickets = order.lines
    .flatMap((line) => Array.from({ length: line.qty }, (_, at) => [line, line.holderNames?.[at]]))
    .map(([line, holderName], position) => {
      const _id = randomUUID();
      return {
        _id,
        userId,
        orderId: order._id,
        position,
        productId: line.productId,
        productName: line.name,
        priceMinor: line.priceMinor,
        holderName: holderName || (buyer?.displayName ?? ''),
        visitDate,
        ...codesFor({ _id, visitDate }, 1),
        status: 'valid',
        createdAt: order.paidAt,
      };
    });
  await Ticket.collection.insertMany(tickets, { session });
  return tickets;
}

async function undo(order, { ticketIds }, session) {
  const all = await Ticket.find({ orderId: order._id }).sort('position').session(session).lean();
  if (ticketIds?.some((id) => !all.some(({ _id }) => _id === id))) {
    throw notFound('ticket in this order');
  }
  const standing = all.filter(({ status }) => status !== 'refunded');
  const chosen = standing.filter(({ _id }) => ticketIds?.includes(_id) ?? true);
  if (chosen.length === 0) return null;
  const ids = chosen.map(({ _id }) => _id);
  await Ticket.updateMany({ _id: ids }, { status: 'refunded', revoked: true }, { session });
  await takeTurn([order.userId], session);
  await leaveGroups(ids, session);
  await leaveReservations(ids, session);
  return {
    amountMinor: chosen.reduce((sum, { priceMinor }) => sum + priceMinor, 0),
    whole: chosen.length === standing.length,
    ticketIds: ids,
    // Someone who has come in still fills a place in the park.
    places: chosen.filter(({ status }) => status === 'valid').length,
  };
}

export const ticket = { takesPlaces: true, check, isTooLate, fulfil, undo };
