import { createLog } from '../../src/application/log';
import { sendNow } from '../support/reports';
import { REPORTING, startMonitoring } from '../support/rig';

const NAME = 'Marker Wearer';
const EMAIL = 'marker@example.org';
const FIX = { latDeg: 48.858371, lonDeg: 17.294483, accuracyM: 7 };

function binaryForms(value) {
  const microdeg = Math.round(value * 1e6);
  return [
    ['writeDoubleBE', value],
    ['writeDoubleLE', value],
    ['writeInt32BE', microdeg],
    ['writeInt32LE', microdeg],
  ].map(([write, number]) => {
    const bytes = Buffer.alloc(8);
    return bytes.subarray(0, bytes[write](number));
  });
}

const COORDINATE_FORMS = [FIX.latDeg, FIX.lonDeg].flatMap(value => [
  String(value).slice(0, 6),
  String(Math.round(value * 1e6)),
  ...binaryForms(value),
]);

async function workTroubledShift() {
  const rig = await startMonitoring({
    profile: { ...REPORTING, userName: NAME, reportEmail: EMAIL },
    world: { fix: FIX, rateUSvH: 5 },
  });
  await rig.set({ isAppVisible: false });
  const troubles = [
    { isKeychainLocked: true },
    { isKeychainLocked: false },
    { failsStatement: file => file === 'locations' },
    { failsStatement: null, isDiskFull: true },
    { isDiskFull: false },
  ];
  for (const trouble of troubles) {
    await rig.set(trouble);
    await rig.pass(30);
  }
  rig.relay.answer = () =>
    Promise.reject(new Error(`Cannot mail ${NAME} at ${EMAIL}`));
  await sendNow(rig);
  return rig;
}

function whereIs(rig, forms) {
  const { files, keyValues, keychainItems, world } = rig.phone;
  const places = {
    profile: JSON.stringify([...keyValues]),
    keychain: JSON.stringify([...keychainItems]),
    dose: files.get('dose').engine.export(),
    locations: files.get('locations').engine.export(),
    log: JSON.stringify(rig.titlesOf('log')),
    notifications: JSON.stringify([
      rig.made('notification'),
      world.get().service,
    ]),
  };
  return Object.keys(places).filter(name =>
    forms.some(form => Buffer.from(places[name]).includes(form)),
  );
}

describe('after a shift with alarms and storage errors', () => {
  it('holds the name and e-mail in the profile alone', async () => {
    expect(whereIs(await workTroubledShift(), [NAME, EMAIL])).toEqual([
      'profile',
    ]);
  });

  it.each(['install-id', 'location-key', 'relay-secret'])(
    'holds the %s in the keychain alone',
    async item => {
      const rig = await workTroubledShift();
      expect(whereIs(rig, [rig.phone.keychainItems.get(item)])).toEqual([
        'keychain',
      ]);
    },
  );

  it('holds the coordinate in the location store alone', async () => {
    const rig = await workTroubledShift();
    expect(rig.titlesOf('log')).toContain('locations-failed code=13');
    expect(whereIs(rig, COORDINATE_FORMS)).toEqual(['locations']);
  });

  it.each([
    [
      'dose',
      rig =>
        rig.rows('dose', `UPDATE detectors SET battery_pct = ${FIX.latDeg}`),
    ],
    [
      'dose',
      rig => rig.rows('dose', 'UPDATE detectors SET battery_pct = 17294483'),
    ],
    [
      'profile',
      rig => rig.adapters.keyValue.write('last', JSON.stringify(FIX)),
    ],
    ['log', rig => rig.adapters.writeLogLine(`at ${FIX.latDeg.toFixed(4)}`)],
    [
      'notifications',
      rig => rig.adapters.notifications.showAlarm({ body: `at ${FIX.lonDeg}` }),
    ],
  ])('would find a coordinate planted in %s', async (place, plant) => {
    const rig = await workTroubledShift();
    await plant(rig);
    expect(whereIs(rig, COORDINATE_FORMS)).toContain(place);
  });

  it('shares no identifier between the profile and either database', async () => {
    const rig = await workTroubledShift();
    const textsIn = file =>
      rig
        .rows(file, "SELECT name FROM sqlite_schema WHERE type = 'table'")
        .flatMap(({ name }) =>
          rig.rows(file, `SELECT * FROM ${name}`).flatMap(Object.values),
        )
        .filter(value => typeof value === 'string');
    const profile = JSON.stringify([...rig.phone.keyValues]);
    const stored = [...textsIn('dose'), ...textsIn('locations')];
    expect(stored).toContain(rig.services.connection.state.get().device.id);
    expect(stored.filter(text => profile.includes(text))).toEqual([]);
  });
});

it.each([
  [
    'save-failed',
    Object.assign(new Error(`${NAME} at 48.858371`), { code: 13 }),
    'save-failed code=13',
  ],
  ['save-failed', { code: EMAIL }, 'save-failed'],
  ['save-failed', { code: 48.858371 }, 'save-failed'],
  ['save-failed', { code: 48_858_371 }, 'save-failed'],
  [`failed for ${NAME}`, null, 'unlisted-event'],
])('logs %s with %j as "%s"', (event, error, line) => {
  const writeLine = jest.fn();
  createLog(writeLine).note(event, error);
  expect(writeLine.mock.calls).toEqual([[line]]);
});
