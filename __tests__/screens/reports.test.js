import { screen } from '@testing-library/react-native';
import { REPORTING } from '../support/rig';
import { choose, openApp, openTab, press } from '../support/screens';

async function openReports(profile) {
  const rig = await openApp({ profile });
  await openTab('Reports');
  return rig;
}

it.each([
  ['No report e-mail is set', {}],
  ['No relay is set', { reportEmail: REPORTING.reportEmail }],
])('says "%s" and links to Settings', async (title, profile) => {
  await openReports(profile);
  expect(screen.getByText(title)).toBeVisible();
  await press('Open Settings');
  expect(screen.getByLabelText('Relay address')).toBeVisible();
});

it('shows the next send', async () => {
  await openReports({ ...REPORTING, reportFrequency: 'weekly' });
  expect(screen.getByText('11 Jan 2027, 00:00')).toBeVisible();
});

it('sends the chosen period now', async () => {
  await openReports(REPORTING);
  await choose('Last week');
  await press('Send now');
  expect(screen.getByText('28 Dec 2026 – 3 Jan 2027')).toBeVisible();
  expect(screen.getByText('Sent')).toBeVisible();
});

it('gives a reason that a person can act on', async () => {
  const rig = await openReports(REPORTING);
  rig.relay.answer = 401;
  await press('Send now');
  expect(
    screen.getByText(
      'The relay refused the secret. Enter the right one in Settings.',
    ),
  ).toBeVisible();
});
