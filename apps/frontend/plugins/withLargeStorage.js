const { AndroidConfig } = require("expo/config-plugins");

/** Android caps AsyncStorage at 6 MB, which five profiles' offline caches would outgrow. */
module.exports =
  AndroidConfig.BuildProperties.createBuildGradlePropsConfigPlugin(
    [{ propName: "AsyncStorage_db_size_in_MB", propValueGetter: () => "512" }],
    "withLargeStorage",
  );
