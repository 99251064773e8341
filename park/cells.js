// Readers of one spreadsheet cell each. They take its text, and give its value or throw a CellError.
import { timeOf } from '../core/dates.js';
import { foldedKey } from '../core/foldText.js';

/** Its message finishes the sentence `lat is "north", but …`. */
export class CellError extends Error {}

function refuse(need) {
  throw new CellError(`must be ${need}`);
}

const DECIMAL = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;
const CLOCK = /^(\d{1,2})(?:[:.h](\d\d)(?::00)?)?\s*(?:([ap])\.?m\.?)?$/i;

// A Japanese keyboard types full-width digits.
const narrow = (text) => text.normalize('NFKC');

/** What people type for "nothing here". */
export const isBlank = (text) => /^(|-+|[–—?]|#?n\/?a|null|unknown)$/i.test(text);

export const paragraph = (max) => (text) =>
  text.length <= max ? text.replace(/\r\n?/g, '\n') : refuse(`${max} characters or fewer`);

export const line = (max) => (text) => paragraph(max)(text.replace(/\s+/g, ' '));

/** A number with a decimal point or comma, and perhaps its own `unit` after it. */
export const number =
  ({ min, max, unit = /$/, whole = false, orZero = false }) =>
  (text) => {
    const digits = narrow(text).replace(unit, '').trim().replace(',', '.').replace(/^[−–]/, '-');
    const value = DECIMAL.test(digits) ? Number(digits) : NaN;
    const inRange = (min <= value && value <= max) || (orZero && value === 0);
    if (inRange && (!whole || Number.isInteger(value))) return value;
    return refuse(
      `${orZero ? '0, or ' : ''}a ${whole ? 'whole ' : ''}number from ${min} to ${max}`,
    );
  };

/** `HH:mm`, from 9:30, 09:30:00, 9.30 or 9:30 PM. */
export function time(text) {
  const [, hour, minute, half] = narrow(text).match(CLOCK) ?? [];
  const hours = half ? (hour % 12) + (/p/i.test(half) ? 12 : 0) : Number(hour);
  const minutes = hours * 60 + Number(minute ?? 0);
  const valid = half ? hour >= 1 && hour <= 12 : minute && minutes <= 24 * 60;
  return valid && !(minute > 59) ? timeOf(minutes) : refuse('a time like 09:30');
}

/** Finds a value by its own name or another spelling, in `{value: [spellings]}`. */
export function lookUp(spellings) {
  const values = new Map(
    Object.entries(spellings).flatMap(([value, others]) =>
      [value, ...others].map((spelling) => [foldedKey(spelling), value]),
    ),
  );
  return (text) => values.get(foldedKey(text));
}

export function oneOf(spellings) {
  const find = lookUp(spellings);
  return (text) => find(text) ?? refuse(`one of ${Object.keys(spellings).join(', ')}`);
}

const answer = oneOf({
  yes: ['y', 'true', '1', 'x', 'ja', 'oui', 'si', 'wahr', 'vrai', 'verdadero'],
  no: ['n', 'false', '0', 'nein', 'non', 'nej', 'falsch', 'faux', 'falso'],
});

export const yesOrNo = (text) => answer(text) === 'yes';

export const listOf = (read, separator) => (text) => [
  ...new Set(
    text
      .split(separator)
      .map((item) => item.trim())
      .filter(Boolean)
      .map(read),
  ),
];
