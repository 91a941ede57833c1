import { toByteArray } from 'base64-js';
import { Platform } from 'react-native';
import {
  BleErrorCode,
  BleManager,
  ScanMode,
  State,
} from 'react-native-ble-plx';

// Nothing is ever written: other characteristics erase the detector's dose or
// change its calibration.
const ATOM_SERVICE = '63462a4a-c28c-4ffd-87a4-2d23a1c72581';
const MEASUREMENT = '70bc767e-7a1a-4304-81ed-14b9af54f7bd';
const DEVICE_INFORMATION = '180a';
const FIRMWARE_REVISION = '2a26';

const RADIO_STATES = {
  [State.PoweredOn]: 'on',
  [State.PoweredOff]: 'off',
  [State.Unsupported]: 'unsupported',
};

const ignore = () => {};

// A Tag's name holds the live rate after a colon.
const steadyName = ({ localName, name }) =>
  (localName || name || '').split(':')[0].trim() || 'Atom detector';

async function readFirmware(manager, deviceId) {
  const { value } = await manager.readCharacteristicForDevice(
    deviceId,
    DEVICE_INFORMATION,
    FIRMWARE_REVISION,
  );
  return new TextDecoder()
    .decode(toByteArray(value))
    .replaceAll('\0', '')
    .trim();
}

/** One attempt. `onClose` comes exactly once, when the next one may start. */
function openLink(
  manager,
  deviceId,
  { timeoutMs, onOpen, onBytes, onFirmware, onClose },
) {
  const subscriptions = [];
  let isClosed = false;

  // It rejects when there is no connection left to cancel.
  const cancelConnection = () =>
    manager.cancelDeviceConnection(deviceId).catch(ignore);

  async function close(error = null) {
    if (isClosed) {
      return;
    }
    isClosed = true;
    subscriptions.forEach(subscription => subscription.remove());
    await cancelConnection();
    // After state restoration, iOS only ends a pending connect on a second call.
    await cancelConnection();
    await opening;
    onClose(error);
  }

  function handleNotification(error, characteristic) {
    if (error) {
      close(error);
    } else if (!isClosed) {
      onBytes(toByteArray(characteristic.value ?? ''));
    }
  }

  async function connectOnAndroid() {
    const deadlineMs = Date.now() + timeoutMs;
    try {
      await manager.connectToDevice(deviceId, { timeout: timeoutMs });
    } catch (error) {
      const leftMs = Math.min(deadlineMs - Date.now(), timeoutMs);
      if (
        isClosed ||
        leftMs <= 0 ||
        error.errorCode === BleErrorCode.OperationTimedOut
      ) {
        throw error;
      }
      // A direct connect often fails at once, and in a pocket no timer may come
      // to try again. This one stays pending with the system.
      await manager.connectToDevice(deviceId, {
        autoConnect: true,
        timeout: leftMs,
      });
    }
  }

  async function connect() {
    // On iOS a connect with no timeout outlasts suspension and wakes the app.
    await (Platform.OS === 'ios'
      ? manager.connectToDevice(deviceId, {})
      : connectOnAndroid());
    if (isClosed) {
      // On Android a cancellation can arrive before the connect has begun.
      await cancelConnection();
      return;
    }
    // Not sooner: a failed or cancelled attempt also sends a disconnect event.
    subscriptions.push(
      manager.onDeviceDisconnected(deviceId, error => close(error)),
    );
    await manager.discoverAllServicesAndCharacteristicsForDevice(deviceId);
    if (isClosed) {
      return;
    }
    onOpen();
    subscriptions.push(
      manager.monitorCharacteristicForDevice(
        deviceId,
        ATOM_SERVICE,
        MEASUREMENT,
        handleNotification,
      ),
    );
    readFirmware(manager, deviceId).then(
      firmware => !isClosed && onFirmware(firmware),
      ignore,
    );
  }

  const opening = connect().catch(error => {
    close(error);
  });
  return { close };
}

function scan(manager, { onFound, onError }) {
  const fail = error =>
    onError(error, {
      needsLocation: error.errorCode === BleErrorCode.LocationServicesDisabled,
    });
  const handleResult = (error, device) =>
    error
      ? fail(error)
      : onFound({
          id: device.id,
          name: steadyName(device),
          rssiDbm: device.rssi,
        });

  manager
    .startDeviceScan(
      [ATOM_SERVICE],
      { scanMode: ScanMode.LowLatency, allowDuplicates: true },
      handleResult,
    )
    .catch(fail);
  return () => manager.stopDeviceScan().catch(ignore);
}

export function createDetectorLink() {
  let sharedManager = null;
  let onRestore = ignore;

  // Made on first use, because making it is what asks for permission on iOS.
  function manager() {
    sharedManager ??= new BleManager({
      restoreStateIdentifier: 'org.dosewarden.app.detector',
      restoreStateFunction: restored => restored && onRestore(),
    });
    return sharedManager;
  }

  return {
    onRestore(listener) {
      onRestore = listener;
    },
    watchRadio(listener) {
      const report = state => listener(RADIO_STATES[state] ?? 'unknown');
      // The library's own "emit the current state" can leave a rejection unhandled.
      manager().onStateChange(report);
      manager().state().then(report, ignore);
    },
    scan: listeners => scan(manager(), listeners),
    open: (deviceId, options) => openLink(manager(), deviceId, options),
  };
}
