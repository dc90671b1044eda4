import { expect } from "@playwright/test";
import { test } from "./prebuild";

test("Android lets WebRTC use a USB tether, before React Native starts", async ({
  generated,
}) => {
  const application = await generated(
    "android/app/src/main/java/app/bandstand/MainApplication.kt",
  );
  expect(application).toMatch(
    /super\.onCreate\(\).*IsAdapterAvailable\/Disabled\/.*supportNetworkCallback\(\) = false.*loadReactNative\(this\)/s,
  );
});
