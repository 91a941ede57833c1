import { HOUR_MS, hasElapsed } from '../domain/time';
import { createStore } from './store';

/** What happens at launch, on coming to the front, and on a background wake. */
export function createLifecycle({
  appState,
  detector,
  clock,
  loadProfile,
  isOnboarded,
  expireLocations,
  access,
  doseRecord,
  recorder,
  tracker,
  monitor,
  connection,
  reports,
  log,
}) {
  // The status is 'loading', 'ready' or 'failed'.
  const state = createStore({ status: 'loading' });
  let starting = null;
  let wasOpened = appState.isVisible();
  let upkeepAtMs = null;

  async function upkeep() {
    upkeepAtMs = clock.nowMs();
    recorder.flush();
    await Promise.all([
      log.guard('upkeep-failed', expireLocations),
      log.guard('upkeep-failed', doseRecord.checkSize),
    ]);
  }

  async function handleOpening() {
    await access.refresh();
    // A dose record that moved from another phone remembers its detector too.
    if (isOnboarded()) {
      connection.resume(appState.isVisible);
    }
    tracker.refresh();
    upkeep();
    reports.run({ isLaunch: true });
  }

  appState.subscribe(() => {
    wasOpened ||= appState.isVisible();
    if (appState.isVisible() && state.get().status === 'ready') {
      handleOpening();
    }
  });

  async function launch() {
    try {
      await loadProfile();
    } catch (error) {
      log.note('profile-load-failed', error);
      starting = null;
      state.update({ status: 'failed' });
      return;
    }
    recorder.closeOpenAlarmEvents();
    // iOS relaunched the app, with no window, for a link that it had kept.
    detector.onRestore(() => connection.resume(() => true));
    await access.refresh();
    reports.watch();
    monitor.live.subscribe(() => {
      if (hasElapsed(upkeepAtMs, HOUR_MS, clock.nowMs())) {
        upkeep();
      }
    });
    state.update({ status: 'ready' });
    if (wasOpened) {
      await handleOpening();
    }
  }

  function start() {
    starting ??= launch();
    return starting;
  }

  async function wake() {
    await start();
    await upkeep();
    await reports.run();
  }

  return { state, start, wake };
}
