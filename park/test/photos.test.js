import assert from 'node:assert/strict';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import sharp from 'sharp';

import { loadPark } from '../loadPark.js';
import { parkFolder } from './support/parks.js';
import { assertFindings, assertProblems } from './support/problems.js';

const PLACES =
  'id,name,type,lat,lng\nloo,Loo,service,52,1\nloo-2,Loo,service,52,1\nパンダ,P,ride,52,1';

const picture = (width, height, background = 'teal') =>
  sharp({ create: { width, height, channels: 3, background } });
const small = await picture(8, 6).png().toBuffer();

function folderWith(photos, changes = {}) {
  const dir = parkFolder(changes, { 'places.csv': PLACES });
  mkdirSync(path.join(dir, 'photos'));
  for (const [name, bytes] of Object.entries(photos))
    writeFileSync(path.join(dir, 'photos', name), bytes);
  return dir;
}

const smallOnes = (...names) => Object.fromEntries(names.map((name) => [name, small]));

test('photos attach by id in number order, and an id that ends in a number keeps its own', async () => {
  const dir = folderWith(
    smallOnes('loo-10.png', 'loo-3.png', 'loo.PNG', 'Loo-2.png', 'パンダ.png'.normalize('NFD')),
  );
  const { places, files } = await loadPark(dir);
  const served = (url) => decodeURIComponent(url).replace('/park/', '');
  assert.deepEqual(
    places.map(({ photos }) => photos.map(served)),
    [
      ['photos/loo.webp', 'photos/loo-3.webp', 'photos/loo-10.webp'],
      ['photos/Loo-2.webp'],
      ['photos/パンダ.webp'],
    ],
  );
  assert.ok(places.flatMap(({ photos }) => photos).every((url) => files.has(served(url))));
});

test("a camera's photo is turned upright, scaled down and stripped of its metadata", async () => {
  const photo = await picture(2400, 1800).withMetadata({ orientation: 6 }).jpeg().toBuffer();
  const { files } = await loadPark(folderWith({ 'loo.jpg': photo }));
  const { format, width, height, exif } = await sharp(files.get('photos/loo.webp')).metadata();
  assert.deepEqual(
    { format, width, height, exif },
    { format: 'webp', width: 900, height: 1200, exif: undefined },
  );
});

test('a replaced photo shows at the next load', async () => {
  const dir = folderWith(smallOnes('loo.png'));
  await loadPark(dir);
  await picture(20, 10).toFile(path.join(dir, 'photos/loo.png'));
  const { files } = await loadPark(dir);
  assert.equal((await sharp(files.get('photos/loo.webp')).metadata()).width, 20);
});

test('news takes the picture that it names; missing and unused ones are warned of', async () => {
  const item = (id, image) => ({
    id,
    image,
    kind: 'offer',
    title: id,
    body: id,
    startsAt: '01-01',
    endsAt: '12-31',
  });
  const news = [item('a', 'sale.png'), item('b', 'lost.png')];
  const park = await loadPark(
    folderWith(smallOnes('sale.png', 'spare.png', 'scan.heic', '.DS_Store'), { news }),
  );
  assert.deepEqual(
    park.settings.news.map(({ image }) => image),
    ['/park/photos/sale.webp', null],
  );
  assert.deepEqual([...park.files.keys()], ['photos/sale.webp']);
  assertFindings(park.warnings, [
    /has no "lost.png"/,
    /scan.heic: This is not a JPEG/,
    /spare.png: No place/,
  ]);
});

test('a damaged picture, or two of one name, is a problem', () =>
  assertProblems(
    folderWith({ ...smallOnes('loo.jpg', 'loo.png'), 'loo-2.jpg': 'not a picture' }),
    /^photos\/loo-2.jpg: The picture cannot be read/,
    /^photos\/loo.png: loo.jpg has the same name/,
  ));
