import { foldForSearch } from "@bandstand/protocol";

export interface Searchable {
  /** Its text, through `foldForSearch`. */
  folded: string;
  createdAt: string;
}

/**
 * What holds every word of the query, newest first. A word matches anywhere,
 * so scripts that are written without spaces need no splitting.
 */
export function findIn<T extends Searchable>(
  parts: readonly (readonly T[])[],
  query: string,
): T[] {
  const words = foldForSearch(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return [];
  const matches = ({ folded }: T) =>
    words.every((word) => folded.includes(word));
  return parts
    .flatMap((part) => part.filter(matches))
    .sort((a, b) => (a.createdAt < b.createdAt ? 1 : -1));
}
