const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const escapeRegExp = require('lodash/escapeRegExp');

const NON_APP_DIRECTORIES = ['server', 'benchmarks', 'build', 'screenshots', 'test-results'];

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    blockList: NON_APP_DIRECTORIES.map(
      directory => new RegExp(`^${escapeRegExp(path.join(__dirname, directory, path.sep))}`),
    ),
  },
});
