import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { createPlaceSearch } from '../search.js';

const place = (name, type, category = '', more = {}) => ({
  name,
  type,
  category,
  area: '',
  description: '',
  ...more,
});

const PLACES = [
  place('Sky Grill', 'dining', 'quick', { description: 'Vegan pizza with a view of Orion.' }),
  place('Orion', 'ride', 'coaster', { area: 'Area 72' }),
  place('WindSeeker', 'ride', 'thrill', { area: 'Coney Mall' }),
  place('The Beast', 'ride', 'coaster', { area: 'Rivertown' }),
  place('Crêperie Søren’s', 'dining', 'snack', { description: 'The best in town.' }),
  place('Comfort Station', 'service', 'toilets', { area: 'Rivertown' }),
  place('Red Cross Hut', 'service', 'firstAid'),
  place('ジャイアントパンダ舎', 'ride', 'animal'),
  place('ゴリラ・トラの住む森', 'ride', 'animal'),
];
const search = createPlaceSearch(PLACES);
const namesFor = (query) => search(query).map(({ name }) => name);

function finds(expected, ...queries) {
  for (const query of queries) assert.deepEqual(namesFor(query), [expected], query);
}

test('an empty query lists every place, and nonsense lists none', () => {
  assert.deepEqual(search('  '), PLACES);
  assert.deepEqual(search('zzqzzq'), []);
});

test('case, accents, apostrophes and spacing make no difference', () => {
  finds('Crêperie Søren’s', 'CREPERIE', 'crêp', "soren's", 'sorens');
  finds('WindSeeker', 'wind seeker', 'wind-seeker');
});

test('a missing, extra, wrong or swapped letter is forgiven', () => {
  finds('WindSeeker', 'windseker', 'windseeeker', 'wintseeker', 'wnidseeker');
  assert.equal(namesFor('oroin')[0], 'Orion');
});

test('a typo that is a word of some description still finds the name', () => {
  assert.ok(namesFor('best').includes('The Beast'));
});

test('everyday words find their kind of place', () => {
  finds('Comfort Station', 'restroom', 'Restrooms', 'bathroom', 'WC', 'where is the loo', 'トイレ');
  finds('Red Cross Hut', 'first aid', 'nurse');
  assert.deepEqual(namesFor('rollercoasters').sort(), ['Orion', 'The Beast']);
});

test('every word must match, in a name, kind, area or description', () => {
  finds('The Beast', 'rivertown coaster');
  finds('Sky Grill', 'vegan pizza');
});

test('a name ranks above a mention', () => {
  assert.deepEqual(namesFor('orion'), ['Orion', 'Sky Grill']);
});

test('Japanese names match in the middle, in either kana and at half width', () => {
  finds('ジャイアントパンダ舎', 'パンダ', 'ぱんだ', 'ﾊﾟﾝﾀﾞ', '舎');
  finds('ゴリラ・トラの住む森', 'トラ', '森');
});

test('a place is found by its own name at every keystroke', () => {
  for (const wanted of PLACES) {
    for (let length = 1; length <= wanted.name.length; length += 1) {
      const typed = wanted.name.slice(0, length);
      assert.ok(search(typed).includes(wanted), typed);
    }
  }
});

test('any text is a query, and gives each place at most once', () => {
  const anyText = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    fc.constantFrom('constructor', '__proto__'),
  );
  const distinct = (query) => new Set(search(query)).size === search(query).length;
  fc.assert(fc.property(anyText, distinct), { seed: 1 });
});
