import {
  NO_ALARM,
  acknowledgeAlarm,
  endQuiet,
  interruptAlarm,
  quietAlarm,
  quietUntilMs,
  stepAlarm,
} from '../domain/alarm';
import { alarmLevelUSvH } from '../domain/dose';
import { createStore } from './store';

// An open event is saved this often, so that a kill loses little of it.
const SAVE_EVERY_SEC = 10;

const toState = alarm => ({
  isActive: alarm.event !== null,
  needsAcknowledging: alarm.event !== null && alarm.hush === null,
  isOverRange: Boolean(alarm.event?.isOverRange),
  peakNSvH: alarm.event?.peakNSvH ?? null,
  quietUntilMs: quietUntilMs(alarm),
});

const isWorthSaving = (event, saved) =>
  saved === null ||
  event.isOverRange !== saved.isOverRange ||
  event.isAcknowledged !== saved.isAcknowledged ||
  event.peakNSvH > saved.peakNSvH ||
  event.lastAtSec - saved.lastAtSec >= SAVE_EVERY_SEC;

export function createAlarm({ alerts, appState, clock, settings, recorder }) {
  const state = createStore(toState(NO_ALARM));
  let alarm = NO_ALARM;
  let savedEvent = null;

  function advanceTo(next, endedEvent = null) {
    alarm = next;
    if (endedEvent !== null) {
      recorder.recordAlarmEvent(endedEvent, { isOpen: false });
      savedEvent = null;
    }
    if (alarm.event !== null && isWorthSaving(alarm.event, savedEvent)) {
      saveOpenEvent();
    }
    state.update(toState(alarm));
  }

  function saveOpenEvent() {
    recorder.recordAlarmEvent(alarm.event, { isOpen: true });
    savedEvent = alarm.event;
  }

  function interrupt() {
    alarm = interruptAlarm(alarm);
    if (alarm.event !== savedEvent) {
      saveOpenEvent();
    }
  }

  function handleSample(sample) {
    const { annualAllowanceMSv, alarmSound } = settings.state.get();
    const step = stepAlarm(alarm, sample, alarmLevelUSvH(annualAllowanceMSv));
    if (step.shouldSound) {
      alerts.raiseAlarm(sample, {
        withTone: alarmSound || step.alarm.event.isOverRange,
      });
    }
    advanceTo(step.alarm, step.endedEvent);
  }

  // The banner leaves with the screen, so a notification takes its place.
  appState.subscribe(() => {
    if (state.get().needsAcknowledging && alarm.lastSample.isAlarming) {
      alerts.notifyOfAlarm(alarm.lastSample, { withTone: false });
    }
  });

  return {
    state,
    handleSample,
    interrupt,
    end: () => advanceTo(NO_ALARM, alarm.event),
    acknowledge() {
      alerts.silence();
      advanceTo(acknowledgeAlarm(alarm));
    },
    endQuiet: () => advanceTo(endQuiet(alarm)),
    quietForAnHour() {
      alerts.silence();
      advanceTo(quietAlarm(alarm, clock.nowMs()));
    },
  };
}
