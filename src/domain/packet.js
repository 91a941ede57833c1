const PACKET_BYTES = 13;
const RATE_OFFSET = 5;
const BATTERY_OFFSET = 11;

const OVERCURRENT_FLAG = 0x10;
const OVERLOAD_FLAG = 0x20;
const CHARGING_FLAG = 0x40;

const MAX_RATE_USV_H = 10_000;
const LOW_BATTERY_PCT = 20;
const FLOAT32_DIGITS = 7;

/** Returns `{ packet }`, or `{ refusal }` when the bytes cannot be trusted. */
export function decodePacket(bytes) {
  if (bytes.length !== PACKET_BYTES) {
    return { refusal: 'packet-wrong-length' };
  }
  const view = new DataView(bytes.buffer, bytes.byteOffset, PACKET_BYTES);
  // eslint-disable-next-line no-bitwise
  const hasFlag = flag => (bytes[0] & flag) !== 0;

  // As a float32, 0.1 reads 0.10000000149, which would be over a level of 0.1.
  const sentUSvH = Number(
    view.getFloat32(RATE_OFFSET, true).toPrecision(FLOAT32_DIGITS),
  );
  const isOverRange =
    hasFlag(OVERCURRENT_FLAG) ||
    hasFlag(OVERLOAD_FLAG) ||
    sentUSvH > MAX_RATE_USV_H;
  // In overcurrent the detector can read zero in a dangerous field.
  const hasRate =
    Number.isFinite(sentUSvH) && sentUSvH >= 0 && !hasFlag(OVERCURRENT_FLAG);
  if (!hasRate && !isOverRange) {
    return { refusal: 'packet-invalid-rate' };
  }

  const batteryPct = view.getInt8(BATTERY_OFFSET);
  return {
    packet: {
      rateUSvH: hasRate ? sentUSvH : null,
      countsAsDose: hasRate && sentUSvH <= MAX_RATE_USV_H,
      isOverRange,
      batteryPct: batteryPct >= 0 && batteryPct <= 100 ? batteryPct : null,
      isCharging: hasFlag(CHARGING_FLAG),
    },
  };
}

export const isBatteryLow = ({ batteryPct, isCharging }) =>
  batteryPct !== null && batteryPct <= LOW_BATTERY_PCT && !isCharging;
