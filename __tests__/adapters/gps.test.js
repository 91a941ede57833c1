import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import { createGps } from '../../src/adapters/gps';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
  watchPosition: jest.fn(),
}));

const DENIED = 1;
const UNAVAILABLE = 2;
const TIMEOUT = 3;

async function startOn(os, hasProvider = () => true) {
  jest.clearAllMocks();
  Platform.OS = os;
  Geolocation.getCurrentPosition.mockImplementation((_, fail, options) =>
    fail({ code: hasProvider(options) ? TIMEOUT : UNAVAILABLE }),
  );
  const listeners = { onFix: jest.fn(), onDenied: jest.fn() };
  const stop = await createGps().start(listeners);
  const [sendPosition, sendError, options] =
    Geolocation.watchPosition.mock.lastCall ?? [];
  return { ...listeners, stop, sendPosition, sendError, options };
}

it('asks for fixes also while standing still', async () => {
  expect((await startOn('android')).options).toEqual({
    enableHighAccuracy: true,
    distanceFilter: 0,
  });
});

it('settles for low accuracy with only approximate permission', async () => {
  const { options } = await startOn(
    'android',
    ({ enableHighAccuracy }) => !enableHighAccuracy,
  );
  expect(options.enableHighAccuracy).toBe(false);
});

it('does not start while location is switched off', async () => {
  expect((await startOn('android', () => false)).stop).toBeNull();
});

it('never asks iOS for a single position, which would end the watch', async () => {
  await startOn('ios');
  expect(Geolocation.getCurrentPosition).not.toHaveBeenCalled();
});

it('hands on a fix with its own time', async () => {
  const { sendPosition, onFix } = await startOn('ios');
  sendPosition({
    coords: { latitude: 1, longitude: 2, accuracy: 3 },
    timestamp: 4,
  });
  expect(onFix).toHaveBeenCalledWith({
    latDeg: 1,
    lonDeg: 2,
    accuracyM: 3,
    atMs: 4,
  });
});

it.each([
  [DENIED, 1],
  [UNAVAILABLE, 0],
])('takes error %i as a withdrawn permission %i times', async (code, count) => {
  const { sendError, onDenied } = await startOn('ios');
  sendError({ code });
  expect(onDenied).toHaveBeenCalledTimes(count);
});
