import pLimit from 'p-limit';
import { Platform } from 'react-native';
import notifee, { AndroidForegroundServiceType } from 'react-native-notify-kit';
import { ANDROID_STYLE, CHANNELS } from './notificationStyle';

const {
  FOREGROUND_SERVICE_TYPE_CONNECTED_DEVICE: CONNECTED_DEVICE,
  FOREGROUND_SERVICE_TYPE_LOCATION: LOCATION,
} = AndroidForegroundServiceType;

/** Android only. On iOS the background modes keep the app running. */
export function createForegroundService() {
  const inTurn = pLimit(1);
  let isRunning = false;

  // Timers keep firing in the background for as long as this task is pending.
  notifee.registerForegroundService(() => new Promise(() => {}));

  async function show({ text, usesLocation }) {
    if (Platform.OS !== 'android') {
      return;
    }
    await notifee.displayNotification({
      id: 'monitoring',
      title: 'Monitoring',
      body: text,
      android: {
        ...ANDROID_STYLE,
        channelId: CHANNELS.monitoring,
        onlyAlertOnce: true,
        asForegroundService: true,
        // Left out, this means both types, which crashes when location is denied.
        foregroundServiceTypes: usesLocation
          ? [CONNECTED_DEVICE, LOCATION]
          : [CONNECTED_DEVICE],
      },
    });
    isRunning = true;
  }

  async function stop() {
    // Stopping a service that is not running starts it, and can crash.
    if (isRunning) {
      isRunning = false;
      await notifee.stopForegroundService();
    }
  }

  return { show: content => inTurn(show, content), stop: () => inTurn(stop) };
}
