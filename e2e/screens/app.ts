import { createRequire } from "node:module";

// The app's files are CommonJS to Node, so their names cannot be imported.
const require = createRequire(import.meta.url);
export const {
  PALETTES,
} = require("../../apps/frontend/src/ui/theme/palettes.ts");
export const {
  deriveColors,
} = require("../../apps/frontend/src/ui/theme/theme.ts");
export const { ROUTES } = require("../../apps/frontend/test/routes.ts");
