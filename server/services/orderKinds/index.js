import { photoPass } from './photoPass.js';
import { print } from './print.js';
import { ticket } from './ticket.js';

/**
 * What differs between kinds of order. Each has:
 *
 * - `takesPlaces`: whether each item uses one of the day's places;
 * - `check({userId, visitDate, lines})`, which throws an HttpError to refuse a new order. Each line
 *   also has its `product`. It may resolve to further fields for the order;
 * - optionally `isTooLate(order)`: true when a receipt can no longer buy anything of use;
 * - optionally `obstacleTo(order, session)`: any other reason that a receipt buys nothing, or null;
 * - `fulfil(order, session)`, inside the paying transaction. It resolves to any tickets issued;
 * - `undo(order, {ticketIds}, session)`, inside the refunding transaction. It resolves to
 *   `{amountMinor, whole, ticketIds?, places?}`, where `whole` says that nothing is left to refund
 *   and `places` is how many come free, or to null when there was nothing to undo.
 */
export const ORDER_KINDS = { ticket, photoPass, print };
