import { once } from 'node:events';
import { createServer, request } from 'node:http';
import { text } from 'node:stream/consumers';

import { launchApp } from './support/app';
import { withServer } from './support/server';
import { issueTickets, shownPayload } from './support/tickets';

const POSITION = '51.50731,-0.12764';

/** What the screens below throw, while it is set. */
let mockFault;
const mockBreakable = (path) => {
  const Real = jest.requireActual(path).default;
  function Breakable(props) {
    if (mockFault) throw mockFault;
    return <Real {...props} />;
  }
  return { __esModule: true, default: Breakable };
};
jest.mock('../src/screens/home/HomeScreen', () => mockBreakable('../src/screens/home/HomeScreen'));
jest.mock('../src/screens/account/SignInScreen', () =>
  mockBreakable('../src/screens/account/SignInScreen'),
);

// The real SDK runs. Only its native half is stood in for: it posts each envelope to the DSN.
let nativeSdk;
const mockNativeSdk = () => nativeSdk;
jest.mock('@sentry/react-native/dist/js/utils/rnlibraries', () => {
  const { ReactNativeLibraries } = jest.requireActual(
    '@sentry/react-native/dist/js/utils/rnlibraries',
  );
  require('react-native').NativeModules.RNSentry = mockNativeSdk();
  return {
    ReactNativeLibraries: {
      ...ReactNativeLibraries,
      TurboModuleRegistry: { get: mockNativeSdk },
      // These would ask a development server to name the frames.
      Devtools: undefined,
    },
  };
});

function standInNativeSdk() {
  const sdk = {
    initNativeSdk: async (options) => Boolean((sdk.options = options)),
    captureEnvelope: async (base64) => {
      const { origin } = new URL(sdk.options.dsn);
      request(origin, { method: 'POST', agent: false }).end(Buffer.from(base64, 'base64'));
    },
    fetchNativeDeviceContexts: async () => ({
      user: { id: 'installation-id' },
      contexts: { os: { name: 'PhoneOS' }, device: { model: 'Model 7', name: 'Ottoline’s phone' } },
      breadcrumbs: [{ type: 'http', data: { url: `/api/route?from=${POSITION}` } }],
    }),
    fetchNativeRelease: async () => ({ id: 'park.guide', version: '1.0.0', build: '1' }),
    fetchNativeSdkInfo: async () => null,
    fetchModules: async () => null,
    addBreadcrumb: jest.fn(),
    disableNativeFramesTracking() {},
    closeNativeSdk: async () => {},
  };
  return sdk;
}

const server = withServer();
let received;
const receiver = createServer(async (req, res) => {
  received.push(await text(req));
  res.end();
});

beforeAll(() => once(receiver.listen(0, '127.0.0.1'), 'listening'));
// The SDK starts a timer as it loads, and has no way to stop it.
const intervals = jest.spyOn(globalThis, 'setInterval');
afterAll(() => {
  receiver.close();
  for (const { value } of intervals.mock.results) clearInterval(value);
});
beforeEach(() => {
  received = [];
  mockFault = null;
  nativeSdk = standInNativeSdk();
  delete process.env.EXPO_PUBLIC_SENTRY_DSN;
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

const setDsn = () => {
  process.env.EXPO_PUBLIC_SENTRY_DSN = `http://key@127.0.0.1:${receiver.address().port}/1`;
};

async function launchAsPhone(options) {
  const app = await launchApp(options);
  require('../src/startReporting');
  return app;
}

test('a crashed tab leaves the tickets in reach, and Retry brings it back', async () => {
  const guest = await server.newGuest();
  const [ticket] = await issueTickets(guest, ['Ada']);
  mockFault = new Error('Broken');
  const { screen, press } = await launchAsPhone({ guest });
  await screen.findByText('This page stopped working');
  await press('Tickets', 'tab');
  await press(/Ada/);
  expect(await shownPayload(screen)).toBe(ticket.qrPayload);

  mockFault = null;
  await press('Back');
  await press('Home', 'tab');
  await press('Retry');
  await screen.findAllByText(/09:30–21:00/);
  expect(screen.queryByText('This page stopped working')).toBeNull();
});

test('a crashed full-screen page leads to Tickets, and with no DSN nothing is sent', async () => {
  const { screen, press } = await launchAsPhone({ path: '/me' });
  mockFault = new Error('Broken');
  await press('Sign in');
  await screen.findByText('This page stopped working');
  expect(screen.queryByRole('tab')).toBeNull();
  await press('Show my tickets');
  await screen.findByRole('tab', { name: 'Tickets', selected: true });
  expect(nativeSdk.options).toBeUndefined();
  expect(received).toEqual([]);
});

test('a report names the fault and the screen, and holds nothing of the guest', async () => {
  const guest = await server.newGuest();
  const [{ qrPayload, shortCode }] = await issueTickets(guest, ['Ada']);
  const secrets = [guest.token, qrPayload, shortCode, guest.email, guest.user.id, POSITION];
  setDsn();
  const { press, waitFor } = await launchAsPhone({ path: '/me' });
  const sentry = require('@sentry/react-native');
  sentry.addBreadcrumb({ type: 'http', data: { url: `/api/route?from=${POSITION}` } });

  mockFault = new TypeError(`Cannot draw ${secrets.join(' and ')}`, {
    cause: new Error(`GET /api/route?from=${encodeURIComponent(POSITION)} failed`),
  });
  mockFault.config = { headers: { Authorization: `Bearer ${guest.token}` } };
  await press('Sign in');
  await waitFor(() => expect(received).toHaveLength(1));
  sentry.captureException({ ticket: { qrPayload }, lat: 51.50731 });
  await waitFor(() => expect(received).toHaveLength(2));
  await sentry.close();

  const report = JSON.parse(received[0].split('\n')[2]);
  const fault = report.exception.values.find(({ type }) => type === 'TypeError');
  expect(fault.value).toMatch(/^Cannot draw \[removed\] and/);
  expect(fault.stacktrace.frames.length).toBeGreaterThan(0);
  expect(report.tags).toEqual({ screen: 'SignIn' });
  expect(report.contexts).toMatchObject({ os: { name: 'PhoneOS' }, device: { model: 'Model 7' } });
  for (const secret of [...secrets, '51.507', '0.127', 'Ottoline', 'installation-id']) {
    expect(received.join()).not.toContain(secret);
  }
  expect(nativeSdk.addBreadcrumb).not.toHaveBeenCalled();
  expect(nativeSdk.options).toMatchObject({
    maxBreadcrumbs: 0,
    attachScreenshot: false,
    attachViewHierarchy: false,
    enableNativeCrashHandling: false,
  });
});
