import { observer } from "mobx-react";
import { CompassIcon } from "phosphor-react-native/src/icons/Compass";
import { LinkIcon } from "phosphor-react-native/src/icons/Link";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { useDeferredValue } from "react";
import { ScrollView } from "react-native";
import { useProfile } from "../../contexts/profile";
import { useTranslation } from "../../i18n";
import { paths } from "../../paths";
import type { JoinedServer } from "../../stores/servers/JoinedServer";
import {
  Column,
  Divider,
  Icon,
  Logo,
  openMenu,
  useTheme,
  type Anchor,
  type Glyph,
} from "../../ui";
import { openServerMenu } from "../Channels/serverMenu";
import { openJoin } from "../Invites/openJoin";
import { openCreateServer } from "../Servers/openCreateServer";
import { ServerIcon } from "../Servers/ServerIcon";
import { goTo } from "./goTo";
import { RAIL_ICON_PT, RailItem } from "./RailItem";
import { waitingFor } from "./waiting";

const RAIL_PT = 72;
/** As many as a tall screen shows. */
const DRAWN_FIRST = 16;
const TILE = { center: true, width: RAIL_ICON_PT, height: RAIL_ICON_PT };

const RailServer = observer(function RailServer({
  server,
  isSelected,
}: {
  server: JoinedServer;
  isSelected: boolean;
}) {
  const { t } = useTranslation("shell");
  const profile = useProfile();
  const { count, mentions } = profile.unreads.badgeFor(server.id);
  return (
    <RailItem
      name={server.info.name}
      isSelected={isSelected}
      isUnread={count + mentions > 0}
      count={mentions}
      countLabel={t("mentions", { count: mentions })}
      onPress={() => goTo(paths.server(server.id))}
      onMenu={(anchor) => openServerMenu(profile, server, anchor)}
    >
      <ServerIcon server={server} size={RAIL_ICON_PT} />
    </RailItem>
  );
});

function Disc({ icon }: { icon: Glyph }) {
  return (
    <Column {...TILE} radius="full" tint="neutral">
      <Icon glyph={icon} tone="brand" />
    </Column>
  );
}

export const Rail = observer(function Rail({
  serverId,
  isDiscover,
}: {
  serverId?: string;
  isDiscover: boolean;
}) {
  const { t } = useTranslation("shell");
  const { brand } = useTheme().intents;
  const profile = useProfile();
  const { direct } = waitingFor(profile);
  const drawn = useDeferredValue(Infinity, DRAWN_FIRST);
  const isHome = !serverId && !isDiscover;
  const offerWaysIn = (anchor: Anchor) =>
    openMenu({
      anchor,
      title: t("rail.add"),
      groups: [
        [
          {
            label: t("create.title"),
            icon: PlusIcon,
            onPress: openCreateServer,
          },
          { label: t("join.title"), icon: LinkIcon, onPress: openJoin },
        ],
      ],
    });

  return (
    <ScrollView
      role="navigation"
      aria-label={t("servers")}
      showsVerticalScrollIndicator={false}
      style={{ width: RAIL_PT }}
    >
      <Column gap={3} pt={1.5} pb={3}>
        <RailItem
          name={t("home.title")}
          isSelected={isHome}
          count={direct}
          countLabel={t("waiting", { count: direct })}
          onPress={() => goTo(paths.home)}
        >
          <Column {...TILE} radius="lg" fill={isHome ? brand.fill : brand.tint}>
            <Logo size={30} color={isHome ? brand.on : brand.fill} />
          </Column>
        </RailItem>
        <Column px={5}>
          <Divider />
        </Column>
        {profile.servers.all.slice(0, drawn).map((server) => (
          <RailServer
            key={server.id}
            server={server}
            isSelected={server.id === serverId}
          />
        ))}
        <RailItem name={t("rail.add")} isSelected={false} onPress={offerWaysIn}>
          <Disc icon={PlusIcon} />
        </RailItem>
        <RailItem
          name={t("areas.discover")}
          isSelected={isDiscover}
          onPress={() => goTo(paths.discover)}
        >
          <Disc icon={CompassIcon} />
        </RailItem>
      </Column>
    </ScrollView>
  );
});
