import { bulkLoad } from '../../dev/sample-data/bulkLoad';
import { simulateShifts } from '../../dev/sample-data/shifts';
import { sendNow } from '../support/reports';
import {
  REPORTING,
  secAt,
  settled,
  startMonitoring,
  startRig,
} from '../support/rig';

const DAILY = { ...REPORTING, reportFrequency: 'daily' };
const NEXT_MORNING = '2027-01-08T07:00:00Z';

const wake = rig => settled(rig.services.lifecycle.wake);

async function sendAnswered(answer) {
  const rig = await startRig({ profile: REPORTING });
  rig.relay.answer = answer;
  await sendNow(rig);
  return rig;
}

async function launchHeadlessAt(isoTime, profile = DAILY) {
  const rig = await startRig({ profile });
  await rig.set({ isAppVisible: false });
  await rig.relaunchAt(isoTime);
  return rig;
}

it('posts to the relay with the secret and the install id', async () => {
  const rig = await sendAnswered(200);
  expect(rig.relay.requests).toMatchObject([
    {
      url: 'https://relay.example.org/reports',
      headers: {
        Authorization: `Bearer ${REPORTING.relaySecret}`,
        'X-Install-Id': rig.phone.keychainItems.get('install-id'),
      },
    },
  ]);
});

it('sends one mail for two triggers at once', async () => {
  const rig = await launchHeadlessAt(NEXT_MORNING);
  await settled(() => {
    rig.phone.world.update({ isAppVisible: true });
    return rig.services.lifecycle.wake();
  });
  expect(rig.relay.requests).toHaveLength(1);
});

it('makes one job for a double tap on Send now', async () => {
  const rig = await sendAnswered(() => new Promise(() => {}));
  await rig.pass(1);
  await sendNow(rig);
  expect(rig.jobs()).toHaveLength(1);
});

it('includes the open window in Send now', async () => {
  const rig = await startMonitoring({
    profile: { ...REPORTING, storeIntervalSec: 300 },
    world: { rateUSvH: 360 },
  });
  await rig.pass(20);
  expect((await sendNow(rig)).totalDoseUSv).toBe(2);
});

it('reports a day again that was sent while the clock was ahead', async () => {
  const rig = await startRig({ profile: DAILY });
  await rig.relaunchAt('2027-01-10T07:00:00Z');
  await rig.relaunchAt(NEXT_MORNING);
  await rig.store({ at: NEXT_MORNING, doseUSv: 25 });
  await rig.relaunchAt('2027-01-09T07:00:00Z');
  expect(rig.relay.requests.map(({ body }) => body.totalDoseUSv)).toEqual([
    0, 0, 0, 25,
  ]);
});

it.each(['2027-01-07T23:10:00Z', '2001-01-01T00:00:00Z'])(
  'sends nothing twice after the clock was set back to %s',
  async wrongTime => {
    const rig = await startRig({ profile: DAILY });
    for (const isoTime of [NEXT_MORNING, wrongTime, NEXT_MORNING]) {
      await rig.relaunchAt(isoTime);
    }
    expect(rig.relay.requests).toHaveLength(1);
  },
);

it('makes forty jobs for forty days away, with no hole or overlap', async () => {
  const rig = await startRig({
    now: '2027-03-01T10:00:00Z',
    profile: DAILY,
    world: { zone: 'Europe/Berlin', isOffline: true },
  });
  await rig.relaunchAt('2027-04-10T10:00:00Z');
  const jobs = rig.jobs();
  expect(jobs).toHaveLength(40);
  expect([
    ...jobs.map(job => job.start_sec),
    secAt('2027-04-10T00:00+02:00'),
  ]).toEqual([
    secAt('2027-03-01T00:00+01:00'),
    ...jobs.map(job => job.end_sec),
  ]);
});

it('sends past midnight from a pocket, with the window that was open at midnight', async () => {
  const rig = await startMonitoring({
    now: '2027-01-07T23:58:30Z',
    profile: { ...DAILY, storeIntervalSec: 60 },
  });
  await rig.set({ isAppVisible: false, areTimersFrozen: true });
  await rig.pass(125);
  expect(rig.relay.requests).toMatchObject([{ body: { readingCount: 2 } }]);
});

describe('offline', () => {
  async function sendOffline() {
    const rig = await startRig({
      profile: REPORTING,
      world: { isOffline: true },
    });
    await sendNow(rig);
    await rig.pass(120);
    return rig;
  }

  it('counts no attempt', async () => {
    expect((await sendOffline()).jobs()).toMatchObject([
      { status: 'pending', attempts: 0 },
    ]);
  });

  it('sends once back online', async () => {
    const rig = await sendOffline();
    await rig.set({ isOffline: false });
    expect(rig.jobs()).toMatchObject([{ status: 'sent', attempts: 1 }]);
  });
});

it.each([
  [204, 'pending', 'notARelay'],
  [502, 'pending', 'relayFault'],
  [400, 'failed', 'refused'],
  [403, 'failed', 'recipientNotAllowed'],
  [413, 'failed', 'tooLarge'],
])('leaves a job that was answered %i %s', async (answer, status, reason) => {
  expect((await sendAnswered(answer)).jobs()).toMatchObject([
    { status, attempts: 1, last_error: reason },
  ]);
});

it('does not retry a 4xx', async () => {
  const rig = await sendAnswered(401);
  await rig.relaunchAt(NEXT_MORNING);
  expect(rig.relay.requests).toHaveLength(1);
});

it('retries after 1, 5 and 30 minutes, and then waits for a launch', async () => {
  const triesAtMs = [];
  const rig = await sendAnswered(() => {
    triesAtMs.push(Date.now());
    return 500;
  });
  await rig.pass(70 * 60);
  expect(triesAtMs.map(atMs => (atMs - triesAtMs[0]) / 60_000)).toEqual([
    0, 1, 6, 36,
  ]);
});

it('puts a job that a crash left sending back to pending', async () => {
  const rig = await sendAnswered(() => new Promise(() => {}));
  await rig.launch();
  expect(rig.jobs()).toMatchObject([
    { status: 'pending', attempts: 1, last_error: 'interrupted' },
  ]);
});

it('sends the same report id on every try', async () => {
  const rig = await sendAnswered(500);
  await rig.pass(60);
  const [{ report_id: reportId }] = rig.jobs();
  expect(rig.relay.requests.map(({ body }) => body.reportId)).toEqual([
    reportId,
    reportId,
  ]);
});

it('keeps a due job waiting until a relay is set', async () => {
  const rig = await startRig({ profile: { reportFrequency: 'daily' } });
  await rig.relaunchAt(NEXT_MORNING);
  await rig.saveProfile(REPORTING);
  expect(rig.jobs()).toMatchObject([{ status: 'sent', attempts: 1 }]);
});

it('asks for the secret when the keychain has lost it', async () => {
  const rig = await startRig({ profile: REPORTING });
  rig.phone.keychainItems.clear();
  await sendNow(rig);
  expect(rig.jobs()).toMatchObject([{ last_error: 'noSecret' }]);
});

describe('a background wake', () => {
  it('sends one due report', async () => {
    const rig = await launchHeadlessAt('2027-01-10T07:00:00Z');
    await wake(rig);
    expect(rig.jobs().map(job => job.status)).toEqual([
      'sent',
      'pending',
      'pending',
    ]);
  });

  it('leaves a large report for later', async () => {
    const rig = await launchHeadlessAt('2027-01-11T07:00:00Z', {
      ...DAILY,
      reportFrequency: 'weekly',
    });
    const shift = {
      startSec: secAt('2027-01-05T00:00Z'),
      endSec: secAt('2027-01-08T00:00Z'),
    };
    await bulkLoad(
      { ...rig.services, adapters: rig.adapters },
      simulateShifts([shift], { seed: 1 }),
    );
    await wake(rig);
    expect(rig.jobs()).toMatchObject([{ status: 'pending', attempts: 0 }]);
  });
});

it('holds a due report back while readings of its period wait for the disk', async () => {
  const rig = await startMonitoring({
    now: '2027-01-07T23:59:30Z',
    profile: DAILY,
  });
  await rig.set({
    failsStatement: (_, sql) => sql.startsWith('INSERT INTO readings'),
  });
  await rig.pass(60);
  await rig.set({ failsStatement: null });
  await rig.pass(15);
  expect(rig.relay.requests).toMatchObject([{ body: { readingCount: 3 } }]);
});
