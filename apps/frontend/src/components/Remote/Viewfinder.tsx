import type { LinkTransport } from "@bandstand/protocol";
import { observer } from "mobx-react";
import { CameraRotateIcon } from "phosphor-react-native/src/icons/CameraRotate";
import { HighDefinitionIcon } from "phosphor-react-native/src/icons/HighDefinition";
import { MicrophoneIcon } from "phosphor-react-native/src/icons/Microphone";
import { MicrophoneSlashIcon } from "phosphor-react-native/src/icons/MicrophoneSlash";
import { StopIcon } from "phosphor-react-native/src/icons/Stop";
import { useEffect, useState } from "react";
import { useProfile } from "../../contexts/profile";
import { formatNumber, useTranslation } from "../../i18n";
import { VideoView } from "../../platform/VideoView";
import { CAMERA_HEIGHTS, Lens } from "../../stores/studio/phone/Lens";
import type { Remote } from "../../stores/studio/phone/Remote";
import { Uplink } from "../../stores/studio/phone/Uplink";
import { Column, Dot, Icon, openChoices, Row, Text, useTheme } from "../../ui";
import { CapturePrompt } from "../Rtc/CapturePrompt";
import { RoundControl, RoundControls } from "../Rtc/RoundControls";
import { TRANSPORT_ICONS } from "./CameraSetup";
import { LinkNotice } from "./LinkNotice";
import { UplinkNotice } from "./UplinkNotice";

const Status = observer(function Status({
  uplink,
  lens,
}: {
  uplink: Uplink;
  lens: Lens;
}) {
  const { t } = useTranslation("studio");
  const { colors } = useTheme();
  const isOff = uplink.notice === "replaced" || !!lens.errors.video;
  const status = isOff ? undefined : uplink.status;
  return (
    <Row
      role="group"
      aria-label={t("camera.status")}
      self="center"
      maxWidth="100%"
      gap={2}
      px={3}
      py={2}
      radius="xl"
      fill={colors.mediaScrim}
    >
      <Dot intent={status ? "success" : "warning"} />
      {status && (
        <Icon
          glyph={TRANSPORT_ICONS[status.transport]}
          size={16}
          tone="onMedia"
        />
      )}
      <Column shrink>
        <Text
          variant="label"
          tone="onMedia"
          style={{ fontVariant: ["tabular-nums"] }}
        >
          {status
            ? t("camera.figures", {
                link: t(`transport.${status.transport}`),
                rate: formatNumber(Math.round(status.bitsPerSec / 1e5) / 10),
                delay: formatNumber(Math.round(status.delayMs)),
              })
            : t(isOff ? "camera.notSending" : "camera.connecting")}
        </Text>
      </Column>
    </Row>
  );
});

interface Props {
  remote: Remote;
  transport: LinkTransport;
  onStop: () => void;
}

/** The camera is on, and sent to the desktop, for as long as this is mounted. */
export const Viewfinder = observer(function Viewfinder({
  remote,
  transport,
  onStop,
}: Props) {
  const { t } = useTranslation("studio");
  const { colors } = useTheme();
  const profile = useProfile();
  const [lens] = useState(() => new Lens(profile));
  const [uplink] = useState(() => new Uplink(profile, remote, lens, transport));
  useEffect(() => lens.open(), [lens]);
  useEffect(() => uplink.open(), [uplink]);

  const { facing, height, hasSound } = lens.settings;
  const error = lens.errors.video ?? lens.errors.audio;
  const chooseHeight = () =>
    openChoices({
      label: t("resolution.label"),
      options: CAMERA_HEIGHTS.map((value) => ({
        value,
        label: t("resolution.lines", { height: value }),
      })),
      value: height,
      onChange: (next) => lens.change({ height: next }),
    });
  return (
    <Column flex p={3} gap={2} fill={colors.media}>
      {lens.video && (
        <VideoView
          track={lens.video}
          label={t("camera.preview")}
          fit="contain"
          mirror={facing === "user"}
        />
      )}
      <Status uplink={uplink} lens={lens} />
      <Column flex gap={2}>
        <Column level="surface" radius="lg">
          {remote.state === "connected" ? (
            <UplinkNotice uplink={uplink} />
          ) : (
            <LinkNotice remote={remote} />
          )}
        </Column>
        {!!error && (
          <CapturePrompt
            error={error}
            outcome={t(
              lens.errors.video ? "camera.noPicture" : "camera.noSound",
            )}
            onRetry={lens.reopen}
          />
        )}
      </Column>
      <RoundControls label={t("camera.controls")}>
        <RoundControl
          icon={CameraRotateIcon}
          label={t("camera.flip")}
          onPress={() =>
            lens.change({ facing: facing === "user" ? "environment" : "user" })
          }
        />
        <RoundControl
          icon={HighDefinitionIcon}
          label={t("resolution.label")}
          onPress={chooseHeight}
        />
        <RoundControl
          icon={lens.audio ? MicrophoneIcon : MicrophoneSlashIcon}
          label={t(hasSound ? "camera.soundOff" : "camera.soundOn")}
          lit={!!lens.audio && "success"}
          onPress={() => lens.change({ hasSound: !hasSound })}
        />
        <RoundControl
          icon={StopIcon}
          label={t("camera.stop")}
          lit="danger"
          onPress={onStop}
        />
      </RoundControls>
    </Column>
  );
});
