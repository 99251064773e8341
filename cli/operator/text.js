// Replies as lines of text for staff to read.
import { formatMoney } from '../../core/money.js';

const row = (...cells) => cells.filter(Boolean).join('  ');

const entry = ({ usedAt, usedGate }) => usedAt && `entered by ${usedGate} at ${usedAt}`;

export const ticketLine = (ticket) =>
  row(
    ticket.id,
    ticket.shortCode,
    ticket.status,
    ticket.productName,
    ticket.holderName,
    entry(ticket),
  );

export const chargeLine = (charge) => {
  const { chargeId, amountMinor, currency, status, reason, reference, at } = charge;
  return row(chargeId, `${amountMinor} ${currency} minor units`, status, reason, reference, at);
};

export function orderLines(order) {
  const money = (minor) => formatMoney(minor, order);
  const details = [
    row('buyer ', order.displayName ?? 'a deleted account', order.email),
    ...order.lines.map(({ qty, name, priceMinor }) =>
      row('line  ', `${qty} × ${name}`, money(qty * priceMinor)),
    ),
    ...order.tickets.map((ticket) => row('ticket', ticketLine(ticket))),
    ...order.charges.map((charge) => row('charge', chargeLine(charge))),
    ...order.refunds.map(({ amountMinor, chargeId, reason, at }) =>
      row('refund', `${money(amountMinor)} of ${chargeId}`, reason, at),
    ),
  ];
  const { reference, status, failureReason, printStatus, visitDate, totalMinor, id } = order;
  return [
    row(reference, status, failureReason, printStatus, `for ${visitDate}`, money(totalMinor), id),
    ...details.map((line) => `  ${line}`),
  ];
}

export const keyLine = ({ id, scope, name, revokedAt }) =>
  row(id, scope, name, revokedAt && `revoked ${revokedAt}`);

export const newKeyLines = (key) => [keyLine(key), `Its secret, shown only now: ${key.key}`];

export const resetCodeLine = ({ code, expiresAt }) => `${code}  works once, until ${expiresAt}`;

export const incidentLine = (incident) =>
  row(incident.scannedAt, incident.gate, incident.result, incident.ticketId, entry(incident));

export const auditLine = ({ id, at, actor, action, subject, details }) =>
  row(id, at, actor, action, subject, details && JSON.stringify(details));

export const scanLine = (scan) =>
  row(scan.scanId, scan.result, scan.productName, scan.holderName, scan.visitDate, entry(scan));

/** A record or a list, as text. Guests wrote some of it, so no control character gets through. */
export function asText(reply, linesOf) {
  const lines = [reply].flat().flatMap((record) => linesOf(record));
  return lines.map((line) => line.replace(/\p{Cc}/gu, ' ')).join('\n') || 'None found.';
}
