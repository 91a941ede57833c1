import { screen } from '@testing-library/react-native';
import * as appText from '../../src/components/AppText';
import * as card from '../../src/components/Card';
import { settled, startRig } from '../support/rig';
import {
  openApp,
  openMonitoring,
  openTab,
  press,
  showApp,
} from '../support/screens';

afterEach(() => jest.restoreAllMocks());

it('shows no warning when all is well', async () => {
  const rig = await openMonitoring();
  await rig.pass(30);
  expect(screen.queryAllByRole('alert')).toEqual([]);
});

it.each([
  ['Notifications are blocked', { world: { notificationsPermission: false } }],
  ['Alarm sound is off', { profile: { alarmSound: false } }],
  ['Detector battery is low', { world: { batteryPct: 15 } }],
  [
    'The detector’s data cannot be read',
    { world: { rawPacket: new Uint8Array(17) } },
  ],
])('says "%s"', async (warning, options) => {
  const rig = await openMonitoring(options);
  await rig.pass(6);
  expect(screen.getByText(warning)).toBeVisible();
});

it.each(['isDiskFull', 'isDatabaseHung'])(
  'says that readings are not being saved when %s',
  async fault => {
    const rig = await openMonitoring();
    await rig.set({ [fault]: true });
    await rig.pass(20);
    expect(screen.getByText('Readings are not being saved')).toBeVisible();
  },
);

it('says when the tone could not be played', async () => {
  const rig = await openMonitoring({ world: { rateUSvH: 5 } });
  jest
    .spyOn(rig.adapters.sound, 'play')
    .mockRejectedValue(new Error('No player'));
  await rig.pass(2);
  expect(screen.getByText('The alarm tone could not be played')).toBeVisible();
});

it('says that the dose record is from a newer version', async () => {
  const rig = await startRig();
  rig.rows('dose', 'PRAGMA user_version = 99');
  await rig.launch();
  await showApp(rig);
  expect(screen.getByText(/from a newer version of Dosewarden/)).toBeVisible();
});

it.each([
  [200_000_000, 0],
  [200_000_001, 1],
])('at %i stored bytes shows %i size warnings', async (sizeBytes, count) => {
  const rig = await openApp({ world: { isAppVisible: false } });
  jest.spyOn(rig.adapters.databases, 'sizeBytes').mockResolvedValue(sizeBytes);
  await rig.set({ isAppVisible: true });
  expect(screen.queryAllByText('Stored data has passed 200 MB')).toHaveLength(
    count,
  );
});

it('says "Disconnected" after giving up', async () => {
  const rig = await openMonitoring();
  await rig.pass(2);
  await rig.set({ isDetectorInRange: false });
  await rig.pass(120);
  expect(screen.getByText('Disconnected')).toBeVisible();
});

it('marks its tab when the detector is lost behind another tab', async () => {
  const rig = await openMonitoring();
  await rig.pass(2);
  await openTab('History');
  await rig.set({ isDetectorInRange: false });
  expect(
    screen.getByRole('button', { name: 'Live, needs attention' }),
  ).toBeVisible();
});

describe('a packet', () => {
  it('renders the rate card and no other', async () => {
    const renderCard = jest.spyOn(card, 'Card');
    const rig = await openMonitoring();
    await rig.pass(4);
    renderCard.mockClear();
    await rig.pass(2);
    expect(renderCard).toHaveBeenCalledTimes(1);
  });

  it('renders nothing while another tab is in front', async () => {
    const renderText = jest.spyOn(appText, 'AppText');
    const rig = await openMonitoring();
    await openTab('Settings');
    await rig.pass(4);
    renderText.mockClear();
    await rig.pass(20);
    expect(renderText).not.toHaveBeenCalled();
  });
});

describe('after a crash in a screen', () => {
  async function crashYearly() {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const rig = await openMonitoring();
    jest
      .spyOn(rig.services.history, 'readExposureYear')
      .mockResolvedValue({ readingCount: 1 });
    await openTab('Yearly');
    await settled();
    return rig;
  }

  it('still stores readings and shows the alarm', async () => {
    const rig = await crashYearly();
    await rig.set({ rateUSvH: 5 });
    await rig.pass(10);
    expect(screen.getByText('This screen failed')).toBeVisible();
    expect(screen.getByText('Dose rate alarm')).toBeVisible();
    expect(rig.readings()).toHaveLength(1);
  });

  it('offers a way back to Live', async () => {
    await crashYearly();
    await press('Back to the start');
    expect(screen.getByText('Dose rate')).toBeVisible();
  });
});
