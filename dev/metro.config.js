const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The preview's typeface ships only in this format.
config.resolver.assetExts.push('woff2');

module.exports = config;
