const { phone: mockPhone } = require('../phone');

jest.mock('@react-native-async-storage/async-storage', () => ({
  async getItem(key) {
    const value = mockPhone.storage.get(key) ?? null;
    await mockPhone.faults.read?.(key);
    return value;
  },
  async setItem(key, value) {
    await mockPhone.faults.write?.(key, value);
    mockPhone.storage.set(key, value);
  },
  getAllKeys: async () => [...mockPhone.storage.keys()],
  multiRemove: async (keys) => keys.forEach((key) => mockPhone.storage.delete(key)),
}));

jest.mock('expo-secure-store', () => ({
  async getItemAsync(key) {
    await mockPhone.faults.readKeychain?.();
    return mockPhone.keychain.get(key) ?? null;
  },
  setItemAsync: async (key, value) => mockPhone.keychain.set(key, value),
  deleteItemAsync: async (key) => mockPhone.keychain.delete(key),
}));

jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({}),
  addNetworkStateListener(listener) {
    mockPhone.networkListeners.add(listener);
    return { remove: () => mockPhone.networkListeners.delete(listener) };
  },
}));

jest.mock('react-native-safe-area-context', () => ({
  ...require('react-native-safe-area-context/jest/mock').default,
  initialWindowMetrics: mockPhone.window,
}));

// FlashList draws nothing until native layout has measured it.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(80),
  };
});
