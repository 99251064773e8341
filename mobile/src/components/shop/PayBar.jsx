import { mdiWalletOutline } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';

import { formatMoney } from '../../../../core/money';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { Text } from '../Text';

/** The foot of a shop. `note` sums up the basket, and `refusal` says why it cannot be bought. */
export function PayBar({ basket, checkout, note, refusal, onPay = () => checkout.pay(basket) }) {
  const navigation = useNavigation();
  const { count, request } = basket;
  const { setback, busy } = checkout;
  const obstacle = checkout.obstacle || refusal;
  const viewOrder = setback?.orderId && {
    title: 'View order',
    onPress: () => navigation.navigate('Order', { id: setback.orderId }),
  };
  // Once the shop has caught up with the server's refusal, it would say the same thing twice.
  const showsSetback = setback && (viewOrder || !refusal);
  return (
    <>
      {showsSetback && <Notice tone="red" text={setback.text} action={viewOrder} />}
      <Text variant="small" color={obstacle ? 'orangeInk' : 'muted'} center aria-live="polite">
        {obstacle || note}
      </Text>
      <Button
        icon={mdiWalletOutline}
        title={count > 0 ? `Pay ${formatMoney(request.expectedTotalMinor, basket)}` : 'Pay'}
        disabled={count === 0 || Boolean(obstacle)}
        busy={busy}
        onPress={onPay}
      />
    </>
  );
}
