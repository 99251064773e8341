import { useState } from 'react';

import { paySheetFor } from '../../device/paySheet';
import { useBasket } from '../../hooks/useBasket';
import { useCheckout } from '../../hooks/useCheckout';
import { useOffline } from '../../hooks/useOffline';
import { daysAround } from '../../utils/visitDays';
import { DateStrip } from '../DateStrip';
import { Screen } from '../Screen';
import { Section } from '../Section';
import { DatePicker } from './DatePicker';
import { OrderSummary } from './OrderSummary';
import { PayBar } from './PayBar';
import { ProductCard } from './ProductCard';

const NO_SALES = 'Ticket sales are not set up in this app. Please buy at the gate.';

/** The shop once there is something to sell. `wanted` is a link's `{productId, date}`. */
export function ShopForm({ title, status, park, today, days, products, noteFor, wanted = {} }) {
  const paySheet = paySheetFor(park);
  const offline = useOffline();
  const checkout = useCheckout(paySheet);
  const [picked, setPicked] = useState(wanted.date);

  const wantedDates = products.find(({ id }) => id === wanted.productId)?.validDates;
  const suits = (day) => !noteFor(day)?.disabled && (wantedDates?.includes(day.date) ?? true);
  const day = days.find(({ date }) => date === picked) ?? days.find(suits) ?? days[0];
  const basket = useBasket(products, day.date, wanted.productId);

  // Once the guest acts on a date, a sell-out must not move them to another unnoticed.
  function holdDate(date = day.date) {
    setPicked(date);
    checkout.clearSetback();
  }

  function pay() {
    holdDate();
    checkout.pay(basket.request, products[0]);
  }

  function setCount(id, qty) {
    holdDate();
    basket.setCount(id, qty);
  }

  const obstacle =
    (!paySheet && NO_SALES) || (offline && 'Buying needs a connection.') || noteFor(day)?.reason;
  const { setback, busy } = checkout;

  return (
    <Screen
      title={title}
      subtitle={park.name}
      footer={
        <PayBar basket={basket} obstacle={obstacle} setback={setback} busy={busy} onPay={pay} />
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
      {basket.lines.length > 0 && (
        <OrderSummary visitDate={day.date} lines={basket.lines} money={products[0]} />
      )}
    </Screen>
  );
}
