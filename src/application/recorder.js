import pLimit from 'p-limit';
import { SECOND_MS, hasElapsed } from '../domain/time';
import { closeOpenAlarmEvents, saveAlarmEvent } from '../storage/alarmEvents';
import {
  forgetDetector,
  rememberDetector,
  saveContact,
  saveFirmware,
} from '../storage/detectors';
import { saveReading } from '../storage/readings';
import { createStore } from './store';

// More than a ten-hour shift at the shortest interval, alarming throughout.
export const MAX_WAITING_WRITES = 20_000;
const RETRY_MS = 10 * SECOND_MS;

/** Takes monitoring's writes at once, and saves them in order when the disk allows. */
export function createRecorder({ doseRecord, clock, log }) {
  const state = createStore({ isFailing: false, lostReadingCount: 0 });
  const queue = [];
  const inTurn = pLimit(1);
  let cancelRetry = null;

  async function drain() {
    cancelRetry?.();
    try {
      while (queue.length > 0) {
        await doseRecord.change(queue[0].write);
        queue.shift();
      }
      state.update({ isFailing: false });
    } catch (error) {
      log.note('save-failed', error);
      state.update({ isFailing: true });
      cancelRetry = clock.after(RETRY_MS, flush);
    }
  }

  function flush() {
    if (inTurn.pendingCount === 0) {
      inTurn(drain);
    }
  }

  async function saveAllNow() {
    await inTurn(drain);
    if (state.get().isFailing) {
      throw new Error('Readings are waiting for the disk');
    }
  }

  /** False when the queue is full and the write is lost. */
  function enqueue(write, takenAtSec = null) {
    const nowMs = clock.nowMs();
    const hasRoom = queue.length < MAX_WAITING_WRITES;
    if (hasRoom) {
      queue.push({ write, takenAtSec, queuedAtMs: nowMs });
    }
    // A hung database never fails, it only falls behind.
    if (hasElapsed(queue[0].queuedAtMs, RETRY_MS, nowMs)) {
      state.update({ isFailing: true });
    }
    flush();
    return hasRoom;
  }

  function recordReading(reading, { detectorId, savePlaceFor }) {
    const write = async db => {
      const readingId = await saveReading(db, reading, detectorId);
      // Not awaited: trouble with the location store must not hold up a dose.
      savePlaceFor(readingId);
    };
    if (!enqueue(write, reading.takenAtSec)) {
      state.update({ lostReadingCount: state.get().lostReadingCount + 1 });
    }
  }

  return {
    state,
    flush,
    saveAllNow,
    oldestUnsavedSec: () =>
      queue.find(entry => entry.takenAtSec !== null)?.takenAtSec ?? Infinity,
    recordReading,
    recordAlarmEvent: (event, options) =>
      enqueue(db => saveAlarmEvent(db, event, options)),
    closeOpenAlarmEvents: () => enqueue(closeOpenAlarmEvents),
    rememberDetector: detector => enqueue(db => rememberDetector(db, detector)),
    forgetDetector: () => enqueue(forgetDetector),
    recordFirmware: (detectorId, firmware) =>
      enqueue(db => saveFirmware(db, detectorId, firmware)),
    recordContact: (detectorId, contact) =>
      enqueue(db => saveContact(db, detectorId, contact)),
  };
}
