import { getGenericPassword, setGenericPassword } from 'react-native-keychain';
import { keychain } from '../../src/adapters/keychain';

jest.mock('react-native-keychain', () => {
  require('react-native').NativeModules.RNKeychainManager = {
    getConstants: () => ({}),
  };
  return {
    ...jest.requireActual('react-native-keychain'),
    getGenericPassword: jest.fn(),
    setGenericPassword: jest.fn(async () => ({})),
  };
});

it('stores an item for this device only, readable after first unlock', async () => {
  await keychain.write('location-key', 'key');
  expect(setGenericPassword).toHaveBeenCalledWith('location-key', 'key', {
    service: 'org.dosewarden.app.location-key',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

it('reads an absent item as null', async () => {
  getGenericPassword.mockResolvedValue(false);
  expect(await keychain.read('location-key')).toBeNull();
});

it('does not take a locked keychain for an empty one', async () => {
  getGenericPassword.mockRejectedValue(new Error('Locked'));
  await expect(keychain.read('location-key')).rejects.toThrow('Locked');
});
