import { STREAM_SIZES } from "@bandstand/protocol";
import { Image } from "expo-image";
import { observer } from "mobx-react";
import { PauseIcon } from "phosphor-react-native/src/icons/Pause";
import { VideoCameraSlashIcon } from "phosphor-react-native/src/icons/VideoCameraSlash";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useProfile } from "../../contexts/profile";
import { useTranslation } from "../../i18n";
import { VideoView } from "../../platform/VideoView";
import type { CameraRig } from "../../stores/live/CameraRig";
import { Column, Icon, Spinner, Text, useTheme } from "../../ui";

const Picture = observer(function Picture({ rig }: { rig: CameraRig }) {
  const { t } = useTranslation("live");
  if (useProfile().live.isCovered) {
    return (
      <Column center gap={1} p={4}>
        <Icon glyph={PauseIcon} size={40} weight="fill" tone="onMedia" />
        <Text variant="heading" tone="onMedia" align="center">
          {t("cover.text")}
        </Text>
        <Text variant="small" tone="onMedia" align="center">
          {t("cover.hint")}
        </Text>
      </Column>
    );
  }
  if (rig.video) return <VideoView track={rig.video} label={t("preview")} />;
  return rig.error ? (
    <Icon glyph={VideoCameraSlashIcon} size={36} tone="onMedia" />
  ) : (
    <Spinner />
  );
});

/** What viewers get, unmirrored, as large as its shape allows. Children lie over its foot. */
export const Preview = observer(function Preview({
  rig,
  children,
}: {
  rig: CameraRig;
  children?: ReactNode;
}) {
  const { t } = useTranslation("live");
  const { colors } = useTheme();
  const { overlayUri } = useProfile().live;
  const [room, setRoom] = useState({ width: 0, height: 0 });
  const { width, height } = STREAM_SIZES[rig.orientation];
  const scale = Math.min(room.width / width, room.height / height);
  return (
    <Column flex onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
      <Column center style={StyleSheet.absoluteFill}>
        <Column
          center
          clip
          radius="xl"
          fill={colors.media}
          width={width * scale}
          height={height * scale}
        >
          <Picture rig={rig} />
          {overlayUri && (
            <Image
              source={overlayUri}
              accessibilityLabel={t("setup.overlay")}
              cachePolicy="none"
              style={StyleSheet.absoluteFill}
            />
          )}
        </Column>
      </Column>
      <Column justify="end" gap={2} p={3} style={StyleSheet.absoluteFill}>
        {children}
      </Column>
    </Column>
  );
});
