import { SIMULATED_DETECTOR } from '../../dev/stand-ins/detector';
import { OVERCURRENT } from '../support/packets';
import { settled, startMonitoring, startRig } from '../support/rig';

const serviceOf = rig => rig.phone.world.get().service;

async function startInPocket(options) {
  const rig = await startMonitoring(options);
  await rig.set({ isAppVisible: false });
  return rig;
}

describe('with timers frozen', () => {
  const startFrozen = rateUSvH =>
    startInPocket({ world: { areTimersFrozen: true, rateUSvH } });

  it('stores readings', async () => {
    const rig = await startFrozen(0.1);
    await rig.pass(60);
    expect(rig.readings()).toHaveLength(6);
  });

  it('starts and repeats the alarm on time', async () => {
    const rig = await startFrozen(5);
    const startMs = Date.now();
    await rig.pass(70);
    expect(rig.made('sound').map(({ atMs }) => atMs - startMs)).toEqual([
      2000, 32_000, 62_000,
    ]);
  });

  it('ends the alarm on time', async () => {
    const rig = await startFrozen(5);
    await rig.pass(2);
    await rig.set({ rateUSvH: 0.1 });
    await rig.pass(10);
    expect(rig.alarmEvents()).toMatchObject([{ is_open: 1 }]);
    await rig.pass(2);
    expect(rig.alarmEvents()).toMatchObject([{ is_open: 0 }]);
  });
});

describe.each([-3_600_000, 3_600_000])(
  'with the clock moved by %i ms in mid-window',
  clockErrorMs => {
    it('loses one packet’s dose and no more', async () => {
      const rig = await startInPocket();
      await rig.pass(15);
      await rig.set({ clockErrorMs });
      await rig.pass(45);
      await rig.disconnect();
      expect(rig.measuredSec()).toBe(58);
    });

    it('keeps the alarm quiet for no longer', async () => {
      const rig = await startInPocket({ world: { rateUSvH: 5 } });
      await rig.pass(15);
      await rig.set({ clockErrorMs });
      await rig.pass(17);
      expect(rig.made('sound')).toHaveLength(2);
    });

    it('does not stretch an alarm event over the jump', async () => {
      const rig = await startInPocket({ world: { rateUSvH: 5 } });
      await rig.pass(15);
      await rig.set({ clockErrorMs });
      await rig.pass(5);
      await rig.disconnect();
      expect(
        rig
          .alarmEvents()
          .map(event => event.last_at_sec - event.started_at_sec),
      ).toEqual([12, 4]);
    });

    it('counts every reading in the yearly total', async () => {
      const rig = await startInPocket();
      await rig.pass(25);
      await rig.set({ clockErrorMs });
      await rig.pass(25);
      const { readingCount } = await rig.services.history.readExposureYear();
      expect(readingCount).toBe(5);
    });
  },
);

describe('the alarm', () => {
  it('sounds before anything else is touched', async () => {
    const rig = await startInPocket();
    await rig.pass(29);
    await rig.set({ rateUSvH: 5 });
    const { sound, notifications, foregroundService } = rig.adapters;
    const touched = [];
    jest.spyOn(sound, 'play').mockImplementation(() => touched.push('sound'));
    jest
      .spyOn(notifications, 'scheduleStopped')
      .mockImplementation(() => touched.push('schedule'));
    jest
      .spyOn(foregroundService, 'show')
      .mockImplementation(async () => touched.push('service'));
    await rig.set({ failsStatement: () => !touched.push('database') });
    await rig.pass(1);
    expect([...new Set(touched)]).toEqual([
      'sound',
      'service',
      'schedule',
      'database',
    ]);
  });

  it('is acknowledged from its notification', async () => {
    const rig = await startInPocket({ world: { rateUSvH: 5 } });
    await rig.pass(2);
    await settled(rig.phone.pressAcknowledge);
    await rig.pass(60);
    expect(rig.made('sound')).toHaveLength(1);
    expect(rig.alarmEvents()).toMatchObject([{ is_acknowledged: 1 }]);
  });

  it('leaves a notification when the phone is pocketed during it', async () => {
    const rig = await startMonitoring({ world: { rateUSvH: 5 } });
    await rig.pass(2);
    await rig.set({ isAppVisible: false });
    expect(rig.titlesOf('notification')).toEqual(['Dose rate alarm']);
  });

  it('still vibrates and notifies with sound off', async () => {
    const rig = await startInPocket({
      profile: { alarmSound: false },
      world: { rateUSvH: 5 },
    });
    await rig.pass(2);
    expect(rig.events.slice(1)).toMatchObject([
      { kind: 'vibration' },
      { kind: 'notification', withTone: false },
    ]);
  });

  it('sounds for over range with sound off', async () => {
    const rig = await startInPocket({
      profile: { alarmSound: false },
      world: { rawPacket: OVERCURRENT },
    });
    await rig.pass(2);
    expect(rig.made('sound')).toHaveLength(1);
  });

  it('still vibrates and notifies when the tone throws', async () => {
    const rig = await startInPocket({ world: { rateUSvH: 5 } });
    jest.spyOn(rig.adapters.sound, 'play').mockImplementation(() => {
      throw new Error('No player');
    });
    await rig.pass(2);
    expect(rig.events.slice(-2)).toMatchObject([
      { kind: 'vibration' },
      { kind: 'notification' },
    ]);
  });
});

describe('the foreground service', () => {
  it('starts with the GPS on the tap, before the link is up', async () => {
    const rig = await startRig({ world: { isDetectorInRange: false } });
    await settled(() => rig.services.connection.connect(SIMULATED_DETECTOR));
    expect(rig.phone.world.get()).toMatchObject({
      service: { usesLocation: true },
      isGpsRunning: true,
    });
  });

  it('warns when Android refuses it because the app has just left the screen', async () => {
    const rig = await startRig();
    jest
      .spyOn(rig.adapters.foregroundService, 'show')
      .mockImplementationOnce(async () => {
        rig.phone.world.update({ isAppVisible: false });
        throw new Error('Not allowed to start a service');
      });
    await rig.connect();
    expect(rig.titlesOf('notification')).toEqual(['Monitoring may stop']);
  });

  it('shows the current rate', async () => {
    const rig = await startInPocket({ world: { rateUSvH: 0.08 } });
    await rig.pass(2);
    expect(serviceOf(rig).text).toBe('0.08 µSv/h');
  });

  it.each([{ locationPermission: false }, { isLocationOn: false }])(
    'has no location type when %o',
    async world => {
      expect(serviceOf(await startInPocket({ world })).usesLocation).toBe(
        false,
      );
    },
  );

  it('takes no new type from the background', async () => {
    const rig = await startInPocket({ world: { isLocationOn: false } });
    await rig.set({ isLocationOn: true });
    await rig.pass(30);
    expect(rig.made('crash')).toEqual([]);
  });

  it('stays through a reconnect, without the last rate', async () => {
    const rig = await startInPocket();
    await rig.pass(2);
    await rig.set({ isDetectorInRange: false });
    await rig.pass(100);
    expect(serviceOf(rig).text).toBe('No data. Reconnecting…');
  });

  it('ends with the GPS on Disconnect', async () => {
    const rig = await startMonitoring();
    await rig.disconnect();
    expect(rig.phone.world.get()).toMatchObject({
      service: null,
      isGpsRunning: false,
    });
  });

  it('ends after giving up, once the tone has played', async () => {
    const rig = await startInPocket({ world: { isDetectorInRange: false } });
    await rig.pass(123);
    expect(serviceOf(rig).text).toBe('Disconnected');
    await rig.pass(3);
    expect(serviceOf(rig)).toBeNull();
  });
});

describe('"Monitoring stopped"', () => {
  it('is pushed back while packets arrive', async () => {
    const rig = await startInPocket({ world: { areTimersFrozen: true } });
    await rig.pass(600);
    expect(rig.made('notification')).toEqual([]);
  });

  it.each([
    ['the process is killed', rig => rig.phone.kill()],
    [
      'neither packets nor timers come',
      rig => rig.set({ areTimersFrozen: true, isDetectorSilent: true }),
    ],
  ])('fires within three minutes when %s', async (_, stop) => {
    const rig = await startInPocket();
    await rig.pass(100);
    await stop(rig);
    await rig.pass(180);
    expect(rig.titlesOf('notification')).toEqual(['Monitoring stopped']);
  });

  it('is cancelled by Disconnect', async () => {
    const rig = await startMonitoring();
    await rig.pass(10);
    await rig.disconnect();
    await rig.pass(300);
    expect(rig.made('notification')).toEqual([]);
  });

  it('does not follow "Disconnected"', async () => {
    const rig = await startInPocket({ world: { isDetectorInRange: false } });
    await rig.pass(300);
    expect(rig.titlesOf('notification')).toEqual(['Disconnected']);
  });
});
