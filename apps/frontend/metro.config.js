const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
// The PC app's QR reader ships as an asset.
config.resolver.assetExts.push("wasm");
// In the PC app a module runs when it is first used, not when it is imported.
config.transformer.getTransformOptions = async (_entries, { platform }) => ({
  transform: {
    experimentalImportSupport: true,
    inlineRequires: platform === "web",
  },
});

module.exports = config;
