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
