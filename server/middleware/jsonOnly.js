import { HttpError } from '../lib/errors.js';

/** For a route where no body means "all of it": a body of another type must not read as none. */
export function jsonOnly(req, res, next) {
  if (req.is('json') === false && req.headers['content-length'] !== '0') {
    throw new HttpError(415, 'notJson', 'Send the body as application/json.');
  }
  next();
}
