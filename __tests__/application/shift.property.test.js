import fc from 'fast-check';
import { encodePacket } from '../../dev/stand-ins/packets';
import { startMonitoring } from '../support/rig';

const rateNSvH = fc.oneof(
  fc.integer({ min: 0, max: 300 }),
  fc.integer({ min: 0, max: 8_000_000 }),
);
const step = (kind, fields = {}) =>
  fc.record({ kind: fc.constant(kind), ...fields });

const anyStep = fc.oneof(
  {
    weight: 12,
    arbitrary: step('packet', {
      afterSec: fc.integer({ min: 1, max: 2 }),
      rateNSvH,
    }),
  },
  step('gap', { afterSec: fc.integer({ min: 11, max: 14 }), rateNSvH }),
  step('drop'),
  step('restart'),
  step('settings', {
    storeIntervalSec: fc.integer({ min: 5, max: 300 }),
    annualAllowanceMSv: fc.constantFrom(0.1, 1, 20),
  }),
);

/** Plays the steps, and keeps its own books with no windows, rounding or SQL. */
async function playShift(steps) {
  const rig = await startMonitoring({ world: { isDetectorSilent: true } });
  const books = { doseNSvHSec: 0, crossingsAtSec: [] };
  let allowanceMSv = 1;

  async function send({ afterSec, rateNSvH: rate }, measuredSec) {
    await rig.pass(afterSec);
    await rig.set({ oneOffPacket: encodePacket({ rateUSvH: rate / 1000 }) });
    books.doseNSvHSec += rate * measuredSec;
    if (rate * 8760 > allowanceMSv * 1_000_000) {
      books.crossingsAtSec.push(Math.floor(Date.now() / 1000));
    }
  }

  async function reconnect() {
    await rig.pass(0.5);
    await send({ afterSec: 2, rateNSvH: 90 }, 2);
  }

  const moves = {
    packet: fields => send(fields, fields.afterSec),
    gap: fields => send(fields, 0),
    drop: () => rig.dropLink().then(reconnect),
    restart: () => rig.dropLink().then(rig.launch).then(reconnect),
    settings(fields) {
      allowanceMSv = fields.annualAllowanceMSv;
      return rig.saveProfile(fields);
    },
  };

  await send({ afterSec: 2, rateNSvH: 90 }, 2);
  for (const { kind, ...fields } of steps) {
    await moves[kind](fields);
  }
  await rig.disconnect();
  return { rig, books };
}

const forAnyShift = check =>
  fc.assert(
    fc.asyncProperty(
      fc.array(anyStep, { minLength: 20, maxLength: 60 }),
      async steps => check(await playShift(steps)),
    ),
    { seed: 4, numRuns: 40 },
  );

it('stores the integral of the rate over the measured time', () =>
  forAnyShift(({ rig, books }) => {
    expect(rig.doseUSv()).toBe(books.doseNSvHSec / 3_600_000);
  }));

it('puts every crossing inside an alarm event', () =>
  forAnyShift(({ rig, books }) => {
    const events = rig.alarmEvents();
    const isInside = atSec =>
      events.some(
        event => event.started_at_sec <= atSec && atSec <= event.last_at_sec,
      );
    expect(books.crossingsAtSec.filter(atSec => !isInside(atSec))).toEqual([]);
  }));
