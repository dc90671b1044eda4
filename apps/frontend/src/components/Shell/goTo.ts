import { router } from "expo-router";

const listeners = new Set<(path: string) => void>();

/** Opens an address and brings its panel into view, even if it is already the current one. */
export function goTo(path: string): void {
  router.navigate(path);
  for (const listener of listeners) listener(path);
}

export function onGoTo(listener: (path: string) => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}
