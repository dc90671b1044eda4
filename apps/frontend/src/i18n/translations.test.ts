import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { ERRORS } from "@bandstand/protocol";
import { describe, expect, test } from "vitest";
import { expo } from "../../app.json";
import { ENGLISH, LANGUAGES } from "./languages";
import { en } from "./locales/en";

const APP = join(import.meta.dirname, "../..");
const PLURAL_FORM = /_(zero|one|two|few|many|other)$/;
/** Shorter phrases, such as names, are often rightly the same as the English. */
const SENTENCE = /\b[a-z]+ [a-z]+ [a-z]+\b/;

const read = (...path) => readFileSync(join(APP, ...path), "utf8");

function flatten(tree, prefix = "") {
  return Object.entries(tree).flatMap(([name, value]) =>
    typeof value === "string"
      ? [[prefix + name, value]]
      : flatten(value, `${prefix}${name}.`),
  );
}

/** The app's words, with those of mail, notifications and the system's prompts. */
function everythingIn(code, app) {
  return new Map(
    flatten({
      ...app,
      host: JSON.parse(read(`../backend/assets/words/${code}.json`)),
      prompts: JSON.parse(read(expo.locales[code])),
    }),
  );
}

const english = everythingIn(ENGLISH.code, {
  ...en,
  errors: Object.fromEntries(
    Object.entries(ERRORS).map(([code, { message }]) => [code, message]),
  ),
});

/** A plural form may spell its number out, as Arabic does for two. */
function blanksIn(key, text) {
  const maySpellOut = PLURAL_FORM.test(key) && !key.endsWith("_other");
  const blanks = new Set(text.match(/{{.+?}}/g));
  return [...blanks]
    .filter((blank) => !(maySpellOut && blank.startsWith("{{count")))
    .sort()
    .join();
}

describe.each(LANGUAGES.filter(({ load }) => load))(
  "$code",
  async ({ code, load }) => {
    const translated = everythingIn(code, (await load()).words);
    const keysWhere = (isWrong) =>
      [...translated]
        .filter(([key, text]) =>
          isWrong(
            key,
            text,
            english.get(key) ??
              english.get(key.replace(PLURAL_FORM, "_other")) ??
              "",
          ),
        )
        .map(([key]) => key);

    test("has every key in each of its plural forms, and no other", () => {
      const forms = new Intl.PluralRules(code).resolvedOptions()
        .pluralCategories;
      const needed = new Set(
        [...english.keys()]
          .filter((key) => !key.endsWith("_one"))
          .flatMap((key) =>
            key.endsWith("_other")
              ? forms.map((form) => key.replace(/other$/, form))
              : key,
          ),
      );
      expect([...needed].filter((key) => !translated.get(key))).toEqual([]);
      expect(keysWhere((key) => !needed.has(key))).toEqual([]);
    });

    test("keeps every placeholder", () => {
      expect(
        keysWhere(
          (key, text, source) => blanksIn(key, text) !== blanksIn(key, source),
        ),
      ).toEqual([]);
    });

    test("leaves no sentence in English", () => {
      expect(
        keysWhere(
          (_key, text, source) => text === source && SENTENCE.test(text),
        ),
      ).toEqual([]);
    });
  },
);

test("the app uses every English key", () => {
  const source = readdirSync(join(APP, "src"), { recursive: true })
    .filter((name) => /(?<!\.test)\.tsx?$/.test(name))
    .map((name) => read("src", name))
    .join();
  const named = new Set(
    [...source.matchAll(/"(?:\w+:)?([\w.]+)"/g)].map(([, key]) => key),
  );
  // In a key such as `role.${name}.hint`, any name counts.
  const built = [...source.matchAll(/`(?:\w+:)?((?:[\w.]|\$\{[^}]+\})+)`/g)]
    .map(([, key]) => key.split(/\$\{[^}]+\}/))
    .filter((parts) => /\w\.|\.\w/.test(parts.join(" ")))
    .map(
      (parts) =>
        new RegExp(
          `^${parts.map((part) => part.replaceAll(".", "\\.")).join(".+")}$`,
        ),
    );

  const unused = Object.entries(en).flatMap(([namespace, words]) =>
    flatten(words)
      .map(([key]) => key.replace(PLURAL_FORM, ""))
      .filter(
        (key) => !named.has(key) && !built.some((pattern) => pattern.test(key)),
      )
      .map((key) => `${namespace}:${key}`),
  );
  expect(unused).toEqual([]);
});
