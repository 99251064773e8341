/**
 * A test that passes when any rule holds. A rule is `key=one|other`, or a bare `key` for any value
 * but `no`.
 */
export function tagged(...rules) {
  const tests = rules.map((rule) => {
    const [key, values] = rule.split('=');
    const allowed = values && new Set(values.split('|'));
    return (tags) => (allowed ? allowed.has(tags[key]) : Boolean(tags[key]) && tags[key] !== 'no');
  });
  return (tags) => tests.some((test) => test(tags));
}

/** Turns `{kind: rules}` into a function that gives the first kind whose rules hold. */
export function kindsBy(table) {
  const tests = Object.entries(table).map(([kind, rules]) => [kind, tagged(...rules)]);
  return (tags) => tests.find(([, test]) => test(tags))?.[0];
}

const METRES_PER = { m: 1, cm: 0.01, ft: 0.3048, "'": 0.3048, in: 0.0254, '"': 0.0254 };

/** A length such as `3`, `1,2 m`, `120 cm`, `48"` or `4'6"` in metres; undefined for other text. */
export function metresOf(text = '') {
  const match = /^(\d+(?:[.,]\d+)?) ?(m|cm|ft|in|'|")?(?: ?(\d+)")?$/.exec(text);
  if (!match) return undefined;
  const [, amount, unit = 'm', inches = 0] = match;
  return Number(amount.replace(',', '.')) * METRES_PER[unit] + inches * METRES_PER.in;
}

/** The same for two spellings of a name that differ in case, punctuation or a possessive. */
export const nameKey = (name = '') =>
  name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/['’]s\b/g, '')
    .replace(/[^\p{L}\p{N}]/gu, '');

export const isBuilding = tagged('building');
export const isBridge = tagged('bridge');
export const isTunnel = tagged('tunnel');
export const isEntrance = tagged('entrance=main|yes');
export const isThemePark = tagged('tourism=theme_park|zoo', 'leisure=water_park');
export const isPlaza = tagged('highway=pedestrian|footway|path', 'place=square');

const WELCOMING = 'yes|designated|permissive|customers';
const CLOSING = 'no|private|employees|delivery|emergency';
const welcomesWalkers = tagged(`foot=${WELCOMING}`);
const turnsAway = tagged(`access=${CLOSING}`, `foot=${CLOSING}`, 'service=emergency_access');

/** Whether the tags say that guests may walk here. */
export const welcomesGuests = tagged(`foot=${WELCOMING}`, `access=${WELCOMING}`);
/** Whether the tags say that they may not. `foot` outranks `access`. */
export const isPrivate = (tags) => turnsAway(tags) && !welcomesWalkers(tags);

/** The height at which a way runs: 0 on the ground. Only ways at one level can cross each other. */
export function levelOf(tags) {
  const layer = Number.parseInt(tags.layer, 10);
  if (layer) return layer;
  if (isBridge(tags)) return 1;
  return isTunnel(tags) && tags.tunnel !== 'building_passage' ? -1 : 0;
}

const highwayKind = kindsBy({
  steps: ['highway=steps'],
  footway: ['highway=footway|path|pedestrian|corridor|living_street|cycleway|bridleway|elevator'],
  road: ['highway=service|track|residential|unclassified|road|tertiary|secondary|primary'],
});
const isQueueTagged = tagged('footway=queue', 'queue', 'oneway=yes|-1|true|1', 'oneway:foot=yes');

/** Mappers seldom tag a queue line as one, but nearly always make it one-way. */
export const isQueueLine = (tags) =>
  highwayKind(tags) !== 'road' && (isQueueTagged(tags) || /\bqueue$/i.test(tags.name ?? ''));

/** `footway`, `steps`, `queue` or `road`, or undefined for a line that nobody walks. */
export function pathKind(tags) {
  const kind = highwayKind(tags);
  return kind === 'footway' && isQueueLine(tags) ? 'queue' : kind;
}
