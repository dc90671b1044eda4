import { observer } from "mobx-react";
import { ArrowClockwiseIcon } from "phosphor-react-native/src/icons/ArrowClockwise";
import { CopyIcon } from "phosphor-react-native/src/icons/Copy";
import { PencilSimpleIcon } from "phosphor-react-native/src/icons/PencilSimple";
import { SmileyIcon } from "phosphor-react-native/src/icons/Smiley";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { t } from "../../i18n";
import type { Unsent } from "../../stores/outbox/Unsent";
import {
  Column,
  confirm,
  Icon,
  openMenu,
  Row,
  Tappable,
  TARGET_PT,
  useTheme,
  type Anchor,
  type Sheet,
} from "../../ui";
import type { Chat } from "../Chat/Chat.types";
import { Emoji, spokenEmoji } from "../Emoji/Emoji";
import { habitsOf } from "../Emoji/EmojiHabits";
import { copyText } from "../Markdown/copyText";
import { editUnsent } from "../Planning/mounts";
import { Excerpt } from "../Markdown/Excerpt";
import { AuthorAvatar } from "./Author";
import { Byline } from "./Byline";
import { MENU_ACTIONS, type Subject } from "./messageActions";
import { reactionPickerPage } from "./reactionPickerPage";

const MenuHeader = observer(function MenuHeader({
  chat,
  held,
  sheet,
}: Subject & { sheet: Sheet }) {
  const { colors, wide } = useTheme();
  const tile = {
    flex: true,
    center: true,
    minHeight: wide ? TARGET_PT : 52,
    radius: wide ? "md" : "lg",
    fill: colors.field,
  } as const;
  return (
    <>
      {/* A sheet covers the message that it is about; a popover stands beside it. */}
      {!wide && (
        <Row gap={3}>
          <AuthorAvatar
            userId={held.authorId}
            serverId={chat.conversation.serverId}
            size={36}
          />
          <Column flex>
            <Byline message={held.shown} />
            <Excerpt message={held.shown} numberOfLines={1} />
          </Column>
        </Row>
      )}
      <Row gap={wide ? 1 : 2} align="stretch">
        {habitsOf(chat.profile).quickReactions.map((emoji) => (
          <Tappable
            key={emoji}
            {...tile}
            {...(held.hasMyReaction(emoji) && {
              fill: undefined,
              tint: "brand",
            })}
            label={t("chat:actions.reactWith", { emoji: spokenEmoji(emoji) })}
            onPress={() => {
              sheet.close();
              return held.toggleReaction(emoji);
            }}
          >
            <Emoji emoji={emoji} size={wide ? 20 : 24} />
          </Tappable>
        ))}
        <Tappable
          {...tile}
          label={t("chat:actions.react")}
          onPress={() => sheet.push(reactionPickerPage(held))}
        >
          <Icon glyph={SmileyIcon} size={24} />
        </Tappable>
      </Row>
    </>
  );
});

export function openMessageMenu(subject: Subject, anchor: Anchor): void {
  openMenu({
    anchor,
    label: t("chat:actions.label"),
    header: (sheet) => <MenuHeader {...subject} sheet={sheet} />,
    groups: MENU_ACTIONS.map((group) => group.map((action) => action(subject))),
  });
}

export async function discardUnsent(
  { profile }: Chat,
  { id }: Unsent,
): Promise<void> {
  const isSure = await confirm({
    title: t("chat:unsent.discardTitle"),
    message: t("chat:unsent.discardWarning"),
    confirmLabel: t("chat:unsent.discard"),
    danger: true,
  });
  if (isSure) await profile.outbox.remove(id);
}

export function openUnsentMenu(
  chat: Chat,
  unsent: Unsent,
  anchor: Anchor,
): void {
  const hasText = unsent.body !== "";
  openMenu({
    anchor,
    label: t("chat:actions.label"),
    groups: [
      [
        unsent.failure && {
          label: t("chat:unsent.retry"),
          icon: ArrowClockwiseIcon,
          onPress: () => chat.profile.outbox.retry(unsent),
        },
        hasText && {
          label: t("edit"),
          icon: PencilSimpleIcon,
          onPress: () => editUnsent(chat, unsent),
        },
        hasText && {
          label: t("chat:actions.copyText"),
          icon: CopyIcon,
          onPress: () => copyText(unsent.body),
        },
      ],
      [
        {
          label: t("chat:unsent.discard"),
          icon: TrashIcon,
          danger: true,
          onPress: () => discardUnsent(chat, unsent),
        },
      ],
    ],
  });
}
