import { useState, type ReactNode } from "react";
import { useTranslation } from "../../i18n";
import {
  Badge,
  Column,
  MotionView,
  RADII,
  Tappable,
  useTheme,
  type PressHandler,
} from "../../ui";

export const RAIL_ICON_PT = 44;
const PILL_MS = 220;
const PILL_PT = { selected: 36, hovered: 20, unread: 8, idle: 0 };

interface Props {
  name: string;
  isSelected: boolean;
  isUnread?: boolean;
  /** Mentions, or direct messages. */
  count?: number;
  /** What the count means, spoken. */
  countLabel?: string;
  onPress: PressHandler;
  onMenu?: PressHandler;
  children: ReactNode;
}

export function RailItem({
  name,
  isSelected,
  isUnread,
  count = 0,
  countLabel,
  children,
  ...press
}: Props) {
  const { t } = useTranslation(["shell", "common"]);
  const { colors, intents } = useTheme();
  const [isHovered, setIsHovered] = useState(false);
  const resting = isUnread ? "unread" : "idle";
  const unselected = isHovered ? "hovered" : resting;
  const unreadLabel = isUnread ? t("rail.unread") : undefined;
  const news = count > 0 ? countLabel : unreadLabel;

  return (
    <Column center>
      <MotionView
        motion={{
          transitionProperty: "height",
          transitionDuration: `${PILL_MS}ms`,
        }}
        style={{
          position: "absolute",
          start: 0,
          width: 4,
          height: PILL_PT[isSelected ? "selected" : unselected],
          borderTopEndRadius: RADII.sm,
          borderBottomEndRadius: RADII.sm,
          backgroundColor:
            isUnread && !isSelected ? intents.warning.fill : colors.text,
        }}
      />
      <Tappable
        radius="lg"
        label={news ? t("common:labelled", { label: name, value: news }) : name}
        tooltip={name}
        tooltipBeside
        selected={isSelected}
        fill={undefined}
        onHoverIn={() => setIsHovered(true)}
        onHoverOut={() => setIsHovered(false)}
        {...press}
      >
        {children}
        {count > 0 && (
          <Column
            level="page"
            radius="full"
            p={0.5}
            style={{ position: "absolute", bottom: -6, end: -6 }}
          >
            <Badge count={count} />
          </Column>
        )}
      </Tappable>
    </Column>
  );
}
