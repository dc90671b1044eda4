import { action, observable } from "mobx";
import { observer } from "mobx-react";
import { useEffect, useState, type ComponentType } from "react";
import type * as SignedIn from "../../signedIn";

type Screens = Omit<typeof SignedIn, "findHandles">;

const fetched = observable.box<Screens | undefined>(undefined, { deep: false });

/** After a failure, the next call tries again. */
function fetchScreens(): Promise<void> {
  return import("../../signedIn").then(
    action((screens) => fetched.set(screens)),
  );
}

/** A failure is left for the route that needs them to meet. */
export function prefetchSignedInScreens(): Promise<void> {
  return fetchScreens().catch(() => undefined);
}

/**
 * For an observer. Their navigator must wait for this, since the router drops
 * from the address whatever it cannot draw yet.
 */
export function useHasFetchedScreens(isSignedIn: boolean): boolean {
  const [error, setError] = useState<Error>();
  useEffect(() => {
    if (isSignedIn) fetchScreens().catch(setError);
  }, [isSignedIn]);
  if (error) throw error;
  return !!fetched.get();
}

/** Does not suspend, since React then holds the screen back for up to 300 ms. */
export function signedInRoute(name: keyof Screens): ComponentType {
  return observer(function SignedInRoute() {
    const Screen = fetched.get()?.[name];
    return Screen && <Screen />;
  });
}
