const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {readSettings} = require('./buildSettings');

const {serverUrl, mapsKeys} = readSettings();

// Babel writes these into index.js, so a change must also empty Metro's cache.
const inlined = {
  VEREDA_SERVER_URL: serverUrl,
  VEREDA_MAP_PLATFORMS: Object.keys(mapsKeys)
    .filter(platform => mapsKeys[platform])
    .join(),
};
Object.assign(process.env, inlined);

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  cacheVersion: JSON.stringify(inlined),
});
