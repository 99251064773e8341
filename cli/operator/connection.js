import { pipeline } from 'node:stream/promises';

import { SetupError } from '../../server/lib/errors.js';

async function refusalFrom(response) {
  const { message } = await response.json().catch(() => ({}));
  return new SetupError(message ?? `The server answered ${response.status}.`);
}

/** Makes one `/api/operator` call, such as `GET /keys`, and resolves to its successful response. */
export async function callServer(url, call, { query = {}, body } = {}) {
  const key = process.env.OPERATOR_KEY;
  if (!key) throw new SetupError('Set OPERATOR_KEY to a key whose scope allows this command.');
  const [method, path] = call.split(' ');
  const search = new URLSearchParams(
    Object.entries(query).filter(([, value]) => value !== undefined),
  );
  const address = `${url.replace(/\/*(api\/*)?$/, '')}/api/operator${path}?${search}`;
  const response = await fetch(address, {
    method,
    headers: { Authorization: `Bearer ${key}`, 'Content-Type': 'application/json' },
    body: body && JSON.stringify(body),
    redirect: 'error',
  }).catch((error) => {
    throw new SetupError(`Cannot reach ${url} (${error.cause?.message ?? 'bad key or address'}).`);
  });
  if (!response.ok) throw await refusalFrom(response);
  return response;
}

/** Prints a reply as it arrives. A reader that has had enough, such as `head`, is no failure. */
export const printBody = ({ body }) =>
  pipeline(body, process.stdout).catch((error) => {
    if (error.code === 'EPIPE') return;
    throw new SetupError(`The output is incomplete (${error.message}). Run the command again.`);
  });
