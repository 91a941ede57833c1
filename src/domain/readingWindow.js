import { toNSvH } from './dose';
import { isGap } from './time';

export const MIN_INTERVAL_SEC = 5;
export const MAX_INTERVAL_SEC = 300;

export const openWindow = ({ atMs, atSec }, intervalSec) => ({
  intervalSec,
  endSec: atSec + intervalSec,
  coveredToSec: atSec,
  lastPacketAtMs: atMs,
  takenAtSec: atSec,
  measuredSec: 0,
  doseNSvHSec: 0,
  peakNSvH: 0,
  isAlarm: false,
});

function cover(window, sample, toSec) {
  const covered = {
    ...window,
    coveredToSec: toSec,
    lastPacketAtMs: sample.atMs,
    isAlarm: window.isAlarm || sample.isAlarming,
  };
  if (!sample.countsAsDose) {
    return covered;
  }
  const addedSec = toSec - window.coveredToSec;
  const rateNSvH = toNSvH(sample.rateUSvH);
  return {
    ...covered,
    takenAtSec:
      window.measuredSec > 0 ? window.takenAtSec : window.coveredToSec,
    measuredSec: window.measuredSec + addedSec,
    doseNSvHSec: window.doseNSvHSec + rateNSvH * addedSec,
    peakNSvH: Math.max(window.peakNSvH, rateNSvH),
  };
}

const toReading = window => ({
  takenAtSec: window.takenAtSec,
  measuredSec: window.measuredSec,
  doseNSvHSec: Math.round(window.doseNSvHSec),
  peakNSvH: Math.round(window.peakNSvH),
  isAlarm: window.isAlarm,
});

/** Ends the window at its last packet, and opens the next one there. */
export function cutWindow(window, nextIntervalSec = window.intervalSec) {
  const edge = { atMs: window.lastPacketAtMs, atSec: window.coveredToSec };
  return {
    window: openWindow(edge, nextIntervalSec),
    readings: window.measuredSec > 0 ? [toReading(window)] : [],
  };
}

/** A sample covers the seconds since the one before, split at window edges. */
export function addSample(window, sample) {
  if (isGap(window.lastPacketAtMs, sample.atMs)) {
    const afterGap = openWindow(sample, window.intervalSec);
    return {
      window: cover(afterGap, sample, sample.atSec),
      readings: cutWindow(window).readings,
    };
  }

  const readings = [];
  let open = window;
  do {
    open = cover(open, sample, Math.min(sample.atSec, open.endSec));
    if (open.coveredToSec === open.endSec) {
      const cut = cutWindow(open);
      readings.push(...cut.readings);
      open = cut.window;
    }
  } while (open.coveredToSec < sample.atSec);
  return { window: open, readings };
}
