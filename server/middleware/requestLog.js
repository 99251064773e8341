import { log } from '../lib/log.js';

/** Logs the route's pattern, never its address, which can hold a position, an email or a token. */
export function requestLog(req, res, next) {
  const started = performance.now();
  res.once('finish', () => {
    const level = req.method === 'GET' && res.statusCode < 400 ? 'debug' : 'info';
    const ms = Math.round(performance.now() - started);
    log[level](
      { method: req.method, route: req.route?.path, status: res.statusCode, ms },
      'request',
    );
  });
  next();
}
