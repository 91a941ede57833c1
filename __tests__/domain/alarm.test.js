import { encodePacket } from '../../dev/stand-ins/packets';
import {
  NO_ALARM,
  acknowledgeAlarm,
  interruptAlarm,
  quietAlarm,
  stepAlarm,
} from '../../src/domain/alarm';
import { alarmLevelUSvH } from '../../src/domain/dose';
import { decodePacket } from '../../src/domain/packet';
import { toSample } from '../../src/domain/sample';
import { OVERCURRENT, overloadAt } from '../support/packets';

const ACTIONS = {
  ack: acknowledgeAlarm,
  quiet: quietAlarm,
  drop: interruptAlarm,
};

const hold = (step, durationSec) => Array(durationSec / 2).fill(step);

/** A step is a rate or a packet (2 s apart), an action, or `{ jumpSec }`. */
function play(steps, allowanceMSv = 1) {
  const soundsAtSec = [];
  let alarm = NO_ALARM;
  let nowMs = 0;
  for (const step of steps.flat()) {
    if (typeof step === 'string') {
      alarm = ACTIONS[step](alarm, nowMs);
    } else if (step.jumpSec) {
      nowMs += step.jumpSec * 1000;
    } else {
      nowMs += 2000;
      const { packet } = decodePacket(
        typeof step === 'number' ? encodePacket({ rateUSvH: step }) : step,
      );
      const sample = toSample(packet, {
        connectedAtMs: 0,
        nowMs,
        allowanceMSv,
      });
      const next = stepAlarm(alarm, sample, alarmLevelUSvH(allowanceMSv));
      alarm = next.alarm;
      if (next.shouldSound) {
        soundsAtSec.push(nowMs / 1000);
      }
    }
  }
  return { soundsAtSec, isActive: alarm.event !== null };
}

it.each([
  [0.1141, 1, false],
  [0.1142, 1, true],
  [0.1, 0.876, false],
])('%d µSv/h against %d mSv alarms: %s', (rateUSvH, allowanceMSv, isActive) => {
  expect(play([rateUSvH], allowanceMSv).isActive).toBe(isActive);
});

it.each([
  ['sounds on the first packet over the level', [0.1, 0.2], [4]],
  ['repeats every 30 s', hold(0.2, 64), [2, 32, 62]],
  [
    'does not wait for the repeat when the rate doubles',
    [0.12, 0.2, 0.24, 0.4, 5000],
    [2, 6, 10],
  ],
  ['stops repeating once acknowledged', [0.2, 'ack', hold(0.2, 90)], [2]],
  [
    'sounds for a new event after an acknowledged one',
    [0.2, 'ack', hold(0.1, 12), 0.2],
    [2, 16],
  ],
  ['sounds at once on first going over range', [0.2, OVERCURRENT], [2, 4]],
  [
    'breaks through at twice the acknowledged rate',
    [5, 'ack', 9.9, 10],
    [2, 6],
  ],
  ['breaks through at twice the lowest rate since', [5, 'ack', 1, 2], [2, 6]],
  [
    'does not break through below twice the level',
    [0.12, 'ack', 0.05, 0.22, 0.23],
    [2, 8],
  ],
  ['breaks through on going over range', [9000, 'ack', OVERCURRENT], [2, 4]],
  [
    'can be silenced while over range',
    [OVERCURRENT, 'ack', hold(OVERCURRENT, 60)],
    [2],
  ],
  [
    'breaks through on going over range again',
    [OVERCURRENT, 'ack', 5, OVERCURRENT],
    [2, 6],
  ],
  [
    'breaks through when an overload doubles',
    [overloadAt(6000), 'ack', 12_000],
    [2, 4],
  ],
  [
    'stays quiet for new events in the quiet hour',
    [0.12, 'quiet', hold(0.1, 20), 0.12],
    [2],
  ],
  [
    'lets a rise break the quiet hour',
    [0.12, 'quiet', hold(0.1, 20), 0.5],
    [2, 24],
  ],
  [
    'sounds when the quiet hour is over',
    [0.12, 'quiet', hold(0.12, 3600)],
    [2, 3602],
  ],
  [
    'ends the quiet hour when the clock is set back',
    [0.12, 'quiet', hold(0.12, 3000), { jumpSec: -1800 }, 0.12],
    [2, 1204],
  ],
  [
    'repeats at once when the clock is set back',
    [hold(0.2, 20), { jumpSec: -10 }, 0.2],
    [2, 12],
  ],
])('%s', (_, steps, soundsAtSec) => {
  expect(play(steps).soundsAtSec).toEqual(soundsAtSec);
});

it.each([
  ['goes on 8 s after the first packet below', [0.2, hold(0.1, 10)], true],
  ['ends 10 s after the first packet below', [0.2, hold(0.1, 12)], false],
  [
    'counts anew after a packet above',
    [0.2, hold(0.1, 8), 0.2, hold(0.1, 8)],
    true,
  ],
  [
    'does not count silence towards its end',
    [0.2, 0.1, { jumpSec: 60 }, 0.1],
    true,
  ],
  [
    'does not count a short drop towards its end',
    [0.2, hold(0.1, 4), 'drop', { jumpSec: 6 }, 0.1],
    true,
  ],
  [
    'is not ended by overcurrent that reads 0',
    [0.2, hold(OVERCURRENT, 20)],
    true,
  ],
])('%s', (_, steps, isActive) => {
  expect(play(steps).isActive).toBe(isActive);
});
