import { StyleSheet } from 'react-native';

import { useBasket } from '../../hooks/useBasket';
import { useCheckout } from '../../hooks/useCheckout';
import { useLargeText } from '../../hooks/useLargeText';
import { shortDate } from '../../utils/dateText';
import { plural } from '../../utils/plural';
import { Column } from '../Column';
import { PrivatePicture } from '../photos/PrivatePicture';
import { Row } from '../Row';
import { Screen } from '../Screen';
import { Section } from '../Section';
import { Text } from '../Text';
import { OrderSummary } from './OrderSummary';
import { PayBar } from './PayBar';
import { ProductCard } from './ProductCard';

/** The gifts that one unlocked photo can be printed on. */
export function PrintForm({ title, status, item, clock: { park, today }, products }) {
  const checkout = useCheckout(park, 'print');
  const basket = useBasket(products, today, { mediaId: item.id });
  const largeText = useLargeText();
  const note =
    basket.count > 0
      ? `${plural(basket.count, 'gift')} to collect in the park`
      : 'Add a gift to continue.';

  function setCount(id, qty) {
    checkout.clearSetback();
    basket.setCount(id, qty);
  }

  return (
    <Screen
      title={title}
      subtitle={park.name}
      footer={<PayBar basket={basket} checkout={checkout} note={note} />}
    >
      {status}
      <Row>
        {!largeText && <PrivatePicture path={item.thumbnailUrl} style={styles.photo} />}
        <Column grow>
          <Text variant="strong">{item.placeName}</Text>
          <Text variant="small" color="muted">
            {shortDate(item.date)}. Printed with no watermark, for you to collect in the park.
          </Text>
        </Column>
      </Row>
      <Section title="Choose a gift">
        {basket.offers.map((offer) => (
          <ProductCard key={offer.id} offer={offer} onCount={(qty) => setCount(offer.id, qty)} />
        ))}
      </Section>
      {basket.count > 0 && <OrderSummary order={basket} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ photo: { width: 112, height: 84 } });
