/**
 * The state behind the mocked native modules. It lives on `globalThis`, so it outlasts a relaunch of
 * the app as a real phone's does.
 */
export const phone = (globalThis.phone ??= {
  storage: new Map(),
  keychain: new Map(),
  networkListeners: new Set(),
  /** Tests put functions here to slow or break a call: `read`, `write`, `readKeychain`. */
  faults: {},
});

export function wipePhone() {
  phone.storage.clear();
  phone.keychain.clear();
  phone.faults = {};
}
