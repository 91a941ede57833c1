import { SECOND_MS } from '../domain/time';
import { createStore } from './store';

const SCAN_MS = 15 * SECOND_MS;

export function createScanner({ detector, clock, log }) {
  // The status is 'idle', 'scanning', 'done', 'failed' or 'needsLocation'.
  const state = createStore({ status: 'idle', found: [] });
  let running = null;

  function finish(status) {
    running?.stopScan();
    running?.cancelTimer();
    running = null;
    state.update({ status });
  }

  // A detector keeps its place in the list, so that it does not move under a thumb.
  function onFound(device) {
    const { found } = state.get();
    const seen = { ...device, lastSeenAtMs: clock.nowMs() };
    state.update({
      found: found.some(({ id }) => id === seen.id)
        ? found.map(known => (known.id === seen.id ? seen : known))
        : [...found, seen],
    });
  }

  function onError(error, { needsLocation }) {
    log.note('scan-failed', error);
    finish(needsLocation ? 'needsLocation' : 'failed');
  }

  function start() {
    finish('idle');
    state.update({ status: 'scanning', found: [] });
    running = {
      stopScan: detector.scan({ onFound, onError }),
      cancelTimer: clock.after(SCAN_MS, () => finish('done')),
    };
  }

  return { state, start, stop: () => finish('idle') };
}
