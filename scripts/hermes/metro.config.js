const { resolve } = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// React Native's initialization module needs the native runtime, which the command-line VM lacks.
module.exports = mergeConfig(getDefaultConfig(resolve(__dirname, '../..')), {
  serializer: { getModulesRunBeforeMainModule: () => [] },
});
