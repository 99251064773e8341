import { randomBytes } from 'node:crypto';

import { readPayload, SHORT_CODE } from '../../core/ticketCodes.js';
import { runtime, today } from '../lib/runtime.js';
import { signPayload } from '../lib/ticketSigning.js';
import { Ticket, ticketRecord } from '../models/Ticket.js';

/** A ticket's `issue`, `qrPayload` and `shortCode`. */
export const codesFor = ({ _id, visitDate }, issue) => ({
  issue,
  qrPayload: signPayload({ ticketId: _id, visitDate, issue }, runtime.config.ticketKeys[0]),
  shortCode: SHORT_CODE.make(randomBytes),
});

/**
 * The query for the ticket that a QR payload or typed code belongs to, or null for any other text.
 * A payload must equal the stored one, which is stricter than checking its signature: it also
 * refuses a replaced code, and one that was made with a stolen key.
 */
export function codeFilter(code) {
  const payload = readPayload(code);
  if (payload) return { _id: payload.ticketId, qrPayload: payload.qrPayload };
  const shortCode = SHORT_CODE.read(code);
  return shortCode && { shortCode };
}

/** The stored ticket behind a QR payload or a typed code, whatever its status, or null. */
export async function ticketByCode(code) {
  const filter = codeFilter(code);
  return filter && Ticket.collection.findOne(filter);
}

export function ticketRecords(tickets) {
  const date = today();
  return tickets.map((ticket) => ticketRecord(ticket, date));
}

/** The records of the tickets that match, by date and then as they were bought. */
export async function findTickets(filter) {
  const sort = { visitDate: 1, createdAt: 1, orderId: 1, position: 1 };
  return ticketRecords(await Ticket.collection.find(filter, { sort }).toArray());
}
