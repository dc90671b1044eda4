import { readdirSync } from "node:fs";
import { join } from "node:path";

/** Every route file, without its groups and extension: "settings/[page]". */
export const ROUTES = readdirSync(join(__dirname, "../src/app"), {
  recursive: true,
})
  .filter((file) => /(?<!_layout)\.tsx$/.test(file))
  .map((file) => file.replaceAll("\\", "/").replace(/\(.+?\)\/|\.tsx$/g, ""))
  .sort();
