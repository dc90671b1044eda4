import { ChatsCircleIcon } from "phosphor-react-native/src/icons/ChatsCircle";
import { CompassIcon } from "phosphor-react-native/src/icons/Compass";
import { UsersThreeIcon } from "phosphor-react-native/src/icons/UsersThree";
import { t } from "../../i18n";
import { paths } from "../../paths";
import type { Profile } from "../../stores/Profile";
import type { Glyph } from "../../ui";
import { waitingFor } from "./waiting";

interface Destination {
  path: string;
  label: string;
  icon: Glyph;
  count?: number;
}

/** The dock's tabs. */
export function destinationsOf(
  profile: Profile,
  lastServerId: string | undefined,
): Destination[] {
  const { direct } = waitingFor(profile);
  const server = profile.servers.get(lastServerId) ?? profile.servers.all[0];
  return [
    {
      path: paths.home,
      label: t("shell:home.title"),
      icon: ChatsCircleIcon,
      count: direct,
    },
    server && {
      path: paths.server(server.id),
      label: t("shell:servers"),
      icon: UsersThreeIcon,
    },
    {
      path: paths.discover,
      label: t("shell:areas.discover"),
      icon: CompassIcon,
    },
  ].filter((destination) => destination !== undefined);
}

/** The window's title outside servers. A conversation's name stays out of the browser's history. */
export function titleOfArea(area: string): string {
  const titles: Record<string, string> = {
    discover: t("shell:areas.discover"),
    friends: t("shell:areas.friends"),
    work: t("work:feed.title"),
    calendar: t("planning:calendar.title"),
    dms: t("shell:areas.dms"),
  };
  return titles[area] ?? t("shell:home.title");
}
