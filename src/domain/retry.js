import { MINUTE_MS, hasElapsed } from './time';

const MAX_ATTEMPTS = 5;

const BACKOFF_MS = { 1: MINUTE_MS, 2: 5 * MINUTE_MS, 3: 30 * MINUTE_MS };

const REFUSALS = {
  401: 'wrongSecret',
  403: 'recipientNotAllowed',
  404: 'notARelay',
  405: 'notARelay',
  413: 'tooLarge',
  429: 'tooMany',
};

/** A job stores one of these keys, never the text of an error or an answer. */
export const FAILURE_REASONS = {
  unreachable:
    'The relay did not answer. Check your connection and the relay address in Settings.',
  relayFault:
    'The relay could not send the mail. If this goes on, tell whoever runs it.',
  notARelay:
    'That address did not answer as a relay does. Check the relay address in Settings.',
  wrongSecret: 'The relay refused the secret. Enter the right one in Settings.',
  recipientNotAllowed:
    'This relay may not mail that address. Check the report e-mail in Settings.',
  tooLarge: 'The report is too large for the relay. Send shorter periods.',
  tooMany: 'The relay has had too many reports. Retry in an hour.',
  refused:
    'The relay refused the report. Ask whoever runs it to check its version.',
  noSecret:
    'The relay secret could not be read. Unlock the phone, or enter it again in Settings.',
  notSetUp: 'The report e-mail or the relay is missing. Add it in Settings.',
  notBuilt:
    'The report could not be made. Check that the phone has free space.',
  interrupted:
    'The app was closed while sending. Keep it open until the report is sent.',
};

/** Null when the relay has sent the mail. */
export function failureForStatus(httpStatus) {
  if (httpStatus === 200) {
    return null;
  }
  if (httpStatus >= 400 && httpStatus < 500) {
    return { reason: REFUSALS[httpStatus] ?? 'refused', isFinal: true };
  }
  return { reason: httpStatus >= 500 ? 'relayFault' : 'notARelay' };
}

export const startAttempt = (job, nowMs) => ({
  ...job,
  status: 'sending',
  attempts: job.attempts + 1,
  lastAttemptAtMs: nowMs,
});

export function finishAttempt(job, failure, nowMs) {
  if (failure === null) {
    return { ...job, status: 'sent', lastError: null, sentAtMs: nowMs };
  }
  return {
    ...job,
    status:
      failure.isFinal || job.attempts >= MAX_ATTEMPTS ? 'failed' : 'pending',
    lastError: failure.reason,
    lastAttemptAtMs: nowMs,
  };
}

/** Infinity when the job does not wait for a time. */
export const retryAtMs = job =>
  job.attempts in BACKOFF_MS
    ? job.lastAttemptAtMs + BACKOFF_MS[job.attempts]
    : Infinity;

export function isAttemptDue(job, { nowMs, isLaunch }) {
  if (job.attempts in BACKOFF_MS) {
    return hasElapsed(job.lastAttemptAtMs, BACKOFF_MS[job.attempts], nowMs);
  }
  return job.attempts === 0 || isLaunch;
}
