import { expect } from "@playwright/test";
import { test } from "./prebuild";

const GROUP = "group.app.bandstand";
const entry = (key: string, value: string) =>
  new RegExp(
    `<key>${key}</key>\\s*(?:<array>\\s*)?(?:<string>[^<]*</string>\\s*)*<string>${value}</string>`,
  );

test("on Android a call can keep the microphone off screen, and capture the screen", async ({
  generated,
}) => {
  const manifest = await generated("android/app/src/main/AndroidManifest.xml");
  for (const permission of [
    "CAMERA",
    "RECORD_AUDIO",
    "MODIFY_AUDIO_SETTINGS",
    "WAKE_LOCK",
    "POST_NOTIFICATIONS",
    "FOREGROUND_SERVICE",
    "FOREGROUND_SERVICE_MICROPHONE",
    "FOREGROUND_SERVICE_MEDIA_PLAYBACK",
    "FOREGROUND_SERVICE_MEDIA_PROJECTION",
  ]) {
    expect(manifest).toContain(
      `<uses-permission android:name="android.permission.${permission}"/>`,
    );
  }
  const [service] = manifest.match(
    /<service[^>]*notifee[^>]*ForegroundService[^>]*>/,
  );
  for (const type of ["microphone", "mediaPlayback"])
    expect(service).toMatch(new RegExp(`ServiceType="[^"]*${type}`));
  expect(
    await generated(
      "android/app/src/main/java/app/bandstand/MainApplication.kt",
    ),
  ).toMatch(/super\.onCreate\(\)[^}]*enableMediaProjectionService = true/);
});

test("on iOS a call can go on in the background, and the app embeds its broadcast extension", async ({
  generated,
}) => {
  const plist = await generated("ios/Bandstand/Info.plist");
  expect(plist).toMatch(entry("UIBackgroundModes", "audio"));
  expect(plist).toMatch(entry("RTCAppGroupIdentifier", GROUP));
  expect(plist).toMatch(
    entry("RTCScreenSharingExtension", "app.bandstand.broadcast"),
  );

  for (const path of [
    "ios/Bandstand/Bandstand.entitlements",
    "ios/.targets/Broadcast/generated.entitlements",
  ]) {
    expect(await generated(path)).toMatch(
      entry("com.apple.security.application-groups", GROUP),
    );
  }

  const project = await generated("ios/Bandstand.xcodeproj/project.pbxproj");
  expect(project).toMatch(
    /PRODUCT_BUNDLE_IDENTIFIER = "?app\.bandstand\.broadcast/,
  );
  expect(project).toMatch(/Broadcast\.appex in Embed/);
  expect(project).toContain("../targets/broadcast/Info.plist");
  const extension = await generated("targets/broadcast/Info.plist");
  expect(extension).toMatch(
    entry("RPBroadcastProcessMode", "RPBroadcastProcessModeSampleBuffer"),
  );
  const [, principal] = extension.match(/PRODUCT_MODULE_NAME\)\.(\w+)/);
  expect(await generated(`targets/broadcast/${principal}.swift`)).toContain(
    `class ${principal}: RPBroadcastSampleHandler`,
  );
});
