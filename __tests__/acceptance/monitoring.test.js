import { screen } from '@testing-library/react-native';
import { onboard, openApp, openMonitoring, press } from '../support/screens';

describe('1. First run', () => {
  it('asks for each permission in turn', async () => {
    const rig = await openApp({ profile: null });
    await onboard();
    expect(rig.titlesOf('permission')).toEqual([
      'bluetooth',
      'location',
      'notifications',
    ]);
  });

  it('ends at Connect, with Live not connected behind it', async () => {
    await openApp({ profile: null });
    await onboard();
    expect(screen.getByText('Connect a detector')).toBeVisible();
    await press('Back');
    expect(screen.getByText('Not connected')).toBeVisible();
  });
});

describe('2. Scanning', () => {
  it('explains that Bluetooth is off, and starts no scan', async () => {
    const rig = await openApp({ world: { isBluetoothOn: false } });
    await press('Connect');
    expect(screen.getByText('Bluetooth is off')).toBeVisible();
    expect(rig.made('scan')).toEqual([]);
  });

  it('says "No detector found" after 15 seconds', async () => {
    const rig = await openApp({ world: { isDetectorInRange: false } });
    await press('Connect');
    await rig.pass(14.5);
    expect(screen.queryByText('No detector found')).toBeNull();
    await rig.pass(0.5);
    expect(screen.getByText('No detector found')).toBeVisible();
  });
});

describe('3. Live reading', () => {
  it('shows 0.10 µSv/h as 0.88 mSv/yr and normal', async () => {
    const rig = await openApp();
    await press('Connect');
    await rig.pass(1);
    await press(/AtomFast/);
    await rig.pass(3);
    expect(screen.getByText('0.10 µSv/h')).toBeVisible();
    expect(screen.getByText('0.88 mSv/yr')).toBeVisible();
    expect(screen.getByText('Normal')).toBeVisible();
  });
});

describe('4. Alarm', () => {
  it('sounds, shows the banner and stores an event at 0.2 µSv/h', async () => {
    const rig = await openMonitoring({ world: { rateUSvH: 0.2 } });
    await rig.pass(2);
    expect(screen.getByText('1.75 mSv/yr')).toBeVisible();
    expect(screen.getByText('Dose rate alarm')).toBeVisible();
    expect(rig.made('sound')).toHaveLength(1);
    expect(rig.alarmEvents()).toMatchObject([{ peak_nsv_h: 200, is_open: 1 }]);
  });

  it('posts a notification in the background', async () => {
    const rig = await openMonitoring();
    await rig.set({ isAppVisible: false, rateUSvH: 0.2 });
    await rig.pass(2);
    expect(rig.made('notification')).toMatchObject([
      { title: 'Dose rate alarm', withTone: true },
    ]);
  });
});

describe('5. Storage with location', () => {
  it('stores six readings in 60 seconds, each with coordinates', async () => {
    const rig = await openMonitoring();
    await rig.pass(60);
    expect(screen.getByText('6 readings · 1 min measured')).toBeVisible();
    expect(rig.places()).toEqual(
      rig.column('id').map(id => ({
        reading_id: id,
        lat_microdeg: 52_516_275,
        lon_microdeg: 13_377_704,
        accuracy_m: 8,
      })),
    );
  });

  it('stores them without coordinates when location is denied', async () => {
    const rig = await openMonitoring({ world: { locationPermission: false } });
    await rig.pass(60);
    expect(rig.readings()).toHaveLength(6);
    expect(rig.places()).toEqual([]);
    expect(screen.getByText('No location')).toBeVisible();
  });
});

describe('12. Reconnect', () => {
  it('reconnects by itself and stores nothing for the gap', async () => {
    const rig = await openMonitoring();
    await rig.pass(20);
    await rig.set({ isDetectorInRange: false });
    await rig.pass(100);
    await rig.set({ isDetectorInRange: true });
    await rig.pass(20.5);
    expect(screen.getByText('Connected')).toBeVisible();
    const [firstSec] = rig.column('taken_at_sec');
    expect(rig.column('taken_at_sec').map(atSec => atSec - firstSec)).toEqual([
      0, 10, 121, 131,
    ]);
  });
});
