import { createAccess } from './access';
import { createAlarm } from './alarm';
import { createAlerts } from './alerts';
import { createConnection } from './connection';
import { createDoseRecord } from './doseRecord';
import { createHistory } from './history';
import { keepAwake } from './keepAwake';
import { createLifecycle } from './lifecycle';
import { createLocations } from './locations';
import { createLog } from './log';
import { createMonitor } from './monitor';
import { createProfile } from './profile';
import { createRecorder } from './recorder';
import { consentedPlaces } from './reports/consentedPlaces';
import { createDelivery } from './reports/delivery';
import { createReports } from './reports/reports';
import { createScanner } from './scanner';
import { createSettings } from './settings';
import { createTracker } from './tracker';
import { warnIfStopped } from './warnIfStopped';

/**
 * Each service is handed only what it names here. None gets both `profile` and
 * `locations`: they meet in `consentedPlaces` alone.
 */
export function createServices({
  appState,
  assets,
  clock,
  databases,
  detector,
  dialogs,
  foregroundService,
  gps,
  http,
  keychain,
  keyValue,
  network,
  notifications,
  permissions,
  random,
  sound,
  vibration,
  writeLogLine,
}) {
  const log = createLog(writeLogLine);
  const settings = createSettings({ keyValue });
  const doseRecord = createDoseRecord({ databases, log });
  const profile = createProfile({
    keyValue,
    keychain,
    random,
    clock,
    settings,
    readRecordEndSec: doseRecord.readEndSec,
    log,
  });

  const recorder = createRecorder({ doseRecord, clock, log });
  const locations = createLocations({
    databases,
    keychain,
    random,
    clock,
    doseRecord,
    settings,
    log,
  });
  const history = createHistory({
    doseRecord,
    locations,
    settings,
    clock,
    log,
  });

  const access = createAccess({ permissions, detector, log });
  const scanner = createScanner({ detector, clock, log });
  const tracker = createTracker({
    gps,
    permissions,
    clock,
    settings,
    locations,
    log,
  });
  const alerts = createAlerts({
    sound,
    vibration,
    notifications,
    appState,
    log,
  });
  const alarm = createAlarm({ alerts, appState, clock, settings, recorder });
  const monitor = createMonitor({ alarm, recorder, tracker, settings });
  const connection = createConnection({
    detector,
    clock,
    access,
    monitor,
    alerts,
    recorder,
    doseRecord,
    log,
  });
  notifications.onAcknowledge(alarm.acknowledge);
  keepAwake({
    foregroundService,
    appState,
    clock,
    connection,
    monitor,
    tracker,
    alerts,
    log,
  });
  warnIfStopped({ notifications, clock, connection, monitor, log });
  tracker.follow(connection.state);

  const placesFor = (identity, readings) =>
    consentedPlaces(locations, identity, readings);
  const deliver = createDelivery({
    http,
    assets,
    clock,
    profile,
    settings,
    placesFor,
    log,
  });
  const reports = createReports({
    network,
    appState,
    random,
    clock,
    doseRecord,
    profile,
    settings,
    monitor,
    connection,
    deliver,
    log,
  });

  const lifecycle = createLifecycle({
    appState,
    detector,
    clock,
    loadProfile: () => Promise.all([settings.load(), profile.load()]),
    isOnboarded: () => profile.state.get().identity !== null,
    expireLocations: locations.expire,
    access,
    doseRecord,
    recorder,
    tracker,
    monitor,
    connection,
    reports,
    log,
  });

  return {
    access,
    alarm,
    alerts,
    appState,
    clock,
    connection,
    dialogs,
    doseRecord,
    history,
    lifecycle,
    locations,
    log,
    monitor,
    profile,
    recorder,
    reports,
    scanner,
    settings,
    tracker,
  };
}
