/**
 * The system's local notifications. One is `{id, channel, title, body, path, at?}`: `path` is the
 * link that a tap opens, and `at` an instant on the phone's own clock.
 */
import { listenForTaps, reportTap, showInApp } from './notificationTaps';
import { readSaved, save } from './storage';

const ASKED_KEY = 'notifications-asked';
// iOS drops the milliseconds of a date, and refuses one that is then past.
const SOONEST_MS = 2000;

async function start() {
  const system = await import('expo-notifications');
  system.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner for a silent one.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  const { HIGH, DEFAULT } = system.AndroidImportance;
  await Promise.all([
    system.setNotificationChannelAsync('queue', { name: 'Return windows', importance: HIGH }),
    system.setNotificationChannelAsync('news', { name: 'News and offers', importance: DEFAULT }),
  ]);
  return system;
}

let started;
/** The library is loaded on first use, so that it is no part of the app's start. */
const library = () => (started ??= start());

/** `granted`, `denied` or `unasked`. */
export async function readPermission() {
  const { granted, canAskAgain } = await (await library()).getPermissionsAsync();
  if (granted) return 'granted';
  // Android says "denied, may ask again" both before the first question and after one refusal.
  return canAskAgain && !(await readSaved(ASKED_KEY)) ? 'unasked' : 'denied';
}

export async function askPermission() {
  const { granted } = await (await library()).requestPermissionsAsync();
  // After a yes there is nothing to remember: Android can take it back from an unused app.
  if (!granted) await save(ASKED_KEY, true);
}

/** Shows a notification at `at`, or now. */
export async function notify(notification) {
  const { id, channel: channelId, title, body, path, at = 0 } = notification;
  const system = await library();
  const later = at > Date.now() + SOONEST_MS;
  if ((await readPermission()) !== 'granted') return later ? undefined : showInApp(notification);
  const date = later && { type: system.SchedulableTriggerInputTypes.DATE, date: at };
  await system.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { path, at } },
    trigger: { channelId, ...date },
  });
}

/** `{id, at, shown}` for each notification that is waiting or on show. */
export async function listNotifications() {
  const system = await library();
  const entry = ({ identifier, content }, shown) => ({
    id: identifier,
    at: content.data?.at,
    shown,
  });
  const waiting = await system.getAllScheduledNotificationsAsync();
  const presented = await system.getPresentedNotificationsAsync();
  return [
    ...waiting.map((request) => entry(request, false)),
    ...presented.map(({ request }) => entry(request, true)),
  ];
}

export async function withdraw(id) {
  const system = await library();
  await system.cancelScheduledNotificationAsync(id);
  await system.dismissNotificationAsync(id);
}

async function watchSystemTaps() {
  const system = await library();
  function take(response) {
    if (!response) return;
    system.clearLastNotificationResponse();
    reportTap(response.notification.request.content.data?.path);
  }
  const subscription = system.addNotificationResponseReceivedListener(take);
  take(system.getLastNotificationResponse());
  return subscription;
}

/** Reports the `path` of each tapped notification, including the one that started the app. */
export function onNotificationTap(listener) {
  const stop = listenForTaps(listener);
  const watching = watchSystemTaps().catch(() => null);
  return () => {
    stop();
    watching.then((subscription) => subscription?.remove());
  };
}
