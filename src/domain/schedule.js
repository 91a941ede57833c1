import { periodAt } from './periods';
import { HOUR_SEC } from './time';

const FREQUENCY_UNITS = { daily: 'day', weekly: 'week', monthly: 'month' };

const MANUAL_PERIODS = {
  today: { unit: 'day', isCurrent: true },
  yesterday: { unit: 'day', isCurrent: false },
  thisWeek: { unit: 'week', isCurrent: true },
  lastWeek: { unit: 'week', isCurrent: false },
  thisMonth: { unit: 'month', isCurrent: true },
  lastMonth: { unit: 'month', isCurrent: false },
};

/** `lastEndSec` is the end of the last period that has a job, or null. */
export function nextScheduledRange(
  { frequency, chosenAtSec, lastEndSec },
  zone,
) {
  const unit = FREQUENCY_UNITS[frequency];
  if (lastEndSec === null || lastEndSec <= chosenAtSec) {
    const { startSec, endSec } = periodAt(unit, chosenAtSec, zone);
    return { startSec, endSec };
  }
  // After a flight west the last period ended before local midnight. Looking
  // half a day on joins that stub to the next period.
  const { endSec } = periodAt(unit, lastEndSec + 12 * HOUR_SEC, zone);
  return { startSec: lastEndSec, endSec };
}

export function dueRanges(schedule, untilSec, zone) {
  const ranges = [];
  let range = nextScheduledRange(schedule, zone);
  while (range.endSec <= untilSec) {
    ranges.push(range);
    range = nextScheduledRange({ ...schedule, lastEndSec: range.endSec }, zone);
  }
  return ranges;
}

export function manualRange(choice, nowSec, zone) {
  const { unit, isCurrent } = MANUAL_PERIODS[choice];
  const { startSec } = periodAt(unit, nowSec, zone);
  return isCurrent
    ? { startSec, endSec: nowSec + 1 }
    : {
        startSec: periodAt(unit, startSec - 1, zone).startSec,
        endSec: startSec,
      };
}
