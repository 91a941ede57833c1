import { screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { AccessibilityInfo } from 'react-native';
import { encodePacket } from '../../dev/stand-ins/packets';
import { OVERCURRENT } from '../support/packets';
import {
  openApp,
  openMonitoring,
  openTab,
  press,
  saveSetting,
} from '../support/screens';

async function openAlarming(world = { rateUSvH: 0.15 }) {
  const rig = await openMonitoring({ world });
  await rig.pass(2);
  return rig;
}

it('alarms on an overcurrent packet that reads 0', async () => {
  const rig = await openAlarming({ rawPacket: OVERCURRENT });
  expect(rig.made('sound')).toHaveLength(1);
  expect(screen.getByText('Over range alarm')).toBeVisible();
  expect(screen.queryByText('0.00 µSv/h')).toBeNull();
});

it('sounds again at once when 0.15 µSv/h, acknowledged, becomes 500', async () => {
  const rig = await openAlarming();
  await press('Acknowledge');
  await rig.set({ rateUSvH: 500 });
  await rig.pass(2);
  expect(rig.made('sound')).toHaveLength(2);
  expect(screen.getByText('Dose rate alarm')).toBeVisible();
});

it('stops the tone on Acknowledge', async () => {
  const rig = await openAlarming();
  await press('Acknowledge');
  expect(rig.made('sound-stopped')).toHaveLength(1);
});

it('dismisses the banner on Acknowledge, while Live still says Alarm', async () => {
  await openAlarming();
  await press('Acknowledge');
  expect(screen.queryByText('Dose rate alarm')).toBeNull();
  expect(screen.getByText('Alarm')).toBeVisible();
});

it('says until when it is quiet', async () => {
  await openAlarming();
  await press('Quiet for an hour');
  expect(screen.getByText('Quiet until 11:00')).toBeVisible();
});

it.each(['History', 'Yearly', 'Reports', 'Settings'])(
  'shows the banner over %s',
  async tab => {
    await openAlarming();
    await openTab(tab);
    expect(screen.getByText('Dose rate alarm')).toBeVisible();
  },
);

it('sounds again when the quiet hour is ended early', async () => {
  const rig = await openAlarming();
  await press('Quiet for an hour');
  await press('End quiet hour');
  await rig.pass(2);
  expect(rig.made('sound')).toHaveLength(2);
});

it('announces the alarm to screen readers', async () => {
  AccessibilityInfo.announceForAccessibility.mockClear();
  await openAlarming();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Dose rate alarm',
  );
});

it('sounds on the crossing packet while the database is hung', async () => {
  const rig = await openMonitoring();
  await rig.set({ isDatabaseHung: true });
  await rig.pass(21);
  await rig.set({ oneOffPacket: encodePacket({ rateUSvH: 0.2 }) });
  expect(rig.made('sound')).toHaveLength(1);
});

it('applies a new allowance without reconnecting', async () => {
  const rig = await openMonitoring();
  await saveSetting('Annual allowance (mSv)', '0,5');
  await rig.pass(2);
  expect(rig.made('sound')).toHaveLength(1);
  expect(rig.made('attempt')).toHaveLength(1);
});

it('tests the alarm from Settings without storing an event', async () => {
  const rig = await openApp();
  await openTab('Settings');
  await press('Test alarm');
  expect(rig.events.map(({ kind }) => kind)).toEqual([
    'sound',
    'vibration',
    'notification',
  ]);
  expect(rig.alarmEvents()).toEqual([]);
});

describe('bad packets', () => {
  it.each([
    ['NaN', encodePacket({ rateUSvH: NaN }), 'packet-invalid-rate'],
    ['a negative rate', encodePacket({ rateUSvH: -1 }), 'packet-invalid-rate'],
    ['17 bytes', new Uint8Array(17), 'packet-wrong-length'],
  ])('discards and logs %s', async (_, oneOffPacket, logLine) => {
    const rig = await openMonitoring();
    await rig.pass(3);
    await rig.set({ oneOffPacket });
    expect(rig.titlesOf('log')).toEqual([logLine]);
    expect(screen.getByText('0.10 µSv/h')).toBeVisible();
  });

  it('goes on monitoring after any bytes at all', async () => {
    const rig = await openMonitoring();
    const anyBytes = fc.oneof(
      fc.uint8Array({ maxLength: 20 }),
      fc.uint8Array({ minLength: 13, maxLength: 13 }),
    );
    await fc.assert(
      fc.asyncProperty(anyBytes, async oneOffPacket => {
        await rig.pass(1);
        await rig.set({ oneOffPacket });
        await rig.pass(1);
        expect(screen.getByText('0.10 µSv/h')).toBeVisible();
        expect(rig.titlesOf('log')).not.toContainEqual(
          expect.stringContaining('failed'),
        );
      }),
      { seed: 20270107, numRuns: 100 },
    );
  });
});
