import { mdiQrcode } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';

import { useAction } from '../../hooks/useAction';
import { useOffline } from '../../hooks/useOffline';
import { useOpenTab } from '../../hooks/useOpenTab';
import { useResource, useSaved } from '../../hooks/useResource';
import { abandonOrder, purchasesResource } from '../../stores/checkout';
import { confirm } from '../../stores/confirmation';
import { ticketsResource } from '../../stores/tickets';
import { Button } from '../Button';

const GIVE_UP = {
  title: 'Cancel this order?',
  message: 'Its places are released. If a payment did go through, you get tickets or a refund.',
  yes: 'Cancel the order',
  no: 'Keep checking',
  destructive: true,
};

/** The next step for an order: its tickets, a way out of an unpaid one, or a new try. */
export function OrderActions({ order }) {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const offline = useOffline();
  const ticket = useResource(ticketsResource).data?.find(
    ({ orderId, status }) => orderId === order.id && status !== 'refunded',
  );
  const hasReceipt = useSaved(purchasesResource)?.some(
    ({ orderId, payment }) => orderId === order.id && payment?.receipt,
  );
  const [abandon, busy] = useAction(async () => (await confirm(GIVE_UP)) && abandonOrder(order.id));

  function showTickets() {
    openTab('Tickets');
    if (ticket) navigation.navigate('TicketQr', { id: ticket.id });
  }

  if (order.status === 'paid') {
    return <Button title="Show tickets" icon={mdiQrcode} onPress={showTickets} />;
  }
  if (hasReceipt || order.status === 'refunded') return null;
  if (order.status === 'pending') {
    return (
      <Button
        title="I did not pay"
        look="secondary"
        disabled={offline}
        busy={busy}
        onPress={abandon}
      />
    );
  }
  const openShop = () => navigation.navigate('Shop', { date: order.visitDate }, { pop: true });
  return <Button title="Back to the shop" onPress={openShop} />;
}
