import type { StreamCard } from "@bandstand/protocol";
import {
  formatDuration,
  formatNumber,
  formatTime,
  t,
  useTranslation,
} from "../../i18n";
import { Button, Card, Column, Row, Text } from "../../ui";
import type { BodyProps } from "../Message/Body.types";
import { LiveMark } from "./LiveMark";
import { waysToWatch } from "./platforms";

const CARD_WIDTH_PT = 420;

function factOf({ startedAt, endedAt, viewers }: StreamCard): string {
  if (!startedAt) return "";
  if (endedAt) {
    const seconds = (Date.parse(endedAt) - Date.parse(startedAt)) / 1000;
    return t("live:card.lasted", { duration: formatDuration(seconds) });
  }
  return viewers === null
    ? t("live:card.since", { time: formatTime(startedAt) })
    : t("live:viewers", { count: viewers, number: formatNumber(viewers) });
}

/** Someone's stream, with its links to watch. */
export function StreamSummary({ card }: { card: StreamCard }) {
  const { t } = useTranslation("live");
  const ways = waysToWatch(card);
  return (
    <Column gap={2}>
      <Row wrap gap={2}>
        <LiveMark state={card.state} />
        <Text variant="small" tone="muted">
          {factOf(card)}
        </Text>
      </Row>
      <Text weight="semibold">{card.title}</Text>
      {card.state === "live" && (
        <Row wrap gap={1}>
          {ways.map((way, index) => (
            <Button key={index} size="sm" look="tinted" {...way} />
          ))}
          {ways.length === 0 && (
            <Text variant="small" tone="muted">
              {t("card.noLink")}
            </Text>
          )}
        </Row>
      )}
    </Column>
  );
}

/** The card with which a stream is announced in a channel. */
export function StreamPart({ message: { stream } }: BodyProps) {
  if (!stream) return null;
  return (
    <Card p={3} maxWidth={CARD_WIDTH_PT}>
      <StreamSummary card={stream} />
    </Card>
  );
}
