import { createFindings } from './problems.js';
import { openSettingsFile, SETTINGS_FILE } from './settingsFile.js';
import { settingsSchema } from './settingsSchema.js';
import { fitsHours } from './shows.js';

const exponentOf = (currency) =>
  new Intl.NumberFormat('en', { style: 'currency', currency }).resolvedOptions()
    .maximumFractionDigits;

const asSentence = (text) => (text.endsWith('.') ? text : `${text}.`);

function causeOf(issue) {
  if (issue.code === 'invalid_key') return issue.issues[0].message;
  return issue.input === undefined ? 'Is missing.' : asSentence(issue.message);
}

/** The keys that the schema dropped. Most are misspellings of an optional key. */
function unknownKeys(given, kept, keys = []) {
  if (typeof given !== 'object' || given === null) return [];
  const entries = Array.isArray(given) ? [...given.entries()] : Object.entries(given);
  return entries.flatMap(([key, value]) =>
    Object.hasOwn(kept, key) ? unknownKeys(value, kept[key], [...keys, key]) : [[...keys, key]],
  );
}

function timesNeverShown({ shows, hours }) {
  const days = [hours.default, ...Object.values(hours.weekdays), ...Object.values(hours.dates)];
  return shows.flatMap(({ times }, index) =>
    times
      .map((time, position) => ({ time, keys: ['shows', index, 'times', position] }))
      .filter(({ time }) => !days.some((day) => fitsHours(day, time))),
  );
}

/** The checked contents of park.json, or null once its problems are in `findings`. */
export async function readSettings(dir, findings = createFindings()) {
  const { problem, warning } = findings.about(SETTINGS_FILE);
  const { value, at, fault } = await openSettingsFile(dir);
  if (fault) {
    problem(...fault);
    return null;
  }
  const { data: settings, error } = settingsSchema.safeParse(value, { reportInput: true });
  if (error) {
    for (const issue of error.issues) problem(...at(issue.path, causeOf(issue)));
    return null;
  }
  for (const keys of unknownKeys(value, settings)) {
    warning(...at(keys, 'This key is not known, and is ignored.'));
  }
  for (const { time, keys } of timesNeverShown(settings)) {
    warning(...at(keys, `The park is never open at ${time}, so this show is never listed.`));
  }
  return { ...settings, exponent: exponentOf(settings.currency) };
}
