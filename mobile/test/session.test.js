import { launchApp } from './support/app';
import { phone } from './support/phone';
import { withServer } from './support/server';

const server = withServer();

test('signing in keeps the token in the keychain, and outlasts an offline start', async () => {
  const guest = await server.newGuest();
  const { screen, fireEvent, press } = await launchApp({ path: '/sign-in' });
  fireEvent.changeText(await screen.findByLabelText('Email'), ` ${guest.email.toUpperCase()} `);
  fireEvent.changeText(screen.getByLabelText('Password'), guest.password);
  await press('Sign in');
  await press('Me', 'tab');
  await screen.findByText(guest.email);

  const { token } = JSON.parse([...phone.keychain.values()][0]);
  expect([...phone.storage.values()].join()).not.toContain(token);

  server.setOffline(true);
  const again = await launchApp({ path: '/me' });
  await again.screen.findByText(guest.email);
  await again.screen.findByText(/You are offline/);
  expect(again.screen.queryByRole('button', { name: 'Sign in' })).toBeNull();
});

test('a refused token brings back the sign-in prompt', async () => {
  const guest = await server.newGuest();
  await guest.post('/auth/logout');
  const { screen } = await launchApp({ path: '/me', guest });
  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeTruthy();
  expect(phone.keychain.size).toBe(0);
});
