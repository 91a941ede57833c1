import { encodePacket } from './packets';

export const SIMULATED_DETECTOR = {
  id: 'C4:64:E3:00:A7:01',
  name: 'AtomFast (simulated)',
};
export const CONNECT_MS = 500;
const ADVERTISE_EVERY_MS = 500;

/** The detector and the radio. They keep time whether or not the app's timers fire. */
export function createDetector(world, process, record) {
  const isReachable = () =>
    world.get().isBluetoothOn && world.get().isDetectorInRange;

  function open(id, { timeoutMs, onOpen, onBytes, onFirmware, onClose }) {
    record({ kind: 'attempt' });
    let stops = [];
    let isClosed = false;

    function replaceStops(next) {
      stops.forEach(stop => stop());
      stops = next;
    }

    function close(error = null) {
      if (!isClosed) {
        isClosed = true;
        replaceStops([]);
        Promise.resolve().then(() => {
          record({ kind: 'attempt-closed' });
          onClose(error);
        });
      }
    }

    const drop = () => close(new Error(`Device ${id} was disconnected`));

    function sendPacket() {
      const { isDetectorSilent, rawPacket, rateUSvH, batteryPct } = world.get();
      if (!isDetectorSilent) {
        onBytes(rawPacket ?? encodePacket({ rateUSvH, batteryPct }));
      }
    }

    function connect() {
      replaceStops([
        process.every(world.get().packetEveryMs, sendPacket),
        process.watch('oneOffPacket', onBytes),
        ...['dropCount', 'isBluetoothOn', 'isDetectorInRange'].map(key =>
          process.watch(key, drop),
        ),
      ]);
      onOpen();
      onFirmware('1.0');
    }

    replaceStops([
      process.every(CONNECT_MS, () => isReachable() && connect()),
      process.after(timeoutMs, () => close(new Error('Operation timed out'))),
    ]);
    return { close };
  }

  return {
    open,
    onRestore: listener => process.watch('restoreCount', listener),
    watchRadio(listener) {
      const report = isOn => listener(isOn ? 'on' : 'off');
      process.watch('isBluetoothOn', report);
      Promise.resolve().then(() => report(world.get().isBluetoothOn));
    },
    scan({ onFound }) {
      record({ kind: 'scan' });
      return process.every(
        ADVERTISE_EVERY_MS,
        () => isReachable() && onFound({ ...SIMULATED_DETECTOR, rssiDbm: -58 }),
      );
    },
  };
}
