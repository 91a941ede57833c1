import { DAY_SEC, HOUR_SEC, QUARTER_HOUR_SEC, ceilTo, floorTo } from './time';

// Totals are stored for UTC blocks of these lengths. Quarter hours add up to any
// local period in any zone; the longer blocks only save reading as many rows.
export const BLOCK_LENGTHS_SEC = [DAY_SEC, HOUR_SEC, QUARTER_HOUR_SEC];

export const SINGLE_READINGS = 0;

/** Covers a range with the longest blocks that fit, and readings at its edges. */
export function splitIntoBlocks({ startSec, endSec }, level = 0) {
  if (startSec >= endSec) {
    return [];
  }
  if (level === BLOCK_LENGTHS_SEC.length) {
    return [{ lengthSec: SINGLE_READINGS, startSec, endSec }];
  }
  const lengthSec = BLOCK_LENGTHS_SEC[level];
  const firstSec = ceilTo(startSec, lengthSec);
  const lastSec = floorTo(endSec, lengthSec);
  if (firstSec >= lastSec) {
    return splitIntoBlocks({ startSec, endSec }, level + 1);
  }
  return [
    ...splitIntoBlocks({ startSec, endSec: firstSec }, level + 1),
    { lengthSec, startSec: firstSec, endSec: lastSec },
    ...splitIntoBlocks({ startSec: lastSec, endSec }, level + 1),
  ];
}
