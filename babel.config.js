const { version } = require('@babel/runtime/package.json');

module.exports = {
  // Without the version, Babel copies its newer helpers into every module.
  presets: [
    ['module:@react-native/babel-preset', { enableBabelRuntime: version }],
  ],
};
