import { projectedMSvPerYear } from './dose';
import { SECOND_MS, toSec } from './time';

/** A packet, placed in time and judged against the allowance. */
export function toSample(packet, { connectedAtMs, nowMs, allowanceMSv }) {
  return {
    ...packet,
    atMs: nowMs,
    // Counted from the connection, so that jitter never adds up.
    atSec:
      toSec(connectedAtMs) + Math.round((nowMs - connectedAtMs) / SECOND_MS),
    isAlarming:
      packet.isOverRange || projectedMSvPerYear(packet.rateUSvH) > allowanceMSv,
  };
}
