import { captureException, init } from '@sentry/react-native';

import { privateReport } from '../utils/privateReport';

// The native SDKs get these options too. What they send by themselves never passes `beforeSend`, so
// their crash handlers are off, and they serve to hold reports until there is signal.
const PRIVATE = {
  sendDefaultPii: false,
  attachScreenshot: false,
  attachViewHierarchy: false,
  maxBreadcrumbs: 0,
  enableAutoBreadcrumbTracking: false,
  enableNetworkBreadcrumbs: false,
  enableNetworkTracking: false,
  enableCaptureFailedRequests: false,
  enableAutoPerformanceTracing: false,
  enableAutoSessionTracking: false,
  enableNativeCrashHandling: false,
  enableNdk: false,
};

export const start = (dsn) => init({ ...PRIVATE, dsn, beforeSend: privateReport });

export const report = (error, { screen, componentStack }) =>
  captureException(error, { tags: { screen }, contexts: { react: { componentStack } } });
