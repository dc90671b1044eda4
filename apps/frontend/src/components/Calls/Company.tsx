import type { Participant } from "@bandstand/protocol";
import { observer } from "mobx-react";
import { SpeakerHighIcon } from "phosphor-react-native/src/icons/SpeakerHigh";
import { useTranslation } from "../../i18n";
import { Avatar, Column, EmptyState, Row, Text, useTheme } from "../../ui";
import { HANDFUL, lineUp } from "./lineUp";
import { SoundMarks } from "./Marks";
import { useWho } from "./useWho";

const FACE_WIDTH_PT = 104;

const Face = observer(function Face({
  participant,
  serverId,
}: {
  participant: Participant;
  serverId: string;
}) {
  const who = useWho(participant.userId, serverId);
  const { textScale } = useTheme();
  return (
    <Column
      role="listitem"
      align="center"
      gap={1.5}
      width={FACE_WIDTH_PT * Math.sqrt(textScale)}
    >
      <Column>
        <Avatar {...who} size={60} />
        {!participant.audio && (
          <Row
            level="floating"
            bordered
            radius="full"
            gap={1}
            p={1}
            style={{ position: "absolute", end: -6, bottom: -2 }}
          >
            <SoundMarks participant={participant} tone="muted" />
          </Row>
        )}
      </Column>
      <Text variant="small" align="center" lines={2}>
        {who.name}
      </Text>
    </Column>
  );
});

/** The people in a room, as its lobby shows them. */
export function Company({
  participants,
  serverId,
}: {
  participants: Participant[];
  serverId: string;
}) {
  const { t } = useTranslation("calls");
  const count = participants.length;
  if (count === 0) {
    return (
      <EmptyState
        icon={SpeakerHighIcon}
        title={t("lobby.empty")}
        description={t("lobby.emptyHint")}
      />
    );
  }
  return (
    <Column align="center" gap={4} py={4}>
      <Row role="list" wrap justify="center" align="start" gap={2}>
        {lineUp(participants)
          .slice(0, HANDFUL)
          .map((participant) => (
            <Face key={participant.userId} {...{ participant, serverId }} />
          ))}
      </Row>
      <Text variant="title" align="center">
        {t("lobby.here", { count })}
      </Text>
    </Column>
  );
}
