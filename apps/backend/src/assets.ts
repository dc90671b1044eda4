import { fileURLToPath } from "node:url";

/** Files that ship with the backend. `src` and `dist` are equally far from them. */
export const ASSETS_DIR = fileURLToPath(new URL("../assets", import.meta.url));
