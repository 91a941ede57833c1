import { toSec } from '../domain/time';
import { readRememberedDetector } from '../storage/detectors';
import { createLink } from './link';
import { createStore } from './store';

const REFUSALS_BEFORE_TELLING = 3;

/** A monitoring session, from the Connect tap to disconnecting or giving up. */
export function createConnection({
  detector,
  clock,
  access,
  monitor,
  alerts,
  recorder,
  doseRecord,
  log,
}) {
  // The status is 'idle', 'connecting', 'connected', 'reconnecting' or 'lost'.
  const state = createStore({
    status: 'idle',
    device: null,
    isRefusingPackets: false,
  });
  let refusalsInARow = 0;

  const deviceId = () => state.get().device.id;

  function onPacket(packet, { nowMs, isOverdue }) {
    const { status } = state.get();
    if (status === 'reconnecting' && isOverdue) {
      // The link was open but silent, and that time belongs to the gap.
      monitor.begin(deviceId(), nowMs);
    }
    monitor.handlePacket(packet, nowMs);
    if (status !== 'connected') {
      recorder.recordContact(deviceId(), {
        atSec: toSec(nowMs),
        batteryPct: packet.batteryPct,
      });
    }
    refusalsInARow = 0;
    state.update({ status: 'connected', isRefusingPackets: false });
  }

  const link = createLink({
    detector,
    clock,
    access,
    log,
    listener: {
      onPacket,
      onBegin: nowMs => monitor.begin(deviceId(), nowMs),
      onFirmware: firmware => recorder.recordFirmware(deviceId(), firmware),
      onRefusal() {
        refusalsInARow += 1;
        state.update({
          isRefusingPackets: refusalsInARow >= REFUSALS_BEFORE_TELLING,
        });
      },
      onTrouble() {
        monitor.interrupt();
        state.update({ status: 'reconnecting' });
      },
      onGiveUp() {
        alerts.announceLostDetector();
        monitor.end();
        state.update({ status: 'lost' });
      },
    },
  });

  function connect({ id, name }) {
    monitor.end();
    refusalsInARow = 0;
    recorder.rememberDetector({ id, name });
    state.update({
      status: 'connecting',
      device: { id, name },
      isRefusingPackets: false,
    });
    link.hold(id);
  }

  function disconnect() {
    link.release();
    monitor.end();
    alerts.silence();
    recorder.forgetDetector();
    state.update({ status: 'idle', isRefusingPackets: false });
  }

  /** Connects to the remembered detector, if nothing was connected since launch. */
  async function resume(mayConnect) {
    const isWanted = () =>
      state.get().device === null && access.state.get().bluetooth;
    const remembered =
      isWanted() && (await readRememberedDetector(await doseRecord.open()));
    if (!remembered || !isWanted()) {
      return;
    }
    if (mayConnect()) {
      connect(remembered);
    } else {
      alerts.announceNotStarted();
    }
  }

  return {
    state,
    connect,
    disconnect,
    resume: mayConnect => log.guard('resume-failed', () => resume(mayConnect)),
  };
}
