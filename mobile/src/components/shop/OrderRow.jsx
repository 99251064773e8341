import { formatMoney } from '../../../../core/money';
import { lineText, orderStatus, wordsFor } from '../../utils/orderText';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { Column } from '../Column';
import { Row } from '../Row';
import { Text } from '../Text';
import { ValueRow } from '../ValueRow';

export function OrderRow({ order, onPress }) {
  return (
    <Card onPress={onPress}>
      <Row spread wrap gap="sm">
        <Text variant="overline" color="muted">
          {order.reference}
        </Text>
        <Badge {...orderStatus(order)} />
      </Row>
      <Column>
        <Text variant="strong">{wordsFor(order).caption(order)}</Text>
        <Text variant="small" color="muted">
          {order.lines.map(lineText).join(', ')}
        </Text>
      </Column>
      <ValueRow total label="Total" value={formatMoney(order.totalMinor, order)} />
    </Card>
  );
}
