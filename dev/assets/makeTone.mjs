// Writes the alarm tone: three bursts of two alternating notes, pitched where a
// phone's speaker is loudest and the ear most sensitive.
import { writeFileSync } from 'node:fs';
import wavefile from 'wavefile';

const SAMPLE_RATE_HZ = 22_050;
const NOTE_SEC = 0.18;
const FADE_SEC = 0.005;
const BURST_HZ = [2093, 2794, 2093, 2794, 2093, 0];

function note(pitchHz) {
  return Array.from({ length: NOTE_SEC * SAMPLE_RATE_HZ }, (_, index) => {
    const atSec = index / SAMPLE_RATE_HZ;
    const fade = Math.min(1, atSec / FADE_SEC, (NOTE_SEC - atSec) / FADE_SEC);
    return Math.round(32_000 * fade * Math.sin(2 * Math.PI * pitchHz * atSec));
  });
}

const wav = new wavefile.WaveFile();
wav.fromScratch(
  1,
  SAMPLE_RATE_HZ,
  '16',
  [...BURST_HZ, ...BURST_HZ, ...BURST_HZ].flatMap(note),
);
writeFileSync('assets/sounds/raw/alarm.wav', wav.toBuffer());
