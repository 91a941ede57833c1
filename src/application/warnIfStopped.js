import { isMonitoring } from '../domain/reconnect';
import { MINUTE_MS, SECOND_MS, hasElapsed } from '../domain/time';

// Long enough that reconnecting has always given up, and said so, before it.
const WARN_AFTER_MS = 3 * MINUTE_MS;
const PUSH_BACK_EVERY_MS = 30 * SECOND_MS;

/**
 * A killed app can say nothing, so the warning is left with the operating
 * system in advance and pushed back for as long as usable packets arrive.
 */
export function warnIfStopped({
  notifications,
  clock,
  connection,
  monitor,
  log,
}) {
  let pushedAtMs = null;

  function pushBack() {
    pushedAtMs = clock.nowMs();
    log.guard('notification-failed', () =>
      notifications.scheduleStopped({
        atMs: pushedAtMs + WARN_AFTER_MS,
        title: 'Monitoring stopped',
        body: 'Dosewarden is no longer getting readings. Open it and check the connection.',
      }),
    );
  }

  connection.state.subscribe(({ status }) => {
    if (status === 'connecting') {
      pushBack();
    } else if (!isMonitoring(status)) {
      log.guard('notification-failed', notifications.unscheduleStopped);
    }
  });

  monitor.live.subscribe(({ sample }) => {
    if (
      sample !== null &&
      hasElapsed(pushedAtMs, PUSH_BACK_EVERY_MS, sample.atMs)
    ) {
      pushBack();
    }
  });
}
