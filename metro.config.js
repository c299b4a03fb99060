const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {bundleVariables} = require('./buildSettings');

const inlined = bundleVariables();
Object.assign(process.env, inlined);

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Or else a changed setting would leave the old one in Metro's cache.
  cacheVersion: JSON.stringify(inlined),
});
