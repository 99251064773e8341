import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import { stringify } from 'csv-stringify/sync';
import fc from 'fast-check';

import { loadPark } from '../loadPark.js';
import { needsRealData, parkFolder, realData } from './support/parks.js';
import { assertFindings, assertProblems } from './support/problems.js';

const folderWith = (csv) => parkFolder({}, { 'places.csv': csv });
const placesIn = async (csv) => (await loadPark(folderWith(csv))).places;
const sheet = (columns, ...rows) =>
  [
    `name,type,lat,lng,${columns}`,
    ...rows.map((cells, at) => `P${at},ride,52.1,1.2,${cells}`),
  ].join('\n');

const TABLE = [
  [
    'id',
    'type',
    'category',
    'name',
    'lat',
    'lng',
    'height_min_in',
    'opens_at',
    'closes_at',
    'vq_enabled',
  ],
  ['Big One', 'ride', 'coaster', 'Shake, "Rattle"; Roll', '52.25', '-1.5', '54', '', '', 'yes'],
  ['', 'service', 'first aid', 'Café médical', '52.26', '-1.51', '', '09:30', '21:00', 'no'],
];
const [HEADER, ...ROWS] = TABLE;
const CLEAN = stringify(TABLE);
const withDecimalCommas = TABLE.map((row) => row.map((cell) => cell.replace('.', ',')));
const spelled = (changes) =>
  stringify(TABLE.map((row) => row.map((cell) => changes[cell] ?? cell)));

test('a row becomes a whole place, with defaults by category and unknowns left unknown', async () => {
  const [coaster, firstAid] = await placesIn(CLEAN);
  assert.deepEqual(coaster, {
    ...{ id: 'Big One', type: 'ride', category: 'coaster', name: 'Shake, "Rattle"; Roll' },
    ...{ area: '', description: '', photos: [], lat: 52.25, lng: -1.5 },
    ...{ heightMinCm: 137, heightMaxCm: null, thrill: 3, durationMin: 3, typicalWaitMin: 35 },
    ...{ diningStyle: null, hours: null, accessibility: [], vqEnabled: true },
    access: { wheelchair: null, sensory: [], companion: null },
  });
  assert.deepEqual(
    [firstAid.id, firstAid.category, firstAid.hours],
    ['cafe-medical', 'firstAid', { opensAt: '09:30', closesAt: '21:00' }],
  );
});

const SAVED_AS = {
  'semicolons and decimal commas': stringify(withDecimalCommas, { delimiter: ';' }),
  'commas and quoted decimal commas': stringify(withDecimalCommas),
  'a BOM, quotes and Windows line ends': stringify(TABLE, {
    bom: true,
    quoted: true,
    record_delimiter: 'windows',
  }),
  'tabs in UTF-16': Buffer.from(stringify(TABLE, { delimiter: '\t', bom: true }), 'utf16le'),
  'another header case': stringify([
    HEADER.map((title) => ` ${title.replace('_', ' ').toUpperCase()}`),
    ...ROWS,
  ]),
  'titles and empty rows': `sep=,\n"Places; summer, 2027"\n,,,\n\n${CLEAN.replace('\n', '\n\n,,\n')}\n\n`,
  'a repeated header': stringify([HEADER, ROWS[0], HEADER, ROWS[1]]),
  'other spellings of values': spelled({
    ride: 'Rides',
    yes: 'TRUE',
    no: '-',
    54: '５４"',
    '09:30': '9:30:00',
    '21:00': '9 PM',
  }),
};
for (const [how, csv] of Object.entries(SAVED_AS)) {
  test(`a sheet with ${how} reads like the clean one`, async () => {
    assert.deepEqual(await placesIn(csv), await placesIn(CLEAN));
  });
}

test('any name survives any delimiter', async () => {
  const names = fc
    .stringMatching(/^[a-zé][a-z ,;"'|=]{0,12}[a-z"]$/)
    .filter((name) => !name.includes('  '));
  const survives = async (name, delimiter) => {
    const rows = [
      ['name', 'type', 'lat', 'lng'],
      [name, 'ride', '1.5', '2.5'],
    ];
    assert.equal((await placesIn(stringify(rows, { delimiter })))[0].name, name);
  };
  await fc.assert(fc.asyncProperty(names, fc.constantFrom(',', ';', '\t'), survives), {
    seed: 1,
    numRuns: 40,
  });
});

test('a height of 0 is no limit, and a blank one is unknown', async () => {
  const places = await placesIn(sheet('height_min_cm,height_max_cm', '0,0', ',', '90 cm,137'));
  assert.deepEqual(
    places.map(({ heightMinCm, heightMaxCm }) => [heightMinCm, heightMaxCm]),
    [
      [0, null],
      [null, null],
      [90, 137],
    ],
  );
});

test('access is read into structured fields and notes', async () => {
  const cells = 'Stay seated,Loud | dark,With an adult.,"Ramp, left side.|Hearing loop."';
  const [place] = await placesIn(sheet('wheelchair,sensory,companion,accessibility', cells));
  assert.deepEqual(place.access, {
    wheelchair: 'stay',
    sensory: ['loud', 'dark'],
    companion: 'With an adult.',
  });
  assert.deepEqual(place.accessibility, ['Ramp, left side.', 'Hearing loop.']);
});

test('namesakes get ids of their own, clear of the ids that are given', async () => {
  const places = await placesIn(
    'id,name,type,lat,lng\n,Loo,service,1,1\n,Loo,service,1,1\nloo-2,X,shop,1,1',
  );
  assert.deepEqual(
    places.map(({ id }) => id),
    ['loo', 'loo-3', 'loo-2'],
  );
});

test('every problem is listed with the row that the spreadsheet shows', () =>
  assertProblems(
    folderWith(
      [
        'Our places',
        'id,name,type,lat,lng,height_min_cm,height_max_cm,opens_at',
        '',
        'a,"Two\nlines",rid,95,1',
        'a,,ride,1,1,1.2',
        'b,Shake, Rattle,ride,1,1,,,9:00',
        'c,C,ride,1,1,140,100,9:00',
      ].join('\n'),
    ),
    /^places.csv, row 4: type is "rid", but must be one of ride, show/,
    /row 4: lat is "95", but must be a number from -90 to 90/,
    /row 5: name is empty/,
    /row 5: height_min_cm is "1.2", but must be 0, or a number from 50 to 250/,
    /row 5: The id "a" is already used in row 4/,
    /row 6: The row has more cells than the header/,
    /row 7: The minimum height is above the maximum/,
    /row 7: Give both opens_at and closes_at/,
  ));

const REFUSED = {
  'no lng column': ['name,type,lat\nA,ride,1', /row 1: The header has no "lng" column/],
  'a repeated column': [sheet('Latitude', '1'), /row 1: The column "lat" appears twice/],
  'no rows': ['name,type,lat,lng\n', /lists no places/],
  'no header': ['', /No header row/],
  'an unclosed quote': [sheet('area', 'A', '"B', 'C'), /row 3: A quote \("\) is never closed/],
  'a legacy encoding': [Buffer.from(sheet('area', 'A', 'Café'), 'latin1'), /row 3: .*"CSV UTF-8"/],
  'heights that disagree': [sheet('height_min_cm,height_min_in', '100,54'), /row 2: .* disagree/],
  'a bare yes for wheelchair': [sheet('wheelchair', 'yes'), /one of stay, transfer, walk/],
  'too many rows': [sheet('area', ...Array(5001).fill('')), /over 5000 places/],
};
for (const [fault, [csv, pattern]] of Object.entries(REFUSED)) {
  test(`a sheet with ${fault} is refused, naming the cause`, () =>
    assertProblems(folderWith(csv), pattern));
}

test('unknown columns and categories, and a stray position, are only warned of', async () => {
  const park = await loadPark(
    folderWith(`${sheet('category,owner', 'carousel,Ops', ',')}\nFar,ride,1.2,52.1`),
  );
  assert.equal(park.places[0].category, '');
  assertFindings(park.warnings, [
    /row 1: The column "owner" is not known/,
    /row 2: category "carousel" is ignored/,
    /row 4: The place is far from the others/,
  ]);
});

test('Kings Island has 133 places, and Orion asks for 137 cm', needsRealData, async () => {
  const places = await placesIn(readFileSync(realData('parks/kings-island/places.csv')));
  const byId = Object.fromEntries(places.map((place) => [place.id, place]));
  assert.equal(places.length, 133);
  assert.equal(byId.orion.heightMinCm, 137);
  assert.equal(byId['racer-red'].heightMinCm, null);
  assert.equal(byId['shake-rattle-roll'].name, 'Shake, Rattle & Roll');
});
