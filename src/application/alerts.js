import { formatProjection, formatRate } from '../domain/numberText';
import { createStore } from './store';

const alarmText = sample =>
  sample.isOverRange
    ? {
        title: 'Over range',
        body: 'The rate was too high for the detector to measure. Move away.',
      }
    : {
        title: 'Dose rate alarm',
        body: `The rate reached ${formatRate(sample.rateUSvH)} (${formatProjection(sample.rateUSvH)}), over your allowance.`,
      };

/** Sound, vibration and notification. None waits for, or fails with, another. */
export function createAlerts({
  sound,
  vibration,
  notifications,
  appState,
  log,
}) {
  const state = createStore({ hasToneFailed: false });

  async function playTone() {
    try {
      await sound.play();
      state.update({ hasToneFailed: false });
    } catch (error) {
      log.note('sound-failed', error);
      state.update({ hasToneFailed: true });
    }
  }

  function makeNoise({ withTone }) {
    if (withTone) {
      playTone();
    }
    log.guard('vibration-failed', vibration.start);
  }

  const notify = post => log.guard('notification-failed', post);

  const warn = (title, body) =>
    notify(() => notifications.showStopped({ title, body }));

  function notifyOfAlarm(sample, { withTone }) {
    if (!appState.isVisible()) {
      notify(() => notifications.showAlarm({ ...alarmText(sample), withTone }));
    }
  }

  return {
    state,
    notifyOfAlarm,
    raiseAlarm(sample, options) {
      makeNoise(options);
      notifyOfAlarm(sample, options);
    },
    silence() {
      log.guard('sound-failed', sound.stop);
      log.guard('vibration-failed', vibration.stop);
      notify(notifications.clearAlarm);
    },
    announceLostDetector() {
      makeNoise({ withTone: true });
      warn(
        'Disconnected',
        'The detector has sent nothing usable for two minutes. You are not being monitored.',
      );
    },
    announceNotStarted: () =>
      warn(
        'Monitoring did not start',
        'Open Dosewarden to connect your detector.',
      ),
    announceNoService: () =>
      warn(
        'Monitoring may stop',
        'Dosewarden was not allowed to run in the background. Open it again.',
      ),
    test() {
      makeNoise({ withTone: true });
      notify(() =>
        notifications.showAlarm({
          title: 'Test alarm',
          body: 'This is only a test.',
          withTone: true,
        }),
      );
    },
  };
}
