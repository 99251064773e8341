import MiniSearch from 'minisearch';

import { foldedKey, foldedWords } from './foldText.js';
import { CATEGORIES, PLACE_TYPES } from './placeCategories.js';

const MAX_QUERY_LENGTH = 80;
const MIN_TYPO_LENGTH = 4;
const BOOST = { name: 8, joinedName: 4, kind: 6, area: 2, description: 1 };
const NAMING_FIELDS = ['name', 'joinedName', 'kind', 'area'];
const FILLERS = new Set(
  'a an and the of to in on at for with is are it you your where near nearest me'.split(' '),
);

// Japanese and Chinese put no spaces between words, so they are matched by pairs of characters.
const UNSPACED = /([\u3005\u3040-\u30ff\u3400-\u9fff]+)/;

const singular = (word) => (word.length > 3 && word.endsWith('s') ? word.slice(0, -1) : word);

function termsOf(text) {
  const words = foldedWords(text);
  if (!UNSPACED.test(words.join(''))) return words.map(singular);
  return words
    .flatMap((word) => word.split(UNSPACED).filter(Boolean))
    .flatMap((run) =>
      UNSPACED.test(run) ? [...run].map((_, at) => run.slice(at, at + 2)) : singular(run),
    );
}

const withoutFillers = (terms) => terms.filter((term) => !FILLERS.has(term));

function kindWords({ type, category }) {
  const kinds = [PLACE_TYPES[type], CATEGORIES[category]].filter(Boolean);
  return kinds.map(({ label, words }) => `${label} ${words}`).join(' ');
}

// Kinds and areas repeat from place to place, so each is split once.
function remembering(split) {
  const known = new Map();
  return (text) => known.get(text) ?? known.set(text, split(text)).get(text);
}

function buildIndex(places) {
  const split = {
    name: termsOf,
    joinedName: (name) => [singular(foldedKey(name))],
    // Whole words only, or トラ (tiger) would find every アトラクション (attraction).
    kind: remembering((text) => foldedWords(text).map(singular)),
    area: remembering(termsOf),
    description: (text) => withoutFillers(termsOf(text)),
  };
  const index = new MiniSearch({
    fields: Object.keys(BOOST),
    tokenize: (text, field) => split[field](text),
    processTerm: (term) => term,
    searchOptions: { boost: BOOST, prefix: true, tokenize: (term) => [term] },
  });
  places.forEach((place, id) => {
    const { name, area, description } = place;
    index.add({ id, name, joinedName: name, kind: kindWords(place), area, description });
  });
  return index;
}

const swapsOf = (term) =>
  [...term.slice(1)].map((next, at) => term.slice(0, at) + next + term[at] + term.slice(at + 2));

// Edit distance counts two swapped letters as two typos, so those spellings are asked for by name.
const withOneTypo = (term) =>
  term.length < MIN_TYPO_LENGTH
    ? term
    : { combineWith: 'OR', queries: [{ queries: [term], fuzzy: 1 }, ...swapsOf(term)] };

const matchesByName = ({ match }) =>
  Object.values(match).some((fields) => fields.some((field) => NAMING_FIELDS.includes(field)));

// A letter or two begin some word about nearly every place, so they are looked for in less.
function fieldsFor(letters) {
  if (/^[a-z]$/.test(letters)) return ['name'];
  return /^[a-z]{2}$/.test(letters) ? NAMING_FIELDS : Object.keys(BOOST);
}

function findIn(index, query) {
  const typed = termsOf(query);
  const telling = withoutFillers(typed);
  const terms = telling.length > 0 ? telling : typed;
  const fields = fieldsFor(terms.join(''));
  const joinedFields = typed.length > 1 ? ['joinedName', 'kind'] : ['joinedName'];
  const joined = singular(foldedKey(query));
  const ask = (spell) =>
    index.search({
      combineWith: 'OR',
      queries: [
        { combineWith: 'AND', fields, queries: terms.map(spell) },
        { fields: joinedFields, queries: [spell(joined)] },
      ],
    });
  const asTyped = ask((term) => term);
  return asTyped.some(matchesByName) ? asTyped : ask(withOneTypo);
}

/**
 * Returns `search(query)`, which gives the matching places, best first, or all of them for an empty
 * query. The index is built by the first query, or earlier by `search.prepare()`.
 */
export function createPlaceSearch(places) {
  let index;
  const prepare = () => (index ??= buildIndex(places));
  function search(query) {
    const text = query.trim().slice(0, MAX_QUERY_LENGTH);
    if (foldedKey(text) === '') return places;
    return findIn(prepare(), text).map(({ id }) => places[id]);
  }
  return Object.assign(search, { prepare });
}
