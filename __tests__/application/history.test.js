import fc from 'fast-check';
import { bulkLoad } from '../../dev/sample-data/bulkLoad';
import { toUSv } from '../../src/domain/dose';
import { NOW, secAt, startMonitoring, startRig } from '../support/rig';
import { PLACE } from '../support/stores';

const dayAt = async (rig, isoTime) =>
  (await rig.services.history.readPeriod('day', secAt(isoTime))).period;
const readingsAt = async (rig, isoTime) =>
  (await rig.services.history.readHour(secAt(isoTime))).readings;

it.each([
  ['2026-03-29T12:00Z', 23],
  ['2026-10-25T12:00Z', 25],
])(
  'at 1 µSv/h round the clock in Berlin, the day of %s totals %i µSv',
  async (noon, doseUSv) => {
    const rig = await startRig({ world: { zone: 'Europe/Berlin' } });
    const twoDays = Array.from({ length: 2880 }, (_, minute) => ({
      takenAtSec: secAt(noon) - 86_400 + minute * 60,
      measuredSec: 60,
      doseNSvHSec: 60_000,
      peakNSvH: 1000,
      isAlarm: false,
      place: PLACE,
    }));
    await bulkLoad({ ...rig.services, adapters: rig.adapters }, [twoDays]);
    expect(toUSv((await dayAt(rig, noon)).doseNSvHSec)).toBe(doseUSv);
  },
);

it.each([
  ['UTC', [3, 4]],
  ['Asia/Kathmandu', [1, 6]],
  ['America/St_Johns', [7]],
])('in %s groups the same 7 µSv into days of %j', async (zone, daysUSv) => {
  const rig = await startRig();
  await rig.store({ at: '2027-01-04T18:14:59Z', doseUSv: 1 });
  await rig.store({ at: '2027-01-04T18:15:00Z', doseUSv: 2 });
  await rig.store({ at: '2027-01-05T03:29:59Z', doseUSv: 4 });
  await rig.set({ zone });
  const { period, children } = await rig.services.history.readPeriod(
    'month',
    secAt(NOW),
  );
  expect(children.map(day => toUSv(day.doseNSvHSec)).filter(Boolean)).toEqual(
    daysUSv,
  );
  expect(toUSv(period.doseNSvHSec)).toBe(7);
});

it('cuts the 365 days at the exact reading, in the total and in the highest days', async () => {
  const rig = await startRig({ now: '2027-01-07T10:07:13Z' });
  await rig.store({ at: '2026-01-07T10:07:12Z', doseUSv: 1 });
  await rig.store({ at: '2026-01-07T10:07:13Z', doseUSv: 2 });
  expect(await rig.services.history.readExposureYear()).toMatchObject({
    doseMSv: 0.002,
    highestDays: [{ doseNSvHSec: 7_200_000 }],
  });
});

it('lists the five highest days, highest first', async () => {
  const rig = await startRig();
  for (const [index, doseUSv] of [3, 6, 1, 5, 2, 4].entries()) {
    await rig.store({ at: `2026-0${index + 2}-01T10:00:00Z`, doseUSv });
  }
  const { highestDays } = await rig.services.history.readExposureYear();
  expect(highestDays.map(day => toUSv(day.doseNSvHSec))).toEqual([
    6, 5, 4, 3, 2,
  ]);
});

describe('deleting', () => {
  async function storeThree() {
    const rig = await startRig();
    await rig.store({
      at: '2027-01-04T08:00:00Z',
      peakUSvH: 900,
      place: PLACE,
    });
    await rig.store({ at: '2027-01-05T08:00:00Z', peakUSvH: 1, place: PLACE });
    await rig.store({ at: '2027-01-04T08:00:10Z', peakUSvH: 2, place: PLACE });
    return rig;
  }

  const removeReading = async (rig, index, isoTime = '2027-01-04T08:00Z') =>
    rig.services.history.removeReading((await readingsAt(rig, isoTime))[index]);

  it('a reading deletes its location', async () => {
    const rig = await storeThree();
    await removeReading(rig, 0);
    expect(rig.places()).toMatchObject([{ reading_id: 2 }, { reading_id: 3 }]);
  });

  it('a day deletes its locations and no others', async () => {
    const rig = await storeThree();
    await rig.services.history.removeDay(await dayAt(rig, '2027-01-04T12:00Z'));
    expect(rig.places()).toMatchObject([{ reading_id: 2 }]);
  });

  it('is refused while the location cannot be deleted too', async () => {
    const rig = await storeThree();
    await rig.set({ isKeychainLocked: true });
    await rig.launch();
    await expect(removeReading(rig, 0)).rejects.toThrow('unavailable');
    expect(rig.readings()).toHaveLength(3);
  });

  it('the newest reading does not free its id', async () => {
    const rig = await storeThree();
    await removeReading(rig, 1);
    await rig.store({ at: NOW });
    expect(rig.column('id')).toEqual([1, 2, 4]);
  });

  it('the reading that held a peak lowers it at every level', async () => {
    const rig = await storeThree();
    await removeReading(rig, 0);
    const { history } = rig.services;
    const atSec = secAt('2027-01-04T08:00Z');
    const levels = await Promise.all([
      history.readYears(),
      ...['year', 'month', 'day'].map(unit => history.readPeriod(unit, atSec)),
      history.readHour(atSec),
    ]);
    expect(levels.map(({ period }) => period.peakNSvH)).toEqual(
      Array(5).fill(2000),
    );
  });

  describe('around an alarm event', () => {
    async function recordAlarm(now = NOW) {
      const rig = await startMonitoring({ now });
      await rig.pass(10);
      await rig.set({ rateUSvH: 5 });
      await rig.pass(20);
      await rig.disconnect();
      return rig;
    }

    it('an earlier reading leaves it linked to its own', async () => {
      const rig = await recordAlarm();
      await removeReading(rig, 0, NOW);
      expect(rig.alarmEvents()).toMatchObject([{ reading_id: 2 }]);
    });

    it('its reading links it to the next in its span', async () => {
      const rig = await recordAlarm();
      await removeReading(rig, 1, NOW);
      expect(rig.alarmEvents()).toMatchObject([{ reading_id: 3 }]);
    });

    it('the last reading in its span deletes it', async () => {
      const rig = await recordAlarm();
      await removeReading(rig, 1, NOW);
      await removeReading(rig, 1, NOW);
      expect(rig.alarmEvents()).toEqual([]);
    });

    it('its day deletes it', async () => {
      const rig = await recordAlarm();
      await rig.services.history.removeDay(await dayAt(rig, NOW));
      expect(rig.alarmEvents()).toEqual([]);
    });

    it('its first day, while it still goes on, does not double it', async () => {
      const rig = await startMonitoring({
        now: '2027-01-06T23:59:50Z',
        world: { rateUSvH: 5 },
      });
      await rig.pass(30);
      await rig.services.history.removeDay(
        await dayAt(rig, '2027-01-06T12:00Z'),
      );
      await rig.pass(20);
      expect(rig.alarmEvents()).toHaveLength(1);
    });

    it('one of its two days keeps its other part', async () => {
      const rig = await recordAlarm('2027-01-06T23:59:40Z');
      await rig.services.history.removeDay(
        await dayAt(rig, '2027-01-06T12:00Z'),
      );
      expect(rig.alarmEvents()).toMatchObject([
        { reading_id: 3, started_at_sec: secAt('2027-01-07T00:00Z') },
      ]);
    });
  });
});

it('equals a plain sum at every level after any mix of saves and deletions', () => {
  const START_SEC = secAt('2026-12-30T00:00Z');
  const move = fc.record({
    kind: fc.constantFrom(
      'save',
      'save',
      'save',
      'save',
      'removeReading',
      'removeDay',
    ),
    offsetSec: fc.noBias(fc.nat(4 * 86_400)),
    doseUSv: fc.nat(25),
  });
  const zones = fc.constantFrom('UTC', 'Asia/Kathmandu', 'America/St_Johns');

  async function play(rig, { kind, offsetSec, doseUSv }) {
    const stored = rig.column('taken_at_sec');
    const isoAt = atSec => new Date(atSec * 1000).toISOString();
    if (kind === 'save' || stored.length === 0) {
      return rig.store({ at: isoAt(START_SEC + offsetSec), doseUSv });
    }
    const at = isoAt(stored[offsetSec % stored.length]);
    const target =
      kind === 'removeDay'
        ? await dayAt(rig, at)
        : (await readingsAt(rig, at))[0];
    return rig.services.history[kind](target);
  }

  function plainSum(readings, { startSec, endSec }) {
    const inside = readings.filter(
      row => row.taken_at_sec >= startSec && row.taken_at_sec < endSec,
    );
    return {
      doseNSvHSec: inside.reduce((sum, row) => sum + row.dose_nsv_h_sec, 0),
      peakNSvH: Math.max(0, ...inside.map(row => row.peak_nsv_h)),
      readingCount: inside.length,
    };
  }

  return fc.assert(
    fc.asyncProperty(
      zones,
      fc.array(move, { minLength: 20, maxLength: 40 }),
      async (zone, moves) => {
        const rig = await startRig({ world: { zone } });
        for (const next of moves) {
          await play(rig, next);
        }
        const readings = rig.readings();
        for (const unit of ['year', 'month', 'day']) {
          for (const day of [1, 3]) {
            const { period, children } = await rig.services.history.readPeriod(
              unit,
              START_SEC + day * 86_400,
            );
            expect([period, ...children]).toMatchObject(
              [period, ...children].map(range => plainSum(readings, range)),
            );
          }
        }
      },
    ),
    { seed: 5, numRuns: 20 },
  );
});
