import { stringify } from 'csv-stringify';

import { runtime } from '../lib/runtime.js';
import { Order } from '../models/Order.js';

const COLUMNS = [
  ...['date', 'time', 'type', 'reference', 'kind', 'visit_date', 'product_id', 'product'],
  ...['quantity', 'amount', 'amount_minor', 'currency', 'charge_id', 'reason'],
];

const DAY_MINUTES = 24 * 60;

/** Each charge and refund in the period, in order of time, as its order with an `event`. */
function moneyMoved({ from, to }) {
  const at = { $gte: new Date(from ? runtime.calendar.instantAtMinute(from, 0) : 0) };
  if (to) at.$lt = new Date(runtime.calendar.instantAtMinute(to, DAY_MINUTES));
  const within = { $elemMatch: { at } };
  return Order.collection.aggregate(
    [
      { $match: { $or: [{ charges: within }, { refunds: within }] } },
      { $set: { event: { $concatArrays: ['$charges', '$refunds'] } } },
      { $unwind: '$event' },
      { $match: { 'event.at': at } },
      { $sort: { 'event.at': 1, _id: 1 } },
    ],
    { allowDiskUse: true },
  );
}

/** How many items a refund took back: some tickets, a whole order, or none for an unused charge. */
function itemsRefunded({ event, lines, charges }) {
  if (event.ticketIds) return event.ticketIds.length;
  const { status } = charges.find(({ chargeId }) => chargeId === event.chargeId);
  return status === 'applied' ? lines.reduce((sum, { qty }) => sum + qty, 0) : undefined;
}

function entriesFor(order) {
  const { event, lines } = order;
  const { status, amountMinor, reason } = event;
  if (status === 'applied') {
    return lines.map(({ productId, name, qty, priceMinor }) => ({
      type: 'sale',
      product_id: productId,
      product: name,
      quantity: qty,
      amount_minor: qty * priceMinor,
    }));
  }
  // Of the two kinds of event, only a charge has a status.
  if (status) return [{ type: 'unused charge', amount_minor: amountMinor, reason }];
  const items = itemsRefunded(order);
  return [{ type: 'refund', quantity: items && -items, amount_minor: -amountMinor, reason }];
}

/** The rows of the sales ledger. Their amounts add up to the money that the park holds. */
export async function* salesRows(period) {
  for await (const order of moneyMoved(period)) {
    const { at, chargeId } = order.event;
    const { currency } = order.charges.find((charge) => charge.chargeId === chargeId);
    for (const entry of entriesFor(order)) {
      yield {
        ...runtime.calendar.local(at),
        ...entry,
        reference: order.reference,
        kind: order.kind,
        visit_date: order.visitDate,
        // A charge in another currency has an exponent that the order does not know.
        amount: currency === order.currency ? entry.amount_minor / 10 ** order.exponent : null,
        currency,
        charge_id: chargeId,
      };
    }
  }
}

/** Turns rows into CSV that a spreadsheet opens as UTF-8, with no text run as a formula. */
export const salesCsv = () =>
  stringify({
    bom: true,
    header: true,
    columns: COLUMNS,
    escape_formulas: true,
    cast: { number: (number) => ({ value: String(number), escape_formulas: false }) },
  });
