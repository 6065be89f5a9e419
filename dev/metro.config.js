const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.resolver.sourceExts.push('sql');
// The browser preview loads sql.js.
config.resolver.assetExts.push('wasm');

module.exports = config;
