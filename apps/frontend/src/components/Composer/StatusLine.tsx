import { countCharacters, LIMITS, tidyText } from "@bandstand/protocol";
import { observer } from "mobx-react";
import { DotsThreeIcon } from "phosphor-react-native/src/icons/DotsThree";
import { TimerIcon } from "phosphor-react-native/src/icons/Timer";
import { formatDuration, formatNumber, useTranslation } from "../../i18n";
import { Icon, Row, Text, useTheme } from "../../ui";
import type { Chat } from "../Chat/Chat.types";
import { useSecondsUntil } from "../Chat/useTime";
import { nameOf } from "../Message/Author";

const HEIGHT_PT = 20;
const COUNT_FROM_CHARACTERS = LIMITS.messageLength - 200;
/** Counting a huge paste at every key press would make it hard to cut down. */
const COUNT_UP_TO_CHARACTERS = LIMITS.messageLength * 5;

interface Props {
  chat: Chat;
}

const Typists = observer(function Typists({
  chat: { profile, conversation },
}: Props) {
  const { t } = useTranslation("chat");
  const [name, other, third] = profile.typing
    .in(conversation.id)
    .slice(0, 3)
    .map((userId) => nameOf(profile, userId, conversation.serverId));
  if (!name) return null;

  let words: string = t("typing.one", { name });
  if (third) words = t("typing.several");
  else if (other) words = t("typing.two", { name, other });
  return (
    <>
      <Icon glyph={DotsThreeIcon} size={16} tone="brand" />
      <Text variant="caption" tone="secondary" numberOfLines={1}>
        {words}
      </Text>
    </>
  );
});

const SlowMode = observer(function SlowMode({
  chat,
  seconds,
}: Props & { seconds: number }) {
  const { t } = useTranslation("chat");
  const latest = chat.conversation.history.messages.findLast(
    (held) => held.isMine,
  );
  const wait = useSecondsUntil(
    latest ? Date.parse(latest.createdAt) + seconds * 1000 : 0,
  );
  return (
    <Row gap={1} shrink>
      <Icon glyph={TimerIcon} size={14} tone={wait ? "warning" : "muted"} />
      <Text variant="caption" tone={wait ? "warning" : "muted"}>
        {wait
          ? t("composer.slowModeWait", {
              time: formatDuration(Math.min(wait, seconds)),
            })
          : t("composer.slowMode", { time: formatDuration(seconds) })}
      </Text>
    </Row>
  );
});

const Counter = observer(function Counter({ chat: { editor } }: Props) {
  const { t } = useTranslation("chat");
  if (editor.text.length < COUNT_FROM_CHARACTERS) return null;
  const count = countCharacters(tidyText(editor.text), COUNT_UP_TO_CHARACTERS);
  if (count < COUNT_FROM_CHARACTERS) return null;
  return (
    <Text
      variant="caption"
      weight="medium"
      tone={count > LIMITS.messageLength ? "danger" : "muted"}
    >
      {t(
        count > COUNT_UP_TO_CHARACTERS
          ? "composer.farTooLong"
          : "composer.length",
        {
          used: formatNumber(count),
          limit: formatNumber(LIMITS.messageLength),
        },
      )}
    </Text>
  );
});

/** Keeps its height while empty, so that the messages hold still as people start and stop typing. */
export const StatusLine = observer(function StatusLine({ chat }: Props) {
  const { textScale } = useTheme();
  const { slowModeSec } = chat.rules;
  return (
    <Row gap={3} px={1} minHeight={HEIGHT_PT * textScale}>
      <Row flex gap={1}>
        <Typists chat={chat} />
      </Row>
      {!!slowModeSec && <SlowMode chat={chat} seconds={slowModeSec} />}
      <Counter chat={chat} />
    </Row>
  );
});
