/** A packet as an Atom detector sends it. */
export function encodePacket({ rateUSvH, flags = 0, batteryPct = 80 }) {
  const view = new DataView(new ArrayBuffer(13));
  view.setUint8(0, flags);
  view.setFloat32(5, rateUSvH, true);
  view.setInt8(11, batteryPct);
  view.setInt8(12, 22);
  return new Uint8Array(view.buffer);
}

/** Null unless the text is whole bytes in hex. */
export function parseHex(text) {
  const digits = text.replace(/0x|[\s,:-]/gi, '');
  return /^([\da-f]{2})+$/i.test(digits)
    ? Uint8Array.from(digits.match(/../g), pair => parseInt(pair, 16))
    : null;
}
