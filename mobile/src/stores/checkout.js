import { randomUUID } from 'expo-crypto';

import { getOrder, postOrder, postPayment } from '../api/shop';
import { confirm } from './confirmation';
import { createResource } from './createResource';
import { useSession } from './session';
import { keepOrder, ordersResource } from './shop';
import { keepTickets, ticketsResource } from './tickets';

const NOT_SAVED =
  'This phone could not save the order, so you were not charged. Free some space and try again.';

/**
 * Purchases that the server has not settled yet, each `{key, request, orderId?, payment?}`. Every
 * step is written here before the next begins, so a purchase can go on after the app is killed.
 */
export const purchasesResource = createResource({
  name: 'purchases',
  personal: true,
  essential: true,
});

const savedPurchases = () => purchasesResource.store.getState().data ?? [];
const forget = ({ key }) =>
  purchasesResource.update((all = []) => all.filter((other) => other.key !== key));
// Of the purchases that never got an order, only the newest is worth trying again.
const remember = (purchase) =>
  purchasesResource.update((all = []) => [
    ...all.filter((other) => other.orderId && other.key !== purchase.key),
    purchase,
  ]);

async function rememberOrStop(purchase) {
  if (await remember(purchase)) return;
  await forget(purchase);
  throw new Error(NOT_SAVED);
}

/** A reply can arrive after another account has signed in on this phone. */
const isOwn = (order) => order.userId === useSession.getState().user?.id;

/** Keys of the purchases that a pay sheet or a call is working on now. */
const inHand = new Set();

async function placeOrder(request) {
  await purchasesResource.restore();
  // The same basket after a lost reply reuses its key, and so gets the same order.
  const purchase = savedPurchases().find(
    (saved) => !saved.orderId && JSON.stringify(saved.request) === JSON.stringify(request),
  ) ?? { key: randomUUID(), request };
  await rememberOrStop(purchase);
  const order = await postOrder(request, purchase.key);
  if (!isOwn(order)) throw new Error('You were signed out, and not charged.');
  if (order.status === 'pending') return { order, purchase: { ...purchase, orderId: order.id } };
  await forget(purchase);
  return placeOrder(request);
}

/** With no outcome to report, this only looks: the payment system may have told the server. */
async function askServer({ orderId, payment }) {
  const { tickets, ...order } = await (payment ? postPayment(orderId, payment) : getOrder(orderId));
  if (!isOwn(order)) return null;
  if (tickets?.length > 0) await keepTickets(tickets);
  else if (order.status === 'paid') await ticketsResource.reload();
  await keepOrder(order);
  return order;
}

/** Resolves to the order if this call settled it. It never charges, so it is safe to repeat. */
async function settle(purchase) {
  if (inHand.has(purchase.key)) return null;
  inHand.add(purchase.key);
  try {
    const order = await askServer(purchase);
    if (!order || order.status === 'pending') return null;
    await forget(purchase);
    return order;
  } catch (error) {
    // Short of the order being gone, a receipt is kept: it is the guest's proof of payment.
    if (error.status === 404 && !purchase.payment?.receipt) await forget(purchase);
    return null;
  } finally {
    inHand.delete(purchase.key);
  }
}

/** Tries each unsettled purchase once, and resolves to the orders that are now settled. */
export async function settlePurchases() {
  const placed = savedPurchases().filter((purchase) => purchase.orderId);
  return (await Promise.all(placed.map(settle))).filter(Boolean);
}

/** Whether money has moved, or may have, for an order that is not settled. */
export const isPaymentInDoubt = () =>
  savedPurchases().some(({ orderId, payment }) => orderId && (!payment || payment.receipt));

/**
 * Asks before a step, named `yes`, that would remove a receipt which the server has not acknowledged.
 * Resolves to the answer. With no such receipt, that is `otherwise()`.
 */
export async function mayDropReceipt(yes, otherwise = () => true) {
  await Promise.all([purchasesResource.restore(), ordersResource.restore()]);
  const paid = savedPurchases().find(({ payment }) => payment?.receipt);
  if (!paid) return otherwise();
  const order = ordersResource.store.getState().data?.find(({ id }) => id === paid.orderId);
  const { email } = useSession.getState().user;
  return confirm({
    title: 'A payment is not confirmed yet',
    message: `This phone holds the proof that you paid for order ${order?.reference ?? paid.orderId}, and would lose it. Stay signed in as ${email}, with a signal, until the order reads Paid. Or note the order for guest services.`,
    yes,
    no: 'Keep the proof',
    destructive: true,
  });
}

/**
 * Places an order and shows the pay sheet once. Resolves to `{order, outcome}` as soon as the sheet
 * closes, with no outcome when it is unknown; the order then settles in the background. If this
 * rejects, the sheet never opened.
 */
export async function checkOut(request, paySheet) {
  const { order, purchase } = await placeOrder(request);
  inHand.add(purchase.key);
  try {
    await rememberOrStop(purchase);
    await keepOrder(order);
    purchase.payment = await paySheet.present(order).catch(() => undefined);
    // If this write fails, the receipt is still in memory and goes to the server all the same.
    if (isOwn(order)) await remember({ ...purchase });
  } finally {
    inHand.delete(purchase.key);
  }
  settle(purchase);
  return { order, outcome: purchase.payment?.outcome };
}

/** Frees the places of an order that the guest did not pay. A late receipt can still pay it. */
export async function abandonOrder(orderId) {
  await askServer({ orderId, payment: { outcome: 'cancelled' } });
  await settlePurchases();
}
