import { phone } from './phone';

/** The system's side of notifications. It outlasts a relaunch, and goes when the phone is wiped. */
export const centre = () =>
  (phone.faults.notificationCentre ??= {
    /** `unasked`, `granted` or `denied`; `answer` is what the guest will say when asked. */
    permission: 'unasked',
    answer: 'granted',
    questions: 0,
    waiting: new Map(),
    shown: new Map(),
    channels: new Set(),
    tapListeners: new Set(),
    lastTap: null,
  });

/** Taps a notification, whether or not the app is running. */
export function tap(request) {
  centre().lastTap = { notification: { request } };
  for (const listener of centre().tapListeners) listener(centre().lastTap);
}

/** Android reports a phone that was never asked as it reports one that refused once. */
function permissions() {
  const { permission } = centre();
  const android = require('react-native').Platform.OS === 'android';
  return { granted: permission === 'granted', canAskAgain: android || permission !== 'denied' };
}

export const expoNotifications = {
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler() {},
  async setNotificationChannelAsync(id) {
    await phone.faults.startNotifications?.();
    centre().channels.add(id);
  },
  getPermissionsAsync: async () => permissions(),
  async requestPermissionsAsync() {
    centre().questions += 1;
    centre().permission = centre().answer;
    return permissions();
  },
  async scheduleNotificationAsync(request) {
    centre()[request.trigger.date ? 'waiting' : 'shown'].set(request.identifier, request);
  },
  getAllScheduledNotificationsAsync: async () => [...centre().waiting.values()],
  getPresentedNotificationsAsync: async () =>
    [...centre().shown.values()].map((request) => ({ request })),
  cancelScheduledNotificationAsync: async (id) => centre().waiting.delete(id),
  dismissNotificationAsync: async (id) => centre().shown.delete(id),
  addNotificationResponseReceivedListener(listener) {
    const { tapListeners } = centre();
    tapListeners.add(listener);
    return { remove: () => tapListeners.delete(listener) };
  },
  getLastNotificationResponse: () => centre().lastTap,
  clearLastNotificationResponse() {
    centre().lastTap = null;
  },
};
