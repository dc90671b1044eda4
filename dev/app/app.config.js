const { expo } = require("../../apps/frontend/app.json");

// The native shell is built from the real app. This project only serves it a bundle.
module.exports = {
  name: expo.name,
  slug: expo.slug,
  scheme: expo.scheme,
  version: expo.version,
  web: { output: "single", favicon: "../../apps/frontend/assets/favicon.png" },
  plugins: [["expo-router", { sitemap: false }]],
};
