import { addDays } from '../../../core/dates';
import { passCovers } from '../../../core/photoPass';
import { plural } from './plural';

const DAYS_AHEAD = 30;

/**
 * The days on which a pass could start: those with pictures, then the coming ones on which it is
 * sold. `noteFor` is the DateStrip's. A day is refused only if the pass would add nothing.
 */
export function passDays({ product, media, passes, today }) {
  const counts = new Map();
  for (const { date } of media) counts.set(date, (counts.get(date) ?? 0) + 1);
  const coming = product.validDates.filter((date) => date >= today).slice(0, DAYS_AHEAD);
  const days = [...new Set([...counts.keys(), ...coming])].sort().map((date) => ({ date }));

  function noteFor({ date }) {
    const wanted = Array.from({ length: (product.days ?? 0) + 1 }, (_, at) => addDays(date, at));
    if (wanted.every((each) => passes.some((pass) => passCovers(pass, each)))) {
      return { text: 'Covered', disabled: true, reason: 'You already have a pass for this date.' };
    }
    return { text: counts.has(date) ? plural(counts.get(date), 'picture') : '' };
  }
  return { days, noteFor };
}
