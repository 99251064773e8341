import { listNotifications, notify, withdraw } from '../device/notifications';
import { askToNotify, useNotificationPermission } from './notificationPermission';
import { parkResource, parkTimeOf } from './park';
import { reservationsResource } from './queue';
import { useSession } from './session';

const PREFIX = 'return-window/';
// Each reading of the server's clock differs a little, which is no reason to move a reminder.
const DRIFT_MS = 5000;

const dataOf = (resource) => resource.store.getState().data;
const booked = () => dataOf(reservationsResource)?.filter(({ status }) => status === 'booked');

function wantsReminders() {
  const { token, user } = useSession.getState();
  return token !== null && user.notifyVq;
}

function reminderFor({ id, placeName, start, end }, park) {
  return {
    id: PREFIX + id,
    channel: 'queue',
    title: `Time to ride ${placeName}`,
    body: `Your return window is open until ${parkTimeOf(park).local(end).time}.`,
    path: '/reservations',
    at: Date.parse(start) - park.clockOffsetMs,
  };
}

/** The reminders that should exist, or null while the phone cannot tell. */
async function wantedReminders() {
  if (!useSession.getState().known) return null;
  if (!wantsReminders()) return [];
  await Promise.all([reservationsResource.restore(), parkResource.restore()]);
  const park = dataOf(parkResource);
  if (!booked() || park?.clockOffsetMs === undefined) return null;
  return booked()
    .filter(({ end }) => Date.parse(end) > Date.now() + park.clockOffsetMs)
    .map((reservation) => reminderFor(reservation, park));
}

/** One that is past and not waiting has had its moment, or was booked inside its window. */
function needsScheduling({ at }, existing) {
  if (!existing) return at > Date.now();
  // Android's alarms and a sleeping browser's timers can both run late.
  const overdue = at < Date.now() - DRIFT_MS;
  return !existing.shown && (overdue || Math.abs(existing.at - at) > DRIFT_MS);
}

async function matchReminders() {
  const wanted = await wantedReminders();
  if (!wanted) return;
  const existing = (await listNotifications()).filter(({ id }) => id.startsWith(PREFIX));
  for (const { id } of existing) {
    if (!wanted.some((reminder) => reminder.id === id)) await withdraw(id);
  }
  for (const reminder of wanted) {
    const twin = existing.find(({ id }) => id === reminder.id);
    if (!needsScheduling(reminder, twin)) continue;
    if (twin) await withdraw(twin.id);
    await notify(reminder);
  }
}

let lastMatch = Promise.resolve();

/** One at a time, so that a slow schedule cannot land after the withdrawal that follows it. */
function matchSoon() {
  lastMatch = lastMatch.then(matchReminders).catch(() => {});
}

const onNewData = ({ store }, listener) =>
  store.subscribe((next, last) => next.data !== last.data && listener());

/** Keeps one notification for each booked return window, until the returned function is called. */
export function keepReminders() {
  const stops = [
    useSession.subscribe(matchSoon),
    useNotificationPermission.subscribe(matchSoon),
    onNewData(reservationsResource, matchSoon),
    onNewData(parkResource, matchSoon),
  ];
  matchSoon();
  return () => stops.forEach((stop) => stop());
}

/**
 * Asks for permission when a booking appears, which is when a reminder makes sense to the guest.
 * Those that the first fetch brings are not new, so the question never comes at launch or sign-in.
 */
export function askOnBooking() {
  const bookedIds = () => booked()?.map(({ id }) => id) ?? [];
  let earlier = null;
  reservationsResource.refresh().then(() => (earlier = bookedIds()));
  return onNewData(reservationsResource, () => {
    if (!earlier) return;
    if (wantsReminders() && bookedIds().some((id) => !earlier.includes(id))) askToNotify();
    earlier = bookedIds();
  });
}
