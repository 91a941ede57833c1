import { createAsyncStorage } from '@react-native-async-storage/async-storage';

const storage = createAsyncStorage('profile');

export const keyValue = {
  read: key => storage.getItem(key),
  write: (key, text) => storage.setItem(key, text),
};
