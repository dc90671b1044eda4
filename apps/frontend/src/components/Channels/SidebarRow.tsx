import type { ReactNode } from "react";
import { useTranslation } from "../../i18n";
import type { Badge as Counts } from "../../stores/unreads/UnreadStore";
import {
  Badge,
  Dot,
  Icon,
  Tappable,
  TARGET_PT,
  Text,
  type Glyph,
  type TappableProps,
} from "../../ui";

interface Props extends Pick<
  TappableProps,
  "onPress" | "onMenu" | "selected" | "pe"
> {
  name: string;
  icon?: Glyph;
  unread?: Counts;
  muted?: boolean;
  /** Marks after the name. */
  children?: ReactNode;
}

/** The look that shortcuts, channels and threads share. */
export function SidebarRow({
  name,
  icon,
  unread: { count, mentions } = { count: 0, mentions: 0 },
  muted,
  children,
  ...press
}: Props) {
  const { t } = useTranslation("community");
  const standsOut = !!press.selected || count + mentions > 0;
  const tone = standsOut ? "text" : "muted";
  return (
    <Tappable
      role="link"
      row
      gap={2}
      px={2.5}
      py={1}
      minHeight={TARGET_PT}
      radius="md"
      {...press}
    >
      {icon && <Icon glyph={icon} size={18} tone={tone} />}
      <Text
        flex
        variant="label"
        size={icon ? 15 : 14}
        lines={1}
        tone={tone}
        weight={standsOut ? "semibold" : muted ? "regular" : "medium"}
        selectable={false}
      >
        {name}
      </Text>
      {children}
      <Badge count={mentions} label={t("list.mentions", { count: mentions })} />
      {count > 0 && mentions === 0 && <Dot label={t("list.unread")} />}
    </Tappable>
  );
}
