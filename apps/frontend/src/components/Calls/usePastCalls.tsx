import type { PastCall } from "@bandstand/protocol";
import { observer } from "mobx-react";
import { PhoneIcon } from "phosphor-react-native/src/icons/Phone";
import { PhoneXIcon } from "phosphor-react-native/src/icons/PhoneX";
import { useEffect } from "react";
import { useProfile } from "../../contexts/profile";
import { useAnswer, useServerEvent } from "../../hooks/useApi";
import { formatDuration, formatMessageTime, useTranslation } from "../../i18n";
import type { Conversation } from "../../stores/conversations/Conversation";
import { Button, Column, Icon, Row, Text } from "../../ui";
import type { TimelineNotice } from "../Chat/rows";
import { useShell } from "../Shell/useShell";
import { useWho } from "./useWho";

/** The size of the avatars of message rows, under which it lines up. */
const DISC_PT = 40;

const PastCallRow = observer(function PastCallRow({
  roomId,
  call: { starterId, outcome, startedAt, answeredAt, endedAt },
}: {
  roomId: string;
  call: PastCall;
}) {
  const { t } = useTranslation("calls");
  const { calls, userId } = useProfile();
  const { name } = useWho(starterId);
  const intent = outcome === "missed" ? "danger" : "neutral";
  const held = starterId === userId ? "made" : "taken";
  const own = answeredAt ? held : "unanswered";
  const lastedMs = Date.parse(endedAt) - Date.parse(answeredAt ?? endedAt);
  return (
    <Row wrap gap={3} px={4} py={2}>
      <Column
        center
        width={DISC_PT}
        height={DISC_PT}
        radius="full"
        tint={intent}
      >
        <Icon
          glyph={outcome === "joined" ? PhoneIcon : PhoneXIcon}
          size={18}
          weight="fill"
          tone={intent}
        />
      </Column>
      <Column shrink style={{ maxWidth: "80%" }}>
        <Text variant="label">
          {t(`past.${outcome === "joined" ? own : outcome}`, {
            name,
            duration: formatDuration(lastedMs / 1000),
          })}
        </Text>
        <Text variant="caption" tone="muted">
          {formatMessageTime(startedAt)}
        </Text>
      </Column>
      {outcome === "missed" && (
        <Button
          size="sm"
          look="tinted"
          label={t("past.callBack")}
          onPress={() => calls.join({ roomId })}
        />
      )}
    </Row>
  );
});

/** For an observer: rows for the calls that fall among the messages held. Seeing them clears the missed-call mark. */
export function usePastCalls({
  id: roomId,
  history,
}: Conversation): TimelineNotice[] {
  const { api, calls, lifetime, link } = useProfile();
  const { data, refetch } = useAnswer("listPastCalls", { roomId });
  useServerEvent("call.end", (event) => event.roomId === roomId && refetch());

  const isInView = useShell().isCentreVisible && link.inForeground;
  const seesMissed = isInView && calls.open.missedIn.has(roomId);
  useEffect(() => {
    if (seesMissed) lifetime.inBackground(api.markCallsSeen({ roomId }));
  }, [api, lifetime, roomId, seesMissed]);

  const seqAt = (index: number) => history.messages.at(index)?.stored.seq ?? 0;
  return (data?.calls ?? [])
    .filter(({ afterSeq }) => !history.hasOlder || afterSeq >= seqAt(0))
    .filter(({ afterSeq }) => !history.hasNewer || afterSeq < seqAt(-1))
    .map((call) => ({
      ...call,
      content: <PastCallRow roomId={roomId} call={call} />,
    }));
}
