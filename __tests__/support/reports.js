import { execFileSync } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';
import { strFromU8, unzipSync } from 'fflate';
import { settled } from './rig';

export const pdfPages = bytes =>
  JSON.parse(
    execFileSync(process.execPath, ['__tests__/support/pdfText.mjs'], {
      input: bytes,
    }),
  );

export const pdfTextOf = ({ pdfBase64 }) =>
  pdfPages(Buffer.from(pdfBase64, 'base64')).join('\n');

export function csvOf({ csvBase64, csvZipped }) {
  const bytes = new Uint8Array(Buffer.from(csvBase64, 'base64'));
  return strFromU8(csvZipped ? unzipSync(bytes)['readings.csv'] : bytes);
}

export function csvRowsOf(body) {
  const [, ...lines] = csvOf(body).trimEnd().split('\r\n');
  return lines.map(line => {
    const [time, rate, dose, lat, lon, alarm] = line.split(',');
    return { time, rate, dose, lat, lon, alarm };
  });
}

/** Sends a report through the relay in memory, and gives its body. */
export async function sendNow(rig, period = 'today') {
  await settled(() => rig.services.reports.sendNow(period));
  return rig.relay.requests.at(-1)?.body;
}

/** Waits in real time, for real sockets, while the app's clock stands still. */
export async function until(isDone) {
  for (let round = 0; !isDone(); round += 1) {
    if (round === 3000) {
      throw new Error(`Still waiting for ${isDone}`);
    }
    await settled(() => sleep(10));
  }
}
