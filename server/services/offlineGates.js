import { addDays } from '../../core/dates.js';
import { readPayload } from '../../core/ticketCodes.js';
import { now } from '../lib/clock.js';
import { digestOf } from '../lib/digest.js';
import { PACK_VERSION } from '../lib/offlineCheck.js';
import { runtime, today } from '../lib/runtime.js';
import { GateIncident } from '../models/GateIncident.js';
import { Ticket } from '../models/Ticket.js';
import { scanTicket } from './gate.js';

const PACK_DAYS = 7;
const SCANS_AT_ONCE = 20;

const ticketsWhere = (filter, projection) =>
  Ticket.collection.find(filter, { projection }).toArray();

const idsOf = (tickets) => tickets.map(({ _id }) => _id);

/** All that a gate needs to judge codes with no network, for a week. It names no guest. */
export async function gatePack() {
  const madeAt = new Date(now());
  const from = today();
  const until = addDays(from, PACK_DAYS - 1);
  const [revoked, used] = await Promise.all([
    ticketsWhere(
      { revoked: true, visitDate: { $gte: from, $lte: until } },
      { status: 1, issue: 1 },
    ),
    ticketsWhere({ status: 'used', visitDate: from }, { _id: 1 }),
  ]);
  return {
    version: PACK_VERSION,
    madeAt,
    offsets: runtime.calendar.offsets,
    days: Array.from({ length: PACK_DAYS }, (_, at) => runtime.calendar.dayOn(addDays(from, at))),
    keys: runtime.config.ticketKeys.map(({ id, publicKey }) => ({
      id,
      publicKey: publicKey.export({ format: 'jwk' }),
    })),
    refunded: idsOf(revoked.filter(({ status }) => status === 'refunded')),
    reissued: Object.fromEntries(
      revoked.filter(({ issue }) => issue > 1).map(({ _id, issue }) => [_id, issue]),
    ),
    used: idsOf(used),
  };
}

async function replay({ qrPayload, gate, scanId, scannedAt }) {
  // A scanner whose clock runs ahead must not use up a ticket for a day that is still to come.
  const at = Math.min(Date.parse(scannedAt), now());
  const { result, ticketId, usedAt, usedGate } = await scanTicket({ qrPayload, gate, scanId }, at);
  if (result !== 'admitted') {
    const incident = {
      date: runtime.calendar.today(at),
      result,
      // A replaced code matches no ticket, but still says whose it was.
      ticketId: ticketId ?? readPayload(qrPayload)?.ticketId,
      ...{ gate, scanId, scannedAt: at, usedAt, usedGate },
    };
    const _id = digestOf(gate, scanId, qrPayload);
    await GateIncident.updateOne({ _id }, { $setOnInsert: incident }, { upsert: true });
  }
  return { scanId, result, ticketId, usedAt, usedGate };
}

/** Records the entries that gates allowed while offline. Resolves to a result for each, in order. */
export async function replayScans(scans) {
  const results = new Map();
  const earliestFirst = scans.toSorted((a, b) => Date.parse(a.scannedAt) - Date.parse(b.scannedAt));
  // Different codes go side by side; one code's scans go in turn, so its first entry is the one kept.
  const byCode = new Map();
  for (const scan of earliestFirst) {
    byCode.set(scan.qrPayload, [...(byCode.get(scan.qrPayload) ?? []), scan]);
  }
  const waiting = byCode.values();
  async function work() {
    for (const sameCode of waiting) {
      for (const scan of sameCode) results.set(scan, await replay(scan));
    }
  }
  await Promise.all(Array.from({ length: SCANS_AT_ONCE }, work));
  return scans.map((scan) => results.get(scan));
}
