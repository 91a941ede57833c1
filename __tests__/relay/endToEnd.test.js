import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { screen } from '@testing-library/react-native';
import axios from 'axios';
import { startInbox } from '../../dev/inbox.mjs';
import { pdfPages, sendNow, until } from '../support/reports';
import { REPORTING, startRig } from '../support/rig';
import { openHistoryAt, openMonitoring } from '../support/screens';

let inbox;
let relay;

async function startRelayProcess(smtpOptions) {
  inbox = await startInbox(smtpOptions);
  relay = spawn(process.execPath, ['relay/main.js'], {
    env: {
      RELAY_SECRETS: REPORTING.relaySecret,
      SMTP_URL: inbox.url,
      MAIL_FROM: 'reports@example.org',
      PORT: '0',
    },
  });
  const [relayAddress] = /http:\S+/.exec(await once(relay.stdout, 'data'));
  return { http: axios.create(), profile: { ...REPORTING, relayAddress } };
}

async function send(rig) {
  await sendNow(rig);
  // The SMTP server in this process greets on a timer.
  jest.useRealTimers();
  await until(() => rig.jobs()[0].status !== 'sending');
}

afterEach(() => {
  relay?.kill();
  return inbox?.close();
});

it('refuses to start without its settings', () => {
  const { status, stderr } = spawnSync(process.execPath, ['relay/main.js'], {
    env: {},
    encoding: 'utf8',
  });
  expect([status, stderr]).toEqual([
    1,
    expect.stringMatching(/RELAY_SECRETS.*SMTP_URL.*MAIL_FROM/s),
  ]);
});

it('delivers a mail whose figures equal History’s', async () => {
  const rig = await openMonitoring(await startRelayProcess());
  await rig.pass(40);
  await rig.set({ rateUSvH: 250 });
  await rig.pass(20);
  await rig.disconnect();
  await openHistoryAt('2027', 'January');
  expect(screen.getByRole('button', { name: /^Thu 7 Jan/ })).toHaveTextContent(
    /1\.39 µSv6 readings · 1 min measuredPeak 250\.00 µSv\/h/,
  );

  await send(rig);
  const [{ text, attachments }] = inbox.mails;
  expect(text).toContain(
    'Total dose: 1.39 µSv\nTime measured: 1 min\nReadings: 6\nPeak rate: 250.00 µSv/h\nAlarms: 1',
  );
  expect(pdfPages(attachments[0].content)[0]).toMatch(
    /1\.39 .Sv.*6 readings · 1 min measured.*250\.00 .Sv\/h/s,
  );
});

it('finishes a mail that is under way when it is told to stop', async () => {
  const options = await startRelayProcess({
    onRcptTo(address, session, done) {
      relay.kill('SIGTERM');
      setTimeout(done, 200);
    },
  });
  const exiting = once(relay, 'exit');
  const rig = await startRig(options);
  await send(rig);
  expect(rig.jobs()).toMatchObject([{ status: 'sent' }]);
  expect((await exiting)[0]).toBe(0);
});
