// Stand-ins for native modules: each library's own, where it has one.
import { jest } from "@jest/globals";

jest.mock("react-native-worklets", () =>
  require("react-native-worklets/src/mock"),
);
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: jest.requireActual("react-native").View,
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock("expo-audio", () => ({
  RecordingPresets: { HIGH_QUALITY: {} },
  setAudioModeAsync: jest.fn(),
}));
jest.mock("expo-font", () => ({
  ...jest.requireActual("expo-font"),
  useFonts: () => [true, null],
}));

require("react-native-reanimated").setUpTests();
// The router's test library asks for this older stand-in, which has no CSS animations.
jest.mock("react-native-reanimated/mock", () =>
  jest.requireActual("react-native-reanimated"),
);
