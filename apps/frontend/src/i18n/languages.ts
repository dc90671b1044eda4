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
    "fr",
    "Français",
    () => import("./locales/fr.json"),
    () => import("dayjs/locale/fr"),
  ),
  translation(
    "de",
    "Deutsch",
    () => import("./locales/de.json"),
    () => import("dayjs/locale/de"),
  ),
  translation(
    "it",
    "Italiano",
    () => import("./locales/it.json"),
    () => import("dayjs/locale/it"),
  ),
  translation(
    "pt-BR",
    "Português (Brasil)",
    () => import("./locales/pt-BR.json"),
    () => import("dayjs/locale/pt-br"),
  ),
  translation(
    "pl",
    "Polski",
    () => import("./locales/pl.json"),
    () => import("dayjs/locale/pl"),
  ),
  translation(
    "ru",
    "Русский",
    () => import("./locales/ru.json"),
    () => import("dayjs/locale/ru"),
  ),
  translation(
    "tr",
    "Türkçe",
    () => import("./locales/tr.json"),
    () => import("dayjs/locale/tr"),
  ),
  translation(
    "id",
    "Bahasa Indonesia",
    () => import("./locales/id.json"),
    () => import("dayjs/locale/id"),
  ),
  translation(
    "ar",
    "العربية",
    () => import("./locales/ar.json"),
    () => import("dayjs/locale/ar"),
  ),
  translation(
    "hi",
    "हिन्दी",
    () => import("./locales/hi.json"),
    () => import("dayjs/locale/hi"),
  ),
  translation(
    "ja",
    "日本語",
    () => import("./locales/ja.json"),
    () => import("dayjs/locale/ja"),
  ),
  translation(
    "ko",
    "한국어",
    () => import("./locales/ko.json"),
    () => import("dayjs/locale/ko"),
  ),
  translation(
    "zh-Hans",
    "简体中文",
    () => import("./locales/zh-Hans.json"),
    () => import("dayjs/locale/zh-cn"),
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
