const fs = require('node:fs');
const { mergeConfig } = require('@react-native/metro-config');
const phoneConfig = require('./metro.phone.config');

const PAGE_PATH = require.resolve('./preview/index.html');

const WEB_MODULES = {
  'react-native': 'react-native-web',
  'react-native/Libraries/Image/AssetRegistry':
    'react-native-web/dist/modules/AssetRegistry',
};

function servePage(next) {
  return (request, response, ...rest) => {
    if (request.url.split('?')[0] !== '/') {
      return next(request, response, ...rest);
    }
    response.setHeader('Content-Type', 'text/html; charset=utf-8');
    response.end(fs.readFileSync(PAGE_PATH));
  };
}

module.exports = mergeConfig(phoneConfig, {
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
    resolveRequest: (context, name, platform) =>
      context.resolveRequest(
        { ...context, preferNativePlatform: false },
        WEB_MODULES[name] ?? name,
        platform,
      ),
  },
  server: {
    enhanceMiddleware: next =>
      servePage(phoneConfig.server.enhanceMiddleware(next)),
  },
});
