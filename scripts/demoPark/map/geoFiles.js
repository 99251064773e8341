// The only place where degrees and the generator's metres meet.
import { writeFile } from 'node:fs/promises';
import { readPlacesCsv } from '../../../park/placesCsv.js';
import { createFindings, ParkError } from '../../../park/problems.js';
import { toGeoJson } from './shapes.js';

const ORIGIN = { lat: 52.62, lng: 1.05 };
const METRES_PER_LAT = 111195;
const METRES_PER_LNG = METRES_PER_LAT * Math.cos((ORIGIN.lat * Math.PI) / 180);

export async function readPlaces(dir) {
  const findings = createFindings();
  const places = await readPlacesCsv(dir, findings);
  if (findings.problems.length > 0) throw new ParkError(findings.problems);
  return places.map((row) => ({
    ...row,
    at: [(row.lng - ORIGIN.lng) * METRES_PER_LNG, (row.lat - ORIGIN.lat) * METRES_PER_LAT],
  }));
}

function toDegrees(coordinates) {
  if (Array.isArray(coordinates[0])) return coordinates.map(toDegrees);
  const [x, y] = coordinates;
  return [ORIGIN.lng + x / METRES_PER_LNG, ORIGIN.lat + y / METRES_PER_LAT].map((degrees) =>
    Number(degrees.toFixed(6)),
  );
}

/** Writes one feature a line, so that a change to the map reads as a short diff. */
export async function writeMap(file, features) {
  const rows = features.map(({ shape, tags }) => {
    const { type, coordinates } = toGeoJson(shape);
    const geometry = { type, coordinates: toDegrees(coordinates) };
    return JSON.stringify({ type: 'Feature', properties: tags, geometry });
  });
  await writeFile(file, `{"type":"FeatureCollection","features":[\n${rows.join(',\n')}\n]}\n`);
}
