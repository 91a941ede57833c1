import { fireEvent, screen } from '@testing-library/react-native';
import { OVERCURRENT } from '../support/packets';
import {
  openApp,
  openHistoryAt,
  openMonitoring,
  openTab,
  press,
  saveSetting,
} from '../support/screens';
import { PLACE } from '../support/stores';

describe('History', () => {
  async function openAtReading() {
    const rig = await openApp();
    await rig.store({
      at: '2027-01-04T08:15:00Z',
      doseUSv: 0.01,
      isAlarm: true,
      place: PLACE,
    });
    await openHistoryAt('2027', 'January', 'Mon 4 Jan', '08:00');
    return rig;
  }

  it('has an empty state', async () => {
    await openApp();
    await openTab('History');
    expect(
      screen.getByText('No readings yet – connect a detector'),
    ).toBeVisible();
  });

  it('shows a reading’s time, rate, coordinates and alarm flag', async () => {
    await openAtReading();
    expect(screen.getByText('08:15:00').parent.parent).toHaveTextContent(
      '08:15:003.60 µSv/h52.51628, 13.37770 ±8 mAlarm',
    );
  });

  it('deletes a reading through its accessibility action', async () => {
    const rig = await openAtReading();
    await fireEvent(
      screen.getByText('08:15:00').parent.parent,
      'accessibilityAction',
      {
        nativeEvent: { actionName: 'delete' },
      },
    );
    await rig.pass(0.5);
    expect(rig.readings()).toEqual([]);
  });

  it('keeps a reading when its deletion is declined', async () => {
    const rig = await openAtReading();
    rig.confirm.mockResolvedValue(false);
    await press('Delete the reading of 08:15:00');
    expect(rig.readings()).toHaveLength(1);
  });

  it('says when a deletion failed', async () => {
    const rig = await openAtReading();
    await rig.set({ isDiskFull: true });
    await press('Delete the reading of 08:15:00');
    expect(screen.getByText('Could not delete')).toBeVisible();
  });

  it('tells the two 02:00 hours of a clock change apart', async () => {
    const rig = await openApp({ world: { zone: 'Europe/Berlin' } });
    await rig.store({ at: '2026-10-25T00:30:00Z', doseUSv: 1 });
    await rig.store({ at: '2026-10-25T01:30:00Z', doseUSv: 2 });
    await openHistoryAt('2026', 'October', 'Sun 25 Oct');
    expect(
      screen.getByRole('button', { name: /^02:00 \(UTC\+2\).*1\.00 µSv/ }),
    ).toBeVisible();
    expect(
      screen.getByRole('button', { name: /^02:00 \(UTC\+1\).*2\.00 µSv/ }),
    ).toBeVisible();
  });

  it('lists an over-range alarm that has no reading', async () => {
    const rig = await openMonitoring({ world: { rawPacket: OVERCURRENT } });
    await rig.pass(2);
    await openTab('History');
    expect(
      screen.getByRole('button', { name: /^2027.*Over range, no readings/ }),
    ).toBeVisible();
  });
});

describe('Yearly', () => {
  async function openWithDose(doseUSv) {
    const rig = await openApp();
    await rig.store({ at: '2027-01-04T08:15:00Z', doseUSv, isAlarm: true });
    await openTab('Yearly');
    return rig;
  }

  it.each([
    [999, '0.999 mSv', '99.9 %', 'Within limit'],
    [999.999, '0.999 mSv', '99.9 %', 'Within limit'],
    [1000, '1.00 mSv', '100 %', 'Over limit'],
    [0.8, '0.00080 mSv', '< 0.1 %', 'Within limit'],
  ])('shows %d µSv as %s, %s and "%s"', async (doseUSv, ...texts) => {
    await openWithDose(doseUSv);
    texts.forEach(text => expect(screen.getByText(text)).toBeVisible());
  });

  it('changes its status with the allowance, and no past alarm flag', async () => {
    const rig = await openWithDose(1200);
    await saveSetting('Annual allowance (mSv)', '20');
    await openTab('Yearly');
    expect(screen.getByText('Within limit')).toBeVisible();
    expect(rig.column('is_alarm')).toEqual([1]);
  });
});

describe.each([
  ['History', 'readYears'],
  ['Yearly', 'readExposureYear'],
])('%s while monitoring', (tab, readName) => {
  it('follows new readings', async () => {
    const rig = await openMonitoring();
    await openTab(tab);
    await rig.pass(20);
    expect(screen.getAllByText('2 readings · 20 s measured')[0]).toBeVisible();
  });

  it('reads "at least" after an over-range alarm', async () => {
    const rig = await openMonitoring();
    await openTab(tab);
    await rig.pass(10);
    await rig.set({ oneOffPacket: OVERCURRENT });
    expect(screen.getAllByText(/^at least 0\.0+28 [µm]Sv$/)[0]).toBeVisible();
  });

  it.each([
    ['another tab is in front', () => openTab('Settings')],
    ['the app is in the background', rig => rig.set({ isAppVisible: false })],
  ])('reads nothing more while %s', async (_, leave) => {
    const rig = await openMonitoring();
    const read = jest.spyOn(rig.services.history, readName);
    await openTab(tab);
    await leave(rig);
    await rig.pass(70);
    expect(read).toHaveBeenCalledTimes(1);
  });
});
