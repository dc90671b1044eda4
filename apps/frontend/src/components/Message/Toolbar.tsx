import { observer } from "mobx-react";
import { DotsThreeIcon } from "phosphor-react-native/src/icons/DotsThree";
import { SmileyIcon } from "phosphor-react-native/src/icons/Smiley";
import { useTranslation } from "../../i18n";
import {
  Divider,
  Icon,
  openSheet,
  Row,
  Tappable,
  useTheme,
  type TappableProps,
} from "../../ui";
import { Emoji, spokenEmoji } from "../Emoji/Emoji";
import { habitsOf } from "../Emoji/EmojiHabits";
import { openMessageMenu } from "./menus";
import { TOOLBAR_ACTIONS, type Subject } from "./messageActions";
import { reactionPickerPage } from "./reactionPickerPage";

const QUICK_REACTIONS = 3;
/** In a narrower row, quick reactions would cover most of the first line. */
const ROOMY_ROW_PT = 560;
/** The list clips each row, so this must fit in the shortest. A finger gets the menu instead. */
const BUTTON_PT = { width: 34, height: 26 };

function Tool({ label, ...rest }: TappableProps) {
  const { textScale } = useTheme();
  return (
    <Tappable
      center
      width={BUTTON_PT.width * textScale}
      height={BUTTON_PT.height * textScale}
      label={label}
      tooltip={label}
      {...rest}
    />
  );
}

/** The commonest actions, on the row under the pointer. */
export const Toolbar = observer(function Toolbar({
  rowWidth,
  ...subject
}: Subject & { rowWidth: number }) {
  const { t } = useTranslation("chat");
  const { chat, held } = subject;
  const isRoomy = rowWidth >= ROOMY_ROW_PT * useTheme().textScale;
  return (
    <Row
      level="floating"
      radius="md"
      bordered
      clip
      style={{ position: "absolute", top: 0, end: 12 }}
    >
      {habitsOf(chat.profile)
        .quickReactions.slice(0, isRoomy ? QUICK_REACTIONS : 0)
        .map((emoji) => (
          <Tool
            key={emoji}
            label={t("actions.reactWith", { emoji: spokenEmoji(emoji) })}
            onPress={() => held.toggleReaction(emoji)}
          >
            <Emoji emoji={emoji} size={15} />
          </Tool>
        ))}
      {isRoomy && <Divider vertical />}
      <Tool
        label={t("actions.react")}
        onPress={(anchor) => openSheet({ ...reactionPickerPage(held), anchor })}
      >
        <Icon glyph={SmileyIcon} size={18} />
      </Tool>
      {TOOLBAR_ACTIONS.map((action) => action(subject))
        .filter((item) => item !== false)
        .map(({ label, icon, onPress }) => (
          <Tool key={label} label={label} onPress={onPress}>
            <Icon glyph={icon} size={18} />
          </Tool>
        ))}
      <Tool
        label={t("actions.more")}
        onPress={(anchor) => openMessageMenu(subject, anchor)}
      >
        <Icon glyph={DotsThreeIcon} size={18} />
      </Tool>
    </Row>
  );
});
