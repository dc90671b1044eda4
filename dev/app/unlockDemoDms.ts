import type { Device } from "@bandstand/frontend";
import { reaction } from "mobx";
import { DEMO_RECOVERY_KEY } from "../host/src/demo/recovery-key";

/** Enters the demo's recovery key after a test login, so that its direct messages open. */
export function unlockDemoDms(device: Device): void {
  reaction(
    () => {
      const { active } = device;
      const isDemo = active?.account?.email?.endsWith("@demo.test");
      return isDemo && active?.keys.status === "unlinked" ? active : undefined;
    },
    (profile) =>
      profile?.lifetime.inBackground(profile.keys.recover(DEMO_RECOVERY_KEY)),
  );
}
