import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { Platform } from 'react-native';

import { launchApp } from './support/app';
import { phone } from './support/phone';
import { shownPayload } from './support/tickets';

const SAMPLES = path.join(__dirname, '../../fixtures/samples');

afterEach(() => jest.restoreAllMocks());

describe.each(readdirSync(SAMPLES))('the phone of the sample %s, with no network,', (name) => {
  const sample = JSON.parse(readFileSync(path.join(SAMPLES, name, 'phone.json')));

  beforeEach(() => {
    process.env.EXPO_PUBLIC_API_URL = 'http://127.0.0.1:0';
    for (const place of ['storage', 'keychain']) {
      for (const [key, value] of Object.entries(sample[place])) {
        phone[place].set(key, JSON.stringify(value));
      }
    }
    const realNow = Date.now;
    const age = realNow() - Date.parse(sample.realNow);
    jest.spyOn(Date, 'now').mockImplementation(() => realNow() - age);
  });

  // Both platforms store alike and each launch is slow, so they share the screens between them.
  const screens = sample.screens.filter((_, at) => at % 2 === Number(Platform.OS === 'ios'));

  test.each(screens)('shows $shows', async ({ path: link, shows, qrPayload }) => {
    const { screen } = await launchApp({ path: link });
    await screen.findAllByText(shows, { exact: false });
    if (qrPayload) expect(await shownPayload(screen)).toBe(qrPayload);
  });

  test('keeps its sign-in, choices and unsettled purchase', async () => {
    const { screen, waitFor } = await launchApp({ path: '/places/comet' });
    await screen.findByRole('checkbox', { name: 'Favourite', checked: true });

    const { useSession } = require('../src/stores/session');
    const [{ token }] = Object.values(sample.keychain);
    await waitFor(() => expect(useSession.getState().token).toBe(token));

    const { restoreStepFree, useWalking } = require('../src/stores/walking');
    await restoreStepFree();
    expect(useWalking.getState().stepFree).toBe(true);

    const { isPaymentInDoubt, purchasesResource } = require('../src/stores/checkout');
    await purchasesResource.restore();
    expect(isPaymentInDoubt()).toBe(true);

    // The first release had no notifications.
    const pushToken = sample.storage['park-guide/push-token']?.value;
    if (!pushToken) return;
    expect(await require('../src/device/push').registerForPush()).toBe(pushToken);
    expect(await require('../src/device/notifications').readPermission()).toBe('denied');
  });
});
