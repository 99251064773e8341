import { visitDayNotes } from '../src/utils/visitDays';
import { launchApp } from './support/app';
import { phone } from './support/phone';
import { withServer } from './support/server';

const server = withServer();

async function openShop() {
  const guest = await server.newGuest();
  const app = await launchApp({ path: '/shop', guest });
  await app.press('Add Day ticket');
  return { guest, ...app };
}

test.each([
  ['just after', new Date(2027, 6, 20, 0, 30)],
  ['just before', new Date(2027, 6, 20, 23, 30)],
])('a day picked %s midnight is the day that is ordered', async (when, picked) => {
  const { guest, screen, press, act } = await openShop();
  await press('Another date');
  await act(async () => phone.calendar.onValueChange({}, picked));
  if (screen.queryByRole('button', { name: 'Done' })) await press('Done');
  await press('Pay £49.00');
  await press('Approve payment');
  await screen.findByText('You are booked');
  const [ticket] = await guest.get('/tickets');
  expect(ticket.visitDate).toBe('2027-07-20');
  expect([...phone.storage.values()].join()).toContain(ticket.qrPayload);
});

test('after a stale "offline" event, coming back to the app enables buying', async () => {
  const { screen, act, setAppState, press } = await openShop();
  await setAppState('background');
  await act(async () => phone.networkListeners.forEach((tell) => tell({ isConnected: false })));
  await setAppState('active');
  await press('Pay £49.00');
  expect(await screen.findByText('Demo payment')).toBeTruthy();
});

test('the pay sheet stays shut when the order cannot be saved', async () => {
  const { guest, screen, press } = await openShop();
  phone.faults.write = () => Promise.reject(new Error('The disk is full.'));
  await press('Pay £49.00');
  await screen.findByText(/could not save the order/);
  expect(await guest.get('/orders')).toEqual([]);
});

/** Pays, and loses the signal before the receipt reaches the server. */
async function payThenLoseSignal() {
  const shop = await openShop();
  phone.faults.write = (key, value) => value.includes('receipt') && server.setOffline(true);
  await shop.press('Pay £49.00');
  await shop.press('Approve payment');
  await shop.screen.findByText(/You are offline/);
  phone.faults = {};
  const [order] = await shop.guest.get('/orders');
  return { ...shop, order };
}

test('signing out with a receipt that has not been sent names the order, and asks', async () => {
  const { guest, order } = await payThenLoseSignal();
  const { screen, press } = await launchApp({ path: '/me' });
  await press('Sign out');
  await screen.findByText(new RegExp(`you paid for order ${order.reference}`));
  await press('Keep the proof');
  server.setOffline(false);
  await screen.findByText(/Your tickets are ready/);
  expect(await guest.get('/tickets')).toHaveLength(1);
});

test('signing in to another account asks before it removes a receipt', async () => {
  const { order } = await payThenLoseSignal();
  const other = await server.newGuest();
  phone.keychain.clear();
  const { screen, press, fireEvent } = await launchApp({ path: '/sign-in' });
  server.setOffline(false);
  fireEvent.changeText(await screen.findByLabelText('Email'), other.email);
  fireEvent.changeText(screen.getByLabelText('Password'), other.password);
  await press('Sign in');
  await screen.findByText(new RegExp(`you paid for order ${order.reference}`));
  await press('Keep the proof');
  expect([...phone.storage.values()].join()).toContain('receipt');
  await press('Sign in');
  await press('Switch account anyway');
  await screen.findByText('Hello, Test');
  expect([...phone.storage.values()].join()).not.toContain('receipt');
});

test('deleting the account asks about a receipt that the server has not accepted', async () => {
  const { order } = await payThenLoseSignal();
  for (const [key, text] of phone.storage) {
    phone.storage.set(key, text.replace('"receipt":"', '"receipt":"damaged'));
  }
  const { screen, press } = await launchApp({ path: '/delete-account' });
  server.setOffline(false);
  await press('Delete my account');
  expect(await screen.findByText(new RegExp(`you paid for order ${order.reference}`))).toBeTruthy();
});

test('days say whether they are closed, off sale, sold out or nearly', () => {
  const noteFor = visitDayNotes({
    products: [{ validDates: ['over', 'gone', 'scarce', 'free'] }],
    availability: [
      { date: 'gone', status: 'soldOut' },
      { date: 'scarce', status: 'fewLeft' },
    ],
    parkTime: { span: (date) => ({ closes: date === 'over' ? 1 : 3 }) },
    now: 2,
  });
  expect(noteFor({ date: 'shut', closed: true })).toMatchObject({ text: 'Closed', disabled: true });
  expect(noteFor({ date: 'over' })).toMatchObject({ text: 'Closed', disabled: true });
  expect(noteFor({ date: 'other' })).toMatchObject({ text: 'Not on sale', disabled: true });
  expect(noteFor({ date: 'gone' })).toMatchObject({ text: 'Sold out', disabled: true });
  expect(noteFor({ date: 'scarce' })).toEqual({ text: 'Few left' });
  expect(noteFor({ date: 'free' })).toBeUndefined();
});
