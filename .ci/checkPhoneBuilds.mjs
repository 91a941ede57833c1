// Checks as much of the two phone builds as can be checked without their SDKs.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync } from 'node:fs';
import { relative } from 'node:path';

const NATIVE_PACKAGE =
  /^(react-native-|@react-native-|@op-engineering\/|@dr\.pogodin\/)/;
const DEV_ONLY_SOURCE =
  /^(dev|__tests__)\/|node_modules\/(react-native-web|react-dom|sql\.js|fastify)\//;
const HERMESC = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`;

const readJson = path => JSON.parse(readFileSync(path, 'utf8'));
const reactNative = (...args) =>
  execFileSync('npx', ['react-native', ...args], { encoding: 'utf8' });

const nativePackages = Object.keys(
  readJson('package.json').dependencies,
).filter(name => NATIVE_PACKAGE.test(name));
const { dependencies: linked } = JSON.parse(reactNative('config'));
mkdirSync('build', { recursive: true });

for (const platform of ['android', 'ios']) {
  const unlinked = nativePackages.filter(
    name => !linked[name]?.platforms[platform],
  );
  assert.deepEqual(unlinked, [], `Not autolinked on ${platform}: ${unlinked}`);

  const bundle = `build/${platform}.bundle`;
  reactNative(
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${bundle}.map`,
  );
  const sources = readJson(`${bundle}.map`)
    .sections.flatMap(({ map }) => map.sources)
    .map(path => relative('.', path));
  const strays = sources.filter(source => DEV_ONLY_SOURCE.test(source));
  assert.ok(
    sources.includes('src/adapters/detectorLink.js'),
    'The real adapters are missing',
  );
  assert.deepEqual(strays, [], `Dev code in the ${platform} bundle: ${strays}`);

  execFileSync(HERMESC, [
    '-O',
    '-w',
    '-emit-binary',
    `-out=${bundle}.hbc`,
    bundle,
  ]);
  console.log(
    `${platform}: ${nativePackages.length} libraries autolinked, ${sources.length} modules compiled by hermesc`,
  );
}
