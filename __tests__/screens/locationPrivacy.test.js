import { screen } from '@testing-library/react-native';
import { REPORTING, startRig } from '../support/rig';
import {
  choose,
  flip,
  openApp,
  openLocationPrivacy,
  openMonitoring,
  openTab,
  press,
  showApp,
} from '../support/screens';
import { PLACE } from '../support/stores';

async function openWithOldAndNewPlace() {
  const rig = await openApp();
  await rig.store({ at: '2026-11-01T10:00:00Z', place: PLACE });
  await rig.store({ at: '2027-01-06T10:00:00Z', place: PLACE });
  await openLocationPrivacy();
  return rig;
}

it('says how many locations are stored', async () => {
  await openWithOldAndNewPlace();
  expect(screen.getByText('2 locations stored')).toBeVisible();
});

it('erases them all once confirmed', async () => {
  await openWithOldAndNewPlace();
  await press('Erase all locations');
  expect(screen.getByText('0 locations stored')).toBeVisible();
});

it('erases the older ones once a shorter time is confirmed', async () => {
  await openWithOldAndNewPlace();
  await choose('30 days');
  expect(screen.getByText('1 location stored')).toBeVisible();
});

it('changes nothing when a shorter time is declined', async () => {
  const rig = await openWithOldAndNewPlace();
  rig.confirm.mockResolvedValue(false);
  await choose('30 days');
  expect(rig.places()).toHaveLength(2);
  expect(screen.getByRole('radio', { name: 'Until erased' })).toBeChecked();
});

it('rounds an approximate location before it is stored', async () => {
  const rig = await openMonitoring();
  await openLocationPrivacy();
  await choose('Approximate');
  await rig.pass(10);
  expect(rig.places()).toEqual([
    {
      reading_id: 1,
      lat_microdeg: 52_520_000,
      lon_microdeg: 13_380_000,
      accuracy_m: 1000,
    },
  ]);
});

it('stops the GPS on Off', async () => {
  const rig = await openMonitoring();
  await rig.pass(4);
  await openLocationPrivacy();
  await choose('Off');
  await rig.pass(10);
  expect(rig.phone.world.get().isGpsRunning).toBe(false);
  expect(rig.places()).toEqual([]);
});

it('says "No location" 60 s after the last fix, and stores no more', async () => {
  const rig = await openMonitoring();
  await rig.pass(1);
  await rig.set({ fix: null });
  await rig.pass(79);
  expect(rig.readings()).toHaveLength(8);
  expect(rig.places().map(place => place.reading_id)).toEqual([
    1, 2, 3, 4, 5, 6,
  ]);
  expect(screen.getByText('No location')).toBeVisible();
});

it('offers to start afresh when the key is gone', async () => {
  const rig = await startRig();
  await rig.store({ at: '2027-01-06T10:00:00Z', place: PLACE });
  rig.phone.keychainItems.delete('location-key');
  await rig.launch();
  await showApp(rig);
  expect(screen.getByText('Stored locations cannot be read')).toBeVisible();

  await press('Open Location privacy');
  await press('Erase and start afresh');
  await rig.store({ at: '2027-01-07T09:00:00Z', place: PLACE });
  expect(screen.getByText('1 location stored')).toBeVisible();
});

describe('including locations in reports', () => {
  async function turnOn({ isConfirmed }) {
    const rig = await openApp({ profile: REPORTING });
    rig.confirm.mockResolvedValue(isConfirmed);
    await openLocationPrivacy();
    await flip('Include locations in reports', true);
    return rig;
  }

  it('asks first, naming the recipient and what they will see', async () => {
    const rig = await turnOn({ isConfirmed: false });
    expect(rig.confirm.mock.calls[0][0].message).toMatch(
      /^records@example\.org will see your name and your whereabouts together/,
    );
  });

  it.each([
    [true, 'Included'],
    [false, 'Not included'],
  ])('answered with %s, shows "%s" on Reports', async (isConfirmed, shown) => {
    await turnOn({ isConfirmed });
    await openTab('Reports');
    expect(screen.getByText(shown)).toBeVisible();
  });

  it('no longer promises that no report holds them', async () => {
    await turnOn({ isConfirmed: true });
    expect(screen.queryByText(/No report, log/)).toBeNull();
  });
});
