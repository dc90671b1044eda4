import type { Channel } from "@bandstand/protocol";
import { observer } from "mobx-react";
import { LockSimpleIcon } from "phosphor-react-native/src/icons/LockSimple";
import { UsersIcon } from "phosphor-react-native/src/icons/Users";
import type { ReactNode } from "react";
import { useTranslation } from "../../i18n";
import type { JoinedServer } from "../../stores/servers/JoinedServer";
import { IconButton, Notice, Screen } from "../../ui";
import { channelIcon } from "../Channels/channelIcons";
import { ChatHeader } from "../Chat/ChatHeader";
import { useChannelRules } from "../Chat/useChannelRules";
import { SearchButton } from "../Search/SearchButton";
import { useShell } from "../Shell/useShell";

/** The frame of a forum or a board: its header, and why it cannot be changed if it cannot. */
export const ChannelScreen = observer(function ChannelScreen({
  server,
  channel,
  readOnlyText,
  children,
}: {
  server: JoinedServer;
  channel: Channel;
  /** For a member without the permission to send. */
  readOnlyText: string;
  children: ReactNode;
}) {
  const { t } = useTranslation("chat");
  const { areMembersVisible, toggleMembers } = useShell();
  const { lockedReason } = useChannelRules(server, channel);
  const notice = server.can("send", channel) ? lockedReason : readOnlyText;

  const header = (
    <ChatHeader
      icon={channelIcon(channel)}
      title={channel.name}
      subtitle={channel.topic}
      actions={
        <>
          <SearchButton server={server} channel={channel} />
          <IconButton
            icon={UsersIcon}
            label={t("channel.members")}
            intent={areMembersVisible ? "brand" : "neutral"}
            aria-expanded={areMembersVisible}
            onPress={toggleMembers}
          />
        </>
      }
    />
  );
  return (
    <Screen edges={["bottom"]} header={header}>
      {!!notice && (
        <Notice banner intent="neutral" icon={LockSimpleIcon} text={notice} />
      )}
      {children}
    </Screen>
  );
});
