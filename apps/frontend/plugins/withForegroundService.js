const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

const SERVICE = "app.notifee.core.ForegroundService";
const TYPE = "android:foregroundServiceType";

const permissionFor = (type) =>
  `FOREGROUND_SERVICE_${type.replace(/[A-Z]/g, "_$&").toUpperCase()}`;

/** Adds types, such as "microphone", to the service behind src/platform/foregroundService.ts. */
module.exports = function withForegroundService(config, types) {
  const permitted = AndroidConfig.Permissions.withPermissions(
    config,
    [
      "FOREGROUND_SERVICE",
      "POST_NOTIFICATIONS",
      ...types.map(permissionFor),
    ].map((name) => `android.permission.${name}`),
  );
  return withAndroidManifest(permitted, (mod) => {
    const { Manifest } = AndroidConfig;
    Manifest.ensureToolsAvailable(mod.modResults);
    const application = Manifest.getMainApplicationOrThrow(mod.modResults);
    const services = application.service ?? [];
    const earlier = services.find(({ $ }) => $["android:name"] === SERVICE);
    const all = new Set([...(earlier?.$[TYPE].split("|") ?? []), ...types]);
    application.service = [
      ...services.filter((service) => service !== earlier),
      {
        $: {
          "android:name": SERVICE,
          "android:exported": "false",
          [TYPE]: [...all].join("|"),
          "tools:replace": TYPE,
        },
      },
    ];
    return mod;
  });
};
