import { encodePacket, parseHex } from '../../dev/stand-ins/packets';
import { decodePacket, isBatteryLow } from '../../src/domain/packet';

const decode = fields => decodePacket(encodePacket(fields)).packet;

// Captured from an Atom Fast and published in mrkrasser/AtomFast-KBRadar-py.
it('reads a real packet', () => {
  const { packet } = decodePacket(
    parseHex('00 06 bc bf 3e 66 13 34 3e 10 00 41 1a'),
  );
  expect(packet).toEqual({
    rateUSvH: expect.closeTo(0.175855, 6),
    countsAsDose: true,
    isOverRange: false,
    batteryPct: 65,
    isCharging: false,
  });
});

it.each([
  [
    '0.1',
    '00 00 00 00 3f cd cc cc 3d 28 00 50 16',
    { rateUSvH: 0.1, batteryPct: 80 },
  ],
  [
    '0, charging',
    '40 00 00 00 3f 00 00 00 00 00 00 64 f6',
    { rateUSvH: 0, isCharging: true },
  ],
  [
    'overload',
    '23 00 00 00 3f 00 80 c7 44 88 13 32 16',
    { rateUSvH: 1596, isOverRange: true, countsAsDose: true },
  ],
  [
    'overcurrent',
    '10 00 00 00 3f 00 00 00 00 00 00 32 16',
    { rateUSvH: null, isOverRange: true, countsAsDose: false },
  ],
  [
    '10,000',
    '00 00 00 00 3f 00 40 1c 46 00 00 32 16',
    { isOverRange: false, countsAsDose: true },
  ],
  [
    '10,001',
    '00 00 00 00 3f 00 44 1c 46 00 00 32 16',
    { isOverRange: true, countsAsDose: false },
  ],
])('reads %s', (_, hex, expected) => {
  expect(decodePacket(parseHex(hex)).packet).toMatchObject(expected);
});

it.each([
  { rateUSvH: Infinity },
  { rateUSvH: NaN, flags: 0x20 },
  { rateUSvH: -1, flags: 0x10 },
])('takes %o as over range, not as invalid', fields => {
  expect(decode(fields)).toMatchObject({
    isOverRange: true,
    countsAsDose: false,
  });
});

it('ignores the detector’s own threshold flags', () => {
  expect(decode({ rateUSvH: 0.1, flags: 0x8f }).isOverRange).toBe(false);
});

it.each([-1, 101])(
  'keeps a packet whose battery reads %i, as unknown',
  batteryPct => {
    expect(decode({ rateUSvH: 0.1, batteryPct })).toMatchObject({
      rateUSvH: 0.1,
      batteryPct: null,
    });
  },
);

it.each([
  [20, false, true],
  [21, false, false],
  [5, true, false],
  [null, false, false],
])(
  'a battery at %s, charging %s, is low: %s',
  (batteryPct, isCharging, isLow) => {
    expect(isBatteryLow({ batteryPct, isCharging })).toBe(isLow);
  },
);
