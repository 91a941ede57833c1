import { formatRange } from '../../src/domain/periodText';
import {
  dueRanges,
  manualRange,
  nextScheduledRange,
} from '../../src/domain/schedule';

const ZONE = 'Europe/Berlin';
const THURSDAY_SEC = Date.parse('2027-01-07T12:00+01:00') / 1000;
const MIDNIGHT_SEC = THURSDAY_SEC + 12 * 3600;

const schedule = (frequency, lastEndSec = null) => ({
  frequency,
  chosenAtSec: THURSDAY_SEC,
  lastEndSec,
});

it.each([
  ['daily', '7 Jan 2027'],
  ['weekly', '4 Jan 2027 – 10 Jan 2027'],
  ['monthly', '1 Jan 2027 – 31 Jan 2027'],
])(
  'starts %s reports with the whole period in which they were chosen',
  (frequency, text) => {
    expect(
      formatRange(nextScheduledRange(schedule(frequency), ZONE), ZONE),
    ).toBe(text);
  },
);

it('does not make up for the time that reports were off', () => {
  const range = nextScheduledRange(
    schedule('daily', MIDNIGHT_SEC - 30 * 86_400),
    ZONE,
  );
  expect(formatRange(range, ZONE)).toBe('7 Jan 2027');
});

it.each([
  [-1, 0],
  [0, 1],
])('at %i s from midnight has %i periods due', (offsetSec, count) => {
  expect(
    dueRanges(schedule('daily'), MIDNIGHT_SEC + offsetSec, ZONE),
  ).toHaveLength(count);
});

it.each([
  ['America/New_York', '7 Jan 2027, 18:00 – 9 Jan 2027, 00:00'],
  ['Asia/Tokyo', '8 Jan 2027, 08:00 – 00:00'],
])('after a move to %s begins where the last period ended', (zone, text) => {
  expect(
    formatRange(
      nextScheduledRange(schedule('daily', MIDNIGHT_SEC), zone),
      zone,
    ),
  ).toBe(text);
});

it.each([
  ['today', '7 Jan 2027, 00:00 – 12:00'],
  ['yesterday', '6 Jan 2027'],
  ['thisWeek', '4 Jan 2027, 00:00 – 7 Jan 2027, 12:00'],
  ['lastMonth', '1 Dec 2026 – 31 Dec 2026'],
])('takes "%s" as %s', (choice, text) => {
  expect(formatRange(manualRange(choice, THURSDAY_SEC, ZONE), ZONE)).toBe(text);
});
