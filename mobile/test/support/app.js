import { wipePhone } from './phone';

let library;

beforeEach(wipePhone);
afterEach(() => library?.cleanup());

function watchAppState({ AppState }) {
  const listeners = new Set();
  AppState.currentState = 'active';
  AppState.addEventListener = (event, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
  return (state) => {
    AppState.currentState = state;
    for (const listener of [...listeners]) listener(state);
  };
}

/**
 * A cold start of the whole app at a link's `path`, signed in first when given a `guest`. Only the
 * phone's storage outlasts it. Resolves to the testing library, with `press(name)`, `pressBack()` for
 * Android's button and `setAppState(state)`. A test that needs the app's own modules requires them
 * after this.
 */
export async function launchApp({ path = '', guest } = {}) {
  library?.cleanup();
  jest.resetModules();
  library = require('@testing-library/react-native/pure');
  library.configure({ asyncUtilTimeout: 20_000 });
  // Replies from the real server arrive when they will, so updates cannot be wrapped in act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  const native = require('react-native');
  const setAppState = watchAppState(native);
  native.Linking.getInitialURL = async () => `parkguide://${path.replace(/^\//, '')}`;
  if (guest)
    await require('../../src/stores/session').beginSession({
      token: guest.token,
      user: guest.user,
    });

  const { createElement } = require('react');
  library.render(createElement(require('../../src/App').default));
  const { screen, fireEvent, act } = library;
  return {
    ...library,
    async press(name, role = 'button') {
      fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
    },
    async pressBack() {
      // An open dialog is a window of its own, and gets the press in place of the app.
      const dialog = screen.UNSAFE_queryAllByType(native.Modal).at(-1);
      await act(async () =>
        dialog
          ? dialog.props.onRequestClose()
          : native.DeviceEventEmitter.emit('hardwareBackPress'),
      );
    },
    setAppState: (state) => act(async () => setAppState(state)),
  };
}
