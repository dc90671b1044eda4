const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
// The PC app's QR reader ships as an asset.
config.resolver.assetExts.push("wasm");

module.exports = config;
