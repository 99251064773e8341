import { useState } from 'react';

import { useBasket } from '../../hooks/useBasket';
import { useCheckout } from '../../hooks/useCheckout';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { shortDate } from '../../utils/dateText';
import { plural } from '../../utils/plural';
import { daysAround } from '../../utils/visitDays';
import { DateStrip } from '../DateStrip';
import { Screen } from '../Screen';
import { Section } from '../Section';
import { DatePicker } from './DatePicker';
import { OrderSummary } from './OrderSummary';
import { PayBar } from './PayBar';
import { ProductCard } from './ProductCard';

/** The shop once there is something to sell. `wanted` is a link's `{productId, date}`. */
export function ShopForm({ title, status, park, today, days, products, noteFor, wanted = {} }) {
  const checkout = useCheckout(park, 'ticket');
  const [picked, setPicked] = useState(wanted.date);

  const wantedDates = products.find(({ id }) => id === wanted.productId)?.validDates;
  const suits = (day) => !noteFor(day)?.disabled && (wantedDates?.includes(day.date) ?? true);
  const day = days.find(({ date }) => date === picked) ?? days.find(suits) ?? days[0];
  const basket = useBasket(products, day.date, { firstProductId: wanted.productId });
  // Paying leaves this screen by itself, and needs no question.
  useLeaveGuard(
    !checkout.busy && basket.lines.some(({ holderNames }) => holderNames.some(Boolean)),
  );

  // Once the guest acts on a date, a sell-out must not move them to another unnoticed.
  function holdDate(date = day.date) {
    setPicked(date);
    checkout.clearSetback();
  }

  function pay() {
    holdDate();
    checkout.pay(basket);
  }

  function setCount(id, qty) {
    holdDate();
    basket.setCount(id, qty);
  }

  const chosen = `${plural(basket.count, 'ticket')} for ${shortDate(day.date)}`;

  return (
    <Screen
      title={title}
      subtitle={park.name}
      footer={
        <PayBar
          basket={basket}
          checkout={checkout}
          note={basket.count > 0 ? chosen : 'Add a ticket to continue.'}
          refusal={noteFor(day)?.reason}
          onPay={pay}
        />
      }
    >
      {status}
      <Section title="When are you coming?">
        <DateStrip
          days={daysAround(days, day.date)}
          value={day.date}
          today={today}
          noteFor={noteFor}
          onChange={holdDate}
        />
        <DatePicker
          label="Another date"
          value={day.date}
          min={days[0].date}
          max={days[days.length - 1].date}
          onChange={holdDate}
        />
      </Section>
      <Section title="Who is coming?">
        {basket.offers.map((offer) => (
          <ProductCard
            key={offer.id}
            offer={offer}
            onCount={(qty) => setCount(offer.id, qty)}
            onName={(index, name) => basket.setName(offer.id, index, name)}
          />
        ))}
      </Section>
      {basket.count > 0 && <OrderSummary order={basket} />}
    </Screen>
  );
}
