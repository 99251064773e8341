import { MINUTE_MS } from './dates.js';

export const WAIT_STATUSES = ['open', 'closed', 'delayed', 'vqOnly'];
const STALE_AFTER_MS = 15 * MINUTE_MS;

export const STATUS_LABELS = {
  open: 'Open',
  closed: 'Closed',
  delayed: 'Delayed',
  vqOnly: 'Virtual queue only',
  unknown: 'No wait posted',
};

const ageOf = ({ updatedAt }, nowMs) => Math.max(0, nowMs - new Date(updatedAt));

const isStale = (wait, nowMs) => ageOf(wait, nowMs) > STALE_AFTER_MS;

/** While the park is shut everything is closed, whatever the feed says. */
export const waitWhile = (parkOpen, wait) =>
  parkOpen ? wait : { ...wait, status: 'closed', minutes: null };

/** The posted wait of a place that guests can queue for now, or null. 0 is a figure. */
export const queueMinutes = (wait) => (wait?.status === 'open' ? (wait.minutes ?? null) : null);

/** "25 min", "0 min", or the status where there is no figure to act on. */
export function waitLabel(wait) {
  const minutes = queueMinutes(wait);
  return minutes === null ? STATUS_LABELS[wait?.status ?? 'unknown'] : `${minutes} min`;
}

function updatedLabel(wait, nowMs) {
  const minutes = Math.floor(ageOf(wait, nowMs) / MINUTE_MS);
  const hours = Math.floor(minutes / 60);
  if (minutes < 1) return 'updated just now';
  if (hours < 2) return `updated ${minutes} min ago`;
  return hours < 48 ? `updated ${hours} h ago` : `updated ${Math.floor(hours / 24)} days ago`;
}

/**
 * All that a row shows for a WaitTime, or for none: `{status, minutes, label, updated, stale}`.
 * "Closed" in a shut park comes from the calendar, so it has no age and is never stale.
 */
export function describeWait(wait, { now, parkOpen }) {
  const shown = waitWhile(parkOpen, wait);
  const fromFeed = parkOpen && Boolean(wait);
  return {
    status: shown?.status ?? 'unknown',
    minutes: queueMinutes(shown),
    label: waitLabel(shown),
    updated: fromFeed ? updatedLabel(wait, now) : null,
    stale: fromFeed && isStale(wait, now),
  };
}

const STATUS_ORDER = ['open', 'vqOnly', 'delayed', 'closed', 'unknown'];
// Made on first use, since loading the collation tables would delay the app's start.
let collator;

const rankOf = (wait) =>
  queueMinutes(wait) === null ? 1 + STATUS_ORDER.indexOf(wait?.status ?? 'unknown') : 0;

export function compareNames(a, b) {
  collator ??= new Intl.Collator('en', { sensitivity: 'base', numeric: true });
  return collator.compare(a.name, b.name);
}

const byName = (a, b) => compareNames(a.place, b.place);

const byWait = (direction) => (a, b) =>
  rankOf(a.wait) - rankOf(b.wait) ||
  direction * (queueMinutes(a.wait) - queueMinutes(b.wait)) ||
  byName(a, b);

const ORDERS = { wait: byWait(1), longest: byWait(-1), name: byName };

/**
 * Sorts `{place, wait}` rows by `wait` (shortest first), `longest` or `name`. A row's `wait` is a
 * WaitTime, the result of `describeWait`, or missing. By wait, closed and unknown come last.
 */
export const sortWaits = (rows, order) => [...rows].sort(ORDERS[order]);
