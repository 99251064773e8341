import { mdiWalletOutline } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';

import { formatMoney } from '../../../../core/money';
import { plural } from '../../utils/plural';
import { shortDate } from '../../utils/dateText';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { Text } from '../Text';

/** The foot of the shop. `obstacle` is a sentence that says why paying is not possible now. */
export function PayBar({ basket: { lines, request }, obstacle, setback, busy, onPay }) {
  const navigation = useNavigation();
  const count = lines.reduce((sum, { qty }) => sum + qty, 0);
  const chosen = `${plural(count, 'ticket')} for ${shortDate(request.visitDate)}`;
  const viewOrder = setback?.orderId && {
    title: 'View order',
    onPress: () => navigation.navigate('Order', { id: setback.orderId }),
  };
  return (
    <>
      {setback && <Notice tone="red" text={setback.text} action={viewOrder} />}
      <Text variant="small" color={obstacle ? 'orangeInk' : 'muted'} center aria-live="polite">
        {obstacle ?? (count > 0 ? chosen : 'Add a ticket to continue.')}
      </Text>
      <Button
        icon={mdiWalletOutline}
        title={count > 0 ? `Pay ${formatMoney(request.expectedTotalMinor, lines[0])}` : 'Pay'}
        disabled={count === 0 || Boolean(obstacle)}
        busy={busy}
        onPress={onPay}
      />
    </>
  );
}
