// The app imports these too, so that a mail shows the figures that History does.

export const OVER_RANGE_NOTE =
  'The detector was over range at times, so the true dose is higher than shown.';

export const DISCLAIMER =
  'Figures include natural background and are not a legal dose record.';

const atLeast = isOverRange => (isOverRange ? 'at least ' : '');

/** Two decimals, or as many as it takes for a small amount to show two digits. */
function formatAmount(value) {
  const isSmall = value > 0 && value < 0.0995;
  return value.toFixed(
    isSmall ? Math.min(1 - Math.floor(Math.log10(value)), 12) : 2,
  );
}

/** No decimals on a large rate, so that the number fits a phone's screen. */
export function formatRateNumber(rate) {
  if (rate >= 1000) {
    return rate.toFixed(0);
  }
  return rate.toFixed(rate > 0 && rate < 0.01 ? 3 : 2);
}

export const formatRate = rateUSvH => `${formatRateNumber(rateUSvH)} µSv/h`;

export const formatPeakUSvH = ({ peakUSvH, isOverRange }) =>
  isOverRange ? 'over range' : formatRate(peakUSvH);

export function formatDoseUSv({ doseUSv, readingCount, isOverRange }) {
  if (readingCount === 0) {
    return isOverRange ? 'Over range, no readings' : 'No readings';
  }
  return `${atLeast(isOverRange)}${formatAmount(doseUSv)} µSv`;
}

/** Rounding never lifts a dose that is under the allowance up to it. */
export function formatYearDose({ doseMSv, allowanceMSv, isOverRange }) {
  const nearest = formatAmount(doseMSv);
  const wouldMislead =
    doseMSv < allowanceMSv && Number(nearest) >= allowanceMSv;
  const amount = wouldMislead
    ? (Math.floor(doseMSv * 1000) / 1000).toFixed(3)
    : nearest;
  return `${atLeast(isOverRange)}${amount} mSv`;
}

export function formatDuration(durationSec) {
  if (durationSec < 60) {
    return `${durationSec} s`;
  }
  const hours = durationSec / 3600;
  return hours < 1
    ? `${Math.floor(durationSec / 60)} min`
    : `${hours.toFixed(hours < 100 ? 1 : 0)} h`;
}
