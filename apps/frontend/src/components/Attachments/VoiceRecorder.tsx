import { FILE_LIMITS } from "@bandstand/protocol";
import { observer } from "mobx-react";
import { MicrophoneIcon } from "phosphor-react-native/src/icons/Microphone";
import { PaperPlaneRightIcon } from "phosphor-react-native/src/icons/PaperPlaneRight";
import { StopIcon } from "phosphor-react-native/src/icons/Stop";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { useEffect, useMemo } from "react";
import { useProfile } from "../../contexts/profile";
import { formatDuration, t as translate, useTranslation } from "../../i18n";
import { openMicrophone } from "../../platform/microphone";
import type { ConversationRef } from "../../stores/conversations/Conversation";
import { VoiceRecording } from "../../stores/files/VoiceRecording";
import {
  attempt,
  Dot,
  IconButton,
  Row,
  TARGET_PT,
  Text,
  useTheme,
} from "../../ui";
import { offerSettings } from "./offerSettings";
import { Waveform } from "./Waveform";

const LIVE_BARS = { narrow: 28, wide: 80 };
const WARN_FOR_LAST_SEC = 15;

/** A conversation's recorder. Leaving the conversation keeps what was said, in its tray. */
export function useVoiceRecording({
  id,
  serverId,
}: ConversationRef): VoiceRecording {
  const profile = useProfile();
  const recording = useMemo(() => {
    const name = `${translate("kind.voice", { ns: "media" })}.m4a`;
    return new VoiceRecording(profile, { id, serverId }, openMicrophone, name);
  }, [profile, id, serverId]);
  useEffect(() => () => void attempt(() => recording.finish()), [recording]);
  return recording;
}

export function RecordButton({ recording }: { recording: VoiceRecording }) {
  const { t } = useTranslation("media");
  return (
    <IconButton
      look="tinted"
      icon={MicrophoneIcon}
      label={t("voice.record")}
      onPress={() => recording.start().catch(offerSettings)}
    />
  );
}

interface Props {
  recording: VoiceRecording;
  /** Sends the composer's message, once the note is in its tray. */
  onSend: () => unknown;
}

/** Takes the composer's place while `recording.isActive`. */
export const VoiceRecorder = observer(function VoiceRecorder({
  recording,
  onSend,
}: Props) {
  const { t } = useTranslation("media");
  const { colors, intents, wide } = useTheme();
  const { seconds, levels, state } = recording;
  const isLive = state === "recording";
  const isEnding = seconds > FILE_LIMITS.voiceNoteSec - WARN_FOR_LAST_SEC;
  const bars = LIVE_BARS[wide ? "wide" : "narrow"];
  const latest = Array.from(
    { length: bars },
    (_, bar) => levels.at(bar - bars) ?? 0,
  );

  return (
    <Row grow shrink gap={2} role="group" aria-label={t("voice.recording")}>
      <IconButton
        look="tinted"
        intent="danger"
        icon={TrashIcon}
        label={t("voice.discard")}
        disabled={state === "finishing"}
        onPress={() => recording.cancel()}
      />
      <Row
        flex
        gap={2}
        ps={4}
        minHeight={TARGET_PT}
        radius="full"
        fill={colors.field}
      >
        <Dot color={isLive ? intents.danger.fill : colors.muted} />
        <Text role="timer" variant="label" tone={isEnding ? "warning" : "text"}>
          {formatDuration(seconds)}
        </Text>
        <Waveform levels={latest} played={isLive ? 1 : 0} />
        <IconButton
          icon={StopIcon}
          label={t("voice.stop")}
          loading={!isLive}
          onPress={() => recording.finish()}
        />
      </Row>
      <IconButton
        look="filled"
        intent="brand"
        icon={PaperPlaneRightIcon}
        label={t("voice.send")}
        disabled={!isLive}
        onPress={async () => (await recording.finish()) && onSend()}
      />
    </Row>
  );
});
