import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import feed from '../demo/feeds/slotBookings.js';
import { bookedIn, openSlot, queuePark, slotsAt } from './support/queue.js';
import { atOnce } from './support/sales.js';
import { startTestServer, TEST_NOW } from './support/servers.js';

const server = await startTestServer({ PARK_DIR: queuePark() });
after(() => server.stop());

const coming = async () =>
  (await slotsAt(server, 'comet')).filter(({ start }) => Date.parse(start) > Date.parse(TEST_NOW));

test("simulated guests fill the nearest slots most, and leave the operator's alone", async () => {
  const posted = await openSlot(server, { placeId: 'flume' });
  assert.ok(
    (await coming()).every(({ booked }) => booked === 0),
    'the feed is off until it is run',
  );

  await atOnce(2, feed.run);
  const slots = await coming();
  assert.ok(slots.every(({ booked, capacity }) => booked > 0 && booked <= capacity));
  assert.ok(slots[0].booked > slots.at(-1).booked);
  assert.ok(slots.slice(0, 8).some(({ booked, capacity }) => capacity - booked >= 8));
  assert.equal(await bookedIn(server, posted), 0);
});
