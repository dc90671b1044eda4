import type { Cancel } from "@bandstand/client";
import { compareShallow, reaction } from "mobx";

/** Runs `start` for each value that `read` gives, and cancels that when the value changes or goes. */
export function whileSet<T>(
  read: () => T | false | undefined,
  start: (value: T) => Cancel,
): Cancel {
  let cancel: Cancel | undefined;
  const stop = reaction(
    read,
    (value) => {
      cancel?.();
      cancel = value ? start(value) : undefined;
    },
    { fireImmediately: true, equals: compareShallow },
  );
  return () => {
    stop();
    cancel?.();
  };
}
