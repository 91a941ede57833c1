import { DOSE_MIGRATIONS } from '../../src/storage/doseMigrations';
import { migrate } from '../../src/storage/migrate';
import { saveReading } from '../../src/storage/readings';
import { NOW, secAt, startRig } from '../support/rig';
import { PLACE } from '../support/stores';

/** Runs the scenario again and again, failing its first statement, then its second, and so on. */
async function atEachStep(scenario) {
  let step = 0;
  let hasFailed = true;
  while (hasFailed) {
    step += 1;
    let count = 0;
    await scenario(() => ++count === step);
    hasFailed = count >= step;
  }
  expect(step).toBeGreaterThan(5);
}

it('saves a reading once, with totals to match, whichever step fails', () =>
  atEachStep(async failsStatement => {
    const rig = await startRig();
    await rig.store({ at: NOW, doseUSv: 1 });
    await rig.set({ failsStatement });
    await rig.store({ at: NOW, doseUSv: 2, place: PLACE });
    expect(rig.totals()).toEqual(rig.totalsFromReadings());
    await rig.pass(10);
    expect([rig.doseUSv(), rig.totals()]).toEqual([
      3,
      rig.totalsFromReadings(),
    ]);
  }));

it('keeps totals equal to readings, whichever step of a deletion fails', () =>
  atEachStep(async failsStatement => {
    const rig = await startRig();
    await rig.store({ at: NOW, place: PLACE });
    const today = await rig.services.history.readToday();
    await rig.set({ failsStatement });
    await Promise.allSettled([rig.services.history.removeDay(today)]);
    expect(rig.totals()).toEqual(rig.totalsFromReadings());
  }));

it.each([0, 1])(
  'migrates from version %i with its readings, whichever step fails',
  version =>
    atEachStep(async failsStatement => {
      const rig = await startRig();
      rig.phone.files.delete('dose');
      if (version > 0) {
        const db = await rig.adapters.databases.openDose();
        await migrate(db, DOSE_MIGRATIONS.slice(0, version));
        const reading = {
          takenAtSec: secAt(NOW),
          measuredSec: 10,
          doseNSvHSec: 1000,
          peakNSvH: 100,
          isAlarm: false,
        };
        await saveReading(db, reading, null);
      }
      await rig.set({ failsStatement });
      await rig.launch();
      await rig.set({ failsStatement: null });
      await rig.store({ at: NOW });
      expect(rig.readings()).toHaveLength(version + 1);
      expect(rig.totals()).toEqual(rig.totalsFromReadings());
    }),
);
