import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { formatMoney } from '../../../core/money';
import { checkOut, isPaymentInDoubt } from '../stores/checkout';
import { confirm } from '../stores/confirmation';
import { availabilityResource, productsResource } from '../stores/shop';
import { useAction } from './useAction';
import { useOpenSignIn, useSignedIn } from './useSignedIn';

const SIGN_IN_REASON = 'Sign in to buy tickets. Your basket is kept.';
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

/** `pay(request, money)` leads to the confirmation, or leaves a `setback` and the basket intact. */
export function useCheckout(paySheet) {
  const navigation = useNavigation();
  const signedIn = useSignedIn();
  const openSignIn = useOpenSignIn();
  const [setback, setSetback] = useState(null);

  const [pay, busy] = useAction(
    async (request, money) => {
      setSetback(null);
      if (!signedIn) return openSignIn(SIGN_IN_REASON);
      if (isPaymentInDoubt() && !(await confirm(PAY_AGAIN))) return;
      const result = await checkOutAtAgreedPrice(request, paySheet, money);
      if (!result) return;
      const { order, outcome } = result;
      if (UNPAID[outcome]) setSetback({ text: UNPAID[outcome], orderId: order.id });
      else if (navigation.isFocused()) navigation.replace('Confirmation', { id: order.id });
      else navigation.navigate('Confirmation', { id: order.id });
    },
    (error) =>
      error.status === 401 ? openSignIn(SIGN_IN_REASON) : setSetback({ text: error.message }),
  );

  return { pay, busy, setback, clearSetback: () => setSetback(null) };
}
