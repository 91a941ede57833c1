import { MAX_WAITING_WRITES } from '../../src/application/recorder';
import { OVERCURRENT } from '../support/packets';
import { NOW, settled, startMonitoring, startRig } from '../support/rig';

async function fillDiskFor(durationSec, world) {
  const rig = await startMonitoring({ world });
  await rig.set({ isDiskFull: true });
  await rig.pass(durationSec);
  return rig;
}

it('keeps alarming on a full disk', async () => {
  const rig = await fillDiskFor(40, { rateUSvH: 5 });
  expect(rig.made('sound')).toHaveLength(2);
});

it('saves waiting readings once, in order, when the disk recovers', async () => {
  const rig = await fillDiskFor(40, { areTimersFrozen: true });
  await rig.set({ isDiskFull: false });
  await rig.pass(10);
  const [firstSec] = rig.column('taken_at_sec');
  expect(rig.column('taken_at_sec').map(atSec => atSec - firstSec)).toEqual([
    0, 10, 20, 30, 40,
  ]);
});

it('saves them also when the disk recovers after Disconnect', async () => {
  const rig = await fillDiskFor(30);
  await rig.disconnect();
  await rig.set({ isDiskFull: false });
  await rig.pass(10);
  expect(rig.readings()).toHaveLength(3);
});

it('gives a waiting reading the place where it was taken', async () => {
  const rig = await fillDiskFor(10);
  await rig.set({
    isDiskFull: false,
    fix: { latDeg: 1, lonDeg: 2, accuracyM: 3 },
  });
  await rig.pass(10);
  expect(rig.places().map(place => place.lat_microdeg)).toEqual([
    52_516_275, 1_000_000,
  ]);
});

it('bounds the queue, and counts the readings that it had to drop', async () => {
  const rig = await startRig();
  await rig.set({ isDatabaseHung: true });
  await settled(() =>
    Array.from(
      { length: MAX_WAITING_WRITES },
      rig.services.recorder.forgetDetector,
    ),
  );
  await rig.store({ at: NOW });
  expect(rig.services.recorder.state.get().lostReadingCount).toBe(1);
});

describe.each([
  [
    'will not open',
    rig => rig.phone.world.update({ failsStatement: () => true }),
  ],
  [
    'is from a newer version',
    rig => rig.rows('dose', 'PRAGMA user_version = 99'),
  ],
])('a dose database that %s', (_, spoil) => {
  async function monitorOverIt() {
    const rig = await startRig({ world: { rateUSvH: 5 } });
    spoil(rig);
    const bytesNow = () =>
      Buffer.from(rig.phone.files.get('dose').engine.export());
    const bytesBefore = bytesNow();
    await rig.launch();
    await rig.connect();
    await rig.pass(20);
    return { rig, isUnchanged: bytesNow().equals(bytesBefore) };
  }

  it('is left as it is', async () => {
    expect((await monitorOverIt()).isUnchanged).toBe(true);
  });

  it('does not stop the alarm', async () => {
    expect((await monitorOverIt()).rig.made('sound')).toHaveLength(1);
  });
});

it('reports a damaged dose database as one that will not open', async () => {
  const rig = await startRig();
  rig.phone.files.get('dose').engine.run(`
    PRAGMA writable_schema = ON;
    UPDATE sqlite_schema SET sql = 'damaged';
    PRAGMA writable_schema = RESET`);
  await rig.launch();
  expect(rig.services.doseRecord.state.get().fault).toBe('unopenable');
});

describe('after a kill', () => {
  it('has lost only the open window', async () => {
    const rig = await startMonitoring();
    await rig.pass(38);
    await rig.launch();
    expect(rig.measuredSec()).toBe(30);
  });

  it.each([{ rateUSvH: 5 }, { rawPacket: OVERCURRENT }])(
    'closes an open alarm event at its last known time',
    async world => {
      const rig = await startMonitoring({ world });
      await rig.pass(38);
      await rig.relaunchAt('2027-01-07T18:00:00Z');
      const [event] = rig.alarmEvents();
      expect(event).toMatchObject({
        is_open: 0,
        last_at_sec: event.started_at_sec + 30,
      });
    },
  );
});
