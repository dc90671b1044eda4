import type { ReactNode } from "react";
import type { ShownMessage } from "../../stores/conversations/Courier";
import { Column, Row, Tappable, Text, type PressHandler } from "../../ui";
import { Excerpt } from "../Markdown/Excerpt";
import { AuthorAvatar } from "./Author";
import { Body } from "./bodyParts";
import { Byline } from "./Byline";

interface Props {
  message: ShownMessage;
  /** Where it was said, such as "#general". */
  place?: string;
  onPress?: PressHandler;
  /** Buttons beside it. */
  actions?: ReactNode;
}

/** A message away from its timeline: a pin, a search result, a report. */
export function MessagePreview({ message, place, onPress, actions }: Props) {
  const content = (
    <Row align="start" gap={3} p={3}>
      <AuthorAvatar
        userId={message.authorId}
        serverId={message.serverId}
        size={36}
      />
      <Column flex>
        {!!place && (
          <Text variant="caption" weight="medium" tone="accent" lines={1}>
            {place}
          </Text>
        )}
        <Byline message={{ ...message, pinned: false }} />
        <Column gap={1}>
          {message.deleted ? (
            <Excerpt message={message} />
          ) : (
            <Body message={message} />
          )}
        </Column>
      </Column>
    </Row>
  );
  return (
    <Row align="start">
      {onPress ? (
        <Tappable flex role="link" radius="lg" onPress={onPress}>
          {content}
        </Tappable>
      ) : (
        <Column flex>{content}</Column>
      )}
      {actions}
    </Row>
  );
}
