import { lazy, Suspense, type ComponentType } from "react";
import type * as Screens from "./screens";

/** All that is drawn only in or around a call is one chunk, fetched when it is first needed. */
export const loadCallScreens = (): Promise<typeof Screens> =>
  import("./screens");

function later<Props extends object>(
  pick: (screens: typeof Screens) => ComponentType<Props>,
) {
  const Part = lazy(async () => ({ default: pick(await loadCallScreens()) }));
  return function Later(props: Props) {
    return (
      <Suspense>
        <Part {...props} />
      </Suspense>
    );
  };
}

export const CallCompanion = later((screens) => screens.CallCompanion);
export const CallStrip = later((screens) => screens.CallStrip);
export const DmCall = later((screens) => screens.DmCall);
export const Ringing = later((screens) => screens.Ringing);

/** The shell draws the skeleton for this one. */
export const VoiceView = lazy(async () => ({
  default: (await loadCallScreens()).VoiceView,
}));
