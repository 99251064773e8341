import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { formatMoney } from '../../../core/money';
import { paySheetFor } from '../device/paySheet';
import { checkOut, isPaymentInDoubt } from '../stores/checkout';
import { confirm } from '../stores/confirmation';
import { availabilityResource, productsResource } from '../stores/shop';
import { wordsFor } from '../utils/orderText';
import { toastError } from '../utils/toast';
import { useAction } from './useAction';
import { useOffline } from './useOffline';
import { useOpenSignIn, useSignedIn } from './useSignedIn';

const NO_SALES = 'Online sales are not set up in this app. Please buy at the park.';
const UNPAID = {
  cancelled: 'Payment cancelled. The order failed, and you were not charged.',
  failed: 'Payment declined. The order failed, and you were not charged.',
};
const PAY_AGAIN = {
  title: 'Pay for another order?',
  message: 'We are still checking your last payment. If it went through, you will pay for both.',
  yes: 'Pay for another order',
  no: 'Wait',
};

async function checkOutAtAgreedPrice(request, paySheet, money) {
  try {
    return await checkOut(request, paySheet);
  } catch (error) {
    // A refusal means that what the shop shows is out of date.
    if (error.status >= 400) [productsResource, availabilityResource].forEach((of) => of.reload());
    if (error.code !== 'priceChanged') throw error;
    const { totalMinor } = error.details;
    const total = formatMoney(totalMinor, money);
    const agreed = await confirm({
      title: 'The price has changed',
      message: `The total is now ${total}. It was ${formatMoney(request.expectedTotalMinor, money)}.`,
      yes: `Continue at ${total}`,
    });
    const repriced = { ...request, expectedTotalMinor: totalMinor };
    return agreed ? checkOutAtAgreedPrice(repriced, paySheet, money) : null;
  }
}

/**
 * The one way to buy any `kind` of product. `pay(basket)` leads to the confirmation, or leaves a
 * `setback` and the basket intact. `obstacle` is a sentence that says why nothing can be bought now.
 */
export function useCheckout(park, kind) {
  const paySheet = paySheetFor(park);
  const offline = useOffline();
  const navigation = useNavigation();
  const signedIn = useSignedIn();
  const openSignIn = useOpenSignIn();
  const [setback, setSetback] = useState(null);
  const askToSignIn = () =>
    openSignIn(`Sign in to buy ${wordsFor({ kind }).goods}. Your basket is kept.`);
  // The guest may have gone back while the order was on its way.
  const tell = (text, orderId) =>
    navigation.isFocused() ? setSetback({ text, orderId }) : toastError({ message: text });

  const [pay, busy] = useAction(
    async (basket) => {
      setSetback(null);
      if (!signedIn) return askToSignIn();
      if (isPaymentInDoubt() && !(await confirm(PAY_AGAIN))) return;
      const result = await checkOutAtAgreedPrice(basket.request, paySheet, basket);
      if (!result) return;
      const { order, outcome } = result;
      if (UNPAID[outcome]) tell(UNPAID[outcome], order.id);
      else if (navigation.isFocused()) navigation.replace('Confirmation', { id: order.id });
      else navigation.navigate('Confirmation', { id: order.id });
    },
    (error) => (error.status === 401 ? askToSignIn() : tell(error.message)),
  );

  const obstacle = (!paySheet && NO_SALES) || (offline && 'Buying needs a connection.');
  return { pay, busy, obstacle, setback, clearSetback: () => setSetback(null) };
}
