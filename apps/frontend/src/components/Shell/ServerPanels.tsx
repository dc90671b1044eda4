import { observer } from "mobx-react";
import { EyeSlashIcon } from "phosphor-react-native/src/icons/EyeSlash";
import { HashIcon } from "phosphor-react-native/src/icons/Hash";
import { useProfile } from "../../contexts/profile";
import { useTranslation } from "../../i18n";
import { paths } from "../../paths";
import { Button, EmptyState, Screen, useIsWide } from "../../ui";
import { channelIcon } from "../Channels/channelIcons";
import { ChannelList } from "../Channels/ChannelList";
import { ChatHeader } from "../Chat/ChatHeader";
import { ServerPending } from "../Lists/ServerPending";
import { MemberList } from "../Members/MemberList";
import { ThreadView } from "../Threads/ThreadView";
import { CHANNEL_VIEWS } from "./channelViews";
import { goTo } from "./goTo";
import type { Scene } from "./useScene";

/** Why there is no channel to show. */
const Absence = observer(function Absence({ server, channel, place }: Scene) {
  const { t } = useTranslation("shell");
  const { link } = useProfile();
  if (server?.isLoaded) {
    const missing = place.channelId ? "noChannel" : "noChannels";
    const reason = channel ? "noView" : missing;
    return (
      <EmptyState
        icon={channel ? channelIcon(channel) : HashIcon}
        intent="neutral"
        title={t(`${reason}.title`)}
        description={t(`${reason}.hint`)}
      />
    );
  }
  if (server || link.isOffline || link.state === "starting")
    return <ServerPending server={server} compact={false} />;
  return (
    <EmptyState
      icon={EyeSlashIcon}
      intent="neutral"
      title={t("noServer.title")}
      description={t("noServer.hint")}
    >
      <Button label={t("goHome")} onPress={() => goTo(paths.home)} />
    </EmptyState>
  );
});

export const ServerList = observer(function ServerList(scene: Scene) {
  const wide = useIsWide();
  const { server, channel, place } = scene;
  if (!server) return wide ? null : <Absence {...scene} />;
  return (
    <ChannelList server={server} selectedId={place.threadId ?? channel?.id} />
  );
});

export const ServerCentre = observer(function ServerCentre(scene: Scene) {
  const { t } = useTranslation();

  const { server, channel } = scene;
  const View = channel && CHANNEL_VIEWS[channel.type];
  if (server && View)
    return <View key={channel.id} server={server} channel={channel} />;
  return (
    <Screen
      scroll
      edges={["bottom"]}
      header={
        <ChatHeader
          title={channel?.name ?? server?.info.name ?? t("appName")}
        />
      }
    >
      <Absence {...scene} />
    </Screen>
  );
});

export function ServerSide({ server, channel, place: { threadId } }: Scene) {
  if (!server || !channel) return null;
  if (threadId) {
    return (
      <ThreadView
        key={threadId}
        server={server}
        channel={channel}
        threadId={threadId}
      />
    );
  }
  return <MemberList key={server.id} server={server} />;
}
