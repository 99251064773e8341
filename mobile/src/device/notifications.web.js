// A page can notify only while it is open: inside the app, or through the browser when hidden.
import { isInForeground } from './foreground';
import { reportTap, showInApp } from './notificationTaps';

export { listenForTaps as onNotificationTap } from './notificationTaps';

const known = new Map();

export async function readPermission() {
  // A browser with no notifications of its own has nothing to refuse.
  const permission = globalThis.Notification?.permission ?? 'granted';
  return permission === 'default' ? 'unasked' : permission;
}

export async function askPermission() {
  await globalThis.Notification?.requestPermission();
}

function showInBrowser({ id, title, body, path }) {
  if (isInForeground() || globalThis.Notification?.permission !== 'granted') return null;
  try {
    const popup = new Notification(title, { body, tag: id });
    popup.onclick = () => {
      window.focus();
      popup.close();
      reportTap(path);
    };
    return popup;
  } catch {
    // Browsers on phones have the constructor, but refuse it.
    return null;
  }
}

export async function withdraw(id) {
  clearTimeout(known.get(id)?.timer);
  known.get(id)?.popup?.close();
  known.delete(id);
}

export async function notify(notification) {
  const { id, at = 0 } = notification;
  const entry = { id, at, shown: false };
  function show() {
    Object.assign(entry, { shown: true, popup: showInBrowser(notification) });
    if (!entry.popup) showInApp(notification);
  }
  withdraw(id);
  entry.timer = setTimeout(show, Math.max(0, at - Date.now()));
  known.set(id, entry);
}

export const listNotifications = async () => [...known.values()];
