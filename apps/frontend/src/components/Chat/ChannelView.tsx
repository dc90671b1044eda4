import type { Channel } from "@bandstand/protocol";
import { observer } from "mobx-react";
import { useTranslation } from "../../i18n";
import type { JoinedServer } from "../../stores/servers/JoinedServer";
import { Screen } from "../../ui";
import { channelIcon } from "../Channels/channelIcons";
import { PinsButton } from "../Pins/PinsButton";
import { ChannelHeader } from "./ChannelHeader";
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
  const rules = useChannelRules(server, channel);
  const { id, name, topic } = channel;
  const header = (
    <ChannelHeader server={server} channel={channel}>
      <PinsButton
        conversationId={id}
        serverId={server.id}
        mayPin={!!rules.may?.pin}
      />
    </ChannelHeader>
  );
  return (
    <Screen edges={["bottom"]} header={header}>
      <ConversationPane
        conversation={{ id, serverId: server.id }}
        placeholder={t("channel.placeholder", { name })}
        intro={
          <Intro
            icon={channelIcon(channel)}
            title={t("channel.welcome", { name })}
            description={topic || t("channel.start")}
          />
        }
        {...rules}
      />
    </Screen>
  );
});
