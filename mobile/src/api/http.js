import { create } from 'axios';

import { apiAddress } from '../device/apiAddress';

const TIMEOUT_MS = 15_000;

/** Every failed call. `status` is 0, and `code` is `offline`, when our server did not answer. */
export class ApiError extends Error {
  constructor(status, { code, message, ...details }) {
    super(message);
    Object.assign(this, { status, code, details });
  }
}

const UNREACHABLE = { code: 'offline', message: 'We cannot reach the park. Check your signal.' };
const SERVER_FAULT = { code: 'serverError', message: 'Something went wrong. Try again.' };

const client = create({ validateStatus: null });

/** Filled in by the stores, which this layer may not import. */
export const httpHooks = { token: async () => null, onTokenRefused() {}, onReachable() {} };

/** axios's own timeout can fail to fire on a phone, so this one does not rely on the request. */
async function sendWithin(timeoutMs, config) {
  const controller = new AbortController();
  let timer;
  const deadline = new Promise((resolve) => {
    timer = setTimeout(resolve, timeoutMs, null);
  });
  const sent = client.request({ ...config, signal: controller.signal }).catch(() => null);
  const reply = await Promise.race([sent, deadline]);
  clearTimeout(timer);
  if (!reply) controller.abort();
  return reply;
}

/** A Wi-Fi login page answers too, but never with our JSON. */
function isFromOurServer({ status, data }) {
  if (status >= 400) return typeof data?.code === 'string' && typeof data.message === 'string';
  return status === 204 || (typeof data === 'object' && data !== null);
}

const bearer = (token) => token && { Authorization: `Bearer ${token}` };

async function request(method, url, { timeoutMs = TIMEOUT_MS, signed = true, ...config } = {}) {
  const token = signed ? await httpHooks.token() : null;
  const headers = { ...bearer(token), ...config.headers };
  const reply = await sendWithin(timeoutMs, {
    ...config,
    baseURL: apiAddress(),
    method,
    url,
    headers,
  });

  const ours = reply !== null && isFromOurServer(reply);
  const proxyFault = !ours && reply?.status >= 500 && reply.status !== 511;
  httpHooks.onReachable(ours || proxyFault);
  if (proxyFault) throw new ApiError(reply.status, SERVER_FAULT);
  if (!ours) throw new ApiError(0, UNREACHABLE);
  if (reply.status === 401 && token) httpHooks.onTokenRefused(token);
  if (reply.status >= 400) throw new ApiError(reply.status, reply.data);
  return reply.data;
}

/** `{uri, headers}` for one of the guest's files, from its path on the server, `/api/…`. */
export const signedAddress = async (path) => ({
  uri: apiAddress().replace(/\/api$/, '') + path,
  headers: { ...bearer(await httpHooks.token()) },
});

/** Resolves to the reply's JSON. Options are axios's, plus `timeoutMs` and `signed: false`. */
export const http = {
  get: (url, options) => request('get', url, options),
  getPublic: (url, options) => request('get', url, { ...options, signed: false }),
  delete: (url, options) => request('delete', url, options),
  post: (url, data, options) => request('post', url, { ...options, data }),
  put: (url, data, options) => request('put', url, { ...options, data }),
  patch: (url, data, options) => request('patch', url, { ...options, data }),
};
