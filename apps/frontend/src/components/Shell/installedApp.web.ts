import { useEffect, useState } from "react";
import { useServerEvent } from "../../hooks/useApi";

// Browsers offer these to secure pages only, and Firefox has no badges.
const { serviceWorker: workers } = navigator as Partial<Navigator>;
const hasBadges = "setAppBadge" in navigator;

/** Loads the page again, as the newest version that has been downloaded. */
export async function restartApp(): Promise<void> {
  const next = (await workers?.getRegistration())?.waiting;
  if (!next) {
    location.reload();
    return;
  }
  next.addEventListener("statechange", () => location.reload(), { once: true });
  next.postMessage({ type: "SKIP_WAITING" });
}

/** Whether a newer version than the running one has been downloaded. */
export function useHasUpdate(): boolean {
  const [hasUpdate, setHasUpdate] = useState(false);
  useEffect(() => {
    const listening = new AbortController();
    const { signal } = listening;
    void workers?.ready.then((registration) => {
      const look = () => {
        if (registration.waiting) setHasUpdate(true);
        registration.installing?.addEventListener("statechange", look, {
          signal,
        });
      };
      registration.addEventListener("updatefound", look, { signal });
      look();
    });
    return () => listening.abort();
  }, []);

  // A host restarts to update, so reconnecting is the moment to ask.
  // If it is out of reach again already, the next reconnection asks anew.
  useServerEvent("ready", () =>
    Promise.allSettled([
      workers?.ready.then((registration) => registration.update()),
    ]),
  );
  return hasUpdate;
}

/** Puts a count on the installed app's icon. */
export function useIconBadge(count: number): void {
  useEffect(() => {
    if (!hasBadges || count === 0) return;
    // A browser may refuse, and the window's title has the count too.
    void Promise.allSettled([navigator.setAppBadge(count)]);
    return () => void Promise.allSettled([navigator.clearAppBadge()]);
  }, [count]);
}
