import { MAX_INTERVAL_SEC } from '../domain/readingWindow';

const IN_RANGE = 'last_at_sec >= ? AND started_at_sec < ?';

// An event's times are those of its packets, and a packet covers the seconds
// before it: a reading that ends as the event starts holds its first packet.
const SPANS_READING = 'last_at_sec > ? AND started_at_sec <= ?';
const spanOf = reading => [
  reading.takenAtSec,
  reading.takenAtSec + reading.measuredSec,
];

const FIRST_READING_IN_SPAN = `(
  SELECT id FROM readings
  WHERE taken_at_sec >= started_at_sec - ${MAX_INTERVAL_SEC}
    AND taken_at_sec < last_at_sec
    AND taken_at_sec + measured_sec >= started_at_sec
  ORDER BY taken_at_sec LIMIT 1)`;

/** Adds the event, or brings its open row up to date. */
export const saveAlarmEvent = (db, event, { isOpen }) =>
  db.query(
    `INSERT INTO alarm_events
       (id, started_at_sec, last_at_sec, peak_nsv_h, is_over_range, is_acknowledged, is_open)
     VALUES ((SELECT id FROM alarm_events WHERE is_open), ?1, ?2, ?3, ?4, ?5, ?6)
     ON CONFLICT (id) DO UPDATE SET
       last_at_sec = ?2, peak_nsv_h = max(peak_nsv_h, ?3),
       is_over_range = max(is_over_range, ?4), is_acknowledged = ?5, is_open = ?6`,
    [
      event.startedAtSec,
      event.lastAtSec,
      event.peakNSvH,
      Number(event.isOverRange),
      Number(event.isAcknowledged),
      Number(isOpen),
    ],
  );

export const closeOpenAlarmEvents = db =>
  db.query('UPDATE alarm_events SET is_open = 0 WHERE is_open');

export async function countAlarmEvents(db, { startSec, endSec }) {
  const [{ count }] = await db.query(
    `SELECT count(*) AS count FROM alarm_events WHERE ${IN_RANGE}`,
    [startSec, endSec],
  );
  return count;
}

/** The indexes of the ranges in which the detector was over range at some time. */
export async function findOverRange(db, ranges) {
  const rows = await db.query(
    `SELECT key FROM json_each(?) WHERE EXISTS (
       SELECT 1 FROM alarm_events INDEXED BY alarm_events_over_range
       WHERE is_over_range AND last_at_sec >= value ->> 0 AND started_at_sec < value ->> 1)`,
    [JSON.stringify(ranges.map(range => [range.startSec, range.endSec]))],
  );
  return new Set(rows.map(row => row.key));
}

export const linkEventsStatement = reading => [
  `UPDATE alarm_events SET reading_id = ? WHERE reading_id IS NULL AND ${SPANS_READING}`,
  [reading.id, ...spanOf(reading)],
];

const relinkStatement = (where, params) => [
  `UPDATE alarm_events SET reading_id = ${FIRST_READING_IN_SPAN} WHERE ${where}`,
  params,
];

/** An event goes with the last reading in its span. */
export const eventStatementsForDeletedReading = reading => [
  relinkStatement(SPANS_READING, spanOf(reading)),
  [
    `DELETE FROM alarm_events WHERE reading_id IS NULL AND ${SPANS_READING}`,
    spanOf(reading),
  ],
];

/** An event goes with its day. One that crosses midnight keeps its other part. */
export function eventStatementsForDeletedRange({ startSec, endSec }) {
  const bounds = [startSec, endSec];
  const startsInside = 'started_at_sec >= ?1 AND started_at_sec < ?2';
  const endsInside = 'last_at_sec >= ?1 AND last_at_sec < ?2';
  return [
    [
      `DELETE FROM alarm_events WHERE ${startsInside} AND ${endsInside}`,
      bounds,
    ],
    relinkStatement(IN_RANGE, [startSec, endSec + MAX_INTERVAL_SEC]),
    [
      `UPDATE alarm_events SET last_at_sec = ?1 - 1 WHERE ${endsInside}`,
      bounds,
    ],
    [
      `UPDATE alarm_events SET started_at_sec = ?2 WHERE ${startsInside} AND last_at_sec >= ?2`,
      bounds,
    ],
  ];
}
