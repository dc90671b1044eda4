import type { Invite } from "@bandstand/protocol";
import { formatRelative, t } from "../../i18n";

/** "Expires in 7 days · 2 of 10 uses" */
export function describeTerms({ expiresAt, uses, maxUses }: Invite): string {
  const life = expiresAt
    ? t("shell:invites.expires", { when: formatRelative(expiresAt) })
    : t("shell:invites.neverExpires");
  const use = maxUses
    ? t("shell:invites.usesLeft", { count: maxUses - uses })
    : t("shell:invites.uses", { count: uses });
  return `${life} · ${use}`;
}
