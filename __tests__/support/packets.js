import { encodePacket } from '../../dev/stand-ins/packets';

export const OVERCURRENT = encodePacket({ rateUSvH: 0, flags: 0x10 });

export const overloadAt = rateUSvH => encodePacket({ rateUSvH, flags: 0x20 });
