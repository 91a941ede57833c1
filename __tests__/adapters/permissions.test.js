import { Platform } from 'react-native';
import notifee from 'react-native-notify-kit';
import { checkMultiple, requestMultiple } from 'react-native-permissions';
import { permissions } from '../../src/adapters/permissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-notify-kit', () =>
  require('react-native-notify-kit/jest-mock'),
);

it.each([
  ['android', 30, ['android.permission.ACCESS_FINE_LOCATION']],
  [
    'android',
    31,
    [
      'android.permission.BLUETOOTH_SCAN',
      'android.permission.BLUETOOTH_CONNECT',
    ],
  ],
  ['ios', '18.0', ['ios.permission.BLUETOOTH']],
])('on %s %s asks for Bluetooth as %j', async (os, version, asked) => {
  Platform.OS = os;
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  await permissions.request('bluetooth');
  expect(requestMultiple).toHaveBeenLastCalledWith(asked);
});

it.each([
  ['location', true],
  ['bluetooth', false],
])(
  'with one of its two permissions, %s is granted: %s',
  async (name, isGranted) => {
    checkMultiple.mockResolvedValue({ first: 'denied', second: 'granted' });
    expect(await permissions.isGranted(name)).toBe(isGranted);
  },
);

it.each([true, false])(
  'with the alarm channel blocked: %s, so are notifications',
  async isBlocked => {
    notifee.isChannelBlocked.mockResolvedValue(isBlocked);
    expect(await permissions.isGranted('notifications')).toBe(!isBlocked);
  },
);
