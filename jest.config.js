const ES_MODULE_PACKAGES = [
  '@?react-native.*',
  '@react-navigation',
  'cookie',
  'lucide-react-native',
  'p-limit',
  'uuid',
  'yocto-queue',
];

module.exports = {
  preset: '@react-native/jest-preset',
  testMatch: ['<rootDir>/__tests__/**/*.test.js'],
  testTimeout: 60_000,
  transform: { '\\.m?js$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`,
  ],
};
