import { MINUTE_MS, SECOND_MS, SILENCE_MS, hasElapsed } from './time';

const RETRY_EVERY_MS = 5 * SECOND_MS;
const GIVE_UP_AFTER_MS = 2 * MINUTE_MS;
const ATTEMPT_TIMEOUT_MS = 30 * SECOND_MS;
// The detector sends every 2 s; the rest allows for jitter.
const PACKET_OVERDUE_MS = 3 * SECOND_MS;

/**
 * What to do next about a link, given:
 * - phase: 'closed', 'opening', 'open' or 'closing'
 * - heardAtMs: its last usable packet, or else its opening
 * - troubleSinceMs: since when packets are awaited; null while they flow
 * - retryWaitSinceMs: the start of the wait before the next attempt
 */
export function nextLinkStep(link, isRadioOn, nowMs) {
  const isSilent = hasElapsed(link.heardAtMs, SILENCE_MS, nowMs);
  if (link.troubleSinceMs === null) {
    return isSilent ? 'reportSilence' : 'wait';
  }
  if (hasElapsed(link.troubleSinceMs, GIVE_UP_AFTER_MS, nowMs)) {
    return 'giveUp';
  }
  if (!hasElapsed(link.retryWaitSinceMs, RETRY_EVERY_MS, nowMs)) {
    return 'wait';
  }
  if (link.phase === 'open' && isSilent) {
    return 'close';
  }
  return link.phase === 'closed' && isRadioOn ? 'open' : 'wait';
}

// The last attempt ends with the two minutes, so that its native timeout wakes
// the app to give up even when no timer fires.
export const attemptTimeoutMs = (link, nowMs) =>
  Math.min(ATTEMPT_TIMEOUT_MS, link.troubleSinceMs + GIVE_UP_AFTER_MS - nowMs);

export const isPacketOverdue = (link, nowMs) =>
  hasElapsed(link.heardAtMs, PACKET_OVERDUE_MS, nowMs);

export const isMonitoring = status =>
  status === 'connecting' ||
  status === 'connected' ||
  status === 'reconnecting';
