import type { User } from "@bandstand/protocol";
import { setStringAsync } from "expo-clipboard";
import { CopyIcon } from "phosphor-react-native/src/icons/Copy";
import { ProhibitIcon } from "phosphor-react-native/src/icons/Prohibit";
import { UserMinusIcon } from "phosphor-react-native/src/icons/UserMinus";
import { t } from "../../i18n";
import { paths } from "../../paths";
import type { Profile } from "../../stores/Profile";
import { confirm, openMenu, toast, type Anchor } from "../../ui";
import { goTo } from "../Shell/goTo";

export async function goToDmWith(
  { dms }: Profile,
  userId: string,
): Promise<void> {
  goTo(paths.dm(await dms.start([userId])));
}

/** What one rarely does about a person: remove, block and unblock. */
export function openPersonMenu(
  { friends }: Profile,
  user: User,
  anchor?: Anchor,
): void {
  const { id, displayName: name } = user;
  const state = friends.stateWith(id);

  const asking = (action: "remove" | "block", act: () => Promise<void>) => {
    const label = t(`friends:actions.${action}`);
    const question = {
      title: t(`friends:${action}.question`, { name }),
      message: t(`friends:${action}.warning`),
      confirmLabel: label,
      danger: true,
    };
    return {
      label,
      danger: true,
      onPress: async () => (await confirm(question)) && act(),
    };
  };

  openMenu({
    anchor,
    title: name,
    groups: [
      [
        {
          label: t("friends:actions.copyUsername"),
          icon: CopyIcon,
          onPress: async () => {
            await setStringAsync(user.username);
            toast.success(t("copied"));
          },
        },
      ],
      [
        state === "accepted" && {
          icon: UserMinusIcon,
          ...asking("remove", () => friends.remove(id)),
        },
        state === "blocked"
          ? {
              icon: ProhibitIcon,
              label: t("friends:actions.unblock"),
              onPress: () => friends.setBlocked(id, false),
            }
          : {
              icon: ProhibitIcon,
              ...asking("block", () => friends.setBlocked(id, true)),
            },
      ],
    ],
  });
}
