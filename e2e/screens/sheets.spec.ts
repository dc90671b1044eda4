import { existsSync, readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { expect, test } from "@playwright/test";
import { REPOSITORY } from "../support/host";
import { SHEETS } from "./sheets";

const SOURCE = join(REPOSITORY, "apps/frontend/src");
const MENU_OR_QUESTION = /(?<![.\w]|function |async )(?:openMenu|confirm)\(/g;
const PAGE_CONTENT = /\bcontent(?:: \(.*\) =>(?! ReactNode)|\()/g;
const PAGE_OPENED = /\b(?:openSheet|sheet\.push)\(\{(?!\s*\.\.\.)/g;

function sheetsIn(code: string): number {
  const count = (pattern: RegExp) => code.match(pattern)?.length ?? 0;
  return (
    count(MENU_OR_QUESTION) + Math.max(count(PAGE_CONTENT), count(PAGE_OPENED))
  );
}

test(
  "the sweep has a way to every sheet, menu and question in the source",
  { tag: ["@check-12", "@pc-only"] },
  () => {
    const defined = readdirSync(SOURCE, { recursive: true })
      .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
      .map((file) => [
        file.replaceAll("\\", "/").replace(/^components\/|\.tsx?$/g, ""),
        sheetsIn(readFileSync(join(SOURCE, file), "utf8")),
      ])
      .filter(([, count]) => count > 0);
    const listed = Object.entries(SHEETS).map(([file, ways]) => [
      file,
      ways.length,
    ]);
    expect(Object.fromEntries(listed)).toEqual(Object.fromEntries(defined));
    for (const { native } of Object.values(SHEETS).flat())
      if (native) expect(existsSync(join(SOURCE, native)), native).toBe(true);
  },
);
