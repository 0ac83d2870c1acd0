import { format } from 'node:util';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

// Android's date and time dialogs.
jest.mock('@react-native-community/datetimepicker/src/DateTimePickerAndroid.android', () => ({
  DateTimePickerAndroid: {},
}));
jest.mock('@react-native-community/datetimepicker/src/androidUtils', () => ({}));

// React logs the errors that it recovers from, and a test would otherwise pass over them.
const errors = [];

beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation((...parts) => errors.push(format(...parts)));
});

afterEach(() => {
  expect(errors.splice(0)).toEqual([]);
});
