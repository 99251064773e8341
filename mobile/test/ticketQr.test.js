import { launchApp } from './support/app';
import { phone } from './support/phone';
import { withServer } from './support/server';
import { issueTickets, shownPayload } from './support/tickets';

// 15:00 on 10 July in New York.
const NOW = '2027-07-10T19:00:00Z';
const server = withServer({ DEMO_NOW: NOW, PARK_DIR: newYorkPark() });

function newYorkPark() {
  const { mkdtempSync, rmSync, writeFileSync } = require('node:fs');
  const dir = mkdtempSync(`${require('node:os').tmpdir()}/park-`);
  const park = {
    name: 'Hudson Pier',
    timeZone: 'America/New_York',
    currency: 'USD',
    dailyCapacity: 100,
    hours: { default: { opensAt: '10:00', closesAt: '22:00' } },
    products: [{ id: 'day', kind: 'ticket', name: 'Day', priceMinor: 100, maxPerOrder: 5 }],
  };
  writeFileSync(`${dir}/park.json`, JSON.stringify(park));
  afterAll(() => rmSync(dir, { recursive: true }));
  return dir;
}

async function openCode(names) {
  const guest = await server.newGuest();
  const tickets = await issueTickets(guest, names);
  const app = await launchApp({ path: `/tickets/${tickets[0].id}`, guest });
  await app.screen.findByText('Saved on this phone');
  return { ...app, guest, tickets };
}

const scan = ({ id, qrPayload }) =>
  server.operator.post('/operator/scans', { qrPayload, gate: 'North', scanId: id });

afterEach(() => jest.restoreAllMocks());

test('the screen is bright and awake only while the code is on show', async () => {
  const { press, setAppState, waitFor } = await openCode(['Maya']);
  const { display } = phone;
  const becomes = (brightness, awake) =>
    waitFor(() =>
      expect([display.override ?? display.brightness, display.awake.size]).toEqual([
        brightness,
        awake,
      ]),
    );

  await becomes(1, 1);
  await setAppState('background');
  await becomes(0.3, 0);
  await setAppState('active');
  await becomes(1, 1);
  await press('Back');
  await becomes(0.3, 0);
  expect(display.override).toBeNull();
});

test('buttons and swipes go through the party', async () => {
  const { screen, press, fireEvent, tickets } = await openCode(['Maya', 'Theo', 'Ada']);
  await press('Next ticket');
  await screen.findByText('2 of 3');
  expect(await shownPayload(screen)).toBe(tickets[1].qrPayload);

  const nativeEvent = { contentOffset: { x: 2 * 480 } };
  fireEvent.scroll(screen.getByLabelText('Ticket QR code'), { nativeEvent });
  await screen.findByText('3 of 3');
  expect(await shownPayload(screen)).toBe(tickets[2].qrPayload);
});

test('a scan shows by itself, in park time, on a phone whose Intl throws', async () => {
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation(() => {
    throw new RangeError('Invalid time zone');
  });
  const { screen, tickets } = await openCode(['Maya']);
  await screen.findByText('Ready to scan today');
  await scan(tickets[0]);
  await screen.findByText(/^Entered at 15:0\d · North$/);
  expect(await shownPayload(screen)).toBe(tickets[0].qrPayload);
  expect(screen.queryByRole('button', { name: 'Rename' })).toBeNull();
});

test('a refunded ticket loses its code', async () => {
  const { screen, tickets } = await openCode(['Maya']);
  await server.operator.post(`/operator/orders/${tickets[0].orderId}/refund`, {});
  await screen.findByText('Not valid for entry');
  expect(screen.queryByLabelText('Ticket QR code')).toBeNull();
  expect(screen.queryByText(tickets[0].shortCode)).toBeNull();
});

test("once its day has passed on the phone's clock it reads expired, and keeps its code", async () => {
  const { screen: first, tickets } = await openCode(['Maya']);
  await first.findByText('Ready to scan today');
  server.setOffline(true);
  const realNow = Date.now;
  jest.spyOn(Date, 'now').mockImplementation(() => realNow() + 2 * 86_400_000);
  const { screen } = await launchApp({ path: `/tickets/${tickets[0].id}` });
  await screen.findByText('Expired');
  expect(await shownPayload(screen)).toBe(tickets[0].qrPayload);
});

test('a refused name stays in the form, and a good one reaches the server', async () => {
  const { screen, press, fireEvent, guest } = await openCode(['Maya']);
  await press('Rename');
  const field = await screen.findByLabelText('Name on the ticket');
  fireEvent.changeText(field, 'x'.repeat(61));
  await press('Save name');
  await screen.findByText(/60/);

  fireEvent.changeText(field, 'Grandma Jo');
  await press('Save name');
  await screen.findByText('Grandma Jo');
  expect((await guest.get('/tickets'))[0].holderName).toBe('Grandma Jo');
});

test('Home opens the first ticket that has not gone in yet', async () => {
  const guest = await server.newGuest();
  const [first, second] = await issueTickets(guest, ['Maya', 'Theo']);
  await scan(first);
  const { screen, press } = await launchApp({ guest });
  await press(/Show today's tickets/);
  expect(await shownPayload(screen)).toBe(second.qrPayload);
});
