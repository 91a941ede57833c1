import {
  BLOCK_LENGTHS_SEC,
  SINGLE_READINGS,
  splitIntoBlocks,
} from '../domain/blocks';
import { NO_TOTALS } from '../domain/dose';
import { ceilTo, floorTo } from '../domain/time';
import { findOverRange } from './alarmEvents';

// Readings in the shape of totals, so that the same sums serve both.
const READINGS_AS_TOTALS = `(
  SELECT ${SINGLE_READINGS} AS length_sec, taken_at_sec AS start_sec,
         measured_sec, dose_nsv_h_sec, peak_nsv_h, 1 AS reading_count
  FROM readings)`;

const SUMS = `
  sum(measured_sec) AS measuredSec, sum(dose_nsv_h_sec) AS doseNSvHSec,
  max(peak_nsv_h) AS peakNSvH, sum(reading_count) AS readingCount`;

/** Statements that work out anew every block that a changed range touches. */
export function retotalStatements(range) {
  const shortestFirst = [...BLOCK_LENGTHS_SEC].reverse();
  return shortestFirst.flatMap((lengthSec, level) => {
    const bounds = [
      floorTo(range.startSec, lengthSec),
      ceilTo(range.endSec, lengthSec),
    ];
    const inBounds = 'length_sec = ? AND start_sec >= ? AND start_sec < ?';
    const [parts, partLengthSec] =
      level === 0
        ? [READINGS_AS_TOTALS, SINGLE_READINGS]
        : ['totals', shortestFirst[level - 1]];
    return [
      [`DELETE FROM totals WHERE ${inBounds}`, [lengthSec, ...bounds]],
      [
        `INSERT INTO totals
           (length_sec, start_sec, measured_sec, dose_nsv_h_sec, peak_nsv_h, reading_count)
         SELECT ${lengthSec}, start_sec / ${lengthSec} * ${lengthSec} AS block_sec, ${SUMS}
         FROM ${parts} WHERE ${inBounds} GROUP BY block_sec`,
        [partLengthSec, ...bounds],
      ],
    ];
  });
}

const rowsOfPieces = source => `
  SELECT range_index, measured_sec, dose_nsv_h_sec, peak_nsv_h, reading_count
  FROM pieces CROSS JOIN ${source} AS part
  WHERE part.length_sec = pieces.length_sec
    AND part.start_sec >= pieces.start_sec AND part.start_sec < pieces.end_sec`;

async function sumRanges(db, ranges) {
  const pieces = ranges.flatMap((range, index) =>
    splitIntoBlocks(range).map(piece => [
      index,
      piece.lengthSec,
      piece.startSec,
      piece.endSec,
    ]),
  );
  const rows = await db.query(
    `WITH pieces (range_index, length_sec, start_sec, end_sec) AS MATERIALIZED (
       SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3 FROM json_each(?))
     SELECT range_index AS rangeIndex, ${SUMS}
     FROM (${rowsOfPieces('totals')} UNION ALL ${rowsOfPieces(READINGS_AS_TOTALS)})
     GROUP BY range_index`,
    [JSON.stringify(pieces)],
  );
  const sums = ranges.map(() => NO_TOTALS);
  for (const { rangeIndex, ...totals } of rows) {
    sums[rangeIndex] = totals;
  }
  return sums;
}

/** Each range with its totals, and whether they are only a lower bound. */
export async function withTotals(db, ranges) {
  const [sums, overRange] = await Promise.all([
    sumRanges(db, ranges),
    findOverRange(db, ranges),
  ]);
  return ranges.map((range, index) => ({
    ...range,
    ...sums[index],
    isOverRange: overRange[index],
  }));
}
