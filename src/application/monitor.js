import { addSample, cutWindow, openWindow } from '../domain/readingWindow';
import { toSample } from '../domain/sample';
import { toSec } from '../domain/time';
import { extendTrail } from '../domain/trail';
import { createStore } from './store';

/** Turns packets into alarms, readings and the live rate. It uses no timer. */
export function createMonitor({ alarm, recorder, tracker, settings }) {
  const live = createStore({ sample: null, trail: [] });
  let source = null;
  let window = null;

  function advanceWindow(step) {
    window = step.window;
    for (const reading of step.readings) {
      recorder.recordReading(reading, {
        detectorId: source.detectorId,
        savePlaceFor: tracker.holdCurrentPlace(),
      });
    }
  }

  function begin(detectorId, nowMs) {
    source = { detectorId, connectedAtMs: nowMs };
    window = openWindow(
      { atMs: nowMs, atSec: toSec(nowMs) },
      settings.state.get().storeIntervalSec,
    );
  }

  function handlePacket(packet, nowMs) {
    const sample = toSample(packet, {
      connectedAtMs: source.connectedAtMs,
      nowMs,
      allowanceMSv: settings.state.get().annualAllowanceMSv,
    });
    // First, so that the sound waits for nothing below.
    alarm.handleSample(sample);
    advanceWindow(addSample(window, sample));
    tracker.review();
    live.update({ sample, trail: extendTrail(live.get().trail, sample) });
  }

  function cutOpenWindow(nextIntervalSec) {
    if (window !== null) {
      advanceWindow(cutWindow(window, nextIntervalSec));
    }
  }

  function interrupt() {
    cutOpenWindow();
    alarm.interrupt();
    live.update({ sample: null });
  }

  function end() {
    interrupt();
    alarm.end();
    window = null;
    live.update({ trail: [] });
  }

  settings.state.subscribe(({ storeIntervalSec }) => {
    if (window?.intervalSec !== storeIntervalSec) {
      cutOpenWindow(storeIntervalSec);
    }
  });

  return {
    live,
    begin,
    handlePacket,
    interrupt,
    end,
    saveAllNow() {
      cutOpenWindow();
      return recorder.saveAllNow();
    },
    /** The stored record is whole up to this time. */
    savedUntilSec: () =>
      Math.min(window?.takenAtSec ?? Infinity, recorder.oldestUnsavedSec()),
  };
}
