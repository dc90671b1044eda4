import { useSyncExternalStore } from "react";

const setting = matchMedia("(prefers-reduced-motion: reduce)");

function watch(onChange: () => void): () => void {
  setting.addEventListener("change", onChange);
  return () => setting.removeEventListener("change", onChange);
}

export function useReducedMotion(): boolean {
  return useSyncExternalStore(watch, () => setting.matches);
}
