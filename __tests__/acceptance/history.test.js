import { screen } from '@testing-library/react-native';
import { openApp, openHistoryAt, openTab, press } from '../support/screens';

async function openWithTwoDays() {
  const rig = await openApp();
  await rig.store({ at: '2027-01-04T08:15:00Z', doseUSv: 100 });
  await rig.store({ at: '2027-01-04T08:45:30Z', doseUSv: 50 });
  await rig.store({ at: '2027-01-05T09:00:00Z', doseUSv: 250 });
}

describe('6. History totals', () => {
  it('gives a month the sum of its days', async () => {
    await openWithTwoDays();
    await openHistoryAt('2027');
    await press(/^January 2027.*400\.00 µSv/);
    expect(
      screen.getByRole('button', { name: /^Mon 4 Jan 2027.*150\.00 µSv/ }),
    ).toBeVisible();
    expect(
      screen.getByRole('button', { name: /^Tue 5 Jan 2027.*250\.00 µSv/ }),
    ).toBeVisible();
  });

  it('lists single readings at the hour level', async () => {
    await openWithTwoDays();
    await openHistoryAt('2027', 'January', 'Mon 4 Jan', '08:00');
    expect(screen.getByText('08:15:00')).toBeVisible();
    expect(screen.getByText('08:45:30')).toBeVisible();
  });
});

describe('7. Yearly exposure', () => {
  it('counts the last 365 days and nothing older', async () => {
    const rig = await openApp();
    await rig.store({ at: '2025-12-03T10:00:00Z', doseUSv: 500 });
    await rig.store({ at: '2026-03-01T10:00:00Z', doseUSv: 700 });
    await rig.store({ at: '2027-01-06T10:00:00Z', doseUSv: 500 });
    await openTab('Yearly');
    expect(screen.getByText('1.20 mSv')).toBeVisible();
    expect(screen.getByText('120 %')).toBeVisible();
    expect(screen.getByText('Over limit')).toBeVisible();
  });
});

describe('8. Deletion', () => {
  it('lowers the history and yearly totals by the deleted day', async () => {
    await openWithTwoDays();
    await openHistoryAt('2027', 'January', 'Mon 4 Jan');
    await press('Delete this day');
    await press('Back');
    expect(
      screen.getByRole('button', { name: /^January 2027.*250\.00 µSv/ }),
    ).toBeVisible();
    await openTab('Yearly');
    expect(screen.getByText('0.25 mSv')).toBeVisible();
  });
});
