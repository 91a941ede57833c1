import { encodePacket } from '../../dev/stand-ins/packets';
import { startMonitoring, startRig } from '../support/rig';

async function startFlowing(world) {
  const rig = await startMonitoring({ world });
  await rig.pass(10);
  return rig;
}

it('never lets attempts overlap over a hundred drops', async () => {
  const rig = await startFlowing();
  for (let drop = 0; drop < 100; drop += 1) {
    await rig.dropLink();
    await rig.pass(2.5);
  }
  const kinds = rig.events
    .map(({ kind }) => kind)
    .filter(kind => kind.startsWith('attempt'));
  expect(kinds).toEqual([
    'attempt',
    ...Array(100).fill(['attempt-closed', 'attempt']).flat(),
  ]);
});

it('waits five seconds between attempts that fail at once', async () => {
  const rig = await startFlowing();
  const open = jest
    .spyOn(rig.adapters.detector, 'open')
    .mockImplementation((_, { onClose }) => {
      Promise.resolve(new Error('GATT 133')).then(onClose);
      return { close() {} };
    });
  await rig.dropLink();
  await rig.pass(21);
  expect(open).toHaveBeenCalledTimes(5);
});

describe.each([false, true])('with timers frozen: %s', areTimersFrozen => {
  it('recovers when Bluetooth is back on within two minutes', async () => {
    const rig = await startFlowing({ areTimersFrozen });
    await rig.set({ isBluetoothOn: false });
    await rig.pass(110);
    await rig.set({ isBluetoothOn: true });
    await rig.pass(3);
    expect(rig.status()).toBe('connected');
  });

  it('recovers from two drops within a second', async () => {
    const rig = await startFlowing({ areTimersFrozen });
    await rig.dropLink();
    await rig.pass(1);
    await rig.dropLink();
    await rig.pass(3);
    expect(rig.status()).toBe('connected');
  });

  it('gives up two minutes after a drop', async () => {
    const rig = await startFlowing({ areTimersFrozen });
    await rig.set({ isDetectorInRange: false });
    await rig.pass(119);
    expect(rig.status()).toBe('reconnecting');
    await rig.pass(1);
    expect(rig.status()).toBe('lost');
  });
});

it.each([
  ['is out of range', { isDetectorInRange: false }],
  ['connects but sends nothing', { isDetectorSilent: true }],
  ['sends nothing usable', { rawPacket: new Uint8Array(17) }],
])(
  'tells the wearer by sound and notification when the detector %s',
  async (_, world) => {
    const rig = await startFlowing();
    await rig.saveProfile({ alarmSound: false });
    await rig.set(world);
    await rig.pass(131);
    expect(rig.made('sound')).toHaveLength(1);
    expect(rig.titlesOf('notification')).toEqual(['Disconnected']);
  },
);

it('tries no more after giving up', async () => {
  const rig = await startFlowing();
  await rig.set({ isDetectorInRange: false });
  await rig.pass(120);
  await rig.set({ isDetectorInRange: true });
  await rig.pass(60);
  expect(rig.status()).toBe('lost');
});

it('ends an open alarm event at its last packet on giving up', async () => {
  const rig = await startFlowing({ rateUSvH: 5 });
  await rig.set({ isDetectorInRange: false });
  await rig.pass(120);
  const [{ taken_at_sec: startSec }] = rig.readings();
  expect(rig.alarmEvents()).toMatchObject([
    { last_at_sec: startSec + 10, is_open: 0 },
  ]);
});

it('stores the detector’s firmware and battery', async () => {
  const rig = await startFlowing();
  expect(rig.rows('dose', 'SELECT * FROM detectors')).toMatchObject([
    { firmware: '1.0', battery_pct: 80 },
  ]);
});

describe('a launch', () => {
  async function relaunch(world) {
    const rig = await startFlowing();
    rig.phone.kill();
    await rig.set(world);
    await rig.launch();
    await rig.pass(3);
    return rig;
  }

  it('reconnects to the remembered detector', async () => {
    expect((await relaunch({})).status()).toBe('connected');
  });

  it.each([
    ['headless', { isAppVisible: false }],
    ['without Bluetooth permission', { bluetoothPermission: false }],
  ])('does not connect when %s', async (_, world) => {
    expect((await relaunch(world)).status()).toBe('idle');
  });

  it.each([
    ['the app is opened', { isAppVisible: true }],
    ['iOS restores its link', { restoreCount: 1 }],
  ])('that was headless connects once %s', async (_, world) => {
    const rig = await relaunch({ isAppVisible: false });
    await rig.set(world);
    await rig.pass(3);
    expect(rig.status()).toBe('connected');
  });

  it('says so when the phone is locked before it could reconnect', async () => {
    const roundTrip = jest.fn();
    const rig = await startMonitoring({ roundTrip });
    roundTrip.mockImplementationOnce(() =>
      rig.phone.world.update({ isAppVisible: false }),
    );
    await rig.launch();
    expect(rig.titlesOf('notification')).toEqual(['Monitoring did not start']);
  });

  it('does not reconnect after Disconnect', async () => {
    const rig = await startFlowing();
    await rig.disconnect();
    await rig.launch();
    expect(rig.status()).toBe('idle');
  });

  it('does not take an unreadable profile for a first run', async () => {
    const rig = await startRig();
    rig.phone.keyValues.set('identity.v1', '{"userName');
    await rig.launch();
    expect(rig.services.lifecycle.state.get().status).toBe('failed');
  });
});

it('ends its last attempt with the two minutes, so that no timer is needed to give up', async () => {
  const rig = await startFlowing({ areTimersFrozen: true });
  await rig.set({ isBluetoothOn: false, isDetectorInRange: false });
  await rig.pass(110);
  await rig.set({ isBluetoothOn: true });
  await rig.pass(10);
  expect(rig.status()).toBe('lost');
});

it('does not count a short drop towards the end of an alarm', async () => {
  const rig = await startFlowing({ rateUSvH: 5 });
  await rig.set({ rateUSvH: 0.1 });
  await rig.pass(6);
  await rig.set({ isDetectorInRange: false });
  await rig.pass(6);
  await rig.set({ isDetectorInRange: true });
  await rig.pass(3);
  expect(rig.alarmEvents()).toMatchObject([{ is_open: 1 }]);
});

it('does not connect on a new phone before onboarding', async () => {
  const rig = await startFlowing();
  rig.phone.keyValues.clear();
  await rig.launch();
  expect(rig.status()).toBe('idle');
});

it('takes packets that it fails to handle for silence', async () => {
  const rig = await startFlowing();
  await rig.set({ isDetectorSilent: true });
  jest.spyOn(rig.services.monitor, 'handlePacket').mockImplementation(() => {
    throw new Error('A bug');
  });
  for (let second = 0; second < 12; second += 2) {
    const oneOffPacket = encodePacket({ rateUSvH: 0.1 });
    expect(() => rig.phone.world.update({ oneOffPacket })).toThrow('A bug');
    await rig.pass(2);
  }
  expect(rig.status()).toBe('reconnecting');
});
