/** @type {import("@bacons/apple-targets/app.plugin").ConfigFunction} */
module.exports = ({ name, ios }) => ({
  type: "broadcast-upload",
  name: "Broadcast",
  displayName: name,
  bundleIdentifier: ".broadcast",
  deploymentTarget: "16.4",
  entitlements: {
    "com.apple.security.application-groups": [`group.${ios.bundleIdentifier}`],
  },
});
