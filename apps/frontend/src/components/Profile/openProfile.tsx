import type { ReactNode } from "react";
import { t } from "../../i18n";
import { openSheet, type Anchor, type Sheet } from "../../ui";
import { ProfilePage } from "./ProfilePage";

const WIDTH_PT = 380;

interface Options {
  /** Shows them as they appear in this server. */
  serverId?: string;
  anchor?: Anchor;
  /** Drawn at the end, such as what a moderator may do. */
  extra?: (sheet: Sheet) => ReactNode;
}

export function openProfile(
  userId: string,
  { serverId, anchor, extra }: Options = {},
): void {
  openSheet({
    label: t("friends:profile.label"),
    anchor,
    width: WIDTH_PT,
    banner: true,
    padded: false,
    content: (sheet) => (
      <ProfilePage userId={userId} serverId={serverId} sheet={sheet}>
        {extra?.(sheet)}
      </ProfilePage>
    ),
  });
}
