const AFTER_FIRST_SCREEN_MS = 1000;

/** Has the service worker save the app and the park's files, once the first screen has loaded. */
export function keepOfflineCopy() {
  if (__DEV__) return;
  setTimeout(() => {
    navigator.serviceWorker?.register('/sw.js').catch(() => {});
    navigator.storage?.persist?.().catch(() => {});
  }, AFTER_FIRST_SCREEN_MS);
}
