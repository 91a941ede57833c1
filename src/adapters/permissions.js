import { Linking, Platform } from 'react-native';
import notifee from 'react-native-notify-kit';
import {
  PERMISSIONS,
  RESULTS,
  checkMultiple,
  checkNotifications,
  openSettings,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';
import { CHANNELS } from './notificationStyle';

const ANDROID_12 = 31;

const bluetoothNeedsLocation = () =>
  Platform.OS === 'android' && Platform.Version < ANDROID_12;

function systemPermissions(name) {
  const { ANDROID, IOS } = PERMISSIONS;
  if (Platform.OS === 'ios') {
    return name === 'bluetooth' ? [IOS.BLUETOOTH] : [IOS.LOCATION_WHEN_IN_USE];
  }
  if (name === 'location') {
    return [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION];
  }
  return bluetoothNeedsLocation()
    ? [ANDROID.ACCESS_FINE_LOCATION]
    : [ANDROID.BLUETOOTH_SCAN, ANDROID.BLUETOOTH_CONNECT];
}

const isAllowed = status => status === RESULTS.GRANTED;

async function canNotify() {
  const { status, settings } = await checkNotifications();
  return (
    isAllowed(status) &&
    settings.sound !== false &&
    !(await notifee.isChannelBlocked(CHANNELS.alarm))
  );
}

export const permissions = {
  bluetoothNeedsLocation,

  async isGranted(name) {
    if (name === 'notifications') {
      return canNotify();
    }
    const statuses = Object.values(
      await checkMultiple(systemPermissions(name)),
    );
    // Approximate location alone will do.
    return name === 'location'
      ? statuses.some(isAllowed)
      : statuses.every(isAllowed);
  },

  request: name =>
    name === 'notifications'
      ? requestNotifications(['alert', 'sound'])
      : requestMultiple(systemPermissions(name)),

  openAppSettings: () => openSettings('application'),

  // iOS has no public link to its Bluetooth page.
  openBluetoothSettings: () =>
    Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.BLUETOOTH_SETTINGS')
      : openSettings('application'),
};
