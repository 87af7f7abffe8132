// The phone's Metro configuration plus the `web` platform for the browser preview.

const fs = require('node:fs');
const { mergeConfig } = require('@react-native/metro-config');
const phoneConfig = require('../metro.config');

const STATIC_FILES = new Map([
  [
    '/preview',
    { filePath: require.resolve('./preview.html'), contentType: 'text/html' },
  ],
  [
    '/preview/inter.woff2',
    {
      filePath:
        require.resolve('@fontsource-variable/inter/files/inter-latin-wght-normal.woff2'),
      contentType: 'font/woff2',
    },
  ],
]);

function resolveRequest(context, moduleName, platform) {
  if (platform !== 'web') {
    return context.resolveRequest(context, moduleName, platform);
  }
  return context.resolveRequest(
    {
      ...context,
      preferNativePlatform: false,
      mainFields: ['browser', 'module', 'main'],
    },
    // The renderer is the only module that the preview maps.
    moduleName === 'react-native' ? 'react-native-web' : moduleName,
    platform
  );
}

function enhanceMiddleware(metroMiddleware) {
  console.log(
    `Browser preview: http://localhost:${phoneConfig.server.port}/preview`
  );
  return (request, response, next) => {
    const file = STATIC_FILES.get(request.url);
    if (!file) {
      return metroMiddleware(request, response, next);
    }
    response.setHeader('Content-Type', file.contentType);
    fs.createReadStream(file.filePath).pipe(response);
  };
}

module.exports = mergeConfig(phoneConfig, {
  resolver: { platforms: ['android', 'ios', 'web'], resolveRequest },
  server: { enhanceMiddleware },
});
