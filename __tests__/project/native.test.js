import { existsSync, readFileSync } from 'node:fs';
import { XMLParser } from 'fast-xml-parser';
import plist from 'plist';
import app from '../../app.json';
import packageJson from '../../package.json';
import { ANDROID_STYLE, CHANNELS } from '../../src/adapters/notificationStyle';

const MAIN = 'android/app/src/main';

const read = path => readFileSync(path, 'utf8');
const readXml = path =>
  new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
  }).parse(read(path));

describe('Android', () => {
  const { manifest } = readXml(`${MAIN}/AndroidManifest.xml`);
  const rulesNamedBy = attribute =>
    readXml(`${MAIN}/res/${manifest.application[attribute].slice(1)}.xml`);
  const DOSE_ONLY = { include: { domain: 'database', path: 'dose' } };

  it('asks for what the adapters need and no more', () => {
    const asked = manifest['uses-permission']
      .filter(({ node }) => node !== 'remove')
      .map(({ name, maxSdkVersion, usesPermissionFlags }) =>
        [name.split('.').at(-1), maxSdkVersion ?? usesPermissionFlags]
          .join(' ')
          .trim(),
      );
    expect(asked).toEqual([
      'BLUETOOTH 30',
      'BLUETOOTH_ADMIN 30',
      'BLUETOOTH_SCAN neverForLocation',
      'BLUETOOTH_CONNECT',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_CONNECTED_DEVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'POST_NOTIFICATIONS',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
      'INTERNET',
    ]);
  });

  it('declares both types of the foreground service', () => {
    expect(manifest.application.service).toMatchObject({
      name: 'app.notifee.core.ForegroundService',
      foregroundServiceType: 'connectedDevice|location',
    });
  });

  it('backs up and transfers the dose record alone', () => {
    expect(rulesNamedBy('fullBackupContent')['full-backup-content']).toEqual(
      DOSE_ONLY,
    );
    expect(
      rulesNamedBy('dataExtractionRules')['data-extraction-rules'],
    ).toEqual({
      'cloud-backup': DOSE_ONLY,
      'device-transfer': DOSE_ONLY,
    });
  });

  it.each(Object.values(CHANNELS))('makes the channel %s', channelId => {
    expect(
      read(`${MAIN}/java/org/dosewarden/app/NotificationChannels.kt`),
    ).toContain(`"${channelId}"`);
  });

  it('has the notification icon', () => {
    expect(
      existsSync(`${MAIN}/res/drawable/${ANDROID_STYLE.smallIcon}.xml`),
    ).toBe(true);
  });

  it('signs a release with the release key alone', () => {
    expect(
      read('android/app/build.gradle').match(/signingConfigs\.\w+/g),
    ).toEqual(['signingConfigs.release']);
  });
});

describe('iOS', () => {
  const info = plist.parse(read('ios/Dosewarden/Info.plist'));
  const project = read('ios/Dosewarden.xcodeproj/project.pbxproj');

  it('declares its background work', () => {
    expect(info).toMatchObject({
      UIBackgroundModes: ['audio', 'bluetooth-central', 'fetch', 'location'],
      BGTaskSchedulerPermittedIdentifiers: ['com.transistorsoft.fetch'],
    });
  });

  it.each([
    'NSBluetoothAlwaysUsageDescription',
    'NSLocationWhenInUseUsageDescription',
  ])('explains %s', key => {
    expect(info[key]).toContain('Dosewarden');
  });

  it('sets up the three permissions', () => {
    expect(read('ios/Podfile')).toContain(
      'setup_permissions(%w[Bluetooth LocationWhenInUse Notifications])',
    );
  });

  it('may post time-sensitive notifications', () => {
    const [, path] = /CODE_SIGN_ENTITLEMENTS = (.+);/.exec(project);
    expect(plist.parse(read(`ios/${path}`))).toEqual({
      'com.apple.developer.usernotifications.time-sensitive': true,
    });
  });

  it.each(['alarm.wav', 'PretendardJP-Regular.ttf'])('bundles %s', name => {
    const [, path] = new RegExp(`name = "${name}"; path = "(.+?)"`).exec(
      project,
    );
    expect(existsSync(`ios/${path}`)).toBe(true);
    expect(project).toContain(`/* ${name} in Resources */,`);
  });

  it('has the version that Settings shows', () => {
    expect(new Set(project.match(/(?<=MARKETING_VERSION = ).+(?=;)/g))).toEqual(
      new Set([app.version]),
    );
  });
});

it('builds SQLite with SQLCipher', () => {
  expect(packageJson['op-sqlite']).toEqual({ sqlcipher: true });
});
