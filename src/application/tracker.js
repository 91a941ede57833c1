import pLimit from 'p-limit';
import { isFresh, toPlace } from '../domain/fix';
import { isMonitoring } from '../domain/reconnect';
import { SECOND_MS, hasElapsed } from '../domain/time';
import { createStore } from './store';

const RESTART_EVERY_MS = 10 * SECOND_MS;

/** Runs the GPS while monitoring. Screens learn the accuracy, never the place. */
export function createTracker({
  gps,
  permissions,
  clock,
  settings,
  locations,
  log,
}) {
  const state = createStore({ isRunning: false, accuracyM: null });
  const inTurn = pLimit(1);
  let isInSession = false;
  let stopGps = null;
  let checkedAtMs = null;
  let latest = null;

  const precision = () => settings.state.get().locationPrecision;
  const isWanted = () => isInSession && precision() !== 'off';

  function currentPlace() {
    const isUsable =
      latest?.precision === precision() && isFresh(latest.atMs, clock.nowMs());
    return isUsable ? latest.place : null;
  }

  const publish = () =>
    state.update({
      isRunning: stopGps !== null,
      accuracyM: currentPlace()?.accuracyM ?? null,
    });

  function handleFix(fix) {
    const place = isWanted() ? toPlace(fix, precision()) : null;
    if (place !== null) {
      latest = { place, atMs: fix.atMs, precision: precision() };
      publish();
    }
  }

  function stop() {
    stopGps?.();
    stopGps = null;
    latest = null;
    publish();
  }

  async function startOrStop() {
    checkedAtMs = clock.nowMs();
    if (isWanted() && (await permissions.isGranted('location'))) {
      stopGps ??= await gps.start({ onFix: handleFix, onDenied: stop });
      publish();
    } else {
      stop();
    }
  }

  const refresh = () => log.guard('gps-failed', () => inTurn(startOrStop));
  settings.state.subscribe(refresh);

  return {
    state,
    refresh,
    follow: connectionState =>
      connectionState.subscribe(({ status }) => {
        isInSession = isMonitoring(status);
        refresh();
      }),
    /** Lets a fix age, and notices location being switched back on. */
    review() {
      publish();
      const isStalled = isWanted() && stopGps === null;
      if (
        isStalled &&
        hasElapsed(checkedAtMs, RESTART_EVERY_MS, clock.nowMs())
      ) {
        refresh();
      }
    },
    holdCurrentPlace: () => locations.holdPlace(currentPlace()),
  };
}
