import {
  CATEGORIES,
  PLACE_TYPES,
  SENSORY_LABELS,
  WHEELCHAIR_LABELS,
} from '../core/placeCategories.js';
import { line, listOf, lookUp, number, oneOf, paragraph, time, yesOrNo } from './cells.js';

const spelled = (table, spellingsOf) =>
  Object.fromEntries(Object.entries(table).map(([key, entry]) => [key, spellingsOf(entry, key)]));

const degrees = (max) => number({ min: -max, max, unit: /°$/ });
const centimetres = number({ min: 50, max: 250, unit: /cm$/i, orZero: true });
const inches = number({ min: 20, max: 98, unit: /("|”|in\.?|inch(es)?)$/i, orZero: true });
const minutes = (min) => number({ min, max: 600, unit: /min(ute)?s?\.?$/i });

const OTHER_WHEELCHAIR_WORDS = {
  stay: ['stay seated'],
  transfer: ['must transfer'],
  walk: ['must walk'],
};
const OTHER_CATEGORY_WORDS = {
  toilets: ['toilet', 'restroom', 'restrooms', 'wc'],
  theatre: ['theater'],
  gifts: ['gift'],
  lockers: ['locker'],
};

/** How each column of places.csv is read. */
export const COLUMNS = {
  id: line(120),
  type: oneOf(spelled(PLACE_TYPES, ({ plural }) => [plural])),
  category: line(120),
  name: line(120),
  area: line(120),
  lat: degrees(90),
  lng: degrees(180),
  description: paragraph(2000),
  height_min_cm: centimetres,
  height_max_cm: centimetres,
  height_min_in: inches,
  height_max_in: inches,
  thrill: number({ min: 1, max: 3, whole: true }),
  duration_min: minutes(0.1),
  typical_wait_min: minutes(0),
  dining_style: oneOf({ quick: ['quick service'], sitDown: ['table service'] }),
  opens_at: time,
  closes_at: time,
  wheelchair: oneOf(
    spelled(WHEELCHAIR_LABELS, (label, key) => [label, ...OTHER_WHEELCHAIR_WORDS[key]]),
  ),
  sensory: listOf(oneOf(spelled(SENSORY_LABELS, (label) => [label])), /[|,;\n]/),
  companion: paragraph(500),
  accessibility: listOf(line(500), /[|\r\n]/),
  vq_enabled: yesOrNo,
};

export const REQUIRED_COLUMNS = ['name', 'type', 'lat', 'lng'];

const OTHER_TITLES = { lat: ['latitude'], lng: ['lon', 'long', 'longitude'], area: ['land'] };

export const columnOf = lookUp(spelled(COLUMNS, (_, column) => OTHER_TITLES[column] ?? []));

export const categoryOf = lookUp(
  spelled(CATEGORIES, ({ label }, key) => [label, ...(OTHER_CATEGORY_WORDS[key] ?? [])]),
);
