import { readdirSync, readFileSync } from "node:fs";
import { basename, join } from "node:path";
import english from "../assets/words/en.json" with { type: "json" };
import { ASSETS_DIR } from "./assets";

export type Words = typeof english;

const FOLDER = join(ASSETS_DIR, "words");

const LANGUAGES = new Map(
  readdirSync(FOLDER).map((name) => [
    basename(name, ".json"),
    JSON.parse(readFileSync(join(FOLDER, name), "utf8")) as Words,
  ]),
);

/** What mail and notifications say. Each language is one file in assets/words. */
export function wordsFor(locale: string): Words {
  const [language = ""] = locale.split("-");
  return LANGUAGES.get(locale) ?? LANGUAGES.get(language) ?? english;
}

/** Fills in each `{{name}}` in one pass, so that a value is never read as a blank. */
export function fill(sentence: string, values: Record<string, string>): string {
  return sentence.replace(
    /{{(\w+)}}/g,
    (_, name: string) => values[name] ?? "",
  );
}

/** "In 15 minutes". The host does not know anyone's time zone, so it names no time of day. */
export function fromNow(ms: number, locale: string): string {
  const [language = ""] = locale.split("-");
  const inWords = new Intl.RelativeTimeFormat(
    LANGUAGES.has(locale) || LANGUAGES.has(language) ? language : "en",
    { numeric: "auto" },
  );
  const minutes = Math.round(ms / 60_000);
  if (minutes <= 0) return inWords.format(0, "second");
  return minutes < 60
    ? inWords.format(minutes, "minute")
    : inWords.format(Math.round(minutes / 60), "hour");
}
