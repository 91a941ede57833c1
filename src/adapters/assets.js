import {
  CachesDirectoryPath,
  MainBundlePath,
  copyFileAssets,
  read,
  stat,
} from '@dr.pogodin/react-native-fs';
import { toByteArray } from 'base64-js';
import { Platform } from 'react-native';

const FONT_FILE = 'PretendardJP-Regular.ttf';
const PIECE_BYTES = 256 * 1024;

// An Android asset can only be read in pieces once it is a file of its own.
async function fontPath() {
  if (Platform.OS === 'ios') {
    return `${MainBundlePath}/${FONT_FILE}`;
  }
  const path = `${CachesDirectoryPath}/${FONT_FILE}`;
  await copyFileAssets(FONT_FILE, path);
  return path;
}

export const assets = {
  // In pieces: decoding all 5.5 MB at once would keep a packet waiting.
  async readReportFont() {
    const path = await fontPath();
    const bytes = new Uint8Array((await stat(path)).size);
    for (let offset = 0; offset < bytes.length; offset += PIECE_BYTES) {
      const length = Math.min(PIECE_BYTES, bytes.length - offset);
      bytes.set(
        toByteArray(await read(path, length, offset, 'base64')),
        offset,
      );
    }
    return bytes;
  },
};
