import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';
import { alarmLevelUSvH, toNSvH } from '../../src/domain/dose';
import { localTime, periodsIn } from '../../src/domain/periods';
import { HOUR_SEC } from '../../src/domain/time';

const ALARM_LEVEL_NSV_H = toNSvH(alarmLevelUSvH(1));
const HOT_SPOT_SEC = 600;

/** Monday to Friday, eight hours from 07:30, cut to the range. */
export function workingShifts(range, zone) {
  return periodsIn('day', range, zone)
    .filter(day => localTime(day.startSec, zone).weekday <= 5)
    .map(day => ({
      startSec: Math.max(range.startSec, day.startSec + 7.5 * HOUR_SEC),
      endSec: Math.min(range.endSec, day.startSec + 15.5 * HOUR_SEC),
    }))
    .filter(shift => shift.startSec < shift.endSec);
}

/**
 * Made-up readings for each shift, the same for the same seed: background on a
 * walk, and in about one shift in twenty, ten minutes at a hot spot.
 */
export function* simulateShifts(
  shifts,
  { seed, intervalSec = 10, stepMicrodeg = 60 },
) {
  const generator = xoroshiro128plus(seed);
  const between = (min, max) =>
    unsafeUniformIntDistribution(min, max, generator);

  for (const { startSec, endSec } of shifts) {
    const hotFromSec =
      between(1, 20) === 1 ? between(startSec, endSec) : Infinity;
    const hotNSvH = between(2000, 90_000);
    const backgroundNSvH = between(70, 98);
    let place = { latMicrodeg: 52_516_275, lonMicrodeg: 13_377_704 };
    const readings = [];
    for (
      let atSec = startSec;
      atSec + intervalSec <= endSec;
      atSec += intervalSec
    ) {
      const isHot = atSec >= hotFromSec && atSec < hotFromSec + HOT_SPOT_SEC;
      const rateNSvH =
        ((isHot ? hotNSvH : backgroundNSvH) * between(9000, 11_000)) / 10_000;
      place = {
        latMicrodeg: place.latMicrodeg + between(-stepMicrodeg, stepMicrodeg),
        lonMicrodeg: place.lonMicrodeg + between(-stepMicrodeg, stepMicrodeg),
        accuracyM: between(4, 20),
      };
      readings.push({
        takenAtSec: atSec,
        measuredSec: intervalSec,
        doseNSvHSec: Math.round(rateNSvH * intervalSec),
        peakNSvH: Math.round(rateNSvH * 1.04),
        isAlarm: rateNSvH > ALARM_LEVEL_NSV_H,
        place,
      });
    }
    yield readings;
  }
}
