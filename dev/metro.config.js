const { getDefaultConfig } = require('expo/metro-config');
const { resolve } = require('node:path');

const config = getDefaultConfig(module.path);
config.watchFolders.push(resolve(module.path, '..'));
config.resolver.assetExts.push('wasm');

module.exports = config;
