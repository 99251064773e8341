import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { Option } from 'commander';

import { SetupError } from '../../server/lib/errors.js';
import { callServer, printBody } from '../operator/connection.js';
import * as text from '../operator/text.js';

const SCANS_IN_A_BATCH = 1000;

const part = encodeURIComponent;

function clientOf(operator) {
  const send = (call, request) => callServer(operator.opts().url, call, request);
  const ask = async (call, request) => (await send(call, request)).json();
  const print = (reply, linesOf) =>
    console.log(
      operator.opts().json ? JSON.stringify(reply, null, 2) : text.asText(reply, linesOf),
    );
  return {
    ask,
    print,
    show: async (linesOf, call, request) => print(await ask(call, request), linesOf),
    download: async (call, request) => printBody(await send(call, request)),
  };
}

function addKeyCommands(operator, { show }) {
  const keys = operator.command('keys').description("manage the keys of the park's systems");
  keys
    .command('list')
    .description('list the keys')
    .action(() => show(text.keyLine, 'GET /keys'));
  keys
    .command('create <scope> <name>')
    .description('create a key for gate, queue, waits, camera, payments or support')
    .action((scope, name) => show(text.newKeyLines, 'POST /keys', { body: { scope, name } }));
  keys
    .command('revoke <id>')
    .description('revoke a key at once')
    .action((id) => show(text.keyLine, `DELETE /keys/${part(id)}`));
}

function addSupportCommands(operator, { show, download }) {
  operator
    .command('find <text>')
    .description('find orders by reference, email address, ticket code or charge id')
    .action((q) => show(text.orderLines, 'GET /orders', { query: { q } }));
  operator
    .command('refund <order>')
    .description('refund an order, named by its reference or id')
    .option('--ticket <ids...>', 'refund only these tickets')
    .action((order, { ticket }) =>
      show(text.orderLines, `POST /orders/${part(order)}/refund`, { body: { ticketIds: ticket } }),
    );
  operator
    .command('reissue <ticket>')
    .description('replace the codes of a ticket, named by its id or either code')
    .action((ticket) => show(text.ticketLine, `POST /tickets/${part(ticket)}/reissue`));
  operator
    .command('refunds-due')
    .description('list the charges that bought nothing')
    .action(() => show(text.chargeLine, 'GET /refunds-due'));
  operator
    .command('refund-charge <chargeId>')
    .description('record that such a charge was returned')
    .action((id) => show(text.chargeLine, `POST /charges/${part(id)}/refund`));
  operator
    .command('reset-code <email>')
    .description("make a one-time code that resets a guest's password")
    .action((email) => show(text.resetCodeLine, 'POST /reset-codes', { body: { email } }));
  operator
    .command('sales')
    .description('print sales and refunds as CSV')
    .option('--from <date>', 'the first day')
    .option('--to <date>', 'the last day')
    .action((query) => download('GET /sales.csv', { query }));
  operator
    .command('audit')
    .description('print the audit log, newest first')
    .option('--subject <id>', 'only this order, account or key')
    .option('--before <id>', 'continue after this entry')
    .option('--limit <count>', 'how many entries')
    .action((query) => show(text.auditLine, 'GET /audit', { query }));
}

async function scansIn(file) {
  try {
    const scans = JSON.parse(await readFile(file));
    if (!Array.isArray(scans)) throw new Error('it is not a JSON list');
    return scans;
  } catch (error) {
    throw new SetupError(`Cannot read scans from ${file}: ${error.message}`);
  }
}

function addGateCommands(operator, { ask, print, show, download }) {
  operator
    .command('scan <code>')
    .description('admit a ticket by its QR payload or typed code')
    .requiredOption('--gate <name>', 'where the guest is coming in')
    .action(async (qrPayload, { gate }) => {
      const scan = await ask('POST /scans', { body: { qrPayload, gate, scanId: randomUUID() } });
      print(scan, text.scanLine);
      if (scan.result !== 'admitted') process.exitCode = 2;
    });
  operator
    .command('gate-pack')
    .description('print the public keys and revocation list, for "verify"')
    .action(() => download('GET /gate-pack'));
  operator
    .command('upload-scans <file>')
    .description('record a JSON list of the entries that a gate allowed while offline')
    .action(async (file) => {
      const all = await scansIn(file);
      const results = [];
      for (let start = 0; start < all.length; start += SCANS_IN_A_BATCH) {
        const scans = all.slice(start, start + SCANS_IN_A_BATCH);
        results.push(...(await ask('POST /scans/batch', { body: { scans } })));
      }
      print(results, text.scanLine);
    });
  operator
    .command('incidents')
    .description('list double entries, and other offline entries that should have been refused')
    .option('--date <date>', 'the operating day; today by default')
    .action((query) => show(text.incidentLine, 'GET /gate-incidents', { query }));
}

const slotLine = ({ id, start, end, capacity }) => `${id}  ${start} to ${end}  ${capacity} places`;

function addQueueCommands(operator, { ask, print, show }) {
  operator
    .command('add-slot <placeId> <start> <end> <capacity>')
    .description("add a slot to a ride's virtual queue, between two ISO 8601 instants")
    .action((placeId, start, end, capacity) =>
      show(slotLine, 'POST /slots', { body: { placeId, start, end, capacity: Number(capacity) } }),
    );
  operator
    .command('ride-scan <code>')
    .description('redeem a reservation by the QR payload or typed code of a ticket')
    .requiredOption('--place <id>', 'the ride')
    .action(async (qrPayload, { place: placeId }) => {
      const body = { qrPayload, placeId, scanId: randomUUID() };
      const scan = await ask('POST /ride-scans', { body });
      print(scan, ({ result, start }) =>
        result === 'tooEarly' ? `tooEarly  from ${start}` : result,
      );
      if (scan.result !== 'redeemed') process.exitCode = 2;
    });
}

export default (program) => {
  const local = `http://127.0.0.1:${process.env.PORT || 4000}`;
  const operator = program
    .command('operator')
    .description('run staff commands on a server, with the key in OPERATOR_KEY')
    .addOption(new Option('--url <address>', "the server's address").env('API_URL').default(local))
    .option('--json', "print the server's reply as JSON");
  const client = clientOf(operator);
  const families = [addSupportCommands, addGateCommands, addQueueCommands, addKeyCommands];
  for (const add of families) add(operator, client);
};
