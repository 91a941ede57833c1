/** The system's notification centre, which outlives the app's process. */
export function createNotificationCentre(world, record) {
  let scheduled = null;
  let onAcknowledge = null;

  function post({ title, body, withTone = true }) {
    if (world.get().notificationsPermission) {
      record({ kind: 'notification', title, body, withTone });
    }
  }

  const notifications = {
    async showAlarm(alarm) {
      post(alarm);
      world.update({
        hasAlarmNotification: world.get().notificationsPermission,
      });
    },
    clearAlarm: async () => world.update({ hasAlarmNotification: false }),
    onAcknowledge(listener) {
      onAcknowledge = listener;
    },
    showStopped: async text => post(text),
    async scheduleStopped({ atMs, ...text }) {
      clearTimeout(scheduled);
      scheduled = setTimeout(
        () => post(text),
        atMs - Date.now() - world.get().clockErrorMs,
      );
    },
    unscheduleStopped: async () => clearTimeout(scheduled),
  };

  // Android's rules: breaking one crashes the app, out of JavaScript's reach.
  const foregroundService = {
    async show(service) {
      const {
        service: running,
        isAppVisible,
        locationPermission,
      } = world.get();
      const addsLocation = service.usesLocation && !running?.usesLocation;
      if (
        (!isAppVisible && (!running || addsLocation)) ||
        (addsLocation && !locationPermission)
      ) {
        record({ kind: 'crash' });
      }
      world.update({ service });
    },
    stop: async () => world.update({ service: null }),
  };

  return {
    notifications,
    foregroundService,
    pressAcknowledge: () => onAcknowledge(),
  };
}
