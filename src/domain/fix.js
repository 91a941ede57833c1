import { DAY_SEC, MINUTE_MS } from './time';

const FIX_LIFE_MS = MINUTE_MS;
const MICRODEG_PER_DEG = 1_000_000;
const CELL_MICRODEG = 10_000;
const CELL_ACCURACY_M = 1000;

export const RETENTION_SEC = {
  untilErased: Infinity,
  year: 365 * DAY_SEC,
  month: 30 * DAY_SEC,
};

export const toDegrees = microdeg => microdeg / MICRODEG_PER_DEG;

// Receivers without a fix report (0, 0); iOS reports a negative accuracy.
const isRealFix = ({ latDeg, lonDeg, accuracyM }) =>
  [latDeg, lonDeg, accuracyM].every(Number.isFinite) &&
  Math.abs(latDeg) <= 90 &&
  Math.abs(lonDeg) <= 180 &&
  accuracyM >= 0 &&
  !(latDeg === 0 && lonDeg === 0);

const roundTo = (value, step) => Math.round(value / step) * step;

function approximate(place) {
  const latMicrodeg = roundTo(place.latMicrodeg, CELL_MICRODEG);
  // Meridians close in towards the poles, where a kilometre spans more cells.
  const cellsWide = Math.round(
    1 / Math.cos((toDegrees(latMicrodeg) * Math.PI) / 180),
  );
  const lonMicrodeg = roundTo(place.lonMicrodeg, cellsWide * CELL_MICRODEG);
  const maxLonMicrodeg = 180 * MICRODEG_PER_DEG;
  return {
    latMicrodeg,
    lonMicrodeg: Math.max(
      -maxLonMicrodeg,
      Math.min(maxLonMicrodeg, lonMicrodeg),
    ),
    accuracyM: Math.max(place.accuracyM, CELL_ACCURACY_M),
  };
}

/** The place to store for a fix, or null when it is no fix. */
export function toPlace(fix, precision) {
  if (!isRealFix(fix)) {
    return null;
  }
  const place = {
    latMicrodeg: Math.round(fix.latDeg * MICRODEG_PER_DEG),
    lonMicrodeg: Math.round(fix.lonDeg * MICRODEG_PER_DEG),
    accuracyM: Math.ceil(fix.accuracyM),
  };
  return precision === 'exact' ? place : approximate(place);
}

// A fix carries satellite time, which may run a little ahead of the phone's.
export const isFresh = (fixedAtMs, nowMs) =>
  Math.abs(nowMs - fixedAtMs) <= FIX_LIFE_MS;
