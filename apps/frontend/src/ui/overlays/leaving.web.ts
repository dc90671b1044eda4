import { useEffect } from "react";

/** Takes the browser's Back button, where the browser lets a page do so. */
export function useBrowserBack(
  isTaken: boolean,
  onBack: (goOn: () => void) => void,
): void {
  useEffect(() => {
    // Safari has had the Navigation API only since 26.2.
    if (!isTaken || !("navigation" in window)) return;
    const take = (event: NavigateEvent) => {
      const isBack =
        event.navigationType === "traverse" &&
        event.destination.index < (navigation.currentEntry?.index ?? 0);
      if (!isBack || !event.userInitiated) return;
      event.preventDefault();
      onBack(() => history.back());
    };
    navigation.addEventListener("navigate", take);
    return () => navigation.removeEventListener("navigate", take);
  }, [isTaken, onBack]);
}

/** Has the browser ask before the page is reloaded or closed. */
export function useUnloadQuestion(isAsked: boolean): void {
  useEffect(() => {
    if (!isAsked) return;
    const ask = (event: Event) => event.preventDefault();
    addEventListener("beforeunload", ask);
    return () => removeEventListener("beforeunload", ask);
  }, [isAsked]);
}
