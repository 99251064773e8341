import { mdiCashRefund, mdiCheckCircleOutline, mdiCloseCircleOutline, mdiTimerSand } from '@mdi/js';

import { formatMoney } from '../../../core/money';
import { dateText, longDate } from './dateText';
import { passDatesText, takenText } from './mediaText';

const PRINT_STEPS = {
  waiting: 'The park is making it. Show this order’s reference there to collect it.',
  made: 'It is ready. Show this order’s reference in the park to collect it.',
  cancelled: 'It will not be printed.',
};

const datesOf = ({ visitDate, validTo }) => ({ validFrom: visitDate, validTo });

/**
 * The words that differ by kind of order. `detail` is the first row of its summary, and `whatNext`
 * is for a paid order that needs no advice, which a print always has.
 */
const KINDS = {
  ticket: {
    goods: 'tickets',
    booked: 'You are booked',
    ready: 'Your tickets are ready.',
    undelivered: 'no tickets were issued',
    whatNext: ({ visitDate }) => `See you on ${longDate(visitDate)}.`,
    detail: ({ visitDate }) => ({
      label: 'Visit date',
      value: dateText(visitDate, 'EEE d MMM yyyy'),
    }),
    caption: ({ visitDate }) => longDate(visitDate),
  },
  photoPass: {
    goods: 'a Photo+ Pass',
    booked: 'Your pass is ready',
    ready: 'Your Photo+ Pass is ready.',
    undelivered: 'no pass was issued',
    whatNext: (order) => `Download, share or print your pictures ${takenText(datesOf(order))}.`,
    detail: (order) => ({ label: 'Covers', value: passDatesText(datesOf(order)) }),
    caption: (order) => `Photo+ for ${passDatesText(datesOf(order))}`,
  },
  print: {
    goods: 'prints',
    booked: 'Your print is ordered',
    ready: 'Collect your print in the park.',
    undelivered: 'nothing will be printed',
    detail: () => ({ label: 'Delivery', value: 'Collect in the park' }),
    caption: () => 'Prints to collect in the park',
  },
};

export const wordsFor = ({ kind }) => KINDS[kind];

const STATUSES = {
  pending: { text: 'Checking payment', tone: 'gold', icon: mdiTimerSand },
  paid: { text: 'Paid', tone: 'green', icon: mdiCheckCircleOutline },
  failed: { text: 'Failed', tone: 'red', icon: mdiCloseCircleOutline },
  refunded: { text: 'Refunded', tone: 'violet', icon: mdiCashRefund },
};

const FAILURES = {
  cancelled: 'The payment was cancelled',
  declined: 'The payment was declined',
  holdLapsed: 'No payment arrived in time',
  soldOut: 'The date sold out before the payment arrived',
  datePassed: 'It was no longer on sale when the payment arrived',
  alreadyCovered: 'You already had a pass for those dates',
  photoGone: 'The photo expired before the payment arrived',
  passRequired: 'Your pass no longer covered the photo',
  wrongAmount: 'The amount paid did not match this order',
};

/** A Badge's props for an order. */
export function orderStatus({ status, refunds, printStatus }) {
  if (status !== 'paid') return STATUSES[status];
  if (printStatus === 'made') return { ...STATUSES.paid, text: 'Ready to collect' };
  return refunds.some((refund) => refund.reason === 'requested')
    ? { ...STATUSES.refunded, text: 'Partly refunded' }
    : STATUSES.paid;
}

/** What the guest should know about an order beyond its status, or ''. */
export function orderAdvice(order) {
  const { status, failureReason, refundDueMinor } = order;
  return [
    status === 'pending' &&
      'There is no need to pay again. This order updates by itself, even if you close the app.',
    status === 'failed' &&
      `${FAILURES[failureReason] ?? 'The order failed'}, so ${wordsFor(order).undelivered}.`,
    status === 'paid' && PRINT_STEPS[order.printStatus],
    status === 'paid' && refundDueMinor > 0 && 'Your order stands, but there was an extra charge.',
    refundDueMinor > 0 &&
      `You are due a refund of ${formatMoney(refundDueMinor, order)}. Guest services can help.`,
  ]
    .filter(Boolean)
    .join(' ');
}

export const lineText = ({ qty, name }) => `${qty} × ${name}`;
