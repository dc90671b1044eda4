// Packages that ship only as ES modules or TypeScript, by the start of their names.
const UNCOMPILED = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "standard-navigation",
  "@expensify",
  "@formatjs",
  "@legendapp",
  "@notifee",
  "@shopify",
  "@shikijs",
  "shiki",
  "color",
  "mobx",
  "phosphor-react-native",
  "uuid",
];

function project(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  const [babel, options] = transform["\\.[jt]sx?$"];
  // Jest cannot run import(), which lazy screens and languages use.
  const plugins = ["@babel/plugin-transform-dynamic-import"];
  const compile = [babel, { ...options, plugins }];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["**/*.phone.test.{ts,tsx}"],
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/test/phone/setup.js"],
    transform: { "\\.[jt]sx?$": compile, "\\.mjs$": compile },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNCOMPILED.join("|")})`,
      "/node_modules/(react-native-worklets/plugin|@react-native/babel-preset)/",
    ],
  };
}

module.exports = {
  projects: [project("ios"), project("android")],
  // The first test in a file also pays for compiling what it draws.
  testTimeout: 600_000,
};
