import { reaction } from "mobx";
import type { Profile } from "../Profile";

/** Like `ready`, but not before sign-up has ended: until then the host refuses everything here. */
export function onEachConnection(
  profile: Profile,
  work: () => Promise<void>,
): void {
  const { lifetime, link } = profile;
  lifetime.onEnd(
    reaction(
      () => link.state === "ready" && profile.hasFinishedSignUp,
      (isReady) => {
        if (isReady) lifetime.inBackground(work());
      },
    ),
  );
}
