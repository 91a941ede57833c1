import pLimit from 'p-limit';
import { DOSE_MIGRATIONS } from '../storage/doseMigrations';
import { NewerDatabaseError, migrate, readVersion } from '../storage/migrate';
import { lastReadingId, recordedRange } from '../storage/readings';
import { createChanges, createStore } from './store';

const WARN_ABOVE_BYTES = 200_000_000;

/** The dose database. One that will not open is tried again, never replaced. */
export function createDoseRecord({ databases, log }) {
  const state = createStore({ fault: null, isLarge: false });
  const changes = createChanges();
  const inTurn = pLimit(1);
  let opening = null;
  let lastPlaceableId = Number.MAX_SAFE_INTEGER;

  async function openAndMigrate() {
    const db = await databases.openDose();
    try {
      if ((await readVersion(db)) === 0) {
        // Reading ids start again, and must not meet an earlier record's places.
        await databases.deleteLocations();
      }
      await migrate(db, DOSE_MIGRATIONS);
      const lastId = await lastReadingId(db);
      if (await databases.hasLocations()) {
        lastPlaceableId = lastId;
      }
    } catch (error) {
      db.close();
      throw error;
    }
    state.update({ fault: null });
    return db;
  }

  function open() {
    opening ??= openAndMigrate().catch(error => {
      opening = null;
      log.note('database-open-failed', error);
      state.update({
        fault: error instanceof NewerDatabaseError ? 'newer' : 'unopenable',
      });
      throw error;
    });
    return opening;
  }

  /** Saves and deletions run one at a time. */
  const change = work =>
    inTurn(async () => {
      await work(await open());
      changes.announce();
    });

  async function checkSize() {
    state.update({ isLarge: (await databases.sizeBytes()) > WARN_ABOVE_BYTES });
  }

  const readEndSec = async () =>
    (await recordedRange(await open()))?.endSec ?? 0;

  return {
    state,
    changes,
    open,
    change,
    checkSize,
    readEndSec,
    /** A location from before this launch cannot belong to a later id than this. */
    lastPlaceableIdAtOpen: () => lastPlaceableId,
  };
}
