import { HttpError, notFound } from '../lib/errors.js';
import { today } from '../lib/runtime.js';
import { Ticket, ticketRecord } from '../models/Ticket.js';
import { findTickets } from '../services/tickets.js';

export const listTickets = ({ userId }) => findTickets({ userId });

export async function showTicket({ userId, params }) {
  const ticket = await Ticket.collection.findOne({ _id: params.id, userId });
  if (!ticket) throw notFound('ticket');
  return ticketRecord(ticket, today());
}

export async function renameTicket({ userId, params, body }) {
  const renamed = await Ticket.findOneAndUpdate(
    { _id: params.id, userId, status: 'valid', visitDate: { $gte: today() } },
    { holderName: body.holderName },
    { returnDocument: 'after', lean: true },
  );
  if (renamed) return ticketRecord(renamed, today());
  const { status } = await showTicket({ userId, params });
  throw new HttpError(409, 'ticketNotValid', `This ticket is ${status}, so its name is final.`);
}
