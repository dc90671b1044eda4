import { observer } from "mobx-react";
import { MicrophoneIcon } from "phosphor-react-native/src/icons/Microphone";
import { MicrophoneSlashIcon } from "phosphor-react-native/src/icons/MicrophoneSlash";
import { useTranslation } from "../../i18n";
import type { CameraRig } from "../../stores/live/CameraRig";
import { Column, Icon, Row, Text } from "../../ui";

/** Names the input in use. */
export const MicrophoneLine = observer(function MicrophoneLine({
  rig,
}: {
  rig: CameraRig;
}) {
  const { t } = useTranslation("live");
  const { audio, isMuted, microphoneName: name } = rig;
  const tone = isMuted ? "danger" : "muted";
  if (!audio) return null;
  return (
    <Row gap={1.5}>
      <Icon
        glyph={isMuted ? MicrophoneSlashIcon : MicrophoneIcon}
        size={14}
        tone={tone}
      />
      <Column shrink>
        <Text variant="caption" tone={tone} lines={1}>
          {t(isMuted ? "microphone.muted" : "microphone.inUse", { name })}
        </Text>
      </Column>
    </Row>
  );
});
