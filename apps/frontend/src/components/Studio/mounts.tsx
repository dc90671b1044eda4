import { router } from "expo-router";
import { observer } from "mobx-react";
import { FilmSlateIcon } from "phosphor-react-native/src/icons/FilmSlate";
import { SquaresFourIcon } from "phosphor-react-native/src/icons/SquaresFour";
import { VideoCameraIcon } from "phosphor-react-native/src/icons/VideoCamera";
import { useDevice } from "../../contexts/device";
import { useProfile } from "../../contexts/profile";
import { useTranslation } from "../../i18n";
import { paths } from "../../paths";
import { canRunStudio } from "../../platform/studio/support";
import { runningStudios } from "../../stores/studio/running";
import { Column, Notice } from "../../ui";
import { SidebarRow } from "../Channels/SidebarRow";

/** On Home: the studio on a PC, and its two tools on a phone. */
export function StudioRows() {
  const { t } = useTranslation("studio");
  const rows = canRunStudio
    ? [{ name: t("title"), icon: FilmSlateIcon, path: paths.studio }]
    : [
        {
          name: t("deck.title"),
          icon: SquaresFourIcon,
          path: paths.streamDeck,
        },
        {
          name: t("camera.title"),
          icon: VideoCameraIcon,
          path: paths.phoneCamera,
        },
      ];
  return (
    <Column px={2}>
      {rows.map(({ path, ...row }) => (
        <SidebarRow key={path} {...row} onPress={() => router.navigate(path)} />
      ))}
    </Column>
  );
}

/** A studio holds a microphone open, so it is never out of sight, even after switching accounts. */
export const StudioBanner = observer(function StudioBanner() {
  const { t } = useTranslation("studio");
  const device = useDevice();
  const active = useProfile();
  const profile = [active, ...device.profiles].find(({ id }) =>
    runningStudios.has(id),
  );
  const studio = profile && runningStudios.get(profile.id);
  if (!studio) return null;
  return (
    <Notice
      banner
      intent={studio.isRecording ? "danger" : "brand"}
      icon={FilmSlateIcon}
      text={t(studio.isRecording ? "banner.recording" : "banner.running")}
      action={
        profile === active
          ? {
              label: t("banner.open"),
              onPress: () => router.navigate(paths.studio),
            }
          : {
              label: t("banner.switch", { name: profile.user.displayName }),
              onPress: () => device.activate(profile),
            }
      }
    />
  );
});
