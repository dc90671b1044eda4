import { observer } from "mobx-react";
import { PhoneDisconnectIcon } from "phosphor-react-native/src/icons/PhoneDisconnect";
import { MicrophoneSlashIcon } from "phosphor-react-native/src/icons/MicrophoneSlash";
import { UserIcon } from "phosphor-react-native/src/icons/User";
import { useProfile } from "../../contexts/profile";
import { formatPercent, useTranslation } from "../../i18n";
import {
  Card,
  ListGroup,
  ListRow,
  Notice,
  openSheet,
  Row,
  SwitchRow,
  Text,
  type Anchor,
  type Sheet,
} from "../../ui";
import { Slider } from "../../ui/dragged";
import { openProfile } from "../Profile/openProfile";
import { QualityRow } from "./QualityMark";

const WIDTH_PT = 360;

interface Subject {
  roomId: string;
  who: { id: string; name: string };
}

const Volume = observer(function Volume({ userId }: { userId: string }) {
  const { t } = useTranslation("calls");
  const { preferences } = useProfile().calls;
  const volume = preferences.volumeOf(userId);
  return (
    <Card px={4} pt={3} pb={1} gap={0}>
      <Row justify="between">
        <Text>{t("person.volume")}</Text>
        <Text variant="small" tone="muted">
          {formatPercent(volume)}
        </Text>
      </Row>
      <Slider
        label={t("person.volume")}
        min={0}
        max={1}
        step={0.05}
        value={volume}
        valueText={formatPercent(volume)}
        onChange={(value) => preferences.setVolume(userId, value)}
      />
    </Card>
  );
});

const Choices = observer(function Choices({
  roomId,
  who: { id: userId, name },
  sheet,
}: Subject & { sheet: Sheet }) {
  const { t } = useTranslation("calls");
  const profile = useProfile();
  const { api, calls, servers, people } = profile;
  const call = calls.in(roomId);
  const participant = call?.participants.find((seat) => seat.userId === userId);
  if (!call || !participant)
    return <Notice intent="neutral" text={t("person.gone", { name })} />;

  const { serverId } = call;
  const session =
    userId === profile.userId ? undefined : calls.sessionIn(roomId);
  const quality = session?.qualityOf(participant);
  const server = servers.get(serverId);
  const member = people.get(userId, serverId)?.member;
  const moderates =
    server?.can("kick") &&
    member &&
    server.rankOf(server.me) > server.rankOf(member);
  return (
    <>
      {session && <Volume userId={userId} />}
      <ListGroup>
        {quality && <QualityRow {...quality} />}
        <ListRow
          icon={UserIcon}
          title={t("person.profile")}
          onPress={() => {
            sheet.close();
            openProfile(userId, { serverId });
          }}
        />
      </ListGroup>
      {server && moderates && (
        <ListGroup>
          <SwitchRow
            icon={MicrophoneSlashIcon}
            title={t("person.silence")}
            value={participant.silenced}
            onChange={(silenced) =>
              api.setSilenced({ serverId: server.id, userId, silenced })
            }
          />
          <ListRow
            danger
            icon={PhoneDisconnectIcon}
            title={t("person.disconnect")}
            onPress={() =>
              api.disconnectParticipant({ roomId, userId }).then(sheet.close)
            }
          />
        </ListGroup>
      )}
    </>
  );
});

/** Someone's volume and connection, and for a moderator the means to mute or disconnect them. */
export function openParticipant({
  anchor,
  ...subject
}: Subject & { anchor?: Anchor }): void {
  openSheet({
    anchor,
    width: WIDTH_PT,
    title: subject.who.name,
    content: (sheet) => <Choices {...subject} sheet={sheet} />,
  });
}
