import { toNSvH } from './dose';
import { HOUR_MS, SECOND_MS, hasElapsed, isGap } from './time';

const END_AFTER_MS = 10 * SECOND_MS;
const REPEAT_MS = 30 * SECOND_MS;
const QUIET_MS = HOUR_MS;
const RISE_FACTOR = 2;

export const NO_ALARM = {
  event: null,
  // Set while the wearer has silenced the alarm.
  hush: null,
  lastSample: null,
  belowSinceMs: null,
  soundedAtMs: null,
};

const isQuietHour = hush => hush !== null && hush.quietSinceMs !== null;

const wasClockSetBack = ({ lastSample }, sample) =>
  lastSample !== null && sample.atMs < lastSample.atMs;

function nextHush(alarm, sample, levelUSvH) {
  const { hush, lastSample } = alarm;
  if (hush === null) {
    return null;
  }
  const isQuietOver =
    isQuietHour(hush) &&
    (hasElapsed(hush.quietSinceMs, QUIET_MS, sample.atMs) ||
      wasClockSetBack(alarm, sample));
  const wentOverRange = sample.isOverRange && !lastSample.isOverRange;
  const hasRisen =
    sample.rateUSvH !== null &&
    sample.rateUSvH >= RISE_FACTOR * Math.max(hush.lowestUSvH, levelUSvH);
  if (isQuietOver || wentOverRange || hasRisen) {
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

function stepAbove(alarm, sample, hush) {
  const isNews =
    alarm.event === null || (sample.isOverRange && !alarm.event.isOverRange);
  const isRepeatDue = hasElapsed(alarm.soundedAtMs, REPEAT_MS, sample.atMs);
  const shouldSound = hush === null && (isNews || isRepeatDue);
  return {
    alarm: {
      event: extendEvent(alarm.event, sample, hush),
      hush,
      lastSample: sample,
      belowSinceMs: null,
      soundedAtMs: shouldSound ? sample.atMs : alarm.soundedAtMs,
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
  const hush = nextHush(alarm, sample, levelUSvH);
  const before = wasClockSetBack(alarm, sample)
    ? { ...alarm, soundedAtMs: null }
    : alarm;
  return sample.isAlarming
    ? stepAbove(before, sample, hush)
    : stepBelow(before, sample, hush);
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
    soundedAtMs: null,
  };
}

export const acknowledgeAlarm = alarm => silence(alarm, null);

export const quietAlarm = (alarm, nowMs) => silence(alarm, nowMs);

/** Time without packets never counts towards the end of an alarm. */
export const interruptAlarm = alarm => ({ ...alarm, belowSinceMs: null });

export const quietUntilMs = ({ hush }) =>
  isQuietHour(hush) ? hush.quietSinceMs + QUIET_MS : null;
