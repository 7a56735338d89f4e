const ES_MODULE_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@exodus',
  '@likashefqet',
  '@reduxjs',
  '@shopify',
  'immer',
  'lucide-react-native',
  'p-limit',
  'react-redux',
  'uuid',
  'yocto-queue',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/common', '<rootDir>/dev', '<rootDir>/scripts'],
  testMatch: ['**/*.test.{ts,tsx}'],
  testTimeout: 60_000,
  resolver: 'react-native-reanimated/jest/resolver.js',
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`],
  setupFiles: [
    'react-native-gesture-handler/jestSetup.js',
    '@shopify/flash-list/jestSetup.js',
    '<rootDir>/dev/testing/setup.ts',
  ],
};
