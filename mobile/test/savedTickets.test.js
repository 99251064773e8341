import { once } from 'node:events';
import { createServer } from 'node:http';

import { launchApp } from './support/app';
import { phone } from './support/phone';
import { withServer } from './support/server';
import { isOnPhone, issueTickets, shownPayload } from './support/tickets';

const server = withServer();
const fail = () => Promise.reject(new Error('The phone refused.'));

async function saveOneTicket() {
  const guest = await server.newGuest();
  const [ticket] = await issueTickets(guest, ['Maya']);
  const { screen } = await launchApp({ path: '/tickets', guest });
  await screen.findByText('Saved on this phone');
  return { guest, ticket };
}

async function expectCodeOffline(ticket) {
  server.setOffline(true);
  const { screen } = await launchApp({ path: `/tickets/${ticket.id}` });
  expect(await shownPayload(screen)).toBe(ticket.qrPayload);
}

test('tickets show when the keychain cannot be read', async () => {
  const { ticket } = await saveOneTicket();
  phone.faults.readKeychain = fail;
  await expectCodeOffline(ticket);
});

test('a dead token hides no code, offline or once the server has refused it', async () => {
  const { guest, ticket } = await saveOneTicket();
  await guest.post('/auth/logout');
  await expectCodeOffline(ticket);

  server.setOffline(false);
  const { screen, press } = await launchApp({ path: '/tickets' });
  await screen.findByText(/You are signed out/);
  await press(/^Maya/);
  expect(await shownPayload(screen)).toBe(ticket.qrPayload);
});

test('a failed save is shown, and a retry saves', async () => {
  const guest = await server.newGuest();
  const [ticket] = await issueTickets(guest, ['Maya']);
  phone.faults.write = (key) => key.endsWith('/tickets') && fail();
  const { screen, press } = await launchApp({ path: '/tickets', guest });
  await screen.findByText(/could not save your tickets/);
  expect(screen.getByText('Maya')).toBeTruthy();
  expect(screen.queryByText('Saved on this phone')).toBeNull();

  phone.faults = {};
  await press('Retry saving');
  await screen.findByText('Saved on this phone');
  await expectCodeOffline(ticket);
});

test('a 3 MB guide that fills the storage makes way for tickets', async () => {
  const guest = await server.newGuest();
  const [ticket] = await issueTickets(guest, ['Maya']);
  const guideKey = 'park-guide/cache/filler';
  phone.storage.set(guideKey, 'x'.repeat(3_000_000));
  phone.faults.write = (key) => key.endsWith('/tickets') && phone.storage.has(guideKey) && fail();
  const { screen } = await launchApp({ path: '/tickets', guest });
  await screen.findByText('Saved on this phone');
  await expectCodeOffline(ticket);
});

test('a ticket that arrives while storage is still loading joins the saved ones', async () => {
  const { guest, ticket } = await saveOneTicket();
  const [later] = await issueTickets(guest, ['Theo']);
  let finishReading;
  const slowRead = new Promise((resolve) => {
    finishReading = resolve;
  });
  phone.faults.read = (key) => key.endsWith('/tickets') && slowRead;
  server.setOffline(true);
  await launchApp({ path: '/tickets' });
  const kept = require('../src/stores/tickets').keepTickets([later]);
  setTimeout(finishReading);
  await kept;
  expect(isOnPhone(later)).toBe(true);
  await expectCodeOffline(ticket);
});

test.each([
  ['a Wi-Fi login page', 200, '<html>Accept the terms</html>', /You are offline/],
  ["a Wi-Fi login page's 401", 401, '<html>Log in</html>', /You are offline/],
  ['a 500', 500, '{"code":"serverError","message":"Sorry."}', /could not update your tickets/],
])('%s never replaces saved tickets', async (name, status, body, notice) => {
  const { ticket } = await saveOneTicket();
  const standIn = createServer((request, reply) => reply.writeHead(status).end(body));
  await once(standIn.listen(0, '127.0.0.1').unref(), 'listening');
  process.env.EXPO_PUBLIC_API_URL = `http://127.0.0.1:${standIn.address().port}`;

  const { screen } = await launchApp({ path: '/tickets' });
  await screen.findByText(notice);
  await screen.findByText('Maya');
  expect(phone.keychain.size).toBe(1);
  await expectCodeOffline(ticket);
  standIn.close();
  standIn.closeAllConnections();
});

test("another account on the phone never sees the first one's tickets", async () => {
  const { ticket } = await saveOneTicket();
  const other = await server.newGuest();
  const { screen } = await launchApp({ path: `/tickets/${ticket.id}` });
  await shownPayload(screen);
  await require('../src/stores/session').beginSession({ token: other.token, user: other.user });
  await screen.findByText('Ticket not found');
  expect(screen.queryByText('Maya')).toBeNull();
  expect(isOnPhone(ticket)).toBe(false);
});
