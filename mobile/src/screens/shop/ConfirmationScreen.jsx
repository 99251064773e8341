import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { OrderActions } from '../../components/shop/OrderActions';
import { OrderReference } from '../../components/shop/OrderReference';
import { OrderSummary } from '../../components/shop/OrderSummary';
import { OutcomeMark } from '../../components/shop/OutcomeMark';
import { WithOrder } from '../../components/shop/WithOrder';
import { Text } from '../../components/Text';
import { useOpenTab } from '../../hooks/useOpenTab';
import { useSaved } from '../../hooks/useResource';
import { ordersResource } from '../../stores/shop';
import { orderAdvice, orderStatus, wordsFor } from '../../utils/orderText';

const HEADLINES = {
  pending: 'Checking payment',
  failed: 'Order failed',
  refunded: 'Order refunded',
};

const messageFor = (order) =>
  orderAdvice(order) || (order.status === 'paid' && wordsFor(order).whatNext(order));

export default function ConfirmationScreen({ route: { params } }) {
  const openTab = useOpenTab();
  const known = useSaved(ordersResource)?.find(({ id }) => id === params.id);
  const footer = (
    <>
      {known && <OrderActions order={known} />}
      <Button title="Done" look="quiet" onPress={() => openTab('Home')} />
    </>
  );

  return (
    <Screen title="Your order" footer={footer}>
      <WithOrder id={params.id}>
        {(order) => (
          <>
            <Card>
              <OutcomeMark {...orderStatus(order)} />
              <Text variant="display" center heading aria-live="polite">
                {HEADLINES[order.status] ?? wordsFor(order).booked}
              </Text>
              <Text color="muted" center>
                {messageFor(order)}
              </Text>
              <OrderReference reference={order.reference} />
            </Card>
            <OrderSummary order={order} />
          </>
        )}
      </WithOrder>
    </Screen>
  );
}
