// Browsers have no keychain. The server's content security policy keeps other scripts out.
const KEY = 'park-guide.token';

export const tokenVault = {
  read: async () => localStorage.getItem(KEY),
  write: async (text) => localStorage.setItem(KEY, text),
  clear: async () => localStorage.removeItem(KEY),
};
