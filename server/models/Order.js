import { defineModel } from './define.js';

const line = {
  _id: false,
  productId: String,
  name: String,
  qty: Number,
  priceMinor: Number,
  holderNames: { type: [String], default: undefined },
  mediaId: String,
};

/** One verified receipt. It either paid the order or is due back, for a `reason`. */
const charge = {
  _id: false,
  chargeId: String,
  amountMinor: Number,
  currency: String,
  at: Date,
  status: { type: String, enum: ['applied', 'refundDue', 'refunded'] },
  reason: String,
};

const refund = {
  _id: false,
  amountMinor: Number,
  reason: String,
  at: Date,
  chargeId: String,
  ticketIds: { type: [String], default: undefined },
};

const only = (partialFilterExpression, options) => ({ partialFilterExpression, ...options });

export const Order = defineModel(
  'Order',
  {
    userId: String,
    /** A digest of the buyer and their Idempotency-Key. */
    requestKey: String,
    kind: { type: String, required: true },
    reference: { type: String, required: true },
    visitDate: { type: String, required: true },
    /** For a photo pass, the last date that it covers. */
    validTo: String,
    lines: [line],
    /** How much of the day's capacity it takes while it is pending, and at the moment it is paid. */
    places: { type: Number, required: true },
    totalMinor: { type: Number, required: true },
    currency: { type: String, required: true },
    exponent: { type: Number, required: true },
    status: { type: String, enum: ['pending', 'paid', 'failed', 'refunded'], required: true },
    failureReason: String,
    holdEndsAt: { type: Date, required: true },
    charges: [charge],
    refunds: [refund],
    createdAt: { type: Date, required: true },
    paidAt: Date,
    /** For prints, when the park made them. */
    madeAt: Date,
    /** Why a paid order can no longer be delivered, so that it is to be refunded whole. */
    cancelledFor: String,
  },
  [
    [{ userId: 1, createdAt: -1 }],
    [{ reference: 1 }, { unique: true }],
    [{ requestKey: 1 }, { unique: true, sparse: true }],
    [{ holdEndsAt: 1 }, only({ status: 'pending' })],
    [{ userId: 1, status: 1 }, only({ status: 'pending' })],
    [{ 'charges.chargeId': 1 }, only({ 'charges.chargeId': { $exists: true } }, { unique: true })],
    [{ 'charges.status': 1 }, only({ 'charges.status': 'refundDue' })],
    [{ cancelledFor: 1 }, { sparse: true }],
    [{ madeAt: 1, paidAt: 1, _id: 1 }, only({ kind: 'print', status: 'paid' })],
    [{ 'charges.at': 1 }, { sparse: true }],
    [{ 'refunds.at': 1 }, { sparse: true }],
  ],
);

/** An order's charges. The one that paid shows as `refundDue` while a cancelled order awaits it. */
export function chargesOf({ charges, status, cancelledFor }) {
  if (!cancelledFor || status !== 'paid') return charges;
  const due = { status: 'refundDue', reason: cancelledFor };
  return charges.map((each) => (each.status === 'applied' ? { ...each, ...due } : each));
}

/** `waiting`, `made` or `cancelled` for prints that were paid for, and otherwise undefined. */
export function printStatusOf({ kind, paidAt, madeAt, status, cancelledFor }) {
  if (kind !== 'print' || !paidAt) return undefined;
  if (madeAt) return 'made';
  return status === 'refunded' || cancelledFor ? 'cancelled' : 'waiting';
}

export const orderRecord = (order) => ({
  id: order._id,
  userId: order.userId,
  kind: order.kind,
  reference: order.reference,
  visitDate: order.visitDate,
  validTo: order.validTo,
  printStatus: printStatusOf(order),
  lines: order.lines,
  totalMinor: order.totalMinor,
  currency: order.currency,
  exponent: order.exponent,
  status: order.status,
  failureReason: order.failureReason,
  holdEndsAt: order.holdEndsAt,
  refunds: order.refunds,
  refundDueMinor: chargesOf(order)
    .filter(({ status, currency }) => status === 'refundDue' && currency === order.currency)
    .reduce((sum, { amountMinor }) => sum + amountMinor, 0),
  createdAt: order.createdAt,
  paidAt: order.paidAt,
});
