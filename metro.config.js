const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const serverPathPattern = path.join(__dirname, 'server', path.sep).replace(/\W/g, '\\$&');
const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  // Babel inlines this variable, so a cached module is valid only for the same value.
  cacheVersion: `apiUrl=${process.env.MUSAHI_API_URL}`,
  resolver: {
    blockList: [defaultConfig.resolver.blockList, new RegExp(`^${serverPathPattern}`)],
  },
});
