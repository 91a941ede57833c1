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

/** SQL and parameters for a row of `sums` for each range that has readings. */
function sumsQuery(sums, ranges) {
  // Grouping by the range that is being walked spares SQLite a sort of every row.
  const sumsFrom = source => `
    SELECT span.key AS range_index, ${sums}
    FROM json_each(?) AS span CROSS JOIN json_each(span.value) AS piece CROSS JOIN ${source}
    WHERE length_sec = piece.value ->> 0
      AND start_sec >= piece.value ->> 1 AND start_sec < piece.value ->> 2
    GROUP BY span.rowid`;
  const piecesByRange = ranges.map(range => splitIntoBlocks(range));
  const toJson = isWanted =>
    JSON.stringify(
      piecesByRange.map(pieces =>
        pieces
          .filter(isWanted)
          .map(piece => [piece.lengthSec, piece.startSec, piece.endSec]),
      ),
    );
  return {
    sql: `SELECT range_index, ${sums}
          FROM (${sumsFrom('totals')} UNION ALL ${sumsFrom(READINGS_AS_TOTALS)})
          GROUP BY range_index`,
    params: [
      toJson(piece => piece.lengthSec !== SINGLE_READINGS),
      toJson(piece => piece.lengthSec === SINGLE_READINGS),
    ],
  };
}

/** The ranges with the highest dose, highest first. */
export async function highestRanges(db, ranges, count) {
  const { sql, params } = sumsQuery(
    'sum(dose_nsv_h_sec) AS dose_nsv_h_sec',
    ranges,
  );
  const rows = await db.query(`${sql} ORDER BY dose_nsv_h_sec DESC LIMIT ?`, [
    ...params,
    count,
  ]);
  return rows.map(row => ranges[row.range_index]);
}

/** Each range with its totals, and whether they are only a lower bound. */
export async function withTotals(db, ranges) {
  const { sql, params } = sumsQuery(SUMS, ranges);
  const [rows, overRange] = await Promise.all([
    db.query(sql, params),
    findOverRange(db, ranges),
  ]);
  const sums = new Map(rows.map(row => [row.range_index, row]));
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
