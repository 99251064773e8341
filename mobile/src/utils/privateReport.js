const LONGEST_MESSAGE = 2000;

// In order: a longer secret can hold what looks like a shorter one.
const SECRETS = [
  /\?[^\s"')]+/g, // a query string
  /\bBearer\s+\S+/gi,
  /[\w+/=.-]{40,}/g, // a token, receipt or QR payload, or the part of one that a cut left
  /[^\s"'<(]+(@|%40)[^\s"'>)]+/g, // an email address
  /\b[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}\b/gi, // a record's id
  /\b[0-9A-Z]{3,5}(-[0-9A-Z]{3,5})+\b/g, // a code to type, such as a ticket's
  /-?\d{1,3}\.\d{3,}/g, // a latitude or longitude
];

// A report is built from these lists, so whatever a later SDK adds stays on the phone.
const FIELDS = [
  ...['event_id', 'timestamp', 'level', 'platform', 'environment', 'release', 'dist'],
  ...['sdk', 'debug_meta'],
];
const CONTEXTS = ['app', 'os', 'react', 'react_native_context'];
const DEVICE_FACTS = ['family', 'model', 'manufacturer', 'arch', 'memory_size', 'free_memory'];
const FRAME_FACTS = ['function', 'module', 'lineno', 'colno', 'in_app', 'platform'];

const only = (names, source = {}) =>
  Object.fromEntries(Object.entries(source).filter(([name]) => names.includes(name)));

const redact = (text) =>
  SECRETS.reduce(
    (rest, secret) => rest?.replace(secret, '[removed]'),
    text?.slice(0, LONGEST_MESSAGE),
  );

// In a browser, a frame with no script of its own carries the page's address.
const isScript = (name) => /^[^?#]*\.(\w*bundle|jsx?|java|kt)$/.test(name);

const privateFrame = (frame) => ({
  ...only(FRAME_FACTS, frame),
  filename: isScript(frame.filename) ? frame.filename : redact(frame.filename),
});

const privateException = ({ type, value, mechanism, stacktrace }) => ({
  type: redact(type),
  value: redact(value),
  mechanism: mechanism && only(['type', 'handled', 'exception_id', 'parent_id'], mechanism),
  stacktrace: stacktrace?.frames && { frames: stacktrace.frames.map(privateFrame) },
});

/** A Sentry event cut down to what went wrong, where in the code, and on what kind of phone. */
export const privateReport = ({ exception, message, contexts, tags, ...event }) => ({
  ...only(FIELDS, event),
  message: redact(message),
  exception: exception?.values && { values: exception.values.map(privateException) },
  contexts: { ...only(CONTEXTS, contexts), device: only(DEVICE_FACTS, contexts?.device) },
  tags: only(['screen'], tags),
});
