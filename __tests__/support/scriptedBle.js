import { DeviceEventEmitter } from 'react-native';

const CANCELLED = 2;
const TIMED_OUT = 3;
const DISCONNECTED = 201;
const NOT_CONNECTED = 205;

const nativeError = errorCode => new Error(JSON.stringify({ errorCode }));

/**
 * The native half of react-native-ble-plx, scripted after its Android source, so
 * that the library's own JavaScript runs on top of it unchanged.
 */
export function createScriptedBle(deviceId) {
  const device = { id: deviceId };
  const monitors = new Map();
  let connection = null;

  // Every end of a connection, also of one that never came up, sends this event.
  function endConnection(errorCode) {
    connection.reject(nativeError(errorCode));
    connection = null;
    monitors.forEach(reject => reject(nativeError(DISCONNECTED)));
    monitors.clear();
    setImmediate(() =>
      DeviceEventEmitter.emit('DisconnectionEvent', [null, device]),
    );
  }

  const native = {
    createClient: jest.fn(),
    state: async () => 'PoweredOn',
    startDeviceScan: jest.fn(async () => {}),
    stopDeviceScan: async () => {},
    isDeviceConnected: async () => Boolean(connection?.isUp),
    connectToDevice: jest.fn(
      () =>
        new Promise((resolve, reject) => {
          connection = { resolve, reject, isUp: false };
        }),
    ),
    async cancelDeviceConnection() {
      if (connection === null) {
        throw nativeError(NOT_CONNECTED);
      }
      endConnection(CANCELLED);
      return device;
    },
    discoverAllServicesAndCharacteristicsForDevice: jest.fn(async () => device),
    servicesForDevice: async () => [],
    readCharacteristicForDevice: jest.fn(async () => ({
      value: btoa('2.1\0\0'),
    })),
    monitorCharacteristicForDevice: jest.fn(
      (id, service, characteristic, transactionId) =>
        new Promise((resolve, reject) => monitors.set(transactionId, reject)),
    ),
    async cancelTransaction(transactionId) {
      monitors.get(transactionId)?.(nativeError(CANCELLED));
      monitors.delete(transactionId);
    },
  };

  return {
    native,
    isHeld: () => connection !== null,
    acceptConnection() {
      connection.isUp = true;
      connection.resolve(device);
    },
    timeOut: () => endConnection(TIMED_OUT),
    drop: () => endConnection(DISCONNECTED),
    notify: value =>
      monitors.forEach((_, transactionId) =>
        DeviceEventEmitter.emit('ReadEvent', [null, { value }, transactionId]),
      ),
  };
}
