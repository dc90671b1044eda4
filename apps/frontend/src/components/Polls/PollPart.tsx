import {
  blankPoll,
  Refusal,
  type Message,
  type Poll,
} from "@bandstand/protocol";
import { CheckCircleIcon } from "phosphor-react-native/src/icons/CheckCircle";
import { CheckSquareIcon } from "phosphor-react-native/src/icons/CheckSquare";
import { CircleIcon } from "phosphor-react-native/src/icons/Circle";
import { SquareIcon } from "phosphor-react-native/src/icons/Square";
import { useState } from "react";
import Animated from "react-native-reanimated";
import { useProfile } from "../../contexts/profile";
import {
  describeError,
  formatMessageTime,
  formatNumber,
  formatPercent,
  useTranslation,
} from "../../i18n";
import {
  Column,
  Icon,
  Row,
  Tappable,
  TARGET_PT,
  Text,
  useTheme,
  type PressHandler,
} from "../../ui";
import { useIsBefore } from "../Chat/useTime";
import type { BodyProps } from "../Message/Body.types";

const WIDTH_PT = 440;
const BAR_MS = 240;
const MARKS = {
  radio: { on: CheckCircleIcon, off: CircleIcon },
  checkbox: { on: CheckSquareIcon, off: SquareIcon },
};

function OptionRow({
  poll,
  option: { text, votes },
  isChosen,
  onPress,
  onMenu,
}: {
  poll: Poll;
  option: Poll["options"][number];
  isChosen: boolean;
  /** Absent until the poll has been sent. */
  onPress: PressHandler | undefined;
  onMenu: PressHandler | undefined;
}) {
  const { t } = useTranslation("planning");
  const { colors, intents, reducedMotion } = useTheme();
  const role = poll.multi ? "checkbox" : "radio";
  const share = votes / Math.max(1, poll.voters);
  const hasWon =
    poll.closed &&
    votes > 0 &&
    poll.options.every((other) => other.votes <= votes);
  return (
    <Tappable
      row
      clip
      bordered
      gap={2}
      px={3}
      py={2}
      radius="md"
      minHeight={TARGET_PT}
      style={isChosen && { borderColor: colors.brand }}
      accessible
      role={role}
      aria-checked={isChosen}
      label={t("poll.result", { text, count: votes })}
      onPress={onPress}
      onMenu={onMenu}
    >
      <Animated.View
        style={{
          position: "absolute",
          zIndex: -1,
          top: 0,
          bottom: 0,
          start: 0,
          width: `${share * 100}%`,
          backgroundColor: isChosen ? intents.brand.tint : colors.selected,
          transitionProperty: "width",
          transitionDuration: reducedMotion ? 0 : BAR_MS,
        }}
      />
      {(isChosen || !poll.closed) && (
        <Icon
          glyph={MARKS[role][isChosen ? "on" : "off"]}
          size={20}
          weight={isChosen ? "fill" : "regular"}
          tone={isChosen ? "brand" : "muted"}
        />
      )}
      <Row flex wrap justify="between" style={{ columnGap: 8 }}>
        <Text
          variant="label"
          weight={hasWon ? "bold" : "medium"}
          selectable={false}
        >
          {text}
        </Text>
        <Row gap={2}>
          <Text variant="caption" tone="secondary">
            {formatPercent(share)}
          </Text>
          <Text variant="label" weight="semibold">
            {formatNumber(votes)}
          </Text>
        </Row>
      </Row>
    </Tappable>
  );
}

function PollCard({
  message,
  poll,
  isSent,
  onMenu,
}: {
  message: Message;
  poll: Poll;
  isSent: boolean;
  onMenu: PressHandler | undefined;
}) {
  const { t } = useTranslation("planning");
  const { conversations } = useProfile();
  const { closesAt, multi, mine = [] } = poll;
  const isEarly = useIsBefore(closesAt ? Date.parse(closesAt) : 0);
  const closed = poll.closed || (!!closesAt && !isEarly);

  // A choice shows at once, though it may be a moment before it is counted.
  const [pending, setPending] = useState<string[]>();

  const [failure, setFailure] = useState<unknown>();
  if (pending?.join() === mine.join()) setPending(undefined);
  const chosen = pending ?? mine;

  const toggle = async (optionId: string) => {
    if (closed) {
      setFailure(new Refusal("poll_closed"));
      return;
    }
    const others = multi ? chosen.filter((id) => id !== optionId) : [];
    const next = chosen.includes(optionId)
      ? others
      : [...others, optionId].sort();
    setPending(next);
    setFailure(undefined);
    try {
      await conversations.vote(message, next);
    } catch (error) {
      setPending(undefined);
      setFailure(error);
    }
  };

  return (
    <Column
      level="card"
      radius="lg"
      bordered
      p={3}
      gap={2}
      maxWidth={WIDTH_PT}
      style={{ marginVertical: 4 }}
    >
      <Text variant="overline" tone={closed ? "muted" : "accent"}>
        {t(
          closed ? "poll.closed" : multi ? "poll.chooseMany" : "poll.chooseOne",
        )}
      </Text>
      <Column
        gap={1.5}
        role={multi ? "group" : "radiogroup"}
        aria-label={message.body}
      >
        {poll.options.map((option) => (
          <OptionRow
            key={option.id}
            poll={{ ...poll, closed }}
            option={option}
            isChosen={chosen.includes(option.id)}
            onPress={isSent ? () => toggle(option.id) : undefined}
            onMenu={onMenu}
          />
        ))}
      </Column>
      {!!failure && (
        <Text variant="small" tone="danger" role="alert">
          {describeError(failure)}
        </Text>
      )}
      <Row wrap justify="between" gap={2}>
        <Text variant="caption" tone="muted">
          {t("poll.voters", { count: poll.voters })}
        </Text>
        {!!closesAt && (
          <Text variant="caption" tone="muted">
            {t(closed ? "poll.closedAt" : "poll.closesAt", {
              when: formatMessageTime(closesAt),
            })}
          </Text>
        )}
      </Row>
    </Column>
  );
}

export function PollPart({ message, unsent, onMenu }: BodyProps) {
  const poll = unsent?.poll ? blankPoll(message.id, unsent.poll) : message.poll;
  return (
    poll && (
      <PollCard
        key={message.id}
        message={message}
        poll={poll}
        isSent={!unsent}
        onMenu={onMenu}
      />
    )
  );
}
