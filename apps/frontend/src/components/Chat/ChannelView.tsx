import type { Channel } from "@bandstand/protocol";
import { observer } from "mobx-react";
import { UsersIcon } from "phosphor-react-native/src/icons/Users";
import { useTranslation } from "../../i18n";
import type { JoinedServer } from "../../stores/servers/JoinedServer";
import { IconButton, Screen } from "../../ui";
import { channelIcon } from "../Channels/channelIcons";
import { PinsButton } from "../Pins/PinsButton";
import { SearchButton } from "../Search/SearchButton";
import { useShell } from "../Shell/useShell";
import { ChatHeader } from "./ChatHeader";
import { ConversationPane } from "./ConversationPane";
import { Intro } from "./Intro";
import { useChannelRules } from "./useChannelRules";

export const ChannelView = observer(function ChannelView({
  server,
  channel,
}: {
  server: JoinedServer;
  channel: Channel;
}) {
  const { t } = useTranslation("chat");
  const shell = useShell();
  const rules = useChannelRules(server, channel);
  const { id, name, topic } = channel;
  const icon = channelIcon(channel);

  const actions = (
    <>
      <SearchButton server={server} channel={channel} />
      <PinsButton
        conversationId={id}
        serverId={server.id}
        mayPin={!!rules.may?.pin}
      />
      <IconButton
        icon={UsersIcon}
        label={t("channel.members")}
        intent={shell.areMembersVisible ? "brand" : "neutral"}
        aria-expanded={shell.areMembersVisible}
        onPress={shell.toggleMembers}
      />
    </>
  );
  return (
    <Screen
      edges={["bottom"]}
      header={
        <ChatHeader
          conversationId={id}
          icon={icon}
          title={name}
          subtitle={topic}
          actions={actions}
        />
      }
    >
      <ConversationPane
        conversation={{ id, serverId: server.id }}
        placeholder={t("channel.placeholder", { name })}
        intro={
          <Intro
            icon={icon}
            title={t("channel.welcome", { name })}
            description={topic || t("channel.start")}
          />
        }
        {...rules}
      />
    </Screen>
  );
});
