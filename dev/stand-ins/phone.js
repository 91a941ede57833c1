import { createStore } from '../../src/application/store';
import { createClock } from './clock';
import { createDatabases } from './databases';
import { createDetector } from './detector';
import { createGps } from './gps';
import { createKeychain } from './keychain';
import { createNotificationCentre } from './notifications';
import { createProcess } from './process';

/** Everything around the app. Tests and the preview's panel change it. */
const WORLD = {
  rateUSvH: 0.1,
  batteryPct: 80,
  packetEveryMs: 2000,
  rawPacket: null,
  oneOffPacket: null,
  isDetectorSilent: false,
  isDetectorInRange: true,
  dropCount: 0,
  restoreCount: 0,

  isBluetoothOn: true,
  isLocationOn: true,
  fix: { latDeg: 52.516275, lonDeg: 13.377704, accuracyM: 8 },
  bluetoothPermission: true,
  locationPermission: true,
  notificationsPermission: true,
  bluetoothNeedsLocation: false,
  isAppVisible: true,
  isOffline: false,

  zone: 'UTC',
  clockErrorMs: 0,
  areTimersFrozen: false,

  isDiskFull: false,
  isDatabaseHung: false,
  failsStatement: null,
  isKeychainLocked: false,

  // Set by the stand-ins, to be read.
  isGpsRunning: false,
  hasAlarmNotification: false,
  service: null,
};

/** A phone that keeps its files between runs of the app. */
export function createPhone({
  SQL,
  files = new Map(),
  keyValues = new Map(),
  keychainItems = new Map(),
  roundTrip,
  onWrite,
  onEvent: record,
}) {
  const world = createStore(WORLD);
  const { pressAcknowledge, ...centre } = createNotificationCentre(
    world,
    record,
  );
  let process = null;

  function kill() {
    process?.kill();
    world.update({ service: null, isGpsRunning: false });
  }

  /** The adapters for a new run, but for `assets`, `dialogs` and `http`. */
  function boot() {
    kill();
    process = createProcess(world);
    const { watch } = process;
    const clock = createClock(world, process);
    return {
      ...centre,
      clock,
      appState: {
        isVisible: () => world.get().isAppVisible,
        subscribe: listener => watch('isAppVisible', listener),
      },
      databases: createDatabases({ SQL, files, world, roundTrip, onWrite }),
      detector: createDetector(world, process, record),
      gps: createGps(world, process, clock),
      keychain: createKeychain(world, keychainItems, roundTrip),
      keyValue: {
        read: async key => keyValues.get(key) ?? null,
        async write(key, text) {
          if (world.get().isDiskFull) {
            throw new Error(`No space to store ${text}`);
          }
          keyValues.set(key, text);
        },
      },
      network: {
        isOffline: async () => world.get().isOffline,
        subscribe: listener => watch('isOffline', listener),
      },
      permissions: {
        bluetoothNeedsLocation: () => world.get().bluetoothNeedsLocation,
        isGranted: async name => world.get()[`${name}Permission`],
        request: async name => record({ kind: 'permission', title: name }),
        openAppSettings: async () =>
          record({ kind: 'settings', title: 'Dosewarden' }),
        openBluetoothSettings: async () =>
          record({ kind: 'settings', title: 'Bluetooth' }),
      },
      random: {
        uuid: () => crypto.randomUUID(),
        key: () => crypto.randomUUID(),
      },
      sound: {
        play: async () => record({ kind: 'sound' }),
        stop: () => record({ kind: 'sound-stopped' }),
      },
      vibration: {
        start: () => record({ kind: 'vibration' }),
        stop: () => record({ kind: 'vibration-stopped' }),
      },
      writeLogLine: line => record({ kind: 'log', title: line }),
    };
  }

  return {
    world,
    files,
    keyValues,
    keychainItems,
    boot,
    kill,
    pressAcknowledge,
  };
}
