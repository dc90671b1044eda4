import type { Feeling } from "./feel";

export function feel(_feeling: Feeling): void {
  // A browser has only a coarse buzz, and gives its own feedback for a held finger.
}
