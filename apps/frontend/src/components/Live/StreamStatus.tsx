import type { StreamDestination } from "@bandstand/protocol";
import { observer } from "mobx-react";
import { EyeIcon } from "phosphor-react-native/src/icons/Eye";
import { useEffect, useState } from "react";
import { useProfile } from "../../contexts/profile";
import { formatDuration, formatNumber, useTranslation } from "../../i18n";
import { Chip, Column, Icon, Row, Text, type Intent } from "../../ui";
import { LiveMark } from "./LiveMark";
import { PLATFORM_ICONS } from "./platforms";

const HEALTH_INTENTS: Record<StreamDestination["health"], Intent> = {
  off: "neutral",
  connecting: "neutral",
  good: "success",
  slow: "warning",
  retrying: "warning",
  failed: "danger",
};

function Elapsed({ since }: { since: string }) {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);
  return (
    <Text
      role="timer"
      variant="label"
      style={{ fontVariant: ["tabular-nums"] }}
    >
      {formatDuration(Math.max(0, now - Date.parse(since)) / 1000)}
    </Text>
  );
}

/** The state, the time on air and the viewers. */
export const StreamTally = observer(function StreamTally() {
  const { t } = useTranslation("live");
  const { stream } = useProfile().live;
  if (!stream) return null;
  const { state, startedAt, viewers } = stream;
  return (
    <Row wrap shrink gap={3}>
      <Row role="status" aria-label={t("state.label")}>
        <LiveMark state={state} />
      </Row>
      {startedAt && <Elapsed since={startedAt} />}
      {viewers !== null && state === "live" && (
        <Row gap={1}>
          <Icon glyph={EyeIcon} size={16} tone="muted" />
          <Text variant="label" tone="secondary">
            {t("viewers", { count: viewers, number: formatNumber(viewers) })}
          </Text>
        </Row>
      )}
    </Row>
  );
});

/** How each destination is doing. */
export const StreamHealth = observer(function StreamHealth() {
  const { t } = useTranslation("live");
  const { stream } = useProfile().live;
  if (!stream || stream.state === "error") return null;
  return (
    <Row wrap gap={1.5} role="group" aria-label={t("health.label")}>
      {stream.destinations.map(
        ({ accountId, platform, name, health, kbps }) => (
          <Chip
            key={accountId}
            icon={PLATFORM_ICONS[platform]}
            intent={HEALTH_INTENTS[health]}
            label={t(
              `health.${health === "good" && kbps > 0 ? "rate" : health}`,
              {
                name,
                rate: formatNumber(Math.round(kbps / 100) / 10),
              },
            )}
          />
        ),
      )}
    </Row>
  );
});

export function StreamStatus() {
  return (
    <Column gap={2}>
      <StreamTally />
      <StreamHealth />
    </Column>
  );
}
