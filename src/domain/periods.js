// A period is `{ unit, startSec, endSec }`, the end left out. Every function
// takes the zone by name: on Hermes, Date keeps the old zone after a change.
import { DateTime } from 'luxon';
import { DAY_SEC, QUARTER_HOUR_SEC } from './time';

export const CHILD_UNIT = { year: 'month', month: 'day', day: 'hour' };

export const localTime = (atSec, zone) =>
  DateTime.fromSeconds(atSec, { zone, locale: 'en-US' });

// Where clocks go back at 01:00 midnight comes twice, and the first one counts.
const firstMomentOf = (unit, time) =>
  DateTime.min(...time.startOf(unit).getPossibleOffsets());

function calendarPeriods(unit, range, zone) {
  const periods = [];
  let start = firstMomentOf(unit, localTime(range.startSec, zone));
  while (start.toSeconds() < range.endSec) {
    const end = start.plus({ [unit]: 1 }).startOf(unit);
    periods.push({
      unit,
      startSec: start.toSeconds(),
      endSec: end.toSeconds(),
    });
    start = end;
  }
  return periods;
}

// Asking for a zone's offset is slow, and only a week with a clock change needs
// it for each day.
function daysOfWeek(week, zone) {
  if (week.endSec - week.startSec !== 7 * DAY_SEC) {
    return calendarPeriods('day', week, zone);
  }
  return Array.from({ length: 7 }, (_, index) => ({
    unit: 'day',
    startSec: week.startSec + index * DAY_SEC,
    endSec: week.startSec + (index + 1) * DAY_SEC,
  }));
}

// Clocks change by half an hour on Lord Howe and at 02:45 on the Chathams, so
// hours are put together from quarters and not counted off.
function hoursOfDay(day, zone) {
  const hours = [];
  let previous = null;
  for (
    let atSec = day.startSec;
    atSec < day.endSec;
    atSec += QUARTER_HOUR_SEC
  ) {
    const time = localTime(atSec, zone);
    if (time.hour !== previous?.hour || time.offset !== previous.offset) {
      hours.push({ unit: 'hour', startSec: atSec });
    }
    hours.at(-1).endSec = atSec + QUARTER_HOUR_SEC;
    previous = time;
  }
  return hours;
}

/** The whole years, months, weeks, days or hours that a range touches. */
export function periodsIn(unit, range, zone) {
  const isTouched = period =>
    period.endSec > range.startSec && period.startSec < range.endSec;
  switch (unit) {
    case 'day':
      return calendarPeriods('week', range, zone)
        .flatMap(week => daysOfWeek(week, zone))
        .filter(isTouched);
    case 'hour':
      return calendarPeriods('day', range, zone)
        .flatMap(day => hoursOfDay(day, zone))
        .filter(isTouched);
    default:
      return calendarPeriods(unit, range, zone);
  }
}

export const periodAt = (unit, atSec, zone) =>
  periodsIn(unit, { startSec: atSec, endSec: atSec + 1 }, zone)[0];

export const middleSec = ({ startSec, endSec }) =>
  Math.floor((startSec + endSec) / 2);
