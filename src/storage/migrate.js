export class NewerDatabaseError extends Error {}

export async function readVersion(db) {
  const [{ user_version: version }] = await db.query('PRAGMA user_version');
  return version;
}

/** Runs each missing migration in a transaction, together with its number. */
export async function migrate(db, migrations) {
  const storedVersion = await readVersion(db);
  if (storedVersion > migrations.at(-1).version) {
    throw new NewerDatabaseError();
  }
  if (storedVersion === 0) {
    // Deleting then gives space back. It can only be set before the first table.
    await db.query('PRAGMA auto_vacuum = FULL');
  }
  for (const { version, statements } of migrations) {
    if (version > storedVersion) {
      await db.transact(
        [...statements, `PRAGMA user_version = ${version}`].map(sql => [sql]),
      );
    }
  }
}
