import { screen } from '@testing-library/react-native';
import { openApp, press } from '../support/screens';

async function openConnect(world) {
  const rig = await openApp({ world });
  await press('Connect');
  return rig;
}

it('lists a detector once, with its signal and when it was last seen', async () => {
  const rig = await openConnect();
  await rig.pass(3);
  expect(screen.getByText('Signal -58 dBm · last seen 10:00:03')).toBeVisible();
});

it('links to the Bluetooth settings when Bluetooth is off', async () => {
  const rig = await openConnect({ isBluetoothOn: false });
  await press('Open Bluetooth settings');
  expect(rig.titlesOf('settings')).toEqual(['Bluetooth']);
});

it('starts scanning when Bluetooth comes on', async () => {
  const rig = await openConnect({ isBluetoothOn: false });
  await rig.set({ isBluetoothOn: true });
  expect(rig.made('scan')).toHaveLength(1);
});

it('explains a denied permission and links to the settings', async () => {
  const rig = await openConnect({ bluetoothPermission: false });
  expect(screen.getByText('Bluetooth permission is denied')).toBeVisible();
  await press('Open settings');
  expect(rig.titlesOf('settings')).toEqual(['Dosewarden']);
});

it('finds the detector on Retry', async () => {
  const rig = await openConnect({ isDetectorInRange: false });
  await rig.pass(15);
  await rig.set({ isDetectorInRange: true });
  await press('Retry');
  await rig.pass(1);
  expect(screen.getByText('AtomFast (simulated)')).toBeVisible();
});
