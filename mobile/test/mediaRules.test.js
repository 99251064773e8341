import fc from 'fast-check';

import { addDays } from '../../core/dates';
import { GRID_COLUMNS, gridRows } from '../src/utils/mediaGrid';
import { takenText } from '../src/utils/mediaText';
import { passDays } from '../src/utils/passDays';

const TODAY = '2027-07-10';

test('the grid holds every picture once, in order, under its own date', () => {
  const ages = fc.array(fc.nat(5), { maxLength: 40 });
  const holdsAll = (daysAgo) => {
    const media = daysAgo.sort().map((ago, id) => ({ id, date: addDays(TODAY, -ago) }));
    const rows = gridRows(media);
    let heading;
    for (const row of rows) {
      if (row.type === 'day') heading = row.date;
      else expect(row.items.every(({ date }) => date === heading)).toBe(true);
      expect(row.items?.length ?? 0).toBeLessThanOrEqual(GRID_COLUMNS);
    }
    expect(rows.flatMap((row) => row.items ?? [])).toEqual(media);
    expect(rows.filter(({ type }) => type === 'day')).toHaveLength(new Set(daysAgo).size);
    expect(new Set(rows.map(({ id }) => id)).size).toBe(rows.length);
  };
  fc.assert(fc.property(ages, holdsAll), { seed: 7 });
});

test('a pass is offered for days with pictures and days to come, unless it adds nothing', () => {
  const { days, noteFor } = passDays({
    product: { days: 1, validDates: ['2027-07-07', '2027-07-08', TODAY, '2027-07-11'] },
    media: [{ date: '2027-07-08' }, { date: '2027-07-08' }],
    passes: [TODAY, '2027-07-11'].map((date) => ({ validFrom: date, validTo: date })),
    today: TODAY,
  });
  expect(days.map((day) => [day.date, noteFor(day).text])).toEqual([
    ['2027-07-08', '2 pictures'],
    [TODAY, 'Covered'],
    ['2027-07-11', ''],
  ]);
});

test('a pass of several days names both ends', () => {
  expect(takenText({ validFrom: TODAY, validTo: '2027-07-12' })).toBe(
    'taken from Sat 10 Jul to Mon 12 Jul',
  );
});
