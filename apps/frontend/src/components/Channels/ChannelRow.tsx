import type { Channel } from "@bandstand/protocol";
import { observer } from "mobx-react";
import { BellSlashIcon } from "phosphor-react-native/src/icons/BellSlash";
import { DotsThreeIcon } from "phosphor-react-native/src/icons/DotsThree";
import { LockSimpleIcon } from "phosphor-react-native/src/icons/LockSimple";
import type { ComponentType } from "react";
import { useProfile } from "../../contexts/profile";
import { useTranslation } from "../../i18n";
import { paths } from "../../paths";
import type { JoinedServer } from "../../stores/servers/JoinedServer";
import { Column, Icon, IconButton, useIsWide, type Anchor } from "../../ui";
import { openLobby } from "../Calls/Lobby";
import { Occupants } from "../Calls/Occupants";
import { goTo } from "../Shell/goTo";
import { channelIcon } from "./channelIcons";
import { isPrivate } from "./privacy";
import { openChannelMenu } from "./menus";
import { SidebarRow } from "./SidebarRow";

interface Props {
  server: JoinedServer;
  channel: Channel;
}

/** What hangs under a type of channel, such as the people in a voice room. */
const BENEATH: Partial<Record<Channel["type"], ComponentType<Props>>> = {
  voice: Occupants,
};

export const ChannelRow = observer(function ChannelRow({
  server,
  channel,
  selected,
}: Props & { selected: boolean }) {
  const { t } = useTranslation("community");
  const profile = useProfile();
  const { unreads } = profile;
  const muted = unreads.attentionFor(server.id, channel.id) === "nothing";
  // A text channel's unread threads have rows of their own.
  const unread =
    channel.type === "text"
      ? unreads.badgeIn(channel.id)
      : unreads.badgeFor(channel.id);
  const Beneath = BENEATH[channel.type];
  const mark = { size: 14, tone: "muted" } as const;
  const showMenu = (anchor: Anchor) =>
    openChannelMenu(profile, server, channel, anchor);
  const wide = useIsWide();
  // For the keyboard, and for those who would not think to right-click.
  const hasButton = wide && selected;
  const open = () => {
    if (wide || channel.type !== "voice")
      goTo(paths.channel(server.id, channel.id));
    else openLobby(profile, { server, channel });
  };

  return (
    <>
      <Column justify="center">
        <SidebarRow
          name={channel.name}
          icon={channelIcon(channel)}
          unread={unread}
          muted={muted}
          selected={selected}
          pe={hasButton ? 10 : 2.5}
          onPress={open}
          onMenu={showMenu}
        >
          {isPrivate(server.hierarchy, channel.overrides) && (
            <Icon glyph={LockSimpleIcon} label={t("list.private")} {...mark} />
          )}
          {muted && (
            <Icon glyph={BellSlashIcon} label={t("list.muted")} {...mark} />
          )}
        </SidebarRow>
        {hasButton && (
          <IconButton
            icon={DotsThreeIcon}
            size="sm"
            label={t("list.options")}
            style={{ position: "absolute", end: 0 }}
            onPress={showMenu}
          />
        )}
      </Column>
      {Beneath && <Beneath server={server} channel={channel} />}
    </>
  );
});
