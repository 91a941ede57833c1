import { runSql } from '../../dev/stand-ins/databases';

export const PLACE = {
  latMicrodeg: 52_516_275,
  lonMicrodeg: 13_377_704,
  accuracyM: 8,
};

const BLOCKS_FROM_READINGS = `
  SELECT length_sec, taken_at_sec / length_sec * length_sec AS start_sec,
         sum(measured_sec) AS measured_sec, sum(dose_nsv_h_sec) AS dose_nsv_h_sec,
         max(peak_nsv_h) AS peak_nsv_h, count(*) AS reading_count
  FROM readings, (SELECT 900 AS length_sec UNION SELECT 3600 UNION SELECT 86400)
  GROUP BY 1, 2 ORDER BY 1, 2`;

/** Reads the phone's files directly, past the app's own code. */
export function inspectStores({ files }) {
  const rows = (file, sql) =>
    files.has(file) ? runSql(files.get(file).engine, sql) : [];
  const readings = () => rows('dose', 'SELECT * FROM readings ORDER BY id');
  const sumOf = column => readings().reduce((sum, row) => sum + row[column], 0);
  return {
    rows,
    readings,
    column: name => readings().map(row => row[name]),
    doseUSv: () => sumOf('dose_nsv_h_sec') / 3_600_000,
    measuredSec: () => sumOf('measured_sec'),
    places: () => rows('locations', 'SELECT * FROM locations'),
    alarmEvents: () => rows('dose', 'SELECT * FROM alarm_events ORDER BY id'),
    jobs: () => rows('dose', 'SELECT * FROM report_jobs ORDER BY id'),
    totals: () => rows('dose', 'SELECT * FROM totals ORDER BY 1, 2'),
    totalsFromReadings: () => rows('dose', BLOCKS_FROM_READINGS),
  };
}
