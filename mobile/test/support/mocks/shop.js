const { phone: mockPhone } = require('../phone');

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

// The calendar that is open, on either platform, is `phone.calendar`.
jest.mock('@react-native-community/datetimepicker', () => {
  const open = (props) => {
    mockPhone.calendar = props;
    return null;
  };
  return { __esModule: true, default: open, DateTimePickerAndroid: { open } };
});
