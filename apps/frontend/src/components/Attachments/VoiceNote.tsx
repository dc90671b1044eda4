import type { Attachment, MediaDetails } from "@bandstand/protocol";
import { observer } from "mobx-react";
import { PauseIcon } from "phosphor-react-native/src/icons/Pause";
import { PlayIcon } from "phosphor-react-native/src/icons/Play";
import { useEffect, useState, type ReactNode } from "react";
import { useProfile } from "../../contexts/profile";
import { formatDuration, formatNumber, useTranslation } from "../../i18n";
import type { FileRef } from "../../stores/files/PlainCopies";
import type { StagedFile } from "../../stores/files/StagedFile";
import { levelsOf } from "../../stores/files/VoiceRecording";
import {
  Column,
  IconButton,
  Row,
  Tappable,
  TARGET_PT,
  Text,
  toast,
} from "../../ui";
import { Slider } from "../../ui/dragged";
import { CARD } from "./FileCard";
import { useHold } from "./useSource";
import { VoicePlayback } from "./VoicePlayback";
import { Waveform } from "./Waveform";

const SEEK_STEPS = 40;

interface Props {
  details: MediaDetails & FileRef;
  locate: () => Promise<string>;
  children?: ReactNode;
}

const VoiceNote = observer(function VoiceNote({
  details,
  locate,
  children,
}: Props) {
  const { t } = useTranslation("media");
  const [playback] = useState(
    () => new VoicePlayback(locate, () => toast.error(t("voice.unplayable"))),
  );
  useEffect(() => () => playback.close(), [playback]);
  useHold(details, "content");
  const { isPlaying, seconds } = playback;
  const length = Math.max(1, details.durationSec ?? seconds);
  const speed = t("voice.times", { speed: formatNumber(playback.speed) });

  return (
    <Row
      {...CARD}
      role="group"
      aria-label={t("kind.voice")}
      gap={2}
      ps={2}
      pe={1}
      py={1.5}
    >
      <IconButton
        look="filled"
        intent="brand"
        icon={isPlaying ? PauseIcon : PlayIcon}
        label={t(isPlaying ? "voice.pause" : "voice.play")}
        onPress={() => (isPlaying ? playback.pause() : playback.play())}
      />
      <Column flex>
        <Slider
          label={t("voice.position")}
          min={0}
          max={length}
          step={length / SEEK_STEPS}
          value={Math.min(seconds, length)}
          valueText={formatDuration(seconds)}
          onChange={(to) => playback.seek(to)}
        >
          <Waveform
            levels={levelsOf(details.waveform)}
            played={seconds / length}
          />
        </Slider>
      </Column>
      <Row>
        <Tappable
          center
          px={1}
          minWidth={TARGET_PT + 4}
          minHeight={TARGET_PT}
          radius="md"
          label={t("voice.speed", { speed })}
          onPress={() => playback.changeSpeed()}
        >
          <Text variant="label">
            {formatDuration(isPlaying || seconds > 0 ? seconds : length)}
          </Text>
          <Column px={1.5} radius="sm" tint="neutral">
            <Text variant="caption" weight="medium" tone="secondary">
              {speed}
            </Text>
          </Column>
        </Tappable>
        {children}
      </Row>
    </Row>
  );
});

export function VoiceAttachment({ file }: { file: Attachment }) {
  const { sources } = useProfile().files;
  return <VoiceNote details={file} locate={() => sources.uriOf(file)} />;
}

/** One that is recorded and not yet sent. */
export const StagedVoiceNote = observer(function StagedVoiceNote({
  file,
  children,
}: {
  file: StagedFile;
  children?: ReactNode;
}) {
  return (
    <VoiceNote details={file.info} locate={() => file.uriOf("content")}>
      {children}
    </VoiceNote>
  );
});
