import { NOW, secAt, settled, startMonitoring, startRig } from '../support/rig';
import { PLACE } from '../support/stores';

const placedIds = rig => rig.places().map(place => place.reading_id);
const keyOf = rig => rig.phone.keychainItems.get('location-key');
const eraseAll = rig => settled(rig.services.locations.eraseAll);
const keepFor = (rig, locationRetention) =>
  settled(() => rig.services.settings.save({ locationRetention }));

async function recordTwoPlaces() {
  const rig = await startMonitoring();
  await rig.pass(20);
  return rig;
}

async function relaunchAndRecordTwoMore(rig) {
  await rig.launch();
  await rig.pass(20.5);
}

it('does not run the GPS before monitoring starts', async () => {
  const rig = await startRig();
  await rig.pass(30);
  expect(rig.phone.world.get().isGpsRunning).toBe(false);
});

it('goes on without locations when the permission is withdrawn', async () => {
  const rig = await recordTwoPlaces();
  await rig.set({ locationPermission: false });
  await rig.pass(20);
  expect(rig.readings()).toHaveLength(4);
  expect(placedIds(rig)).toEqual([1, 2]);
});

it('picks up location when it is switched on in mid-shift', async () => {
  const rig = await startMonitoring({ world: { isLocationOn: false } });
  await rig.pass(15);
  await rig.set({ isLocationOn: true });
  await rig.pass(15);
  expect(placedIds(rig)).toEqual([3]);
});

describe('while the keychain is locked', () => {
  it('saves readings, and makes no key', async () => {
    const rig = await startMonitoring({ world: { isKeychainLocked: true } });
    await rig.pass(20);
    expect(rig.readings()).toHaveLength(2);
    expect(keyOf(rig)).toBeUndefined();
  });

  it('tries again later, with the same key', async () => {
    const rig = await recordTwoPlaces();
    await rig.set({ isKeychainLocked: true });
    await relaunchAndRecordTwoMore(rig);
    await rig.set({ isKeychainLocked: false });
    await rig.pass(10);
    expect(placedIds(rig)).toEqual([1, 2, 5]);
  });
});

it('saves readings while the keychain never answers, also behind a deletion', async () => {
  const rig = await startMonitoring();
  jest
    .spyOn(rig.adapters.keychain, 'read')
    .mockReturnValue(new Promise(() => {}));
  await rig.pass(10);
  rig.services.history.removeDay({ startSec: 0, endSec: 1 });
  await rig.pass(20);
  expect(rig.readings()).toHaveLength(3);
});

it.each([
  ['gone', items => items.delete('location-key')],
  ['wrong', items => items.set('location-key', 'another key')],
])('overwrites nothing when the key is %s', async (_, spoil) => {
  const rig = await recordTwoPlaces();
  spoil(rig.phone.keychainItems);
  const spoiledKey = keyOf(rig);
  await relaunchAndRecordTwoMore(rig);
  expect(rig.services.locations.state.get().fault).toBe('unreadable');
  expect([placedIds(rig), keyOf(rig)]).toEqual([[1, 2], spoiledKey]);
});

describe('erasing', () => {
  it('removes the file and its key', async () => {
    const rig = await recordTwoPlaces();
    await eraseAll(rig);
    expect([rig.phone.files.has('locations'), keyOf(rig)]).toEqual([
      false,
      undefined,
    ]);
  });

  it('lets monitoring go on under a new key', async () => {
    const rig = await recordTwoPlaces();
    const oldKey = keyOf(rig);
    await eraseAll(rig);
    await rig.pass(10);
    expect(placedIds(rig)).toEqual([3]);
    expect(keyOf(rig)).not.toBe(oldKey);
  });
});

it.each([
  ['erasing', eraseAll],
  [
    'a coarser precision',
    rig => rig.services.settings.save({ locationPrecision: 'approximate' }),
  ],
])(
  'drops the places of readings that wait for the disk on %s',
  async (_, change) => {
    const rig = await startMonitoring();
    await rig.set({ failsStatement: file => file === 'dose' });
    await rig.pass(20);
    await change(rig);
    await rig.set({ failsStatement: null });
    await rig.pass(10);
    expect(placedIds(rig)).toEqual([3]);
  },
);

describe('expiry', () => {
  it('goes by the time of each reading, to the second, not by its order', async () => {
    const rig = await startRig();
    await keepFor(rig, 'month');
    for (const at of ['2026-12-08T10:00:00Z', '2026-12-08T09:59:59Z', NOW]) {
      await rig.store({ at, place: PLACE });
    }
    await rig.launch();
    expect(placedIds(rig)).toEqual([1, 3]);
  });

  it.each(['2001-01-01T00:00:00Z', '2040-01-01T00:00:00Z'])(
    'is not held up by a reading misdated %s',
    async misdated => {
      const rig = await startRig();
      await keepFor(rig, 'month');
      await rig.store({ at: '2026-09-01T10:00:00Z' });
      for (const at of [misdated, '2026-10-01T10:00:00Z']) {
        await rig.store({ at, place: PLACE });
      }
      await rig.launch();
      expect(placedIds(rig)).not.toContain(3);
    },
  );

  it('goes on during a shift in a pocket', async () => {
    const rig = await startMonitoring({ world: { fix: null } });
    await keepFor(rig, 'month');
    await rig.store({ at: '2026-12-08T10:30:00Z', place: PLACE });
    await rig.set({ isAppVisible: false, clockErrorMs: 3_600_000 });
    await rig.pass(2);
    expect(placedIds(rig)).toEqual([]);
  });

  it('leaves no trace in the file', async () => {
    const rig = await startRig();
    await keepFor(rig, 'year');
    await rig.store({
      at: '2025-01-01T10:00:00Z',
      place: { ...PLACE, latMicrodeg: 0x02abcdef },
    });
    await rig.store({ at: NOW, place: PLACE });
    await settled(rig.services.locations.expire);
    const bytes = Buffer.from(rig.phone.files.get('locations').engine.export());
    expect(bytes.includes('02abcdef', 'hex')).toBe(false);
  });
});

it.each([
  ['erasing', eraseAll],
  ['expiry', rig => keepFor(rig, 'month')],
  ['key loss', rig => rig.phone.keychainItems.delete('location-key')],
])('leaves every dose total as it was after %s', async (_, loseLocations) => {
  const rig = await recordTwoPlaces();
  await rig.disconnect();
  const before = [rig.readings(), rig.totals()];
  await loseLocations(rig);
  await rig.relaunchAt('2027-03-01T10:00:00Z');
  expect((await rig.services.locations.readPlaces([1, 2])).size).toBe(0);
  expect([rig.readings(), rig.totals()]).toEqual(before);
});

describe('no later reading inherits a location', () => {
  async function shownPlaces(rig) {
    const { readings } = await rig.services.history.readHour(secAt(NOW));
    return readings.map(reading => reading.place);
  }

  it('when the dose database is made anew, even with the keychain locked', async () => {
    const rig = await recordTwoPlaces();
    rig.phone.files.delete('dose');
    await rig.set({ isKeychainLocked: true });
    await rig.launch();
    await rig.store({ at: NOW });
    await rig.set({ isKeychainLocked: false });
    expect(await shownPlaces(rig)).toEqual([null]);
  });

  it('when an older dose database is restored, even with the keychain locked', async () => {
    const rig = await startRig();
    const backup = rig.phone.files.get('dose').engine.export();
    await rig.store({ at: NOW, place: PLACE });
    rig.phone.files.set('dose', {
      key: null,
      engine: new rig.SQL.Database(backup),
    });
    await rig.set({ isKeychainLocked: true });
    await rig.launch();
    await rig.store({ at: NOW });
    await rig.set({ isKeychainLocked: false });
    expect(await shownPlaces(rig)).toEqual([null]);
  });

  it('when the app dies while saving', async () => {
    const rig = await startRig();
    await rig.set({ failsStatement: file => file === 'dose' });
    await rig.store({ at: NOW, place: PLACE });
    await rig.set({ failsStatement: null });
    await rig.launch();
    await rig.store({ at: NOW });
    expect(await shownPlaces(rig)).toEqual([null]);
  });

  it('when the app dies between the two stores while deleting', async () => {
    const rig = await startRig();
    await rig.store({ at: NOW, place: PLACE });
    const { readings } = await rig.services.history.readHour(secAt(NOW));
    await rig.set({
      failsStatement: (_, sql) => sql.startsWith('DELETE FROM readings'),
    });
    await expect(
      rig.services.history.removeReading(readings[0]),
    ).rejects.toThrow();
    await rig.launch();
    await rig.store({ at: NOW });
    expect(await shownPlaces(rig)).toEqual([null, null]);
  });
});

it('opens the dose record on a new phone, with no locations and no fault', async () => {
  const rig = await recordTwoPlaces();
  rig.phone.files.delete('locations');
  rig.phone.keychainItems.clear();
  rig.phone.keyValues.clear();
  await rig.launch();
  const { readings } = await rig.services.history.readHour(secAt(NOW));
  expect(readings).toMatchObject([{ place: null }, { place: null }]);
  expect(rig.services.locations.state.get().fault).toBeNull();
});
