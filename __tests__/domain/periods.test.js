import { formatPeriod, formatRange } from '../../src/domain/periodText';
import { periodAt, periodsIn } from '../../src/domain/periods';

const secAt = isoTime => Date.parse(isoTime) / 1000;

// Intl is the independent witness for which local day a moment belongs to.
function faultsIn(zone) {
  const dates = new Intl.DateTimeFormat('en-CA', { timeZone: zone });
  const dateAt = atSec => dates.format(atSec * 1000);
  const isWholeDay = ({ startSec, endSec }) =>
    dateAt(startSec - 1) !== dateAt(startSec) &&
    dateAt(startSec) === dateAt(endSec - 1);

  const days = periodsIn(
    'day',
    periodAt('year', secAt('2026-07-01T00:00Z'), zone),
    zone,
  );
  const changeDays = days.filter(day => day.endSec - day.startSec !== 86_400);
  return [
    ...(days.length === 365 ? [] : ['year']),
    ...days.filter(day => !isWholeDay(day)),
    ...changeDays.filter(
      day => periodAt('day', day.endSec - 1, zone).startSec !== day.startSec,
    ),
  ].map(fault => ({ zone, fault }));
}

it('finds every day of a year in every zone', () => {
  expect(Intl.supportedValuesOf('timeZone').flatMap(faultsIn)).toEqual([]);
});

describe.each([
  ['Europe/Berlin', '2026-03-29T12:00Z', 23],
  ['Europe/Berlin', '2026-10-25T12:00Z', 25],
  ['America/Havana', '2026-03-08T17:00Z', 23],
  ['America/Havana', '2026-11-01T17:00Z', 25],
  ['America/Santiago', '2026-04-04T17:00Z', 25],
  ['Australia/Lord_Howe', '2026-04-05T02:00Z', 24.5],
  ['Pacific/Chatham', '2026-04-05T00:00Z', 25],
  ['Antarctica/Troll', '2026-10-25T12:00Z', 26],
  ['Asia/Kathmandu', '2026-06-01T06:00Z', 24],
])('%s around %s', (zone, isoTime, lengthHours) => {
  const hours = periodsIn('hour', periodAt('day', secAt(isoTime), zone), zone);

  it(`has hours that add up to ${lengthHours}`, () => {
    expect(
      hours.reduce((sum, hour) => sum + hour.endSec - hour.startSec, 0),
    ).toBe(lengthHours * 3600);
  });

  it('names no two hours alike', () => {
    expect(new Set(hours.map(hour => formatPeriod(hour, zone))).size).toBe(
      hours.length,
    );
  });
});

it.each([
  ['2027-01-06T00:00Z', '2027-01-07T00:00Z', '6 Jan 2027'],
  ['2026-12-01T00:00Z', '2027-01-01T00:00Z', '1 Dec 2026 – 31 Dec 2026'],
  ['2027-01-07T00:00Z', '2027-01-07T10:30Z', '7 Jan 2027, 00:00 – 10:30'],
  [
    '2027-01-05T18:00Z',
    '2027-01-07T00:00Z',
    '5 Jan 2027, 18:00 – 7 Jan 2027, 00:00',
  ],
])('names the range from %s to %s', (start, end, text) => {
  expect(
    formatRange({ startSec: secAt(start), endSec: secAt(end) }, 'UTC'),
  ).toBe(text);
});
