import { countdownText, holdersText } from '../src/utils/queueText';
import { launchApp } from './support/app';
import { withServer } from './support/server';
import { issueTickets } from './support/tickets';

const server = withServer();
const setClock = (time) =>
  server.operator.post('/demo/clock', { now: `2027-07-10T${time}:00+01:00` });
beforeEach(() => setClock('11:00'));

async function guestWith(names) {
  const guest = await server.newGuest();
  const ticketIds = (await issueTickets(guest, names)).map(({ id }) => id);
  return { guest, ticketIds };
}

async function bookNoon(guest, party) {
  const slots = await server.visitor.get('/slots?placeId=pyroclast');
  const { id } = slots.find(({ start }) => start === '2027-07-10T11:00:00.000Z');
  return guest.post('/reservations', { slotId: id, ...party });
}

test('a group is made from Tickets, books a ride, and is then locked', async () => {
  const { guest, ticketIds } = await guestWith(['Ann', 'Ben']);
  const { screen, press, fireEvent } = await launchApp({ path: '/tickets', guest });
  await press(/^Virtual queue/);
  await press(/^Ashwing/);
  await press('New group');
  fireEvent.changeText(await screen.findByLabelText('Group name'), 'Both');
  await press(/Ann/, 'checkbox');
  await press(/Ben/, 'checkbox');
  await press('Save group');
  await press(/Both/, 'radio');
  await press(/^12:00–12:15/, 'radio');
  await press('Confirm 12:00–12:15');
  await screen.findByText('You are in the queue');
  const [{ groupId, ...reservation }] = await guest.get('/reservations');
  expect(reservation).toMatchObject({ placeId: 'ashwing', ticketIds, status: 'booked' });

  const next = await launchApp({ path: `/group/${groupId}` });
  await next.screen.findByText(/only the name can change/);
  expect(next.screen.getByRole('button', { name: 'Delete group', disabled: true })).toBeTruthy();
});

test('leaving a group with unsaved changes asks first', async () => {
  const { guest } = await guestWith(['Ann']);
  const { screen, press, fireEvent } = await launchApp({ path: '/groups', guest });
  await press('New group');
  fireEvent.changeText(await screen.findByLabelText('Group name'), 'Half typed');
  await press('Back');
  await press('Keep editing');
  expect(screen.getByDisplayValue('Half typed')).toBeTruthy();
  await press('Back');
  await press('Discard');
  await screen.findByText('No groups yet');
});

test('a group that is being typed outlasts a refused token', async () => {
  const { guest } = await guestWith(['Ann']);
  const { screen, press, fireEvent } = await launchApp({ path: '/group', guest });
  fireEvent.changeText(await screen.findByLabelText('Group name'), 'Still here');
  await press(/Ann/, 'checkbox');
  await guest.post('/auth/logout');
  await press('Save group');
  await press('Sign in');
  fireEvent.changeText(await screen.findByLabelText('Email'), guest.email);
  fireEvent.changeText(screen.getByLabelText('Password'), guest.password);
  await press('Sign in');
  await press('Save group');
  expect(await screen.findByText('Group saved.')).toBeTruthy();
});

test('after a refused token, the saved reservations show with a way to sign in', async () => {
  const { guest, ticketIds } = await guestWith(['Ann']);
  await bookNoon(guest, { ticketIds });
  await (await launchApp({ path: '/reservations', guest })).screen.findByText('12:00–12:15');
  await guest.post('/auth/logout');
  const { screen } = await launchApp({ path: '/reservations' });
  await screen.findByText('Sign in to book or cancel a ride.');
  expect(screen.getByText('12:00–12:15')).toBeTruthy();
});

test('the party stays chosen for another ride', async () => {
  const { guest } = await guestWith(['Ann', 'Ben']);
  const { screen, press } = await launchApp({ path: '/queue?placeId=ashwing', guest });
  await press(/^Ben/, 'radio');
  await press(/Change ride/);
  await press(/^Pyroclast/);
  expect(await screen.findByRole('radio', { name: /^Ben/, checked: true })).toBeTruthy();
});

test('a booking made on another phone is refused in its own words, not as a full slot', async () => {
  const { guest, ticketIds } = await guestWith(['Ann']);
  const { screen, press } = await launchApp({ path: '/queue?placeId=ashwing', guest });
  await press(/^13:00–13:15/, 'radio');
  await bookNoon(guest, { ticketIds });
  await press('Confirm 13:00–13:15');
  await screen.findByText(/Ann already has a reservation for Pyroclast. Ride or cancel/);
  expect(screen.queryByText(/Slot just filled/)).toBeNull();
});

test("a reservation follows the server's clock, and is readable offline", async () => {
  const { guest, ticketIds } = await guestWith(['Ann']);
  await bookNoon(guest, { ticketIds });
  let { screen } = await launchApp({ path: '/reservations', guest });
  await screen.findByText(/^Starts in (5\d min|1 h 0 min)/);

  server.setOffline(true);
  ({ screen } = await launchApp({ path: '/reservations' }));
  await screen.findByRole('button', { name: /^Cancel reservation/, disabled: true });
  expect(screen.getByText('12:00–12:15')).toBeTruthy();

  server.setOffline(false);
  await setClock('12:15');
  ({ screen } = await launchApp({ path: '/reservations' }));
  await screen.findByText('Missed');
});

test('booking needs a sign-in and a ticket for today', async () => {
  let { screen } = await launchApp({ path: '/queue' });
  await screen.findByText('Sign in to book a ride.');
  const guest = await server.newGuest();
  await issueTickets(guest, ['Ann'], '2027-07-11');
  ({ screen } = await launchApp({ path: '/queue?placeId=ashwing', guest }));
  expect(await screen.findByText('No ticket for today')).toBeTruthy();
});

test('a party that is part-way through the scanner says how many have passed', async () => {
  const guest = await server.newGuest();
  const tickets = await issueTickets(guest, ['Ann', 'Ben']);
  await bookNoon(guest, { ticketIds: tickets.map(({ id }) => id) });
  await setClock('12:01');
  const [{ id: scanId, qrPayload }] = tickets;
  await server.operator.post('/operator/ride-scans', { qrPayload, placeId: 'pyroclast', scanId });
  const { screen } = await launchApp({ path: '/reservations', guest });
  expect(await screen.findByText('1 of 2')).toBeTruthy();
});

test('a name on several tickets is given once', () => {
  const tickets = ['Ann', 'Ben', 'Ann'].map((holderName, id) => ({ id, holderName }));
  expect(holdersText([0, 1, 2, 3], tickets)).toBe('Ann × 2, Ben, Guest');
});

test.each([
  [1, '1 s'],
  [59_001, '1 min 0 s'],
  [3_599_000, '59 min 59 s'],
  [7_500_000, '2 h 5 min'],
])('%d ms counts down as %s', (ms, text) => expect(countdownText(ms)).toBe(text));
