import { stat } from 'node:fs/promises';

import { readPhotos } from './photos.js';
import { completePlaces } from './places.js';
import { readPlacesCsv } from './placesCsv.js';
import { createFindings, inReadingOrder, ParkError } from './problems.js';
import { checkReferences } from './references.js';
import { readSettings } from './settings.js';

function withContent(settings, places, photos) {
  const durations = new Map(places.map(({ id, durationMin }) => [id, durationMin]));
  return {
    ...settings,
    shows: settings.shows.map((show) => ({ durationMin: durations.get(show.placeId), ...show })),
    news: settings.news.map((item) => ({
      ...item,
      image: item.image ? photos.urlOf(item.image) : null,
      linkTarget: item.linkTarget ?? null,
    })),
  };
}

/**
 * Reads a park folder into `{dir, settings, places, map, files, warnings}`, or throws a ParkError
 * with all of its problems. `files` maps a public path, served under `/park/` and bundled into the
 * phone app, to its bytes. With a `cacheDir`, photos are scaled only once.
 */
export async function loadPark(dir, { cacheDir } = {}) {
  const isFolder = await stat(dir).then(
    (found) => found.isDirectory(),
    () => false,
  );
  if (!isFolder) throw new ParkError([{ file: dir, cause: 'There is no such folder.' }]);

  const findings = createFindings();
  const settings = await readSettings(dir, findings);
  const listed = await readPlacesCsv(dir, findings);
  const partials = listed === undefined ? [] : listed;
  const bare = completePlaces(partials ?? []);
  const newsImages = (settings?.news ?? []).map(({ image }) => image).filter(Boolean);
  const photos = await readPhotos(dir, findings, { places: bare, newsImages, cacheDir });
  await checkReferences(dir, findings, {
    placeIds: partials && new Set(bare.map(({ id }) => id)),
    hasPhoto: photos.urlOf,
  });
  if (findings.problems.length > 0) {
    throw new ParkError(inReadingOrder(findings.problems), inReadingOrder(findings.warnings));
  }

  const places = bare.map((place) => ({ ...place, photos: photos.urlsOf(place) }));
  return {
    dir,
    settings: withContent(settings, places, photos),
    places,
    map: null,
    files: photos.files,
    warnings: inReadingOrder(findings.warnings),
  };
}
