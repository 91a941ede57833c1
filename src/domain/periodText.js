import { localTime, periodAt } from './periods';

const DATE_FORMAT = 'd LLL yyyy';
const TITLE_FORMATS = {
  year: 'yyyy',
  month: 'LLLL yyyy',
  day: `ccc ${DATE_FORMAT}`,
};
const TICK_FORMATS = { year: 'yyyy', month: 'LLL', day: 'd', hour: 'HH:mm' };

export const formatClockTime = (atSec, zone) =>
  localTime(atSec, zone).toFormat('HH:mm:ss');

export const formatMinute = (atSec, zone) =>
  localTime(atSec, zone).toFormat('HH:mm');

export const formatDateTime = (atSec, zone) =>
  localTime(atSec, zone).toFormat(`${DATE_FORMAT}, HH:mm`);

// Luxon's own ISO form ends in "Z" in UTC; ours always carries the offset.
export const formatIso = (atSec, zone) =>
  localTime(atSec, zone).toFormat("yyyy-MM-dd'T'HH:mm:ssZZ");

export const formatTick = (period, zone) =>
  localTime(period.startSec, zone).toFormat(TICK_FORMATS[period.unit]);

function formatHour(hour, zone) {
  const start = localTime(hour.startSec, zone);
  const comesTwice = [start, localTime(hour.endSec - 1, zone)].some(
    time => time.getPossibleOffsets().length > 1,
  );
  return start.toFormat(comesTwice ? "HH:mm '(UTC'Z')'" : 'HH:mm');
}

export const formatDatedHour = (hour, zone) =>
  `${localTime(hour.startSec, zone).toFormat(DATE_FORMAT)}, ${formatHour(hour, zone)}`;

export const formatPeriod = (period, zone) =>
  period.unit === 'hour'
    ? formatHour(period, zone)
    : localTime(period.startSec, zone).toFormat(TITLE_FORMATS[period.unit]);

/** Dates alone where the range is whole days; otherwise times as well. */
export function formatRange({ startSec, endSec }, zone) {
  const firstDay = periodAt('day', startSec, zone);
  const lastDay = periodAt('day', endSec - 1, zone);
  const isOneDay = firstDay.startSec === lastDay.startSec;
  const dateOf = day => localTime(day.startSec, zone).toFormat(DATE_FORMAT);

  if (firstDay.startSec === startSec && lastDay.endSec === endSec) {
    return isOneDay
      ? dateOf(firstDay)
      : `${dateOf(firstDay)} – ${dateOf(lastDay)}`;
  }
  const end = isOneDay
    ? formatMinute(endSec, zone)
    : formatDateTime(endSec, zone);
  return `${formatDateTime(startSec, zone)} – ${end}`;
}
