import { formatMoney } from '../../../../core/money';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { OrderActions } from '../../components/shop/OrderActions';
import { OrderReference } from '../../components/shop/OrderReference';
import { OrderSummary } from '../../components/shop/OrderSummary';
import { WithOrder } from '../../components/shop/WithOrder';
import { Text } from '../../components/Text';
import { ValueRow } from '../../components/ValueRow';
import { useParkClock } from '../../hooks/useParkClock';
import { ordersResource } from '../../stores/shop';
import { dateText } from '../../utils/dateText';
import { orderAdvice, orderStatus } from '../../utils/orderText';

export default function OrderScreen({ route }) {
  const { parkTime } = useParkClock();

  function when(instant) {
    if (!parkTime) return '';
    const { date, time } = parkTime.local(instant);
    return `${dateText(date, 'd MMM yyyy')}, ${time}`;
  }

  return (
    <Screen title="Order" onRefresh={ordersResource.refresh}>
      <WithOrder id={route.params.id}>
        {(order) => (
          <>
            <Card>
              <OrderReference reference={order.reference} />
              <Row spread wrap>
                <Text color="muted">Status</Text>
                <Badge {...orderStatus(order)} />
              </Row>
              <ValueRow label="Ordered" value={when(order.createdAt)} />
              {Boolean(orderAdvice(order)) && <Text>{orderAdvice(order)}</Text>}
            </Card>
            <OrderSummary order={order} />
            {order.refunds.length > 0 && (
              <Card>
                <Text variant="title" heading>
                  Refunds
                </Text>
                {order.refunds.map(({ at, amountMinor }, index) => (
                  <ValueRow key={index} label={when(at)} value={formatMoney(amountMinor, order)} />
                ))}
              </Card>
            )}
            <OrderActions order={order} />
          </>
        )}
      </WithOrder>
    </Screen>
  );
}
