import { action, observable } from "mobx";
import { observer } from "mobx-react";
import { useEffect, type ComponentType } from "react";
import type * as SignedIn from "../../signedIn";

type Screens = Omit<typeof SignedIn, "findHandles">;

const fetched = observable.box<{ screens?: Screens; error?: Error }>(
  {},
  { deep: false },
);

let fetching: Promise<void> | undefined;

/** A failure is left for the routes to throw. */
export function fetchSignedInScreens(): Promise<void> {
  return (fetching ??= import("../../signedIn").then(
    action((screens) => fetched.set({ screens })),
    action((error: Error) => fetched.set({ error })),
  ));
}

/**
 * For an observer. Their navigator must wait for this, since the router drops
 * from the address whatever it cannot draw yet.
 */
export function useHasFetchedScreens(isSignedIn: boolean): boolean {
  useEffect(() => {
    if (isSignedIn) void fetchSignedInScreens();
  }, [isSignedIn]);
  const { screens, error } = fetched.get();
  return !!(screens ?? error);
}

/** Does not suspend, since React then holds the screen back for up to 300 ms. */
export function signedInRoute(name: keyof Screens): ComponentType {
  return observer(function SignedInRoute() {
    const { screens, error } = fetched.get();
    if (error) throw error;
    const Screen = screens?.[name];
    return Screen && <Screen />;
  });
}
