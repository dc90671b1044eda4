import { useLocalSearchParams } from "expo-router";
import { observer } from "mobx-react";
import { useEffect, useMemo } from "react";
import { useDevice } from "../../contexts/device";
import { describeError, useTranslation } from "../../i18n";
import { VideoView } from "../../platform/VideoView";
import { CameraPage } from "../../stores/studio/CameraPage";
import { Column, Text, useTheme } from "../../ui";

/** This goes on air in OBS, so while it waits it shows nothing at all. */
export const CameraPageScreen = observer(function CameraPageScreen() {
  const { t } = useTranslation("studio");
  const { colors } = useTheme();
  const { services } = useDevice();
  // In the fragment, the token reaches no log or proxy.
  const { "#": token = "" } = useLocalSearchParams<{ "#"?: string }>();
  const page = useMemo(
    () => new CameraPage(services, location.origin, token),
    [services, token],
  );
  useEffect(() => page.open(), [page]);
  return (
    <Column flex center p={4} fill={colors.media}>
      {page.picture && (
        <VideoView
          track={page.picture}
          label={t("camera.title")}
          fit="contain"
        />
      )}
      {!!page.revocation && (
        <Text role="alert" tone="onMedia" align="center">
          {describeError(page.revocation)}
        </Text>
      )}
    </Column>
  );
});
