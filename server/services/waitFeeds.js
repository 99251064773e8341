// The three shapes in which waits arrive. Each gives rows of one form:
// `{id, name, type?, area?}` to find the place by, and `read()` for its wait.
import * as z from 'zod';

import { instantSchema } from '../../core/schemas/common.js';
import { WAIT_STATUSES } from '../../core/waits.js';

const MAX_MINUTES = 1440;
const MINUTES_RULE = `Use a whole number from 0 to ${MAX_MINUTES}, or null.`;
const minutes = z.int(MINUTES_RULE).min(0, MINUTES_RULE).max(MAX_MINUTES, MINUTES_RULE).nullish();

const ownRecord = z.object({
  status: z.enum(WAIT_STATUSES),
  minutes,
  updatedAt: instantSchema.optional(),
});

const WIKI_STATUSES = {
  OPERATING: 'open',
  DOWN: 'delayed',
  CLOSED: 'closed',
  REFURBISHMENT: 'closed',
};
const WIKI_TYPES = new Map([
  ['ATTRACTION', 'ride'],
  ['SHOW', 'show'],
  ['RESTAURANT', 'dining'],
]);

function isVirtualOnly({ STANDBY, BOARDING_GROUP, RETURN_TIME }) {
  if (typeof STANDBY?.waitTime === 'number') return false;
  return Boolean(BOARDING_GROUP || (RETURN_TIME && !STANDBY));
}

const wikiRecord = z
  .object({
    status: z.enum(Object.keys(WIKI_STATUSES)),
    queue: z.looseObject({ STANDBY: z.object({ waitTime: minutes }).nullish() }).nullish(),
    lastUpdated: instantSchema,
  })
  .transform(({ status, queue, lastUpdated }) => ({
    status: status === 'OPERATING' && isVirtualOnly(queue ?? {}) ? 'vqOnly' : WIKI_STATUSES[status],
    minutes: queue?.STANDBY?.waitTime,
    updatedAt: lastUpdated,
  }));

const queueTimesRecord = z
  .object({ is_open: z.boolean(), wait_time: minutes, last_updated: instantSchema })
  .transform((ride) => ({
    status: ride.is_open ? 'open' : 'closed',
    minutes: ride.wait_time,
    updatedAt: ride.last_updated,
  }));

const textOf = (value) => (['string', 'number'].includes(typeof value) ? `${value}` : undefined);
const listOf = (value) => (Array.isArray(value) ? value : []);

const rowOf = (schema, record, id, hints) => ({
  id: textOf(id),
  name: textOf(record?.name),
  ...hints,
  read: () => schema.safeParse(record),
});

const queueTimesRows = (holder, area) =>
  listOf(holder?.rides).map((ride) => rowOf(queueTimesRecord, ride, ride?.id, { area }));

/** The rows of a feed, in its own order, or null when its shape is none of the three. */
export function rowsOfFeed(feed) {
  if (Array.isArray(feed)) return feed.map((record) => rowOf(ownRecord, record, record?.placeId));
  if (Array.isArray(feed.liveData)) {
    return feed.liveData.map((entity) =>
      rowOf(wikiRecord, entity, entity?.id, { type: WIKI_TYPES.get(entity?.entityType) }),
    );
  }
  if (!Array.isArray(feed.lands) && !Array.isArray(feed.rides)) return null;
  const inLands = listOf(feed.lands).flatMap((land) => queueTimesRows(land, textOf(land?.name)));
  return [...inLands, ...queueTimesRows(feed)];
}
