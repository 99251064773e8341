/**
 * The state behind the mocked native modules. It lives on `globalThis`, so it outlasts a relaunch of
 * the app as a real phone's does.
 */
export const phone = (globalThis.phone ??= {
  storage: new Map(),
  keychain: new Map(),
  networkListeners: new Set(),
  /** A notch and a home bar. */
  window: {
    frame: { x: 0, y: 0, width: 390, height: 844 },
    insets: { top: 59, bottom: 34, left: 0, right: 0 },
  },
  /** Tests put functions here to slow or break a call: `read`, `write`, `readKeychain`. */
  faults: {},
});

export function wipePhone() {
  phone.storage.clear();
  phone.keychain.clear();
  phone.faults = {};
}
