import pLimit from 'p-limit';
import { isMonitoring } from '../../domain/reconnect';
import { retryAtMs } from '../../domain/retry';
import {
  dueRanges,
  manualRange,
  nextScheduledRange,
} from '../../domain/schedule';
import {
  HOUR_SEC,
  MINUTE_MS,
  SECOND_MS,
  hasElapsed,
  toSec,
} from '../../domain/time';
import {
  addJob,
  lastScheduledEndSec,
  listJobs,
  listJobsWithStatus,
  reopenFailedJob,
  setAsideJobsEndingAfter,
} from '../../storage/reportJobs';
import { createChanges } from '../store';
import { createOutbox } from './outbox';

const CHECK_EVERY_MS = 5 * SECOND_MS;
const CLOCK_TOLERANCE_SEC = 2 * HOUR_SEC;

/** Makes report jobs when they fall due, and runs one sender at a time. */
export function createReports({
  network,
  appState,
  random,
  clock,
  doseRecord,
  profile,
  settings,
  monitor,
  connection,
  deliver,
  log,
}) {
  const changes = createChanges();
  const inTurn = pLimit(1);
  const hasTime = () =>
    appState.isVisible() || isMonitoring(connection.state.get().status);
  const sendDue = createOutbox({
    network,
    clock,
    profile,
    deliver,
    hasTime,
    changes,
  });
  let rest = null;

  async function readSchedule(db) {
    const { reportFrequency: frequency, frequencyChosenAtSec: chosenAtSec } =
      settings.state.get();
    return frequency === 'off'
      ? null
      : {
          frequency,
          chosenAtSec,
          lastEndSec: await lastScheduledEndSec(db, frequency),
        };
  }

  async function readNextSendAtSec(db) {
    const schedule = await readSchedule(db);
    return schedule && nextScheduledRange(schedule, clock.zone()).endSec;
  }

  async function add(db, frequency, range) {
    await addJob(db, { reportId: random.uuid(), frequency, ...range });
    changes.announce();
  }

  // Jobs made while the clock ran ahead must not stand for their periods. A
  // clock that is behind even the choice of frequency is itself the wrong one.
  async function setAsidePrematureJobs(db) {
    const { reportFrequency, frequencyChosenAtSec } = settings.state.get();
    const nowSec = toSec(clock.nowMs());
    if (nowSec >= frequencyChosenAtSec) {
      await setAsideJobsEndingAfter(
        db,
        reportFrequency,
        nowSec + CLOCK_TOLERANCE_SEC,
      );
    }
  }

  async function addDueJobs(db) {
    const schedule = await readSchedule(db);
    // A period is due once its last reading is saved, not merely once it is over.
    const untilSec = Math.min(toSec(clock.nowMs()), monitor.savedUntilSec());
    for (const range of schedule
      ? dueRanges(schedule, untilSec, clock.zone())
      : []) {
      await add(db, schedule.frequency, range);
    }
  }

  // A retry that was due before this run began waits for the network or for
  // Settings, and each of those starts a run of its own.
  async function readNextRunAtMs(db, startedAtMs) {
    const pending = await listJobsWithStatus(db, 'pending');
    const retriesAtMs = pending
      .map(retryAtMs)
      .filter(atMs => atMs > startedAtMs);
    return Math.min(
      ((await readNextSendAtSec(db)) ?? Infinity) * SECOND_MS,
      ...retriesAtMs,
    );
  }

  async function runOnce(options) {
    const sinceMs = clock.nowMs();
    rest = null;
    try {
      const db = await doseRecord.open();
      await setAsidePrematureJobs(db);
      await addDueJobs(db);
      await sendDue(db, options);
      rest = {
        sinceMs,
        waitMs: (await readNextRunAtMs(db, sinceMs)) - sinceMs,
      };
    } catch (error) {
      log.note('reports-failed', error);
      rest = { sinceMs, waitMs: MINUTE_MS };
    }
  }

  const run = ({ isLaunch = false } = {}) => inTurn(runOnce, { isLaunch });

  function runIfDue() {
    if (
      rest !== null &&
      hasElapsed(rest.sinceMs, rest.waitMs, clock.nowMs()) &&
      hasTime()
    ) {
      run();
    }
  }

  function handleChange() {
    changes.announce();
    if (hasTime()) {
      run();
    }
  }

  return {
    changes,
    run,
    watch() {
      // Packets keep this going in a pocket, where the timer may not fire.
      monitor.live.subscribe(runIfDue);
      clock.every(CHECK_EVERY_MS, runIfDue);
      network.subscribe(handleChange);
      profile.state.subscribe(handleChange);
    },
    async readOverview() {
      const db = await doseRecord.open();
      return {
        zone: clock.zone(),
        isOffline: await network.isOffline(),
        nextSendAtSec: await readNextSendAtSec(db),
        jobs: await listJobs(db),
      };
    },
    async sendNow(periodChoice) {
      await monitor.saveAllNow();
      const range = manualRange(
        periodChoice,
        toSec(clock.nowMs()),
        clock.zone(),
      );
      await add(await doseRecord.open(), 'manual', range);
      run();
    },
    async retry(jobId) {
      await reopenFailedJob(await doseRecord.open(), jobId);
      changes.announce();
      run();
    },
  };
}
