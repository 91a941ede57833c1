import {
  BLOCK_LENGTHS_SEC,
  SINGLE_READINGS,
  splitIntoBlocks,
} from '../domain/blocks';
import { ceilTo, floorTo } from '../domain/time';
import { findOverRange } from './alarmEvents';

// Readings in the shape of totals, so that the same sums serve both.
const READINGS_AS_TOTALS = `(
  SELECT ${SINGLE_READINGS} AS length_sec, taken_at_sec AS start_sec,
         measured_sec, dose_nsv_h_sec, peak_nsv_h, 1 AS reading_count
  FROM readings)`;

const SUMS = `
  sum(measured_sec) AS measured_sec, sum(dose_nsv_h_sec) AS dose_nsv_h_sec,
  max(peak_nsv_h) AS peak_nsv_h, sum(reading_count) AS reading_count`;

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

// Grouping by the range that is being walked spares SQLite a sort of every row.
const sumsByRange = source => `
  SELECT span.key AS range_index, ${SUMS}
  FROM json_each(?) AS span CROSS JOIN json_each(span.value) AS piece CROSS JOIN ${source}
  WHERE length_sec = piece.value ->> 0
    AND start_sec >= piece.value ->> 1 AND start_sec < piece.value ->> 2
  GROUP BY span.rowid`;

async function sumRanges(db, ranges) {
  const piecesByRange = ranges.map(range => splitIntoBlocks(range));
  const toJson = isWanted =>
    JSON.stringify(
      piecesByRange.map(pieces =>
        pieces
          .filter(isWanted)
          .map(piece => [piece.lengthSec, piece.startSec, piece.endSec]),
      ),
    );
  const rows = await db.query(
    `SELECT range_index, ${SUMS}
     FROM (${sumsByRange('totals')} UNION ALL ${sumsByRange(READINGS_AS_TOTALS)})
     GROUP BY range_index`,
    [
      toJson(piece => piece.lengthSec !== SINGLE_READINGS),
      toJson(piece => piece.lengthSec === SINGLE_READINGS),
    ],
  );
  return new Map(rows.map(row => [row.range_index, row]));
}

/** Each range with its totals, and whether they are only a lower bound. */
export async function withTotals(db, ranges) {
  const [sums, overRange] = await Promise.all([
    sumRanges(db, ranges),
    findOverRange(db, ranges),
  ]);
  return ranges.map(({ unit, startSec, endSec }, index) => {
    const row = sums.get(index);
    return {
      unit,
      startSec,
      endSec,
      doseNSvHSec: row?.dose_nsv_h_sec ?? 0,
      measuredSec: row?.measured_sec ?? 0,
      readingCount: row?.reading_count ?? 0,
      peakNSvH: row?.peak_nsv_h ?? 0,
      isOverRange: overRange.has(index),
    };
  });
}
