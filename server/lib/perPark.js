import { runtime } from './runtime.js';

/** Returns a function that gives `build(park)` for the running park, building it only once. */
export function perPark(build) {
  const built = new WeakMap();
  return () => {
    const { park } = runtime;
    if (!built.has(park)) built.set(park, build(park));
    return built.get(park);
  };
}
