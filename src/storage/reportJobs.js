const DOUBLE_TAP_SEC = 5;

const JOBS = `
  SELECT id, report_id AS reportId, frequency, start_sec AS startSec, end_sec AS endSec,
         status, attempts, last_attempt_at_ms AS lastAttemptAtMs,
         last_error AS lastError, sent_at_ms AS sentAtMs
  FROM report_jobs`;

export const listJobs = db => db.query(`${JOBS} ORDER BY id DESC`);

export const listJobsWithStatus = (db, status) =>
  db.query(`${JOBS} WHERE status = ? ORDER BY id`, [status]);

/** Adds nothing while the same report is still on its way. */
export const addJob = (db, { reportId, frequency, startSec, endSec }) =>
  db.query(
    `INSERT INTO report_jobs (report_id, frequency, start_sec, end_sec)
     SELECT ?1, ?2, ?3, ?4 WHERE NOT EXISTS (
       SELECT 1 FROM report_jobs
       WHERE status IN ('pending', 'sending')
         AND frequency = ?2 AND start_sec = ?3 AND abs(end_sec - ?4) < ${DOUBLE_TAP_SEC})`,
    [reportId, frequency, startSec, endSec],
  );

export const updateJob = (db, job) =>
  db.query(
    `UPDATE report_jobs
     SET status = ?, attempts = ?, last_attempt_at_ms = ?, last_error = ?, sent_at_ms = ?
     WHERE id = ?`,
    [
      job.status,
      job.attempts,
      job.lastAttemptAtMs,
      job.lastError,
      job.sentAtMs,
      job.id,
    ],
  );

export const reopenFailedJob = (db, jobId) =>
  db.query(
    `UPDATE report_jobs SET status = 'pending', attempts = 0, last_error = NULL
     WHERE id = ? AND status = 'failed'`,
    [jobId],
  );

export async function lastScheduledEndSec(db, frequency) {
  const [{ endSec }] = await db.query(
    'SELECT max(end_sec) AS endSec FROM report_jobs WHERE frequency = ?',
    [frequency],
  );
  return endSec;
}

export const setAsideJobsEndingAfter = (db, frequency, atSec) =>
  db.query(
    "UPDATE report_jobs SET frequency = 'premature' WHERE frequency = ? AND end_sec > ?",
    [frequency, atSec],
  );
