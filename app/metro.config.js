const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const inWorkspace = folder => path.join(__dirname, '..', folder);

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: [inWorkspace('node_modules'), inWorkspace('rules')],
});
