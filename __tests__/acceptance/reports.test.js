import { screen } from '@testing-library/react-native';
import axios from 'axios';
import { startFakeRelay } from '../../dev/relay-fake/server.mjs';
import { until } from '../support/reports';
import { REPORTING, startRig } from '../support/rig';
import { openTab, press, showApp } from '../support/screens';

let relay;

beforeEach(async () => {
  relay = await startFakeRelay();
});

afterEach(() => relay.close());

async function openAfterMidnight(relayAddress) {
  const rig = await startRig({
    http: axios.create(),
    profile: { ...REPORTING, relayAddress, reportFrequency: 'daily' },
  });
  await rig.relaunchAt('2027-01-08T00:00:01Z');
  await showApp(rig);
  await openTab('Reports');
  return rig;
}

const afterAttempt = (rig, count) =>
  until(
    () =>
      rig.jobs()[0]?.attempts === count && rig.jobs()[0].status !== 'sending',
  );

async function openWithUnreachableRelay() {
  const closed = await startFakeRelay();
  closed.close();
  const rig = await openAfterMidnight(closed.address);
  await afterAttempt(rig, 1);
  return rig;
}

async function failFourMoreTimes(rig) {
  for (const count of [2, 3, 4, 5]) {
    await rig.set({ isAppVisible: false, clockErrorMs: count * 3_600_000 });
    await rig.set({ isAppVisible: true });
    await afterAttempt(rig, count);
  }
}

describe('10. Daily report', () => {
  it('sends the previous day when the app is opened after midnight', async () => {
    const rig = await openAfterMidnight(relay.address);
    await afterAttempt(rig, 1);
    expect(screen.getByText('7 Jan 2027')).toBeVisible();
    expect(screen.getByText('Sent')).toBeVisible();
    expect(relay.received).toHaveLength(1);
  });
});

describe('11. Report failure', () => {
  it('keeps the job pending while the relay is unreachable', async () => {
    await openWithUnreachableRelay();
    expect(screen.getByText('Pending')).toBeVisible();
    expect(screen.getByText(/The relay did not answer/)).toBeVisible();
  });

  it('marks it failed after five attempts', async () => {
    await failFourMoreTimes(await openWithUnreachableRelay());
    expect(screen.getByText('Failed')).toBeVisible();
  });

  it('sends it on Retry', async () => {
    const rig = await openWithUnreachableRelay();
    await failFourMoreTimes(rig);
    await rig.saveProfile({ relayAddress: relay.address });
    await press(/^Retry/);
    await afterAttempt(rig, 1);
    expect(screen.getByText('Sent')).toBeVisible();
  });

  it('gives up on a hanging relay after 20 seconds', async () => {
    relay.answerWith('hang');
    const rig = await openAfterMidnight(relay.address);
    await until(() => relay.received.length === 1);
    await rig.pass(19.5);
    expect(screen.getByText('Sending')).toBeVisible();
    await rig.pass(0.5);
    await afterAttempt(rig, 1);
    expect(screen.getByText('Pending')).toBeVisible();
  });
});
