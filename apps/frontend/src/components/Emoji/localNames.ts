interface Named {
  label: string;
  tags?: string[];
}

/** Finds an emoji's names in one language. */
export type LocalNames = (emoji: string) => Named | undefined;

type Entry = [emoji: string, names: Named];
type Loading<T> = Promise<{ default: T }>;
interface Annotated {
  annotations: Record<string, { tts: string[]; default?: string[] }>;
}

async function emojibase(
  file: Loading<(Named & { unicode: string })[]>,
): Promise<Entry[]> {
  return (await file).default.map((named) => [named.unicode, named]);
}

/** Unicode's own data, for the languages that Emojibase lacks. Flags and families are in the derived file. */
async function cldr(
  ...files: [
    Loading<{ annotations: Annotated }>,
    Loading<{ annotationsDerived: Annotated }>,
  ]
): Promise<Entry[]> {
  const [plain, derived] = await Promise.all(files);
  return Object.entries({
    ...plain.default.annotations.annotations,
    ...derived.default.annotationsDerived.annotations,
  }).map(([emoji, { tts, default: tags }]) => [
    emoji,
    { label: tts.join(" "), tags },
  ]);
}

const LOADERS: Partial<Record<string, () => Promise<Entry[]>>> = {
  es: () => emojibase(import("emojibase-data/es/compact.json")),
  fr: () => emojibase(import("emojibase-data/fr/compact.json")),
  de: () => emojibase(import("emojibase-data/de/compact.json")),
  it: () => emojibase(import("emojibase-data/it/compact.json")),
  "pt-BR": () => emojibase(import("emojibase-data/pt/compact.json")),
  pl: () => emojibase(import("emojibase-data/pl/compact.json")),
  ru: () => emojibase(import("emojibase-data/ru/compact.json")),
  hi: () => emojibase(import("emojibase-data/hi/compact.json")),
  ja: () => emojibase(import("emojibase-data/ja/compact.json")),
  ko: () => emojibase(import("emojibase-data/ko/compact.json")),
  "zh-Hans": () => emojibase(import("emojibase-data/zh/compact.json")),
  ar: () =>
    cldr(
      import("cldr-annotations-full/annotations/ar/annotations.json"),
      import("cldr-annotations-derived-full/annotationsDerived/ar/annotations.json"),
    ),
  id: () =>
    cldr(
      import("cldr-annotations-full/annotations/id/annotations.json"),
      import("cldr-annotations-derived-full/annotationsDerived/id/annotations.json"),
    ),
  tr: () =>
    cldr(
      import("cldr-annotations-full/annotations/tr/annotations.json"),
      import("cldr-annotations-derived-full/annotationsDerived/tr/annotations.json"),
    ),
};

/** The sources differ in which emoji carry a variation selector. */
const bare = (emoji: string): string => emoji.replaceAll("\ufe0f", "");

/** What emoji are called in a language other than English. */
export async function loadLocalNames(language: string): Promise<LocalNames> {
  const entries = (await LOADERS[language]?.()) ?? [];
  const names = new Map(entries.map(([emoji, named]) => [bare(emoji), named]));
  return (emoji) => names.get(bare(emoji));
}
