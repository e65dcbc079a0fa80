const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '..')];
// expo-sqlite loads a wasm module in the browser preview.
config.resolver.assetExts.push('ogg', 'flac', 'wasm');
config.resolver.blockList.push(/(^|[\\/])\.venv([\\/]|$)/);

module.exports = withNativeWind(config, {
  input: '../src/global.css',
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
