import { formatRate } from '../domain/numberText';
import { isMonitoring } from '../domain/reconnect';
import { SECOND_MS } from '../domain/time';

// Android mutes background sound once the service stops, so after giving up it
// stays until the tone has played.
const LINGER_MS = 5 * SECOND_MS;

const STATUS_TEXT = {
  connecting: 'Connecting to the detector…',
  reconnecting: 'No data. Reconnecting…',
  lost: 'Disconnected',
};

function describe(status, sample) {
  if (sample === null) {
    return STATUS_TEXT[status] ?? 'No data';
  }
  if (sample.isOverRange) {
    return 'Over range';
  }
  return `${formatRate(sample.rateUSvH)}${sample.isAlarming ? ' · Alarm' : ''}`;
}

/** Holds Android's foreground service for as long as a session lasts. */
export function keepAwake({
  foregroundService,
  appState,
  clock,
  connection,
  monitor,
  tracker,
  alerts,
  log,
}) {
  let shown = null;
  let cancelLinger = null;

  // While the app is visible, the next packet tries again.
  function handleRefusedStart() {
    shown = null;
    if (!appState.isVisible()) {
      alerts.announceNoService();
    }
  }

  function show(status) {
    // Android only lets a visible app start the service or add a type to it.
    if (shown === null && !appState.isVisible()) {
      return;
    }
    const text = describe(status, monitor.live.get().sample);
    const usesLocation = appState.isVisible()
      ? tracker.state.get().isRunning
      : shown.usesLocation;
    if (text !== shown?.text || usesLocation !== shown.usesLocation) {
      const isStarting = shown === null;
      shown = { text, usesLocation };
      foregroundService.show(shown).catch(error => {
        log.note('service-failed', error);
        if (isStarting) {
          handleRefusedStart();
        }
      });
    }
  }

  function stop() {
    shown = null;
    log.guard('service-failed', foregroundService.stop);
  }

  function update() {
    const { status } = connection.state.get();
    if (isMonitoring(status)) {
      show(status);
    }
  }

  connection.state.subscribe(({ status }) => {
    cancelLinger?.();
    if (status === 'idle') {
      stop();
      return;
    }
    show(status);
    if (status === 'lost') {
      cancelLinger = clock.after(LINGER_MS, stop);
    }
  });
  monitor.live.subscribe(update);
  tracker.state.subscribe(update);
  appState.subscribe(update);
}
