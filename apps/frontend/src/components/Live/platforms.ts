import type { StreamCard, StreamPlatform } from "@bandstand/protocol";
import { BroadcastIcon } from "phosphor-react-native/src/icons/Broadcast";
import { TwitchLogoIcon } from "phosphor-react-native/src/icons/TwitchLogo";
import { YoutubeLogoIcon } from "phosphor-react-native/src/icons/YoutubeLogo";
import { Linking } from "react-native";
import { t } from "../../i18n";
import type { Glyph } from "../../ui";

export const PLATFORM_ICONS: Record<StreamPlatform, Glyph> = {
  twitch: TwitchLogoIcon,
  youtube: YoutubeLogoIcon,
  rtmp: BroadcastIcon,
};

interface WayToWatch {
  label: string;
  icon: Glyph;
  onPress: () => Promise<unknown>;
}

/** A link that the streamer typed is named by its host, so that nobody follows it blind. */
export function waysToWatch({ links }: StreamCard): WayToWatch[] {
  return links.map(({ platform, url }) => ({
    label: t("live:watchOn", {
      place:
        platform === "rtmp"
          ? url.split(/[/?#]/)[2]
          : t(`live:platforms.${platform}`),
    }),
    icon: PLATFORM_ICONS[platform],
    onPress: () => Linking.openURL(url),
  }));
}
