import {
  DEFAULT_SETTINGS,
  profileSchema,
  toProfileForm,
} from '../../src/domain/profile';

const parse = typed =>
  profileSchema({ savedRelayAddress: 'https://relay.example.org' }).safeParse({
    ...toProfileForm(
      { userName: 'Sample Wearer', relayAddress: 'https://relay.example.org' },
      DEFAULT_SETTINGS,
    ),
    relaySecret: 'x'.repeat(24),
    ...typed,
  });

it.each([
  ['userName', '  Sample \u00a0 Wearer\n', 'Sample Wearer'],
  ['userName', 'Z\u0307ak', 'Żak'],
  ['userName', '𠮷'.repeat(60), '𠮷'.repeat(60)],
  ['affiliation', '  ', null],
  ['annualAllowanceMSv', ',5', 0.5],
  ['annualAllowanceMSv', '２０', 20],
  ['annualAllowanceMSv', '100.', 100],
  ['storeIntervalSec', ' 010 ', 10],
  ['reportEmail', ' Records@Example.ORG ', 'records@example.org'],
  ['relayAddress', 'Relay.Example.org', 'https://relay.example.org'],
  [
    'relayAddress',
    'HTTPS://relay.example.org:8443/Dose/ ',
    'https://relay.example.org:8443/Dose',
  ],
  ['relayAddress', 'http://127.0.0.1:8080', 'http://127.0.0.1:8080'],
  ['relayAddress', 'http://[::1]:8080', 'http://[::1]:8080'],
  ['relaySecret', ` ${'S'.repeat(24)}\n`, 'S'.repeat(24)],
])('reads %s typed as %j', (field, text, value) => {
  expect(parse({ [field]: text }).data[field]).toBe(value);
});

it.each([
  ['userName', 'x'.repeat(61), 'at most 60'],
  ['userName', 'a\u0000b', 'one line'],
  ['affiliation', 'x'.repeat(81), 'at most 80'],
  ['annualAllowanceMSv', '', 'a number'],
  ['annualAllowanceMSv', '1e1', 'a number'],
  ['annualAllowanceMSv', '1,000.5', 'a number'],
  ['annualAllowanceMSv', '0.09', 'from 0.1 to 100'],
  ['annualAllowanceMSv', '100.1', 'from 0.1 to 100'],
  ['storeIntervalSec', '4', 'from 5 to 300'],
  ['storeIntervalSec', '7,5', 'whole seconds'],
  ['reportEmail', 'a@example.org, b@example.org', 'one valid'],
  ['relayAddress', 'http://localhost.example.org', 'Use https'],
  ['relayAddress', 'http://localhost:80@example.org', 'an address like'],
  ['relayAddress', 'ftp://relay.example.org', 'an address like'],
  ['relaySecret', 'short', '24 characters'],
])('refuses %s typed as %j', (field, text, cause) => {
  expect(parse({ [field]: text }).error.issues[0]).toMatchObject({
    path: [field],
    message: expect.stringContaining(cause),
  });
});

it('does not hand the saved secret to another relay', () => {
  expect(
    parse({ relayAddress: 'other.example.org', relaySecret: '' }).error.issues,
  ).toMatchObject([{ path: ['relaySecret'] }]);
});
