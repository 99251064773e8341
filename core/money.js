/** Σ qty × priceMinor, in integer minor units. */
export const totalOf = (lines) => lines.reduce((sum, line) => sum + line.qty * line.priceMinor, 0);

const formats = new Map();

/** Formats minor units. The exponent comes from the server, so the phone never guesses it. */
export function formatMoney(minor, { currency, exponent }) {
  const key = `${currency}${exponent}`;
  if (!formats.has(key)) {
    const digits = { minimumFractionDigits: exponent, maximumFractionDigits: exponent };
    formats.set(key, new Intl.NumberFormat('en', { style: 'currency', currency, ...digits }));
  }
  return formats.get(key).format(minor / 10 ** exponent);
}
