import { createStore } from './store';

const PERMISSIONS = ['bluetooth', 'location', 'notifications'];

/** What the phone lets the app do. A permission is null until it is known. */
export function createAccess({ permissions, detector, log }) {
  // The radio is 'unknown', 'on', 'off' or 'unsupported'.
  const state = createStore({
    bluetooth: null,
    location: null,
    notifications: null,
    radio: 'unknown',
  });
  let isWatchingRadio = false;

  const check = name =>
    log.guard('permission-check-failed', async () =>
      state.update({ [name]: await permissions.isGranted(name) }),
    );

  async function refresh() {
    await Promise.all(PERMISSIONS.map(check));
    // Touching Bluetooth any sooner would make iOS ask before we have explained.
    if (state.get().bluetooth && !isWatchingRadio) {
      isWatchingRadio = true;
      detector.watchRadio(radio => state.update({ radio }));
    }
  }

  async function request(name) {
    await log.guard('permission-check-failed', () => permissions.request(name));
    await refresh();
  }

  return {
    state,
    refresh,
    request,
    bluetoothNeedsLocation: permissions.bluetoothNeedsLocation,
    openAppSettings: () =>
      log.guard('action-failed', permissions.openAppSettings),
    openBluetoothSettings: () =>
      log.guard('action-failed', permissions.openBluetoothSettings),
  };
}
