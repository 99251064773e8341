import Constants from 'expo-constants';

const DEMO_PORT = 4000;

/** The setting, or in development the computer that Metro runs on. It ends in `/api`. */
export function apiAddress() {
  const metroHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '');
  const address = process.env.EXPO_PUBLIC_API_URL || `http://${metroHost}:${DEMO_PORT}`;
  return `${address.replace(/(\/api)?\/*$/, '')}/api`;
}
