import { expect } from "@playwright/test";
import { test } from "./prebuild";

test("the Android project opens invites, keeps data out of backups and has room for the cache", async ({
  generated,
}) => {
  const manifest = await generated("android/app/src/main/AndroidManifest.xml");
  expect(manifest).toContain('android:scheme="bandstand"');
  expect(manifest).toContain('android:allowBackup="false"');
  expect(manifest).not.toContain('android:usesCleartextTraffic="true"');
  expect(await generated("android/gradle.properties")).toContain(
    "AsyncStorage_db_size_in_MB=512",
  );
});

test("the iOS project opens invites and explains each permission in Bandstand's words", async ({
  generated,
}) => {
  const plist = await generated("ios/Bandstand/Info.plist");
  expect(plist).toContain("<string>bandstand</string>");
  for (const ability of [
    "Camera",
    "Microphone",
    "PhotoLibrary",
    "PhotoLibraryAdd",
  ]) {
    expect(plist).toMatch(
      new RegExp(`NS${ability}UsageDescription</key>\\s*<string>Bandstand `),
    );
  }
});
