import { useCallback, useSyncExternalStore } from "react";
import { usePolled } from "../../hooks/usePolled";

const TICK_MS = 500;
const DATE_CHECK_MS = 30_000;

/** Draws again only when `read` gives something new, and rests once the moment has passed. */
function useUntil<T>(moment: number, read: (leftMs: number) => T): T {
  const subscribe = useCallback(
    (check: () => void) => {
      const timer = setInterval(() => {
        if (Date.now() >= moment) clearInterval(timer);
        check();
      }, TICK_MS);
      return () => clearInterval(timer);
    },
    [moment],
  );
  return useSyncExternalStore(subscribe, () =>
    read(Math.max(0, moment - Date.now())),
  );
}

export function useIsBefore(moment: number): boolean {
  return useUntil(moment, (leftMs) => leftMs > 0);
}

export function useSecondsUntil(moment: number): number {
  return useUntil(moment, (leftMs) => Math.ceil(leftMs / 1000));
}

export function useToday(): string {
  return usePolled(() => new Date().toDateString(), DATE_CHECK_MS);
}
