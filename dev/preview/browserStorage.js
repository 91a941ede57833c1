import { clear, del, entries, set } from 'idb-keyval';

const SAVE_DELAY_MS = 100;

/** The part of a Map that the stand-ins use, kept in localStorage. */
export const storedMap = prefix => ({
  get: key => localStorage.getItem(`${prefix}/${key}`),
  set: (key, value) => localStorage.setItem(`${prefix}/${key}`, value),
  delete: key => localStorage.removeItem(`${prefix}/${key}`),
});

/** The database files, kept in IndexedDB. */
export async function loadStoredFiles(SQL) {
  const files = new Map(
    (await entries()).map(([name, { bytes, key }]) => [
      name,
      { engine: new SQL.Database(bytes), key },
    ]),
  );
  const timers = new Map();

  function save(name) {
    clearTimeout(timers.get(name));
    if (!files.has(name)) {
      return del(name);
    }
    const { engine, key } = files.get(name);
    return set(name, { bytes: engine.export(), key });
  }

  return {
    files,
    // Exporting copies the whole file, so a burst of writes is saved once.
    onWrite(name) {
      clearTimeout(timers.get(name));
      timers.set(name, setTimeout(save, SAVE_DELAY_MS, name));
    },
    saveAll: () => Promise.all([...files.keys()].map(save)),
  };
}

export async function wipeStorage() {
  localStorage.clear();
  await clear();
}
