import type { AiSource, AiSummary } from "@bandstand/protocol";
import { ChatTextIcon } from "phosphor-react-native/src/icons/ChatText";
import { useTranslation } from "../../i18n";
import { Button, Card, Column, Row, Text } from "../../ui";

interface Props {
  summary: AiSummary;
  onOpen: (source: AiSource) => void;
}

/** A model's words are plain text here: its only links are to messages that it was given. */
export function Summary({ summary, onOpen }: Props) {
  const { t } = useTranslation("account");
  const { points, messageCount: count, isPartial } = summary;
  return (
    <Column gap={2}>
      <Text variant="overline" tone="muted">
        {t(isPartial ? "ai.fromNewest" : "ai.from", { count })}
      </Text>
      {points.map(({ text, sources }, index) => (
        <Card key={index} p={1} gap={0}>
          <Column px={2} pt={2} pb={sources.length > 0 ? 0 : 2}>
            <Text selectable>{text}</Text>
          </Column>
          <Row wrap>
            {sources.map((source) => (
              <Button
                key={source.id}
                role="link"
                look="bare"
                size="sm"
                px={2}
                icon={ChatTextIcon}
                label={source.authorName}
                aria-label={t("ai.source", { name: source.authorName })}
                onPress={() => onOpen(source)}
              />
            ))}
          </Row>
        </Card>
      ))}
    </Column>
  );
}
