// A dose is kept as whole nSv/h × seconds, so that sums are exact.
import { DAY_SEC, HOUR_SEC } from './time';

const HOURS_PER_YEAR = 8760;
const NSV_H_SEC_PER_USV = 1000 * HOUR_SEC;
const NSV_H_SEC_PER_MSV = 1000 * NSV_H_SEC_PER_USV;

export const EXPOSURE_YEAR_SEC = 365 * DAY_SEC;

export const NO_TOTALS = {
  doseNSvHSec: 0,
  measuredSec: 0,
  readingCount: 0,
  peakNSvH: 0,
};

export const toUSv = doseNSvHSec => doseNSvHSec / NSV_H_SEC_PER_USV;

const toMSv = doseNSvHSec => doseNSvHSec / NSV_H_SEC_PER_MSV;

export const toUSvH = rateNSvH => rateNSvH / 1000;

export const toNSvH = rateUSvH => rateUSvH * 1000;

export const meanRateUSvH = ({ doseNSvHSec, measuredSec }) =>
  toUSvH(doseNSvHSec / measuredSec);

export const projectedMSvPerYear = rateUSvH =>
  (rateUSvH * HOURS_PER_YEAR) / 1000;

export const alarmLevelUSvH = allowanceMSv =>
  (allowanceMSv * 1000) / HOURS_PER_YEAR;

export const addToTotals = (totals, reading) => ({
  doseNSvHSec: totals.doseNSvHSec + reading.doseNSvHSec,
  measuredSec: totals.measuredSec + reading.measuredSec,
  readingCount: totals.readingCount + 1,
  peakNSvH: Math.max(totals.peakNSvH, reading.peakNSvH),
});

export function compareWithAllowance(doseNSvHSec, allowanceMSv) {
  const allowanceNSvHSec = Math.round(allowanceMSv * NSV_H_SEC_PER_MSV);
  return {
    doseMSv: toMSv(doseNSvHSec),
    allowanceMSv,
    // Rounded down, so that 100 % is only ever shown at the limit.
    usedPct: Math.floor((doseNSvHSec * 1000) / allowanceNSvHSec) / 10,
    isOverLimit: doseNSvHSec >= allowanceNSvHSec,
  };
}

export const hasRecord = ({ readingCount, isOverRange }) =>
  readingCount > 0 || isOverRange;
