import { NewerDatabaseError, migrate } from './migrate';

const KEY_NAME = 'location-key';
const SQLITE_CORRUPT = 11;
// What SQLCipher answers to a wrong key.
const SQLITE_NOTADB = 26;

// A released migration is never edited: a change is a new one at the end.
const LOCATION_MIGRATIONS = [
  {
    version: 1,
    statements: [
      `CREATE TABLE locations (
         reading_id INTEGER PRIMARY KEY,
         lat_microdeg INTEGER NOT NULL,
         lon_microdeg INTEGER NOT NULL,
         accuracy_m INTEGER NOT NULL
       )`,
    ],
  },
];

/** Trying again will not help, unlike with a locked keychain or a full disk. */
export class UnreadableLocationsError extends Error {}

async function keyForFile({ databases, keychain, random }) {
  // This rejects while the keychain is locked, before any key can be made.
  const storedKey = await keychain.read(KEY_NAME);
  if (await databases.hasLocations()) {
    if (!storedKey) {
      throw new UnreadableLocationsError();
    }
    return storedKey;
  }
  const key = random.key();
  await keychain.write(KEY_NAME, key);
  return key;
}

/** Opens the file, or makes it under a new key if there is none. */
export async function openLocationStore({ databases, keychain, random }) {
  const key = await keyForFile({ databases, keychain, random });
  const db = await databases.openLocations(key);
  try {
    // Deleted rows are overwritten, and no write-ahead log keeps a copy.
    await db.query('PRAGMA secure_delete = ON');
    await db.query('PRAGMA journal_mode = DELETE');
    await migrate(db, LOCATION_MIGRATIONS);
    return db;
  } catch (error) {
    db.close();
    const isLasting =
      error instanceof NewerDatabaseError ||
      [SQLITE_CORRUPT, SQLITE_NOTADB].includes(error.code);
    throw isLasting ? new UnreadableLocationsError() : error;
  }
}

export async function eraseLocationStore({ databases, keychain }) {
  await databases.deleteLocations();
  await keychain.remove(KEY_NAME);
}

export const savePlace = (db, readingId, place) =>
  db.query(
    `INSERT OR REPLACE INTO locations (reading_id, lat_microdeg, lon_microdeg, accuracy_m)
     VALUES (?, ?, ?, ?)`,
    [readingId, place.latMicrodeg, place.lonMicrodeg, place.accuracyM],
  );

export async function selectPlaces(db, readingIds) {
  const rows = await db.query(
    `SELECT reading_id AS readingId, lat_microdeg AS latMicrodeg,
            lon_microdeg AS lonMicrodeg, accuracy_m AS accuracyM
     FROM locations WHERE reading_id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(readingIds)],
  );
  return new Map(rows.map(row => [row.readingId, row]));
}

export async function countPlaces(db) {
  const [{ count }] = await db.query('SELECT count(*) AS count FROM locations');
  return count;
}

export async function firstPlacedReadingId(db) {
  const [{ id }] = await db.query(
    'SELECT min(reading_id) AS id FROM locations',
  );
  return id;
}

export const deletePlaces = (db, { firstId, lastId }) =>
  db.query('DELETE FROM locations WHERE reading_id BETWEEN ? AND ?', [
    firstId,
    lastId,
  ]);

export const deletePlacesAfter = (db, readingId) =>
  db.query('DELETE FROM locations WHERE reading_id > ?', [readingId]);
