import { canSendReports } from '../../domain/profile';
import { finishAttempt, isAttemptDue, startAttempt } from '../../domain/retry';
import { listJobsWithStatus, updateJob } from '../../storage/reportJobs';
import { withTotals } from '../../storage/totals';

// About 1 MB of CSV. More than that does not fit a 30 s background wake.
const MAX_READINGS_IN_A_WAKE = 20_000;

/** Works through the pending jobs. The caller sees to it that runs never overlap. */
export function createOutbox({
  network,
  clock,
  profile,
  deliver,
  hasTime,
  changes,
}) {
  async function save(db, job) {
    await updateJob(db, job);
    changes.announce();
  }

  // The attempt is stored before it starts, so that a report which crashes the
  // app is not tried for ever.
  async function attempt(db, job) {
    const started = startAttempt(job, clock.nowMs());
    await save(db, started);
    const failure = await deliver(db, started);
    await save(db, finishAttempt(started, failure, clock.nowMs()));
  }

  async function fitsInAWake(db, job) {
    const [{ readingCount }] = await withTotals(db, [job]);
    return readingCount <= MAX_READINGS_IN_A_WAKE;
  }

  return async function sendDue(db, { isLaunch }) {
    for (const job of await listJobsWithStatus(db, 'sending')) {
      await save(
        db,
        finishAttempt(job, { reason: 'interrupted' }, job.lastAttemptAtMs),
      );
    }

    const pending = await listJobsWithStatus(db, 'pending');
    const due = pending.filter(job =>
      isAttemptDue(job, { nowMs: clock.nowMs(), isLaunch }),
    );
    for (const job of due) {
      if (
        !canSendReports(profile.state.get().identity) ||
        (await network.isOffline())
      ) {
        return;
      }
      if (hasTime()) {
        await attempt(db, job);
      } else if (await fitsInAWake(db, job)) {
        // A wake has time for one.
        await attempt(db, job);
        return;
      }
    }
  };
}
