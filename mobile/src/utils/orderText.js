import { mdiCashRefund, mdiCheckCircleOutline, mdiCloseCircleOutline, mdiTimerSand } from '@mdi/js';

import { formatMoney } from '../../../core/money';

const STATUSES = {
  pending: { text: 'Checking payment', tone: 'gold', icon: mdiTimerSand },
  paid: { text: 'Paid', tone: 'green', icon: mdiCheckCircleOutline },
  failed: { text: 'Failed', tone: 'red', icon: mdiCloseCircleOutline },
  refunded: { text: 'Refunded', tone: 'violet', icon: mdiCashRefund },
};

const FAILURES = {
  cancelled: 'The payment was cancelled, so no tickets were issued.',
  declined: 'The payment was declined, so no tickets were issued.',
  holdLapsed: 'No payment arrived in time, so no tickets were issued.',
  soldOut: 'The date sold out before the payment arrived.',
  datePassed: 'The date was no longer on sale when the payment arrived.',
  wrongAmount: 'The amount paid did not match this order.',
};

/** A Badge's props for an order. */
export const orderStatus = ({ status, refunds }) =>
  status === 'paid' && refunds.some((refund) => refund.reason === 'requested')
    ? { ...STATUSES.refunded, text: 'Partly refunded' }
    : STATUSES[status];

/** What the guest should know about an order beyond its status, or '' when all is well. */
export function orderAdvice(order) {
  const { status, failureReason, refundDueMinor } = order;
  return [
    status === 'pending' &&
      'There is no need to pay again. This order updates by itself, even if you close the app.',
    status === 'failed' && (FAILURES[failureReason] ?? 'No tickets were issued.'),
    refundDueMinor > 0 &&
      `You are due a refund of ${formatMoney(refundDueMinor, order)}. Guest services can help.`,
  ]
    .filter(Boolean)
    .join(' ');
}

export const lineText = ({ qty, name }) => `${qty} × ${name}`;
