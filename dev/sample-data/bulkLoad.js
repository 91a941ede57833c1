import {
  linkEventsStatement,
  saveAlarmEvent,
} from '../../src/storage/alarmEvents';
import { openLocationStore } from '../../src/storage/locationStore';
import { lastReadingId } from '../../src/storage/readings';
import { retotalStatements } from '../../src/storage/totals';

function insertStatement(table, rows) {
  const values = rows[0].map((_, column) => `value ->> ${column}`);
  return [
    `INSERT INTO ${table} SELECT ${values} FROM json_each(?)`,
    [JSON.stringify(rows)],
  ];
}

async function loadBatch(db, locationsDb, readings) {
  const firstId = (await lastReadingId(db)) + 1;
  const numbered = readings.map((reading, index) => ({
    ...reading,
    id: firstId + index,
  }));
  const doseRows = numbered.map(
    ({ id, takenAtSec, measuredSec, doseNSvHSec, peakNSvH, isAlarm }) => [
      id,
      null,
      takenAtSec,
      measuredSec,
      doseNSvHSec,
      peakNSvH,
      Number(isAlarm),
    ],
  );
  const placeRows = numbered.map(({ id, place }) => [
    id,
    place.latMicrodeg,
    place.lonMicrodeg,
    place.accuracyM,
  ]);
  const range = {
    startSec: readings[0].takenAtSec,
    endSec: readings.at(-1).takenAtSec + 1,
  };
  await db.transact([
    insertStatement('readings', doseRows),
    ...retotalStatements(range),
  ]);
  await locationsDb.transact([insertStatement('locations', placeRows)]);

  const alarming = numbered.filter(reading => reading.isAlarm);
  if (alarming.length > 0) {
    const event = {
      startedAtSec: alarming[0].takenAtSec + 1,
      lastAtSec: alarming.at(-1).takenAtSec + alarming.at(-1).measuredSec,
      peakNSvH: Math.max(...alarming.map(reading => reading.peakNSvH)),
      isOverRange: false,
      isAcknowledged: true,
    };
    await saveAlarmEvent(db, event, { isOpen: false });
    await db.transact([linkEventsStatement(alarming[0])]);
  }
}

/** Stores batches of readings as the app would, only far faster than one by one. */
export async function bulkLoad({ doseRecord, adapters }, batches) {
  await doseRecord.open();
  const locationsDb = await openLocationStore(adapters);
  for (const readings of batches) {
    if (readings.length > 0) {
      await doseRecord.change(db => loadBatch(db, locationsDb, readings));
    }
  }
  locationsDb.close();
}
