import { foldForSearch } from "@bandstand/protocol";

export interface Rankable {
  name: string;
  /** Where it is, such as its server. A query may add words from this. */
  context: string;
  /** Decides between equally good matches. */
  urgency: number;
}

/** Sigils, dashes and other punctuation count as spaces. */
function simplify(text: string): string {
  return foldForSearch(text)
    .replace(/[\s\p{P}]+/gu, " ")
    .trim();
}

function holdsInOrder(text: string, letters: string): boolean {
  let from = 0;
  for (const letter of letters) {
    from = text.indexOf(letter, from) + 1;
    if (from === 0) return false;
  }
  return true;
}

/** Ways to match, best first. */
const MATCHES: ((query: string, name: string, context: string) => boolean)[] = [
  (query, name) => name === query,
  (query, name) => name.startsWith(query),
  (query, name) => name.includes(` ${query}`),
  (query, name) => name.includes(query),
  (query, name, context) => {
    const words = query.split(" ");
    const rest = words.filter((word) => !name.includes(word));
    return (
      rest.length < words.length && rest.every((word) => context.includes(word))
    );
  },
  (query, name) => holdsInOrder(name, query),
];

/** Prepares the items once, and gives a function from a query to its matches, best first. */
export function rankerOf<T extends Rankable>(
  items: T[],
): (typed: string) => T[] {
  const prepared = items.map((item) => ({
    item,
    name: simplify(item.name),
    context: simplify(item.context),
  }));
  return (typed) => {
    const query = simplify(typed);
    return prepared
      .map(({ item, name, context }) => ({
        item,
        rank: query
          ? MATCHES.findIndex((matches) => matches(query, name, context))
          : 0,
      }))
      .filter(({ rank }) => rank >= 0)
      .sort((a, b) => a.rank - b.rank || b.item.urgency - a.item.urgency)
      .map(({ item }) => item);
  };
}
