import { observer } from "mobx-react";
import { SmileyIcon } from "phosphor-react-native/src/icons/Smiley";
import { formatNumber, useTranslation } from "../../i18n";
import type { HeldMessage } from "../../stores/conversations/HeldMessage";
import {
  Icon,
  openSheet,
  Row,
  Tappable,
  TARGET_PT,
  Text,
  useTheme,
  type TappableProps,
} from "../../ui";
import type { Chat } from "../Chat/Chat.types";
import { Emoji, spokenEmoji } from "../Emoji/Emoji";
import { nameOf } from "./Author";
import { reactionPickerPage } from "./reactionPickerPage";
import { reactorsPage } from "./ReactorsPage";

/** The part of the target that lies around the chip. */
const MARGIN_PT = 4;
const NAMES_IN_TOOLTIP = 3;

function ReactionChip({
  isMine,
  children,
  ...rest
}: TappableProps & { isMine?: boolean }) {
  const { colors, intents } = useTheme();
  return (
    <Tappable
      minWidth={TARGET_PT}
      minHeight={TARGET_PT}
      inset={MARGIN_PT}
      radius="md"
      style={{ padding: MARGIN_PT }}
      aria-pressed={isMine}
      accessibilityState={{ selected: isMine }}
      {...rest}
    >
      <Row
        grow
        center
        gap={1.5}
        px={2.5}
        radius="md"
        fill={isMine ? intents.brand.tint : colors.field}
        style={{
          borderWidth: 1,
          borderColor: isMine ? colors.brand : "transparent",
        }}
      >
        {children}
      </Row>
    </Tappable>
  );
}

export const Reactions = observer(function Reactions({
  chat,
  held,
}: {
  chat: Chat;
  held: HeldMessage;
}) {
  const { t } = useTranslation("chat");
  const { reactions, serverId } = held.shown;

  const namesOf = (userIds: string[], count: number) => {
    const named = userIds.slice(0, NAMES_IN_TOOLTIP);
    const names = named
      .map((userId) => nameOf(chat.profile, userId, serverId))
      .join(", ");
    return count > named.length
      ? t("reactions.andOthers", { names, count: count - named.length })
      : names;
  };

  return (
    <Row
      wrap
      align="stretch"
      style={{ marginHorizontal: -MARGIN_PT, marginVertical: -MARGIN_PT / 2 }}
    >
      {reactions.map(({ emoji, count, userIds }) => {
        const isMine = held.hasMyReaction(emoji);
        return (
          <ReactionChip
            key={emoji}
            isMine={isMine}
            label={t("reactions.chip", { emoji: spokenEmoji(emoji), count })}
            tooltip={namesOf(userIds, count)}
            onPress={() => held.toggleReaction(emoji)}
            onMenu={(anchor) =>
              openSheet({ ...reactorsPage(held, emoji), anchor })
            }
          >
            <Emoji emoji={emoji} size={16} />
            <Text
              variant="label"
              size={13}
              tone={isMine ? "brand" : "secondary"}
              selectable={false}
            >
              {formatNumber(count)}
            </Text>
          </ReactionChip>
        );
      })}
      <ReactionChip
        label={t("reactions.addAnother")}
        onPress={(anchor) => openSheet({ ...reactionPickerPage(held), anchor })}
      >
        <Icon glyph={SmileyIcon} size={18} tone="muted" />
      </ReactionChip>
    </Row>
  );
});
