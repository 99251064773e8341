import { mdiLockOpenVariantOutline } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';

import { formatMoney } from '../../../../core/money';
import { passDates } from '../../../../core/photoPass';
import { takenText } from '../../utils/mediaText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Text } from '../Text';

/** Offers the pass among `products` that suits a picture taken on `date`. */
export function PassOffer({ products, date }) {
  const navigation = useNavigation();
  const passes = products.filter(({ kind }) => kind === 'photoPass');
  const product = passes.find(({ validDates }) => validDates.includes(date)) ?? passes[0];
  return (
    <Card look="cream">
      <Text variant="strong">The original needs a pass</Text>
      {product ? (
        <>
          <Text>
            For {formatMoney(product.priceMinor, product)}, a pass covers all your photos and videos{' '}
            {takenText(passDates(date, product))}. Download, share and print them in full quality.
          </Text>
          <Button
            title="Buy Photo+ Pass"
            icon={mdiLockOpenVariantOutline}
            onPress={() => navigation.navigate('PhotoPass', { date, productId: product.id })}
          />
        </>
      ) : (
        <Text>Passes are not on sale in the app. Please ask in the park.</Text>
      )}
    </Card>
  );
}
