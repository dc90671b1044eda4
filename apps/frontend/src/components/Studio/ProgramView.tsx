import { observer } from "mobx-react";
import { useWindowDimensions } from "react-native";
import { useTranslation } from "../../i18n";
import { VideoView } from "../../platform/VideoView";
import type { Setup } from "../../stores/studio/desktop/Setup";
import { Column, Text, useTheme } from "../../ui";
import { SourceFrame } from "./SourceFrame";

const SHAPE = 16 / 9;
/** Leaves the controls and the mixer in view on a wide, low window. */
const SHARE_OF_WINDOW_HEIGHT = 0.6;

/** Exactly what is streamed and recorded, under the handles that arrange it. */
export const ProgramView = observer(function ProgramView({
  setup,
  track,
}: {
  setup: Setup;
  track: MediaStreamTrack;
}) {
  const { t } = useTranslation("studio");
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const sources = setup.scene?.sources ?? [];
  return (
    <Column
      center
      self="center"
      width="100%"
      maxWidth={height * SHARE_OF_WINDOW_HEIGHT * SHAPE}
      fill={colors.media}
      style={{ aspectRatio: SHAPE }}
    >
      <VideoView track={track} label={t("program")} fit="contain" />
      {sources.length === 0 && (
        <Text tone="onMedia" align="center" style={{ position: "relative" }}>
          {t("sources.emptyScene")}
        </Text>
      )}
      {sources
        .filter(({ isHidden }) => !isHidden)
        .map((source) => (
          <SourceFrame
            key={source.id}
            source={source}
            isSelected={source.id === setup.selectedId}
            onSelect={() => setup.select(source.id)}
            onChange={(rect) => setup.changeSource(source.id, { rect })}
          />
        ))}
    </Column>
  );
});
