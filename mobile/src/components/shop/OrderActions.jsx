import { mdiImageMultipleOutline, mdiQrcode } from '@mdi/js';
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
  message: 'If a payment did go through, you get what you ordered or a refund.',
  yes: 'Cancel the order',
  no: 'Keep checking',
  destructive: true,
};

const SHOPS = {
  ticket: ({ visitDate }) => ['Shop', { date: visitDate }],
  photoPass: ({ visitDate }) => ['PhotoPass', { date: visitDate }],
  print: ({ lines }) => ['PrintOrder', { id: lines[0].mediaId }],
};

/** Leads to the photo that the guest came from, or else to all of them. */
function backToMedia(navigation) {
  const cameFrom = navigation.getState().routes.at(-2);
  return cameFrom?.name === 'MediaViewer'
    ? { title: 'Back to your picture', onPress: navigation.goBack }
    : { title: 'Open My Media', onPress: () => navigation.navigate('Media', {}, { pop: true }) };
}

/** The next step for an order: what it bought, a way out of an unpaid one, or a new try. */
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
    return order.kind === 'ticket' ? (
      <Button title="Show tickets" icon={mdiQrcode} onPress={showTickets} />
    ) : (
      <Button {...backToMedia(navigation)} icon={mdiImageMultipleOutline} />
    );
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
  const openShop = () => navigation.navigate(...SHOPS[order.kind](order), { pop: true });
  return <Button title="Back to the shop" onPress={openShop} />;
}
