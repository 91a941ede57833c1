import { fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../../src/App';
import { settled, startRig } from './rig';

const METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, left: 0, right: 0, bottom: 34 },
};

export async function showApp(rig) {
  await render(
    <SafeAreaProvider initialMetrics={METRICS}>
      <App services={rig.services} />
    </SafeAreaProvider>,
  );
  await settled();
  return rig;
}

export const openApp = async options => showApp(await startRig(options));

export async function openMonitoring(options) {
  const rig = await openApp(options);
  await rig.connect();
  return rig;
}

export async function press(name, role = 'button') {
  await fireEvent.press(screen.getByRole(role, { name }));
  await settled();
}

export const choose = name => press(name, 'radio');

export const openTab = name => press(new RegExp(`^${name}, tab`));

export const type = (label, text) =>
  fireEvent.changeText(screen.getByLabelText(label), text);

export async function flip(label, isOn) {
  await fireEvent(screen.getByLabelText(label), 'valueChange', isOn);
  await settled();
}

export async function saveSetting(label, text) {
  await openTab('Settings');
  await type(label, text);
  await press('Save');
}

export async function openLocationPrivacy() {
  await openTab('Settings');
  await press(/^Location privacy/);
}

export async function openHistoryAt(...titles) {
  await openTab('History');
  for (const title of titles) {
    await press(new RegExp(`^${title}`));
  }
}

export async function onboard({ locationChoice = 'Allow location' } = {}) {
  for (const step of [
    'Get started',
    'Allow Bluetooth',
    locationChoice,
    'Allow notifications',
  ]) {
    await press(step);
  }
  await type('Name', 'Sample Wearer');
  await press('Save and continue');
}
