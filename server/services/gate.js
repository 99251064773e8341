import { now } from '../lib/clock.js';
import { runtime } from '../lib/runtime.js';
import { Ticket } from '../models/Ticket.js';
import { codeFilter } from './tickets.js';

function resultFor(ticket, { gate, scanId }, date) {
  if (ticket.usedScanId === scanId && ticket.usedGate === gate) return 'admitted';
  if (ticket.status === 'refunded') return 'refunded';
  return ticket.visitDate === date ? 'alreadyUsed' : 'wrongDate';
}

/**
 * Uses a ticket, if it is good for the operating day at `at`. The one conditional write both
 * decides and records, and keeps the scan's id so that a repeat is admitted again.
 */
export async function scanTicket(scan, at = now()) {
  const filter = codeFilter(scan.qrPayload);
  if (!filter) return { result: 'invalid' };
  const date = runtime.calendar.today(at);
  const entry = { usedAt: new Date(at), usedGate: scan.gate, usedScanId: scan.scanId };
  const ticket =
    (await Ticket.collection.findOneAndUpdate(
      { ...filter, status: 'valid', visitDate: date },
      { $set: { status: 'used', ...entry } },
      { returnDocument: 'after' },
    )) ?? (await Ticket.collection.findOne(filter));
  if (!ticket) return { result: 'invalid' };
  const { _id: ticketId, productName, holderName, visitDate, usedAt, usedGate } = ticket;
  const result = resultFor(ticket, scan, date);
  return { result, ticketId, productName, holderName, visitDate, usedAt, usedGate };
}
