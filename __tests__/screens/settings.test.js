import { screen } from '@testing-library/react-native';
import { REPORTING } from '../support/rig';
import {
  choose,
  flip,
  openApp,
  openTab,
  press,
  saveSetting,
  type,
} from '../support/screens';

const ALLOWANCE = 'Annual allowance (mSv)';

const storedSettings = rig =>
  JSON.parse(rig.phone.keyValues.get('settings.v1'));

it.each(['1,5', ' 1.5 '])(
  'saves an allowance typed as %j as 1.5',
  async text => {
    const rig = await openApp();
    await saveSetting(ALLOWANCE, text);
    expect(storedSettings(rig).annualAllowanceMSv).toBe(1.5);
    expect(screen.getByText('Saved')).toBeVisible();
  },
);

it.each([
  [ALLOWANCE, '1,5x', /Enter a number only/],
  ['Relay address', 'http://relay.example.org', /Use https:/],
])('refuses %s typed as %j, under the field', async (label, text, error) => {
  await openApp({ profile: REPORTING });
  await saveSetting(label, text);
  expect(screen.getByLabelText(label).parent).toHaveTextContent(error);
});

it('shows the rate that the typed allowance amounts to', async () => {
  await openApp();
  await openTab('Settings');
  await type(ALLOWANCE, '20');
  expect(
    screen.getByText(/above 2\.28 µSv\/h.*typically 0\.05–0\.2/),
  ).toBeVisible();
});

it('saves the sound switch and the report frequency', async () => {
  const rig = await openApp();
  await openTab('Settings');
  await flip('Alarm sound', false);
  await choose('Weekly');
  await press('Save');
  expect(storedSettings(rig)).toMatchObject({
    alarmSound: false,
    reportFrequency: 'weekly',
  });
});

it('shows a failed save and keeps what was typed', async () => {
  const rig = await openApp();
  await rig.set({ isDiskFull: true });
  await saveSetting('Name', 'Other Wearer');
  expect(screen.getByText(/Could not save/)).toBeVisible();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Other Wearer');
});

it('keeps the saved secret when its field is left empty', async () => {
  const rig = await openApp({ profile: REPORTING });
  await saveSetting('Name', 'Other Wearer');
  expect(rig.phone.keychainItems.get('relay-secret')).toBe(
    REPORTING.relaySecret,
  );
});

it('removes the secret with the relay address', async () => {
  const rig = await openApp({ profile: REPORTING });
  await saveSetting('Relay address', '');
  expect(rig.phone.keychainItems.has('relay-secret')).toBe(false);
});
