import { useState } from 'react';
import { EXPOSURE_YEAR_SEC } from '../../src/domain/dose';
import { periodAt } from '../../src/domain/periods';
import { toSec } from '../../src/domain/time';
import { recordedRange } from '../../src/storage/readings';
import { bulkLoad } from '../sample-data/bulkLoad';
import { simulateShifts, workingShifts } from '../sample-data/shifts';
import { wipeStorage } from './browserStorage';
import { Section, Toggle } from './controls';

// The year ends before the first stored day, so that no time is measured twice.
async function loadYear(storage) {
  const { clock } = storage.adapters;
  const recorded = await recordedRange(await storage.doseRecord.open());
  const endSec = periodAt(
    'day',
    recorded?.startSec ?? toSec(clock.nowMs()),
    clock.zone(),
  ).startSec;
  const shifts = workingShifts(
    { startSec: endSec - EXPOSURE_YEAR_SEC, endSec },
    clock.zone(),
  );
  await bulkLoad(storage, simulateShifts(shifts, { seed: 1 }));
  await storage.saveAll();
}

export function StorageSection({ phone, storage }) {
  const [progress, setProgress] = useState('');

  function load() {
    setProgress('Loading…');
    loadYear(storage).then(
      () => setProgress('A year of made-up readings is loaded.'),
      () =>
        setProgress('Loading failed. Is the disk full or the keychain locked?'),
    );
  }

  async function reinstall() {
    phone.kill();
    await wipeStorage();
    location.reload();
  }

  return (
    <Section title="Storage">
      <Toggle world={phone.world} name="isDiskFull" label="Disk full" />
      <Toggle
        world={phone.world}
        name="isKeychainLocked"
        label="Keychain locked"
      />
      <button disabled={progress === 'Loading…'} onClick={load}>
        Load a year of readings
      </button>
      {progress && <div role="status">{progress}</div>}
      <button
        onClick={() => {
          phone.keychainItems.delete('location-key');
          location.reload();
        }}
      >
        Lose the location key
      </button>
      <button onClick={reinstall}>Reinstall the app</button>
    </Section>
  );
}
