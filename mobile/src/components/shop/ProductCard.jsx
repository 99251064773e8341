import { formatMoney } from '../../../../core/money';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { Column } from '../Column';
import { Field } from '../Field';
import { Row } from '../Row';
import { Stepper } from '../Stepper';
import { Text } from '../Text';

const LONGEST_NAME = 60;

/** One of `useBasket`'s offers: its price, how many, and a name for each ticket. */
export function ProductCard({ offer, onCount, onName }) {
  const { name, description, onSale, qty, maxPerOrder, holderNames } = offer;
  return (
    <Card>
      <Column>
        <Text variant="strong">{name}</Text>
        {Boolean(description) && (
          <Text variant="small" color="muted">
            {description}
          </Text>
        )}
      </Column>
      <Row spread wrap>
        <Text variant="title" color="orangeInk">
          {formatMoney(offer.priceMinor, offer)}
        </Text>
        {onSale ? (
          <Stepper name={name} value={qty} max={maxPerOrder} onChange={onCount} />
        ) : (
          <Badge text="Not on this date" />
        )}
      </Row>
      {qty === maxPerOrder && (
        <Text variant="small" color="muted">
          An order holds up to {maxPerOrder} of these.
        </Text>
      )}
      {holderNames?.map((holderName, index) => (
        <Field
          key={index}
          label={`Name on ticket ${index + 1} (optional)`}
          aria-label={`Name on ${name} ${index + 1}`}
          placeholder="Your own, if left blank"
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="done"
          maxLength={LONGEST_NAME}
          value={holderName}
          onChangeText={(text) => onName(index, text)}
        />
      ))}
    </Card>
  );
}
