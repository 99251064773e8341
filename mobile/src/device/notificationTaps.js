import { toastNotification } from '../utils/toast';

const listeners = new Set();

export const reportTap = (path) => listeners.forEach((listener) => listener(path));

export function listenForTaps(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Shows a notification inside the app, for when the system will not. */
export const showInApp = (notification) =>
  toastNotification(notification, () => reportTap(notification.path));
