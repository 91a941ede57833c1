import { exists, mkdir, stat, unlink } from '@dr.pogodin/react-native-fs';
import {
  ANDROID_DATABASE_PATH,
  IOS_LIBRARY_PATH,
  isSQLCipher,
  open,
} from '@op-engineering/op-sqlite';
import { Platform } from 'react-native';

// A folder each, so that backup rules and erasure take in the journals too.
// Android's path ends in a slash.
const root =
  Platform.OS === 'ios' ? `${IOS_LIBRARY_PATH}/` : ANDROID_DATABASE_PATH;
const DOSE = { location: `${root}dose`, name: 'dose.db' };
const LOCATIONS = { location: `${root}locations`, name: 'locations.db' };

const pathOf = ({ location, name }) => `${location}/${name}`;

const sizeOf = async file =>
  (await exists(pathOf(file))) ? (await stat(pathOf(file))).size : 0;

// A batch is one native transaction, off the JavaScript thread, and no other
// query can land inside it. Neither is true of `db.transaction`.
const wrap = db => ({
  query: async (sql, params) => (await db.execute(sql, params)).rows,
  transact: statements => db.executeBatch(statements),
  close: () => db.close(),
});

export const databases = {
  openDose: async () => wrap(open({ ...DOSE })),

  async openLocations(encryptionKey) {
    // In either case the library would silently write a plain file.
    if (!isSQLCipher() || !encryptionKey) {
      throw new Error('Locations are never stored unencrypted');
    }
    await mkdir(LOCATIONS.location, { NSURLIsExcludedFromBackupKey: true });
    return wrap(open({ ...LOCATIONS, encryptionKey }));
  },

  hasLocations: () => exists(pathOf(LOCATIONS)),

  async deleteLocations() {
    if (await exists(LOCATIONS.location)) {
      await unlink(LOCATIONS.location);
    }
  },

  sizeBytes: async () => (await sizeOf(DOSE)) + (await sizeOf(LOCATIONS)),
};
