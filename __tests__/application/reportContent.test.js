import { setImmediate as nextTask } from 'node:timers/promises';
import { bulkLoad } from '../../dev/sample-data/bulkLoad';
import { simulateShifts } from '../../dev/sample-data/shifts';
import { OVERCURRENT } from '../support/packets';
import {
  csvOf,
  csvRowsOf,
  pdfPages,
  pdfTextOf,
  sendNow,
  until,
} from '../support/reports';
import {
  NOW,
  REPORTING,
  secAt,
  settled,
  startMonitoring,
  startRig,
} from '../support/rig';

const THREE_DAYS = {
  startSec: secAt('2026-12-10T00:00Z'),
  endSec: secAt('2026-12-13T00:00Z'),
};

const loadThreeDays = rig =>
  bulkLoad(
    { ...rig.services, adapters: rig.adapters },
    simulateShifts([THREE_DAYS], { seed: 2 }),
  );

describe('the CSV', () => {
  it('has six columns, units, and ISO times with the local offset', async () => {
    const rig = await startRig({
      now: '2026-10-25T12:00:00Z',
      profile: REPORTING,
      world: { zone: 'Europe/Berlin' },
    });
    await rig.store({ at: '2026-10-25T00:59:55Z', doseUSv: 1 / 3600 });
    await rig.store({ at: '2026-10-25T01:16:05Z', doseUSv: 25, isAlarm: true });
    expect(csvOf(await sendNow(rig))).toBe(
      'time,rate_uSv_per_h,dose_uSv,lat_deg,lon_deg,alarm\r\n' +
        '2026-10-25T02:59:55+02:00,0.100,0.0002777778,,,0\r\n' +
        '2026-10-25T02:16:05+01:00,9000.000,25.0000000000,,,1\r\n',
    );
  });

  describe('of a long period', () => {
    let body;

    beforeAll(async () => {
      const rig = await startRig({ profile: REPORTING });
      await loadThreeDays(rig);
      body = await sendNow(rig, 'lastMonth');
    });

    it('is zipped, with every row once', () => {
      expect(body.csvZipped).toBe(true);
      expect(csvRowsOf(body).map(row => secAt(row.time))).toEqual(
        Array.from(
          { length: 25_920 },
          (_, index) => THREE_DAYS.startSec + index * 10,
        ),
      );
    });

    it('has a dose column that sums to the total', () => {
      const sumUSv = csvRowsOf(body).reduce(
        (sum, row) => sum + Number(row.dose),
        0,
      );
      expect(sumUSv).toBeCloseTo(body.totalDoseUSv, 5);
    });
  });
});

it('lets an alarm in between two pages, with timers frozen', async () => {
  const roundTrip = jest.fn();
  const rig = await startMonitoring({
    profile: REPORTING,
    roundTrip,
    world: { areTimersFrozen: true },
  });
  await loadThreeDays(rig);
  roundTrip.mockImplementation(nextTask);
  const pagesAtSound = [];
  let pageCount = 0;
  jest
    .spyOn(rig.adapters.sound, 'play')
    .mockImplementation(() => pagesAtSound.push(pageCount));
  await rig.set({
    failsStatement(_, sql) {
      if (sql.includes('LIMIT 1000') && ++pageCount === 10) {
        setImmediate(() =>
          rig.phone.world.update({ oneOffPacket: OVERCURRENT }),
        );
      }
    },
  });
  await sendNow(rig, 'lastMonth');
  await until(() => rig.relay.requests.length === 1);
  expect(pagesAtSound).toEqual([10]);
});

it('ends the 365-day total where the period ends', async () => {
  const rig = await startRig({ profile: REPORTING });
  await rig.store({ at: '2026-01-07T00:00:00Z', doseUSv: 1 });
  await rig.store({ at: NOW, doseUSv: 10 });
  expect((await sendNow(rig, 'yesterday')).last365Days.doseMSv).toBe(0.001);
});

it.each([
  ['today', { alarmCount: 1, overRange: true }],
  ['yesterday', { alarmCount: 0, overRange: false }],
])(
  'reports an over-range alarm of today in %s as %j',
  async (period, figures) => {
    const rig = await startMonitoring({ profile: REPORTING });
    await rig.set({ oneOffPacket: OVERCURRENT });
    expect(await sendNow(rig, period)).toMatchObject(figures);
  },
);

describe('the PDF', () => {
  it('says "no readings" for an empty period, never a dose of zero', async () => {
    const text = pdfTextOf(
      await sendNow(await startRig({ profile: REPORTING })),
    );
    expect(text).toContain('Total dose No readings');
    expect(text).not.toMatch(/0\.00/);
  });

  it('says "at least" after an over-range alarm', async () => {
    const rig = await startMonitoring({ profile: REPORTING });
    await rig.pass(10);
    await rig.set({ oneOffPacket: OVERCURRENT });
    expect(pdfTextOf(await sendNow(rig))).toMatch(
      /Total dose at least 0\.00028.*Peak rate over range/s,
    );
  });

  it.each(['방사선측정', 'Щёжиь', 'Żółść', '放射線測定', '<b>&"'])(
    'prints sixty characters of %s on one page',
    async piece => {
      const profile = {
        ...REPORTING,
        userName: piece.repeat(12),
        affiliation: piece.repeat(16),
      };
      const { pdfBase64 } = await sendNow(await startRig({ profile }));
      const pages = pdfPages(Buffer.from(pdfBase64, 'base64')).map(text =>
        text.replace(/\s/g, ''),
      );
      expect(pages).toEqual([
        expect.stringContaining(
          `Name${profile.userName}Affiliation${profile.affiliation}`,
        ),
      ]);
    },
  );

  it('marks a character that the font lacks, and says so', async () => {
    const rig = await startRig({
      profile: { ...REPORTING, userName: 'Lab กข 🧪' },
    });
    expect(pdfTextOf(await sendNow(rig))).toMatch(
      /Name Lab □□ □\n.*cannot print/s,
    );
  });
});

describe('locations', () => {
  const consent = rig =>
    settled(() => rig.services.profile.giveLocationConsent(REPORTING));
  const latitudes = body => csvRowsOf(body).map(row => row.lat);
  const outsideTheCsv = ({ url, headers, body }) =>
    JSON.stringify([
      url,
      headers,
      { ...body, csvBase64: null, pdfBase64: pdfTextOf(body) },
    ]);
  const COORDINATE = /52\.?516|13\.?377/;

  async function recordAroundConsent() {
    const rig = await startMonitoring({ profile: REPORTING });
    await rig.pass(15);
    await consent(rig);
    await rig.pass(15);
    return rig;
  }

  it('are nowhere in the request by default', async () => {
    const rig = await startMonitoring({ profile: REPORTING });
    await rig.pass(20);
    const body = await sendNow(rig);
    expect(rig.places()).toHaveLength(2);
    expect(csvOf(body) + outsideTheCsv(rig.relay.requests[0])).not.toMatch(
      COORDINATE,
    );
  });

  it('are not even read by default', async () => {
    const rig = await startMonitoring({ profile: REPORTING });
    await rig.pass(20);
    const failsStatement = jest.fn();
    await rig.set({ failsStatement });
    await sendNow(rig);
    expect(new Set(failsStatement.mock.calls.map(([file]) => file))).toEqual(
      new Set(['dose']),
    );
  });

  it('are sent only for readings taken after consent', async () => {
    expect(latitudes(await sendNow(await recordAroundConsent()))).toEqual([
      '',
      '',
      '52.516275',
    ]);
  });

  it('are in the CSV alone', async () => {
    const rig = await recordAroundConsent();
    await sendNow(rig);
    expect(outsideTheCsv(rig.relay.requests[0])).not.toMatch(COORDINATE);
  });

  it('are not sent for earlier readings when the clock was set back before consent', async () => {
    const rig = await startMonitoring({ profile: REPORTING });
    await rig.pass(20);
    await rig.disconnect();
    await rig.set({ clockErrorMs: -3_600_000 });
    await consent(rig);
    await rig.set({ clockErrorMs: 0 });
    expect(latitudes(await sendNow(rig))).toEqual(['', '']);
  });

  it.each([
    [
      'the e-mail address changes',
      rig => rig.saveProfile({ reportEmail: 'other@example.org' }),
    ],
    [
      'the relay changes',
      rig => rig.saveProfile({ relayAddress: 'https://other.example.org' }),
    ],
    [
      'the address changes and changes back',
      rig =>
        rig
          .saveProfile({ reportEmail: 'other@example.org' })
          .then(() => rig.saveProfile(REPORTING)),
    ],
    [
      'consent is withdrawn',
      rig => settled(rig.services.profile.withdrawLocationConsent),
    ],
  ])('are not sent when %s while the job is pending', async (_, change) => {
    const rig = await recordAroundConsent();
    await rig.set({ isOffline: true });
    await sendNow(rig);
    await change(rig);
    await rig.set({ isOffline: false });
    expect(latitudes(rig.relay.requests[0].body)).toEqual(['', '', '']);
  });

  it('are not sent when consent is withdrawn while the report is built', async () => {
    const rig = await recordAroundConsent();
    const font = await rig.adapters.assets.readReportFont();
    jest
      .spyOn(rig.adapters.assets, 'readReportFont')
      .mockImplementationOnce(() =>
        rig.services.profile.withdrawLocationConsent().then(() => font),
      );
    await sendNow(rig);
    expect(rig.relay.requests.map(({ body }) => latitudes(body))).toEqual([
      ['', '', ''],
    ]);
  });
});
