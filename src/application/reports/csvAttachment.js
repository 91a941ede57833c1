import { fromByteArray } from 'base64-js';
import { Zip, ZipDeflate, strToU8 } from 'fflate';

const ZIP_ABOVE_BYTES = 1_000_000;

// Base64 pieces only join up when each holds a multiple of three bytes.
function createBase64Writer() {
  const pieces = [];
  let rest = new Uint8Array(0);
  return {
    write(chunk) {
      const bytes = new Uint8Array(rest.length + chunk.length);
      bytes.set(rest);
      bytes.set(chunk, rest.length);
      const wholeLength = bytes.length - (bytes.length % 3);
      pieces.push(fromByteArray(bytes.subarray(0, wholeLength)));
      rest = bytes.slice(wholeLength);
    },
    finish: () => [...pieces, fromByteArray(rest)].join(''),
  };
}

/**
 * Encodes and zips each piece as it comes, so that a long report never holds
 * the thread for long. Which of the two forms is sent is decided at the end.
 */
export function createCsvAttachment() {
  const plain = createBase64Writer();
  const zipped = createBase64Writer();
  const entry = new ZipDeflate('readings.csv', { level: 1 });
  const zip = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    zipped.write(chunk);
  });
  zip.add(entry);
  let sizeBytes = 0;

  return {
    write(text) {
      const bytes = strToU8(text);
      sizeBytes += bytes.length;
      if (sizeBytes <= ZIP_ABOVE_BYTES) {
        plain.write(bytes);
      }
      entry.push(bytes);
    },
    finish() {
      entry.push(new Uint8Array(0), true);
      zip.end();
      const csvZipped = sizeBytes > ZIP_ABOVE_BYTES;
      return { csvBase64: (csvZipped ? zipped : plain).finish(), csvZipped };
    },
  };
}
