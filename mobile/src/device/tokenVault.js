import * as SecureStore from 'expo-secure-store';

const KEY = 'park-guide.token';

export const tokenVault = {
  read: () => SecureStore.getItemAsync(KEY),
  write: (text) => SecureStore.setItemAsync(KEY, text),
  clear: () => SecureStore.deleteItemAsync(KEY),
};
