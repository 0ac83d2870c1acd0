const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.join(__dirname, '..')];
config.transformer.getTransformOptions = require('../metro.config').transformer.getTransformOptions;
// In a browser, expo-sqlite is SQLite compiled to WebAssembly.
config.resolver.assetExts.push('wasm');

module.exports = config;
