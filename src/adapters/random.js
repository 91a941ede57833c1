import 'react-native-get-random-values';
import { fromByteArray } from 'base64-js';
import { v4 } from 'uuid';

const KEY_BYTES = 32;

export const random = {
  uuid: () => v4(),
  key: () => fromByteArray(crypto.getRandomValues(new Uint8Array(KEY_BYTES))),
};
