import type { Reaction } from "@bandstand/protocol";
import { observer } from "mobx-react";
import { SmileyIcon } from "phosphor-react-native/src/icons/Smiley";
import { useState } from "react";
import { useAnswer } from "../../hooks/useApi";
import { formatNumber, t } from "../../i18n";
import type { HeldMessage } from "../../stores/conversations/HeldMessage";
import {
  Chip,
  Column,
  EmptyState,
  Row,
  Text,
  type PageOptions,
} from "../../ui";
import { Emoji } from "../Emoji/Emoji";
import { AuthorAvatar, AuthorName } from "./Author";

const Reactors = observer(function Reactors({
  held,
  reaction,
}: {
  held: HeldMessage;
  reaction: Reaction;
}) {
  const { emoji, count, userIds: named } = reaction;
  const { serverId } = held.shown;
  // A message names only the first few who gave each reaction.
  const hasUnnamed = count > named.length;
  const { data } = useAnswer(
    "listReactors",
    { messageId: held.id, emoji },
    { enabled: hasUnnamed },
  );
  const userIds = hasUnnamed && data ? data.users.map(({ id }) => id) : named;
  return (
    <Column gap={3} px={1}>
      {userIds.map((userId) => (
        <Row key={userId} gap={3}>
          <AuthorAvatar userId={userId} serverId={serverId} size={36} />
          <AuthorName userId={userId} serverId={serverId} />
        </Row>
      ))}
      {count > userIds.length && (
        <Text variant="small" tone="muted">
          {t("chat:reactions.more", { count: count - userIds.length })}
        </Text>
      )}
    </Column>
  );
});

const ReactorsPage = observer(function ReactorsPage({
  held,
  first,
}: {
  held: HeldMessage;
  first?: string;
}) {
  const [chosen, setChosen] = useState(first);
  const { reactions } = held.shown;
  const reaction =
    reactions.find(({ emoji }) => emoji === chosen) ?? reactions[0];
  if (!reaction)
    return (
      <EmptyState compact icon={SmileyIcon} title={t("chat:reactions.none")} />
    );
  return (
    <>
      <Row wrap>
        {reactions.map(({ emoji, count }) => (
          <Chip
            key={emoji}
            leading={<Emoji emoji={emoji} size={16} />}
            label={formatNumber(count)}
            selected={emoji === reaction.emoji}
            onPress={() => setChosen(emoji)}
          />
        ))}
      </Row>
      <Reactors held={held} reaction={reaction} />
    </>
  );
});

export function reactorsPage(held: HeldMessage, emoji?: string): PageOptions {
  return {
    title: t("chat:reactions.title"),
    content: () => <ReactorsPage held={held} first={emoji} />,
  };
}
