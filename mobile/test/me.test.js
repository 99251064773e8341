import { launchApp } from './support/app';
import { phone } from './support/phone';
import { withServer } from './support/server';
import { isOnPhone, issueTickets } from './support/tickets';

const server = withServer();

const guestTraces = () => [
  ...[...phone.storage.keys()].filter((key) => /\/(guest\/|profile)/.test(key)),
  ...phone.keychain.keys(),
  ...[...phone.files.keys()].filter((uri) => uri.startsWith('file:///cache/')),
];

test('a new name needs no password, and a new email does', async () => {
  const guest = await server.newGuest();
  const { screen, fireEvent, press } = await launchApp({ path: '/me', guest });
  await press(/Edit profile/);
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Ada Lovelace');
  expect(screen.queryByLabelText('Current password')).toBeNull();
  await press('Save profile');
  await screen.findByText('Ada Lovelace');

  const email = `new.${guest.email}`;
  await press(/Edit profile/);
  fireEvent.changeText(await screen.findByLabelText('Email'), email);
  await press('Save profile');
  await screen.findByText('Enter your password.');
  fireEvent.changeText(screen.getByLabelText('Current password'), 'not this one');
  await press('Save profile');
  await screen.findByText('That is not your current password.');
  fireEvent.changeText(screen.getByLabelText('Current password'), guest.password);
  await press('Save profile');
  await screen.findByText(email);
  expect(await guest.get('/me')).toMatchObject({ displayName: 'Ada Lovelace', email });
});

test('changes made together all stand', async () => {
  const guest = await server.newGuest();
  await launchApp({ guest });
  const { updateProfile, useSession } = require('../src/stores/session');
  const changes = [{ notifyNews: true }, { displayName: '' }, { notifyVq: false }];
  const results = await Promise.allSettled(changes.map(updateProfile));
  expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
  expect(useSession.getState().user).toMatchObject({ notifyNews: true, notifyVq: false });
});

test('deletion offers a picture of each ticket, then leaves nothing on the phone', async () => {
  const guest = await server.newGuest('Ottoline Zarembski');
  const [ticket] = await issueTickets(guest, ['Barnaby Zarembski']);
  const { screen, press, waitFor } = await launchApp({ path: '/me', guest });
  await press(/Delete account/);
  await press(/^Save the ticket for Barnaby Zarembski/);
  const preview = await screen.findByLabelText('The picture to save');
  // The test renderer has no native view to draw.
  const drawing = preview.find(({ instance }) => instance?.toDataURL).instance;
  drawing.toDataURL = (done) => done(btoa('a picture'));
  phone.pickedFolder = 'content://storage/tree/primary%3APictures';
  await press('Save picture');
  await screen.findByText('Saved to Pictures.');
  await waitFor(() => expect(isOnPhone(ticket)).toBe(true));

  await press('Delete my account');
  await screen.findByText(/no longer show your 1 upcoming ticket,/);
  await press('Keep my account');
  await guest.get('/me');
  await press('Delete my account');
  await press('Delete for good');
  await screen.findByText('Your account is deleted.');

  await waitFor(() => expect(guestTraces()).toEqual([]));
  const saved = phone.files.get(`${phone.pickedFolder}/ticket-${ticket.shortCode}.png`);
  expect(String(saved)).toBe('a picture');
  const stored = [...phone.storage].join();
  for (const trace of ['Zarembski', guest.email, guest.user.id])
    expect(stored).not.toContain(trace);
  await expect(guest.get('/me')).rejects.toMatchObject({ status: 401 });
});

/** Asks for a deletion that gets no answer. */
async function deleteWithoutSignal() {
  const guest = await server.newGuest();
  const [ticket] = await issueTickets(guest, ['Ada']);
  const { screen, press } = await launchApp({ path: '/delete-account', guest });
  await press('Delete my account');
  await screen.findByText('Delete your account?');
  server.setOffline(true);
  await press('Delete for good');
  await screen.findByText('We cannot reach the park. Check your signal.');
  await screen.findByRole('button', { name: 'Delete my account', disabled: true });
  server.setOffline(false);
  return { guest, ticket };
}

test('a deletion that never reached the park leaves the tickets, even after a 401', async () => {
  const { guest, ticket } = await deleteWithoutSignal();
  const { waitFor } = await launchApp();
  await waitFor(() => expect(guestTraces().join()).not.toContain('deletion-sent'));
  await guest.post('/auth/logout');
  const { screen } = await launchApp({ path: '/me' });
  await waitFor(() => expect(phone.keychain.size).toBe(0));
  await screen.findByText(guest.email);
  expect(isOnPhone(ticket)).toBe(true);
});

test('a deletion whose reply was lost clears the phone at the next launch', async () => {
  const { guest } = await deleteWithoutSignal();
  await guest.delete('/me');
  const { waitFor } = await launchApp();
  await waitFor(() => expect(guestTraces()).toEqual([]));
});
