import type { DmConversation } from "@bandstand/protocol";
import { t } from "../../i18n";
import type { Profile } from "../../stores/Profile";

export function titleOf({ dms }: Profile, dm: DmConversation): string {
  const names = dms.othersIn(dm).map(({ name }) => name);
  return (
    dms.nameOf(dm) ||
    names.join(t("dms:nameSeparator")) ||
    t(dm.isGroup ? "dms:onlyYou" : "dms:deletedAccount")
  );
}

/** A group's size, or the other person's status. */
export function subtitleOf(
  profile: Profile,
  dm: DmConversation,
): string | undefined {
  if (dm.isGroup) return t("dms:members", { count: dm.memberIds.length });
  const [other] = profile.dms.othersIn(dm);
  if (!other) return undefined;
  const status = profile.presence.of(other.user.id);
  return status ? t(`presence.${status}`) : `@${other.user.username}`;
}
