import { useState } from 'react';

import { totalOf } from '../../../core/money';

/** An order to be. `lines` are products with a `qty`; `mediaId` is the photo to print. */
export const basketOf = (lines, visitDate, mediaId) => ({
  kind: lines[0]?.kind,
  currency: lines[0]?.currency,
  exponent: lines[0]?.exponent,
  visitDate,
  lines,
  count: lines.reduce((sum, { qty }) => sum + qty, 0),
  request: {
    visitDate,
    lines: lines.map(({ id, qty, holderNames }) => ({ productId: id, qty, holderNames, mediaId })),
    expectedTotalMinor: totalOf(lines),
  },
});

/**
 * The tickets or prints chosen from `products`. Counts and names outlast a change of date or a lower
 * count, so nothing typed is lost, but only what is on sale on `visitDate` is in `lines`.
 */
export function useBasket(products, visitDate, { firstProductId, mediaId } = {}) {
  const [counts, setCounts] = useState(firstProductId ? { [firstProductId]: 1 } : {});
  const [names, setNames] = useState({});

  const offers = products.map((product) => {
    const isTicket = product.kind === 'ticket';
    const onSale = !isTicket || product.validDates.includes(visitDate);
    const qty = onSale ? Math.min(counts[product.id] ?? 0, product.maxPerOrder) : 0;
    const holderNames = Array.from({ length: qty }, (_, index) => names[product.id]?.[index] ?? '');
    return { ...product, onSale, qty, ...(isTicket && { holderNames }) };
  });
  const lines = offers.filter(({ qty }) => qty > 0);

  return {
    ...basketOf(lines, visitDate, mediaId),
    offers,
    setCount: (id, qty) => setCounts((all) => ({ ...all, [id]: qty })),
    setName: (id, index, name) =>
      setNames((all) => ({ ...all, [id]: { ...all[id], [index]: name } })),
  };
}
