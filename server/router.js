import compression from 'compression';
import express from 'express';

import { HttpError } from './lib/errors.js';
import { Snapshot } from './lib/snapshot.js';
import { uploadReader } from './lib/uploads.js';
import { guardsFor } from './middleware/access.js';

const compress = compression();

function validated(schema, value) {
  if (!schema) return undefined;
  const { data, error } = schema.safeParse(value);
  if (!error) return data;
  const [{ path, message }] = error.issues;
  const field = path.join('.');
  throw new HttpError(400, 'invalid', field ? `${field}: ${message}` : message, { field });
}

const replyTo = (route, req, res, file) =>
  route.handle({
    ...req.caller,
    params: req.params,
    query: validated(route.query, req.query),
    headers: validated(route.headers, req.headers),
    body: validated(route.body, req.body ?? {}),
    file,
    req,
    res,
  });

function send(reply, route, req, res) {
  if (res.headersSent) return;
  if (reply instanceof Snapshot) reply.send(req, res);
  else if (reply === undefined) res.status(204).end();
  else {
    res.status(route.status ?? 200).set('Cache-Control', 'no-store');
    compress(req, res, () => res.json(reply));
  }
}

function handlerFor(route) {
  const withUpload = route.upload && uploadReader(route.upload);
  return async (req, res) => {
    const handle = (file) => replyTo(route, req, res, file);
    send(await (withUpload ? withUpload(req, res, handle) : handle()), route, req, res);
  };
}

/**
 * Turns route tables into an Express router. A route is:
 *
 * - `call`, such as `POST /orders/:id/payment`, and a one-line `summary`;
 * - `access`: `public`, `guest`, or a list of operator scopes;
 * - optional zod schemas for `body`, `query` and `headers`; `bodyLimit`; the success `status`;
 * - for a multipart form, `upload: {field, maxBytes}`. Its text fields are the `body`, and `file` is
 *   the path of the upload until `handle` ends;
 * - optional middleware in `before`, which runs once the caller is known;
 * - `handle({userId, sessionId, operator, params, query, headers, body, file, req, res})`, which
 *   returns JSON, a Snapshot, or nothing for a 204, or finishes `res` itself.
 */
export function buildRouter(routes) {
  const router = express.Router();
  for (const route of routes) {
    const [method, path] = route.call.split(' ');
    router[method.toLowerCase()](
      path,
      ...guardsFor(route.access),
      ...(route.before ?? []),
      ...(route.body && !route.upload ? [express.json({ limit: route.bodyLimit ?? '64kb' })] : []),
      handlerFor(route),
    );
  }
  return router;
}
