import { Platform, StyleSheet } from 'react-native';

import { size } from '../src/theme';
import { launchApp } from './support/app';
import { phone } from './support/phone';
import { withServer } from './support/server';

const server = withServer();
const { frame, insets } = phone.window;
const KEYBOARD = 336;

/** One style, added up over a view and all that hold it. */
function around(element, name) {
  if (!element) return 0;
  const { style, contentContainerStyle } = typeof element.type === 'string' ? element.props : {};
  const own = StyleSheet.flatten([style, contentContainerStyle])[name] ?? 0;
  return own + around(element.parent, name);
}

const ancestor = (element, matches) =>
  matches(element) ? element : ancestor(element.parent, matches);

async function raiseKeyboard({ screen, fireEvent, act }) {
  const { DeviceEventEmitter, KeyboardAvoidingView } = require('react-native');
  const [page] = screen.UNSAFE_getAllByType(KeyboardAvoidingView).at(-1).children;
  await act(async () => {
    fireEvent(page, 'layout', { persist() {}, nativeEvent: { layout: frame } });
    DeviceEventEmitter.emit(Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow', {
      endCoordinates: { screenY: frame.height - KEYBOARD, height: KEYBOARD },
    });
  });
}

test.each([
  ['/', 'Buy tickets'],
  ['/tickets', 'Your codes open with no signal.'],
  ['/tickets/unknown', 'Your ticket'],
])('%s starts below the notch', async (path, text) => {
  const { screen } = await launchApp({ path });
  expect(around(await screen.findByText(text), 'paddingTop')).toBeGreaterThan(insets.top);
});

test('the tab bar clears the home bar, and a page scrolls clear of both', async () => {
  const { screen } = await launchApp({ path: '/tickets' });
  const button = await screen.findByRole('button', { name: 'Sign in' });
  expect(around(screen.getByRole('tab', { name: 'Home' }), 'bottom')).toBe(insets.bottom);
  expect(around(button, 'paddingBottom')).toBeGreaterThan(insets.bottom + size.tabBar);
});

test('Pay sits just above the home bar, and then just above the keyboard', async () => {
  const app = await launchApp({ path: '/shop?productId=day' });
  const pay = await app.screen.findByRole('button', { name: 'Pay £49.00' });
  function expectJustAbove(edge) {
    expect(around(pay, 'paddingBottom')).toBeGreaterThan(edge);
    expect(around(pay, 'paddingBottom')).toBeLessThan(edge + 20);
  }
  expectJustAbove(insets.bottom);
  await raiseKeyboard(app);
  expectJustAbove(KEYBOARD);
});

test('the sign-in form scrolls its focused field, and its button, above the keyboard', async () => {
  const app = await launchApp({ path: '/sign-in' });
  const { ScrollView, TextInput } = require('react-native');
  const button = await app.screen.findByRole('button', { name: 'Sign in' });
  await raiseKeyboard(app);
  expect(around(button, 'paddingBottom')).toBeGreaterThan(KEYBOARD);

  const [top, height, visible] = [400, 50, 380];
  TextInput.State.currentlyFocusedInput = () => ({
    measureLayout: (content, report) => report(0, top, 300, height),
  });
  const scroller = ancestor(button, ({ type }) => type === ScrollView);
  app.fireEvent(scroller, 'layout', { nativeEvent: { layout: { height: visible } } });
  const [{ y }] = scroller.instance.scrollTo.mock.lastCall;
  expect(y).toBeLessThanOrEqual(top);
  expect(y + visible).toBeGreaterThan(top + height);
});

test('a dialog with a field starts at the top, away from the keyboard', async () => {
  const { screen, press } = await launchApp({ path: '/guide' });
  await press(/height/, 'checkbox');
  const field = await screen.findByLabelText('Height in cm');
  const { props } = ancestor(field, (view) => view.props.contentContainerStyle);
  const style = StyleSheet.flatten(props.contentContainerStyle);
  expect(style.justifyContent).toBeUndefined();
  expect(style.paddingTop).toBeGreaterThan(insets.top);
});

test('pulling the wait list down fetches new waits', async () => {
  const ride = (await server.visitor.get('/places')).find(({ type }) => type === 'ride');
  const post = (minutes) =>
    server.operator.post('/operator/wait-times', [{ placeId: ride.id, status: 'open', minutes }]);
  await post(10);
  const { screen, fireEvent } = await launchApp({ path: '/waits' });
  await screen.findByText('10 min');
  await post(25);
  fireEvent(screen.UNSAFE_getByType(require('react-native').RefreshControl), 'refresh');
  expect(await screen.findByText('25 min')).toBeTruthy();
});
