// Who may import or call what. docs/architecture.md gives the reasons.

const wall = (regex, message) => ({ regex, message });

const DEV = wall('(^|/)dev/', 'The app never imports dev/.');
const RELAY = wall(
  '/relay/(?!(fields|figures)$)',
  'Only fields and figures are shared with the relay.',
);
const ADAPTERS = wall(
  '/adapters/',
  'Adapters are handed in by an entry point.',
);
const NATIVE = wall(
  '^(react-native-(?!svg$|safe-area-context$)|@react-native-|@op-engineering/|@dr\\.pogodin/|axios$)',
  'Native libraries and the network belong in an adapter.',
);
const REACT = wall(
  '^(react$|react-native|@react-navigation/)',
  'This layer works without React.',
);
const UI = wall(
  '/(hooks|components|screens)/',
  'This layer knows nothing of screens.',
);
const APPLICATION = wall(
  '/application/',
  'Services are handed in, not imported.',
);
const STORAGE = wall('/storage/', 'Only application/ reaches storage.');
const IDENTITY_STORE = wall(
  '/identityStore(\\.js)?$',
  'Only application/profile.js reaches the identity.',
);
const LOCATION_STORE = wall(
  '/locationStore(\\.js)?$',
  'Only application/locations.js reaches locations.',
);
const KEEPERS = wall(
  '^(\\.{1,2}/)+(application/)?(profile|locations)(\\.js)?$',
  'Only createServices hands out the profile and the locations.',
);

const EVERYWHERE = [DEV, RELAY, ADAPTERS, NATIVE];
const SERVICES = [...EVERYWHERE, REACT, UI];

const imports = (files, patterns) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

const CALLERS = {
  openLocations: ['src/storage/locationStore.js'],
  readPlaces: [
    'src/application/history.js',
    'src/application/reports/consentedPlaces.js',
  ],
  readHour: ['src/screens/history/HourScreen.js'],
  readSender: ['src/application/reports/delivery.js'],
};

const calls = (files, allowed) => ({
  files,
  rules: {
    'no-restricted-properties': [
      'error',
      ...Object.keys(CALLERS)
        .filter(property => property !== allowed)
        .map(property => ({
          property,
          message: `Only for ${CALLERS[property].join(' and ')}.`,
        })),
    ],
  },
});

module.exports = [
  imports(['index.js'], [DEV, STORAGE]),
  imports(['src/**'], [...EVERYWHERE, APPLICATION, STORAGE]),
  imports(['src/domain/**'], [...SERVICES, APPLICATION, STORAGE]),
  imports(
    ['src/storage/**'],
    [...SERVICES, APPLICATION, IDENTITY_STORE, LOCATION_STORE],
  ),
  imports(
    ['src/application/**'],
    [...SERVICES, KEEPERS, IDENTITY_STORE, LOCATION_STORE],
  ),
  imports(['src/application/createServices.js'], [...SERVICES, STORAGE]),
  imports(
    ['src/application/profile.js'],
    [...SERVICES, KEEPERS, LOCATION_STORE],
  ),
  imports(
    ['src/application/locations.js'],
    [...SERVICES, KEEPERS, IDENTITY_STORE],
  ),
  imports(['src/adapters/**'], [DEV, RELAY, UI, APPLICATION, STORAGE]),
  imports(
    ['relay/**'],
    [wall('^\\.\\./', 'The relay is installed without the app.')],
  ),

  calls(['src/**'], null),
  ...Object.entries(CALLERS).map(([property, files]) => calls(files, property)),

  {
    files: ['index.js', 'src/**'],
    ignores: ['src/adapters/systemLog.js'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        'fetch',
        'XMLHttpRequest',
        'WebSocket',
      ],
    },
  },
];
