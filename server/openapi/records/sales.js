import * as z from 'zod';

import { date, instant, optional, record, text, whole } from './fields.js';

const kind = z.enum(['ticket', 'photoPass', 'print']);
export const printStatus = z.enum(['waiting', 'made', 'cancelled']);

export const product = record('Product', {
  id: text,
  kind,
  name: text,
  description: text,
  priceMinor: whole,
  currency: text,
  exponent: whole,
  validDates: z.array(date),
  maxPerOrder: whole,
  days: whole.describe('The further days that a photo pass covers'),
});

export const scarceDate = record('Availability', { date, status: z.enum(['fewLeft', 'soldOut']) });

export const ticket = record('Ticket', {
  id: text,
  orderId: text,
  productId: text,
  productName: text,
  visitDate: date,
  qrPayload: text,
  shortCode: text,
  status: z.enum(['valid', 'used', 'expired', 'refunded']),
  ...optional({ holderName: text, usedAt: instant, usedGate: text }),
});

const line = z.object({
  productId: text,
  name: text,
  qty: whole,
  priceMinor: whole,
  ...optional({ holderNames: z.array(text), mediaId: text }),
});

const refund = z.object({
  amountMinor: whole,
  reason: text,
  at: instant,
  chargeId: text,
  ticketIds: z.array(text).optional(),
});

export const order = record('Order', {
  id: text,
  userId: text.optional().describe('Absent once the account is deleted'),
  kind,
  reference: text,
  visitDate: date,
  lines: z.array(line),
  totalMinor: whole,
  currency: text,
  exponent: whole,
  status: z.enum(['pending', 'paid', 'failed', 'refunded']),
  holdEndsAt: instant,
  refunds: z.array(refund),
  refundDueMinor: whole,
  createdAt: instant,
  ...optional({ failureReason: text, paidAt: instant, validTo: date, printStatus }),
});

export const orderWithTickets = record('OrderWithTickets', {
  ...order.shape,
  tickets: z.array(ticket),
});

export const anonymousOrder = order.omit({ userId: true, lines: true });

const charge = z.object({
  chargeId: text,
  amountMinor: whole,
  currency: text,
  at: instant,
  status: z.enum(['applied', 'refundDue', 'refunded']),
  reason: text.optional(),
});

export const unusedCharge = record('Charge', { ...charge.shape, orderId: text, reference: text });

export const supportOrder = record('SupportOrder', {
  ...orderWithTickets.shape,
  ...optional({ email: text, displayName: text }),
  charges: z.array(charge),
});
