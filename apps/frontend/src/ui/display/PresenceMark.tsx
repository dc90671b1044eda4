import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Path, Svg } from "react-native-svg";
import { useTheme } from "../theme/useTheme";

const DISC = "M6 0a6 6 0 1 0 0 12A6 6 0 0 0 6 0Z";

// Each differs in shape too, for people who cannot tell the colours apart.
const MARKS = {
  online: { intent: "success", path: DISC },
  idle: {
    intent: "warning",
    path: "M5.2.05a6 6 0 1 0 6.75 6.75A4.9 4.9 0 0 1 5.2.05Z",
  },
  busy: {
    intent: "danger",
    path: `${DISC}M3.4 4.8h5.2a1.2 1.2 0 0 1 0 2.4H3.4a1.2 1.2 0 0 1 0-2.4Z`,
  },
  offline: {
    intent: "neutral",
    path: `${DISC}M6 3a3 3 0 1 0 0 6 3 3 0 0 0 0-6Z`,
  },
} as const;
export type PresenceKind = keyof typeof MARKS;

export function PresenceMark({
  presence,
  size = 12,
}: {
  presence: PresenceKind;
  size?: number;
}) {
  const { t } = useTranslation();
  const { intents } = useTheme();
  const { intent, path } = MARKS[presence];
  return (
    <View accessible role="img" aria-label={t(`presence.${presence}`)}>
      <Svg width={size} height={size} viewBox="0 0 12 12">
        <Path d={path} fill={intents[intent].fill} fillRule="evenodd" />
      </Svg>
    </View>
  );
}
