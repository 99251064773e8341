import { fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

import { create } from 'axios';

import { phone } from './phone';

const NOWHERE = 'http://127.0.0.1:0';

function callerAt(url, token) {
  const client = create({
    baseURL: `${url}/api`,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });
  client.interceptors.response.use((reply) => reply.data);
  return client;
}

/** Runs the real demo server for this test file. Its callers resolve to the reply's JSON. */
export function withServer(env = {}) {
  let child;
  const server = {
    async newGuest(displayName = 'Test Guest') {
      const credentials = { email: `${randomUUID()}@example.com`, password: 'correct horse' };
      const session = await server.visitor.post('/auth/register', { ...credentials, displayName });
      return Object.assign(callerAt(server.url, session.token), credentials, session);
    },
    /** Turns airplane mode on or off: calls fail, and the phone says so. */
    setOffline(offline) {
      process.env.EXPO_PUBLIC_API_URL = offline ? NOWHERE : server.url;
      for (const listener of phone.networkListeners) listener({ isConnected: !offline });
    },
  };

  beforeAll(async () => {
    child = fork(`${__dirname}/serverProcess.mjs`, [JSON.stringify(env)], { execArgv: [] });
    const [{ url, operatorKey }] = await once(child, 'message');
    Object.assign(server, { url, visitor: callerAt(url), operator: callerAt(url, operatorKey) });
  });
  beforeEach(() => server.setOffline(false));
  afterAll(async () => {
    child.disconnect();
    await once(child, 'exit');
  });
  return server;
}
