import {
  eventStatementsForDeletedRange,
  eventStatementsForDeletedReading,
  linkEventsStatement,
} from './alarmEvents';
import { retotalStatements } from './totals';

const PAGE_ROWS = 1000;

const secondOf = ({ takenAtSec }) => ({
  startSec: takenAtSec,
  endSec: takenAtSec + 1,
});

/** The highest id ever given out, also if that reading is deleted. */
export async function lastReadingId(db) {
  const [row] = await db.query(
    "SELECT seq FROM sqlite_sequence WHERE name = 'readings'",
  );
  return row?.seq ?? 0;
}

// The id is found first, so that nothing can fail after the commit and make the
// caller save the reading twice.
export async function saveReading(db, reading, detectorId) {
  const id = (await lastReadingId(db)) + 1;
  await db.transact([
    [
      `INSERT INTO readings
         (id, detector_id, taken_at_sec, measured_sec, dose_nsv_h_sec, peak_nsv_h, is_alarm)
       VALUES (?, (SELECT id FROM detectors WHERE ble_id = ?), ?, ?, ?, ?, ?)`,
      [
        id,
        detectorId,
        reading.takenAtSec,
        reading.measuredSec,
        reading.doseNSvHSec,
        reading.peakNSvH,
        Number(reading.isAlarm),
      ],
    ],
    ...retotalStatements(secondOf(reading)),
    linkEventsStatement({ ...reading, id }),
  ]);
  return id;
}

/** Hands the readings of a range to `onPage` in order of time, a page at a time. */
export async function forEachReadingPage(db, range, onPage) {
  let after = { takenAtSec: range.startSec, id: 0 };
  while (after) {
    const page = await db.query(
      `SELECT id, taken_at_sec AS takenAtSec, measured_sec AS measuredSec,
              dose_nsv_h_sec AS doseNSvHSec, peak_nsv_h AS peakNSvH, is_alarm AS isAlarm
       FROM readings
       WHERE (taken_at_sec, id) > (?, ?) AND taken_at_sec < ?
       ORDER BY taken_at_sec, id LIMIT ${PAGE_ROWS}`,
      [after.takenAtSec, after.id, range.endSec],
    );
    await onPage(page);
    after = page.length === PAGE_ROWS ? page.at(-1) : null;
  }
}

// After the clock was set back, the ids of a range are more than one run.
export const readingIdRuns = (db, { startSec, endSec }, fromId = 0) =>
  db.query(
    `SELECT min(id) AS firstId, max(id) AS lastId
     FROM (SELECT id, id - row_number() OVER (ORDER BY id) AS run
           FROM readings INDEXED BY readings_by_time
           WHERE taken_at_sec >= ? AND taken_at_sec < ? AND id >= ?)
     GROUP BY run`,
    [startSec, endSec, fromId],
  );

/**
 * Where to start looking for the readings from `fromId` on that were taken before
 * `endSec`, without going through all the older ones.
 */
export async function searchStartSec(db, fromId, endSec) {
  const [{ startSec }] = await db.query(
    `SELECT min(
       (SELECT taken_at_sec FROM readings WHERE id = ?1),
       (SELECT taken_at_sec FROM readings INDEXED BY readings_by_time
        WHERE taken_at_sec < ?2 AND id < ?1 ORDER BY taken_at_sec DESC LIMIT 1)
     ) AS startSec`,
    [fromId, endSec],
  );
  return startSec ?? 0;
}

/** From the first reading or over-range alarm to the last; null if there is none. */
export async function recordedRange(db) {
  const [range] = await db.query(
    `SELECT min(at_sec) AS startSec, max(at_sec) + 1 AS endSec FROM (
       SELECT min(taken_at_sec) AS at_sec FROM readings
       UNION ALL SELECT max(taken_at_sec) FROM readings
       UNION ALL SELECT min(started_at_sec) FROM alarm_events WHERE is_over_range
       UNION ALL SELECT max(last_at_sec) FROM alarm_events WHERE is_over_range)`,
  );
  return range.startSec === null ? null : range;
}

export const deleteReading = (db, reading) =>
  db.transact([
    ['DELETE FROM readings WHERE id = ?', [reading.id]],
    ...retotalStatements(secondOf(reading)),
    ...eventStatementsForDeletedReading(reading),
  ]);

export const deleteRange = (db, range) =>
  db.transact([
    [
      'DELETE FROM readings WHERE taken_at_sec >= ? AND taken_at_sec < ?',
      [range.startSec, range.endSec],
    ],
    ...retotalStatements(range),
    ...eventStatementsForDeletedRange(range),
  ]);
