import type { ResourceLanguage } from "i18next";

export interface Language {
  /** A BCP 47 tag. */
  code: string;
  /** What its own speakers call it. */
  name: string;
  /** Its namespaces and dayjs locale. English is always there. */
  load?: () => Promise<{ words: ResourceLanguage; dates: ILocale }>;
}

export const ENGLISH: Language = { code: "en", name: "English" };

function translation(
  code: string,
  name: string,
  loadWords: () => Promise<{ default: ResourceLanguage }>,
  loadDates: () => Promise<{ default: ILocale }>,
): Language {
  async function load() {
    const [words, dates] = await Promise.all([loadWords(), loadDates()]);
    return { words: words.default, dates: dates.default };
  }
  return { code, name, load };
}

export const LANGUAGES: readonly Language[] = [
  ENGLISH,
  translation(
    "es",
    "Español",
    () => import("./locales/es.json"),
    () => import("dayjs/locale/es"),
  ),
  translation(
    "de",
    "Deutsch",
    () => import("./locales/de.json"),
    () => import("dayjs/locale/de"),
  ),
  translation(
    "ar",
    "العربية",
    () => import("./locales/ar.json"),
    () => import("dayjs/locale/ar"),
  ),
];

const withoutRegion = (tag: string): string | undefined =>
  tag.toLowerCase().split("-")[0];

/** The first of the wanted languages that we have, in any regional form. */
export function bestLanguage(wanted: readonly string[]): Language {
  const [best = ENGLISH] = wanted.flatMap((tag) =>
    LANGUAGES.filter(({ code }) => withoutRegion(code) === withoutRegion(tag)),
  );
  return best;
}
