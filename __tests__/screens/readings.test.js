import { screen } from '@testing-library/react-native';
import { encodePacket } from '../../dev/stand-ins/packets';
import { OVERCURRENT, overloadAt } from '../support/packets';
import {
  openMonitoring,
  openTab,
  press,
  saveSetting,
  showApp,
} from '../support/screens';

const LONG_INTERVAL = { storeIntervalSec: 300 };

it.each([1000, 2000])(
  'stores six readings in 60 s from a packet every %i ms',
  async packetEveryMs => {
    const rig = await openMonitoring({ world: { packetEveryMs } });
    await rig.pass(60);
    expect(rig.column('dose_nsv_h_sec')).toEqual(Array(6).fill(1000));
    expect(screen.getByText('0.0017 µSv')).toBeVisible();
  },
);

it('stores twelve readings of equal dose at a 5 s interval', async () => {
  const rig = await openMonitoring({ profile: { storeIntervalSec: 5 } });
  await rig.pass(60);
  expect(rig.column('dose_nsv_h_sec')).toEqual(Array(12).fill(500));
});

it('lets jitter neither stretch the windows nor change the dose', async () => {
  const rig = await openMonitoring({ world: { isDetectorSilent: true } });
  const stepsSec = [2.4, 2.4, 2.4, 1.1, 1.7];
  for (const stepSec of Array(6).fill(stepsSec).flat()) {
    await rig.pass(stepSec);
    await rig.set({ oneOffPacket: encodePacket({ rateUSvH: 0.1 }) });
  }
  expect(rig.readings()).toMatchObject(
    Array(6).fill({ measured_sec: 10, dose_nsv_h_sec: 1000 }),
  );
});

it('stores 2 µSv for two seconds at 3,600 µSv/h and then a drop', async () => {
  const rig = await openMonitoring({
    profile: LONG_INTERVAL,
    world: { rateUSvH: 3600 },
  });
  await rig.pass(2);
  await rig.set({ isDetectorInRange: false });
  expect(rig.doseUSv()).toBe(2);
  expect(screen.getByText('2.00 µSv')).toBeVisible();
});

it('keeps a 2 s spike as the peak of a 300 s window', async () => {
  const rig = await openMonitoring({ profile: LONG_INTERVAL });
  await rig.pass(100);
  await rig.set({ rateUSvH: 1000 });
  await rig.pass(2);
  await rig.set({ rateUSvH: 0.1 });
  await rig.pass(198);
  await openTab('History');
  expect(screen.getByText('Peak 1000 µSv/h')).toBeVisible();
});

it.each([
  ['an overload rate up to 10,000', overloadAt(1800), 5],
  [
    'a rate of exactly 10,000',
    encodePacket({ rateUSvH: 10_000 }),
    100_000 / 3600,
  ],
  ['a rate above 10,000', encodePacket({ rateUSvH: 10_001 }), 0],
  ['overcurrent', OVERCURRENT, 0],
])(
  'turns ten seconds of %s into the right dose',
  async (_, rawPacket, doseUSv) => {
    const rig = await openMonitoring({ world: { rawPacket } });
    await rig.pass(10);
    expect(rig.doseUSv()).toBe(doseUSv);
  },
);

it('does not count overcurrent as measured time', async () => {
  const rig = await openMonitoring({ world: { rawPacket: OVERCURRENT } });
  await rig.pass(6);
  await rig.set({ rawPacket: null });
  await rig.pass(4);
  expect(screen.getByText('1 reading · 4 s measured')).toBeVisible();
});

it('saves the open window on Disconnect', async () => {
  const rig = await openMonitoring();
  await rig.pass(14);
  await press('Disconnect');
  expect(rig.column('measured_sec')).toEqual([10, 4]);
});

it('applies a new interval without reconnecting', async () => {
  const rig = await openMonitoring({ profile: LONG_INTERVAL });
  await rig.pass(8);
  await saveSetting('Storage interval (seconds)', '5');
  await rig.pass(10);
  expect(rig.column('measured_sec')).toEqual([8, 5, 5]);
  expect(rig.made('attempt')).toHaveLength(1);
});

it('shows the readings again after a relaunch', async () => {
  const rig = await openMonitoring();
  await rig.pass(30);
  await screen.unmount();
  await rig.launch();
  await showApp(rig);
  expect(screen.getByText('3 readings · 30 s measured')).toBeVisible();
});

describe('when packets stop with no disconnect event', () => {
  async function goSilent() {
    const rig = await openMonitoring();
    await rig.pass(14);
    await rig.set({ isDetectorSilent: true });
    return rig;
  }

  it('replaces the last number with "No data" after 10 s', async () => {
    const rig = await goSilent();
    await rig.pass(10.5);
    expect(screen.getByText('No data')).toBeVisible();
    expect(screen.queryByText('0.10 µSv/h')).toBeNull();
    expect(screen.queryByText('Normal')).toBeNull();
  });

  it.each([11, 13, 22, 24, 56])(
    'stores nothing for a gap of %i s',
    async gapSec => {
      const rig = await goSilent();
      await rig.pass(gapSec);
      await rig.set({ oneOffPacket: encodePacket({ rateUSvH: 0.1 }) });
      await press('Disconnect');
      expect(rig.measuredSec()).toBe(14);
    },
  );
});
