const { phone: mockPhone } = require('../phone');

mockPhone.display ??= { brightness: 0.3, override: null, awake: new Set() };

// iOS changes the phone's own brightness. Android lays the app's value over it until restored.
jest.mock('expo-brightness', () => {
  const { display } = mockPhone;
  const android = require('react-native').Platform.OS === 'android';
  return {
    getBrightnessAsync: async () => display.override ?? display.brightness,
    async setBrightnessAsync(value) {
      display[android ? 'override' : 'brightness'] = value;
    },
    async restoreSystemBrightnessAsync() {
      display.override = null;
    },
  };
});

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async (tag) => mockPhone.display.awake.add(tag),
  deactivateKeepAwake: async (tag) => mockPhone.display.awake.delete(tag),
}));
