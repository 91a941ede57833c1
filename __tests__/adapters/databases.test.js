import { mkdir, unlink } from '@dr.pogodin/react-native-fs';
import { isSQLCipher, open } from '@op-engineering/op-sqlite';
import { databases } from '../../src/adapters/databases';

jest.mock('@op-engineering/op-sqlite', () => ({
  IOS_LIBRARY_PATH: '/Library',
  isSQLCipher: jest.fn(),
  open: jest.fn(),
}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  exists: async () => true,
  mkdir: jest.fn(),
  unlink: jest.fn(),
}));

beforeEach(() => {
  jest.resetAllMocks();
  isSQLCipher.mockReturnValue(true);
});

it.each([
  [
    'on a build without SQLCipher',
    'key',
    () => isSQLCipher.mockReturnValue(false),
  ],
  ['with an empty key', '', () => {}],
  [
    'if they cannot be kept out of backups',
    'key',
    () => mkdir.mockRejectedValue(new Error()),
  ],
])('refuses to open locations %s', async (_, key, arrange) => {
  arrange();
  await expect(databases.openLocations(key)).rejects.toThrow();
  expect(open).not.toHaveBeenCalled();
});

it('opens locations with their key, in a folder that is not backed up', async () => {
  await databases.openLocations('key');
  expect(mkdir).toHaveBeenCalledWith('/Library/locations', {
    NSURLIsExcludedFromBackupKey: true,
  });
  expect(open).toHaveBeenCalledWith({
    location: '/Library/locations',
    name: 'locations.db',
    encryptionKey: 'key',
  });
});

it('opens the dose record with no key property, which the library would choke on', async () => {
  await databases.openDose();
  expect(open.mock.calls[0][0]).toStrictEqual({
    location: '/Library/dose',
    name: 'dose.db',
  });
});

it('erases the whole location folder, journal and all', async () => {
  await databases.deleteLocations();
  expect(unlink).toHaveBeenCalledWith('/Library/locations');
});
