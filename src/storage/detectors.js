const FORGET_ALL = 'UPDATE detectors SET is_remembered = 0 WHERE is_remembered';

/** The remembered detector is the one that the next launch connects to. */
export const rememberDetector = (db, { id, name }) =>
  db.transact([
    [FORGET_ALL],
    [
      `INSERT INTO detectors (ble_id, name, is_remembered) VALUES (?1, ?2, 1)
       ON CONFLICT (ble_id) DO UPDATE SET name = ?2, is_remembered = 1`,
      [id, name],
    ],
  ]);

export const forgetDetector = db => db.query(FORGET_ALL);

export async function readRememberedDetector(db) {
  const [detector] = await db.query(
    'SELECT ble_id AS id, name FROM detectors WHERE is_remembered',
  );
  return detector ?? null;
}

export const saveFirmware = (db, detectorId, firmware) =>
  db.query('UPDATE detectors SET firmware = ? WHERE ble_id = ?', [
    firmware,
    detectorId,
  ]);

export const saveContact = (db, detectorId, { atSec, batteryPct }) =>
  db.query(
    'UPDATE detectors SET last_connected_at_sec = ?, battery_pct = ? WHERE ble_id = ?',
    [atSec, batteryPct, detectorId],
  );
