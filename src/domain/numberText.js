import {
  formatDoseUSv,
  formatDuration,
  formatPeakUSvH,
  formatRateNumber,
} from '../../relay/figures';
import { projectedMSvPerYear, toUSv, toUSvH } from './dose';
import { toDegrees } from './fix';

export {
  DISCLAIMER,
  OVER_RANGE_NOTE,
  formatRate,
  formatRateNumber,
  formatYearDose,
} from '../../relay/figures';

const wholeNumber = new Intl.NumberFormat('en-US');

export const formatProjection = rateUSvH =>
  `${formatRateNumber(projectedMSvPerYear(rateUSvH))} mSv/yr`;

export const formatPeak = ({ peakNSvH, isOverRange }) =>
  formatPeakUSvH({ peakUSvH: toUSvH(peakNSvH), isOverRange });

export const formatCount = (count, noun) =>
  `${wholeNumber.format(count)} ${noun}${count === 1 ? '' : 's'}`;

export const formatDose = totals =>
  formatDoseUSv({ ...totals, doseUSv: toUSv(totals.doseNSvHSec) });

export const formatCoverage = ({ readingCount, measuredSec }) =>
  `${formatCount(readingCount, 'reading')} · ${formatDuration(measuredSec)} measured`;

export function formatUsedPct({ usedPct, doseMSv, isOverRange }) {
  if (isOverRange) {
    return usedPct > 0 ? `at least ${usedPct} %` : 'Unknown';
  }
  return usedPct === 0 && doseMSv > 0 ? '< 0.1 %' : `${usedPct} %`;
}

export const formatAccuracy = accuracyM =>
  accuracyM < 1000
    ? `±${accuracyM} m`
    : `±${Math.round(accuracyM / 100) / 10} km`;

export function formatPlace({ latMicrodeg, lonMicrodeg, accuracyM }) {
  const decimals = accuracyM < 1000 ? 5 : 2;
  const lat = toDegrees(latMicrodeg).toFixed(decimals);
  const lon = toDegrees(lonMicrodeg).toFixed(decimals);
  return `${lat}, ${lon} ${formatAccuracy(accuracyM)}`;
}
