const { dependencies } = require('./package.json');

module.exports = {
  presets: [
    [
      'module:@react-native/babel-preset',
      // Without the version, Babel copies its newer helpers into every module.
      { enableBabelRuntime: dependencies['@babel/runtime'] },
    ],
  ],
  // The worklets plugin must run last.
  plugins: ['react-native-worklets/plugin'],
};
