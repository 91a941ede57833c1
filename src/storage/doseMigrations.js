// A released migration is never edited: a change is a new one at the end.
export const DOSE_MIGRATIONS = [
  {
    version: 1,
    statements: [
      `CREATE TABLE detectors (
         id INTEGER PRIMARY KEY,
         ble_id TEXT NOT NULL UNIQUE,
         name TEXT NOT NULL,
         last_connected_at_sec INTEGER,
         firmware TEXT,
         battery_pct INTEGER,
         is_remembered INTEGER NOT NULL
       )`,
      // AUTOINCREMENT never reuses an id, so no reading inherits a location.
      `CREATE TABLE readings (
         id INTEGER PRIMARY KEY AUTOINCREMENT,
         detector_id INTEGER,
         taken_at_sec INTEGER NOT NULL,
         measured_sec INTEGER NOT NULL,
         dose_nsv_h_sec INTEGER NOT NULL,
         peak_nsv_h INTEGER NOT NULL,
         is_alarm INTEGER NOT NULL
       )`,
      'CREATE INDEX readings_by_time ON readings (taken_at_sec)',
      `CREATE TABLE totals (
         length_sec INTEGER NOT NULL,
         start_sec INTEGER NOT NULL,
         measured_sec INTEGER NOT NULL,
         dose_nsv_h_sec INTEGER NOT NULL,
         peak_nsv_h INTEGER NOT NULL,
         reading_count INTEGER NOT NULL,
         PRIMARY KEY (length_sec, start_sec)
       ) WITHOUT ROWID`,
      `CREATE TABLE alarm_events (
         id INTEGER PRIMARY KEY,
         reading_id INTEGER,
         started_at_sec INTEGER NOT NULL,
         last_at_sec INTEGER NOT NULL,
         peak_nsv_h INTEGER NOT NULL,
         is_over_range INTEGER NOT NULL,
         is_acknowledged INTEGER NOT NULL,
         is_open INTEGER NOT NULL
       )`,
      'CREATE INDEX alarm_events_by_time ON alarm_events (last_at_sec, started_at_sec)',
      'CREATE INDEX alarm_events_open ON alarm_events (started_at_sec) WHERE is_open',
      `CREATE INDEX alarm_events_over_range
         ON alarm_events (last_at_sec, started_at_sec) WHERE is_over_range`,
    ],
  },
  {
    version: 2,
    statements: [
      `CREATE TABLE report_jobs (
         id INTEGER PRIMARY KEY,
         report_id TEXT NOT NULL,
         frequency TEXT NOT NULL,
         start_sec INTEGER NOT NULL,
         end_sec INTEGER NOT NULL,
         status TEXT NOT NULL DEFAULT 'pending',
         attempts INTEGER NOT NULL DEFAULT 0,
         last_attempt_at_ms INTEGER,
         last_error TEXT,
         sent_at_ms INTEGER
       )`,
      'CREATE INDEX report_jobs_by_status ON report_jobs (status, start_sec)',
      'CREATE INDEX report_jobs_by_frequency ON report_jobs (frequency, end_sec)',
    ],
  },
];
