import pLimit from 'p-limit';
import { RETENTION_SEC } from '../domain/fix';
import { toSec } from '../domain/time';
import {
  UnreadableLocationsError,
  countPlaces,
  deletePlaces,
  deletePlacesAfter,
  eraseLocationStore,
  firstPlacedReadingId,
  openLocationStore,
  savePlace,
  selectPlaces,
} from '../storage/locationStore';
import { readingIdRuns, searchStartSec } from '../storage/readings';
import { createChanges, createStore } from './store';

/** The stored locations. It never sees who the wearer is. */
export function createLocations({
  databases,
  keychain,
  random,
  clock,
  doseRecord,
  settings,
  log,
}) {
  // The fault is null, 'unavailable' (tried again later) or 'unreadable'.
  const state = createStore({ fault: null, erasureCount: 0 });
  const changes = createChanges();
  const inTurn = pLimit(1);
  let openDb = null;

  async function open() {
    const db = await openLocationStore({ databases, keychain, random });
    try {
      // If the dose record was restored from an older copy, these ids come again.
      if (state.get().erasureCount === 0) {
        await deletePlacesAfter(db, doseRecord.lastPlaceableIdAtOpen());
      }
      return db;
    } catch (error) {
      db.close();
      throw error;
    }
  }

  async function withStore(work) {
    const doseDb = await doseRecord.open();
    try {
      openDb ??= await open();
      const result = await work(openDb, doseDb);
      state.update({ fault: null });
      return result;
    } catch (error) {
      log.note('locations-failed', error);
      state.update({
        fault:
          error instanceof UnreadableLocationsError
            ? 'unreadable'
            : 'unavailable',
      });
      // The library's own error may quote a coordinate, so it goes no further.
      throw new Error('The location store is unavailable');
    }
  }

  // Null when nothing is stored. Only saving makes a file and a key.
  const ifStored = work =>
    inTurn(async () =>
      openDb !== null || (await databases.hasLocations())
        ? withStore(work)
        : null,
    );

  async function deleteRuns(db, runs) {
    for (const run of runs) {
      await deletePlaces(db, run);
      changes.announce();
    }
  }

  /**
   * A reading can wait long for the disk. If the wearer erases locations or
   * changes precision meanwhile, its place is dropped.
   */
  function holdPlace(place) {
    const { erasureCount } = state.get();
    const { locationPrecision } = settings.state.get();
    const isStillWanted = () =>
      state.get().fault !== 'unreadable' &&
      state.get().erasureCount === erasureCount &&
      settings.state.get().locationPrecision === locationPrecision;

    async function saveFor(readingId) {
      if (place !== null && isStillWanted()) {
        await withStore(db => savePlace(db, readingId, place));
        changes.announce();
      }
    }
    return readingId =>
      log.guard('save-failed', () => inTurn(saveFor, readingId));
  }

  async function expire(db, doseDb) {
    const keepSec = RETENTION_SEC[settings.state.get().locationRetention];
    const fromId = await firstPlacedReadingId(db);
    if (keepSec !== Infinity && fromId !== null) {
      const endSec = toSec(clock.nowMs()) - keepSec;
      const startSec = await searchStartSec(doseDb, fromId, endSec);
      await deleteRuns(
        db,
        await readingIdRuns(doseDb, { startSec, endSec }, fromId),
      );
    }
  }

  async function eraseAll() {
    state.update({ erasureCount: state.get().erasureCount + 1 });
    openDb?.close();
    openDb = null;
    await eraseLocationStore({ databases, keychain });
    state.update({ fault: null });
    changes.announce();
  }

  return {
    state,
    changes,
    holdPlace,
    openIfStored: () => ifStored(() => null),
    count: async () => (await ifStored(db => countPlaces(db))) ?? 0,
    // Readings are still shown and reported while their places cannot be read.
    readPlaces: async readingIds =>
      (await ifStored(db => selectPlaces(db, readingIds)).catch(() => null)) ??
      new Map(),
    deleteForReading: id =>
      ifStored(db => deleteRuns(db, [{ firstId: id, lastId: id }])),
    deleteForRange: range =>
      ifStored(async (db, doseDb) =>
        deleteRuns(db, await readingIdRuns(doseDb, range)),
      ),
    expire: () => ifStored(expire),
    eraseAll: () => inTurn(eraseAll),
  };
}
