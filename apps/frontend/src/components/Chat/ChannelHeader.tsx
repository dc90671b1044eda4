import type { Channel } from "@bandstand/protocol";
import { UsersIcon } from "phosphor-react-native/src/icons/Users";
import type { ReactNode } from "react";
import { useTranslation } from "../../i18n";
import type { JoinedServer } from "../../stores/servers/JoinedServer";
import { IconButton } from "../../ui";
import { channelIcon } from "../Channels/channelIcons";
import { SearchButton } from "../Search/SearchButton";
import { useShell } from "../Shell/useShell";
import { ChatHeader } from "./ChatHeader";

interface Props {
  server: JoinedServer;
  channel: Channel;
  /** Buttons between Search and Members. */
  children?: ReactNode;
}

/** The header of a channel of any type. */
export function ChannelHeader({ server, channel, children }: Props) {
  const { t } = useTranslation("chat");
  const { areMembersVisible, toggleMembers } = useShell();
  return (
    <ChatHeader
      conversationId={channel.id}
      icon={channelIcon(channel)}
      title={channel.name}
      subtitle={channel.topic}
      actions={
        <>
          <SearchButton server={server} channel={channel} />
          {children}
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
}
