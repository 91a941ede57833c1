import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const itemNamed = name => ({ service: `org.dosewarden.app.${name}` });

export const keychain = {
  /** Null means absent. A locked or broken keychain rejects. */
  async read(name) {
    const item = await getGenericPassword(itemNamed(name));
    return item ? item.password : null;
  },

  async write(name, value) {
    const result = await setGenericPassword(name, value, {
      ...itemNamed(name),
      // Readable in a locked pocket, and of no use on any other device.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error('The keychain did not store the item');
    }
  },

  remove: name => resetGenericPassword(itemNamed(name)),
};
