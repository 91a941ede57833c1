const SQLITE_FULL = 13;
const SQLITE_NOTADB = 26;

// As careless as a library can be: the message quotes the arguments.
const sqliteError = (code, sql, params) =>
  Object.assign(
    new Error(`SQLite error ${code} in ${sql} with ${JSON.stringify(params)}`),
    { code },
  );

const isWrite = sql => !/^\s*(SELECT|WITH|PRAGMA)\b/i.test(sql);

export function runSql(engine, sql, params = []) {
  const statement = engine.prepare(sql, params);
  try {
    const rows = [];
    while (statement.step()) {
      rows.push(statement.getAsObject());
    }
    return rows;
  } finally {
    statement.free();
  }
}

export const fileSizeBytes = engine =>
  runSql(
    engine,
    'SELECT page_count * page_size AS size FROM pragma_page_count, pragma_page_size',
  )[0].size;

/**
 * Real SQLite (sql.js) over `files`, a map of name to `{ engine, key }`. It cannot
 * encrypt, so it only refuses a wrong key, at the first query, as SQLCipher does.
 * `roundTrip` stands for the round trip to SQLite's own thread.
 */
export function createDatabases({ SQL, files, world, roundTrip, onWrite }) {
  function open(name, key) {
    if (!files.has(name)) {
      files.set(name, { engine: new SQL.Database(), key });
    }
    const file = files.get(name);
    let isOpen = true;

    function run(sql, params) {
      if (!isOpen) {
        throw new Error('The database is closed');
      }
      if (key !== file.key) {
        throw sqliteError(SQLITE_NOTADB, sql, params);
      }
      const { isDiskFull, failsStatement } = world.get();
      if ((isDiskFull && isWrite(sql)) || failsStatement?.(name, sql)) {
        throw sqliteError(SQLITE_FULL, sql, params);
      }
      if (isWrite(sql)) {
        onWrite?.(name);
      }
      return runSql(file.engine, sql, params);
    }

    function runAll(statements) {
      file.engine.run('BEGIN');
      try {
        statements.forEach(([sql, params]) => run(sql, params));
        run('COMMIT');
      } catch (error) {
        file.engine.run('ROLLBACK');
        throw error;
      }
    }

    async function answer(work) {
      await (world.get().isDatabaseHung
        ? new Promise(() => {})
        : roundTrip?.());
      return work();
    }

    return {
      query: (sql, params) => answer(() => run(sql, params)),
      transact: statements => answer(() => runAll(statements)),
      close() {
        isOpen = false;
      },
    };
  }

  return {
    openDose: async () => open('dose', null),
    async openLocations(key) {
      if (!key) {
        throw new Error('Locations are never stored unencrypted');
      }
      return open('locations', key);
    },
    hasLocations: async () => files.has('locations'),
    async deleteLocations() {
      files.get('locations')?.engine.close();
      files.delete('locations');
      onWrite?.('locations');
    },
    sizeBytes: async () =>
      [...files.values()].reduce(
        (sum, { engine }) => sum + fileSizeBytes(engine),
        0,
      ),
  };
}
