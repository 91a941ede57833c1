import { setImmediate as nextTask } from 'node:timers/promises';
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import { BleManager } from 'react-native-ble-plx';
import { createDetectorLink } from '../../src/adapters/detectorLink';
import { createScriptedBle } from '../support/scriptedBle';

jest.mock('react-native-ble-plx', () => {
  require('react-native').NativeModules.BlePlx = {
    addListener() {},
    removeListeners() {},
  };
  return jest.requireActual('react-native-ble-plx');
});

const ID = 'C4:64:E3:00:A7:01';
const SERVICE = '63462a4a-c28c-4ffd-87a4-2d23a1c72581';
const EVENTS = [
  'ScanEvent',
  'ReadEvent',
  'StateChangeEvent',
  'RestoreStateEvent',
  'DisconnectionEvent',
];

let ble;
let detector;

beforeEach(() => {
  Platform.OS = 'android';
  BleManager.sharedInstance = null;
  EVENTS.forEach(name => DeviceEventEmitter.removeAllListeners(name));
  ble = createScriptedBle(ID);
  Object.assign(
    NativeModules.BlePlx,
    ble.native,
    Object.fromEntries(EVENTS.map(name => [name, name])),
  );
  detector = createDetectorLink();
});

function open() {
  const listeners = {
    onOpen: jest.fn(),
    onBytes: jest.fn(),
    onFirmware: jest.fn(),
    onClose: jest.fn(),
  };
  return {
    ...listeners,
    ...detector.open(ID, { timeoutMs: 30_000, ...listeners }),
  };
}

async function after(event) {
  await nextTask();
  event();
  await nextTask();
  await nextTask();
}

async function connect() {
  const link = open();
  await after(ble.acceptConnection);
  return link;
}

describe('a link', () => {
  it('subscribes to the measurement', async () => {
    await connect();
    expect(
      ble.native.monitorCharacteristicForDevice.mock.calls[0].slice(0, 3),
    ).toEqual([ID, SERVICE, '70bc767e-7a1a-4304-81ed-14b9af54f7bd']);
  });

  it('hands on each notification as bytes', async () => {
    const link = await connect();
    ble.notify('AP8Q');
    expect(link.onBytes.mock.calls).toEqual([
      [Uint8Array.of(0x00, 0xff, 0x10)],
    ]);
  });

  it('reads the firmware without its NUL bytes', async () => {
    expect((await connect()).onFirmware).toHaveBeenCalledWith('2.1');
  });

  it('stays up when the firmware cannot be read', async () => {
    ble.native.readCharacteristicForDevice.mockRejectedValue(
      new Error('{"errorCode":404}'),
    );
    expect((await connect()).onClose).not.toHaveBeenCalled();
  });

  it('closes once on a drop, which the library reports twice', async () => {
    const link = await connect();
    await after(ble.drop);
    expect(link.onClose).toHaveBeenCalledTimes(1);
  });

  it('closes once when the attempt times out', async () => {
    const link = open();
    await after(ble.timeOut);
    expect(link.onClose.mock.calls).toEqual([
      [expect.objectContaining({ errorCode: 3 })],
    ]);
  });

  it('leaves a connect pending with Android after a quick failure', async () => {
    const link = open();
    await after(ble.drop);
    await after(ble.acceptConnection);
    expect(ble.native.connectToDevice).toHaveBeenLastCalledWith(
      ID,
      expect.objectContaining({ autoConnect: true }),
    );
    expect(link.onOpen).toHaveBeenCalledTimes(1);
  });

  it('closes a restored iOS link, whose first cancellation leaves the connect pending', async () => {
    Platform.OS = 'ios';
    jest
      .spyOn(NativeModules.BlePlx, 'cancelDeviceConnection')
      .mockResolvedValueOnce({ id: ID });
    const link = open();
    await after(link.close);
    expect(link.onClose).toHaveBeenCalledTimes(1);
  });

  it('lets go of the detector when discovery fails', async () => {
    ble.native.discoverAllServicesAndCharacteristicsForDevice.mockRejectedValue(
      new Error('{"errorCode":300}'),
    );
    await connect();
    expect(ble.isHeld()).toBe(false);
  });

  it('lets go of the detector when closed before the connect began', async () => {
    jest
      .spyOn(NativeModules.BlePlx, 'isDeviceConnected')
      .mockImplementation(() => nextTask(false));
    const link = open();
    link.close();
    await after(ble.acceptConnection);
    expect([ble.isHeld(), link.onOpen.mock.calls]).toEqual([false, []]);
  });

  it('is not closed by the late disconnect event of the one before', async () => {
    await (await connect()).close();
    expect((await connect()).onClose).not.toHaveBeenCalled();
  });

  it('leaves exactly one subscription after a hundred drops', async () => {
    for (let drop = 0; drop < 100; drop += 1) {
      await connect();
      await after(ble.drop);
    }
    await connect();
    expect(
      ['ReadEvent', 'DisconnectionEvent'].map(name =>
        DeviceEventEmitter.listenerCount(name),
      ),
    ).toEqual([1, 1]);
  });

  it.each([
    ['android', { timeout: 30_000 }],
    ['ios', {}],
  ])('on %s connects with %j', async (os, options) => {
    Platform.OS = os;
    await connect();
    expect(ble.native.connectToDevice).toHaveBeenCalledWith(ID, options);
  });
});

describe('a scan', () => {
  it('looks for the maker’s service, and hears a detector again and again', () => {
    detector.scan({});
    expect(ble.native.startDeviceScan).toHaveBeenCalledWith(
      [SERVICE],
      expect.objectContaining({ allowDuplicates: true }),
    );
  });

  it.each([
    [{ localName: 'AtomTag: 0.116 uSv/h' }, 'AtomTag'],
    [{ localName: null, name: 'AtomFast ' }, 'AtomFast'],
    [{}, 'Atom detector'],
  ])('names %j "%s"', (names, name) => {
    const onFound = jest.fn();
    detector.scan({ onFound });
    DeviceEventEmitter.emit('ScanEvent', [
      null,
      { id: ID, rssi: -60, ...names },
    ]);
    expect(onFound).toHaveBeenCalledWith({ id: ID, name, rssiDbm: -60 });
  });

  it('says when it needs location switched on', () => {
    const onError = jest.fn();
    detector.scan({ onError });
    DeviceEventEmitter.emit('ScanEvent', ['{"errorCode":601}', null]);
    expect(onError).toHaveBeenCalledWith(expect.any(Error), {
      needsLocation: true,
    });
  });
});

it('reports the radio’s state and its changes', async () => {
  const listener = jest.fn();
  detector.watchRadio(listener);
  await after(() => DeviceEventEmitter.emit('StateChangeEvent', 'PoweredOff'));
  expect(listener.mock.calls).toEqual([['on'], ['off']]);
});

it('does not touch Bluetooth until it is used', () => {
  detector.onRestore(jest.fn());
  expect(ble.native.createClient).not.toHaveBeenCalled();
});

it.each([
  [null, 0],
  [{ connectedPeripherals: [] }, 1],
])('with restored state %j resumes %i times', (restored, count) => {
  const onRestore = jest.fn();
  detector.onRestore(onRestore);
  detector.watchRadio(jest.fn());
  DeviceEventEmitter.emit('RestoreStateEvent', restored);
  expect(onRestore).toHaveBeenCalledTimes(count);
});
