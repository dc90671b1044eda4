import { capacityOf, isRefusal, type Channel } from "@bandstand/protocol";
import { observer } from "mobx-react";
import { GlobeIcon } from "phosphor-react-native/src/icons/Globe";
import { HeadphonesIcon } from "phosphor-react-native/src/icons/Headphones";
import { useState } from "react";
import { useProfile } from "../../contexts/profile";
import { t } from "../../i18n";
import type { Profile } from "../../stores/Profile";
import type { JoinedServer } from "../../stores/servers/JoinedServer";
import {
  Button,
  Column,
  confirm,
  Notice,
  OfflineState,
  openSheet,
  Row,
} from "../../ui";
import { useIsBefore } from "../Chat/useTime";
import { RoundControl } from "../Rtc/RoundControls";
import { ChatButton } from "./ChatButton";
import { Company } from "./Company";
import { openCallScreen } from "./openCallScreen";
import { cameraLook, muteLook } from "./useControls";

/** Walking in on more people than this, one starts muted. */
const CROWD = 8;

export interface RoomProps {
  server: JoinedServer;
  channel: Channel;
}

const agreesToDirect = (): Promise<boolean> =>
  confirm({
    title: t("calls:direct.question"),
    message: t("calls:direct.warning"),
    confirmLabel: t("calls:direct.agree"),
  });

/** Who is in a voice room, and how one would like to come in. */
export const Lobby = observer(function Lobby({
  server,
  channel,
  onEntered,
}: RoomProps & { onEntered?: () => void }) {
  const { calls, link, userId } = useProfile();
  const call = calls.in(channel.id);
  const people = call?.participants ?? [];
  const [wantsMute, setWantsMute] = useState<boolean>();
  const [wantsCamera, setWantsCamera] = useState(false);
  const isTimedOut = useIsBefore(Date.parse(server.me.timeoutUntil ?? "") || 0);
  const session = calls.sessionIn(channel.id);
  if (link.isOffline) return <OfflineState compact />;

  const maySpeak = !isTimedOut && server.can("speak", channel);
  const mayStream = !isTimedOut && server.can("stream", channel);
  const muted = !maySpeak || (wantsMute ?? people.length > CROWD);
  const camera = mayStream && wantsCamera;
  const path = call?.path ?? calls.open.paths.get(server.id);
  const isExposed = path === "direct" && server.info.isPublic;
  const isElsewhere = !session && people.some((seat) => seat.userId === userId);
  const isFull = !isElsewhere && !!path && people.length >= capacityOf(path);

  async function join(mustAsk: boolean): Promise<void> {
    if (mustAsk && !(await agreesToDirect())) return;
    try {
      await calls.join({
        roomId: channel.id,
        serverId: server.id,
        allowsDirect: mustAsk,
        wishes: { muted, camera },
      });
      onEntered?.();
    } catch (error) {
      if (mustAsk || !isRefusal(error, "direct_unconfirmed")) throw error;
      await join(true);
    }
  }

  return (
    <Column gap={4}>
      <Company serverId={server.id} participants={people} />
      {isFull && (
        <Notice
          intent="warning"
          text={t("calls:lobby.full", { count: people.length })}
        />
      )}
      {isElsewhere && <Notice text={t("calls:lobby.elsewhere")} />}
      {!maySpeak && (
        <Notice
          intent="neutral"
          icon={HeadphonesIcon}
          text={t("calls:notice.listening")}
        />
      )}
      {isExposed && (
        <Notice
          intent="neutral"
          icon={GlobeIcon}
          text={t("calls:direct.note")}
        />
      )}
      <Row wrap gap={2}>
        <RoundControl
          {...muteLook(muted)}
          disabled={!maySpeak}
          onPress={() => setWantsMute(!muted)}
        />
        <RoundControl
          {...cameraLook(camera)}
          disabled={!mayStream}
          onPress={() => setWantsCamera(!camera)}
        />
        <Button
          grow
          size="lg"
          radius="full"
          intent="success"
          label={t(`calls:lobby.${isElsewhere ? "moveHere" : "join"}`)}
          disabled={isFull}
          onPress={() => join(isExposed)}
        />
      </Row>
    </Column>
  );
});

/** On a phone, a tap on a room opens this. It never joins by itself. */
export function openLobby({ calls }: Profile, room: RoomProps): void {
  const { server, channel } = room;
  const session = calls.sessionIn(channel.id);
  if (session) {
    openCallScreen(session);
    return;
  }
  openSheet({
    title: channel.name,
    subtitle: server.info.name,
    actions: (sheet) => (
      <ChatButton roomId={channel.id} serverId={server.id} sheet={sheet} />
    ),
    content: (sheet) => <Lobby {...room} onEntered={sheet.close} />,
  });
}
