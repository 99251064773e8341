import { LAST_ISSUE, ORDER_REFERENCE } from '../../core/ticketCodes.js';
import { HttpError, notFound } from '../lib/errors.js';
import { today } from '../lib/runtime.js';
import { inTransaction } from '../lib/transaction.js';
import { chargesOf, orderRecord } from '../models/Order.js';
import { Ticket, ticketRecord } from '../models/Ticket.js';
import { User } from '../models/User.js';
import { writeAudit } from './audit.js';
import { ordersOf, orderWhere } from './orders.js';
import { codeFilter, codesFor, findTickets, ticketByCode } from './tickets.js';

/** The order with this id or reference, or null. */
export function orderNamed(text) {
  const reference = ORDER_REFERENCE.read(text);
  return orderWhere(reference ? { reference } : { _id: text });
}

/** The orders behind an email address, a ticket's code, a reference, or an order or charge id. */
export async function searchOrders(text) {
  if (text.includes('@')) {
    const user = await User.exists({ email: text.toLowerCase() });
    return user ? ordersOf(user._id) : [];
  }
  const ticket = await ticketByCode(text);
  const order =
    (await orderNamed(ticket?.orderId ?? text)) ?? (await orderWhere({ 'charges.chargeId': text }));
  return order ? [order] : [];
}

/** One guest's orders as support sees them: with the buyer, the charges and the tickets. */
export async function supportRecords(orders) {
  if (orders.length === 0) return [];
  const [buyer, tickets] = await Promise.all([
    User.findById(orders[0].userId).lean(),
    findTickets({ orderId: { $in: orders.map(({ _id }) => _id) } }),
  ]);
  return orders.map((order) => ({
    ...orderRecord(order),
    email: buyer?.email,
    displayName: buyer?.displayName,
    charges: chargesOf(order),
    tickets: tickets.filter(({ orderId }) => orderId === order._id),
  }));
}

/** Replaces both codes of the ticket with this id or code. Its id stays, and so its bookings. */
export const reissueTicket = (operator, text) =>
  inTransaction(async (session) => {
    const ticket = await Ticket.collection.findOne(codeFilter(text) ?? { _id: text }, { session });
    if (!ticket) throw notFound('ticket');
    const { status } = ticketRecord(ticket, today());
    if (status !== 'valid' && status !== 'used') {
      throw new HttpError(409, 'ticketNotValid', `That ticket is ${status}.`);
    }
    if (ticket.issue === LAST_ISSUE) {
      throw new HttpError(409, 'reissueLimit', 'That ticket cannot be reissued again. Refund it.');
    }
    const { _id } = ticket;
    const changes = { ...codesFor(ticket, ticket.issue + 1), revoked: true };
    await Ticket.updateOne({ _id }, changes, { session });
    const details = { ticketId: _id, issue: changes.issue };
    await writeAudit(
      operator,
      { action: 'ticket.reissue', subject: ticket.orderId, details },
      session,
    );
    return ticketRecord({ ...ticket, ...changes }, today());
  });
