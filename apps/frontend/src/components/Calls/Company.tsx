import type { Participant } from "@bandstand/protocol";
import { observer } from "mobx-react";
import { SpeakerHighIcon } from "phosphor-react-native/src/icons/SpeakerHigh";
import { useTranslation } from "../../i18n";
import { Avatar, Column, EmptyState, Row, Text, useTheme } from "../../ui";
import { SoundMarks } from "./Marks";
import { useWho } from "./useWho";

const MOST_SHOWN = 12;
const FACE_WIDTH_PT = 80;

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
      width={FACE_WIDTH_PT * textScale}
    >
      <Avatar {...who} size={60} />
      <Row gap={1} maxWidth="100%">
        <SoundMarks participant={participant} tone="muted" />
        <Column shrink>
          <Text variant="small" align="center" lines={1}>
            {who.name}
          </Text>
        </Column>
      </Row>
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
        {participants.slice(0, MOST_SHOWN).map((participant) => (
          <Face key={participant.userId} {...{ participant, serverId }} />
        ))}
      </Row>
      <Text variant="title" align="center">
        {t("lobby.here", { count })}
      </Text>
    </Column>
  );
}
