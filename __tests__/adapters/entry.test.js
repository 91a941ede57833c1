import { AppRegistry } from 'react-native';
import { createPhone } from '../../dev/stand-ins/phone';
import { createServices } from '../../src/application/createServices';

jest.mock('../../src/application/createServices', () => ({
  createServices: jest.fn(() => ({
    lifecycle: { start: jest.fn() },
    log: { guard() {}, note: jest.fn() },
  })),
}));
jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('@op-engineering/op-sqlite', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage() {},
}));
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration() {},
}));
jest.mock('@react-native-community/netinfo', () => ({ configure() {} }));
jest.mock('react-native-background-fetch', () => ({}));
jest.mock('react-native-get-random-values', () => ({}));
jest.mock('react-native-keychain', () => ({}));
jest.mock('react-native-notify-kit', () =>
  require('react-native-notify-kit/jest-mock'),
);
jest.mock('react-native-permissions', () => ({}));
jest.mock('react-native-sound', () =>
  Object.assign(jest.fn(), { setCategory() {} }),
);

// As a release build runs it.
global.__DEV__ = false;
require('../../index');

const [phoneAdapters] = createServices.mock.lastCall;
const standIns = createPhone({}).boot();

it('starts the services before any screen is mounted', () => {
  expect(
    createServices.mock.results[0].value.lifecycle.start,
  ).toHaveBeenCalledTimes(1);
});

it('hands an uncaught error to the logger and keeps running', () => {
  const error = new Error('A tap handler failed');
  ErrorUtils.reportFatalError(error);
  expect(createServices.mock.results[0].value.log.note).toHaveBeenCalledWith(
    'uncaught-error',
    error,
  );
});

it('registers the app under the name that the native code starts', () => {
  expect(AppRegistry.getAppKeys()).toContain('Dosewarden');
});

it.each(Object.keys(standIns))(
  'hands in a %s with the same functions as its stand-in',
  name => {
    expect(Object.keys(phoneAdapters[name]).sort()).toEqual(
      Object.keys(standIns[name]).sort(),
    );
  },
);
