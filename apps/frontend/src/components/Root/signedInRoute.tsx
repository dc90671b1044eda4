import { action, observable } from "mobx";
import { observer } from "mobx-react";
import { useEffect, type ComponentType } from "react";
import type * as SignedIn from "../../signedIn";

type Screens = Omit<typeof SignedIn, "findHandles">;

const fetched = observable.box<{ screens?: Screens; error?: Error }>(
  {},
  { deep: false },
);

export function fetchSignedInScreens(): void {
  if (fetched.get().screens) return;
  import("../../signedIn").then(
    action((screens) => fetched.set({ screens })),
    action((error: Error) => fetched.set({ error })),
  );
}

/** Does not suspend, since React then holds the screen back for up to 300 ms. */
export function signedInRoute(name: keyof Screens): ComponentType {
  return observer(function SignedInRoute() {
    const { screens, error } = fetched.get();
    useEffect(fetchSignedInScreens, []);
    if (error) throw error;
    const Screen = screens?.[name];
    return Screen && <Screen />;
  });
}
