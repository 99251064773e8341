import { addDays } from '../../core/dates.js';
import { KEPT_DAYS } from '../../core/photoPass.js';
import { runtime } from '../lib/runtime.js';

export const productById = (id) => runtime.park.settings.products.find((each) => each.id === id);

export const isValidOn = (product, date) => product.validDates?.includes(date) ?? true;

const openDatesIn = (days) => days.filter(({ closed }) => !closed).map(({ date }) => date);

/** The products, each with the open days on which it is valid: from `today`, or earlier for a pass. */
export function productsFrom(today) {
  const { products, currency, exponent } = runtime.park.settings;
  const { calendar } = runtime;
  const ahead = openDatesIn(calendar.publishedDays(today));
  const behind = openDatesIn(
    Array.from({ length: KEPT_DAYS }, (_, at) => calendar.dayOn(addDays(today, at - KEPT_DAYS))),
  );
  const datesFor = ({ kind }) => (kind === 'photoPass' ? [...behind, ...ahead] : ahead);
  return products.map((product) => ({
    ...product,
    currency,
    exponent,
    validDates: datesFor(product).filter((date) => isValidOn(product, date)),
  }));
}
