import { Linter } from 'eslint';
import walls from '../../eslint.walls';

const lint = (file, code) =>
  new Linter().verify(code, walls, file).map(({ ruleId }) => ruleId);

it.each([
  ['src/screens/YearlyScreen.js', '../adapters/gps'],
  ['src/screens/YearlyScreen.js', '../storage/locationStore'],
  ['src/App.js', '../dev/relaySecret.mjs'],
  ['src/domain/alarm.js', 'react'],
  ['src/application/monitor.js', 'react-native-ble-plx'],
  ['src/application/monitor.js', './profile'],
  ['src/application/profile.js', '../storage/locationStore'],
  ['src/application/locations.js', '../storage/identityStore'],
  ['src/application/locations.js', 'axios'],
  ['src/application/reports/delivery.js', '../../storage/locationStore'],
  ['src/application/reports/delivery.js', '../locations'],
  ['src/storage/identityStore.js', './locationStore'],
  ['src/storage/locationStore.js', './identityStore'],
  ['relay/server.js', '../src/domain/dose.js'],
])('keeps %s from importing %s', (file, source) => {
  expect(lint(file, `import '${source}';`)).toContain('no-restricted-imports');
});

it.each([
  [
    'src/application/reports/reportBody.js',
    'locations.readPlaces([1])',
    'no-restricted-properties',
  ],
  [
    'src/application/doseRecord.js',
    'databases.openLocations(key)',
    'no-restricted-properties',
  ],
  ['src/application/tracker.js', 'console.log(fix)', 'no-console'],
  ['src/application/tracker.js', 'fetch(url)', 'no-restricted-globals'],
])('keeps %s from calling %s', (file, code, rule) => {
  expect(lint(file, code)).toEqual([rule]);
});
