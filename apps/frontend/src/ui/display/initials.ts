/** Park paintwork. Each holds white initials to WCAG AA in every theme. */
export const IDENTITY_COLORS = [
  "#B0452F",
  "#96600F",
  "#5C7322",
  "#1F7A55",
  "#14747F",
  "#2C69A8",
  "#6558B0",
  "#96459A",
  "#B03A66",
  "#5E6B78",
] as const;

/** The same id always gets the same colour. */
export function identityColor(id: string): string {
  let hash = 0;
  for (const character of id)
    hash = (hash * 31 + character.charCodeAt(0)) >>> 0;
  return IDENTITY_COLORS[hash % IDENTITY_COLORS.length] ?? IDENTITY_COLORS[0];
}

const WORD_START = /^[\p{L}\p{N}\p{Extended_Pictographic}]/u;

/** Skips asides such as "(demo)" and "&", unless the name has nothing else. */
export function initialsOf(name: string, count: number): string {
  const parts = name.trim().split(/\s+/);
  const words = parts.filter((part) => WORD_START.test(part));
  return (words.length > 0 ? words : parts)
    .slice(0, count)
    .map(([first = ""]) => first.toUpperCase())
    .join("");
}
