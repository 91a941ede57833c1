import { MINUTE_MS, hasElapsed, isGap } from './time';

export const TRAIL_MS = 10 * MINUTE_MS;

/** The measured rates of the last ten minutes, oldest first. */
export function extendTrail(trail, { atMs, rateUSvH, countsAsDose }) {
  const recent = trail.filter(point => !hasElapsed(point.atMs, TRAIL_MS, atMs));
  return countsAsDose ? recent.concat({ atMs, rateUSvH }) : recent;
}

/** Splits at gaps, so that no line is drawn over time that was not measured. */
export function unbrokenRuns(trail) {
  const runs = [];
  trail.forEach((point, index) => {
    if (index === 0 || isGap(trail[index - 1].atMs, point.atMs)) {
      runs.push([]);
    }
    runs.at(-1).push(point);
  });
  return runs;
}
