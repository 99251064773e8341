import { http } from './http';

// A guest is standing still while this runs, and the phone can work the walk out itself.
const PATIENCE_MS = 5000;

/** A place by its id, or a position as `lat,lng`. */
const routeEnd = ({ id, lat, lng }) => id ?? `${lat.toFixed(6)},${lng.toFixed(6)}`;

export const getRoute = (from, to, stepFree) =>
  http.getPublic('/route', {
    params: { from: routeEnd(from), to: routeEnd(to), stepFree },
    timeoutMs: PATIENCE_MS,
  });
