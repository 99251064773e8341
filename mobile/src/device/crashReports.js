let sentry;

/** Without a DSN the SDK is never loaded, so nothing is collected or sent. */
export function startCrashReports() {
  if (!process.env.EXPO_PUBLIC_SENTRY_DSN) return;
  // Not import(), which would miss a crash in the rest of the launch.
  sentry = require('./sentry');
  sentry.start(process.env.EXPO_PUBLIC_SENTRY_DSN);
}

/** Reports an error that the app caught. `where` is `{screen, componentStack}`. */
export const reportCrash = (error, where) => sentry?.report(error, where);
