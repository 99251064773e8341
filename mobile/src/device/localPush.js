import { randomUUID } from 'expo-crypto';

import { MINUTE_MS } from '../../../core/dates';
import { deleteFromInbox, getInbox, postTestNews } from '../api/notifications';
import { isInForeground, watchForeground } from './foreground';
import { readSaved, save } from './storage';

const TOKEN_KEY = 'push-token';

const listeners = new Set();
const delivered = new Set();
let registration;

async function readOrMakeToken() {
  const saved = await readSaved(TOKEN_KEY);
  if (saved) return saved;
  const token = `local-${randomUUID()}`;
  await save(TOKEN_KEY, token);
  return token;
}

/** Like a provider's, the token names the phone, and stays the same from one account to the next. */
export const registerForPush = () =>
  (registration ??= readOrMakeToken().finally(() => (registration = null)));

/** A message is confirmed only once it is shown, so a lost reply loses nothing. */
async function collect() {
  for (const message of await getInbox()) {
    if (listeners.size === 0) return;
    if (!delivered.has(message.id)) listeners.forEach((listener) => listener(message));
    delivered.add(message.id);
    await deleteFromInbox(message.id);
  }
}

/** With no provider to wake it, the app asks the server for its messages while it is open. */
export function onNotification(listener) {
  const check = () => isInForeground() && collect().catch(() => {});
  listeners.add(listener);
  const timer = setInterval(check, MINUTE_MS);
  const stopWatching = watchForeground(check);
  check();
  return () => {
    listeners.delete(listener);
    clearInterval(timer);
    stopWatching();
  };
}

/** Has the demo server send this guest a news item now, by the path that real news takes. */
export async function emitTestNews() {
  await postTestNews();
  await collect();
}
