import { openSettingsFile, SETTINGS_FILE } from './settingsFile.js';

const entriesOf = (list) => (Array.isArray(list) ? [...list.entries()] : []);

/** `[keys, text]` for each item of a list in park.json that has text under `field`. */
const textsIn = (settings, list, field) =>
  entriesOf(settings[list])
    .filter(([, item]) => typeof item?.[field] === 'string')
    .map(([index, item]) => [[list, index, field], item[field]]);

const linksTo = (settings, kind) =>
  textsIn(settings, 'news', 'linkTarget')
    .filter(([, target]) => target.startsWith(`${kind}:`))
    .map(([keys, target]) => [keys, target.slice(kind.length + 1)]);

const placeReferences = (settings) => [
  ...textsIn(settings, 'shows', 'placeId'),
  ...linksTo(settings, 'place'),
  ...Object.keys(settings.queueSlots?.places ?? {}).map((id) => [['queueSlots', 'places', id], id]),
];

/**
 * Checks what park.json says of other things: ids, places, products and pictures. It reads the file
 * as written, so these problems are listed along with any others in it. `placeIds` is null when the
 * places could not be read.
 */
export async function checkReferences(dir, findings, { placeIds, hasPhoto }) {
  const { value: settings, at } = await openSettingsFile(dir);
  if (!settings) return;
  const { problem, warning } = findings.about(SETTINGS_FILE);

  for (const list of ['products', 'news']) {
    const seen = new Set();
    for (const [keys, id] of textsIn(settings, list, 'id')) {
      if (seen.has(id)) problem(...at(keys, `The id "${id}" is used twice.`));
      seen.add(id);
    }
  }
  for (const [keys, id] of placeReferences(settings)) {
    if (placeIds && !placeIds.has(id)) problem(...at(keys, `No place has the id "${id}".`));
  }
  const productIds = new Set(textsIn(settings, 'products', 'id').map(([, id]) => id));
  for (const [keys, id] of linksTo(settings, 'product')) {
    if (!productIds.has(id)) problem(...at(keys, `No product has the id "${id}".`));
  }
  for (const [keys, name] of textsIn(settings, 'news', 'image')) {
    if (!hasPhoto(name)) warning(...at(keys, `photos/ has no "${name}", so no picture is shown.`));
  }
}
