import Constants from 'expo-constants';

import { apiAddress } from '../src/device/apiAddress';

jest.mock('expo-constants', () => ({ __esModule: true, default: {} }));

function addressWith({ metro, setting = '', demoPort = '' }) {
  Constants.expoConfig = { hostUri: metro };
  process.env.EXPO_PUBLIC_API_URL = setting;
  process.env.EXPO_PUBLIC_DEMO_PORT = demoPort;
  return apiAddress();
}

test('a development build calls the computer that Metro runs on', () => {
  expect(addressWith({ metro: '192.168.1.20:8081' })).toBe('http://192.168.1.20:4000/api');
  expect(addressWith({ metro: '[fd00::20]:8081' })).toBe('http://[fd00::20]:4000/api');
});

test('a development build follows the demo to another port', () => {
  const address = addressWith({ metro: 'laptop.local:8082', demoPort: '4100' });
  expect(address).toBe('http://laptop.local:4100/api');
});

test.each(['', '/', '/api', '/api/'])('the setting wins, and may end in "%s"', (ending) => {
  const setting = `https://park.example${ending}`;
  expect(addressWith({ metro: '192.168.1.20:8081', setting })).toBe('https://park.example/api');
});
