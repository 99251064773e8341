import { getTickets, patchTicket } from '../api/tickets';
import { createResource } from './createResource';

const isTicket = (ticket) => typeof ticket?.qrPayload === 'string' && Boolean(ticket.visitDate);

export const ticketsResource = createResource({
  name: 'tickets',
  load: getTickets,
  accepts: (tickets) => Array.isArray(tickets) && tickets.every(isTicket),
  personal: true,
  essential: true,
});

/** Adds or replaces tickets on this phone. Resolves to whether they were saved. */
export const keepTickets = (tickets) =>
  ticketsResource.update((saved = []) => [
    ...new Map([...saved, ...tickets].map((ticket) => [ticket.id, ticket])).values(),
  ]);

export async function renameHolder(id, holderName) {
  await keepTickets([await patchTicket(id, { holderName })]);
}
