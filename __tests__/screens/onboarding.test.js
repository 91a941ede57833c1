import { screen } from '@testing-library/react-native';
import { onboard, openApp, press } from '../support/screens';

const PROMISE =
  /Your locations stay on this phone, encrypted and apart from your name/;

it('makes the promise before it asks for location', async () => {
  const rig = await openApp({ profile: null });
  await press('Get started');
  await press('Allow Bluetooth');
  expect(screen.getByText(PROMISE)).toBeVisible();
  expect(rig.titlesOf('permission')).not.toContain('location');
});

it('makes it before the Bluetooth step where that asks for location', async () => {
  await openApp({ profile: null, world: { bluetoothNeedsLocation: true } });
  await press('Get started');
  expect(screen.getByText(PROMISE)).toBeVisible();
});

it('never runs the GPS after a refusal, even with the permission', async () => {
  const rig = await openApp({ profile: null });
  await onboard({ locationChoice: 'Continue without location' });
  await rig.connect();
  await rig.pass(10);
  expect(rig.readings()).toHaveLength(1);
  expect(rig.phone.world.get().isGpsRunning).toBe(false);
});

it('does not take over the keychain items of an earlier install', async () => {
  const rig = await openApp({ profile: null });
  rig.phone.keychainItems.set('install-id', 'old').set('relay-secret', 'old');
  await onboard();
  expect([...rig.phone.keychainItems]).toEqual([
    ['install-id', expect.stringMatching(/^[\da-f-]{36}$/)],
  ]);
});

it('finishes although the keychain is failing', async () => {
  await openApp({ profile: null, world: { isKeychainLocked: true } });
  await onboard();
  expect(screen.getByText('Connect a detector')).toBeVisible();
});
