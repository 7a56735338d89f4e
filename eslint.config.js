const reactNativeConfig = require('@react-native/eslint-config/flat');
const i18next = require('eslint-plugin-i18next');

const TEST_FILES = ['**/__tests__/**', 'dev/testing/**', 'e2e/**'];

const DEV_IMPORTS = { group: ['**/dev/**'], message: 'Production code must not import from dev/.' };
const NATIVE_IMPORTS = {
  group: [
    '@d11/react-native-fast-image',
    '@react-native-async-storage/*',
    '@react-native-clipboard/*',
    '@react-native-community/datetimepicker',
    '@react-native-community/geolocation',
    '@react-native-community/netinfo',
    '@react-native-documents/*',
    '@sbaiahmed1/react-native-blur',
    ...['config', 'fs', 'image-picker', 'keychain', 'linear-gradient', 'localize', 'maps']
      .concat(['modal-datetime-picker', 'permissions', 'share', 'view-shot'])
      .map(name => `react-native-${name}`),
    '**/device/native/**',
  ],
  message: 'Only src/device/native may import a native-only library. Use DeviceAdapters.',
};
const SCREEN_IMPORTS = { group: ['**/screens/**'], message: 'Only navigation imports screens.' };
const UI_IMPORTS = {
  regex: '^(react|react-native|react-redux|react-i18next)$|/(components|hooks|navigation|i18n)/',
  message: 'This layer must not depend on the user interface.',
};
const STATE_IMPORTS = {
  regex: '^(\\.\\./)+(store|services|device)/',
  message: 'Domain code is pure: it must not depend on the store, services or device.',
};
const NON_COMMON_IMPORTS = { regex: '^[^.]|/src/', message: 'common/ has no dependencies.' };

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS, ...patterns] }] },
  };
}

module.exports = [
  { ignores: ['server', 'android', 'ios', 'build', 'test-results', '**/*.generated.*'] },
  ...reactNativeConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      curly: ['error', 'multi-line'],
      '@typescript-eslint/no-explicit-any': 'error',
      'react-native/no-inline-styles': 'error',
      'react-native/no-unused-styles': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['App.tsx', 'src/**/*.tsx'],
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: { 'i18next/no-literal-string': 'error', 'react-native/no-color-literals': 'error' },
  },
  {
    files: ['App.tsx', 'src/**', 'common/**'],
    ignores: TEST_FILES,
    rules: {
      // Hermes lacks these, and the type definitions of some libraries declare them anyway.
      'no-restricted-globals': ['error', 'TextDecoder', 'structuredClone', 'crypto', 'Buffer'],
    },
  },
  restrictImports(['App.tsx', 'src/**'], [NATIVE_IMPORTS]),
  restrictImports(['src/{components,hooks,i18n}/**'], [NATIVE_IMPORTS, SCREEN_IMPORTS]),
  restrictImports(['src/{store,services}/**'], [NATIVE_IMPORTS, SCREEN_IMPORTS, UI_IMPORTS]),
  restrictImports(['src/domain/**'], [NATIVE_IMPORTS, SCREEN_IMPORTS, UI_IMPORTS, STATE_IMPORTS]),
  restrictImports(['common/**'], [NON_COMMON_IMPORTS]),
  restrictImports(['index.js', 'src/device/native/**'], []),
];
