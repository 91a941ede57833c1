const EVENTS = new Set([
  'action-failed',
  'background-fetch-unavailable',
  'database-open-failed',
  'gps-failed',
  'link-failed',
  'locations-failed',
  'notification-failed',
  'packet-invalid-rate',
  'packet-wrong-length',
  'permission-check-failed',
  'profile-load-failed',
  'query-failed',
  'relay-unreachable',
  'report-build-failed',
  'reports-failed',
  'resume-failed',
  'save-failed',
  'scan-failed',
  'screen-crashed',
  'secrets-failed',
  'service-failed',
  'sound-failed',
  'uncaught-error',
  'upkeep-failed',
  'vibration-failed',
]);

const isErrorCode = code => Number.isInteger(code) && code >= 0 && code < 1000;

/**
 * A line is one event from the list and at most a library's error number. An
 * error's text is never written: libraries quote their arguments in it.
 */
export function createLog(writeLine) {
  function note(event, error) {
    const code = error?.code ?? error?.errorCode;
    const name = EVENTS.has(event) ? event : 'unlisted-event';
    writeLine(isErrorCode(code) ? `${name} code=${code}` : name);
  }

  /** Starts `work` at once. Its failure is noted and stops nothing else. */
  async function guard(event, work) {
    try {
      await work();
    } catch (error) {
      note(event, error);
    }
  }

  return { note, guard };
}
