import { resolveBuildConfig } from '../buildConfig';

const resolve = build =>
  resolveBuildConfig({ platform: 'android', isDebug: true, variables: {}, ...build });

test.each([
  ['android', 'http://10.0.2.2:3000'],
  ['ios', 'http://127.0.0.1:3000'],
])('points an unconfigured %s debug build at the dev server', (platform, expected) => {
  expect(resolve({ platform, variables: { API_BASE_URL: '' } }).apiBaseUrl).toBe(expected);
});

test('drops the trailing slash of the configured address', () => {
  const variables = { API_BASE_URL: 'https://api.example.com/' };
  expect(resolve({ isDebug: false, variables }).apiBaseUrl).toBe('https://api.example.com');
});

test.each(['http://api.example.com', undefined])(
  'refuses the address %s in a release build',
  API_BASE_URL => {
    expect(() => resolve({ isDebug: false, variables: { API_BASE_URL } })).toThrow(
      'API_BASE_URL must start with https://',
    );
  },
);

test.each([
  ['android', '', false],
  ['android', 'key', true],
  ['ios', '', true],
])('on %s with the map key %j, hasMapProvider is %s', (platform, GOOGLE_MAPS_API_KEY, expected) => {
  expect(resolve({ platform, variables: { GOOGLE_MAPS_API_KEY } }).hasMapProvider).toBe(expected);
});
