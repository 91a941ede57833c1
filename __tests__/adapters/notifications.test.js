import { Platform } from 'react-native';
import notifee, { EventType } from 'react-native-notify-kit';
import { createForegroundService } from '../../src/adapters/foregroundService';
import { notifications } from '../../src/adapters/notifications';

jest.mock('react-native-notify-kit', () =>
  require('react-native-notify-kit/jest-mock'),
);

const TEXT = { title: 'Title', body: 'Body' };

const lastShown = () => notifee.displayNotification.mock.lastCall[0];
const loudness = ({ android, ios }) => [
  android.channelId,
  ios.sound,
  ios.interruptionLevel,
];

beforeEach(() => {
  jest.clearAllMocks();
  Platform.OS = 'android';
});

it.each([
  [true, ['alarm-v1', 'alarm.wav', 'timeSensitive']],
  [false, ['silent-alarm-v1', undefined, 'timeSensitive']],
])('shows an alarm with tone %s as %j', async (withTone, expected) => {
  await notifications.showAlarm({ ...TEXT, withTone });
  expect(loudness(lastShown())).toEqual(expected);
});

it.each(['onForegroundEvent', 'onBackgroundEvent'])(
  'hears the Acknowledge action through %s',
  async source => {
    const listener = jest.fn();
    notifications.onAcknowledge(listener);
    await notifications.showAlarm({ ...TEXT, withTone: true });
    const [{ pressAction }] = lastShown().android.actions;
    await notifee[source].mock.lastCall[0]({
      type: EventType.ACTION_PRESS,
      detail: { pressAction },
    });
    expect(listener).toHaveBeenCalledTimes(1);
  },
);

it('schedules "Monitoring stopped" as loud as an alarm', async () => {
  await notifications.showAlarm({ ...TEXT, withTone: true });
  await notifications.scheduleStopped({ ...TEXT, atMs: Date.now() + 60_000 });
  expect(loudness(notifee.createTriggerNotification.mock.lastCall[0])).toEqual(
    loudness(lastShown()),
  );
});

it('never lets a cancellation overtake its schedule', async () => {
  notifications.scheduleStopped({ ...TEXT, atMs: Date.now() + 60_000 });
  await notifications.unscheduleStopped();
  const orderOf = call => call.mock.invocationCallOrder[0];
  expect(orderOf(notifee.createTriggerNotification)).toBeLessThan(
    orderOf(notifee.cancelTriggerNotification),
  );
});

describe('the foreground service', () => {
  it.each([
    [false, [16]],
    [true, [16, 8]],
  ])('with location %s names the types %j', async (usesLocation, types) => {
    await createForegroundService().show({ text: 'Text', usesLocation });
    expect(lastShown().android.foregroundServiceTypes).toEqual(types);
  });

  it('is only stopped while it runs', async () => {
    const service = createForegroundService();
    service.stop();
    service.show({ text: 'Text', usesLocation: false });
    service.stop();
    await service.stop();
    expect(notifee.stopForegroundService).toHaveBeenCalledTimes(1);
  });

  it('shows nothing on iOS', async () => {
    Platform.OS = 'ios';
    await createForegroundService().show({ text: 'Text', usesLocation: false });
    expect(notifee.displayNotification).not.toHaveBeenCalled();
  });
});
