const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// expo-sqlite's web build loads SQLite as WebAssembly.
config.resolver.assetExts.push('wasm');
config.resolver.blockList = [
  ...[config.resolver.blockList].flat(),
  new RegExp(`^${__dirname.replace(/\W/g, '\\$&')}[\\\\/]\\.(cache|region|bench|diagnostics)`),
];
// The server's address is written into the code, so cached code must not outlive it.
config.cacheVersion = `${config.cacheVersion}:${process.env.EXPO_PUBLIC_SERVER_URL ?? ''}`;

module.exports = require('./plugins/requireHttpsServer')(config);
