import { AppRegistry } from 'react-native';
import { createPhone } from '../../dev/stand-ins/phone';
import { createServices } from '../../src/application/createServices';
import '../../index';

jest.mock('../../src/application/createServices', () => ({
  createServices: jest.fn(() => ({
    lifecycle: { start: jest.fn() },
    log: { guard() {} },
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

const [phoneAdapters] = createServices.mock.lastCall;
const standIns = createPhone({}).boot();

it('starts the services before any screen is mounted', () => {
  expect(
    createServices.mock.results[0].value.lifecycle.start,
  ).toHaveBeenCalledTimes(1);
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
