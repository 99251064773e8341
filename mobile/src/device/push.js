/**
 * How news reaches this phone. A park plugs its push provider in here (see docs/notifications.md).
 *
 * `registerForPush()` resolves to this device's token, or to null when it has none. It never asks
 * for permission. `onNotification(listener)` reports each `{id, title, body, path}` that arrives
 * while the app runs, until the returned function is called.
 */
export { onNotification, registerForPush } from './localPush';
