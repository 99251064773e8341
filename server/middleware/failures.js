import { isDatabaseAway } from '../database.js';
import { HttpError } from '../lib/errors.js';
import { log } from '../lib/log.js';

const BODY_FAULTS = {
  'entity.parse.failed': ['malformedJson', 'The body is not valid JSON.'],
  'entity.too.large': ['tooLarge', 'The body is too large.'],
};

function refusalFor(error) {
  if (error instanceof HttpError) return error;
  if (error.status >= 400 && error.status < 500) {
    const [code, message] = BODY_FAULTS[error.type] ?? ['badRequest', 'The request is malformed.'];
    return new HttpError(error.status, code, message);
  }
  if (isDatabaseAway(error)) {
    return new HttpError(503, 'unavailable', 'The park cannot answer just now. Try again soon.');
  }
  return null;
}

export function unknownRoute() {
  throw new HttpError(404, 'notFound', 'There is no such call.');
}

export function replyWithError(error, req, res, next) {
  if (res.headersSent) return next(error);
  const refusal = refusalFor(error);
  if (refusal) {
    const { status, code, message, details } = refusal;
    return res.status(status).json({ code, message, ...details });
  }
  // Only the stack is logged: a driver's error object can carry the documents that it was writing.
  log.error({ method: req.method, route: req.route?.path, stack: error.stack }, 'request failed');
  return res.status(500).json({ code: 'serverError', message: 'Something went wrong. Try again.' });
}
