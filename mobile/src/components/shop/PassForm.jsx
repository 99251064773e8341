import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { formatMoney } from '../../../../core/money';
import { passDates } from '../../../../core/photoPass';
import { basketOf } from '../../hooks/useBasket';
import { useCheckout } from '../../hooks/useCheckout';
import { useResource } from '../../hooks/useResource';
import { selfieResource } from '../../stores/photos';
import { takenText } from '../../utils/mediaText';
import { passDays } from '../../utils/passDays';
import { Card } from '../Card';
import { ChoiceRow } from '../ChoiceRow';
import { DateStrip } from '../DateStrip';
import { Notice } from '../Notice';
import { Screen } from '../Screen';
import { Section } from '../Section';
import { OrderSummary } from './OrderSummary';
import { PayBar } from './PayBar';

/** A pass and its first day. `wanted` is a link's `{productId, date}`. */
export function PassForm({ title, status, clock, products, media, passes, wanted = {} }) {
  const { park, today } = clock;
  const navigation = useNavigation();
  const checkout = useCheckout(park, 'photoPass');
  const hasNoSelfie = useResource(selfieResource).data?.selfie === null;
  const [choice, setChoice] = useState(wanted);

  const product = products.find(({ id }) => id === choice.productId) ?? products[0];
  const { days, noteFor } = passDays({ product, media, passes, today });
  const suggested = media.find((item) => !item.unlocked)?.date ?? today;
  const day =
    days.find(({ date }) => date === choice.date) ??
    days.find((each) => each.date >= suggested && !noteFor(each).disabled) ??
    days[0];
  const covered = passDates(day.date, product);
  const basket = basketOf([{ ...product, qty: 1 }], day.date);

  // Once the guest acts on a date, a new picture must not move them to another unnoticed.
  function choose(change) {
    setChoice({ productId: product.id, date: day.date, ...change });
    checkout.clearSetback();
  }

  function pay() {
    choose();
    checkout.pay(basket);
  }

  const footer = (
    <PayBar
      basket={basket}
      checkout={checkout}
      note={`Covers your pictures ${takenText(covered)}`}
      refusal={noteFor(day).reason}
      onPay={pay}
    />
  );
  const setUp = { title: 'Set up', onPress: () => navigation.navigate('PhotoSetup') };

  return (
    <Screen title={title} subtitle={park.name} footer={footer}>
      {status}
      {hasNoSelfie && (
        <Notice text="The ride cameras need your selfie to find you." action={setUp} />
      )}
      <Card role="radiogroup" aria-label="Pass">
        {products.map((each) => (
          <ChoiceRow
            key={each.id}
            role="radio"
            title={`${each.name}, ${formatMoney(each.priceMinor, each)}`}
            detail={each.description}
            chosen={each === product}
            onChange={() => choose({ productId: each.id })}
          />
        ))}
      </Card>
      <Section title="For which day?">
        <DateStrip
          days={days}
          value={day.date}
          today={today}
          noteFor={noteFor}
          onChange={(date) => choose({ date })}
        />
      </Section>
      <OrderSummary order={{ ...basket, validTo: covered.validTo }} />
    </Screen>
  );
}
