const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.join(__dirname, '..')];
config.transformer.getTransformOptions = require('../metro.config').transformer.getTransformOptions;
// Pictures from a browser test would otherwise refresh the preview in the middle of it.
config.resolver.blockList = [config.resolver.blockList, /test-results/].flat();
// In a browser, expo-sqlite is SQLite compiled to WebAssembly.
config.resolver.assetExts.push('wasm');

module.exports = config;
