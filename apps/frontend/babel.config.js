module.exports = (api) => {
  // A phone needs each worklet's source as text too. A browser does not.
  const isWeb = api.caller((caller) => caller?.platform === "web");
  return {
    presets: [["babel-preset-expo", { worklets: false, reanimated: false }]],
    plugins: [
      [
        "react-native-worklets/plugin",
        { omitNativeOnlyData: isWeb, substituteWebPlatformChecks: isWeb },
      ],
    ],
  };
};
