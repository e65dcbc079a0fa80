const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

// This configuration bundles only the production entry, which embeds the API address.
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
if (process.env.NODE_ENV === 'production' && URL.parse(apiUrl)?.protocol !== 'https:') {
  throw new Error(`EXPO_PUBLIC_API_URL must be an https:// address, received "${apiUrl}".`);
}

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('ogg', 'flac');
config.resolver.blockList.push(/(^|[\\/])\.venv([\\/]|$)/);
// Metro's transform cache does not otherwise depend on inlined environment variables.
config.cacheVersion = apiUrl;

module.exports = withNativeWind(config, { input: './src/global.css', inlineRem: 16 });
