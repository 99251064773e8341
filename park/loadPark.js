import { stat } from 'node:fs/promises';

import { buildMap, landAt, placesFromMap, readMap } from './map/index.js';
import { readPhotos } from './photos.js';
import { completePlaces } from './places.js';
import { readPlacesCsv } from './placesCsv.js';
import { createFindings, inReadingOrder, ParkError } from './problems.js';
import { checkReferences } from './references.js';
import { readSettings } from './settings.js';
import { openSettingsFile } from './settingsFile.js';

/** What `work` gives, or undefined once the problems that it threw are in `findings`. */
const noting = (findings, work) =>
  work.catch((error) => {
    if (!(error instanceof ParkError)) throw error;
    findings.problems.push(...error.problems);
  });

/** Enough for the map to be checked while park.json has problems. */
async function standInSettings(dir) {
  const name = (await openSettingsFile(dir)).value?.name;
  return { name: typeof name === 'string' ? name : '', timeZone: 'UTC', attribution: '' };
}

const isPinned = ({ name, lat, lng }) => name && lat !== undefined && lng !== undefined;

/** The sheet's places, or without a sheet the map's. Null when their source cannot be read. */
async function readPlaces(dir, findings, map) {
  const listed = await readPlacesCsv(dir, findings);
  if (listed === null || (!listed && map === undefined)) return null;
  if (!listed) return completePlaces(map ? placesFromMap(map) : []);
  return completePlaces(listed).map((place) =>
    place.area || !isPinned(place) ? place : { ...place, area: landAt(map, place) },
  );
}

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
 * phone app, to its bytes.
 */
export async function loadPark(dir) {
  const isFolder = await stat(dir).then(
    (found) => found.isDirectory(),
    () => false,
  );
  if (!isFolder) throw new ParkError([{ file: dir, cause: 'There is no such folder.' }]);

  const findings = createFindings();
  const settings = await readSettings(dir, findings);
  const source = await noting(findings, readMap(dir, settings ?? (await standInSettings(dir))));
  const read = await readPlaces(dir, findings, source);
  const bare = read ?? [];
  const map = source && (await noting(findings, buildMap(source, bare.filter(isPinned))));
  const newsImages = (settings?.news ?? []).map(({ image }) => image).filter(Boolean);
  const photos = await readPhotos(dir, findings, { places: bare, newsImages });
  await checkReferences(dir, findings, {
    placeIds: read && new Set(read.map(({ id }) => id)),
    hasPhoto: photos.urlOf,
  });

  const warnings = inReadingOrder([...findings.warnings, ...(map?.warnings ?? [])]);
  if (findings.problems.length > 0)
    throw new ParkError(inReadingOrder(findings.problems), warnings);

  const places = bare.map((place) => ({ ...place, photos: photos.urlsOf(place) }));
  const files = new Map([...photos.files, ...(map?.files ?? [])]);
  return { dir, settings: withContent(settings, places, photos), places, map, files, warnings };
}
