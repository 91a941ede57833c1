export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;

export const QUARTER_HOUR_SEC = 900;
export const HOUR_SEC = 3600;
export const DAY_SEC = 24 * HOUR_SEC;

export const SILENCE_MS = 10 * SECOND_MS;

export const toSec = timeMs => Math.floor(timeMs / SECOND_MS);

export const floorTo = (value, step) => Math.floor(value / step) * step;

export const ceilTo = (value, step) => Math.ceil(value / step) * step;

// The wall clock can be set back, so a wait that starts in the future is over.
// So is one that never started.
export const hasElapsed = (sinceMs, waitMs, nowMs) =>
  sinceMs === null || nowMs < sinceMs || nowMs - sinceMs >= waitMs;

export const isGap = (previousMs, nowMs) =>
  nowMs < previousMs || nowMs - previousMs > SILENCE_MS;
