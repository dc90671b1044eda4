import type { Call, Channel, Participant } from "@bandstand/protocol";
import { observer } from "mobx-react";
import { MonitorIcon } from "phosphor-react-native/src/icons/Monitor";
import { VideoCameraIcon } from "phosphor-react-native/src/icons/VideoCamera";
import { useProfile } from "../../contexts/profile";
import { useTranslation } from "../../i18n";
import {
  Avatar,
  Column,
  Icon,
  Tappable,
  TARGET_PT,
  Text,
  useTheme,
  type Anchor,
} from "../../ui";
import { openParticipant } from "./openParticipant";
import { HANDFUL, lineUp } from "./lineUp";
import { MARK, SoundMarks } from "./Marks";
import { useWho } from "./useWho";

const Occupant = observer(function Occupant({
  call: { roomId, serverId },
  participant,
}: {
  call: Call;
  participant: Participant;
}) {
  const { t } = useTranslation("calls");
  const { intents } = useTheme();
  const { userId, video, screen, away } = participant;
  const who = useWho(userId, serverId);
  const speaks = useProfile().calls.sessionIn(roomId)?.isSpeaking(participant);
  const open = (anchor: Anchor) => openParticipant({ roomId, who, anchor });
  const mark = { ...MARK, tone: "muted" } as const;
  return (
    <Tappable
      row
      gap={1.5}
      px={2}
      minHeight={TARGET_PT}
      radius="md"
      onPress={open}
      onMenu={open}
    >
      <Column
        p={0.5}
        radius="full"
        fill={speaks ? intents.success.fill : undefined}
        style={away && { opacity: 0.5 }}
      >
        <Avatar {...who} size={24} />
      </Column>
      <Text flex variant="small" lines={1} tone={speaks ? "text" : "muted"}>
        {who.name}
      </Text>
      {screen && (
        <Icon {...mark} glyph={MonitorIcon} label={t("marks.screen")} />
      )}
      {video && (
        <Icon {...mark} glyph={VideoCameraIcon} label={t("marks.camera")} />
      )}
      <SoundMarks participant={participant} tone="muted" />
    </Tappable>
  );
});

/** Who is in a voice room, under its row in the channel list. */
export const Occupants = observer(function Occupants({
  channel,
}: {
  channel: Channel;
}) {
  const { t } = useTranslation("calls");
  const { colors, intents } = useTheme();
  const { calls } = useProfile();
  const call = calls.in(channel.id);
  if (!call) return null;
  const more = call.participants.length - HANDFUL;
  const edge = calls.sessionIn(channel.id)
    ? intents.success.fill
    : colors.border;
  return (
    <Column
      role="group"
      aria-label={t("occupants", { name: channel.name })}
      ps={2}
      style={{ marginStart: 18, borderStartWidth: 2, borderColor: edge }}
    >
      {lineUp(call.participants)
        .slice(0, HANDFUL)
        .map((participant) => (
          <Occupant key={participant.userId} {...{ call, participant }} />
        ))}
      {more > 0 && (
        <Column p={2}>
          <Text variant="caption" tone="muted">
            {t("andMore", { count: more })}
          </Text>
        </Column>
      )}
    </Column>
  );
});
