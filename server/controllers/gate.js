import { today } from '../lib/runtime.js';
import { GateIncident } from '../models/GateIncident.js';
import { scanTicket } from '../services/gate.js';
import { replayScans } from '../services/offlineGates.js';

export const scan = ({ body }) => scanTicket(body);

export const scanBatch = ({ body }) => replayScans(body.scans);

export const listIncidents = ({ query }) =>
  GateIncident.find({ date: query.date ?? today() }, '-_id')
    .sort('scannedAt')
    .lean();
