const STRIP_DAYS = 30;
const STRIP_OVERLAP = 3;

const refusal = (text, reason) => ({ text, reason, disabled: true });

/**
 * Gives `noteFor(day)`: nothing for an ordinary day, `{text}` for a warning, or
 * `{text, reason, disabled}` for a day that cannot be bought.
 */
export function visitDayNotes({ products, availability, parkTime, now }) {
  const onSale = new Set(products.flatMap((product) => product.validDates));
  const scarce = new Map(availability.map(({ date, status }) => [date, status]));
  return ({ date, closed }) => {
    if (closed) return refusal('Closed', 'The park is closed on this date.');
    if (parkTime.span(date)?.closes <= now) return refusal('Closed', 'The park has closed today.');
    if (!onSale.has(date)) return refusal('Not on sale', 'No tickets are on sale for this date.');
    if (scarce.get(date) === 'soldOut') return refusal('Sold out', 'This date is sold out.');
    return scarce.has(date) ? { text: 'Few left' } : undefined;
  };
}

/** About a month of days that includes `date`, and stays put while the guest taps within it. */
export function daysAround(days, date) {
  const index = days.findIndex((day) => day.date === date);
  const first = Math.floor(Math.max(0, index) / STRIP_DAYS) * STRIP_DAYS;
  return days.slice(Math.max(0, first - STRIP_OVERLAP), first + STRIP_DAYS + STRIP_OVERLAP);
}
