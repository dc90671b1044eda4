import type { LiveStream } from "@bandstand/protocol";
import { useTranslation } from "../../i18n";
import { Row, Text, useTheme } from "../../ui";

const INTENTS = {
  idle: "neutral",
  connecting: "info",
  live: "danger",
  error: "warning",
  ended: "neutral",
} as const;

export function LiveMark({ state }: Pick<LiveStream, "state">) {
  const { t } = useTranslation("live");
  const { fill, on } = useTheme().intents[INTENTS[state]];
  return (
    <Row px={1.5} py={0.5} radius="sm" fill={fill}>
      <Text variant="overline" weight="bold" color={on}>
        {t(`state.${state}`)}
      </Text>
    </Row>
  );
}
