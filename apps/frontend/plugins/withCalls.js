const {
  AndroidConfig,
  CodeGenerator,
  withInfoPlist,
  withMainApplication,
  withPlugins,
} = require("expo/config-plugins");
const withForegroundService = require("./withForegroundService");

const APP_GROUPS = "com.apple.security.application-groups";

/** Android 14 refuses a screen capture unless react-native-webrtc runs its own service for it. */
function withMediaProjection(config) {
  return withMainApplication(config, (mod) => {
    // Throws if a new template has lost the anchor.
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc:
        "    com.oney.WebRTCModule.WebRTCModuleOptions.getInstance().enableMediaProjectionService = true",
      tag: "media-projection",
      anchor: /super\.onCreate\(\)/,
      offset: 1,
      comment: "    //",
    }).contents;
    return mod;
  });
}

/** The app and targets/broadcast meet in an App Group, which both name after the app. */
function withBroadcast(config) {
  const { bundleIdentifier, entitlements = {} } = config.ios;
  const group = `group.${bundleIdentifier}`;
  const groups = new Set([group, ...(entitlements[APP_GROUPS] ?? [])]);
  config.ios.entitlements = { ...entitlements, [APP_GROUPS]: [...groups] };
  return withInfoPlist(config, (mod) => {
    const modes = ["audio", ...(mod.modResults.UIBackgroundModes ?? [])];
    mod.modResults.UIBackgroundModes = [...new Set(modes)];
    mod.modResults.RTCAppGroupIdentifier = group;
    mod.modResults.RTCScreenSharingExtension = `${bundleIdentifier}.broadcast`;
    return mod;
  });
}

/** Lets a call go on off screen, and share the screen. */
module.exports = (config) =>
  withPlugins(config, [
    [withForegroundService, ["microphone", "mediaPlayback"]],
    [
      AndroidConfig.Permissions.withPermissions,
      ["android.permission.FOREGROUND_SERVICE_MEDIA_PROJECTION"],
    ],
    withMediaProjection,
    withBroadcast,
  ]);
