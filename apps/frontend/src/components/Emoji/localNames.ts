interface Named {
  hexcode: string;
  label: string;
  tags?: string[];
}

/** By an emoji's code. */
export type LocalNames = Map<string, Named>;

/** The data has no Arabic, Indonesian or Turkish. */
const LOADERS: Partial<Record<string, () => Promise<{ default: Named[] }>>> = {
  es: () => import("emojibase-data/es/compact.json"),
  fr: () => import("emojibase-data/fr/compact.json"),
  de: () => import("emojibase-data/de/compact.json"),
  it: () => import("emojibase-data/it/compact.json"),
  "pt-BR": () => import("emojibase-data/pt/compact.json"),
  pl: () => import("emojibase-data/pl/compact.json"),
  ru: () => import("emojibase-data/ru/compact.json"),
  hi: () => import("emojibase-data/hi/compact.json"),
  ja: () => import("emojibase-data/ja/compact.json"),
  ko: () => import("emojibase-data/ko/compact.json"),
  "zh-Hans": () => import("emojibase-data/zh/compact.json"),
};

/** What emoji are called in a language other than English. */
export async function loadLocalNames(language: string): Promise<LocalNames> {
  const loaded = await LOADERS[language]?.();
  return new Map(loaded?.default.map((named) => [named.hexcode, named]));
}
