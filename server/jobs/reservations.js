import { now } from '../lib/clock.js';
import { Reservation } from '../models/Reservation.js';
import { recheck } from '../services/parties.js';
import { markMissed } from '../services/reservations.js';

const EVERY_MS = 10_000;

async function run() {
  await markMissed();
  // A process that died just after its insert left these unfinished.
  const left = { unchecked: true, createdAt: { $lt: new Date(now() - EVERY_MS) } };
  await recheck(await Reservation.collection.find(left).toArray());
}

export default { name: 'settle reservations', everyMs: EVERY_MS, run };
