const fs = require('node:fs');
const path = require('node:path');
const { mergeConfig } = require('@react-native/metro-config');

const phoneConfig = require('../metro.config');

const FONT_DIRECTORY = path.join(__dirname, '../src/assets/fonts');

function resolveRequest(context, moduleName, platform) {
  const browserModuleName = moduleName === 'react-native' ? 'react-native-web' : moduleName;
  return context.resolveRequest(
    { ...context, preferNativePlatform: false },
    browserModuleName,
    platform,
  );
}

function servePreviewPage(metroMiddleware) {
  return (request, response, next) => {
    const { pathname } = new URL(request.url, 'http://localhost');
    const fontName = fs.readdirSync(FONT_DIRECTORY).find(name => pathname === `/fonts/${name}`);
    if (pathname === '/') {
      response.setHeader('Content-Type', 'text/html; charset=utf-8');
      fs.createReadStream(path.join(__dirname, 'preview/index.html')).pipe(response);
    } else if (fontName) {
      fs.createReadStream(path.join(FONT_DIRECTORY, fontName)).pipe(response);
    } else {
      metroMiddleware(request, response, next);
    }
  };
}

// The browser preview: the phone's Babel pipeline, with React Native's browser renderer.
module.exports = mergeConfig(phoneConfig, {
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
    resolveRequest,
  },
  transformer: { assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry' },
  serializer: { getModulesRunBeforeMainModule: () => [] },
  server: { enhanceMiddleware: servePreviewPage },
});
