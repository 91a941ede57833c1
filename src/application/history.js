import { EXPOSURE_YEAR_SEC, compareWithAllowance } from '../domain/dose';
import { CHILD_UNIT, periodAt, periodsIn } from '../domain/periods';
import { toSec } from '../domain/time';
import {
  deleteRange,
  deleteReading,
  forEachReadingPage,
  recordedRange,
} from '../storage/readings';
import { highestRanges, withTotals } from '../storage/totals';

const HIGHEST_DAY_COUNT = 5;

export function createHistory({ doseRecord, locations, settings, clock, log }) {
  const totalled = async periods =>
    withTotals(await doseRecord.open(), periods);

  async function readToday() {
    const [today] = await totalled([
      periodAt('day', toSec(clock.nowMs()), clock.zone()),
    ]);
    return today;
  }

  async function readYears() {
    const zone = clock.zone();
    const recorded = await recordedRange(await doseRecord.open());
    if (recorded === null) {
      return { zone, period: null, children: [] };
    }
    const [period, ...children] = await totalled([
      recorded,
      ...periodsIn('year', recorded, zone),
    ]);
    return { zone, period, children };
  }

  /** The year, month or day around a moment, with the periods that it is made of. */
  async function readPeriod(unit, atSec) {
    const zone = clock.zone();
    const whole = periodAt(unit, atSec, zone);
    const [period, ...children] = await totalled([
      whole,
      ...periodsIn(CHILD_UNIT[unit], whole, zone),
    ]);
    return { zone, period, children };
  }

  async function readHour(atSec) {
    const zone = clock.zone();
    const [period] = await totalled([periodAt('hour', atSec, zone)]);
    const readings = [];
    await forEachReadingPage(await doseRecord.open(), period, async page => {
      const places = await locations.readPlaces(page.map(({ id }) => id));
      readings.push(
        ...page.map(reading => ({
          ...reading,
          place: places.get(reading.id) ?? null,
        })),
      );
    });
    return { zone, period, readings };
  }

  async function readExposureYear() {
    const zone = clock.zone();
    const nowSec = toSec(clock.nowMs());
    const startSec = nowSec - EXPOSURE_YEAR_SEC;
    // Readings lie in the future after the clock was set back. They still count.
    const range = {
      startSec,
      endSec: Math.max(nowSec + 1, await doseRecord.readEndSec()),
    };
    const [firstDay, ...laterDays] = periodsIn('day', range, zone);
    const days = [{ ...firstDay, startSec }, ...laterDays];
    const highest = await highestRanges(
      await doseRecord.open(),
      days,
      HIGHEST_DAY_COUNT,
    );
    const [year, ...highestDays] = await totalled([range, ...highest]);
    return {
      zone,
      ...year,
      ...compareWithAllowance(
        year.doseNSvHSec,
        settings.state.get().annualAllowanceMSv,
      ),
      highestDays,
    };
  }

  async function remove(deleteLocations, deleteDoses) {
    // Before taking a turn, so that saves never wait for the keychain.
    await locations.openIfStored();
    await doseRecord.change(async db => {
      // In this order: a crash in between leaves no location without its reading.
      await deleteLocations();
      await deleteDoses(db);
    });
    await log.guard('upkeep-failed', doseRecord.checkSize);
  }

  return {
    changes: doseRecord.changes,
    readToday,
    readYears,
    readPeriod,
    readHour,
    readExposureYear,
    removeReading: reading =>
      remove(
        () => locations.deleteForReading(reading.id),
        db => deleteReading(db, reading),
      ),
    removeDay: day =>
      remove(
        () => locations.deleteForRange(day),
        db => deleteRange(db, day),
      ),
  };
}
