const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// expo-sqlite's web build loads SQLite as WebAssembly.
config.resolver.assetExts.push('wasm');
config.resolver.blockList = [
  ...[config.resolver.blockList].flat(),
  new RegExp(`^${__dirname.replace(/\W/g, '\\$&')}[\\\\/]\\.(cache|region|bench|diagnostics)`),
];
// A module runs when it is first used, so a launch or a background fix pays only for what it needs.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});
// The server's address is written into the code, so cached code must not outlive it.
config.cacheVersion = `${config.cacheVersion}:${process.env.EXPO_PUBLIC_SERVER_URL ?? ''}`;

module.exports = require('./plugins/requireHttpsServer')(config);
