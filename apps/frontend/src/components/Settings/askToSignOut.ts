import { t } from "../../i18n";
import type { Device } from "../../stores/Device";
import type { Profile } from "../../stores/Profile";
import { confirm } from "../../ui";
import { signOutWarning } from "../Keys/signOutWarning";

export async function askToSignOut(
  device: Device,
  profile: Profile,
): Promise<void> {
  const count = profile.outbox.items.length;
  const warnings = [
    signOutWarning(profile),
    count > 0 && t("shell:signOut.unsent", { count }),
    t("shell:signOut.warning"),
  ];
  const isSure = await confirm({
    title: t("shell:signOut.question", { name: profile.user.username }),
    message: warnings.filter(Boolean).join("\n\n"),
    confirmLabel: t("shell:signOut.title"),
    danger: true,
  });
  if (isSure) await device.signOut(profile);
}
