import { toNSvH } from './dose';
import { HOUR_MS, MINUTE_MS, SECOND_MS, hasElapsed, isGap } from './time';

const END_AFTER_MS = 10 * SECOND_MS;
const REPEAT_MS = 30 * SECOND_MS;
const QUIET_MS = HOUR_MS;
const RISE_FACTOR = 2;
// Longer than reconnecting is ever tried.
const LONGEST_GAP_MS = 3 * MINUTE_MS;

export const NO_ALARM = {
  event: null,
  // Set while the wearer has silenced the alarm.
  hush: null,
  lastSample: null,
  belowSinceMs: null,
  // The sample that it last sounded for.
  sounded: null,
};

const isQuietHour = hush => hush !== null && hush.quietSinceMs !== null;

const hasClockJumped = ({ lastSample }, sample) =>
  lastSample !== null &&
  hasElapsed(lastSample.atMs, LONGEST_GAP_MS, sample.atMs);

const hasRisen = (sample, fromUSvH, levelUSvH) =>
  sample.rateUSvH !== null &&
  sample.rateUSvH >= RISE_FACTOR * Math.max(fromUSvH, levelUSvH);

function nextHush({ hush, lastSample }, sample, levelUSvH) {
  if (hush === null) {
    return null;
  }
  const isQuietOver =
    isQuietHour(hush) && hasElapsed(hush.quietSinceMs, QUIET_MS, sample.atMs);
  const wentOverRange = sample.isOverRange && !lastSample.isOverRange;
  if (
    isQuietOver ||
    wentOverRange ||
    hasRisen(sample, hush.lowestUSvH, levelUSvH)
  ) {
    return null;
  }
  return {
    ...hush,
    lowestUSvH: Math.min(hush.lowestUSvH, sample.rateUSvH ?? Infinity),
  };
}

function extendEvent(event, sample, hush) {
  const rateNSvH = sample.countsAsDose
    ? Math.round(toNSvH(sample.rateUSvH))
    : 0;
  return {
    startedAtSec: event?.startedAtSec ?? sample.atSec,
    lastAtSec: Math.max(event?.lastAtSec ?? sample.atSec, sample.atSec),
    peakNSvH: Math.max(event?.peakNSvH ?? 0, rateNSvH),
    isOverRange: Boolean(event?.isOverRange) || sample.isOverRange,
    isAcknowledged: hush !== null,
  };
}

function isSoundDue({ event, sounded }, sample, levelUSvH) {
  return (
    sounded === null ||
    hasElapsed(sounded.atMs, REPEAT_MS, sample.atMs) ||
    // An alarm at background level must not hide a real one until it repeats.
    hasRisen(sample, sounded.rateUSvH ?? Infinity, levelUSvH) ||
    (sample.isOverRange && !event.isOverRange)
  );
}

function stepAbove(alarm, sample, hush, levelUSvH) {
  const shouldSound = hush === null && isSoundDue(alarm, sample, levelUSvH);
  return {
    alarm: {
      event: extendEvent(alarm.event, sample, hush),
      hush,
      lastSample: sample,
      belowSinceMs: null,
      sounded: shouldSound ? sample : alarm.sounded,
    },
    shouldSound,
    endedEvent: null,
  };
}

function stepBelow(alarm, sample, hush) {
  const atRest = {
    ...NO_ALARM,
    hush: isQuietHour(hush) ? hush : null,
    lastSample: sample,
  };
  if (alarm.event === null) {
    return { alarm: atRest, shouldSound: false, endedEvent: null };
  }

  const event = extendEvent(alarm.event, sample, hush);
  const belowSinceMs = isGap(alarm.lastSample.atMs, sample.atMs)
    ? sample.atMs
    : (alarm.belowSinceMs ?? sample.atMs);
  if (hasElapsed(belowSinceMs, END_AFTER_MS, sample.atMs)) {
    return { alarm: atRest, shouldSound: false, endedEvent: event };
  }
  return {
    alarm: { ...alarm, event, hush, lastSample: sample, belowSinceMs },
    shouldSound: false,
    endedEvent: null,
  };
}

/** Returns `{ alarm, shouldSound, endedEvent }` for the next sample. */
export function stepAlarm(alarm, sample, levelUSvH) {
  if (hasClockJumped(alarm, sample)) {
    // Starting afresh neither stretches the event nor prolongs a silence.
    return {
      ...stepAlarm(NO_ALARM, sample, levelUSvH),
      endedEvent: alarm.event,
    };
  }
  const hush = nextHush(alarm, sample, levelUSvH);
  return sample.isAlarming
    ? stepAbove(alarm, sample, hush, levelUSvH)
    : stepBelow(alarm, sample, hush);
}

function silence(alarm, quietSinceMs) {
  if (alarm.event === null || alarm.hush !== null) {
    return alarm;
  }
  return {
    ...alarm,
    event: { ...alarm.event, isAcknowledged: true },
    hush: { quietSinceMs, lowestUSvH: alarm.lastSample.rateUSvH ?? Infinity },
    // Whatever ends the hush is then heard at once.
    sounded: null,
  };
}

export const acknowledgeAlarm = alarm => silence(alarm, null);

export const quietAlarm = (alarm, nowMs) => silence(alarm, nowMs);

export const endQuiet = alarm => ({ ...alarm, hush: null });

/** Time without packets never counts towards the end of an alarm. */
export const interruptAlarm = alarm => ({ ...alarm, belowSinceMs: null });

export const quietUntilMs = ({ hush }) =>
  isQuietHour(hush) ? hush.quietSinceMs + QUIET_MS : null;
