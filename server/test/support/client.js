import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

import supertest from 'supertest';

export const OPERATOR_KEY = 'operator-key-for-tests-0123456789';
export const PASSWORD = 'correct horse';

/** Supertest calls under `/api`, with a bearer token when there is one. */
export function callerAt(url, token) {
  const call = (method) => (path, body) => {
    const request = supertest(url)[method](`/api${path}`);
    if (token) request.set('Authorization', `Bearer ${token}`);
    return body === undefined ? request : request.send(body);
  };
  const methods = ['get', 'post', 'put', 'patch', 'delete'];
  return Object.fromEntries(methods.map((method) => [method, call(method)]));
}

/** The callers of one running server. */
export function clientsOf(url) {
  const visitor = callerAt(url);
  const operator = callerAt(url, OPERATOR_KEY);
  return {
    url,
    visitor,
    operator,
    /** Registers a guest, and resolves to their caller with `token`, `user`, `email`, `password`. */
    async newGuest({ displayName = 'Test Guest', email = `${randomUUID()}@example.com` } = {}) {
      const reply = await visitor.post('/auth/register', {
        email,
        password: PASSWORD,
        displayName,
      });
      assert.equal(reply.status, 201, reply.text);
      return { ...callerAt(url, reply.body.token), ...reply.body, email, password: PASSWORD };
    },
    setClock: (now) => operator.post('/demo/clock', { now }).expect(204),
  };
}
