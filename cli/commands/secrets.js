import { SetupError } from '../../server/lib/errors.js';
import {
  generateServerSecrets,
  generateTicketKey,
  parseTicketKeys,
} from '../../server/lib/signingKeys.js';

const LAST_KEY_ID = 255;

/** The new key goes last, where it is published to the gates but signs nothing yet. */
function withNewKey(keys = '') {
  let ids;
  try {
    ids = parseTicketKeys(keys).map(({ id }) => id);
  } catch (error) {
    throw new SetupError(`Set TICKET_KEYS to the keys that are in use: ${error.message}`);
  }
  const id = (Math.max(...ids) % LAST_KEY_ID) + 1;
  if (ids.includes(id)) throw new SetupError(`Remove key ${id}, so that its id can be used again.`);
  return `${keys},${generateTicketKey(id)}`;
}

function secrets({ addTicketKey }) {
  const settings = addTicketKey
    ? { TICKET_KEYS: withNewKey(process.env.TICKET_KEYS) }
    : generateServerSecrets();
  for (const [name, value] of Object.entries(settings)) console.log(`${name}=${value}`);
  if (!addTicketKey) console.error('`serve` also needs MONGO_URL and PAYMENT_PUBLIC_KEY.');
}

export default (program) =>
  program
    .command('secrets')
    .description('print new production secrets, as lines for .env')
    .option('--add-ticket-key', 'print TICKET_KEYS with a new key at the end, to start a rotation')
    .action(secrets);
