let started;

async function load() {
  // A build with no DSN drops this branch, and the SDK with it.
  if (process.env.EXPO_PUBLIC_SENTRY_DSN) {
    const sentry = await import('./sentry');
    sentry.start(process.env.EXPO_PUBLIC_SENTRY_DSN);
    return sentry;
  }
  return null;
}

/** The SDK is large, so it loads behind the first screen. */
export function startCrashReports() {
  started = load().catch((error) => console.warn('Crash reports are off.', error));
}

/** Reports an error that the app caught. `where` is `{screen, componentStack}`. */
export const reportCrash = (error, where) =>
  started?.then((sentry) => sentry?.report(error, where));
