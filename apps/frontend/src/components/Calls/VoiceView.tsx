import { observer } from "mobx-react";
import { ChatCircleIcon } from "phosphor-react-native/src/icons/ChatCircle";
import { CornersOutIcon } from "phosphor-react-native/src/icons/CornersOut";
import { useState, type ReactNode } from "react";
import { ScrollView } from "react-native";
import { useProfile } from "../../contexts/profile";
import { useTranslation } from "../../i18n";
import {
  Button,
  Column,
  Divider,
  Dot,
  IconButton,
  Row,
  Screen,
  useIsWide,
} from "../../ui";
import { channelIcon } from "../Channels/channelIcons";
import { ChatHeader } from "../Chat/ChatHeader";
import { ConversationPane } from "../Chat/ConversationPane";
import { Intro } from "../Chat/Intro";
import { useChannelRules } from "../Chat/useChannelRules";
import { Floor } from "./Floor";
import { Lobby, openLobby, type RoomProps } from "./Lobby";
import { openCallScreen } from "./openCallScreen";

const LOBBY_WIDTH_PT = 440;
const CHAT_WIDTH_PT = 500;

const RoomChat = observer(function RoomChat({ server, channel }: RoomProps) {
  const { t } = useTranslation("calls");
  const { id, name, topic } = channel;
  return (
    <ConversationPane
      conversation={{ id, serverId: server.id }}
      placeholder={t("chat.placeholder", { name })}
      intro={
        <Intro
          icon={channelIcon(channel)}
          title={name}
          description={topic || t("chat.start")}
        />
      }
      {...useChannelRules(server, channel)}
    />
  );
});

/** The room takes the centre, with its chat beside it on request. */
const WideRoom = observer(function WideRoom(room: RoomProps) {
  const { t } = useTranslation("calls");
  const { calls, unreads } = useProfile();
  const { channel } = room;
  const hasNews = unreads.badgeFor(channel.id).count > 0;
  const [showsChat, setShowsChat] = useState(hasNews);
  const session = calls.sessionIn(channel.id);
  const actions = (
    <>
      {session && (
        <IconButton
          icon={CornersOutIcon}
          label={t("enlarge")}
          onPress={() => openCallScreen(session)}
        />
      )}
      <IconButton
        icon={ChatCircleIcon}
        label={t("chat.title")}
        intent={showsChat ? "brand" : "neutral"}
        badge={hasNews ? <Dot /> : undefined}
        aria-expanded={showsChat}
        onPress={() => setShowsChat(!showsChat)}
      />
    </>
  );
  return (
    <RoomScreen channel={channel} actions={actions}>
      <Row flex align="stretch">
        <Column flex level={session?.own ? "page" : undefined}>
          {session?.own ? (
            <Floor session={session} />
          ) : (
            <ScrollView
              contentContainerStyle={{ flexGrow: 1, justifyContent: "center" }}
            >
              <Column
                self="center"
                width="100%"
                maxWidth={LOBBY_WIDTH_PT}
                p={4}
              >
                <Lobby {...room} />
              </Column>
            </ScrollView>
          )}
        </Column>
        {showsChat && (
          <>
            <Divider vertical />
            <Column width="44%" maxWidth={CHAT_WIDTH_PT}>
              <RoomChat {...room} />
            </Column>
          </>
        )}
      </Row>
    </RoomScreen>
  );
});

function RoomScreen({
  channel,
  actions,
  children,
}: Pick<RoomProps, "channel"> & Record<"actions" | "children", ReactNode>) {
  return (
    <Screen
      edges={["bottom"]}
      header={
        <ChatHeader
          conversationId={channel.id}
          icon={channelIcon(channel)}
          title={channel.name}
          subtitle={channel.topic}
          actions={actions}
        />
      }
    >
      {children}
    </Screen>
  );
}

/** On a phone the call has a screen of its own, so the centre is the room's chat. */
export const VoiceView = observer(function VoiceView(room: RoomProps) {
  const { t } = useTranslation("calls");
  const profile = useProfile();
  if (useIsWide()) return <WideRoom {...room} />;
  const door = !profile.calls.sessionIn(room.channel.id) && (
    <Button
      size="sm"
      look="tinted"
      intent="success"
      label={t("lobby.open")}
      onPress={() => openLobby(profile, room)}
    />
  );
  return (
    <RoomScreen channel={room.channel} actions={door}>
      <RoomChat {...room} />
    </RoomScreen>
  );
});
