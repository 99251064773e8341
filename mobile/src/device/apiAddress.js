import Constants from 'expo-constants';

const DEFAULT_PORT = 4000;

function besideMetro() {
  const host = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';
  return `http://${host}:${process.env.EXPO_PUBLIC_DEMO_PORT || DEFAULT_PORT}`;
}

/** The setting, or in development the computer that Metro runs on. It ends in `/api`. */
export function apiAddress() {
  const address = process.env.EXPO_PUBLIC_API_URL || besideMetro();
  return `${address.replace(/(\/api)?\/*$/, '')}/api`;
}
