import pLimit from 'p-limit';
import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidVisibility,
  EventType,
  TriggerType,
} from 'react-native-notify-kit';
import { ANDROID_STYLE, CHANNELS } from './notificationStyle';

const ALARM_ID = 'alarm';
const STOPPED_ID = 'stopped';
const ACKNOWLEDGE = { id: 'acknowledge', title: 'Acknowledge' };

const urgent = ({ id, title, body, withTone, android, ios }) => ({
  id,
  title,
  body,
  android: {
    ...ANDROID_STYLE,
    channelId: withTone ? CHANNELS.alarm : CHANNELS.silentAlarm,
    category: AndroidCategory.ALARM,
    importance: AndroidImportance.HIGH,
    visibility: AndroidVisibility.PUBLIC,
    showTimestamp: true,
    // Android 7 has no channels to carry the sound.
    ...(withTone && { sound: 'alarm' }),
    ...android,
  },
  ios: {
    interruptionLevel: 'timeSensitive',
    ...(withTone && { sound: 'alarm.wav' }),
    ...ios,
  },
});

const stopped = ({ title, body }) =>
  urgent({ id: STOPPED_ID, title, body, withTone: true });

// In order, so that a cancellation cannot overtake the schedule that it ends.
const inTurn = pLimit(1);

export const notifications = {
  async showAlarm(alarm) {
    await notifee.setNotificationCategories([
      { id: ALARM_ID, actions: [ACKNOWLEDGE] },
    ]);
    await notifee.displayNotification(
      urgent({
        ...alarm,
        id: ALARM_ID,
        android: {
          actions: [
            { title: ACKNOWLEDGE.title, pressAction: { id: ACKNOWLEDGE.id } },
          ],
        },
        ios: { categoryId: ALARM_ID },
      }),
    );
  },

  clearAlarm: () => notifee.cancelDisplayedNotification(ALARM_ID),

  onAcknowledge(listener) {
    const handleEvent = async ({ type, detail }) => {
      if (
        type === EventType.ACTION_PRESS &&
        detail.pressAction.id === ACKNOWLEDGE.id
      ) {
        listener();
      }
    };
    notifee.onForegroundEvent(handleEvent);
    notifee.onBackgroundEvent(handleEvent);
  },

  showStopped: text => inTurn(() => notifee.displayNotification(stopped(text))),

  scheduleStopped: ({ atMs, ...text }) =>
    inTurn(async () => {
      await notifee.cancelDisplayedNotification(STOPPED_ID);
      await notifee.createTriggerNotification(stopped(text), {
        type: TriggerType.TIMESTAMP,
        timestamp: atMs,
        alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
      });
    }),

  unscheduleStopped: () =>
    inTurn(() => notifee.cancelTriggerNotification(STOPPED_ID)),
};
