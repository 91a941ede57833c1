const reactNative = require('@react-native/eslint-config/flat');
const globals = require('globals');
const walls = require('./eslint.walls');

module.exports = [
  { ignores: ['android/', 'ios/', 'build/', 'coverage/', 'test-results/'] },
  ...reactNative,
  {
    languageOptions: {
      globals: { crypto: 'readonly', TextDecoder: 'readonly' },
    },
    rules: {
      curly: 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'react/react-in-jsx-scope': 'off',
    },
  },
  {
    files: ['.ci/**', '__tests__/**', 'dev/**', 'relay/**'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['dev/preview/**', '__tests__/browser/**'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ['__tests__/**/*.test.js'],
    rules: { 'jest/expect-expect': 'error' },
  },
  ...walls,
];
