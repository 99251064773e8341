import { launchApp } from './support/app';
import { centre, tap } from './support/notificationCentre';
import { phone } from './support/phone';
import { withServer } from './support/server';
import { isOnPhone, issueTickets, shownPayload } from './support/tickets';

const NOW = '2027-07-10T10:00:00Z';
const MINUTE_MS = 60_000;
const server = withServer();
beforeEach(() => setClock(NOW));

const setClock = (now) => server.operator.post('/demo/clock', { now });
const waiting = () => [...centre().waiting.values()];
const shown = () => [...centre().shown.values()];
const queue = () => require('../src/stores/queue');

async function guestWithTicket() {
  const guest = await server.newGuest();
  const [ticket] = await issueTickets(guest, ['Maya']);
  const slots = await server.visitor.get('/slots?placeId=pyroclast');
  const slot = slots.find(({ start }) => Date.parse(start) >= Date.parse(NOW) + 60 * MINUTE_MS);
  return { guest, ticket, slot, booking: { slotId: slot.id, ticketIds: [ticket.id] } };
}

/** The app at Me, on a phone that allows notifications, once a booking's reminder is set. */
async function withReminder() {
  centre().permission = 'granted';
  const party = await guestWithTicket();
  const reservation = await party.guest.post('/reservations', party.booking);
  const app = await launchApp({ path: '/me', guest: party.guest });
  const expectWaiting = (count) => app.waitFor(() => expect(waiting()).toHaveLength(count));
  await expectWaiting(1);
  return { ...app, ...party, reservation, expectWaiting };
}

async function comeBack({ setAppState }) {
  await setAppState('background');
  await setAppState('active');
}

test("a reminder is set on the server's clock, and moves when that clock does", async () => {
  const app = await withReminder();
  async function minutesOut() {
    const { now } = await server.visitor.get('/park');
    const due = Date.now() + Date.parse(app.slot.start) - Date.parse(now);
    return Math.abs(waiting()[0].trigger.date - due) / MINUTE_MS;
  }
  expect(await minutesOut()).toBeLessThan(1);
  const [{ content, trigger }] = waiting();
  expect(content.title).toBe('Time to ride Pyroclast');
  expect(content.body).toMatch(/^Your return window is open until 12:\d\d\.$/);
  expect(centre().channels).toContain(trigger.channelId);

  await setClock('2027-07-10T10:40:00Z');
  await require('../src/stores/park').parkResource.reload();
  await app.waitFor(async () => expect(await minutesOut()).toBeLessThan(1));
  expect(waiting()).toHaveLength(1);
});

test('a reminder that is still waiting when its window has opened shows at once', async () => {
  const { slot, waitFor } = await withReminder();
  await setClock(new Date(Date.parse(slot.start) + MINUTE_MS).toISOString());
  await require('../src/stores/park').parkResource.reload();
  await waitFor(() => expect(shown()).toHaveLength(1));
  expect(waiting()).toEqual([]);
});

test('cancelling withdraws the reminder', async () => {
  const { reservation, expectWaiting } = await withReminder();
  await queue().cancelReservation(reservation.id);
  await expectWaiting(0);
});

test('riding clears a reminder that is on show', async () => {
  const app = await withReminder();
  const [request] = waiting();
  centre().waiting.clear();
  centre().shown.set(request.identifier, request);
  await setClock(app.slot.start);
  const scan = { qrPayload: app.ticket.qrPayload, placeId: 'pyroclast', scanId: app.ticket.id };
  expect((await server.operator.post('/operator/ride-scans', scan)).result).toBe('redeemed');
  await comeBack(app);
  await app.waitFor(() => expect(shown()).toEqual([]));
});

test('the toggle withdraws and restores the reminder, and signing out withdraws it', async () => {
  const { press, guest, expectWaiting } = await withReminder();
  await press('Return windows', 'switch');
  await expectWaiting(0);
  expect((await guest.get('/me')).notifyVq).toBe(false);
  await press('Return windows', 'switch');
  await expectWaiting(1);
  await require('../src/stores/session').endSession();
  await expectWaiting(0);
});

test('a tap that starts the app with no signal opens the reservations, once', async () => {
  await withReminder();
  server.setOffline(true);
  const [request] = waiting();
  centre().tapListeners.clear();
  tap(request);
  const { screen } = await launchApp();
  await screen.findByRole('heading', { name: 'My Reservations' });
  expect(centre().lastTap).toBeNull();
  expect(waiting()).toEqual([request]);
});

test('permission is asked for on booking, and not at launch', async () => {
  const { guest, booking } = await guestWithTicket();
  const earlier = await guest.post('/reservations', booking);
  const { screen, waitFor } = await launchApp({ path: '/me', guest });
  await screen.findByRole('button', { name: 'Allow notifications' });
  await waitFor(() => expect([...phone.storage.values()].join()).toContain(earlier.id));
  await queue().cancelReservation(earlier.id);
  expect(centre().questions).toBe(0);

  await queue().bookSlot(booking);
  await waitFor(() => expect(waiting()).toHaveLength(1));
  expect(centre().questions).toBe(1);
});

test('news is opt-in, arrives as a notification, and a tap opens it', async () => {
  const guest = await server.newGuest();
  const { screen, press, waitFor } = await launchApp({ path: '/me', guest });
  await screen.findByRole('switch', { name: 'News and offers', checked: false });
  await press('News and offers', 'switch');
  await press(/^Send test news/);
  await waitFor(() => expect(shown()).toHaveLength(1));
  await waitFor(async () => expect(await guest.get('/notifications')).toEqual([]));

  const [request] = shown();
  tap({ content: { data: { path: '/a/screen/of/a/later/version' } } });
  tap(request);
  await screen.findByRole('heading', { name: request.content.title.replace('Test: ', '') });
});

test('a refusal shows the note on Me until Settings allows them, and is not asked again', async () => {
  centre().answer = 'denied';
  const app = await launchApp({ path: '/me', guest: await server.newGuest() });
  await app.press('News and offers', 'switch');
  await app.screen.findByText(/^Notifications are blocked/);
  await app.screen.findByRole('button', { name: 'Open settings' });
  await app.press(/^Send test news/);
  await app.screen.findByRole('button', { name: /^Test: / });
  await require('../src/stores/notificationPermission').askToNotify();
  expect([centre().questions, shown()]).toEqual([1, []]);

  centre().permission = 'granted';
  await comeBack(app);
  await app.waitFor(() => expect(app.screen.queryByText(/^Notifications are blocked/)).toBeNull());
});

test("after a sign-out with no signal, the next account takes the phone's token", async () => {
  const [first, second] = await Promise.all([server.newGuest(), server.newGuest()]);
  const tokenOf = async (guest) => (await guest.get('/me')).pushToken;
  const app = await launchApp({ guest: first });
  await app.waitFor(async () => expect(await tokenOf(first)).toMatch(/^local-/));
  const token = await tokenOf(first);

  const next = await launchApp({ guest: second });
  await next.waitFor(async () => expect(await tokenOf(second)).toBe(token));
  expect(await tokenOf(first)).toBeNull();
});

test.each([
  ['hangs', () => new Promise(() => {})],
  ['fails', () => Promise.reject(new Error('The system refused.'))],
])('the offline QR code shows when the notification system %s', async (name, fault) => {
  const { ticket, waitFor } = await withReminder();
  await waitFor(() => expect(isOnPhone(ticket)).toBe(true));
  server.setOffline(true);
  phone.faults.startNotifications = jest.fn(fault);
  const app = await launchApp({ path: `/tickets/${ticket.id}` });
  await app.waitFor(() => expect(phone.faults.startNotifications).toHaveBeenCalled());
  expect(await shownPayload(app.screen)).toBe(ticket.qrPayload);
});
