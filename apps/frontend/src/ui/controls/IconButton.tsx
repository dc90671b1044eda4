import type { IconWeight } from "phosphor-react-native";
import type { ReactNode } from "react";
import { Column } from "../base/Box";
import { Icon, type Glyph } from "../base/Icon";
import { Tappable } from "../base/Tappable";
import { badgeSide } from "../display/Badge";
import { Spinner } from "../display/Progress";
import { TARGET_PT } from "../theme/metrics";
import { useTheme } from "../theme/useTheme";
import type { ButtonProps } from "./Button";
import { paint, useBusyPress } from "./looks";

const SIZES = {
  sm: { side: TARGET_PT, inset: 6, glyph: 18 },
  md: { side: TARGET_PT, inset: 0, glyph: 22 },
  lg: { side: 52, inset: 0, glyph: 24 },
};
/** How far a badge reaches in from the corner. */
const BADGE_REACH_PT = 21;
const FAB_PT = 56;
const FAB_MARGIN_PT = 16;
/** The room to leave at the end of a list that scrolls under a Fab. */
export const FAB_CLEARANCE_PT = FAB_PT + 2 * FAB_MARGIN_PT;

interface IconButtonProps extends ButtonProps {
  icon: Glyph;
  weight?: IconWeight;
  /** White on a dark disc, for use over pictures and video. */
  onMedia?: boolean;
  /** A Badge or Dot for the top corner. */
  badge?: ReactNode;
}

/** The label is spoken, and is the tooltip on PC. */
export function IconButton({
  label,
  onPress,
  icon,
  weight,
  look = "bare",
  intent = "neutral",
  size = "md",
  radius = "full",
  loading,
  onMedia,
  badge,
  ...rest
}: IconButtonProps) {
  const theme = useTheme();
  const painted = paint(theme, look, intent);
  const ink = onMedia ? theme.colors.onMedia : painted.ink;
  const [busy, press] = useBusyPress(onPress, loading);
  const { side, inset, glyph } = SIZES[size];
  // With larger text a badge grows outwards, and leaves the icon in view.
  const room = badgeSide(theme.textScale);
  const corner = BADGE_REACH_PT - room;
  return (
    <Tappable
      center
      width={side}
      height={side}
      radius={radius}
      ink={ink}
      inset={inset}
      label={label}
      tooltip={label}
      aria-busy={busy}
      onPress={press}
      {...rest}
    >
      <Column
        radius={radius}
        style={[
          painted.face,
          { inset },
          onMedia && { backgroundColor: theme.colors.mediaScrim },
        ]}
      />
      {busy ? (
        <Spinner color={ink} />
      ) : (
        <Icon glyph={icon} size={glyph} color={ink} weight={weight} />
      )}
      {badge !== undefined && (
        <Column
          center
          minWidth={room}
          height={room}
          style={{ position: "absolute", top: corner, end: corner }}
        >
          {badge}
        </Column>
      )}
    </Tappable>
  );
}

/** A screen's main action, floating over the end of its list. */
export function Fab(props: IconButtonProps) {
  return (
    <IconButton
      look="filled"
      intent="brand"
      size="lg"
      radius="xl"
      shadow
      width={FAB_PT}
      height={FAB_PT}
      style={{
        position: "absolute",
        end: FAB_MARGIN_PT,
        bottom: FAB_MARGIN_PT,
      }}
      {...props}
    />
  );
}
