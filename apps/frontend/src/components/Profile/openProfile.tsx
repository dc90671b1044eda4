import { t } from "../../i18n";
import { openSheet, type Anchor } from "../../ui";
import { ProfilePage } from "./ProfilePage";

const WIDTH_PT = 380;

interface Options {
  /** Shows them as they appear in this server. */
  serverId?: string;
  anchor?: Anchor;
}

export function openProfile(
  userId: string,
  { serverId, anchor }: Options = {},
): void {
  openSheet({
    label: t("friends:profile.label"),
    anchor,
    width: WIDTH_PT,
    banner: true,
    scroll: false,
    content: (sheet) => (
      <ProfilePage userId={userId} serverId={serverId} sheet={sheet} />
    ),
  });
}
