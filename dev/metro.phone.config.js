const { mergeConfig } = require('@react-native/metro-config');
const releaseConfig = require('../metro.config');

/** Tells the dev entry points which port the local API uses. */
function serveApiPort(next) {
  return (request, response, ...rest) =>
    request.url === '/api-port'
      ? response.end(process.env.API_PORT ?? '8000')
      : next(request, response, ...rest);
}

module.exports = mergeConfig(releaseConfig, {
  server: { enhanceMiddleware: serveApiPort },
});
