import { useLinkTo } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { MINUTE_MS } from '../../../../core/dates';
import { notify, onNotificationTap } from '../../device/notifications';
import { onNotification, registerForPush } from '../../device/push';
import { useInForeground } from '../../hooks/useIsActive';
import { useOffline } from '../../hooks/useOffline';
import { useKeptFresh } from '../../hooks/useResource';
import { newsResource } from '../../stores/guide';
import { refreshPermission } from '../../stores/notificationPermission';
import { reservationsResource } from '../../stores/queue';
import { askOnBooking, keepReminders } from '../../stores/reminders';
import { updateProfile, useSession } from '../../stores/session';
import { ticketsResource } from '../../stores/tickets';

// Nothing here is worth an error on the guest's screen, and each step is tried again later.
const ignore = () => {};

function openSafely(linkTo, path) {
  try {
    linkTo(path);
  } catch {
    // A provider's message can name a screen that this version lacks. The app is open, at least.
  }
}

/** Sent whatever the toggles say, since that takes the token from this phone's earlier account. */
async function sendPushToken() {
  const pushToken = await registerForPush();
  if (pushToken !== useSession.getState().user.pushToken) await updateProfile({ pushToken });
}

function showNews(message) {
  newsResource.refresh();
  notify({ ...message, channel: 'news' }).catch(ignore);
}

function SignedInUpkeep() {
  const wantsNews = useSession((state) => state.user?.notifyNews);
  const wantsReminders = useSession((state) => state.user?.notifyVq);
  const storedToken = useSession((state) => state.user?.pushToken);
  const inForeground = useInForeground();
  const offline = useOffline();

  useKeptFresh(reservationsResource, inForeground && wantsReminders, 5 * MINUTE_MS);
  useEffect(() => askOnBooking(), []);
  useEffect(
    () => (wantsNews && !offline ? onNotification(showNews) : undefined),
    [wantsNews, offline],
  );

  useEffect(() => {
    if (inForeground && !offline) sendPushToken().catch(ignore);
  }, [inForeground, offline, storedToken]);

  return null;
}

function Upkeep() {
  const token = useSession((state) => state.token);
  const inForeground = useInForeground();
  const linkTo = useLinkTo();

  useEffect(() => keepReminders(), []);
  useEffect(() => onNotificationTap((path) => openSafely(linkTo, path)), [linkTo]);

  useEffect(() => {
    if (inForeground) refreshPermission();
  }, [inForeground]);

  return token && <SignedInUpkeep key={token} />;
}

/** Runs notifications behind every screen. It waits until the saved tickets have been drawn. */
export function NotificationUpkeep() {
  const [started, setStarted] = useState(false);

  useEffect(() => {
    ticketsResource.restore().then(() => setTimeout(setStarted, 0, true));
  }, []);

  return started && <Upkeep />;
}
