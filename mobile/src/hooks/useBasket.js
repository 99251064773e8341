import { useState } from 'react';

import { totalOf } from '../../../core/money';

/**
 * The tickets chosen from `products`. Counts and names outlast a change of date or a lower count,
 * so nothing typed is lost, but only what is on sale on `visitDate` is in `lines`.
 */
export function useBasket(products, visitDate, firstProductId) {
  const [counts, setCounts] = useState(firstProductId ? { [firstProductId]: 1 } : {});
  const [names, setNames] = useState({});

  const offers = products.map((product) => {
    const onSale = product.validDates.includes(visitDate);
    const qty = onSale ? Math.min(counts[product.id] ?? 0, product.maxPerOrder) : 0;
    const holderNames = Array.from({ length: qty }, (_, index) => names[product.id]?.[index] ?? '');
    return { ...product, onSale, qty, holderNames };
  });
  const lines = offers.filter(({ qty }) => qty > 0);

  return {
    offers,
    lines,
    request: {
      visitDate,
      lines: lines.map(({ id, qty, holderNames }) => ({ productId: id, qty, holderNames })),
      expectedTotalMinor: totalOf(lines),
    },
    setCount: (id, qty) => setCounts((all) => ({ ...all, [id]: qty })),
    setName: (id, index, name) =>
      setNames((all) => ({ ...all, [id]: { ...all[id], [index]: name } })),
  };
}
