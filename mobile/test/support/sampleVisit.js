// Run by scripts/takeSample.js, and never as part of the tests.
import { writeFileSync } from 'node:fs';

import { launchApp } from './app';
import { centre } from './notificationCentre';
import { phone } from './phone';

const { email, password, screens, out } = JSON.parse(process.env.SAMPLE_VISIT);
const parsed = (map) => Object.fromEntries([...map].map(([key, text]) => [key, JSON.parse(text)]));
const saved = ({ waitFor }, text) =>
  waitFor(() => expect([...phone.storage].join()).toContain(text));

test('a guest uses the app, and is interrupted while paying', async () => {
  let app = await launchApp({ path: '/sign-in' });
  app.fireEvent.changeText(await app.screen.findByLabelText('Email'), email);
  app.fireEvent.changeText(app.screen.getByLabelText('Password'), password);
  await app.press('Sign in');
  await app.waitFor(() => expect(phone.keychain.size).toBe(1));

  for (const { path, shows } of screens) {
    app = await launchApp({ path });
    await app.screen.findAllByText(shows, { exact: false });
  }

  app = await launchApp({ path: '/places/comet' });
  await app.press('Favourite', 'checkbox');
  await saved(app, 'favourites');
  await require('../../src/stores/walking').chooseStepFree(true);
  await require('../../src/device/push').registerForPush();
  centre().answer = 'denied';
  await require('../../src/stores/notificationPermission').askToNotify();

  app = await launchApp({ path: '/shop' });
  await app.press('Add Day ticket');
  await app.press(/^Pay /);
  await app.screen.findByText('Demo payment');
  const state = { storage: parsed(phone.storage), keychain: parsed(phone.keychain) };
  writeFileSync(out, JSON.stringify(state));
});
