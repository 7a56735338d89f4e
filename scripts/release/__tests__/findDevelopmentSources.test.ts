import { findDevelopmentSources } from '../findDevelopmentSources';

test.each([
  'dev/FakeBilling.ts',
  'server/src/config.ts',
  'src/store/__tests__/fixtures.ts',
  'node_modules/react-native-web/dist/index.js',
])('finds %s', sourcePath => {
  expect(findDevelopmentSources([sourcePath])).toEqual([sourcePath]);
});

test.each(['src/device/types.ts', 'node_modules/some-library/dev/warnings.js'])(
  'allows %s',
  sourcePath => {
    expect(findDevelopmentSources([sourcePath])).toEqual([]);
  },
);
