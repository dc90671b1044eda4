import { t } from "../../i18n";
import type { Profile } from "../../stores/Profile";

/** What to say first, when signing out takes the user's last keys. */
export function signOutWarning({ keys }: Profile): string | undefined {
  if (keys.status !== "linked" || keys.otherDeviceCount > 0) return undefined;
  return t(`keys:signOut.${keys.recoveryKeyMadeAt ? "withKey" : "withoutKey"}`);
}
