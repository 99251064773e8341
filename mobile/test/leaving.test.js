import { Platform } from 'react-native';

import { launchApp } from './support/app';
import { phone } from './support/phone';
import { withServer } from './support/server';
import { issueTickets } from './support/tickets';

const server = withServer();

/** `goBack()` is Android's own button, and on iOS the header's. */
async function open(path, guest) {
  const app = await launchApp({ path, guest: guest ?? (await server.newGuest()) });
  const goBack = () => (Platform.OS === 'android' ? app.pressBack() : app.press('Back'));
  const type = async (label, text) =>
    app.fireEvent.changeText(await app.screen.findByLabelText(label), text);
  const atHome = () => app.screen.findByText('Park map');
  return { ...app, goBack, type, atHome };
}

test('names typed in the shop are dropped only after a yes', async () => {
  const { screen, press, goBack, type, atHome } = await open('/shop?productId=day');
  await type('Name on Day ticket 1', 'Grace');
  await goBack();
  await press('Keep editing');
  expect(screen.getByDisplayValue('Grace')).toBeTruthy();
  await goBack();
  await press('Discard');
  await atHome();
});

test('paying for named tickets leaves the shop with no question', async () => {
  const { screen, press, type } = await open('/shop?productId=day');
  await type('Name on Day ticket 1', 'Grace');
  await press('Pay £49.00');
  await press('Approve payment');
  expect(await screen.findByText('You are booked')).toBeTruthy();
});

test('a guest who goes back while ordering still hears how the payment ended', async () => {
  const { screen, press, goBack, atHome } = await open('/shop?productId=day');
  let carryOn;
  const gone = new Promise((resolve) => (carryOn = resolve));
  phone.faults.write = (key) => key.endsWith('purchases') && gone;
  await press('Pay £49.00');
  await goBack();
  await atHome();
  carryOn();
  await press('Decline payment');
  expect(await screen.findByText(/Payment declined/)).toBeTruthy();
});

test('an email outlasts the switch to a new account, and leaving that form asks', async () => {
  const { screen, press, goBack, type } = await open('/sign-in');
  await type('Email', 'ada@example.com');
  await press('Create an account');
  await type('Name', 'Ada');
  await goBack();
  await press('Keep editing');
  expect(screen.getByDisplayValue('ada@example.com')).toBeTruthy();
});

if (Platform.OS === 'android') {
  test('the back button goes from another tab to Home, and only then leaves the app', async () => {
    const { screen, press, pressBack } = await open('/');
    const exitApp = jest.spyOn(require('react-native').BackHandler, 'exitApp');
    await press('Tickets', 'tab');
    await press('Wait Times', 'tab');
    await pressBack();
    expect(screen.getByRole('tab', { name: 'Home', selected: true })).toBeTruthy();
    expect(exitApp).not.toHaveBeenCalled();
    await pressBack();
    expect(exitApp).toHaveBeenCalled();
  });

  test('the back button cancels the pay sheet, and the shop says so', async () => {
    const { screen, press, pressBack } = await open('/shop?productId=day');
    await press('Pay £49.00');
    await screen.findByText('Demo payment');
    await pressBack();
    await screen.findByText(/Payment cancelled/);
    expect(screen.getByText('Pay £49.00')).toBeTruthy();
  });

  test('the back button closes the rename dialog, unless a new name is in it', async () => {
    const guest = await server.newGuest();
    const [ticket] = await issueTickets(guest, ['Ada']);
    const { screen, press, pressBack, type } = await open(`/tickets/${ticket.id}`, guest);
    await press('Rename');
    await pressBack();
    expect(screen.queryByLabelText('Name on the ticket')).toBeNull();
    await press('Rename');
    await type('Name on the ticket', 'Grace');
    await pressBack();
    expect(screen.getByText(/Save this name, or choose Cancel/)).toBeTruthy();
  });
}
