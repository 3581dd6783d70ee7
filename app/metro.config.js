const { join } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders.push(join(__dirname, '../core'));
config.resolver.assetExts.push('txt', 'wasm');

module.exports = config;
