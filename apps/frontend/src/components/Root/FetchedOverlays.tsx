import { reaction } from "mobx";
import { useEffect } from "react";
import { countOverlays } from "../../ui";
import { prefetchSignedInScreens, signedInRoute } from "./signedInRoute";

const Overlays = signedInRoute("Overlays");

/** Sheets and toasts come with the signed-in screens, which are fetched while the first screen is read. */
export function FetchedOverlays() {
  useEffect(
    () =>
      reaction(countOverlays, () => void prefetchSignedInScreens(), {
        fireImmediately: true,
      }),
    [],
  );
  return <Overlays />;
}
