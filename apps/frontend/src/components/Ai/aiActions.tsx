import { LockKeyIcon } from "phosphor-react-native/src/icons/LockKey";
import { SparkleIcon } from "phosphor-react-native/src/icons/Sparkle";
import { TranslateIcon } from "phosphor-react-native/src/icons/Translate";
import { i18n, t } from "../../i18n";
import { paths } from "../../paths";
import type { Profile } from "../../stores/Profile";
import {
  IconButton,
  openSheet,
  Text,
  type Glyph,
  type MenuItem,
} from "../../ui";
import type { Subject } from "../Message/messageActions";
import { goTo } from "../Shell/goTo";
import { AiAnswer, mayUseAi } from "./AiAnswer";
import { Summary } from "./Summary";

function lookOf(profile: Profile, icon: Glyph) {
  return mayUseAi(profile)
    ? { icon }
    : { icon: LockKeyIcon, description: t("account:ai.locked") };
}

function openTranslation(messageId: string): void {
  openSheet({
    title: t("account:ai.translation"),
    content: (sheet) => (
      <AiAnswer
        ask="translateMessage"
        input={{ messageId, locale: i18n.language }}
        sheet={sheet}
      >
        {({ text }) => <Text selectable>{text}</Text>}
      </AiAnswer>
    ),
  });
}

export function openSummary(conversationId: string, afterSeq?: number): void {
  const input = { conversationId, afterSeq, locale: i18n.language };
  openSheet({
    title: t("account:ai.summary"),
    content: (sheet) => (
      <AiAnswer ask="summarise" input={input} sheet={sheet}>
        {(summary) => (
          <Summary
            summary={summary}
            onOpen={(source) => {
              sheet.close();
              goTo(paths.message(source));
            }}
          />
        )}
      </AiAnswer>
    ),
  });
}

/** For a message's menu. Direct messages have no server, and so no such item. */
export function translateAction({ chat, held }: Subject): MenuItem | false {
  return (
    !!held.shown.serverId &&
    held.shown.body !== "" && {
      label: t("account:ai.translate"),
      ...lookOf(chat.profile, TranslateIcon),
      onPress: () => openTranslation(held.id),
    }
  );
}

/** For a channel's menu, while something in it is unread. */
export function summariseUnreadItem(
  profile: Profile,
  channelId: string,
): MenuItem | undefined {
  const unread = profile.unreads.in(channelId);
  return (
    unread && {
      label: t("account:ai.summariseUnread"),
      ...lookOf(profile, SparkleIcon),
      onPress: () => openSummary(channelId, unread.readSeq),
    }
  );
}

export function SummariseThreadButton({ threadId }: { threadId: string }) {
  return (
    <IconButton
      icon={SparkleIcon}
      label={t("account:ai.summarise")}
      onPress={() => openSummary(threadId)}
    />
  );
}
