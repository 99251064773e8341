import { defineModel } from './define.js';

export const Ticket = defineModel(
  'Ticket',
  {
    userId: String,
    orderId: { type: String, required: true },
    /** Its place among the order's tickets, from 0. */
    position: { type: Number, required: true },
    productId: { type: String, required: true },
    productName: { type: String, required: true },
    priceMinor: { type: Number, required: true },
    holderName: String,
    visitDate: { type: String, required: true },
    /** Starts at 1, and rises each time that the codes are replaced. */
    issue: { type: Number, required: true },
    qrPayload: { type: String, required: true },
    shortCode: { type: String, required: true },
    /** Never `expired`, which follows from the date. */
    status: { type: String, enum: ['valid', 'used', 'refunded'], required: true },
    /** Set once it is refunded or reissued, which puts it on the gates' revocation list. */
    revoked: Boolean,
    createdAt: { type: Date, required: true },
    usedAt: Date,
    usedGate: String,
    usedScanId: String,
  },
  [
    [{ userId: 1 }],
    [{ orderId: 1, position: 1 }, { unique: true }],
    [{ shortCode: 1 }, { unique: true }],
    [{ revoked: 1, visitDate: 1 }, { partialFilterExpression: { revoked: true } }],
    [{ visitDate: 1, _id: 1 }, { partialFilterExpression: { status: 'used' } }],
  ],
);

/** @param today the operating day, after which an unused ticket reads as expired */
export const ticketRecord = (ticket, today) => ({
  id: ticket._id,
  orderId: ticket.orderId,
  productId: ticket.productId,
  productName: ticket.productName,
  holderName: ticket.holderName,
  visitDate: ticket.visitDate,
  qrPayload: ticket.qrPayload,
  shortCode: ticket.shortCode,
  status: ticket.status === 'valid' && ticket.visitDate < today ? 'expired' : ticket.status,
  usedAt: ticket.usedAt,
  usedGate: ticket.usedGate,
});
