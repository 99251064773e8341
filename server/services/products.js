import { runtime } from '../lib/runtime.js';

export const productById = (id) => runtime.park.settings.products.find((each) => each.id === id);

export const isValidOn = (product, date) => product.validDates?.includes(date) ?? true;

/** The products, each with the open days from `today` on which it is valid. */
export function productsFrom(today) {
  const { products, currency, exponent } = runtime.park.settings;
  const openDates = runtime.calendar
    .publishedDays(today)
    .filter(({ closed }) => !closed)
    .map(({ date }) => date);
  return products.map((product) => ({
    ...product,
    currency,
    exponent,
    validDates: openDates.filter((date) => isValidOn(product, date)),
  }));
}
