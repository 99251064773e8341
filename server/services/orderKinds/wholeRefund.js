import { notFound } from '../../lib/errors.js';

/** The `undo` of a kind that is refunded all at once, after `takeBack(order, session)`. */
export const wholeRefund =
  (takeBack) =>
  async (order, { ticketIds }, session) => {
    if (ticketIds) throw notFound('ticket in this order');
    await takeBack(order, session);
    return { amountMinor: order.totalMinor, whole: true };
  };
